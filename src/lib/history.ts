import type { Pan } from './pan';

export type ScalingFigures =
  | { kind: 'scale'; sourceMilligrams: number; resultMilligrams: number }
  | { kind: 'yield'; portionCount: number; portionMilligrams: number }
  | { kind: 'pan'; sourcePan: Pan; targetPan: Pan };

/** The names and figures at the time of saving, so an entry outlives its recipes. */
export type HistoryDetails =
  | (ScalingFigures & { sourceName: string; resultName: string; multiplier: number })
  | {
      kind: 'cost';
      sourceName: string;
      batchCost: number;
      portionCount: number | null;
      unpricedCount: number;
    };

export type HistoryEntry = {
  id: string;
  sourceRecipeId: string | null;
  resultRecipeId: string | null;
  details: HistoryDetails;
  createdAt: string;
};

/** `linkedRecipeId` is the result recipe (the source for a cost entry), or null once deleted. */
export type LinkedHistoryEntry = HistoryEntry & { linkedRecipeId: string | null };
