import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { createDevice } from '../support/device';
import { pressButton } from '../support/user';

const SQLITE_PAGE_SIZE = 4096;
const USER_VERSION_OFFSET = 60;

function readDatabaseFixture() {
  return readFileSync('test/fixtures/schema-v1.sqlite');
}

function createNewerDatabase() {
  const bytes = readDatabaseFixture();
  bytes.writeUInt32BE(999, USER_VERSION_OFFSET);
  return bytes;
}

const DAMAGED_HEADER = readDatabaseFixture().fill(0xff, 0, 16);
// The schema pages are intact, so the file opens and the first read of a table fails.
const DAMAGED_PAGE = readDatabaseFixture().fill(0xff, SQLITE_PAGE_SIZE, 12 * SQLITE_PAGE_SIZE);

async function launchWithFile(fileBytes: Uint8Array) {
  const device = createDevice({ fileBytes });
  await device.launchApp();
  return device;
}

// React logs each error that a boundary catches.
beforeEach(() => {
  jest.mocked(console.error).mockName('expectedErrors').mockImplementation();
});

describe.each([
  ['a damaged header', DAMAGED_HEADER, "Can't read your data"],
  ['a damaged page', DAMAGED_PAGE, "Can't read your data"],
  ['a newer schema', createNewerDatabase(), 'Update Evenbatch'],
])('a database with %s', (_, fileBytes, expectedTitle) => {
  test('gives an error screen that explains it', async () => {
    await launchWithFile(fileBytes);
    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('is neither written to nor deleted', async () => {
    const { database, services, launchApp } = createDevice({ fileBytes });
    const statements = database.recordStatements();
    await launchApp();
    await pressButton('Try again');
    expect(
      statements.filter((sql) => !/^\s*(SELECT|PRAGMA (user_version$|journal_mode))/.test(sql)),
    ).toEqual([]);
    expect(services.deleteDatabase).not.toHaveBeenCalled();
  });
});

test('a cancelled erase deletes nothing', async () => {
  const { services } = await launchWithFile(DAMAGED_HEADER);
  await pressButton('Erase and start over');
  await pressButton('Cancel');
  expect(services.deleteDatabase).not.toHaveBeenCalled();
});

test.each([DAMAGED_HEADER, DAMAGED_PAGE])(
  'a confirmed erase opens an empty app (%#)',
  async (fileBytes) => {
    await launchWithFile(fileBytes);
    await pressButton('Erase and start over');
    await pressButton('Erase everything');
    expect(screen.getByText('No recipes yet')).toBeVisible();
  },
);

test('a render error gives an error screen that does not offer to erase', async () => {
  await createDevice({ locale: 'not a locale' }).launchApp();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.queryByText('Erase and start over')).toBeNull();
});
