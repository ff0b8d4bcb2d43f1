// Maps history entries to and from their table. The caller owns the transaction.

import type { HistoryDetails, HistoryEntry, LinkedHistoryEntry } from '@/lib/history';

import type { Connection } from './connection';
import type { SqlValue } from './sqlDatabase';

type HistoryRow = Omit<LinkedHistoryEntry, 'details'> & { kind: string; paramsJson: string };

const SELECT_HISTORY_ENTRIES = `
  SELECT id, kind, source_recipe_id AS sourceRecipeId, result_recipe_id AS resultRecipeId,
    params_json AS paramsJson, created_at AS createdAt,
    (SELECT id FROM recipes
      WHERE recipes.id = iif(kind = 'cost', source_recipe_id, result_recipe_id)) AS linkedRecipeId
  FROM history_entries`;

/** `clauses` is the SQL after `FROM history_entries`. */
export function selectHistoryEntries(
  connection: Connection,
  clauses: string,
  ...parameters: SqlValue[]
): LinkedHistoryEntry[] {
  return connection
    .selectRows<HistoryRow>(`${SELECT_HISTORY_ENTRIES} ${clauses}`, ...parameters)
    .map(({ kind, paramsJson, ...row }) => ({
      ...row,
      details: { kind, ...JSON.parse(paramsJson) } as HistoryDetails,
    }));
}

export function insertHistoryEntries(
  connection: Connection,
  entries: readonly HistoryEntry[],
): void {
  connection.insertRows(
    'history_entries',
    entries.map(({ details: { kind, ...params }, ...entry }) => ({
      id: entry.id,
      kind,
      source_recipe_id: entry.sourceRecipeId,
      result_recipe_id: entry.resultRecipeId,
      params_json: JSON.stringify(params),
      created_at: entry.createdAt,
    })),
  );
}
