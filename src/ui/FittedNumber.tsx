import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { estimateTextWidth } from '@/lib/textWidth';
import { sumNumbers } from '@/lib/weight';
import type { ColorName } from '@/theme';

import { Text } from './Text';

/** A number and the smaller text after it, as in "4 mixes of" or "1,200 g". */
export type NumberPart = { value: string; unit?: string };

type FittedNumberProps = {
  parts: readonly NumberPart[];
  variant: 'resultNumber' | 'largeNumber';
  maxWidth: number;
  color?: ColorName;
};

const UNIT_SIZE_RATIOS = { resultNumber: 0.4, largeNumber: 0.55 };

/** One line of numbers that shrinks to `maxWidth` and keeps its height. */
export function FittedNumber({ parts, variant, maxWidth, color }: FittedNumberProps): ReactNode {
  const { fontSize: maxFontSize, lineHeight } = useTheme().textStyles[variant];
  const unitSizeRatio = UNIT_SIZE_RATIOS[variant];
  const relativeWidth = sumNumbers(
    parts.map(
      ({ value, unit = '' }) =>
        estimateTextWidth(value) + estimateTextWidth(` ${unit} `) * unitSizeRatio,
    ),
  );
  const fontSize = Math.min(maxFontSize, maxWidth / relativeWidth);

  return (
    <Text
      variant={variant}
      color={color}
      style={{ fontSize, height: lineHeight, letterSpacing: fontSize * -0.025 }}
    >
      {parts.map(({ value, unit }, partIndex) => [
        value,
        unit && (
          <Text
            key={partIndex}
            variant={variant}
            color={color}
            style={{ fontSize: fontSize * unitSizeRatio }}
          >
            {partIndex < parts.length - 1 ? ` ${unit} ` : ` ${unit}`}
          </Text>
        ),
      ])}
    </Text>
  );
}
