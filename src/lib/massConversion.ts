import { parseDecimalInput } from './decimalInput';
import type { Formatter } from './formatter';
import { roundDecimal } from './numberFormat';
import { MILLIGRAMS_PER_UNIT, type MassUnit } from './weight';

export const OUNCES_PER_POUND = 16;

const DISPLAYED_DECIMAL_COUNTS: Record<MassUnit, number> = { g: 1, kg: 4, oz: 2, lb: 3 };

/** Either part may be blank, but not both. Returns unrounded milligrams, or null when invalid. */
export function parsePoundsAndOunces(
  poundText: string,
  ounceText: string,
  locale: string,
): number | null {
  const pounds = parseDecimalInput(poundText.trim() || '0', 'poundPart', locale);
  const ounces = parseDecimalInput(ounceText.trim() || '0', 'ouncePart', locale);
  if (!pounds.ok || !ounces.ok) return null;
  return (pounds.value * OUNCES_PER_POUND + ounces.value) * MILLIGRAMS_PER_UNIT.oz || null;
}

/** A weight entered in g or kg converts exactly between the two, so it keeps all its digits. */
export function formatMassValue(milligrams: number, unit: MassUnit, formatter: Formatter): string {
  const isExact = Number.isInteger(roundDecimal(milligrams, 6)) && (unit === 'g' || unit === 'kg');
  const maxDecimalCount = isExact ? 6 : DISPLAYED_DECIMAL_COUNTS[unit];
  return formatter.formatNumber(
    milligrams / MILLIGRAMS_PER_UNIT[unit],
    unit === 'g' ? 1 : 0,
    maxDecimalCount,
  );
}

/** Rounds before splitting, so the result is never "0 lb 16 oz". */
export function formatPoundsAndOunces(
  milligrams: number,
  { formatCount, formatNumber }: Formatter,
): string {
  const exactOunces = milligrams / MILLIGRAMS_PER_UNIT.oz;
  const ounces = roundDecimal(exactOunces, DISPLAYED_DECIMAL_COUNTS.oz) || exactOunces;
  const poundText = formatCount(Math.floor(ounces / OUNCES_PER_POUND));
  return `${poundText} lb ${formatNumber(ounces % OUNCES_PER_POUND, 0, DISPLAYED_DECIMAL_COUNTS.oz)} oz`;
}
