import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWindowNarrow } from '@/hooks/windowSize';
import type { RunPlan } from '@/lib/runPlan';
import { formatPortionsPerMix } from '@/lib/runText';
import { useFormatter } from '@/state/settings';
import { Card } from '@/ui/Card';
import { FlexItem, JustifiedRow, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';

const MAX_COLUMN_CHARACTER_COUNT = 18;

export function MixTargetsCard({
  plan,
  portionCount,
}: {
  plan: RunPlan;
  portionCount: number;
}): ReactNode {
  const formatter = useFormatter();
  const weightTexts = plan.ingredients.map((item) =>
    formatter.formatWeight(item.targetMilligrams, 'tenths'),
  );
  const hasTwoColumns =
    !useIsWindowNarrow() &&
    plan.ingredients.every(
      ({ name }, index) => `${name}${weightTexts[index]}`.length <= MAX_COLUMN_CHARACTER_COUNT,
    );
  return (
    <Card variant="muted" style={styles.card}>
      <JustifiedRow>
        <Text role="heading" variant="label">
          In each mix
        </Text>
        <Text variant="label">{formatPortionsPerMix(portionCount, plan.mixCount, formatter)}</Text>
      </JustifiedRow>
      <JustifiedRow>
        {plan.ingredients.map(({ name }, index) => (
          <Row
            key={index}
            accessible
            gap={6}
            style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}
          >
            <FlexItem>
              <Text variant="small">{name}</Text>
            </FlexItem>
            <Text variant="smallNumber">{weightTexts[index]}</Text>
          </Row>
        ))}
      </JustifiedRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3, paddingVertical: 12 },
  halfWidth: { width: '47%' },
  fullWidth: { width: '100%' },
});
