// Reads the header row of a pasted table and finds the columns that hold the weight.

import { findMassUnit, NON_MASS_UNITS } from './pastedWeight';
import { findDelimiter, splitCells } from './tableCells';
import type { MassUnit } from './weight';

type Column = { index: number; heading: string; unit: MassUnit | null };

/** An index is -1 when the table has no such column. */
export type TableHeader = {
  delimiter: string;
  columnCount: number;
  nameIndex: number;
  unitIndex: number;
  weightColumns: Column[];
};

const NAME_HEADING_PATTERN = /^(ingr[eé]dient\w*( name)?|name|item|zutat(en)?|ингредиент\S*)$/i;
const WEIGHT_HEADING_PATTERN = /^(weight|wt|mass|metric|gewicht|poids|peso|вес)(?![a-zа-я])/i;
const AMOUNT_HEADING_PATTERN = /^(amount|qty|quantit[yéà]|menge|cantidad|количество)(?![a-z])/i;
const UNIT_HEADING_PATTERN = /^(units?|uom|einheit|unité)$/i;
/** A batch multiple in a heading, as in "2x" or "× 3". */
const MULTIPLE_PATTERN = /\d+\s*[x×]|[x×]\s*\d+/g;

/** Columns that are not the ingredient's weight, even when their heading has a mass unit. */
const EXCLUDED_HEADING_PATTERNS = [
  NAME_HEADING_PATTERN,
  /%|percent|prozent/i,
  new RegExp(`(?:^|[\\s([_])(?:${NON_MASS_UNITS})[)\\]]?$`, 'i'),
  /[$€£]|cost|price|preis|kosten|prix|precio|цена|\bper (?:100|kg|lb)/i,
  /pack|stock|protein|fat|carb|kcal/i,
];

function findHeadingUnit(heading: string): MassUnit | null {
  return (
    heading
      .split(/[\s()[\],/_]+/)
      .map(findMassUnit)
      .find((unit) => unit !== null) ?? null
  );
}

/** Returns the most specific nonempty group of candidate columns. */
function findWeightColumns(headings: readonly string[]): Column[] {
  const columns = headings
    .map((heading, index) => ({ index, heading, unit: findHeadingUnit(heading) }))
    .filter(({ heading }) => !EXCLUDED_HEADING_PATTERNS.some((pattern) => pattern.test(heading)));
  const groups = [
    columns.filter(({ heading }) => WEIGHT_HEADING_PATTERN.test(heading) || findMassUnit(heading)),
    columns.filter(({ heading }) => AMOUNT_HEADING_PATTERN.test(heading)),
    columns.filter(({ unit }) => unit !== null),
  ];
  return groups.find((group) => group.length > 0) ?? columns;
}

function isHeaderRow(cells: readonly string[]): boolean {
  const patterns = [NAME_HEADING_PATTERN, WEIGHT_HEADING_PATTERN, AMOUNT_HEADING_PATTERN];
  const hasAmount = cells.some((cell) => /[\d¼-¾⅐-⅞]/.test(cell.replace(MULTIPLE_PATTERN, '')));
  const hasKeyword = cells.some((cell) => patterns.some((pattern) => pattern.test(cell)));
  // "Dough | kg" is a header, while "Salt | to taste | g" is an ingredient without an amount.
  const [, firstValueCell = ''] = cells.filter((cell) => !cell.includes('%'));
  return cells.length > 1 && !hasAmount && (hasKeyword || findHeadingUnit(firstValueCell) !== null);
}

/** Returns null when `line` is not a header row. */
export function parseTableHeader(line: string): TableHeader | null {
  // A lone "Weight (kg)" is a header whose empty first cell was trimmed.
  const isLoneHeading = !/[\t|;,]/.test(line) && WEIGHT_HEADING_PATTERN.test(line);
  const row = isLoneHeading ? `\t${line}` : line;
  const delimiter = findDelimiter(row) ?? ',';
  const headings = splitCells(row, delimiter);
  if (!isHeaderRow(headings)) return null;

  return {
    delimiter,
    columnCount: headings.length,
    nameIndex: headings.findIndex((heading) => NAME_HEADING_PATTERN.test(heading)),
    unitIndex: headings.findIndex((heading) => UNIT_HEADING_PATTERN.test(heading)),
    weightColumns: findWeightColumns(headings),
  };
}
