import type { ReactNode } from 'react';

import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { selectStyles } from '@/lib/selectStyles';
import { OUTLINE_WIDTH, RADII, type ColorName } from '@/theme';

import { Icon, type IconGlyph } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

type ButtonAppearance = {
  fill: ColorName;
  content: ColorName;
  border: ColorName;
  hasShadow: boolean;
};

const APPEARANCES = {
  primary: { fill: 'primary', content: 'onPrimary', border: 'outline', hasShadow: true },
  accent: { fill: 'accent', content: 'onAccent', border: 'onAccent', hasShadow: true },
  danger: { fill: 'error', content: 'surface', border: 'outline', hasShadow: true },
  outlined: { fill: 'surface', content: 'text', border: 'outline', hasShadow: false },
  dashed: { fill: 'background', content: 'text', border: 'inputBorder', hasShadow: false },
  filledOnAccent: {
    fill: 'onAccent',
    content: 'accentSurface',
    border: 'onAccent',
    hasShadow: false,
  },
  outlinedOnAccent: {
    fill: 'accentSurface',
    content: 'onAccent',
    border: 'onAccent',
    hasShadow: false,
  },
} satisfies Record<string, ButtonAppearance>;

const DISABLED_APPEARANCE: ButtonAppearance = {
  fill: 'surfaceMuted',
  content: 'textSecondary',
  border: 'divider',
  hasShadow: false,
};

export type ButtonAction = { label: string; onPress: () => void };

type ButtonProps = ButtonAction & {
  variant?: keyof typeof APPEARANCES;
  icon?: IconGlyph;
  /** `tile` puts the icon above the label. */
  layout?: 'regular' | 'rounded' | 'compact' | 'tile';
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  layout = 'regular',
  isDisabled = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = isDisabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  const isCompact = layout === 'compact' || layout === 'tile';
  return (
    <RaisedPressable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      hasShadow={appearance.hasShadow}
      borderRadius={layout === 'rounded' ? RADII.full : RADII.button}
      contentStyle={[
        selectStyles(styles, 'button', {
          compact: isCompact,
          tile: layout === 'tile',
          dashed: variant === 'dashed',
        }),
        { backgroundColor: colors[appearance.fill], borderColor: colors[appearance.border] },
      ]}
    >
      {icon && (
        <Icon glyph={icon} color={appearance.content} size={layout === 'compact' ? 19 : 22} />
      )}
      <Text
        variant={isCompact ? 'smallButton' : 'button'}
        color={appearance.content}
        align="center"
      >
        {label}
      </Text>
    </RaisedPressable>
  );
}

const useStyles = createStylesHook(({ sizes }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderWidth: OUTLINE_WIDTH,
  },
  compact: { minHeight: sizes.iconButton, paddingHorizontal: 10, gap: 6 },
  tile: { flexDirection: 'column', gap: 3, paddingHorizontal: 4, paddingVertical: 12 },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed' },
}));
