// Costs stay unrounded here. They are summed first and rounded only for display.

import { getDecimalRules } from './decimalRules';
import { roundDecimal } from './numberFormat';
import type { Ingredient } from './recipe';
import { MILLIGRAMS_PER_UNIT, sumNumbers } from './weight';

export type CostBreakdown = {
  /** Parallel to the ingredients. Null for one without a price. */
  ingredientCosts: (number | null)[];
  /** Null when no ingredient has a price. */
  batchCost: number | null;
  unpricedCount: number;
};

export function calculateCosts(ingredients: readonly Ingredient[]): CostBreakdown {
  const ingredientCosts = ingredients.map(({ costPerKilogram, milligrams }) =>
    costPerKilogram === null ? null : (costPerKilogram * milligrams) / MILLIGRAMS_PER_UNIT.kg,
  );
  const knownCosts = ingredientCosts.filter((cost) => cost !== null);
  return {
    ingredientCosts,
    batchCost: knownCosts.length === 0 ? null : sumNumbers(knownCosts),
    unpricedCount: ingredients.length - knownCosts.length,
  };
}

/** Rounded to the decimals of a price field, so the editor can show and parse it. */
export function calculateCostPerKilogram(packPrice: number, packMilligrams: number): number {
  return roundDecimal(
    (packPrice * MILLIGRAMS_PER_UNIT.kg) / packMilligrams,
    getDecimalRules('price').maxDecimalCount,
  );
}
