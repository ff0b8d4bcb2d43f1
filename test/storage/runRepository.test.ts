import { EXAMPLE_RUN } from '@/data/example';
import type { Store } from '@/storage/store';

import { buildRecipe, buildRun, createRuns, readMix } from '../support/builders';
import { createFakeDatabase } from '../support/fakeDatabase';

let store: Store;
beforeEach(() => {
  store = createFakeDatabase().openStore();
});

test('deleting the source recipe leaves the run unchanged', () => {
  const sourceRecipeId = store.recipes.createRecipe(buildRecipe());
  const runId = store.runs.createRun(buildRun({ sourceRecipeId }));
  const expectedRun = store.runs.getRun(runId);
  store.recipes.deleteRecipe(sourceRecipeId);
  expect(store.runs.getRun(runId)).toEqual(expectedRun);
});

test.each<[string, (runId: string) => unknown]>([
  ['createRun', () => store.runs.createRun(buildRun())],
  ['loadExampleRun', () => store.runs.loadExampleRun(EXAMPLE_RUN)],
  ['repeatRun', (runId) => store.runs.repeatRun(runId, { replacesOriginal: false })],
])('%s refuses a 51st run', (_, addRun) => {
  const [runId] = createRuns(store, 50);
  expect(() => addRun(runId!)).toThrow(expect.objectContaining({ code: 'runLimitExceeded' }));
});

test('unticking clears addedAt and keeps the actual weight', () => {
  const key = { runId: store.runs.createRun(buildRun()), mixIndex: 0, ingredientIndex: 0 };
  store.mixes.setActualWeight(key, 715_000);
  store.mixes.setItemAdded(key, true);
  store.mixes.setItemAdded(key, false);
  expect(readMix(store, key.runId, 0).items[0]).toEqual({
    addedAt: null,
    actualMilligrams: 715_000,
  });
});

test.each([
  { mixIndex: 4, ingredientIndex: 0 },
  { mixIndex: -1, ingredientIndex: 0 },
  { mixIndex: 0, ingredientIndex: 4 },
])('a tick outside the run is rejected: %j', (indexes) => {
  const runId = store.runs.createRun(buildRun());
  expect(() => store.mixes.setItemAdded({ runId, ...indexes }, true)).toThrow();
});

test('the example run does not change the remembered capacity', () => {
  store.runs.createRun(buildRun({ capacityMilligrams: 2_200_000 }));
  store.runs.loadExampleRun(EXAMPLE_RUN);
  expect(store.runs.getDeviceState().lastCapacityMilligrams).toBe(2_200_000);
});

test('deleting the open run clears openRunId', () => {
  const runId = store.runs.createRun(buildRun());
  store.runs.setOpenRunId(runId);
  store.runs.deleteRun(runId);
  expect(store.runs.getDeviceState().openRunId).toBeNull();
});
