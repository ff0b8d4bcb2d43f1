// The display rules for each kind of quantity, bound to one locale and display unit.

import { formatDecimal, formatDecimalInput, getSignificantDecimalCount } from './numberFormat';
import type { Settings } from './settings';
import { MILLIGRAMS_PER_UNIT } from './weight';

/** `compact` gives "650 g" and `tenths` gives "650.0 g". Both keep finer digits, as in "0.25 g". */
type GramStyle = 'compact' | 'tenths';

type WeightFigure = { value: string; unit: string };

/** A read-only weight in the display unit. `gramText` is set when the unit is ounces. */
type WeightParts = WeightFigure & { gramText: string | null };

export type Formatter = {
  locale: string;
  formatNumber: (value: number, minDecimalCount: number, maxDecimalCount: number) => string;
  formatCount: (count: number) => string;
  /** "1 mix" or "4 mixes". `plural` defaults to `singular` plus "s". */
  formatCountedNoun: (count: number, singular: string, plural?: string) => string;
  /** "1,680 g", whatever the display unit. */
  formatGrams: (milligrams: number, style?: GramStyle) => string;
  /** "1,680", without the unit. */
  formatGramValue: (milligrams: number, style?: GramStyle) => string;
  /** "1680", for a prefilled gram field. */
  formatGramInput: (milligrams: number, style?: GramStyle) => string;
  /** "59.26 oz" when the display unit is ounces, otherwise null. */
  formatOptionalOunces: (milligrams: number) => string | null;
  /** "1,680 g", or "59.26 oz (1,680 g)" when the display unit is ounces. */
  formatWeight: (milligrams: number, style?: GramStyle) => string;
  /** The text of `formatWeight`, split after the leading number. */
  getWeightFigure: (milligrams: number, style?: GramStyle) => WeightFigure;
  getWeightParts: (milligrams: number, style?: GramStyle) => WeightParts;
  /** "65.0%", and up to three significant digits below 2%. */
  formatPercent: (percent: number) => string;
  /** "2.328", without the multiplication sign. */
  formatMultiplier: (multiplier: number) => string;
  formatMoney: (amount: number) => string;
};

const MIN_DECIMAL_COUNTS: Record<GramStyle, number> = { compact: 0, tenths: 1 };

export function createFormatter(locale: string, displayUnit: Settings['displayUnit']): Formatter {
  function formatNumber(value: number, minDecimalCount: number, maxDecimalCount: number): string {
    return formatDecimal(value, locale, minDecimalCount, maxDecimalCount);
  }

  function formatGramValue(milligrams: number, style: GramStyle = 'compact'): string {
    return formatNumber(milligrams / MILLIGRAMS_PER_UNIT.g, MIN_DECIMAL_COUNTS[style], 3);
  }

  function formatGrams(milligrams: number, style?: GramStyle): string {
    return `${formatGramValue(milligrams, style)} g`;
  }

  function formatOunceValue(milligrams: number): string {
    return formatNumber(milligrams / MILLIGRAMS_PER_UNIT.oz, 2, 2);
  }

  function getWeightParts(milligrams: number, style?: GramStyle): WeightParts {
    if (displayUnit === 'g') {
      return { value: formatGramValue(milligrams, style), unit: 'g', gramText: null };
    }
    const gramText = formatGrams(milligrams, style);
    return { value: formatOunceValue(milligrams), unit: 'oz', gramText };
  }

  function getWeightFigure(milligrams: number, style?: GramStyle): WeightFigure {
    const { value, unit, gramText } = getWeightParts(milligrams, style);
    return { value, unit: gramText === null ? unit : `${unit} (${gramText})` };
  }

  return {
    locale,
    getWeightFigure,
    formatNumber,
    formatGramValue,
    formatGrams,
    getWeightParts,
    formatCount: (count) => formatNumber(count, 0, 0),
    formatCountedNoun: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count, 0, 0)} ${count === 1 ? singular : plural}`,
    formatGramInput: (milligrams, style = 'compact') =>
      formatDecimalInput(milligrams / MILLIGRAMS_PER_UNIT.g, locale, MIN_DECIMAL_COUNTS[style]),
    formatOptionalOunces: (milligrams) =>
      displayUnit === 'oz' ? `${formatOunceValue(milligrams)} oz` : null,
    formatWeight: (milligrams, style) => {
      const { value, unit } = getWeightFigure(milligrams, style);
      return `${value} ${unit}`;
    },
    formatPercent: (percent) => {
      const isSmall = percent > 0 && percent < 2;
      return `${formatNumber(percent, 1, isSmall ? getSignificantDecimalCount(percent, 3) : 1)}%`;
    },
    formatMultiplier: (multiplier) => formatNumber(multiplier, 0, 3),
    formatMoney: (amount) => formatNumber(amount, 2, 2),
  };
}
