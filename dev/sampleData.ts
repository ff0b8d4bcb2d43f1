// The data sets of the preview, the screenshots and the benchmark.

import { MAX_MILLIGRAMS, MAX_NOTE_LENGTH, MAX_RUN_COUNT } from '@/lib/limits';
import { createIngredient, type Recipe } from '@/lib/recipe';
import type { RunSize } from '@/lib/run';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { UserData } from '@/lib/userData';

import { LONGEST_FORMULA, SAMPLE_FORMULAS } from './sampleFormulas';
import { createSampleHistoryEntry, createSampleRecipe, createSampleRun } from './sampleRecords';

type SampleRecords = Omit<UserData, 'settings'>;

const LARGE_RECIPE_COUNT = 5000;
const LONGEST_TITLE =
  'Saturday market seeded wholemeal tin loaves with an overnight soaker, double run';
const LONGEST_NOTE = ''.padEnd(MAX_NOTE_LENGTH, 'Soak the seeds overnight. ');

function createRunSize(portionCount: number, portionGrams: number, capacityGrams: number): RunSize {
  return {
    portionCount,
    portionMilligrams: portionGrams * 1000,
    capacityMilligrams: capacityGrams * 1000,
  };
}

const FIFTY_MIX_SIZE = createRunSize(1000, 100, 2000);

const TYPICAL_RUNS: Record<string, { size: RunSize; addedCount: number }> = {
  'Dinner rolls': { size: createRunSize(60, 80, 1500), addedCount: 6 },
  Brioche: { size: createRunSize(48, 90, 1500), addedCount: 18 },
  Focaccia: { size: createRunSize(24, 450, 1500), addedCount: 12 },
};

function createTypicalRecords(): SampleRecords {
  const recipes = SAMPLE_FORMULAS.map(({ name, ingredients }, index) =>
    createSampleRecipe(
      index,
      name,
      ingredients,
      index === 0 ? 'Hold back a little water until the end.' : '',
    ),
  );
  const runs = recipes.flatMap((recipe, index) => {
    const run = TYPICAL_RUNS[recipe.name];
    return run
      ? createSampleRun(index, recipe, run.size, {
          addedCount: run.addedCount,
          actualCount: 6,
          note: 'Opened a new sack of flour.',
        })
      : [];
  });
  const deletedRecipe = createSampleRecipe(recipes.length, 'Rye tin', [
    createIngredient('Rye flour', 2_400_000),
  ]);
  return {
    recipes,
    runs,
    historyEntries: [...recipes.slice(0, 4), deletedRecipe].map(createSampleHistoryEntry),
  };
}

/** 10 recipes and one run of 4 mixes × 4 ingredients. */
function createSmallRecords(): SampleRecords {
  const records = createTypicalRecords();
  return { ...records, runs: records.runs.slice(0, 1) };
}

/** The longest names, 30 ingredients, 50 mixes, a single 100,000 g weight and 50 runs. */
function createLimitRecords(): SampleRecords {
  const longestRecipe = createSampleRecipe(0, LONGEST_TITLE, LONGEST_FORMULA, LONGEST_NOTE);
  const heaviestRecipe = createSampleRecipe(1, 'Heaviest', [
    createIngredient('Flour', MAX_MILLIGRAMS, true),
  ]);
  const runs = Array.from({ length: MAX_RUN_COUNT }, (_, index) =>
    index === 0
      ? createSampleRun(index, longestRecipe, FIFTY_MIX_SIZE, {
          addedCount: 1111,
          actualCount: 1112,
          note: LONGEST_NOTE,
        })
      : createSampleRun(index, heaviestRecipe, createRunSize(1, 100_000, 100_000), {
          addedCount: 0,
          actualCount: 1,
          note: '',
        }),
  );
  const recipes = [longestRecipe, heaviestRecipe];
  return { recipes, runs, historyEntries: [...recipes, ...recipes].map(createSampleHistoryEntry) };
}

/** 5,000 recipes, 5,000 history entries, and 50 runs of 50 × 30 with actual weights and notes. */
function createLargeRecords(): SampleRecords {
  const firstRecipe = createSampleRecipe(0, 'Dinner rolls', LONGEST_FORMULA);
  const recipes: Recipe[] = [firstRecipe];
  while (recipes.length < LARGE_RECIPE_COUNT) {
    for (const { name, ingredients } of SAMPLE_FORMULAS.slice(
      0,
      LARGE_RECIPE_COUNT - recipes.length,
    )) {
      recipes.push(
        createSampleRecipe(
          recipes.length,
          `${name} ${recipes.length}`,
          ingredients,
          LONGEST_NOTE.slice(0, 100),
        ),
      );
    }
  }
  const progress = { addedCount: 1200, actualCount: 1500, note: LONGEST_NOTE.slice(0, 200) };
  const runs = Array.from({ length: MAX_RUN_COUNT }, (_, index) =>
    createSampleRun(index, firstRecipe, FIFTY_MIX_SIZE, progress),
  );
  return { recipes, runs, historyEntries: recipes.map(createSampleHistoryEntry) };
}

const RECORD_FACTORIES: Record<string, () => SampleRecords> = {
  empty: () => ({ recipes: [], runs: [], historyEntries: [] }),
  typical: createTypicalRecords,
  small: createSmallRecords,
  limits: createLimitRecords,
  large: createLargeRecords,
};

export function createSampleData(dataSetName: string): UserData {
  const createRecords = RECORD_FACTORIES[dataSetName];
  if (!createRecords) throw new Error(`Unknown dataSetName "${dataSetName}".`);
  return { settings: DEFAULT_SETTINGS, ...createRecords() };
}
