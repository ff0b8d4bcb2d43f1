import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calculateCosts } from '@/lib/cost';
import type { Recipe } from '@/lib/recipe';
import { useFormatter } from '@/state/settings';
import { FittedNumber } from '@/ui/FittedNumber';
import { ResultCard, ResultPromptCard } from '@/ui/ResultCard';
import { Text } from '@/ui/Text';

const CARD_LABEL = 'Batch cost';

function PortionCost({ cost, width }: { cost: number; width: number }): ReactNode {
  // A third decimal below 1 keeps the cost of a small roll meaningful.
  const value = useFormatter().formatNumber(cost, 2, cost < 1 ? 3 : 2);
  return (
    <View style={{ width, alignItems: 'flex-end' }}>
      <Text variant="label" color="onPrimary" align="right">
        Per portion
      </Text>
      <FittedNumber variant="largeNumber" color="onPrimary" maxWidth={width} parts={[{ value }]} />
    </View>
  );
}

export function CostResultCard({
  recipe,
  portionCount,
}: {
  recipe: Recipe | null;
  portionCount: number | null;
}): ReactNode {
  const { formatMoney } = useFormatter();
  if (!recipe) return <ResultPromptCard label={CARD_LABEL} prompt="Choose a recipe to cost" />;
  const { batchCost, unpricedCount } = calculateCosts(recipe.ingredients);
  if (batchCost === null) {
    return (
      <ResultPromptCard label={CARD_LABEL} prompt="This recipe is not priced. Add a price below." />
    );
  }
  return (
    <ResultCard
      label={CARD_LABEL}
      parts={[{ value: formatMoney(batchCost) }]}
      badge={
        unpricedCount > 0 ? `Leaves out ${unpricedCount} not priced` : 'Every ingredient priced'
      }
      renderAside={
        portionCount === null
          ? undefined
          : (width) => <PortionCost cost={batchCost / portionCount} width={width} />
      }
    />
  );
}
