import { memo, type ReactNode } from 'react';

import { createStylesHook } from '@/hooks/useTheme';
import { selectStyles } from '@/lib/selectStyles';
import { OUTLINE_WIDTH, type ColorName } from '@/theme';

import { FlatPressable } from './FlatPressable';
import { Icon, type IconGlyph } from './Icon';
import { RaisedPressable } from './RaisedPressable';

export type IconAction = { label: string; icon: IconGlyph; onPress: () => void };

type IconButtonProps = IconAction & {
  isDisabled?: boolean;
  hasShadow?: boolean;
  color?: ColorName;
};

export const IconButton = memo(function IconButton({
  label,
  icon,
  onPress,
  isDisabled = false,
  hasShadow = true,
  color = 'text',
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <RaisedPressable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      hasShadow={hasShadow}
      contentStyle={selectStyles(styles, 'centered', 'outlined', { disabled: isDisabled })}
    >
      <Icon glyph={icon} color={isDisabled ? 'inputBorder' : color} />
    </RaisedPressable>
  );
});

export function PlainIconButton({
  label,
  icon,
  onPress,
  color = 'textSecondary',
}: IconAction & { color?: ColorName }): ReactNode {
  const styles = useStyles();
  return (
    <FlatPressable aria-label={label} onPress={onPress} style={styles.centered}>
      <Icon glyph={icon} color={color} size={20} />
    </FlatPressable>
  );
}

const useStyles = createStylesHook(({ colors, sizes }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  outlined: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  disabled: { borderColor: colors.divider, backgroundColor: colors.surfaceMuted },
}));
