// Starting points that many screen tests share.

import { readFileSync } from 'node:fs';

import type { RecipeDraft } from '@/lib/recipe';

import {
  buildRecipe,
  buildRun,
  COST_DETAILS,
  createRuns,
  SCALE_DETAILS,
  tickItems,
} from './builders';
import { createDevice, type Device } from './device';
import { openTab, pressButton } from './user';

export async function launchEmptyApp() {
  const device = createDevice();
  await device.launchApp();
  return device;
}

/** Opens the detail screen of a saved recipe, then presses the buttons in `buttonNames`. */
export async function launchOnRecipe(
  overrides: Partial<RecipeDraft> = {},
  ...buttonNames: string[]
) {
  const device = createDevice();
  const recipeId = device.store.recipes.createRecipe(buildRecipe(overrides));
  await device.launchApp();
  for (const buttonName of [/unbaked weight, Edited/, ...buttonNames]) {
    await pressButton(buttonName);
  }
  return Object.assign(device, { recipeId });
}

export async function launchOnTool(toolName: string, recipes: readonly RecipeDraft[] = []) {
  const device = createDevice();
  recipes.forEach((recipe) => device.store.recipes.createRecipe(recipe));
  await device.launchApp();
  await openTab('Tools');
  await pressButton(toolName);
  return device;
}

export async function launchOnMixSheet({
  run = buildRun(),
  addedCount = 0,
  mixIndex = 0,
  otherRunCount = 0,
} = {}) {
  const device = createDevice();
  const { store } = device;
  createRuns(store, otherRunCount);
  const runId = store.runs.createRun(run);
  tickItems(store, runId, addedCount);
  store.mixes.setCurrentMix({ runId, mixIndex });
  store.runs.setOpenRunId(runId);
  await device.launchApp();
  return Object.assign(device, { runId });
}

/** History with one scale entry and one cost entry. */
export async function launchOnHistory() {
  const device = createDevice();
  const { recipes, history } = device.store;
  const sourceRecipeId = recipes.createRecipe(buildRecipe());
  recipes.createScaledRecipe(
    buildRecipe({ name: SCALE_DETAILS.resultName }),
    sourceRecipeId,
    SCALE_DETAILS,
  );
  history.createCostEntry(sourceRecipeId, COST_DETAILS);
  await device.launchApp();
  await openTab('History');
  return device;
}

/** Opens Settings and picks a file with `text`. The default has 6 recipes, 3 runs and 5 entries. */
export async function chooseBackupFile(
  device: Device,
  text = readFileSync('test/fixtures/backup-v1.json', 'utf8'),
) {
  device.services.pickFile.mockResolvedValue({
    byteCount: text.length,
    readText: async () => text,
  });
  await openTab('Settings');
  await pressButton('Restore backup');
}
