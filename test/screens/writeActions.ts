// Every user action that writes to the database, for writeFailures.test.tsx.

import type { Device } from '../support/device';
import {
  chooseBackupFile,
  launchEmptyApp,
  launchOnHistory,
  launchOnMixSheet,
  launchOnRecipe,
  launchOnTool,
} from '../support/launchers';
import {
  fillFields,
  openTab,
  pressButton,
  selectRadio,
  swipeToPage,
  toggleCheckbox,
} from '../support/user';

type Step = (device: Device) => Promise<unknown>;

export type WriteAction = {
  launchApp: () => Promise<Device>;
  /** Buttons to press, or other steps, between the launch and the input. */
  setupSteps?: (string | Step)[];
  input?: Record<string, string>;
  /** The button or step that performs the write. */
  writeStep: string | Step;
};

const NEW_RECIPE_INPUT = {
  'Recipe name': 'Rye',
  'Ingredient 1 name': 'Rye',
  'Ingredient 1 grams': '750',
};

export const WRITE_ACTIONS = {
  'create a recipe': {
    launchApp: launchEmptyApp,
    setupSteps: ['New recipe'],
    input: NEW_RECIPE_INPUT,
    writeStep: 'Save',
  },
  'edit a recipe': {
    launchApp: launchOnRecipe,
    setupSteps: ['Edit'],
    input: NEW_RECIPE_INPUT,
    writeStep: 'Save',
  },
  'duplicate a recipe': { launchApp: launchOnRecipe, writeStep: 'Duplicate' },
  'delete a recipe': {
    launchApp: launchOnRecipe,
    setupSteps: ['Edit', 'Delete recipe'],
    writeStep: 'Delete',
  },
  'load the example recipe': { launchApp: launchEmptyApp, writeStep: 'Load labeled example' },
  'save a scaled recipe': {
    launchApp: launchOnRecipe,
    setupSteps: [
      'Scale',
      () => fillFields({ 'Target unbaked weight': '500' }),
      'Save as new recipe',
    ],
    input: { 'Recipe name': 'Small batch' },
    writeStep: 'Save',
  },
  'save a price': {
    launchApp: launchOnRecipe,
    setupSteps: ['Cost', 'Add price for Salt'],
    input: { 'Price per kg': '2' },
    writeStep: 'Save price',
  },
  'save a cost entry': {
    launchApp: launchOnRecipe,
    setupSteps: [
      'Cost',
      'Add price for Salt',
      () => fillFields({ 'Price per kg': '2' }),
      'Save price',
    ],
    input: { Portions: '21' },
    writeStep: 'Save to History',
  },
  'delete a history entry': { launchApp: launchOnHistory, writeStep: 'Delete entry Dinner rolls' },
  'create a run': {
    launchApp: launchOnRecipe,
    setupSteps: ['Start mix run'],
    input: { Portions: '60', 'Unbaked weight each': '80', 'Mix capacity': '1500' },
    writeStep: 'Create',
  },
  'load the example run': {
    launchApp: () => launchOnTool('Mix Sheets'),
    writeStep: 'Load labeled example',
  },
  'tick an ingredient': { launchApp: launchOnMixSheet, writeStep: () => toggleCheckbox(/^Salt/) },
  'change mix': { launchApp: launchOnMixSheet, writeStep: () => swipeToPage(1) },
  'rename a run': {
    launchApp: launchOnMixSheet,
    setupSteps: ['Run menu', 'Rename'],
    input: { 'Run name': 'Sunday' },
    writeStep: 'Save',
  },
  'repeat a run': {
    launchApp: launchOnMixSheet,
    setupSteps: ['Run menu'],
    writeStep: 'Repeat as fresh run',
  },
  'replace a run': {
    launchApp: () => launchOnMixSheet({ otherRunCount: 49, addedCount: 3 }),
    setupSteps: ['Run menu', 'Repeat as fresh run'],
    writeStep: 'Replace',
  },
  'delete a run': {
    launchApp: launchOnMixSheet,
    setupSteps: ['Run menu', 'Delete'],
    writeStep: 'Delete run',
  },
  'change a setting': {
    launchApp: launchEmptyApp,
    setupSteps: [() => openTab('Settings')],
    writeStep: () => selectRadio('Ounces'),
  },
  'restore a backup': {
    launchApp: launchEmptyApp,
    setupSteps: [chooseBackupFile],
    writeStep: 'Restore',
  },
  'clear all data': {
    launchApp: launchOnHistory,
    setupSteps: [() => openTab('Settings'), 'Clear all data'],
    writeStep: 'Clear everything',
  },
} satisfies Record<string, WriteAction>;

export function runStep(step: string | Step, device: Device) {
  return typeof step === 'string' ? pressButton(step) : step(device);
}

/** Performs everything up to the write itself. */
export async function prepareWrite({ launchApp, setupSteps = [], input = {} }: WriteAction) {
  const device = await launchApp();
  for (const step of setupSteps) await runStep(step, device);
  await fillFields(input);
  return device;
}
