import { createIngredient, type RecipeDraft } from '@/lib/recipe';
import type { Result } from '@/lib/result';
import type { RunDraft } from '@/lib/run';
import type { Store } from '@/storage/store';

/** An ingredient whose name contains "flour" is flagged as flour. */
export function buildIngredients(gramsByName: Record<string, number>) {
  return Object.entries(gramsByName).map(([name, grams]) =>
    createIngredient(name, Math.round(grams * 1000), /flour/i.test(name)),
  );
}

/** Ingredients named "Item 1", "Item 2" and so on. */
export function buildNumberedIngredients(gramValues: readonly number[]) {
  return gramValues.map((grams, index) =>
    createIngredient(`Item ${index + 1}`, Math.round(grams * 1000)),
  );
}

export function buildRecipe(overrides: Partial<RecipeDraft> = {}): RecipeDraft {
  return {
    name: 'Dinner rolls',
    notes: '',
    ingredients: buildIngredients({ Flour: 1000, Water: 650, Salt: 20, Yeast: 10 }),
    ...overrides,
  };
}

/** 60 × 80 g at a capacity of 1,500 g, which makes 4 mixes. */
export function buildRun(overrides: Partial<RunDraft> = {}): RunDraft {
  const { name, ingredients } = buildRecipe();
  return {
    name,
    ingredients,
    sourceRecipeId: null,
    portionCount: 60,
    portionMilligrams: 80_000,
    capacityMilligrams: 1_500_000,
    ...overrides,
  };
}

/** 50 mixes of 30 ingredients. */
export function buildLargestRun(): RunDraft {
  return buildRun({
    ingredients: buildNumberedIngredients(Array(30).fill(100)),
    portionCount: 750,
    portionMilligrams: 100_000,
  });
}

export const SCALE_DETAILS = {
  kind: 'scale',
  sourceName: 'Dinner rolls',
  resultName: 'Dinner rolls × 2',
  multiplier: 2,
  sourceMilligrams: 1_680_000,
  resultMilligrams: 3_360_000,
} as const;

export const COST_DETAILS = {
  kind: 'cost',
  sourceName: 'Dinner rolls',
  batchCost: 1.54,
  portionCount: 21,
  unpricedCount: 0,
} as const;

export function createRuns(store: Store, runCount: number) {
  return Array.from({ length: runCount }, (_, index) =>
    store.runs.createRun(buildRun({ name: `Run ${index + 1}` })),
  );
}

/** Ticks the first `itemCount` items of the run, mix by mix. */
export function tickItems(store: Store, runId: string, itemCount: number) {
  const ingredientCount = store.runs.getRun(runId)!.ingredients.length;
  for (let index = 0; index < itemCount; index += 1) {
    store.mixes.setItemAdded(
      {
        runId,
        mixIndex: Math.floor(index / ingredientCount),
        ingredientIndex: index % ingredientCount,
      },
      true,
    );
  }
}

export function readMix(store: Store, runId: string, mixIndex: number) {
  return store.mixes.listMixes(store.runs.getRun(runId)!)[mixIndex]!;
}

export function unwrapResult<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) throw new Error(`Expected a success, received ${JSON.stringify(result.error)}.`);
  return result.value;
}
