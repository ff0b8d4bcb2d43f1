// The fixtures were written by version 1.0.0 and are never regenerated. Every later version must
// read both of them without loss.

import { readFileSync } from 'node:fs';

import { parseBackup } from '@/lib/backupFile';

import { createFakeDatabase } from '../support/fakeDatabase';

const DATABASE_BYTES = readFileSync('test/fixtures/schema-v1.sqlite');
const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const { settings, recipes, runs, historyEntries } = JSON.parse(BACKUP_TEXT);
const EXPECTED_DATA = { settings, recipes, runs, historyEntries };

test('a schema version 1 database opens with all its data', () => {
  expect(createFakeDatabase(DATABASE_BYTES).openStore().userData.readUserData()).toMatchObject(
    EXPECTED_DATA,
  );
});

test('a version 1 backup parses with all its data', () => {
  expect(parseBackup(BACKUP_TEXT)).toMatchObject({ ok: true, value: EXPECTED_DATA });
});

test('a migrated version 1 database has the same schema as a new one', () => {
  const [migratedSchema, newSchema] = [
    createFakeDatabase(DATABASE_BYTES),
    createFakeDatabase(),
  ].map((database) => {
    database.openStore();
    return database.selectValues('SELECT sql FROM sqlite_schema ORDER BY name');
  });
  expect(migratedSchema).toEqual(newSchema);
});
