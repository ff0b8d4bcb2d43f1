import { MAX_MILLIGRAMS, MAX_MIX_COUNT } from './limits';
import { createFailure, createSuccess, type Result } from './result';
import type { RunIngredient, RunSize } from './run';
import { scaleIngredients, scaleMilligrams, type ScalingError } from './scaling';
import { getInputResolution, sumMilligrams, type NamedWeight } from './weight';

export type RunPlan = {
  totalMilligrams: number;
  mixCount: number;
  /** The equal mix weight at 0.1 g, for display. Targets come from the unrounded weight. */
  mixMilligrams: number;
  ingredients: RunIngredient[];
};

export type RunPlanError =
  | ScalingError
  | {
      code: 'mixLimitExceeded';
      totalMilligrams: number;
      mixCount: number;
      minimumCapacityMilligrams: number;
    };

function calculateMinimumCapacity(totalMilligrams: number): number {
  const resolution = getInputResolution(totalMilligrams / MAX_MIX_COUNT);
  return Math.ceil(totalMilligrams / (MAX_MIX_COUNT * resolution)) * resolution;
}

/** Splits a run into the fewest equal mixes that fit `capacityMilligrams`. */
export function calculateRunPlan(
  input: RunSize & { ingredients: readonly NamedWeight[] },
): Result<RunPlan, RunPlanError> {
  const totalMilligrams = input.portionCount * input.portionMilligrams;
  if (totalMilligrams > MAX_MILLIGRAMS) {
    return createFailure({ code: 'totalLimitExceeded', totalMilligrams });
  }

  const mixCount = Math.ceil(totalMilligrams / input.capacityMilligrams);
  if (mixCount > MAX_MIX_COUNT) {
    return createFailure({
      code: 'mixLimitExceeded',
      totalMilligrams,
      mixCount,
      minimumCapacityMilligrams: calculateMinimumCapacity(totalMilligrams),
    });
  }

  const targets = scaleIngredients(
    input.ingredients.map((item) => ({ ...item, formulaMilligrams: item.milligrams })),
    { numerator: totalMilligrams, denominator: mixCount * sumMilligrams(input.ingredients) },
  );
  if (!targets.ok) return targets;

  return createSuccess({
    totalMilligrams,
    mixCount,
    mixMilligrams: scaleMilligrams(totalMilligrams, { numerator: 1, denominator: mixCount }),
    ingredients: targets.value.map((target) => ({
      name: target.name,
      milligrams: target.formulaMilligrams,
      targetMilligrams: target.milligrams,
    })),
  });
}
