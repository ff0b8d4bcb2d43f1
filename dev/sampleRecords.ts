// Builders for the records of the sample data sets. Ids are deterministic.

import type { HistoryDetails, HistoryEntry } from '@/lib/history';
import type { Ingredient, Recipe } from '@/lib/recipe';
import type { RunSize, RunWithMixes } from '@/lib/run';
import { calculateRunPlan } from '@/lib/runPlan';
import { sumMilligrams } from '@/lib/weight';
import dayjs from 'dayjs';

const ID_PREFIXES = { recipe: 'a', run: 'b', history: 'c' };

function createSampleId(recordType: keyof typeof ID_PREFIXES, index: number): string {
  return `${ID_PREFIXES[recordType]}0000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** A higher `index` is older, so records appear in lists in index order. */
function createTimestamp(index: number): string {
  return dayjs()
    .subtract(index * 17 * 60 + 2, 'minute')
    .toISOString();
}

export function createSampleRecipe(
  index: number,
  name: string,
  ingredients: Ingredient[],
  notes = '',
): Recipe {
  const createdAt = createTimestamp(index);
  return {
    id: createSampleId('recipe', index),
    name,
    notes,
    ingredients,
    isExample: false,
    createdAt,
    updatedAt: createdAt,
  };
}

type SampleProgress = {
  /** The first `addedCount` items are ticked, and the first `actualCount` have an actual weight. */
  addedCount: number;
  actualCount: number;
  note: string;
};

export function createSampleRun(
  index: number,
  recipe: Recipe,
  size: RunSize,
  { addedCount, actualCount, note }: SampleProgress,
): RunWithMixes {
  const plan = calculateRunPlan({ ...size, ingredients: recipe.ingredients });
  if (!plan.ok) throw new Error(`Sample run ${index} has no valid plan: ${plan.error.code}.`);
  const { mixCount, ingredients } = plan.value;
  const createdAt = createTimestamp(index);

  const mixes = Array.from({ length: mixCount }, (_, mixIndex) => ({
    note,
    items: ingredients.map(({ targetMilligrams }, ingredientIndex) => {
      const itemIndex = mixIndex * ingredients.length + ingredientIndex;
      return {
        addedAt: itemIndex < addedCount ? createdAt : null,
        actualMilligrams: itemIndex < actualCount ? targetMilligrams - (itemIndex % 2) * 100 : null,
      };
    }),
  }));
  return {
    ...size,
    id: createSampleId('run', index),
    name: recipe.name,
    sourceRecipeId: recipe.id,
    isExample: false,
    currentMixIndex: Math.min(Math.floor(addedCount / ingredients.length), mixCount - 1),
    mixCount,
    ingredients,
    mixes,
    createdAt,
    updatedAt: createdAt,
  };
}

function createHistoryDetails(index: number, recipe: Recipe): HistoryDetails {
  const names = { sourceName: recipe.name, resultName: recipe.name };
  const totalMilligrams = sumMilligrams(recipe.ingredients);
  switch (index % 4) {
    case 0:
      return {
        ...names,
        kind: 'scale',
        multiplier: 2,
        sourceMilligrams: totalMilligrams / 2,
        resultMilligrams: totalMilligrams,
      };
    case 1:
      return {
        ...names,
        kind: 'yield',
        multiplier: 3.708,
        portionCount: 48,
        portionMilligrams: 90_000,
      };
    case 2:
      return {
        ...names,
        kind: 'pan',
        multiplier: 2.328,
        sourcePan: { shape: 'round', unit: 'in', diameter: 8 },
        targetPan: { shape: 'rectangle', unit: 'in', width: 9, length: 13 },
      };
    default:
      return {
        kind: 'cost',
        sourceName: recipe.name,
        batchCost: 1.54,
        portionCount: 21,
        unpricedCount: 1,
      };
  }
}

/** Consecutive indexes cycle through the four kinds. */
export function createSampleHistoryEntry(recipe: Recipe, index: number): HistoryEntry {
  const details = createHistoryDetails(index, recipe);
  return {
    id: createSampleId('history', index),
    sourceRecipeId: recipe.id,
    resultRecipeId: details.kind === 'cost' ? null : recipe.id,
    details,
    createdAt: createTimestamp(index * 0.75),
  };
}
