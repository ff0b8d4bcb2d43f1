import { createFormatter } from './formatter';
import { formatRunShareText } from './runShareText';
import { buildIngredients, buildRun, tickItems } from '../../test/support/builders';
import { createFakeDatabase } from '../../test/support/fakeDatabase';

function shareSampleRun(displayUnit: 'g' | 'oz') {
  const store = createFakeDatabase().openStore();
  const runId = store.runs.createRun(
    buildRun({ portionCount: 25, ingredients: buildIngredients({ Flour: 1000, Water: 650 }) }),
  );
  tickItems(store, runId, 1);
  store.mixes.setActualWeight({ runId, mixIndex: 0, ingredientIndex: 0 }, 607_000);
  store.mixes.setActualWeight({ runId, mixIndex: 0, ingredientIndex: 1 }, 393_250);
  store.mixes.setMixNote({ runId, mixIndex: 1 }, 'Colder water');
  const run = store.runs.getRun(runId)!;
  return formatRunShareText(run, store.mixes.listMixes(run), createFormatter('en-US', displayUnit));
}

test('the shared sheet has the plan, the run totals and every mix', () => {
  expect(shareSampleRun('g')).toBe(`Dinner rolls
25 portions × 80 g = 2,000 g unbaked weight
2 mixes of about 12.5 portions
Mix capacity: 1,500 g
1/4 added

Run totals
Flour: 1,212.2 g, 606.1 g still to add
Water: 787.8 g, 787.8 g still to add

Mix 1 of 2
[x] Flour: 606.1 g, actual 607.0 g (+0.9 g)
[ ] Water: 393.9 g, actual 393.25 g (−0.65 g)
Mix unbaked weight: 1,000.0 g

Mix 2 of 2
[ ] Flour: 606.1 g
[ ] Water: 393.9 g
Mix unbaked weight: 1,000.0 g
Notes: Colder water`);
});

test('with ounces as the display unit, the shared sheet still leads with grams', () => {
  expect(shareSampleRun('oz')).toContain('[ ] Flour: 606.1 g (21.38 oz)');
});
