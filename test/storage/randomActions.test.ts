// Runs seeded action sequences, with restarts and injected failures, against a plain model.

import * as fc from 'fast-check';

import { MAX_RUN_COUNT } from '@/lib/limits';
import type { Store } from '@/storage/store';

import { actionArbitrary, createRunModel, type Model } from './storeModel';
import { PROPERTY_SEED } from '../support/arbitraries';
import { buildNumberedIngredients, buildRun } from '../support/builders';
import { createFakeDatabase } from '../support/fakeDatabase';

const stepArbitrary = fc.record({
  action: actionArbitrary,
  restartsFirst: fc.nat(7).map((value) => value === 0),
  failedStatementIndex: fc.oneof(
    { arbitrary: fc.constant(null), weight: 5 },
    { arbitrary: fc.nat(4), weight: 1 },
  ),
});

function readModel(store: Store): Model {
  const { recipes, runs, historyEntries } = store.userData.readUserData();
  return {
    historyCount: historyEntries.length,
    recipes: new Map(
      recipes.map(({ id, name, notes, ingredients }) => [id, { name, notes, ingredients }]),
    ),
    runs: new Map(
      runs.map(({ id, name, ingredients, currentMixIndex, mixes }) => [
        id,
        {
          name,
          ingredients,
          currentMixIndex,
          mixes: mixes.map(({ note, items }) => ({
            note,
            items: items.map(({ addedAt, actualMilligrams }) => ({
              isAdded: addedAt !== null,
              actualMilligrams,
            })),
          })),
        },
      ]),
    ),
  };
}

function listCompleteRunIds(model: Model) {
  return [...model.runs]
    .filter(([, run]) => run.mixes.every((mix) => mix.items.every((item) => item.isAdded)))
    .map(([id]) => id);
}

test.each([
  { initialRunCount: 0, sequenceCount: 80 },
  { initialRunCount: MAX_RUN_COUNT - 1, sequenceCount: 15 },
])(
  'the store matches the model after every action, from $initialRunCount runs',
  ({ initialRunCount, sequenceCount }) => {
    let completeRunCount = 0;
    const property = fc.property(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }),
      (steps) => {
        let database = createFakeDatabase();
        let store = database.openStore();
        const model: Model = { recipes: new Map(), runs: new Map(), historyCount: 0 };
        const initialRun = buildRun({
          portionCount: 1,
          ingredients: buildNumberedIngredients([100]),
        });
        while (model.runs.size < initialRunCount) {
          model.runs.set(store.runs.createRun(initialRun), createRunModel(initialRun));
        }

        for (const { action, restartsFirst, failedStatementIndex } of steps) {
          if (restartsFirst) {
            const fileBytes = database.exportFile();
            database.closeDatabase();
            database = createFakeDatabase(fileBytes);
            store = database.openStore();
          }
          const fault = database.failNextWrite(failedStatementIndex ?? Infinity);
          try {
            action(store, model);
          } catch (error) {
            if (!fault.wasInjected) {
              expect([error, model.runs.size]).toMatchObject([
                { code: 'runLimitExceeded' },
                MAX_RUN_COUNT,
              ]);
            }
          }

          database.cancelFailure();

          const completeRunIds = database
            .selectValues("SELECT id FROM mix_runs WHERE state = 'complete' ORDER BY id")
            .flat();
          completeRunCount += completeRunIds.length;
          expect(readModel(store)).toEqual(model);
          expect(completeRunIds).toEqual(listCompleteRunIds(model).sort());
          expect(model.runs.size).toBeLessThanOrEqual(MAX_RUN_COUNT);
          expect(database.selectValues('PRAGMA foreign_key_check')).toEqual([]);
        }
        database.closeDatabase();
      },
    );
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: sequenceCount, endOnFailure: true });
    expect(completeRunCount).toBeGreaterThan(0);
  },
);
