// Converts a formula in baker's percentages to weights.

import { parseDecimalInput } from './decimalInput';
import { isCompleteFormula, removeBlankRows, type FormulaRow } from './formulaRows';
import { createIngredient, sumFlourMilligrams, type Ingredient } from './recipe';
import { createFailure, getValueOrNull, type Result } from './result';
import { convertToMillionths, scaleIngredients, type ScalingError } from './scaling';
import { normalizeName } from './text';
import { sumMilligrams } from './weight';

type PercentIngredient = { name: string; percent: number; isFlour: boolean };

/** The known weight: all the flour, or the whole batch. */
export type PercentBasis = 'flour' | 'total';

export type PercentFormulaResult = Result<
  Ingredient[],
  ScalingError | { code: 'flourPercentMismatch'; flourPercent: number }
>;

/** Returns the nonblank rows, or null unless each has a valid name and percentage. */
export function parsePercentRows(
  rows: readonly FormulaRow[],
  locale: string,
): PercentIngredient[] | null {
  const ingredients = removeBlankRows(rows).map(({ name, amount, isFlour }) => ({
    name: normalizeName(name),
    percent: getValueOrNull(parseDecimalInput(amount, 'percent', locale)) ?? 0,
    isFlour,
  }));
  return isCompleteFormula(ingredients, (item) => item.percent) ? ingredients : null;
}

export function convertPercentsToWeights(
  ingredients: readonly PercentIngredient[],
  basis: PercentBasis,
  basisMilligrams: number,
): PercentFormulaResult {
  // The percentages are already a formula in some unit, so they scale like any other.
  const formula = ingredients.map(({ name, percent, isFlour }) =>
    createIngredient(name, convertToMillionths(percent), isFlour),
  );
  const fullFlourAmount = convertToMillionths(100);
  const flourAmount = sumFlourMilligrams(formula);
  if (flourAmount !== 0 && flourAmount !== fullFlourAmount) {
    return createFailure({
      code: 'flourPercentMismatch',
      flourPercent: (100 * flourAmount) / fullFlourAmount,
    });
  }
  const denominator = basis === 'flour' ? fullFlourAmount : sumMilligrams(formula);
  return scaleIngredients(formula, { numerator: basisMilligrams, denominator });
}
