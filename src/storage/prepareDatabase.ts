import { StorageError } from '@/lib/storageError';

import { MIGRATIONS } from './migrations';
import type { SqlDatabase } from './sqlDatabase';

/** Sets the pragmas and applies pending migrations. A newer database is not written to. */
export function prepareDatabase(database: SqlDatabase): void {
  const [versionRow] = database.getAllSync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new StorageError(
      'newerSchema',
      `user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}.`,
    );
  }

  // synchronous = FULL makes a committed tick survive a power loss as well as a process kill.
  database.execSync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  if (storedVersion === MIGRATIONS.length) return;

  database.withTransactionSync(() => {
    MIGRATIONS.slice(storedVersion).forEach((migration) => database.execSync(migration));
    database.execSync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
