import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/useTheme';
import type { ColorName, TextVariant } from '@/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

/** The theme's text styles already include the system font scale, so native scaling is off. */
export function Text({
  variant = 'body',
  color = variant === 'label' ? 'textSecondary' : 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        styles[variant],
        styles.shrinkable,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ textStyles }) => ({
  ...textStyles,
  label: { ...textStyles.label, textTransform: 'uppercase' },
  shrinkable: { flexShrink: 1, minWidth: 0 },
}));
