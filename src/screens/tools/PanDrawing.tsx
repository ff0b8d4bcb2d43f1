import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rect, Svg, type RectProps } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { getPanBounds, type Pan, type PanPair } from '@/lib/pan';

const DRAWING_HEIGHT = 78;
const STROKE_WIDTH = 2.5;
const CORNER_RADIUS = 6;

/** Both pans at one scale and on one center: the target pan filled, the source pan dashed. */
export function PanDrawing({
  sourcePan,
  targetPan,
  width,
}: PanPair & { width: number }): ReactNode {
  const { colors } = useTheme();
  const bounds = [sourcePan, targetPan].map(getPanBounds);
  const pointsPerCentimeter = Math.min(
    ...bounds.map(({ longSide }) => (width - STROKE_WIDTH) / longSide),
    ...bounds.map(({ shortSide }) => (DRAWING_HEIGHT - STROKE_WIDTH) / shortSide),
  );

  function getGeometry(pan: Pan): RectProps {
    const panWidth = getPanBounds(pan).longSide * pointsPerCentimeter;
    const panHeight = getPanBounds(pan).shortSide * pointsPerCentimeter;
    return {
      x: (width - panWidth) / 2,
      y: (DRAWING_HEIGHT - panHeight) / 2,
      width: panWidth,
      height: panHeight,
      rx: pan.shape === 'round' ? panWidth / 2 : CORNER_RADIUS,
      stroke: colors.onAccent,
      strokeWidth: STROKE_WIDTH,
    };
  }

  return (
    <View accessible role="img" aria-label="Both pans at the same scale">
      <Svg width={width} height={DRAWING_HEIGHT}>
        <Rect {...getGeometry(targetPan)} fill={colors.accent} />
        <Rect
          {...getGeometry(sourcePan)}
          fill={colors.accentSurface}
          fillOpacity={0.8}
          strokeDasharray="5 4"
        />
        <Rect {...getGeometry(targetPan)} fill="none" />
      </Svg>
    </View>
  );
}
