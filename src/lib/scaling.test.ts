import { convertPercentsToWeights } from './percentFormula';
import { parseScaleRatio, type ScaleMode } from './scaleTarget';
import { scaleIngredients, scaleMilligrams } from './scaling';
import { buildNumberedIngredients, unwrapResult } from '../../test/support/builders';

function scaleFormula(gramValues: number[], mode: ScaleMode, text: string) {
  const ingredients = buildNumberedIngredients(gramValues);
  return scaleIngredients(
    ingredients,
    parseScaleRatio({ mode, text, ingredientIndex: 0 }, ingredients, 'en-US')!,
  );
}

test.each<[number[], ScaleMode, string, number[]]>([
  [[1000, 650, 20], 'ingredient', '800', [800, 520, 16]],
  [[2400], 'total', '2300', [2300]],
  [[1000, 3], 'multiplier', '1.15', [1150, 3.5]],
  [[50_000], 'multiplier', '2', [100_000]],
])('%j scaled by %s %s is %j', (gramValues, mode, text, expected) => {
  const ingredients = unwrapResult(scaleFormula(gramValues, mode, text));
  expect(ingredients.map((item) => item.milligrams / 1000)).toEqual(expected);
});

test('an ingredient that scales to zero is named', () => {
  expect(scaleFormula([500, 0.4], 'multiplier', '0.1')).toMatchObject({
    error: { ingredientNames: ['Item 2'] },
  });
});

test('a scaled total above 100 kg is refused', () => {
  expect(scaleFormula([50_000, 0.1], 'multiplier', '2')).toMatchObject({
    error: { code: 'totalLimitExceeded' },
  });
});

test('a product above 2^53 just below a tie rounds down', () => {
  const ratio = { numerator: 9e15 - 1, denominator: 9e15 };
  expect(scaleMilligrams(99_999_950, ratio)).toBe(99_999_900);
});

describe('convertPercentsToWeights', () => {
  const formula = [100, 67, 2, 1].map((percent, index) => ({
    name: `Item ${index}`,
    percent,
    isFlour: index === 0,
  }));

  test.each([
    ['total', 73 * 390, [16747.1, 11220.5, 334.9, 167.5]],
    ['flour', 800, [800, 536, 16, 8]],
  ] as const)('a %s weight of %d g gives %j', (basis, grams, expected) => {
    const ingredients = unwrapResult(convertPercentsToWeights(formula, basis, grams * 1000));
    expect(ingredients.map((item) => item.milligrams / 1000)).toEqual(expected);
  });
});
