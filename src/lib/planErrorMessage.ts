import type { Formatter } from './formatter';
import { MAX_MIX_COUNT } from './limits';
import type { RunPlanError } from './runPlan';

export type ErrorMessage = { label: string; title: string; detail: string };

/** Converts a scaling or run plan error to the text of a result card. */
export function describePlanError(error: RunPlanError, formatter: Formatter): ErrorMessage {
  const { formatGrams, formatCount } = formatter;
  switch (error.code) {
    case 'totalLimitExceeded':
      return {
        label: 'Over the 100 kg limit',
        title: 'Make a smaller batch',
        detail: `That comes to ${formatGrams(error.totalMilligrams)} unbaked weight.`,
      };
    case 'mixLimitExceeded':
      return {
        label: 'Too many mixes',
        title: 'Raise capacity or lower yield',
        detail:
          `${formatGrams(error.totalMilligrams)} would take ${formatCount(error.mixCount)} mixes. ` +
          `A run holds ${MAX_MIX_COUNT}, so it needs a capacity of ` +
          `${formatGrams(error.minimumCapacityMilligrams)} or more.`,
      };
    case 'ingredientRoundsToZero':
      return {
        label: 'Too small to weigh',
        title: 'Mix more at a time',
        detail: `Rounds to ${formatGrams(0, 'tenths')}: ${error.ingredientNames.join(', ')}`,
      };
  }
}
