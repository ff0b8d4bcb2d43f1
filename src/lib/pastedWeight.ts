// What prose lines and table rows have in common: unit words and weight conversion.

import { parseDecimalInput } from './decimalInput';
import { getDecimalRules } from './decimalRules';
import { MAX_MILLIGRAMS } from './limits';
import { MASS_UNITS, MILLIGRAMS_PER_UNIT, roundToInputResolution, type MassUnit } from './weight';

export type PastedIngredient = {
  name: string;
  /** Null when the line gives no weight, or more than one reading of it. */
  milligrams: number | null;
  /** True for a table cell without a unit, which is read as grams. */
  isUnitAssumed: boolean;
};

/** `milligrams` is unrounded, and null when the number is invalid or ambiguous. */
export type PastedWeight = { unit: MassUnit; milligrams: number | null };

/** Volume and count words, as a regular expression fragment. */
export const NON_MASS_UNITS =
  '[mcd]?l|(?:milli)?lit(?:er|re)s?|fl\\.? ?oz|c|cups?|tsps?|tbsps?|tbs|(?:tea|table)spoons?|' +
  'pints?|quarts?|sticks?|pinch(?:es)?|pcs?|pieces?|each|ea|x|el|tl|stk|stück|prise|мл|л|шт';

/** Cookbooks round their conversions, as in "25 g/1 oz". A larger gap means two separate weights. */
const MAX_CONVERSION_ERROR_RATIO = 0.3;

/** Any other pair of numbers around a slash, such as "10/12 g", is a choice and not a fraction. */
const COMMON_FRACTION_PATTERN = /[¼-¾⅐-⅞]|\b(?:1[/⁄]2|[12][/⁄]3|[13][/⁄]4|[1357][/⁄](?:8|16))\b/;

export function findMassUnit(word: string): MassUnit | null {
  const unitText = word.trim().toLowerCase().replace(/\.$/, '');
  return MASS_UNITS.find((unit) => getDecimalRules(unit).unitPattern.test(unitText)) ?? null;
}

export function parsePastedWeight(
  numberText: string,
  unit: MassUnit,
  locale: string,
): PastedWeight {
  const amount = parseDecimalInput(numberText, unit, locale, {
    allowsFractions: COMMON_FRACTION_PATTERN.test(numberText),
    // A calculated spreadsheet cell can have any number of decimals.
    maxDecimalCount: Infinity,
    maxDecimalCountBelowOne: Infinity,
  });
  return { unit, milligrams: amount.ok ? amount.value * MILLIGRAMS_PER_UNIT[unit] : null };
}

function isMetric({ unit }: PastedWeight): boolean {
  return unit === 'g' || unit === 'kg';
}

/** Returns the one weight that all of `weights` state, preferring metric, or null when they differ. */
export function resolveWeights(weights: readonly PastedWeight[]): number | null {
  const preferredWeight = weights.find(isMetric) ?? weights[0];
  const milligrams = preferredWeight?.milligrams;
  const repeatsUnit = new Set(weights.map((weight) => weight.unit)).size < weights.length;
  if (!preferredWeight || !milligrams || repeatsUnit) return null;

  const areEquivalent = weights.every((weight) => {
    if (weight.milligrams === null) return false;
    const isConversion = isMetric(weight) !== isMetric(preferredWeight);
    const tolerance = isConversion ? weight.milligrams * MAX_CONVERSION_ERROR_RATIO : 1;
    return Math.abs(weight.milligrams - milligrams) < tolerance;
  });
  const roundedMilligrams = roundToInputResolution(milligrams);
  const isInRange = roundedMilligrams > 0 && roundedMilligrams <= MAX_MILLIGRAMS;
  return areEquivalent && isInRange ? roundedMilligrams : null;
}
