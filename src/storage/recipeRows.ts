// Maps recipes to and from their tables. The caller owns the transaction.

import type { Ingredient, Recipe } from '@/lib/recipe';
import { StorageError } from '@/lib/storageError';
import { createSearchKey, normalizeName, normalizeNote } from '@/lib/text';

import type { Connection } from './connection';
import type { SqlValue } from './sqlDatabase';

type RecipeRow = Omit<Recipe, 'isExample' | 'ingredients'> & {
  isExample: number;
  ingredientsJson: string;
};

const SELECT_RECIPES = `
  SELECT id, name, notes, is_example AS isExample, created_at AS createdAt, updated_at AS updatedAt,
    (SELECT json_group_array(json_object(
        'name', name, 'milligrams', milligrams, 'isFlour', json(iif(is_flour, 'true', 'false')),
        'costPerKilogram', cost_per_kilogram, 'gramsPerMilliliter', grams_per_milliliter
      ) ORDER BY position)
      FROM ingredients WHERE recipe_id = recipes.id) AS ingredientsJson
  FROM recipes`;

/** Reads recipes with their ingredients in one query. `clauses` is the SQL after `FROM recipes`. */
export function selectRecipes(
  connection: Connection,
  clauses: string,
  ...parameters: SqlValue[]
): Recipe[] {
  return connection
    .selectRows<RecipeRow>(`${SELECT_RECIPES} ${clauses}`, ...parameters)
    .map(({ ingredientsJson, ...row }) => ({
      ...row,
      isExample: row.isExample === 1,
      ingredients: JSON.parse(ingredientsJson) as Ingredient[],
    }));
}

export function insertIngredients(
  connection: Connection,
  recipes: readonly Pick<Recipe, 'id' | 'ingredients'>[],
): void {
  const emptyRecipe = recipes.find((recipe) => recipe.ingredients.length === 0);
  if (emptyRecipe) {
    throw new StorageError('invalidRecord', `Recipe ${emptyRecipe.id} has 0 ingredients.`);
  }
  connection.insertRows(
    'ingredients',
    recipes.flatMap((recipe) =>
      recipe.ingredients.map((ingredient, position) => ({
        recipe_id: recipe.id,
        position,
        name: normalizeName(ingredient.name),
        milligrams: ingredient.milligrams,
        is_flour: ingredient.isFlour,
        cost_per_kilogram: ingredient.costPerKilogram,
        grams_per_milliliter: ingredient.gramsPerMilliliter,
      })),
    ),
  );
}

export function insertRecipes(connection: Connection, recipes: readonly Recipe[]): void {
  connection.insertRows(
    'recipes',
    recipes.map((recipe) => ({
      id: recipe.id,
      name: normalizeName(recipe.name),
      search_key: createSearchKey(recipe.name),
      notes: normalizeNote(recipe.notes),
      is_example: recipe.isExample,
      created_at: recipe.createdAt,
      updated_at: recipe.updatedAt,
    })),
  );
  insertIngredients(connection, recipes);
}
