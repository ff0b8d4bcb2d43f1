import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsWindowShort } from '@/hooks/windowSize';
import type { Run } from '@/lib/run';
import { formatPortionsPerMix } from '@/lib/runText';
import { useFormatter } from '@/state/settings';
import { SPACING } from '@/theme';
import { Card } from '@/ui/Card';
import { FlexItem, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import { MixStrip, SELECTOR_PADDING } from './MixStrip';

type MixSelectorProps = { run: Run; onSelectMix: (mixIndex: number) => void };

export function MixSelector({ run, onSelectMix }: MixSelectorProps): ReactNode {
  const formatter = useFormatter();
  const { currentMixIndex, mixCount } = run;
  const title = `Mix ${currentMixIndex + 1} of ${mixCount}`;
  useAnnouncement(title);

  // On a short window the full selector and the keyboard would leave no room for the focused field.
  const isWindowShort = useIsWindowShort();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCollapsed = isWindowShort && isKeyboardVisible;

  return (
    <Card variant="primary" style={styles.card}>
      <Row gap={4}>
        <IconButton
          label="Previous mix"
          icon={ChevronLeft}
          isDisabled={currentMixIndex === 0}
          onPress={() => onSelectMix(currentMixIndex - 1)}
        />
        <FlexItem>
          <Text
            role="heading"
            variant={isWindowShort ? 'heading' : 'title'}
            color="onPrimary"
            align="center"
          >
            {title}
          </Text>
          {!isCollapsed && (
            <Text variant="caption" color="onPrimary" align="center">
              {formatPortionsPerMix(run.portionCount, mixCount, formatter)}
              {run.addedCounts[currentMixIndex] === run.ingredients.length && ' · all added'}
            </Text>
          )}
        </FlexItem>
        <IconButton
          label="Next mix"
          icon={ChevronRight}
          isDisabled={currentMixIndex === mixCount - 1}
          onPress={() => onSelectMix(currentMixIndex + 1)}
        />
      </Row>
      {!isCollapsed && <MixStrip run={run} onSelectMix={onSelectMix} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.screen,
    marginBottom: SPACING.cardGap,
    padding: SELECTOR_PADDING,
    paddingTop: 10,
    paddingBottom: 8,
    gap: 5,
  },
});
