import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { selectStyles } from '@/lib/selectStyles';
import { OUTLINE_WIDTH, RADII, SPACING } from '@/theme';

import { Divider } from './Card';

type GroupedItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list. Consecutive items together look like a DividedCard. */
export function GroupedItem({ isFirst, isLast, children }: GroupedItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={selectStyles(styles, 'item', { firstItem: isFirst, lastItem: isLast })}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    marginBottom: SPACING.cardGap,
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
