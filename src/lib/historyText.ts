import type { Formatter } from './formatter';
import type { HistoryDetails } from './history';
import { formatPan } from './pan';

export function getHistoryTitle(details: HistoryDetails): string {
  return details.kind === 'cost' ? details.sourceName : details.resultName;
}

export function describeHistoryDetails(details: HistoryDetails, formatter: Formatter): string {
  const { formatWeight, formatMultiplier, formatCount, formatCountedNoun, formatMoney } = formatter;
  switch (details.kind) {
    case 'scale':
      return `Scaled ${formatWeight(details.sourceMilligrams)} to ${formatWeight(details.resultMilligrams)}`;
    case 'yield': {
      const portionsText = `${formatCount(details.portionCount)} × ${formatWeight(details.portionMilligrams)}`;
      return `Yield plan for ${portionsText}, ×\u00a0${formatMultiplier(details.multiplier)}`;
    }
    case 'pan': {
      const pansText = `${formatPan(details.sourcePan, formatter)} to ${formatPan(details.targetPan, formatter)}`;
      return `From ${pansText}, ×\u00a0${formatMultiplier(details.multiplier)}`;
    }
    case 'cost': {
      const portionsText =
        details.portionCount === null
          ? 'the batch'
          : formatCountedNoun(details.portionCount, 'portion');
      const unpricedText =
        details.unpricedCount > 0 ? `, ${details.unpricedCount}\u00a0not\u00a0priced` : '';
      return `Cost ${formatMoney(details.batchCost)} for ${portionsText}${unpricedText}`;
    }
  }
}
