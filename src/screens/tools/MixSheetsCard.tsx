import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { openRun, openRunList } from '@/hooks/navigation';
import { useIsWindowNarrow } from '@/hooks/windowSize';
import { useLatestActiveRun } from '@/state/queries';
import { Bowl } from '@/ui/Bowl';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FlatPressable } from '@/ui/FlatPressable';
import { FlexItem, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const DESCRIPTION = 'Split a big batch into even mixes.';

export function MixSheetsCard(): ReactNode {
  const isNarrow = useIsWindowNarrow();
  const run = useLatestActiveRun();
  const action = run
    ? {
        label: `Resume ${run.name} · Mix\u00a0${run.currentMixIndex + 1}\u00a0of\u00a0${run.mixCount}`,
        onPress: () => openRun(run.id),
      }
    : { label: 'Open Mix Sheets', onPress: openRunList };
  return (
    <Card variant="primary">
      <FlatPressable aria-label={`Mix Sheets, ${DESCRIPTION}`} onPress={openRunList}>
        <Row>
          <FlexItem>
            <Row gap={4}>
              <Text variant="title" color="onPrimary">
                Mix Sheets
              </Text>
              <Icon glyph={ChevronRight} color="onPrimary" strokeWidth={2.8} />
            </Row>
            <Text variant="small" color="onPrimary">
              {DESCRIPTION}
            </Text>
          </FlexItem>
          {!isNarrow && <Bowl width={56} fillRatio={0.72} />}
        </Row>
      </FlatPressable>
      <Button layout="compact" variant="accent" {...action} />
    </Card>
  );
}
