import type { Mix, RunIngredient } from './run';

export type IngredientTotal = {
  name: string;
  /** The rounded target × all mixes. */
  totalMilligrams: number;
  /** The rounded target × the mixes where the ingredient is not ticked. */
  remainingMilligrams: number;
};

export function calculateRunTotals(
  ingredients: readonly RunIngredient[],
  mixes: readonly Mix[],
): IngredientTotal[] {
  return ingredients.map(({ name, targetMilligrams }, ingredientIndex) => {
    const untickedMixes = mixes.filter((mix) => !mix.items[ingredientIndex]?.addedAt);
    return {
      name,
      totalMilligrams: targetMilligrams * mixes.length,
      remainingMilligrams: targetMilligrams * untickedMixes.length,
    };
  });
}
