import { getCurrentTimestamp } from '@/lib/dates';
import type { HistoryDetails } from '@/lib/history';
import type { Recipe, RecipeDraft } from '@/lib/recipe';
import { StorageError } from '@/lib/storageError';
import { createSearchKey, normalizeName, normalizeNote } from '@/lib/text';

import type { Connection } from './connection';
import { insertHistoryEntries } from './historyRows';
import { insertIngredients, insertRecipes, selectRecipes } from './recipeRows';

export type SavedDensity = { name: string; gramsPerMilliliter: number };

export type RecipeRepository = {
  countRecipes: () => number;
  /** Up to `limit` recipes whose name contains `searchText`, most recently changed first. */
  listRecipes: (searchText: string, limit: number) => Recipe[];
  getRecipe: (recipeId: string) => Recipe | null;
  /** The distinct densities that the user saved on ingredients, by ingredient name. */
  listSavedDensities: () => SavedDensity[];
  /** Returns the new recipe's id. */
  createRecipe: (draft: RecipeDraft) => string;
  /** Writes the recipe and its history entry together. Returns the new recipe's id. */
  createScaledRecipe: (
    draft: RecipeDraft,
    sourceRecipeId: string,
    details: HistoryDetails,
  ) => string;
  /** Returns the id of the existing example, or creates it from `draft`. */
  loadExampleRecipe: (draft: RecipeDraft) => string;
  updateRecipe: (recipeId: string, draft: RecipeDraft) => void;
  deleteRecipe: (recipeId: string) => void;
};

export function createRecipeRepository(
  connection: Connection,
  generateId: () => string,
): RecipeRepository {
  const { runTransaction, runStatement } = connection;

  function insertDraft(draft: RecipeDraft, isExample: boolean): string {
    const id = generateId();
    const createdAt = getCurrentTimestamp();
    insertRecipes(connection, [{ ...draft, id, isExample, createdAt, updatedAt: createdAt }]);
    return id;
  }

  function getRecipe(recipeId: string): Recipe | null {
    return selectRecipes(connection, 'WHERE id = ?', recipeId)[0] ?? null;
  }

  return {
    getRecipe,
    countRecipes: () => connection.countRows('recipes'),

    listRecipes: (searchText, limit) =>
      selectRecipes(
        connection,
        'WHERE instr(search_key, ?) > 0 ORDER BY updated_at DESC, rowid DESC LIMIT ?',
        createSearchKey(searchText),
        limit,
      ),

    listSavedDensities: () =>
      connection.selectRows<SavedDensity>(
        `SELECT DISTINCT name, grams_per_milliliter AS gramsPerMilliliter FROM ingredients
         WHERE grams_per_milliliter IS NOT NULL ORDER BY name COLLATE NOCASE, grams_per_milliliter`,
      ),

    createRecipe: (draft) => runTransaction(() => insertDraft(draft, false)),

    createScaledRecipe: (draft, sourceRecipeId, details) =>
      runTransaction(() => {
        const resultRecipeId = insertDraft(draft, false);
        const createdAt = getCurrentTimestamp();
        insertHistoryEntries(connection, [
          { id: generateId(), sourceRecipeId, resultRecipeId, details, createdAt },
        ]);
        return resultRecipeId;
      }),

    loadExampleRecipe: (draft) =>
      runTransaction(() => {
        const [example] = selectRecipes(connection, 'WHERE is_example LIMIT 1');
        return example?.id ?? insertDraft(draft, true);
      }),

    updateRecipe: (recipeId, draft) =>
      runTransaction(() => {
        const recipe = getRecipe(recipeId);
        if (!recipe) throw new StorageError('recordNotFound', `No recipe has id ${recipeId}.`);
        const name = recipe.isExample ? recipe.name : normalizeName(draft.name);
        runStatement(
          'UPDATE recipes SET name = ?, search_key = ?, notes = ?, updated_at = ? WHERE id = ?',
          name,
          createSearchKey(name),
          normalizeNote(draft.notes),
          getCurrentTimestamp(),
          recipeId,
        );
        runStatement('DELETE FROM ingredients WHERE recipe_id = ?', recipeId);
        insertIngredients(connection, [{ id: recipeId, ingredients: draft.ingredients }]);
      }),

    deleteRecipe: (recipeId) =>
      runTransaction(() => {
        runStatement('DELETE FROM recipes WHERE id = ?', recipeId);
      }),
  };
}
