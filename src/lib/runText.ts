// Text about a run that the screens and the shared sheet have in common.

import type { Formatter } from './formatter';
import type { Run } from './run';
import { sumNumbers } from './weight';

/** "12/40": ticks over ingredients × mixes. */
export function formatProgress(run: Run): string {
  return `${sumNumbers(run.addedCounts)}/${run.ingredients.length * run.mixCount}`;
}

/** "15 portions", or "about 16.7 portions" when the portions do not divide evenly. */
export function formatPortionsPerMix(
  portionCount: number,
  mixCount: number,
  formatter: Formatter,
): string {
  const portionsPerMix = portionCount / mixCount;
  if (Number.isInteger(portionsPerMix)) {
    return formatter.formatCountedNoun(portionsPerMix, 'portion');
  }
  return `about ${formatter.formatNumber(portionsPerMix, 1, 1)} portions`;
}

export function formatMixCount(mixCount: number, formatter: Formatter): string {
  return formatter.formatCountedNoun(mixCount, 'mix', 'mixes');
}

/** The signed difference from the target: "+0.7 g", "−1.2 g" or "±0.0 g". */
export function formatDifference(
  actualMilligrams: number,
  targetMilligrams: number,
  formatter: Formatter,
): string {
  const difference = actualMilligrams - targetMilligrams;
  const magnitudeText = formatter.formatGrams(Math.abs(difference), 'tenths');
  if (difference === 0) return `±${magnitudeText}`;
  return `${difference > 0 ? '+' : '−'}${magnitudeText}`;
}

/** "714.3 g", or "714.3 g (25.20 oz)". Grams lead because actual weights are entered in grams. */
export function formatSheetWeight(milligrams: number, formatter: Formatter): string {
  const gramText = formatter.formatGrams(milligrams, 'tenths');
  const ounceText = formatter.formatOptionalOunces(milligrams);
  return ounceText === null ? gramText : `${gramText} (${ounceText})`;
}
