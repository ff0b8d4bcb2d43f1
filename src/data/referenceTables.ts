// The Reference tables, built from the factors and sizes that the tools calculate with.

import type { Formatter } from '@/lib/formatter';
import { OUNCES_PER_POUND } from '@/lib/massConversion';
import { CENTIMETERS_PER_UNIT, formatPan, formatPanArea } from '@/lib/pan';
import { MEASURE_STANDARDS, MILLILITERS_PER_UNIT } from '@/lib/volume';
import { MILLIGRAMS_PER_UNIT } from '@/lib/weight';

import { PAN_SIZE_GROUPS } from './panSizes';

export type ReferenceTable = {
  title: string;
  columnLabel?: string;
  rows: { name: string; detail?: string; value: string }[];
};

const MEASURES = [
  { unit: 'cup', name: '1 cup' },
  { unit: 'tbsp', name: '1 tablespoon' },
  { unit: 'tsp', name: '1 teaspoon' },
] as const;

export function createUnitTables({ formatGrams, formatNumber }: Formatter): ReferenceTable[] {
  const { kg, lb, oz } = MILLIGRAMS_PER_UNIT;
  const weightTable = {
    title: 'Weight and length',
    rows: [
      { name: '1 ounce', value: formatGrams(oz) },
      { name: '1 pound', detail: `${OUNCES_PER_POUND} oz`, value: formatGrams(lb) },
      { name: '1 kilogram', detail: `${formatNumber(kg / lb, 0, 3)} lb`, value: formatGrams(kg) },
      { name: '1 inch', value: `${formatNumber(CENTIMETERS_PER_UNIT.in, 0, 2)} cm` },
    ],
  };
  const volumeTables = MEASURE_STANDARDS.map((standard) => ({
    title: `${standard} measures`,
    rows: MEASURES.map(({ unit, name }) => ({
      name,
      value: `${formatNumber(MILLILITERS_PER_UNIT[standard][unit], 0, 2)} ml`,
    })),
  }));
  return [weightTable, ...volumeTables];
}

export function createPanTables(formatter: Formatter): ReferenceTable[] {
  return PAN_SIZE_GROUPS.map(({ title, sizes }) => ({
    title,
    columnLabel: 'Area',
    rows: sizes.map(({ name, pan }) => ({
      name: formatPan(pan, formatter),
      detail: `${name} · ${formatPanArea(pan, pan.unit === 'cm' ? 'in' : 'cm', formatter)}`,
      value: formatPanArea(pan, pan.unit, formatter),
    })),
  }));
}
