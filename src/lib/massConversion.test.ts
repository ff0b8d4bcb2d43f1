import { createFormatter } from './formatter';
import { formatMassValue, formatPoundsAndOunces, parsePoundsAndOunces } from './massConversion';

const formatter = createFormatter('en-US', 'g');

test.each([
  ['1', '4', '567.0'],
  ['2', '0', '907.2'],
  ['', '1 1/2', '42.5'],
])('%j lb %j oz is %s g', (poundText, ounceText, expected) => {
  expect(
    formatMassValue(parsePoundsAndOunces(poundText, ounceText, 'en-US')!, 'g', formatter),
  ).toBe(expected);
});

test('ounces that round to 16 carry into the pounds', () => {
  expect(formatPoundsAndOunces(453_550, formatter)).toBe('1 lb 0 oz');
});

test('an entered gram weight is not rounded', () => {
  expect(formatMassValue(250, 'g', formatter)).toBe('0.25');
});
