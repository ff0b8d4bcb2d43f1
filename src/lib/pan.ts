import { parseDecimalInput } from './decimalInput';
import type { Formatter } from './formatter';
import { formatDecimalInput } from './numberFormat';
import { getValueOrNull } from './result';
import type { Ratio } from './scaling';

export const CENTIMETERS_PER_UNIT = { cm: 1, in: 2.54 } as const;

type LengthUnit = keyof typeof CENTIMETERS_PER_UNIT;

/** Dimensions are in `unit`. */
export type Pan =
  | { shape: 'round'; unit: LengthUnit; diameter: number }
  | { shape: 'rectangle'; unit: LengthUnit; width: number; length: number };

export type PanPair = { sourcePan: Pan; targetPan: Pan };

/** A pan as the user types it. */
export type PanFields = Pick<Pan, 'shape' | 'unit'> & {
  diameter: string;
  width: string;
  length: string;
};

/** Fine enough that any rectangle with three-decimal sides, in cm or in, has an integer area. */
const AREA_STEPS_PER_SQUARE_CENTIMETER = 1e10;
const CIRCLE_TO_SQUARE_AREA_RATIO = Math.PI / 4;

/** The shorter and longer side of the pan's bounding box, in centimeters. */
export function getPanBounds(pan: Pan): { shortSide: number; longSide: number } {
  const sides = pan.shape === 'round' ? [pan.diameter] : [pan.width, pan.length];
  const factor = CENTIMETERS_PER_UNIT[pan.unit];
  return { shortSide: Math.min(...sides) * factor, longSide: Math.max(...sides) * factor };
}

function calculateBoundsArea(pan: Pan): number {
  const { shortSide, longSide } = getPanBounds(pan);
  return shortSide * longSide;
}

function calculateArea(pan: Pan): number {
  return calculateBoundsArea(pan) * (pan.shape === 'round' ? CIRCLE_TO_SQUARE_AREA_RATIO : 1);
}

/** Target area ÷ source area. For two round pans π cancels, so the ratio is exact. */
export function calculatePanRatio({ sourcePan, targetPan }: PanPair): Ratio {
  const measureArea = sourcePan.shape === targetPan.shape ? calculateBoundsArea : calculateArea;
  return {
    numerator: Math.round(measureArea(targetPan) * AREA_STEPS_PER_SQUARE_CENTIMETER),
    denominator: Math.max(1, Math.round(measureArea(sourcePan) * AREA_STEPS_PER_SQUARE_CENTIMETER)),
  };
}

/** "8 in round" or "9 × 13 in". */
export function formatPan(pan: Pan, { formatNumber }: Formatter): string {
  if (pan.shape === 'round') return `${formatNumber(pan.diameter, 0, 3)} ${pan.unit} round`;
  return `${formatNumber(pan.width, 0, 3)} × ${formatNumber(pan.length, 0, 3)} ${pan.unit}`;
}

export function formatPanArea(pan: Pan, unit: LengthUnit, { formatNumber }: Formatter): string {
  return `${formatNumber(calculateArea(pan) / CENTIMETERS_PER_UNIT[unit] ** 2, 1, 1)} ${unit}²`;
}

/** Returns null while a dimension of the selected shape is blank or invalid. */
export function parsePanFields({ shape, unit, ...texts }: PanFields, locale: string): Pan | null {
  const [diameter, width, length] = [texts.diameter, texts.width, texts.length].map((text) =>
    getValueOrNull(parseDecimalInput(text, unit, locale)),
  );
  if (shape === 'round') return diameter ? { shape, unit, diameter } : null;
  return width && length ? { shape, unit, width, length } : null;
}

export function createPanFields(pan: Pan, locale: string): PanFields {
  const fields = { shape: pan.shape, unit: pan.unit, diameter: '', width: '', length: '' };
  if (pan.shape === 'round') {
    return { ...fields, diameter: formatDecimalInput(pan.diameter, locale) };
  }
  return {
    ...fields,
    width: formatDecimalInput(pan.width, locale),
    length: formatDecimalInput(pan.length, locale),
  };
}
