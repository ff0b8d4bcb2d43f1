// Live reads of the store, one hook for each thing that a screen shows.

import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import type { LinkedHistoryEntry } from '@/lib/history';
import type { Recipe } from '@/lib/recipe';
import type { Mix, Run } from '@/lib/run';
import type { SavedDensity } from '@/storage/recipeRepository';
import type { Store } from '@/storage/store';

import { useStoreQuery } from './store';

type PagedList<Item> = { items: Item[]; loadMoreItems: () => void };

const INITIAL_ITEM_LIMIT = 16;

/** Reads the start of a list, and doubles the limit each time the end is reached. */
function usePagedList<Item>(query: (store: Store, limit: number) => Item[]): PagedList<Item> {
  const isFocused = useIsFocused();
  const [expansion, setExpansion] = useState({ query, limit: INITIAL_ITEM_LIMIT });
  const limit = expansion.query === query ? expansion.limit : INITIAL_ITEM_LIMIT;
  const items = useStoreQuery(useCallback((store) => query(store, limit), [query, limit]));
  return {
    items,
    loadMoreItems: () => {
      // A hidden list can measure as empty and report its end after every load.
      if (isFocused && items.length === limit) setExpansion({ query, limit: limit * 2 });
    },
  };
}

export function useRecipeList(searchText: string): PagedList<Recipe> {
  return usePagedList(
    useCallback((store, limit) => store.recipes.listRecipes(searchText, limit), [searchText]),
  );
}

export function useRecipeCount(): number {
  return useStoreQuery(useCallback((store) => store.recipes.countRecipes(), []));
}

/** The id of the most recently changed recipe. */
export function useLatestRecipeId(): string | undefined {
  return useStoreQuery(useCallback((store) => store.recipes.listRecipes('', 1)[0]?.id, []));
}

export function useRecipe(recipeId: string | undefined): Recipe | null {
  return useStoreQuery(
    useCallback((store) => (recipeId ? store.recipes.getRecipe(recipeId) : null), [recipeId]),
  );
}

export function useSavedDensities(): SavedDensity[] {
  return useStoreQuery(useCallback((store) => store.recipes.listSavedDensities(), []));
}

export function useHistoryList(): PagedList<LinkedHistoryEntry> {
  return usePagedList(useCallback((store, limit) => store.history.listEntries(limit), []));
}

export function useHistoryCount(): number {
  return useStoreQuery(useCallback((store) => store.history.countEntries(), []));
}

export function useRunList(): PagedList<Run> {
  return usePagedList(useCallback((store, limit) => store.runs.listRuns(limit), []));
}

export function useRunCount(): number {
  return useStoreQuery(useCallback((store) => store.runs.countRuns(), []));
}

export function useActiveRunCount(): number {
  return useStoreQuery(useCallback((store) => store.runs.countActiveRuns(), []));
}

export function useLatestActiveRun(): Run | null {
  return useStoreQuery(useCallback((store) => store.runs.getLatestActiveRun(), []));
}

export function useAllMixes(run: Run): Mix[] {
  return useStoreQuery(useCallback((store) => store.mixes.listMixes(run), [run]));
}

/** `mixesByIndex` holds the current mix and the mixes on either side of it. */
export type MixSheetData = { run: Run; mixesByIndex: Record<number, Mix> };

function queryMixSheet(store: Store, runId: string): MixSheetData | null {
  const run = store.runs.getRun(runId);
  if (!run) return null;
  const firstIndex = Math.max(run.currentMixIndex - 1, 0);
  const lastIndex = Math.min(run.currentMixIndex + 1, run.mixCount - 1);
  const mixes = store.mixes.listMixes(run, { firstIndex, lastIndex });
  return {
    run,
    mixesByIndex: Object.fromEntries(mixes.map((mix, offset) => [firstIndex + offset, mix])),
  };
}

export function useMixSheetData(runId: string): MixSheetData | null {
  return useStoreQuery(useCallback((store) => queryMixSheet(store, runId), [runId]));
}
