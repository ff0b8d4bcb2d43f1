// The one parser for every number that the user types or pastes.

import { normalizeDigits } from 'numeric-quantity';

import { getDecimalRules, type DecimalKind, type DecimalRules } from './decimalRules';
import { formatDecimal, formatDecimalInput } from './numberFormat';
import { readNumberNotation } from './numberNotation';
import { createFailure, createSuccess, type Result } from './result';
import { MILLIGRAMS_PER_UNIT } from './weight';

type DecimalInputError = {
  code:
    | 'blank'
    | 'signed'
    | 'notANumber'
    | 'unexpectedUnit'
    | 'ambiguous'
    | 'tooManyDecimals'
    | 'zero'
    | 'aboveMaximum';
  /** User-facing text that says what to change. */
  message: string;
};

export type DecimalInputResult = Result<number, DecimalInputError>;

const MAX_INPUT_LENGTH = 40;
/** Captures the number, then the digit-free text after it. */
const NUMBER_AND_UNIT_PATTERN = /^([\d .,'/⁄¼-¾⅐-⅞-]*[\d.,¼-¾⅐-⅞]) ?(\D*)$/;

function refuseInput(code: DecimalInputError['code'], message: string): DecimalInputResult {
  return createFailure({ code, message });
}

/** Maps the digits, marks and spaces of other keyboards to ASCII and drops direction marks. */
function normalizeInput(text: string): string {
  return normalizeDigits(text)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[’‘ʼ٬]/g, "'")
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function validateRange(value: number, rules: DecimalRules, locale: string): DecimalInputResult {
  if (value === 0 && !rules.allowsZero) return refuseInput('zero', 'Enter more than 0.');
  if (value > rules.maximum) {
    const maximumText = formatDecimal(Math.floor(rules.maximum * 100) / 100, locale, 0, 2);
    return refuseInput('aboveMaximum', `Enter ${`${maximumText} ${rules.unit}`.trim()} or less.`);
  }
  return createSuccess(value);
}

function parseNumberText(text: string, rules: DecimalRules, locale: string): DecimalInputResult {
  const reading = readNumberNotation(text, rules.threeDigitPolicy, locale);
  switch (reading.type) {
    case 'invalid':
      return refuseInput('notANumber', 'Enter one number.');
    case 'ambiguous': {
      const decimalText = formatDecimalInput(reading.decimalValue, locale);
      return refuseInput(
        'ambiguous',
        `That could mean ${reading.thousandsValue} or ${decimalText}. ` +
          'Leave out the thousands mark, or use fewer decimals.',
      );
    }
    case 'fraction':
      if (rules.allowsFractions) return validateRange(reading.value, rules, locale);
      return refuseInput('notANumber', 'Enter this without a fraction.');
    case 'decimal': {
      const { maxDecimalCount, maxDecimalCountBelowOne = maxDecimalCount } = rules;
      const allowedCount = reading.value < 1 ? maxDecimalCountBelowOne : maxDecimalCount;
      if (reading.decimalCount <= allowedCount) return validateRange(reading.value, rules, locale);
      return refuseInput(
        'tooManyDecimals',
        allowedCount === 0 ? 'Enter a whole number.' : `Use at most ${allowedCount} decimals.`,
      );
    }
  }
}

/** Parses the text of a field of the given `kind`. The value is in the field's own unit. */
export function parseDecimalInput(
  text: string,
  kind: DecimalKind,
  locale: string,
  overrides?: Partial<DecimalRules>,
): DecimalInputResult {
  const rules = { ...getDecimalRules(kind), ...overrides };
  const input = normalizeInput(text)
    .replace(rules.symbolPattern ?? '', ' ')
    .trim();
  if (input === '') return refuseInput('blank', 'Enter a number.');
  if (input.length > MAX_INPUT_LENGTH) return refuseInput('notANumber', 'Enter a shorter number.');
  if (/^[-+−–]/.test(input)) return refuseInput('signed', 'Leave out the plus or minus sign.');

  const [, numberText = '', unitText = ''] = NUMBER_AND_UNIT_PATTERN.exec(input) ?? [];
  if (unitText !== '' && !rules.unitPattern.test(unitText.replace(/\.$/, ''))) {
    const unitHint = rules.unit === '' ? '' : `, in ${rules.unit}`;
    return refuseInput('unexpectedUnit', `Enter only the number${unitHint}.`);
  }
  return parseNumberText(numberText, rules, locale);
}

/** Parses a gram field. The value is in milligrams. */
export function parseGramInput(
  text: string,
  locale: string,
  kind: 'g' | 'actualGrams' = 'g',
): DecimalInputResult {
  const grams = parseDecimalInput(text, kind, locale);
  return grams.ok ? createSuccess(Math.round(grams.value * MILLIGRAMS_PER_UNIT.g)) : grams;
}

/** True for a prefix of a valid number, such as `0.`, `1 5` or `1 1/`, whose error can be deferred. */
export function isIncompleteNumber(text: string): boolean {
  return /^(0?[.,]0{0,2}|0|\d+[ '’]\d{0,2}|(\d+ )?\d+\/)$/.test(text);
}
