import { screen } from '@testing-library/react-native';

import { prepareWrite, runStep, WRITE_ACTIONS, type WriteAction } from './writeActions';
import { readMix } from '../support/builders';
import { launchOnHistory, launchOnMixSheet } from '../support/launchers';
import { fillFields, getControl, openTab, pressButton, toggleCheckbox } from '../support/user';

/** Repeats the write, failing one statement later each time, until an attempt has no failure. */
async function failEachStatement(action: WriteAction, expectedInput = action.input ?? {}) {
  const device = await prepareWrite(action);
  const { database } = device;
  const tablesBefore = database.dumpTables();

  for (let statementIndex = 0; ; statementIndex += 1) {
    const fault = database.failNextWrite(statementIndex);
    await runStep(action.writeStep, device);
    if (!fault.wasInjected) {
      expect(database.dumpTables()).not.toEqual(tablesBefore);
      return statementIndex;
    }
    expect(database.dumpTables()).toEqual(tablesBefore);
    expect(screen.getByText(/Couldn't save/)).toBeVisible();
    for (const [label, text] of Object.entries(expectedInput)) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    }
    await pressButton('Dismiss');
  }
}

/** BEGIN, one statement and COMMIT. */
const MIN_STATEMENT_COUNT = 3;

describe('a failure of any statement changes nothing, is reported, keeps the input and can be retried', () => {
  test.each(Object.entries<WriteAction>(WRITE_ACTIONS))('%s', async (_, action) => {
    expect(await failEachStatement(action)).toBeGreaterThanOrEqual(MIN_STATEMENT_COUNT);
  });

  test.each(['Flour actual grams', 'Notes for mix 1'])('type in %s', async (label) => {
    const input = { [label]: '715' };
    const action = { launchApp: launchOnMixSheet, writeStep: () => fillFields(input) };
    expect(await failEachStatement(action, input)).toBeGreaterThanOrEqual(MIN_STATEMENT_COUNT);
  });
});

test('a failed tick stays unticked and plays no haptic', async () => {
  const { database, services } = await launchOnMixSheet();
  database.failNextWrite();
  await toggleCheckbox(/^Flour/);
  expect(getControl('checkbox', /^Flour/)).not.toBeChecked();
  expect(services.playTickHaptic).not.toHaveBeenCalled();
});

test('Save again stores a note whose write failed', async () => {
  const { database, store, runId } = await launchOnMixSheet();
  database.failNextWrite();
  await fillFields({ 'Notes for mix 1': 'Sticky' });
  await pressButton('Save again');
  expect(readMix(store, runId, 0).note).toBe('Sticky');
});

test.each(['Flour actual grams', 'Notes for mix 1'])(
  'unsaved text in %s survives a jump to a distant mix',
  async (label) => {
    const { database } = await launchOnMixSheet();
    database.failNextWrite();
    await fillFields({ [label]: '715' });
    await openTab(/^Mix 4/);
    await openTab(/^Mix 1/);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('715');
    expect(screen.getByText('Not saved yet')).toBeVisible();
  },
);

test.each([0, 1, 2, 3])(
  'an Undo that fails at statement %d can be tried again',
  async (statementIndex) => {
    const { database, store } = await launchOnHistory();
    await pressButton('Delete entry Dinner rolls');
    database.failNextWrite(statementIndex);
    await pressButton('Undo');
    await pressButton('Try again');
    expect(store.history.countEntries()).toBe(2);
  },
);
