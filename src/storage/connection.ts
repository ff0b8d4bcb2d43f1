// Query helpers and commit notification over a SqlDatabase, shared by all repositories.

import { StorageError } from '@/lib/storageError';

import type { SqlDatabase, SqlValue } from './sqlDatabase';

export type Connection = {
  /** Throws a StorageError with code `unreadableDatabase` when the query fails. */
  selectRows: <Row>(sql: string, ...parameters: SqlValue[]) => Row[];
  /** Returns the number of changed rows. */
  runStatement: (sql: string, ...parameters: SqlValue[]) => number;
  countRows: (tableName: string) => number;
  /** Inserts `rows`, whose keys are column names and whose booleans are stored as 0 or 1. */
  insertRows: (tableName: string, rows: readonly Record<string, SqlValue | boolean>[]) => void;
  /** Runs one user action atomically and notifies subscribers after the commit. */
  runTransaction: <Value>(action: () => Value) => Value;
  subscribeToCommits: (listener: () => void) => () => void;
  getCommitCount: () => number;
};

export function createConnection(database: SqlDatabase): Connection {
  const listeners = new Set<() => void>();
  let commitCount = 0;

  function selectRows<Row>(sql: string, ...parameters: SqlValue[]): Row[] {
    try {
      return database.getAllSync<Row>(sql, parameters);
    } catch (cause) {
      throw new StorageError('unreadableDatabase', `Query failed: ${String(cause)}`, { cause });
    }
  }

  function runStatement(sql: string, ...parameters: SqlValue[]): number {
    return database.runSync(sql, parameters).changes;
  }

  function runTransaction<Value>(action: () => Value): Value {
    let value: Value | undefined;
    database.withTransactionSync(() => {
      value = action();
    });
    commitCount += 1;
    listeners.forEach((listener) => listener());
    return value as Value;
  }

  return {
    selectRows,
    runStatement,
    runTransaction,
    countRows: (tableName) =>
      selectRows<{ count: number }>(`SELECT count(*) AS count FROM ${tableName}`)[0]?.count ?? 0,
    // The rows are bound as one JSON parameter, because each statement costs several native calls.
    insertRows: (tableName, rows) => {
      if (rows[0] === undefined) return;
      const columnNames = Object.keys(rows[0]);
      const selectors = columnNames.map((_, columnIndex) => `value ->> ${columnIndex}`);
      runStatement(
        `INSERT INTO ${tableName} (${columnNames.join()}) SELECT ${selectors.join()} FROM json_each(?)`,
        JSON.stringify(rows.map((row) => columnNames.map((columnName) => row[columnName]))),
      );
    },
    subscribeToCommits: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getCommitCount: () => commitCount,
  };
}
