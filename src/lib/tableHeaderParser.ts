// Splits pasted table rows into cells, and reads the column headings.

import { findMassUnit, NON_MASS_UNITS } from './pastedWeight';
import type { MassUnit } from './weight';

/** A column index is -1 when the table has no such column. */
export type TableHeader = {
  delimiter: string;
  columnCount: number;
  nameIndex: number;
  weightIndex: number;
  unitIndex: number;
  /** The unit in the heading of the weight column. */
  unit: MassUnit | null;
};

const NAME_HEADING_PATTERN = /^(ingr[eé]dient\w*( name)?|name|item|zutat(en)?|ингредиент\S*)$/i;
const WEIGHT_HEADING_PATTERN = /^(weight|wt|mass|metric|gewicht|poids|peso|вес)(?![a-zа-я])/i;
const AMOUNT_HEADING_PATTERN = /^(amount|qty|quantit[yéà]|menge|cantidad|количество)(?![a-z])/i;
/** A batch multiple in a heading, as in "2x" or "× 3". */
const MULTIPLE_PATTERN = /\d+\s*[x×]|[x×]\s*\d+/g;
const UNIT_HEADING_PATTERN = /^(units?|uom|einheit|unité)$/i;
const NON_MASS_HEADING_PATTERN = new RegExp(`%|[\\s([_](?:${NON_MASS_UNITS})[)\\]]?$`, 'i');

/** Commas also occur in prose and numbers, so they delimit cells only under a comma header. */
export function findDelimiter(line: string): string | null {
  return ['\t', '|', ';'].find((delimiter) => line.includes(delimiter)) ?? null;
}

/** Splits at `delimiter` outside double quotes. A Markdown row's outer pipes are dropped. */
export function splitCells(line: string, delimiter: string): string[] {
  const unquotedDelimiterPattern = new RegExp(`[${delimiter}](?=(?:[^"]*"[^"]*")*[^"]*$)`);
  return line
    .replace(/^\s*\||\|\s*$/g, '')
    .split(unquotedDelimiterPattern)
    .map((cell) =>
      cell
        .trim()
        .replace(/^"(.*)"$/, '$1')
        .replace(/""/g, '"')
        .trim(),
    );
}

function findHeadingUnit(heading: string): MassUnit | null {
  return (
    heading
      .split(/[\s()[\],/_]+/)
      .map(findMassUnit)
      .find((unit) => unit !== null) ?? null
  );
}

function findWeightIndex(headings: readonly string[]): number {
  const massHeadings = headings.map((heading) =>
    NON_MASS_HEADING_PATTERN.test(heading) ? '' : heading,
  );
  const indexesByPriority = [
    massHeadings.findIndex((heading) => findHeadingUnit(heading) === 'g'),
    massHeadings.findIndex((heading) => findHeadingUnit(heading) === 'kg'),
    massHeadings.findIndex((heading) => findHeadingUnit(heading) !== null),
    massHeadings.findIndex((heading) => WEIGHT_HEADING_PATTERN.test(heading)),
    massHeadings.findIndex((heading) => AMOUNT_HEADING_PATTERN.test(heading)),
  ];
  return indexesByPriority.find((index) => index !== -1) ?? -1;
}

function isHeaderRow(cells: readonly string[]): boolean {
  const patterns = [NAME_HEADING_PATTERN, WEIGHT_HEADING_PATTERN, AMOUNT_HEADING_PATTERN];
  const hasAmount = cells.some((cell) => /[\d¼-¾⅐-⅞]/.test(cell.replace(MULTIPLE_PATTERN, '')));
  const hasKeyword = cells.some((cell) => patterns.some((pattern) => pattern.test(cell)));
  // "Dough, kg" is a header, while "Salt, , kg" is an ingredient whose amount is missing.
  const valueCells = cells.slice(1);
  const unitIndex = valueCells.findIndex((cell) => findHeadingUnit(cell) !== null);
  const hasUnitHeading = unitIndex !== -1 && !valueCells.slice(0, unitIndex).includes('');
  return cells.length > 1 && !hasAmount && (hasKeyword || hasUnitHeading);
}

/** Returns null when `line` is not a header row. */
export function parseTableHeader(line: string): TableHeader | null {
  // A lone "Weight (kg)" is a header whose empty first cell was trimmed.
  const row =
    findDelimiter(line) === null && !line.includes(',') && WEIGHT_HEADING_PATTERN.test(line)
      ? `\t${line}`
      : line;
  const delimiter = findDelimiter(row) ?? ',';
  const headings = splitCells(row, delimiter);
  if (!isHeaderRow(headings)) return null;

  const weightIndex = findWeightIndex(headings);
  const units = headings.map(findHeadingUnit);
  const unit = units[weightIndex] ?? null;
  // Separate lb and oz columns may be two parts of one weight or the same weight twice.
  const isAmbiguous = units.includes('lb') && units.includes('oz') && unit !== 'g' && unit !== 'kg';
  return {
    delimiter,
    columnCount: headings.length,
    nameIndex: headings.findIndex((heading) => NAME_HEADING_PATTERN.test(heading)),
    weightIndex: isAmbiguous ? -1 : weightIndex,
    unitIndex: headings.findIndex((heading) => UNIT_HEADING_PATTERN.test(heading)),
    unit,
  };
}
