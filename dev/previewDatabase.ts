// Stands in for expo-sqlite: sql.js in memory, copied to IndexedDB after each commit.

import type { Services } from '@/state/services';
import { openStore } from '@/storage/store';
import { del, get, set } from 'idb-keyval';
import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { PreviewOptions } from './previewOptions';
import { createSampleData } from './sampleData';
import { adaptSqlJsDatabase } from './sqlJsDatabase';

const STORAGE_KEY = 'evenbatch.db';

/** `export` reopens the connection, which resets its pragmas. */
function exportDatabaseFile(database: Database): Uint8Array {
  const bytes = database.export();
  database.exec('PRAGMA foreign_keys = ON');
  return bytes;
}

function createSampleFile(
  sqlJs: SqlJsStatic,
  dataSetName: string,
  { settings }: PreviewOptions,
): Uint8Array {
  if (dataSetName === 'damaged') return new TextEncoder().encode('Not an SQLite database file.');
  const database = new sqlJs.Database();
  if (dataSetName === 'newerSchema') {
    database.exec('PRAGMA user_version = 999');
  } else {
    const store = openStore(
      () => adaptSqlJsDatabase(database, () => undefined),
      () => crypto.randomUUID(),
    );
    store.userData.insertUserData(createSampleData(dataSetName));
    store.settings.updateSettings(settings);
  }
  const bytes = database.export();
  database.close();
  return bytes;
}

export async function loadPreviewDatabase(
  options: PreviewOptions,
): Promise<Pick<Services, 'openDatabase' | 'deleteDatabase'>> {
  const startTime = performance.now();
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  if (options.dataSetName !== null) {
    await set(STORAGE_KEY, createSampleFile(sqlJs, options.dataSetName, options));
  }
  let database = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  window.previewStorage = {
    failsWrites: false,
    savesCommits: true,
    loadDurationMs: performance.now() - startTime,
    pendingSave: Promise.resolve(),
  };

  function handleStatement(sql: string): void {
    if (sql !== 'COMMIT') return;
    if (window.previewStorage.failsWrites) throw new Error('COMMIT failed: failsWrites is set.');
    if (!window.previewStorage.savesCommits) return;
    // The callback runs after the commit has completed.
    window.previewStorage.pendingSave = Promise.resolve().then(() =>
      set(STORAGE_KEY, exportDatabaseFile(database)),
    );
  }

  return {
    openDatabase: () => adaptSqlJsDatabase(database, handleStatement),
    deleteDatabase: () => {
      database.close();
      database = new sqlJs.Database();
      void del(STORAGE_KEY);
    },
  };
}
