// The schemas of single values in a backup file. Each message completes a sentence that starts
// with the location of the value, as in "Recipe 3, ingredient 2, name must have…".

import * as v from 'valibot';

import { getDecimalRules } from './decimalRules';
import { MAX_MILLIGRAMS, MAX_NOTE_LENGTH } from './limits';
import { roundDecimal } from './numberFormat';
import { countCharacters, getNameError } from './text';
import { roundToInputResolution } from './weight';

export const ID_SCHEMA = v.pipe(v.string(), v.uuid('must be a UUID'));

// Lists sort timestamps as text, so only the UTC form of `Date.toISOString` is accepted.
export const TIMESTAMP_SCHEMA = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/,
    'must be a date and time',
  ),
);

export const NOTE_SCHEMA = v.pipe(
  v.string(),
  v.check(
    (text) => text.length <= MAX_NOTE_LENGTH || countCharacters(text) <= MAX_NOTE_LENGTH,
    `must have at most ${MAX_NOTE_LENGTH} characters`,
  ),
);

export function createNameSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((name) => !getNameError(name, maxLength), `must have 1 to ${maxLength} characters`),
  );
}

function createNumberSchema(
  isValid: (value: number) => boolean,
  message: string,
): v.GenericSchema<number> {
  return v.custom<number>(
    (value) => typeof value === 'number' && Number.isFinite(value) && isValid(value),
    message,
  );
}

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return createNumberSchema(
    (value) => Number.isInteger(value) && value >= minimum && value <= maximum,
    `must be a whole number from ${minimum} to ${maximum}`,
  );
}

/** A value that a price or density field can hold. */
export function createDecimalSchema(kind: 'price' | 'density'): v.GenericSchema<number> {
  const { allowsZero, maximum, maxDecimalCount } = getDecimalRules(kind);
  return createNumberSchema(
    (value) =>
      (allowsZero ? value >= 0 : value > 0) &&
      value <= maximum &&
      value === roundDecimal(value, maxDecimalCount),
    `must be a ${kind} up to ${maximum}, with at most ${maxDecimalCount} decimals`,
  );
}

function isEnterableWeight(milligrams: number): boolean {
  return (
    milligrams >= 0 &&
    milligrams <= MAX_MILLIGRAMS &&
    milligrams === roundToInputResolution(milligrams)
  );
}

export const ACTUAL_WEIGHT_SCHEMA = createNumberSchema(
  isEnterableWeight,
  'must be a weight from 0 g to 100 kg, in steps of 0.01 g',
);

export const WEIGHT_SCHEMA = createNumberSchema(
  (milligrams) => milligrams > 0 && isEnterableWeight(milligrams),
  'must be a weight above 0 g and up to 100 kg, in steps of 0.01 g',
);

/** A calculated value that is only displayed. */
export const FIGURE_SCHEMA = createNumberSchema(
  (value) => value >= 0,
  'must be a number, 0 or more',
);
