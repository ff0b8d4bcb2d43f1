export type SqlValue = string | number | null;

/** The four methods of expo-sqlite that the app uses. Tests and the preview supply sql.js. */
export type SqlDatabase = {
  execSync: (sql: string) => void;
  runSync: (sql: string, parameters: SqlValue[]) => { changes: number };
  getAllSync: <Row>(sql: string, parameters: SqlValue[]) => Row[];
  /** Commits when `task` returns and rolls back when it throws. Cannot be nested. */
  withTransactionSync: (task: () => void) => void;
};
