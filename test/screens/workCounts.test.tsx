// Limits on the work behind an action. Unlike timings, these counts are the same on a phone.

import { screen } from '@testing-library/react-native';

import * as actualWeightModule from '@/screens/runs/useActualWeight';

import { buildLargestRun, buildRecipe, COST_DETAILS, createRuns } from '../support/builders';
import { createDevice } from '../support/device';
import { launchOnMixSheet } from '../support/launchers';
import { fillFields, openTab, pressButton, toggleCheckbox } from '../support/user';

/** Returns the `mixIndex:ingredientIndex` of each row that renders during `action`. */
async function listRenderedRows(action: () => Promise<void>) {
  // Each row calls this hook once per render.
  const hookSpy = jest.spyOn(actualWeightModule, 'useActualWeight');
  await action();
  const rowKeys = hookSpy.mock.calls.map(([key]) => `${key.mixIndex}:${key.ingredientIndex}`);
  hookSpy.mockRestore();
  return [...new Set(rowKeys)];
}

describe('on a run of 50 mixes × 30 ingredients', () => {
  let device: Awaited<ReturnType<typeof launchOnMixSheet>>;
  beforeEach(async () => {
    device = await launchOnMixSheet({ run: buildLargestRun(), mixIndex: 20 });
  });

  test('a tick writes two rows', async () => {
    const countBefore = device.database.countChangedRows();
    await toggleCheckbox(/^Item 1,/);
    expect(device.database.countChangedRows() - countBefore).toBe(2);
  });

  test('a tick renders only its own row and the newly highlighted one', async () => {
    expect(await listRenderedRows(() => toggleCheckbox(/^Item 1,/))).toEqual(['20:0', '20:1']);
  });

  test('a keystroke in an actual weight renders only its own row', async () => {
    expect(await listRenderedRows(() => fillFields({ 'Item 9 actual grams': '5' }))).toEqual([
      '20:8',
    ]);
  });

  test('three mixes are mounted after a jump', async () => {
    await openTab(/^Mix 23,/);
    const noteFields = screen.getAllByLabelText(/^Notes for mix/, { includeHiddenElements: true });
    expect(noteFields).toHaveLength(3);
  });
});

describe('the query count of a list does not grow with its length', () => {
  async function countQueries(recordCount: number, openList: () => Promise<unknown>) {
    const { store, database, launchApp } = createDevice();
    createRuns(store, recordCount).forEach(() =>
      store.history.createCostEntry(store.recipes.createRecipe(buildRecipe()), COST_DETAILS),
    );
    const statements = database.recordStatements();
    await launchApp();
    await openList();
    screen.unmount();
    return statements.length;
  }

  test.each([
    ['Recipes', () => openTab('Recipes')],
    ['History', () => openTab('History')],
    ['Mix Sheets', () => openTab('Tools').then(() => pressButton('Mix Sheets'))],
  ])('%s', async (_, openList) => {
    expect(await countQueries(50, openList)).toBe(await countQueries(2, openList));
  });
});
