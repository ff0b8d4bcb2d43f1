// The labeled example: a plausible roll formula for exploring the app. It is not a tested recipe.

import { createIngredient, type RecipeDraft } from '@/lib/recipe';
import type { RunDraft } from '@/lib/run';

export const EXAMPLE_RECIPE: RecipeDraft = {
  name: 'Example – roll prep',
  notes: 'An example for finding your way around. For a real bake, use a formula you trust.',
  ingredients: [
    createIngredient('Bread flour', 1_000_000, true),
    createIngredient('Water', 380_000),
    createIngredient('Milk', 240_000),
    createIngredient('Butter', 80_000),
    createIngredient('Sugar', 60_000),
    createIngredient('Salt', 19_000),
    createIngredient('Instant yeast', 11_000),
  ],
};

export const EXAMPLE_RUN: RunDraft = {
  name: EXAMPLE_RECIPE.name,
  sourceRecipeId: null,
  ingredients: EXAMPLE_RECIPE.ingredients,
  portionCount: 72,
  portionMilligrams: 60_000,
  capacityMilligrams: 1_500_000,
};
