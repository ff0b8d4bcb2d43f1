import { createFormatter } from './formatter';
import { formatPercentColumn } from './formulaRows';
import { buildIngredients } from '../../test/support/builders';

const formatter = createFormatter('en-US', 'g');

test('an entered weight keeps its stored precision', () => {
  expect(formatter.formatGrams(250, 'tenths')).toBe('0.25 g');
});

test('numbers use the separators of the locale', () => {
  expect(createFormatter('de-DE', 'g').formatGrams(1_680_500)).toBe('1.680,5 g');
});

test('with ounces as the display unit, a weight leads with ounces and keeps the grams', () => {
  expect(createFormatter('en-US', 'oz').formatWeight(1_680_000)).toBe('59.26 oz (1,680 g)');
});

test("baker's percentages are relative to the sum of all flours", () => {
  const formula = buildIngredients({
    'White flour': 900,
    'Rye flour': 100,
    Water: 750,
    Levain: 200,
    Salt: 20,
  });
  expect(formatPercentColumn(formula, formatter)).toEqual([
    '90.0%',
    '10.0%',
    '75.0%',
    '20.0%',
    '2.0%',
  ]);
});

test('a percentage below 2 shows up to three significant digits', () => {
  const formula = buildIngredients({ Flour: 1000, Salt: 17.5, Yeast: 0.8, Malt: 10 });
  expect(formatPercentColumn(formula, formatter)).toEqual(['100.0%', '1.75%', '0.08%', '1.0%']);
});

test.each([
  ['formatMultiplier', 0.00004, '0.00004'],
  ['formatMoney', 0.003, '0.003'],
] as const)('%s does not show %d as zero', (methodName, value, expected) => {
  expect(formatter[methodName](value)).toBe(expected);
});

test('money rounds half-up where binary floating point would round down', () => {
  expect(formatter.formatMoney(1.005)).toBe('1.01');
});
