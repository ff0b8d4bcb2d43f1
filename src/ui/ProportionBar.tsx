import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { sumNumbers } from '@/lib/weight';
import type { Theme } from '@/theme';

function getSeriesColor({ chartColors }: Theme, seriesIndex: number): string | undefined {
  return chartColors[seriesIndex % chartColors.length];
}

/** One segment for each nonzero value. Decorative: the same figures appear as text beside it. */
export const ProportionBar = memo(function ProportionBar({
  values,
}: {
  values: readonly number[];
}): ReactNode {
  const theme = useTheme();
  const total = sumNumbers(values);
  return (
    <View
      aria-hidden
      style={[styles.bar, total === 0 && { backgroundColor: theme.colors.surfaceMuted }]}
    >
      {values.map(
        (value, index) =>
          value > 0 && (
            <View
              key={index}
              style={[
                styles.segment,
                { flexGrow: (100 * value) / total, backgroundColor: getSeriesColor(theme, index) },
              ]}
            />
          ),
      )}
    </View>
  );
});

/** The legend marker for the segment at `seriesIndex`. */
export function SeriesDot({ seriesIndex }: { seriesIndex: number }): ReactNode {
  return (
    <View style={[styles.dot, { backgroundColor: getSeriesColor(useTheme(), seriesIndex) }]} />
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: 5, overflow: 'hidden' },
  segment: { flexBasis: 3 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
