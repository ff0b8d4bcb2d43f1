import { getBackupSizeError, parseBackup, serializeBackup } from './backupFile';
import type { UserData } from './userData';
import { createSampleData } from '../../dev/sampleData';
import { unwrapResult } from '../../test/support/builders';

const EXPORTED_AT = '2027-01-08T05:40:00.000Z';
const USER_DATA = createSampleData('typical');
const BACKUP_TEXT = unwrapResult(serializeBackup(USER_DATA, EXPORTED_AT));

test.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  [
    'indentation and CRLF',
    JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2).replaceAll('\n', '\r\n'),
  ],
])('a backup with %s gives the same data', (_, text) => {
  expect(parseBackup(text)).toEqual({ ok: true, value: USER_DATA });
});

test.each([
  ['a truncated file', BACKUP_TEXT.slice(0, -1), 'malformedJson'],
  ['an empty file', '', 'malformedJson'],
  ['plain text', '500 g flour', 'unknownFormat'],
  ['JSON from another app', '{"version":1,"recipes":[]}', 'unknownFormat'],
  ['JSON null', 'null', 'unknownFormat'],
  ['a newer version', BACKUP_TEXT.replace('"version":1', '"version":2'), 'newerVersion'],
])('%s is refused', (_, text, code) => {
  expect(parseBackup(text)).toMatchObject({ error: { code } });
});

test.each<[string, (data: UserData) => unknown]>([
  [
    'recipe 2, name must have 1 to 80 characters',
    (data) => (data.recipes[1]!.name = 'x'.repeat(81)),
  ],
  ['recipe 1, notes must have at most 2000', (data) => (data.recipes[0]!.notes = 'x'.repeat(2001))],
  [
    'recipe 1, ingredients must number 1 to 30',
    (data) => (data.recipes[0]!.ingredients = Array(31).fill(data.recipes[0]!.ingredients[0])),
  ],
  [
    'recipe 1, ingredient 2, milligrams must be a weight',
    (data) => (data.recipes[0]!.ingredients[1]!.milligrams = 0),
  ],
  [
    'ingredient 1, milligrams must be a weight',
    (data) => (data.recipes[0]!.ingredients[0]!.milligrams = 1234),
  ],
  [
    'costPerKilogram must be a price',
    (data) => (data.recipes[0]!.ingredients[0]!.costPerKilogram = -1),
  ],
  ['recipe 1, createdAt must be a date', (data) => (data.recipes[0]!.createdAt = '01/02/2027')],
  ['recipes must not repeat an id', (data) => data.recipes.push(data.recipes[0]!)],
  ['run 1 is over the 100 kg limit', (data) => (data.runs[0]!.portionCount = 2000)],
  ['run 1 needs more than 50 mixes', (data) => (data.runs[0]!.capacityMilligrams = 1000)],
  [
    'run 1 has mix weights that do not follow',
    (data) => (data.runs[0]!.ingredients[0]!.targetMilligrams += 100),
  ],
  ['run 1 has progress that does not match', (data) => data.runs[0]!.mixes.pop()],
  ['run 2 has progress that does not match', (data) => (data.runs[1]!.currentMixIndex = 49)],
  ['settings is missing', (data) => Reflect.deleteProperty(data, 'settings')],
])('the refusal names the cause: %s', (expectedText, corruptData) => {
  const data = JSON.parse(BACKUP_TEXT);
  corruptData(data);
  expect(parseBackup(JSON.stringify(data))).toMatchObject({
    error: { message: expect.stringContaining(expectedText) },
  });
});

test('the 50 MB limit is inclusive', () => {
  expect([50_000_000, 50_000_001].map((byteCount) => getBackupSizeError(byteCount)?.code)).toEqual([
    undefined,
    'tooLarge',
  ]);
});

test('an export is refused when its bytes, not its characters, pass 50 MB', () => {
  const recipes = Array(8000).fill({ ...USER_DATA.recipes[0], notes: '粉'.repeat(2000) });
  expect(serializeBackup({ ...USER_DATA, recipes }, EXPORTED_AT)).toMatchObject({
    error: { code: 'tooLarge' },
  });
});

test('an export is refused when a restore would reject its data', () => {
  const recipes = [{ ...USER_DATA.recipes[0]!, ingredients: [] }];
  expect(serializeBackup({ ...USER_DATA, recipes }, EXPORTED_AT)).toMatchObject({
    error: { code: 'invalidData' },
  });
});
