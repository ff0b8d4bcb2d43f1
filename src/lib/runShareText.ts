// The full sheet as plain text. Chat apps use proportional fonts, so nothing is aligned in columns.

import type { Formatter } from './formatter';
import { sumTargetMilligrams, type Mix, type MixItem, type Run } from './run';
import {
  formatDifference,
  formatMixCount,
  formatPortionsPerMix,
  formatProgress,
  formatSheetWeight,
} from './runText';
import { calculateRunTotals } from './runTotals';

function formatPlanLines(run: Run, formatter: Formatter): string[] {
  const { formatCountedNoun, formatGrams } = formatter;
  const portionsText = `${formatCountedNoun(run.portionCount, 'portion')} × ${formatGrams(run.portionMilligrams)}`;
  const portionsPerMixText = formatPortionsPerMix(run.portionCount, run.mixCount, formatter);
  return [
    run.name,
    `${portionsText} = ${formatGrams(run.totalMilligrams)} unbaked weight`,
    `${formatMixCount(run.mixCount, formatter)} of ${portionsPerMixText}`,
    `Mix capacity: ${formatGrams(run.capacityMilligrams)}`,
    `${formatProgress(run)} added`,
  ];
}

function formatTotalLines(run: Run, mixes: readonly Mix[], formatter: Formatter): string[] {
  const ingredientLines = calculateRunTotals(run.ingredients, mixes).map((total) => {
    const totalText = formatSheetWeight(total.totalMilligrams, formatter);
    const remainingText = formatSheetWeight(total.remainingMilligrams, formatter);
    return `${total.name}: ${totalText}, ${remainingText} still to add`;
  });
  return ['Run totals', ...ingredientLines];
}

type Target = { text: string; milligrams: number };

function formatItemLine(target: Target, item: MixItem | undefined, formatter: Formatter): string {
  const line = `${item?.addedAt ? '[x]' : '[ ]'} ${target.text}`;
  const actualMilligrams = item?.actualMilligrams ?? null;
  if (actualMilligrams === null) return line;
  const differenceText = formatDifference(actualMilligrams, target.milligrams, formatter);
  return `${line}, actual ${formatter.formatGrams(actualMilligrams, 'tenths')} (${differenceText})`;
}

export function formatRunShareText(run: Run, mixes: readonly Mix[], formatter: Formatter): string {
  const sumText = formatSheetWeight(sumTargetMilligrams(run.ingredients), formatter);
  const targets = run.ingredients.map(({ name, targetMilligrams }) => ({
    text: `${name}: ${formatSheetWeight(targetMilligrams, formatter)}`,
    milligrams: targetMilligrams,
  }));
  const mixSections = mixes.map((mix, mixIndex) => [
    `Mix ${mixIndex + 1} of ${run.mixCount}`,
    ...targets.map((target, index) => formatItemLine(target, mix.items[index], formatter)),
    `Mix unbaked weight: ${sumText}`,
    ...(mix.note.trim() === '' ? [] : [`Notes: ${mix.note.trim()}`]),
  ]);
  const sections = [
    formatPlanLines(run, formatter),
    formatTotalLines(run, mixes, formatter),
    ...mixSections,
  ];
  return sections.map((lines) => lines.join('\n')).join('\n\n');
}
