// Weights are integer milligrams everywhere except in field text and displayed text.

export const MILLIGRAMS_PER_UNIT = {
  g: 1000,
  kg: 1_000_000,
  oz: 28_349.523125,
  lb: 453_592.37,
} as const;

export type MassUnit = keyof typeof MILLIGRAMS_PER_UNIT;

export const MASS_UNITS = Object.keys(MILLIGRAMS_PER_UNIT) as MassUnit[];

export type NamedWeight = { name: string; milligrams: number };

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function sumMilligrams(weights: readonly { milligrams: number }[]): number {
  return sumNumbers(weights.map((weight) => weight.milligrams));
}

/** The resolution of a gram field, in milligrams: 0.01 g, or 0.001 g below 1 g. */
export function getInputResolution(milligrams: number): number {
  return milligrams < MILLIGRAMS_PER_UNIT.g ? 1 : 10;
}

/** Rounds a converted weight to a value that a gram field can hold. */
export function roundToInputResolution(milligrams: number): number {
  const resolution = getInputResolution(milligrams);
  return Math.round(milligrams / resolution) * resolution;
}
