// Locale-aware number text. Hermes on iOS has no `formatToParts`, and its rounding comes from the
// operating system, so values are rounded here and only `format` is called.

type NumberSeparators = { groupSeparator: string; decimalMark: ',' | '.' };

const MAX_DISPLAYED_DECIMAL_COUNT = 15;
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  locale: string,
  minimumFractionDigits: number,
  maximumFractionDigits: number,
): Intl.NumberFormat {
  const cacheKey = `${locale} ${minimumFractionDigits} ${maximumFractionDigits}`;
  const numberFormat =
    numberFormatCache.get(cacheKey) ??
    new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits });
  numberFormatCache.set(cacheKey, numberFormat);
  return numberFormat;
}

export function getNumberSeparators(locale: string): NumberSeparators {
  // The sample ends in: group separator, three digits, decimal mark, one digit.
  const characters = [...getNumberFormat(locale, 1, 1).format(12345.6)].slice(-6);
  return { groupSeparator: characters[0] ?? '', decimalMark: characters[4] === ',' ? ',' : '.' };
}

/** Rounds half-up. `toPrecision` removes the binary error that would round 1.005 down to 1.00. */
export function roundDecimal(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(Number((value * factor).toPrecision(14))) / factor;
}

/** The number of decimals at which a nonzero `value` shows `digitCount` significant digits. */
export function getSignificantDecimalCount(value: number, digitCount: number): number {
  const decimalCount = digitCount - 1 - Math.floor(Math.log10(Math.abs(value)));
  return Math.min(Math.max(decimalCount, 0), MAX_DISPLAYED_DECIMAL_COUNT);
}

/** Formats with grouping. A nonzero value gets extra decimals where it would otherwise show as 0. */
export function formatDecimal(
  value: number,
  locale: string,
  minDecimalCount: number,
  maxDecimalCount: number,
): string {
  const roundsToZero = value !== 0 && roundDecimal(value, maxDecimalCount) === 0;
  const decimalCount = roundsToZero ? getSignificantDecimalCount(value, 1) : maxDecimalCount;
  const numberFormat = getNumberFormat(locale, minDecimalCount, decimalCount);
  return numberFormat.format(roundDecimal(value, decimalCount));
}

/** Text for a prefilled field: ASCII digits and no grouping, so it parses back to `value`. */
export function formatDecimalInput(value: number, locale: string, minDecimalCount = 0): string {
  const text = Number.isInteger(value) ? value.toFixed(minDecimalCount) : String(value);
  return text.replace('.', getNumberSeparators(locale).decimalMark);
}
