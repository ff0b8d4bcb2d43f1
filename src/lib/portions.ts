import { parseDecimalInput, parseGramInput } from './decimalInput';

export type PortionFormValues = { portionCount: string; portionWeight: string };

export type Portions = { portionCount: number; portionMilligrams: number };

/** Returns null while either field is blank or invalid. */
export function parsePortionFields(fields: PortionFormValues, locale: string): Portions | null {
  const count = parseDecimalInput(fields.portionCount, 'count', locale);
  const weight = parseGramInput(fields.portionWeight, locale);
  return count.ok && weight.ok
    ? { portionCount: count.value, portionMilligrams: weight.value }
    : null;
}
