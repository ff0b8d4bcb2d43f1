import { roundDecimal } from './numberFormat';
import { MILLIGRAMS_PER_UNIT } from './weight';

export const VOLUME_UNITS = ['ml', 'l', 'tsp', 'tbsp', 'cup'] as const;
export const MEASURE_STANDARDS = ['US', 'Metric', 'Australian'] as const;

export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type MeasureStandard = (typeof MEASURE_STANDARDS)[number];

const US_CUP_MILLILITERS = 236.5882365;

export const MILLILITERS_PER_UNIT: Record<MeasureStandard, Record<VolumeUnit, number>> = {
  US: {
    ml: 1,
    l: 1000,
    tsp: US_CUP_MILLILITERS / 48,
    tbsp: US_CUP_MILLILITERS / 16,
    cup: US_CUP_MILLILITERS,
  },
  Metric: { ml: 1, l: 1000, tsp: 5, tbsp: 15, cup: 250 },
  Australian: { ml: 1, l: 1000, tsp: 5, tbsp: 20, cup: 250 },
};

/** The weight of a volume at 0.1 g. A weight that would round to zero is left unrounded. */
export function convertVolumeToMilligrams(milliliters: number, gramsPerMilliliter: number): number {
  const grams = milliliters * gramsPerMilliliter;
  return (roundDecimal(grams, 1) || grams) * MILLIGRAMS_PER_UNIT.g;
}
