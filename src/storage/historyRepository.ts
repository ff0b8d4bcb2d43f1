import { getCurrentTimestamp } from '@/lib/dates';
import type { HistoryDetails, HistoryEntry, LinkedHistoryEntry } from '@/lib/history';

import type { Connection } from './connection';
import { insertHistoryEntries, selectHistoryEntries } from './historyRows';

export type HistoryRepository = {
  countEntries: () => number;
  /** The newest `limit` entries, newest first. */
  listEntries: (limit: number) => LinkedHistoryEntry[];
  /** The other kinds are written by `RecipeRepository.createScaledRecipe`. */
  createCostEntry: (sourceRecipeId: string, details: HistoryDetails & { kind: 'cost' }) => void;
  deleteEntry: (entryId: string) => void;
  /** Undoes `deleteEntry`. Does nothing when the entry exists. */
  restoreEntry: (entry: HistoryEntry) => void;
};

export function createHistoryRepository(
  connection: Connection,
  generateId: () => string,
): HistoryRepository {
  const { runTransaction, runStatement } = connection;

  return {
    countEntries: () => connection.countRows('history_entries'),

    listEntries: (limit) =>
      selectHistoryEntries(connection, 'ORDER BY created_at DESC, rowid DESC LIMIT ?', limit),

    createCostEntry: (sourceRecipeId, details) =>
      runTransaction(() => {
        const createdAt = getCurrentTimestamp();
        insertHistoryEntries(connection, [
          { id: generateId(), sourceRecipeId, resultRecipeId: null, details, createdAt },
        ]);
      }),

    deleteEntry: (entryId) =>
      runTransaction(() => {
        runStatement('DELETE FROM history_entries WHERE id = ?', entryId);
      }),

    restoreEntry: (entry) =>
      runTransaction(() => {
        const [existingEntry] = selectHistoryEntries(connection, 'WHERE id = ?', entry.id);
        if (!existingEntry) insertHistoryEntries(connection, [entry]);
      }),
  };
}
