import { useState, type ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { usePressGuard } from '@/hooks/usePressGuard';
import { useTheme } from '@/hooks/useTheme';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { CONTROL_SHADOW_OFFSET, DURATIONS_MS, RADII } from '@/theme';

type RaisedPressableProps = {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  hasShadow: boolean;
  borderRadius?: number;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A button that moves into its shadow while pressed, or dims when it has no shadow. */
export function RaisedPressable({
  label,
  onPress,
  isDisabled = false,
  hasShadow,
  borderRadius = RADII.button,
  contentStyle,
  children,
}: RaisedPressableProps): ReactNode {
  const { shadows } = useTheme();
  const handlePress = usePressGuard(onPress, label);
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const transitionStyle = useTransitionStyle(
    isPressed ? DURATIONS_MS.pressIn : DURATIONS_MS.pressOut,
  );

  const boxShadow = hasShadow && !isDisabled ? shadows.control : undefined;
  const movesOnPress = boxShadow !== undefined && !isMotionReduced;
  const offset = isPressed && movesOnPress ? CONTROL_SHADOW_OFFSET : 0;
  const pressStyle = {
    borderRadius,
    opacity: isPressed && !movesOnPress ? 0.65 : 1,
    transform: [{ translateX: offset }, { translateY: offset }],
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={{ borderRadius, boxShadow }}
    >
      <Animated.View style={[contentStyle, pressStyle, transitionStyle]}>{children}</Animated.View>
    </Pressable>
  );
}
