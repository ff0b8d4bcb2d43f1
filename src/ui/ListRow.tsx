import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { selectStyles } from '@/lib/selectStyles';
import { RADII } from '@/theme';

import { FlatPressable } from './FlatPressable';
import { FlexItem } from './Flex';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

type ListRowProps = AccessibilityProps & {
  title: string;
  detail?: string;
  icon?: IconGlyph;
  isDestructive?: boolean;
  /** Replaces the chevron at the end of the row. */
  trailing?: ReactNode;
  /** Without it, the row is not a control. */
  onPress?: () => void;
};

export function ListRow({
  title,
  detail,
  icon,
  isDestructive = false,
  trailing = <Icon glyph={ChevronRight} size={20} />,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={selectStyles(styles, 'iconBox', { destructiveIconBox: isDestructive })}>
          <Icon glyph={icon} color={isDestructive ? 'error' : 'primary'} />
        </View>
      )}
      <FlexItem>
        <Text variant="bodyBold" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </FlexItem>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <FlatPressable
      aria-label={detail === undefined ? title : `${title}, ${detail}`}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </FlatPressable>
  );
}

/** Above this text scale, the decorative icon gives its width to the text. */
const MAX_TEXT_SCALE_WITH_ICON = 1.5;

const useStyles = createStylesHook(({ colors, sizes, textScale }) => ({
  row: {
    minHeight: sizes.button + 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 13,
    paddingVertical: 9,
  },
  iconBox: {
    display: textScale > MAX_TEXT_SCALE_WITH_ICON ? 'none' : 'flex',
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.primaryContainer,
  },
  destructiveIconBox: { backgroundColor: colors.errorContainer },
}));
