import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RunPlan } from '@/lib/runPlan';
import { formatPortionsPerMix } from '@/lib/runText';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/Card';
import { FlexItem, JustifiedRow } from '@/ui/Flex';
import { Text } from '@/ui/Text';

export function MixTargetsCard({
  plan,
  portionCount,
}: {
  plan: RunPlan;
  portionCount: number;
}): ReactNode {
  const formatter = useFormatter();
  return (
    <Card variant="muted" style={styles.card}>
      <JustifiedRow>
        <Text role="heading" variant="label">
          In each mix
        </Text>
        <Text variant="label">{formatPortionsPerMix(portionCount, plan.mixCount, formatter)}</Text>
      </JustifiedRow>
      {plan.ingredients.map(({ name, targetMilligrams }, index) => (
        <JustifiedRow key={index} accessible>
          <FlexItem basis={100}>
            <Text variant="small">{name}</Text>
          </FlexItem>
          <Text variant="smallNumber">{formatter.formatWeight(targetMilligrams, 'tenths')}</Text>
        </JustifiedRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 3, paddingVertical: 12 } });
