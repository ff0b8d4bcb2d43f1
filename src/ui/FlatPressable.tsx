import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePressGuard } from '@/hooks/usePressGuard';
import { createStylesHook } from '@/hooks/useTheme';

type FlatPressableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A control without a shadow, such as a row or a chip. It dims while pressed. */
export function FlatPressable({
  role = 'button',
  style,
  onPress,
  ...props
}: FlatPressableProps): ReactNode {
  const styles = useStyles();
  const handlePress = usePressGuard(onPress, props['aria-label']);
  return (
    <Pressable
      // VoiceOver has no trait for a tab, and would not announce one as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({ pressed }) => [styles.touchArea, style, pressed && styles.pressed]}
      onPress={handlePress}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ sizes }) => ({
  touchArea: { minWidth: sizes.minimumTouch, minHeight: sizes.minimumTouch },
  pressed: { opacity: 0.6 },
}));
