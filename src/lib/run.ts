import type { Portions } from './portions';
import { sumNumbers, type NamedWeight } from './weight';

/** A snapshot row. `milligrams` is the formula weight; `targetMilligrams` goes into each mix. */
export type RunIngredient = NamedWeight & { targetMilligrams: number };

export type RunSize = Portions & { capacityMilligrams: number };

export type RunDraft = RunSize & {
  name: string;
  sourceRecipeId: string | null;
  ingredients: readonly NamedWeight[];
};

/** The stored fields of a run that do not follow from its progress. */
export type RunRecord = RunSize & {
  id: string;
  name: string;
  sourceRecipeId: string | null;
  isExample: boolean;
  mixCount: number;
  currentMixIndex: number;
  ingredients: RunIngredient[];
  createdAt: string;
  updatedAt: string;
};

export type Run = RunRecord & {
  state: 'active' | 'complete';
  totalMilligrams: number;
  /** The number of ticked ingredients, by mix index. */
  addedCounts: number[];
};

/** One ingredient in one mix. It is ticked when `addedAt` is not null. */
export type MixItem = { addedAt: string | null; actualMilligrams: number | null };

/** `items` is parallel to the run's `ingredients`. */
export type Mix = { items: MixItem[]; note: string };

export type MixKey = { runId: string; mixIndex: number };

export type MixItemKey = MixKey & { ingredientIndex: number };

export type RunWithMixes = RunRecord & { mixes: Mix[] };

/** The true weight of one mix: the sum of its rounded targets. */
export function sumTargetMilligrams(ingredients: readonly RunIngredient[]): number {
  return sumNumbers(ingredients.map((ingredient) => ingredient.targetMilligrams));
}

/** The index of the first unfinished mix after `mixIndex`, wrapping around, or null if none is left. */
export function findNextUnfinishedMix(run: Run, mixIndex: number): number | null {
  const unfinishedIndexes = [...run.addedCounts.keys()].filter(
    (index) => run.addedCounts[index] !== run.ingredients.length,
  );
  return unfinishedIndexes.find((index) => index > mixIndex) ?? unfinishedIndexes[0] ?? null;
}
