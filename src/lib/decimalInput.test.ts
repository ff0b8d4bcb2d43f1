import * as fc from 'fast-check';

import { parseDecimalInput, parseGramInput, type DecimalInputResult } from './decimalInput';
import { createFormatter } from './formatter';
import { formatDecimalInput } from './numberFormat';
import {
  createWeightArbitrary,
  localeArbitrary,
  PROPERTY_SEED,
} from '../../test/support/arbitraries';

function getValueOrCode(result: DecimalInputResult, divisor = 1) {
  return result.ok ? result.value / divisor : result.error.code;
}

describe.each(['en-US', 'de-DE'])('a gram field in %s', (locale) => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 1.50 g', 1.5],
    [',5', 0.5],
    ['.5', 0.5],
    ['0,500', 0.5],
    ['715.', 715],
    ['1 500', 1500],
    ["1'500", 1500],
    ['1’500', 1500],
    ['1\u202f500\u00a0G', 1500],
    ['1,500.5', 1500.5],
    ['1.500,5', 1500.5],
    ['1,00,000', 100_000],
    ['0.125', 0.125],
    ['20 grams', 20],
    ['١٢٫٥', 12.5],
    ['１２．５', 12.5],
    ['', 'blank'],
    ['  ', 'blank'],
    ['0', 'zero'],
    ['-5', 'signed'],
    ['+5', 'signed'],
    ['1e3', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['12 5', 'notANumber'],
    ['40-60', 'notANumber'],
    ['1/2', 'notANumber'],
    ['.', 'notANumber'],
    ['Infinity', 'notANumber'],
    ['1,500,5', 'notANumber'],
    ['5 oz', 'unexpectedUnit'],
    ['1.5 kg', 'unexpectedUnit'],
    ['100000.1', 'aboveMaximum'],
    ['1234.567', 'tooManyDecimals'],
    ['0.0001', 'tooManyDecimals'],
  ])('reads %j as %s', (text, expected) => {
    expect(getValueOrCode(parseGramInput(text, locale), 1000)).toBe(expected);
  });
});

test.each([
  ['1,500', 'g', 'en-US', 1500],
  ['1,500', 'g', 'de-DE', 'ambiguous'],
  ['1.500', 'g', 'en-US', 'ambiguous'],
  ['1.500', 'g', 'de-DE', 1500],
  ['1.500', 'g', 'es-ES', 1500],
  ['1,500', 'g', 'fr-FR', 'ambiguous'],
  ['1.500', 'ml', 'en-US', 'ambiguous'],
  ['2.000', 'count', 'en-US', 'ambiguous'],
  ['1,500', 'price', 'en-US', 1500],
  ['1,500', 'price', 'de-DE', 1.5],
  ['1,500', 'kg', 'en-US', 1.5],
  ['1.030', 'density', 'de-DE', 1.03],
  ['1,250', 'multiplier', 'en-US', 1.25],
] as const)(
  'a mark before three digits: %j in a %s field in %s is %s',
  (text, kind, locale, expected) => {
    expect(getValueOrCode(parseDecimalInput(text, kind, locale))).toBe(expected);
  },
);

test.each([
  ['1 1/2', 'cup', 1.5],
  ['1½ cups', 'cup', 1.5],
  ['½', 'tsp', 0.5],
  ['8-1/2"', 'in', 8.5],
  ['3/4 lb.', 'lb', 0.75],
  ['1/0', 'cup', 'notANumber'],
  ['2.5', 'count', 'tooManyDecimals'],
  ['0', 'count', 'zero'],
  ['0', 'price', 0],
  ['0', 'actualGrams', 0],
  ['65 %', 'percent', 65],
  ['2x', 'multiplier', 2],
  ['× 2', 'multiplier', 2],
  ['$1.40', 'price', 1.4],
  ['1,40 €', 'price', 1.4],
  ['£2/kg', 'price', 2],
] as const)('%j in a %s field is %s', (text, kind, expected) => {
  expect(getValueOrCode(parseDecimalInput(text, kind, 'en-US'))).toBe(expected);
});

test('the message for an ambiguous number gives both readings', () => {
  expect(parseGramInput('1,500', 'de-DE')).toMatchObject({
    error: { message: expect.stringContaining('1500 or 1,5') },
  });
});

test('a prefilled weight parses back to itself in any locale', () => {
  fc.assert(
    fc.property(
      createWeightArbitrary(),
      localeArbitrary,
      fc.constantFrom('compact', 'tenths'),
      (milligrams, locale, style) => {
        const text = createFormatter(locale, 'g').formatGramInput(milligrams, style);
        expect(parseGramInput(text, locale)).toEqual({ ok: true, value: milligrams });
      },
    ),
    { seed: PROPERTY_SEED, numRuns: 3000 },
  );
});

test.each(['price', 'density'] as const)(
  'a prefilled %s parses back to itself in any locale',
  (kind) => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 250_000 }),
        localeArbitrary,
        (tenThousandths, locale) => {
          const value = tenThousandths / 10_000;
          expect(parseDecimalInput(formatDecimalInput(value, locale), kind, locale)).toEqual({
            ok: true,
            value,
          });
        },
      ),
      { seed: PROPERTY_SEED, numRuns: 2000 },
    );
  },
);
