import { calculateCostPerKilogram, calculateCosts } from './cost';
import { createIngredient } from './recipe';

function buildPricedIngredient(grams: number, costPerKilogram: number | null) {
  return { ...createIngredient('Item', grams * 1000), costPerKilogram };
}

test('160 g at 9.50 per kg costs 1.52', () => {
  expect(calculateCosts([buildPricedIngredient(160, 9.5)]).batchCost).toBe(1.52);
});

test('12.5 g from a 700 g pack at 41.00 costs 0.73', () => {
  const ingredient = buildPricedIngredient(12.5, calculateCostPerKilogram(41, 700_000));
  expect(calculateCosts([ingredient]).batchCost).toBeCloseTo(0.73, 2);
});

test('costs are summed before they are rounded', () => {
  expect(calculateCosts(Array(10).fill(buildPricedIngredient(4, 1))).batchCost).toBeCloseTo(
    0.04,
    9,
  );
});

test('a formula without prices has no batch cost', () => {
  expect(calculateCosts([buildPricedIngredient(100, null)])).toMatchObject({
    batchCost: null,
    unpricedCount: 1,
  });
});

test('a price of 0 counts as priced', () => {
  expect(calculateCosts([buildPricedIngredient(100, 0)])).toMatchObject({
    batchCost: 0,
    unpricedCount: 0,
  });
});
