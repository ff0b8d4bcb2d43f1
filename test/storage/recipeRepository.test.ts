import { EXAMPLE_RECIPE } from '@/data/example';
import type { Store } from '@/storage/store';

import { SPECIAL_TEXTS } from '../support/arbitraries';
import { buildNumberedIngredients, buildRecipe, SCALE_DETAILS } from '../support/builders';
import { createFakeDatabase } from '../support/fakeDatabase';

let store: Store;
beforeEach(() => {
  jest.useFakeTimers();
  store = createFakeDatabase().openStore();
});

function createRecipes(...names: string[]) {
  return names.map((name) => store.recipes.createRecipe(buildRecipe({ name })));
}

function searchNames(searchText: string) {
  return store.recipes.listRecipes(searchText, 100).map((recipe) => recipe.name);
}

test('recipes are listed by last change', () => {
  const [firstId] = createRecipes('First', 'Second', 'Third');
  jest.advanceTimersByTime(1000);
  store.recipes.updateRecipe(firstId!, buildRecipe({ name: 'First' }));
  expect(searchNames('')).toEqual(['First', 'Third', 'Second']);
});

test.each([
  ['crepe', ['Crêpe']],
  [' CRÊPE ', ['Crêpe']],
  ['100%', ['100% rye']],
  ['_', ['a_b']],
  ['weissbrot', ['Weißbrot']],
  ["baker's", ['Baker’s dozen']],
  ['ХЛЕБ', ['Хлеб']],
])('a search for %j finds %j', (searchText, expected) => {
  createRecipes('Crêpe', '100% rye', '1000 layers', 'a_b', 'Weißbrot', 'Baker’s dozen', 'Хлеб');
  expect(searchNames(searchText)).toEqual(expected);
});

test.each(SPECIAL_TEXTS)('%j is stored and found unchanged', (text) => {
  createRecipes('Other');
  const draft = {
    name: text,
    notes: text,
    ingredients: [{ ...buildRecipe().ingredients[0]!, name: text }],
  };
  store.recipes.createRecipe(draft);
  expect(store.recipes.listRecipes(text, 100)).toMatchObject([draft]);
});

test.each([
  ['no ingredients', { ingredients: [] }],
  ['31 ingredients', { ingredients: buildNumberedIngredients(Array(31).fill(1)) }],
  ['a weight of 0', { ingredients: buildNumberedIngredients([0]) }],
  ['a weight over 100 kg', { ingredients: buildNumberedIngredients([100_000.01]) }],
  ['a blank name', { name: ' ' }],
  ['an 81-character name', { name: 'x'.repeat(81) }],
  ['a 2,001-character note', { notes: 'x'.repeat(2001) }],
])('a recipe with %s is rejected', (_, overrides) => {
  expect(() => store.recipes.createRecipe(buildRecipe(overrides))).toThrow();
  expect(store.recipes.countRecipes()).toBe(0);
});

test('loading the example again returns the existing one', () => {
  expect(store.recipes.loadExampleRecipe(EXAMPLE_RECIPE)).toBe(
    store.recipes.loadExampleRecipe(EXAMPLE_RECIPE),
  );
});

test('an update keeps the title of the example', () => {
  const recipeId = store.recipes.loadExampleRecipe(EXAMPLE_RECIPE);
  store.recipes.updateRecipe(recipeId, buildRecipe({ name: 'Mine' }));
  expect(searchNames('')).toEqual(['Example – roll prep']);
});

test('a history entry keeps its details when its recipe is deleted', () => {
  const [sourceId] = createRecipes('Source');
  store.recipes.deleteRecipe(
    store.recipes.createScaledRecipe(buildRecipe(), sourceId!, SCALE_DETAILS),
  );
  expect(store.history.listEntries(10)).toMatchObject([
    { details: SCALE_DETAILS, linkedRecipeId: null },
  ]);
});
