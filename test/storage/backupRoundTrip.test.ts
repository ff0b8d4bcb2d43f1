import * as fc from 'fast-check';

import { parseBackup, serializeBackup } from '@/lib/backupFile';
import { planRestore } from '@/lib/restorePlan';
import type { Store } from '@/storage/store';

import { createSampleData } from '../../dev/sampleData';
import {
  createRunArbitrary,
  createWeightArbitrary,
  noteArbitrary,
  PROPERTY_SEED,
  recipeArbitrary,
} from '../support/arbitraries';
import { buildRecipe, buildRun, SCALE_DETAILS, tickItems, unwrapResult } from '../support/builders';
import { createFakeDatabase } from '../support/fakeDatabase';

let store: Store;
beforeEach(() => {
  store = createFakeDatabase().openStore();
});

function exportBackup() {
  return unwrapResult(serializeBackup(store.userData.readUserData(), '2027-01-08T05:40:00.000Z'));
}

function restoreBackup(text: string) {
  const plan = planRestore(unwrapResult(parseBackup(text)), store.userData.readUserDataIndex());
  store.userData.insertUserData(plan.additions);
}

test('export, clear and restore loses nothing', () => {
  const runWithProgress = fc.record({
    run: createRunArbitrary({ maxIngredientCount: 4, maxPortionCount: 20 }),
    addedCount: fc.nat(12),
    actual: createWeightArbitrary(0),
    note: noteArbitrary,
  });
  fc.assert(
    fc.property(
      fc.array(recipeArbitrary, { maxLength: 4 }),
      fc.array(runWithProgress, { maxLength: 4 }),
      fc.boolean(),
      (recipes, runs, hasHaptics) => {
        store.userData.clearUserData();
        store.settings.updateSettings({ hasHaptics });
        for (const recipe of recipes) {
          store.recipes.createScaledRecipe(
            recipe,
            store.recipes.createRecipe(recipe),
            SCALE_DETAILS,
          );
        }
        for (const { run, addedCount, actual, note } of runs) {
          const runId = store.runs.createRun(run);
          tickItems(
            store,
            runId,
            Math.min(addedCount, run.ingredients.length * store.runs.getRun(runId)!.mixCount),
          );
          store.mixes.setActualWeight({ runId, mixIndex: 0, ingredientIndex: 0 }, actual);
          store.mixes.setMixNote({ runId, mixIndex: 0 }, note);
        }
        const expectedState = [store.userData.readUserData(), store.runs.listRuns(50)];
        const text = exportBackup();

        store.userData.clearUserData();
        restoreBackup(text);

        expect([store.userData.readUserData(), store.runs.listRuns(50)]).toEqual(expectedState);
      },
    ),
    { seed: PROPERTY_SEED, numRuns: 80 },
  );
});

test('data at every limit is exported as it was inserted', () => {
  const userData = createSampleData('limits');
  store.userData.insertUserData(userData);
  expect(unwrapResult(parseBackup(exportBackup()))).toEqual(userData);
});

test('restoring twice adds nothing', () => {
  const userData = createSampleData('typical');
  const text = unwrapResult(serializeBackup(userData, '2027-01-08T05:40:00.000Z'));
  restoreBackup(text);
  restoreBackup(text);
  expect(store.userData.readUserData()).toEqual(userData);
});

test('a record that is already stored is left alone with all its rows', () => {
  const recipeId = store.recipes.createRecipe(buildRecipe());
  const runId = store.runs.createRun(buildRun());
  tickItems(store, runId, 2);
  const text = exportBackup();
  store.recipes.updateRecipe(
    recipeId,
    buildRecipe({ ingredients: buildRecipe().ingredients.slice(0, 1) }),
  );
  store.mixes.setItemAdded({ runId, mixIndex: 0, ingredientIndex: 0 }, false);
  const expectedData = store.userData.readUserData();

  restoreBackup(text);

  expect(store.userData.readUserData()).toEqual(expectedData);
});

test('changed settings are not replaced by a restore', () => {
  store.settings.updateSettings({ displayUnit: 'oz' });
  const text = exportBackup();
  store.settings.updateSettings({ displayUnit: 'g', appearance: 'dark' });
  restoreBackup(text);
  expect(store.settings.getSettings()).toMatchObject({ displayUnit: 'g', appearance: 'dark' });
});
