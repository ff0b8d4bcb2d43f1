// Reads one ingredient from the cells of a spreadsheet or Markdown row.

import {
  findMassUnit,
  NON_MASS_UNITS,
  parsePastedWeight,
  resolveWeights,
  type PastedIngredient,
} from './pastedWeight';
import { parseProseLine } from './proseLineParser';
import type { TableHeader } from './tableHeaderParser';
import { findWeightMentions } from './weightMentions';

type RowWeight = Omit<PastedIngredient, 'name'>;

const NO_WEIGHT: RowWeight = { milligrams: null, isUnitAssumed: false };
const NUMBER_CELL_PATTERN = /^[-+.,]?[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞.,'’/⁄\s–-]*$/;
const NON_MASS_CELL_PATTERN = new RegExp(`^[\\d¼-¾⅐-⅞.,/⁄\\s–-]*(?:${NON_MASS_UNITS}|%)\\.?$`, 'i');
const UNIT_CELL_PATTERN = /^[\d¼-¾⅐-⅞.,/⁄\s–-]+[a-zа-я]/i;
const COUNTED_ITEM_PATTERN = /^(?:eggs?|large|medium|small)\b/i;

function isWeightCell(cell: string, locale: string): boolean {
  return /^[.,]?[\d¼-¾⅐-⅞]/.test(cell) && parseProseLine(cell, locale).name === '';
}

/** Moves a unit into the number cell before it: "1.5", "kg" become "1.5 kg", "". */
function attachUnits(cells: readonly string[], header: TableHeader | null): string[] {
  const mergedCells = [...cells];
  cells.forEach((cell, index) => {
    const usesUnitColumn =
      header !== null &&
      header.unitIndex !== -1 &&
      header.weightColumns.some((column) => column.index === index && column.unit === null);
    const unitIndex = usesUnitColumn ? header.unitIndex : index + 1;
    const unitCell = cells[unitIndex] ?? '';
    const isUnit =
      usesUnitColumn || findMassUnit(unitCell) !== null || NON_MASS_CELL_PATTERN.test(unitCell);
    if (NUMBER_CELL_PATTERN.test(cell) && /^\D/.test(unitCell) && isUnit) {
      mergedCells[index] = `${cell} ${unitCell}`;
      mergedCells[unitIndex] = '';
    }
  });
  return mergedCells;
}

/** Reads the only number among `cells` as grams. */
function readUnitlessCells(cells: readonly string[], locale: string): RowWeight {
  const numberCells = cells.filter((cell) => NUMBER_CELL_PATTERN.test(cell));
  const milligrams = resolveWeights(
    numberCells.map((cell) => parsePastedWeight(cell, 'g', locale)),
  );
  return { milligrams, isUnitAssumed: milligrams !== null };
}

function readWeightCells(cells: readonly string[], locale: string): RowWeight {
  const weights = cells.flatMap((cell) =>
    findWeightMentions(cell, locale).map((weight) =>
      isWeightCell(cell, locale) ? weight : { ...weight, milligrams: null },
    ),
  );
  return { milligrams: resolveWeights(weights), isUnitAssumed: false };
}

function readWeightUnderHeader(
  cells: readonly string[],
  header: TableHeader,
  locale: string,
): RowWeight {
  // An extra cell in a comma-separated row may be the decimals of the weight.
  if (header.delimiter === ',' && cells.length > header.columnCount) return NO_WEIGHT;
  const columns = header.weightColumns.map((column) => ({
    ...column,
    cell: cells[column.index] ?? '',
  }));
  const weightCells = columns.map(({ cell, unit }) =>
    unit && NUMBER_CELL_PATTERN.test(cell) ? `${cell} ${unit}` : cell,
  );
  const hasUnit =
    columns.some(({ unit }) => unit !== null) ||
    weightCells.some((cell) => UNIT_CELL_PATTERN.test(cell));
  return hasUnit ? readWeightCells(weightCells, locale) : readUnitlessCells(weightCells, locale);
}

function readWeightWithoutHeader(
  cells: readonly string[],
  nameIndex: number,
  locale: string,
): RowWeight {
  const otherCells = cells.filter((_, index) => index !== nameIndex);
  if (otherCells.some((cell) => UNIT_CELL_PATTERN.test(cell))) {
    return readWeightCells(otherCells, locale);
  }

  // An unknown word after the number is its unit, as in "Garlic | 3 | cloves".
  const nextIndex = cells.findIndex((cell) => NUMBER_CELL_PATTERN.test(cell)) + 1;
  const countPattern = nextIndex === nameIndex ? COUNTED_ITEM_PATTERN : /^[a-zà-ÿа-я]/i;
  return countPattern.test(cells[nextIndex] ?? '')
    ? NO_WEIGHT
    : readUnitlessCells(otherCells, locale);
}

export function parseTableRow(
  rawCells: readonly string[],
  header: TableHeader | null,
  locale: string,
): PastedIngredient {
  const cells = attachUnits(rawCells, header);
  const firstTextIndex = cells.findIndex(
    (cell) =>
      cell !== '' &&
      !NUMBER_CELL_PATTERN.test(cell) &&
      !NON_MASS_CELL_PATTERN.test(cell) &&
      !isWeightCell(cell, locale),
  );
  const nameIndex = header && header.nameIndex !== -1 ? header.nameIndex : firstTextIndex;
  const name = cells[nameIndex] ?? '';
  const wholeRow = rawCells.filter((cell) => cell !== '').join(' ');

  const weight = header
    ? readWeightUnderHeader(cells, header, locale)
    : readWeightWithoutHeader(cells, nameIndex, locale);
  // "500 g flour; sifted" is prose that contains a delimiter.
  const isProse = findWeightMentions(name, locale).length > 0;
  if (isProse && (weight.milligrams === null || weight.isUnitAssumed)) {
    return parseProseLine(wholeRow, locale);
  }
  return { ...weight, name: weight.milligrams === null ? wholeRow : name.replace(/\s*:$/, '') };
}
