// Reads the notation of a number: decimal marks, digit groups and fractions.
// Units and limits are handled in decimalInput.ts.

import { numericQuantity } from 'numeric-quantity';

import type { DecimalRules } from './decimalRules';
import { getNumberSeparators } from './numberFormat';

export type NumberReading =
  | { type: 'decimal'; value: number; decimalCount: number }
  | { type: 'fraction'; value: number }
  | { type: 'ambiguous'; thousandsValue: number; decimalValue: number }
  | { type: 'invalid' };

const FRACTION_PATTERN = /^((\d+[ -])?\d+ ?[/⁄] ?\d+|(\d+[ -]?)?[¼-¾⅐-⅞])$/;
const THREE_DIGIT_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Captures the integer part, its separator, the decimal mark and the decimals. Allows `1,00,000`. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ '.,])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d*))?$/;

function createDecimalReading(integerText: string, decimalDigits: string): NumberReading {
  const integerDigits = integerText.replace(/\D/g, '');
  if (integerDigits === '' && decimalDigits === '') return { type: 'invalid' };
  return {
    type: 'decimal',
    value: Number(`0${integerDigits}.${decimalDigits}`),
    decimalCount: decimalDigits.replace(/0+$/, '').length,
  };
}

function readFraction(text: string): NumberReading {
  const value = numericQuantity(text.replace('-', ' '), { round: false });
  return Number.isFinite(value) ? { type: 'fraction', value } : { type: 'invalid' };
}

function readThreeDigitNumber(
  [, leadingDigits = '', mark, trailingDigits = '']: RegExpExecArray,
  policy: DecimalRules['threeDigitPolicy'],
  locale: string,
): NumberReading {
  if (policy !== 'decimal' && mark === getNumberSeparators(locale).groupSeparator) {
    return createDecimalReading(leadingDigits + trailingDigits, '');
  }
  if (policy === 'thousandsOrRefuse') {
    return {
      type: 'ambiguous',
      thousandsValue: Number(leadingDigits + trailingDigits),
      decimalValue: Number(`${leadingDigits}.${trailingDigits}`),
    };
  }
  return createDecimalReading(leadingDigits, trailingDigits);
}

/** `text` has ASCII digits, single spaces, no sign and no unit. */
export function readNumberNotation(
  text: string,
  threeDigitPolicy: DecimalRules['threeDigitPolicy'],
  locale: string,
): NumberReading {
  if (FRACTION_PATTERN.test(text)) return readFraction(text);

  const threeDigitMatch = THREE_DIGIT_PATTERN.exec(text);
  if (threeDigitMatch) return readThreeDigitNumber(threeDigitMatch, threeDigitPolicy, locale);

  const ungroupedMatch = UNGROUPED_PATTERN.exec(text);
  if (ungroupedMatch) return createDecimalReading(ungroupedMatch[1] ?? '', ungroupedMatch[2] ?? '');

  const groupedMatch = GROUPED_PATTERN.exec(text);
  if (!groupedMatch) return { type: 'invalid' };
  const [, integerText = '', groupSeparator, decimalMark, decimalDigits = ''] = groupedMatch;
  if (groupSeparator === decimalMark) return { type: 'invalid' };
  return createDecimalReading(integerText, decimalDigits);
}
