import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase } from '@/storage/sqlDatabase';

const DATABASE_FILE_NAME = 'evenbatch.db';

let database: SQLiteDatabase | null = null;

export function openDatabase(): SqlDatabase {
  database ??= openDatabaseSync(DATABASE_FILE_NAME);
  return database;
}

export function deleteDatabase(): void {
  // expo-sqlite refuses to delete a database that is open.
  database?.closeSync();
  database = null;
  deleteDatabaseSync(DATABASE_FILE_NAME);
}
