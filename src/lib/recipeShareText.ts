// The text format of a shared recipe, written here and read back by ingredientListParser.ts.

import type { RecipeDraft } from './recipe';
import { MILLIGRAMS_PER_UNIT } from './weight';

/** Captures the title. */
export const SHARED_TITLE_PATTERN = /^recipe:(.*)$/i;
/** Captures the grams and the name. */
export const SHARED_INGREDIENT_PATTERN = /^- (\d+(?:\.\d+)?) g (.+)$/;
export const SHARED_NOTES_PATTERN = /^\s*notes:/i;

/** Weights have a dot and no grouping, which the parser reads the same way in every locale. */
export function formatRecipeShareText({ name, ingredients, notes }: RecipeDraft): string {
  return [
    `Recipe: ${name}`,
    ...ingredients.map((item) => `- ${item.milligrams / MILLIGRAMS_PER_UNIT.g} g ${item.name}`),
    ...(notes.trim() === '' ? [] : ['Notes:', notes]),
  ].join('\n');
}
