import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';

type FlatPressableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A control without a shadow, such as a row or a chip. It dims while pressed. */
export function FlatPressable({ role = 'button', style, ...props }: FlatPressableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      // VoiceOver has no trait for a tab, and would not announce one as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({ pressed }) => [styles.touchArea, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ sizes }) => ({
  touchArea: { minWidth: sizes.minimumTouch, minHeight: sizes.minimumTouch },
  pressed: { opacity: 0.6 },
}));
