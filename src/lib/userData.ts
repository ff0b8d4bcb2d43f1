import type { HistoryEntry } from './history';
import type { Recipe } from './recipe';
import type { RunWithMixes } from './run';
import type { Settings } from './settings';

/** Everything that the user has stored. */
export type UserData = {
  settings: Settings;
  recipes: Recipe[];
  runs: RunWithMixes[];
  historyEntries: HistoryEntry[];
};

/** What a restore needs to know about the stored data. */
export type UserDataIndex = {
  settings: Settings;
  recipeIds: ReadonlySet<string>;
  runIds: ReadonlySet<string>;
  historyEntryIds: ReadonlySet<string>;
};
