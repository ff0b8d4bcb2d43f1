// A formula as the user types it, and its conversion to and from ingredients.

import { parseDecimalInput, parseGramInput } from './decimalInput';
import type { Formatter } from './formatter';
import { MAX_INGREDIENT_NAME_LENGTH } from './limits';
import { formatDecimalInput } from './numberFormat';
import { calculatePercentOfFlour, sumFlourMilligrams, type Ingredient } from './recipe';
import { getValueOrNull } from './result';
import { getNameError, normalizeName } from './text';

export type FormulaRow = {
  name: string;
  amount: string;
  isFlour: boolean;
  cost: string;
  density: string;
};

export type FormulaFormValues = {
  ingredients: FormulaRow[];
  /** The text of "Paste a list". As a form value it survives closing that sheet. */
  pastedText: string;
};

export const BLANK_ROW: FormulaRow = {
  name: '',
  amount: '',
  isFlour: false,
  cost: '',
  density: '',
};

export const NO_FLOUR_MESSAGE = "mark flour to see baker's %";

export function isBlankRow(row: FormulaRow): boolean {
  return [row.name, row.amount, row.cost, row.density].every((text) => text.trim() === '');
}

export function removeBlankRows(rows: readonly FormulaRow[]): FormulaRow[] {
  return rows.filter((row) => !isBlankRow(row));
}

export function createFormulaRow(ingredient: Ingredient, formatter: Formatter): FormulaRow {
  const { name, milligrams, isFlour, costPerKilogram, gramsPerMilliliter } = ingredient;
  return {
    name,
    isFlour,
    amount: formatter.formatGramInput(milligrams),
    cost: costPerKilogram === null ? '' : formatDecimalInput(costPerKilogram, formatter.locale),
    density:
      gramsPerMilliliter === null ? '' : formatDecimalInput(gramsPerMilliliter, formatter.locale),
  };
}

/** Reads a row that may be unfinished, for live totals. A blank or invalid weight reads as 0. */
export function readRowWeight(
  row: FormulaRow,
  locale: string,
): Pick<Ingredient, 'milligrams' | 'isFlour'> {
  return {
    milligrams: getValueOrNull(parseGramInput(row.amount, locale)) ?? 0,
    isFlour: row.isFlour,
  };
}

/** True when there is an ingredient, and each has a valid name and an amount above 0. */
export function isCompleteFormula<Item extends { name: string }>(
  ingredients: readonly Item[],
  getAmount: (ingredient: Item) => number,
): boolean {
  return (
    ingredients.length > 0 &&
    ingredients.every(
      (item) => getAmount(item) > 0 && !getNameError(item.name, MAX_INGREDIENT_NAME_LENGTH),
    )
  );
}

/** Returns the ingredients of the nonblank rows, or null unless each has a valid name and weight. */
export function parseFormulaRows(rows: readonly FormulaRow[], locale: string): Ingredient[] | null {
  const ingredients = removeBlankRows(rows).map((row) => ({
    ...readRowWeight(row, locale),
    name: normalizeName(row.name),
    costPerKilogram: getValueOrNull(parseDecimalInput(row.cost, 'price', locale)),
    gramsPerMilliliter: getValueOrNull(parseDecimalInput(row.density, 'density', locale)),
  }));
  return isCompleteFormula(ingredients, (item) => item.milligrams) ? ingredients : null;
}

/** The baker's percentage of each weight as text. It is empty without flour or without a weight. */
export function formatPercentColumn(
  weights: readonly Pick<Ingredient, 'milligrams' | 'isFlour'>[],
  formatter: Formatter,
): string[] {
  const flourMilligrams = sumFlourMilligrams(weights);
  return weights.map(({ milligrams }) => {
    const percent = calculatePercentOfFlour(milligrams, flourMilligrams);
    return percent ? formatter.formatPercent(percent) : '';
  });
}
