import type { UserData, UserDataIndex } from '@/lib/userData';

import type { Connection } from './connection';
import { insertHistoryEntries, selectHistoryEntries } from './historyRows';
import { insertMixes, selectMixes } from './mixRows';
import { insertRecipes, selectRecipes } from './recipeRows';
import { insertRun, selectRuns } from './runRows';
import { replaceSettings, selectSettings } from './settingsRepository';

/** Operations on all stored data at once. */
export type UserDataRepository = {
  /** Records are in insertion order, which breaks ties between equal timestamps in lists. */
  readUserData: () => UserData;
  readUserDataIndex: () => UserDataIndex;
  /** Inserts every record of `userData` and replaces the settings. An existing id fails it all. */
  insertUserData: (userData: UserData) => void;
  clearUserData: () => void;
};

/** Children come before parents, which is much faster than a cascade for each parent row. */
const USER_DATA_TABLES = [
  'mix_progress',
  'mix_notes',
  'run_ingredients',
  'mix_runs',
  'history_entries',
  'ingredients',
  'recipes',
  'settings',
];

export function createUserDataRepository(connection: Connection): UserDataRepository {
  const { runTransaction, runStatement } = connection;

  function selectIds(tableName: string): Set<string> {
    const rows = connection.selectRows<{ id: string }>(`SELECT id FROM ${tableName}`);
    return new Set(rows.map((row) => row.id));
  }

  return {
    readUserData: () => ({
      settings: selectSettings(connection),
      recipes: selectRecipes(connection, 'ORDER BY rowid'),
      runs: selectRuns(connection, 'ORDER BY rowid').map(
        ({ state, totalMilligrams, addedCounts, ...run }) => ({
          ...run,
          mixes: selectMixes(connection, run),
        }),
      ),
      historyEntries: selectHistoryEntries(connection, 'ORDER BY rowid').map(
        ({ linkedRecipeId, ...entry }) => entry,
      ),
    }),

    readUserDataIndex: () => ({
      settings: selectSettings(connection),
      recipeIds: selectIds('recipes'),
      runIds: selectIds('mix_runs'),
      historyEntryIds: selectIds('history_entries'),
    }),

    insertUserData: ({ settings, recipes, runs, historyEntries }) =>
      runTransaction(() => {
        replaceSettings(connection, settings);
        insertRecipes(connection, recipes);
        insertHistoryEntries(connection, historyEntries);
        for (const run of runs) {
          insertRun(connection, run);
          insertMixes(connection, run);
        }
      }),

    clearUserData: () =>
      runTransaction(() => {
        USER_DATA_TABLES.forEach((tableName) => runStatement(`DELETE FROM ${tableName}`));
        runStatement('UPDATE device_state SET last_capacity_milligrams = NULL');
      }),
  };
}
