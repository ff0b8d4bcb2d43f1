// The in-memory stand-in for expo-sqlite. It runs the app's own SQL on sql.js.

import { randomUUID } from 'node:crypto';
import initSqlJs, { type SqlJsStatic } from 'sql.js';

import { openStore } from '@/storage/store';

import { adaptSqlJsDatabase } from '../../dev/sqlJsDatabase';

let sqlJs: SqlJsStatic;
beforeAll(async () => {
  sqlJs = await initSqlJs();
});

export function createFakeDatabase(fileBytes?: Uint8Array) {
  const sqlite = new sqlJs.Database(fileBytes && Uint8Array.from(fileBytes));
  let onStatement: (sql: string) => void = () => undefined;
  const connection = adaptSqlJsDatabase(sqlite, (sql) => onStatement(sql));

  function selectValues(sql: string) {
    return sqlite.exec(sql)[0]?.values ?? [];
  }

  return {
    connection,
    selectValues,
    openStore: () => openStore(() => connection, randomUUID),
    exportFile: () => sqlite.export(),
    closeDatabase: () => sqlite.close(),
    countChangedRows: () => Number(selectValues('SELECT total_changes()')[0]?.[0]),

    dumpTables: () => {
      const tableNames = selectValues("SELECT name FROM sqlite_schema WHERE type = 'table'").flat();
      return Object.fromEntries(
        tableNames.map((name) => [name, selectValues(`SELECT * FROM ${name}`)]),
      );
    },

    /** Returns an array that receives the SQL of each later statement. */
    recordStatements: () => {
      const statements: string[] = [];
      onStatement = (sql) => statements.push(sql);
      return statements;
    },

    cancelFailure: () => {
      onStatement = () => undefined;
    },

    /** Fails one statement of the next transaction, where index 0 is its BEGIN. */
    failNextWrite: (statementIndex = 1) => {
      const fault = { wasInjected: false };
      const statements: string[] = [];
      onStatement = (sql) => {
        if (sql === 'BEGIN' || statements.length > 0) statements.push(sql);
        fault.wasInjected = statements.length === statementIndex + 1;
        if (fault.wasInjected || sql === 'COMMIT') onStatement = () => undefined;
        if (fault.wasInjected) {
          throw new Error(`Injected failure at statementIndex ${statementIndex}.`);
        }
      };
      return fault;
    },
  };
}
