import type { SqlDatabase, SqlValue } from '@/storage/sqlDatabase';
import type { Database } from 'sql.js';

/**
 * Gives a sql.js database the interface of expo-sqlite, for the preview and the tests.
 * `onStatement` runs before each statement except ROLLBACK, and can throw to simulate a failure.
 */
export function adaptSqlJsDatabase(
  database: Database,
  onStatement: (sql: string) => void,
): SqlDatabase {
  function execSync(sql: string): void {
    onStatement(sql);
    database.exec(sql);
  }

  return {
    execSync,
    runSync: (sql, parameters) => {
      onStatement(sql);
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllSync: <Row>(sql: string, parameters: SqlValue[]) => {
      onStatement(sql);
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    withTransactionSync: (task) => {
      execSync('BEGIN');
      try {
        task();
        execSync('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
