import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsWindowShort } from '@/hooks/windowSize';
import type { Run } from '@/lib/run';
import { formatPortionsPerMix } from '@/lib/runText';
import { useFormatter } from '@/state/settings';
import { SPACING } from '@/theme';
import { Card } from '@/ui/Card';

import { MixStepper } from './MixStepper';
import { MixStrip, SELECTOR_PADDING } from './MixStrip';

type MixSelectorProps = { run: Run; onSelectMix: (mixIndex: number) => void };

export function MixSelector({ run, onSelectMix }: MixSelectorProps): ReactNode {
  const formatter = useFormatter();
  const { currentMixIndex, mixCount } = run;

  // On a short window the full selector and the keyboard would leave no room for the focused field.
  const isWindowShort = useIsWindowShort();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCollapsed = isWindowShort && isKeyboardVisible;

  const portionsText = formatPortionsPerMix(run.portionCount, mixCount, formatter);

  return (
    <Card variant="primary" style={styles.card}>
      <MixStepper
        mixIndex={currentMixIndex}
        mixCount={mixCount}
        caption={isCollapsed ? null : portionsText}
        onSelectMix={onSelectMix}
      />
      {!isCollapsed && (
        <MixStrip
          addedCounts={run.addedCounts}
          ingredientCount={run.ingredients.length}
          currentMixIndex={currentMixIndex}
          onSelectMix={onSelectMix}
        />
      )}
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
