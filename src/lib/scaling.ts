// The one scaling implementation. Scale, yield, pan and run differ only in the ratio they pass.

import { MAX_MILLIGRAMS } from './limits';
import { createFailure, createSuccess, type Result } from './result';
import { sumMilligrams, type NamedWeight } from './weight';

/** Both terms are positive safe integers. */
export type Ratio = { numerator: number; denominator: number };

export type ScalingError =
  | { code: 'totalLimitExceeded'; totalMilligrams: number }
  | { code: 'ingredientRoundsToZero'; ingredientNames: string[] };

const MILLIGRAMS_PER_TENTH_GRAM = 100n;

/** Makes an integer of a parsed multiplier or percentage, which has at most six decimals. */
export function convertToMillionths(value: number): number {
  return Math.round(value * 1_000_000);
}

/** For display and history only. Weights are scaled by the ratio itself. */
export function convertToMultiplier({ numerator, denominator }: Ratio): number {
  return numerator / denominator;
}

/** Returns `milligrams × ratio`, rounded half-up once to 0.1 g. The product can exceed 2^53. */
export function scaleMilligrams(milligrams: number, ratio: Ratio): number {
  const dividend = BigInt(milligrams) * BigInt(ratio.numerator);
  const divisor = BigInt(ratio.denominator) * MILLIGRAMS_PER_TENTH_GRAM;
  const tenthGrams = (dividend + divisor / 2n) / divisor;
  return Number(tenthGrams * MILLIGRAMS_PER_TENTH_GRAM);
}

/** Returns copies of `ingredients` with scaled `milligrams` and all other properties unchanged. */
export function scaleIngredients<Item extends NamedWeight>(
  ingredients: readonly Item[],
  ratio: Ratio,
): Result<Item[], ScalingError> {
  const totalMilligrams = scaleMilligrams(sumMilligrams(ingredients), ratio);
  if (totalMilligrams > MAX_MILLIGRAMS) {
    return createFailure({ code: 'totalLimitExceeded', totalMilligrams });
  }

  const scaledIngredients = ingredients.map((ingredient) => ({
    ...ingredient,
    milligrams: scaleMilligrams(ingredient.milligrams, ratio),
  }));
  const ingredientNames = scaledIngredients
    .filter((ingredient) => ingredient.milligrams === 0)
    .map((ingredient) => ingredient.name);
  if (ingredientNames.length > 0) {
    return createFailure({ code: 'ingredientRoundsToZero', ingredientNames });
  }
  return createSuccess(scaledIngredients);
}
