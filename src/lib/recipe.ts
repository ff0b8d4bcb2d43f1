import { sumMilligrams, type NamedWeight } from './weight';

export type Ingredient = NamedWeight & {
  isFlour: boolean;
  costPerKilogram: number | null;
  gramsPerMilliliter: number | null;
};

/** The part of a recipe that the user edits. Ingredient order is the weighing order. */
export type RecipeDraft = { name: string; notes: string; ingredients: Ingredient[] };

export type Recipe = RecipeDraft & {
  id: string;
  isExample: boolean;
  createdAt: string;
  updatedAt: string;
};

export function createIngredient(name: string, milligrams: number, isFlour = false): Ingredient {
  return { name, milligrams, isFlour, costPerKilogram: null, gramsPerMilliliter: null };
}

export function sumFlourMilligrams(
  ingredients: readonly Pick<Ingredient, 'milligrams' | 'isFlour'>[],
): number {
  return sumMilligrams(ingredients.filter((ingredient) => ingredient.isFlour));
}

/** Returns the unrounded baker's percentage, or null when `flourMilligrams` is 0. */
export function calculatePercentOfFlour(
  milligrams: number,
  flourMilligrams: number,
): number | null {
  return flourMilligrams === 0 ? null : (milligrams * 100) / flourMilligrams;
}
