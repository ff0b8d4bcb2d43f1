import { memo, type ReactNode } from 'react';

import { createStylesHook } from '@/hooks/useTheme';
import { SPACING } from '@/theme';
import { JustifiedRow } from '@/ui/Flex';
import { Text } from '@/ui/Text';

import { WeightText } from './WeightText';

type TotalRowProps = { label: string; milligrams: number; leadsWithGrams?: boolean };

/** The last row of a table of weights. */
export const TotalRow = memo(function TotalRow({
  label,
  ...weightProps
}: TotalRowProps): ReactNode {
  const styles = useStyles();
  return (
    <JustifiedRow accessible style={styles.row}>
      <Text variant="label">{label}</Text>
      <WeightText {...weightProps} />
    </JustifiedRow>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 11,
    backgroundColor: colors.surfaceMuted,
  },
}));
