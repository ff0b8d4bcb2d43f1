import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useContentWidth } from '@/hooks/useContentWidth';
import { useTheme } from '@/hooks/useTheme';

const BAR_HEIGHT = 10;
const MAX_SEGMENT_GAP = 4;

function createRoundedRectPath(x: number, width: number): string {
  if (width === 0) return '';
  const radius = Math.min(BAR_HEIGHT, width) / 2;
  const arc = `a${radius} ${radius} 0 0 1`;
  const [edgeWidth, edgeHeight] = [width - 2 * radius, BAR_HEIGHT - 2 * radius];
  return (
    `M${x + radius} 0h${edgeWidth}${arc} ${radius} ${radius}v${edgeHeight}${arc} ${-radius} ${radius}` +
    `h${-edgeWidth}${arc} ${-radius} ${-radius}v${-edgeHeight}${arc} ${radius} ${-radius}z`
  );
}

/** One segment for each mix. Two paths draw it, where views would take up to 100 for each run. */
export function MixProgressBar({ fillRatios }: { fillRatios: readonly number[] }): ReactNode {
  const { colors } = useTheme();
  const barWidth = useContentWidth();
  const gap = Math.min(MAX_SEGMENT_GAP, barWidth / fillRatios.length / 4);
  const stride = (barWidth + gap) / fillRatios.length;

  function createSegmentsPath(ratios: readonly number[]): string {
    return ratios
      .map((ratio, index) => createRoundedRectPath(index * stride, ratio * (stride - gap)))
      .join('');
  }

  return (
    <Svg aria-hidden width={barWidth} height={BAR_HEIGHT}>
      <Path d={createSegmentsPath(fillRatios.map(() => 1))} fill={colors.surfaceMuted} />
      <Path d={createSegmentsPath(fillRatios)} fill={colors.success} />
    </Svg>
  );
}
