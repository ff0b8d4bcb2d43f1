// Plausible formulas for the preview. None of them has been baked.

import { createIngredient, type Ingredient } from '@/lib/recipe';

const COSTS_PER_KILOGRAM: Record<string, number> = {
  'Bread flour': 1.4,
  Salt: 1,
  Yeast: 12,
  Butter: 9.5,
};
const DENSITIES: Record<string, number> = { Water: 1, 'Olive oil': 0.91, Milk: 1.03 };

const GRAMS_BY_RECIPE: Record<string, Record<string, number>> = {
  'Dinner rolls': { 'Bread flour': 1000, Water: 650, Salt: 20, Yeast: 10 },
  'Country sourdough': { 'Bread flour': 900, 'Rye flour': 100, Water: 750, Levain: 200, Salt: 20 },
  Brioche: { 'Bread flour': 500, Eggs: 300, Butter: 250, Sugar: 60, Milk: 45, Salt: 10 },
  Focaccia: { 'Bread flour': 1000, Water: 800, 'Olive oil': 55, Salt: 22, Yeast: 8 },
  Baguettes: { 'T65 flour': 1000, Water: 700, Salt: 19, Yeast: 3.5 },
  'Lemon cake': { 'Cake flour': 225, Sugar: 225, Butter: 225, Eggs: 200, 'Lemon zest': 8 },
  Bagels: { 'Bread flour': 1000, Water: 570, 'Malt syrup': 30, Salt: 20, Yeast: 6 },
  Crêpes: { 'Plain flour': 250, Milk: 500, Eggs: 200, Butter: 50, Salt: 2 },
  'Pizza dough': { 'Tipo 00 flour': 1000, Water: 630, Salt: 28, Yeast: 0.8 },
  Shortbread: { 'Plain flour': 300, Butter: 200, Sugar: 100, Salt: 1.25 },
};

export const SAMPLE_FORMULAS: { name: string; ingredients: Ingredient[] }[] = Object.entries(
  GRAMS_BY_RECIPE,
).map(([recipeName, gramsByIngredient]) => ({
  name: recipeName,
  ingredients: Object.entries(gramsByIngredient).map(([name, grams]) => ({
    ...createIngredient(name, grams * 1000, name.endsWith('flour')),
    costPerKilogram: COSTS_PER_KILOGRAM[name] ?? null,
    gramsPerMilliliter: DENSITIES[name] ?? null,
  })),
}));

const LONGEST_INGREDIENT_NAME = 'Stoneground heritage wholemeal flour from the mill, unsifted';

/** 30 ingredients, the first with a 60-character name. */
export const LONGEST_FORMULA: Ingredient[] = [
  { ...createIngredient(LONGEST_INGREDIENT_NAME, 50_000_000, true), costPerKilogram: 1234.5 },
  createIngredient('Water', 34_999_750),
  ...Array.from({ length: 28 }, (_, index) =>
    createIngredient(`Seed blend ${index + 1}`, (28 - index) * 30_000 + 250),
  ),
];
