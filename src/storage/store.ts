import { StorageError } from '@/lib/storageError';

import { createConnection, type Connection } from './connection';
import { createHistoryRepository, type HistoryRepository } from './historyRepository';
import { createMixRepository, type MixRepository } from './mixRepository';
import { prepareDatabase } from './prepareDatabase';
import { createRecipeRepository, type RecipeRepository } from './recipeRepository';
import { createRunRepository, type RunRepository } from './runRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';
import type { SqlDatabase } from './sqlDatabase';
import { createUserDataRepository, type UserDataRepository } from './userDataRepository';

/** All repositories over one database. Each write method is one transaction and throws on failure. */
export type Store = Pick<Connection, 'subscribeToCommits' | 'getCommitCount'> & {
  recipes: RecipeRepository;
  runs: RunRepository;
  mixes: MixRepository;
  history: HistoryRepository;
  settings: SettingsRepository;
  userData: UserDataRepository;
};

function openConnection(openDatabase: () => SqlDatabase): Connection {
  try {
    const database = openDatabase();
    prepareDatabase(database);
    return createConnection(database);
  } catch (cause) {
    if (cause instanceof StorageError) throw cause;
    throw new StorageError('unreadableDatabase', `Open failed: ${String(cause)}`, { cause });
  }
}

/** Throws a StorageError with code `newerSchema` or `unreadableDatabase`. */
export function openStore(openDatabase: () => SqlDatabase, generateId: () => string): Store {
  const connection = openConnection(openDatabase);
  return {
    subscribeToCommits: connection.subscribeToCommits,
    getCommitCount: connection.getCommitCount,
    recipes: createRecipeRepository(connection, generateId),
    runs: createRunRepository(connection, generateId),
    mixes: createMixRepository(connection),
    history: createHistoryRepository(connection, generateId),
    settings: createSettingsRepository(connection),
    userData: createUserDataRepository(connection),
  };
}
