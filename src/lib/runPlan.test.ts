import * as fc from 'fast-check';

import { sumTargetMilligrams } from './run';
import { calculateRunPlan } from './runPlan';
import { sumMilligrams } from './weight';
import { createRunArbitrary, PROPERTY_SEED } from '../../test/support/arbitraries';
import { buildNumberedIngredients, unwrapResult } from '../../test/support/builders';

const LEAN_FORMULA = [1000, 650, 20, 10];
const LEVAIN_FORMULA = [1000, 700, 200, 20];

function planRun(
  formula: number[],
  portionCount: number,
  portionGrams: number,
  capacityGrams: number,
) {
  return calculateRunPlan({
    ingredients: buildNumberedIngredients(formula),
    portionCount,
    portionMilligrams: Math.round(portionGrams * 1000),
    capacityMilligrams: Math.round(capacityGrams * 1000),
  });
}

test.each([
  [LEAN_FORMULA, 60, 80, 1500, 4, [714.3, 464.3, 14.3, 7.1]],
  [LEAN_FORMULA, 50, 80, 1500, 3, [793.7, 515.9, 15.9, 7.9]],
  [LEAN_FORMULA, 75, 80, 1500, 4, [892.9, 580.4, 17.9, 8.9]],
  [LEVAIN_FORMULA, 72, 145, 1500, 7, [776.8, 543.8, 155.4, 15.5]],
  [LEVAIN_FORMULA, 84, 82, 1500, 5, [717.5, 502.3, 143.5, 14.4]],
  [LEAN_FORMULA, 125, 128.8, 2300, 7, [1369.0, 889.9, 27.4, 13.7]],
  [LEAN_FORMULA, 500, 128.8, 1288, 50, [766.7, 498.3, 15.3, 7.7]],
  [LEAN_FORMULA, 1000, 100, 2000, 50, [1190.5, 773.8, 23.8, 11.9]],
  [[1000, 650, 0.01], 125, 80, 10000, 1, [6060.6, 3939.4, 0.1]],
  [[999.95, 0.05], 1, 1000, 1000, 1, [1000.0, 0.1]],
])(
  '%j for %d × %d g at capacity %d g makes %d mixes of %j',
  (formula, portionCount, portionGrams, capacity, mixCount, targets) => {
    const plan = unwrapResult(planRun(formula, portionCount, portionGrams, capacity));
    expect(plan.mixCount).toBe(mixCount);
    expect(plan.ingredients.map((item) => item.targetMilligrams / 1000)).toEqual(targets);
  },
);

test('a rounded sum above the capacity adds no mix', () => {
  const plan = unwrapResult(planRun(LEAN_FORMULA, 75, 80, 1500));
  expect([plan.mixCount, sumTargetMilligrams(plan.ingredients)]).toEqual([4, 1_500_100]);
});

test('51 mixes are refused with the smallest capacity that works', () => {
  expect(planRun(LEAN_FORMULA, 51, 1000, 1000)).toMatchObject({
    error: { code: 'mixLimitExceeded', mixCount: 51, minimumCapacityMilligrams: 1_020_000 },
  });
});

test('the total limit is reported before the mix limit', () => {
  expect(planRun(LEAN_FORMULA, 1000, 100.01, 1)).toMatchObject({
    error: { code: 'totalLimitExceeded' },
  });
});

test.each([
  [[1000, 650, 0.01], ['Item 3']],
  [
    [0.02, 1000, 650, 0.01],
    ['Item 1', 'Item 4'],
  ],
])('in %j, every ingredient that rounds to zero is named', (formula, ingredientNames) => {
  expect(planRun(formula, 10, 80, 1500)).toMatchObject({
    error: { code: 'ingredientRoundsToZero', ingredientNames },
  });
});

describe('for any valid run', () => {
  const options = { seed: PROPERTY_SEED, numRuns: 500 };

  test('the mix weight does not exceed the capacity', () => {
    fc.assert(
      fc.property(createRunArbitrary(), (run) => {
        const plan = unwrapResult(calculateRunPlan(run));
        expect(plan.totalMilligrams).toBeLessThanOrEqual(plan.mixCount * run.capacityMilligrams);
      }),
      options,
    );
  });

  test('one mix fewer would exceed the capacity', () => {
    fc.assert(
      fc.property(createRunArbitrary(), (run) => {
        const plan = unwrapResult(calculateRunPlan(run));
        expect(plan.totalMilligrams).toBeGreaterThan((plan.mixCount - 1) * run.capacityMilligrams);
      }),
      options,
    );
  });

  test('each target is within 0.05 g of its exact value', () => {
    fc.assert(
      fc.property(createRunArbitrary(), (run) => {
        const plan = unwrapResult(calculateRunPlan(run));
        const divisor = BigInt(plan.mixCount * sumMilligrams(run.ingredients));
        for (const { milligrams, targetMilligrams } of plan.ingredients) {
          const scaledError =
            BigInt(targetMilligrams) * divisor - BigInt(milligrams) * BigInt(plan.totalMilligrams);
          expect(scaledError > -50n * divisor && scaledError <= 50n * divisor).toBe(true);
        }
      }),
      options,
    );
  });
});
