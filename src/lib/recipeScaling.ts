// A recipe scaled by Scale, the Yield planner or Pan tools, and what saving it writes.

import type { HistoryDetails, ScalingFigures } from './history';
import type { Ingredient, Recipe, RecipeDraft } from './recipe';
import { createSuccess, type Result } from './result';
import {
  convertToMultiplier,
  scaleIngredients,
  scaleMilligrams,
  type Ratio,
  type ScalingError,
} from './scaling';
import { appendTitleSuffix } from './text';
import { sumMilligrams } from './weight';

export type ScaledRecipe = {
  source: Recipe;
  multiplier: number;
  ingredients: Ingredient[];
  /** The source total × the ratio, rounded once. */
  plannedMilligrams: number;
  /** The true sum of the rounded weights. */
  totalMilligrams: number;
};

export type RecipeScaling = Result<ScaledRecipe, ScalingError>;

export type RecipeProposal = {
  /** Its name is a suggestion that the user can edit. */
  draft: RecipeDraft;
  /** Set for a scaled copy, which is saved together with a history entry. */
  source?: { recipeId: string; createDetails: (resultName: string) => HistoryDetails };
};

export function scaleRecipe(source: Recipe, ratio: Ratio): RecipeScaling {
  const ingredients = scaleIngredients(source.ingredients, ratio);
  if (!ingredients.ok) return ingredients;
  return createSuccess({
    source,
    multiplier: convertToMultiplier(ratio),
    ingredients: ingredients.value,
    plannedMilligrams: scaleMilligrams(sumMilligrams(source.ingredients), ratio),
    totalMilligrams: sumMilligrams(ingredients.value),
  });
}

export function proposeScaledCopy(
  { source, multiplier, ingredients }: ScaledRecipe,
  nameSuffix: string,
  figures: ScalingFigures,
): RecipeProposal {
  return {
    draft: { name: appendTitleSuffix(source.name, nameSuffix), notes: source.notes, ingredients },
    source: {
      recipeId: source.id,
      createDetails: (resultName) => ({
        ...figures,
        sourceName: source.name,
        resultName,
        multiplier,
      }),
    },
  };
}
