// The shapes that several illustrations share, on a 200 × 170 canvas.

import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/theme';

type Position = { x: number; y: number };

/** `x` and `y` are the center of the bowl's base. At scale 1 it is 144 wide and 68 tall. */
export function BowlShape({
  x,
  y,
  scale = 1,
  isFull = true,
}: Position & { scale?: number; isFull?: boolean }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} strokeWidth={4 / Math.sqrt(scale)}>
      {isFull && <Path d="M-44 -66C-24 -78 -16 -98 0 -98S24 -78 44 -66Z" />}
      <Rect x={-42} y={-10} width={84} height={10} rx={5} fill={LIGHT_COLORS.outline} />
      <Path
        d="M-65 -56C-62 -34 -50 -18 -32 -11H32C50 -18 62 -34 65 -56Z"
        fill={LIGHT_COLORS.primary}
      />
      <Path d="M-48 -45Q-43 -32 -31 -26" fill="none" stroke={LIGHT_COLORS.surface} />
      <Rect x={-72} y={-67} width={144} height={11} rx={5.5} />
    </G>
  );
}

export function SparkleShape({ x, y, radius = 6 }: Position & { radius?: number }): ReactNode {
  return (
    <Path
      d={`M${x - radius} ${y}h${2 * radius}M${x} ${y - radius}v${2 * radius}`}
      strokeWidth={3}
    />
  );
}
