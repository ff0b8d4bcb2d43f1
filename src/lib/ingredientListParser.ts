// Turns pasted text into ingredients. It never guesses: an unclear amount gives a row without a weight.

import { parseGramInput } from './decimalInput';
import { MAX_INGREDIENT_COUNT, MAX_PASTED_TEXT_LENGTH } from './limits';
import { isStructuralLine, removeFormatting } from './pastedLine';
import type { PastedIngredient } from './pastedWeight';
import { parseProseLine } from './proseLineParser';
import {
  SHARED_INGREDIENT_PATTERN,
  SHARED_NOTES_PATTERN,
  SHARED_TITLE_PATTERN,
} from './recipeShareText';
import { createFailure, createSuccess, type Result } from './result';
import { findDelimiter, splitCells } from './tableCells';
import { parseTableHeader, type TableHeader } from './tableHeaderParser';
import { parseTableRow } from './tableRowParser';
import { normalizeName } from './text';

export type IngredientList = {
  ingredients: PastedIngredient[];
  /** Headings, table headers, rules and totals. */
  skippedLines: string[];
  /** The text after `Recipe:`, or an empty string. */
  title: string;
  /** The text after `Notes:`, or an empty string. */
  notes: string;
};

export type IngredientListError =
  | { code: 'textTooLong'; characterCount: number }
  | { code: 'tooManyIngredients'; ingredientCount: number };

/** A longer line is not searched for a weight, which keeps parsing linear in the text length. */
const MAX_PARSED_LINE_LENGTH = 400;
const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

function splitNotes(text: string): { lines: string[]; notes: string } {
  const lines = text.split(LINE_BREAK_PATTERN);
  const notesIndex = lines.findIndex((line) => SHARED_NOTES_PATTERN.test(line));
  if (notesIndex === -1) return { lines, notes: '' };
  const notes = lines.slice(notesIndex).join('\n').replace(SHARED_NOTES_PATTERN, '').trim();
  return { lines: lines.slice(0, notesIndex), notes };
}

/** Reads a line of a shared recipe, whose name is taken verbatim whatever it contains. */
function parseSharedLine(line: string, locale: string): PastedIngredient | null {
  const [, gramText = '', name = ''] = SHARED_INGREDIENT_PATTERN.exec(line.trim()) ?? [];
  const weight = parseGramInput(gramText, locale);
  return weight.ok ? { name, milligrams: weight.value, isUnitAssumed: false } : null;
}

/** Returns null for a line that is not an ingredient. */
function parseListLine(
  line: string,
  header: TableHeader | null,
  locale: string,
): PastedIngredient | null {
  if (line.length > MAX_PARSED_LINE_LENGTH) {
    return { name: line, milligrams: null, isUnitAssumed: false };
  }
  const text = removeFormatting(line);
  if (isStructuralLine(line)) return null;

  const rowHeader = header && text.includes(header.delimiter) ? header : null;
  const delimiter = rowHeader?.delimiter ?? findDelimiter(text);
  return delimiter === null
    ? parseProseLine(text.trim(), locale)
    : parseTableRow(splitCells(text, delimiter), rowHeader, locale);
}

export function parseIngredientList(
  text: string,
  locale: string,
): Result<IngredientList, IngredientListError> {
  if (text.length > MAX_PASTED_TEXT_LENGTH) {
    return createFailure({ code: 'textTooLong', characterCount: text.length });
  }

  const { lines, notes } = splitNotes(text);
  const list: IngredientList = { ingredients: [], skippedLines: [], title: '', notes };
  let header: TableHeader | null = null;

  for (const line of lines.filter((candidate) => normalizeName(candidate) !== '')) {
    const title = SHARED_TITLE_PATTERN.exec(line.trim())?.[1];
    if (title && list.title === '') {
      list.title = normalizeName(title);
      continue;
    }
    const sharedIngredient = list.title === '' ? null : parseSharedLine(line, locale);
    const canBeHeader = !sharedIngredient && line.length <= MAX_PARSED_LINE_LENGTH;
    const newHeader = canBeHeader ? parseTableHeader(removeFormatting(line)) : null;
    header = newHeader ?? header;

    const ingredient = sharedIngredient ?? (newHeader ? null : parseListLine(line, header, locale));
    if (ingredient) list.ingredients.push({ ...ingredient, name: normalizeName(ingredient.name) });
    else list.skippedLines.push(normalizeName(line));
  }

  const ingredientCount = list.ingredients.length;
  if (ingredientCount > MAX_INGREDIENT_COUNT) {
    return createFailure({ code: 'tooManyIngredients', ingredientCount });
  }
  return createSuccess(list);
}
