import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useContentWidth } from '@/hooks/useContentWidth';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import type { Run } from '@/lib/run';
import { selectStyles } from '@/lib/selectStyles';
import { estimateTextWidth } from '@/lib/textWidth';
import { OUTLINE_WIDTH, RADII } from '@/theme';
import { Bowl } from '@/ui/Bowl';
import { FlatPressable } from '@/ui/FlatPressable';
import { Text } from '@/ui/Text';

export const SELECTOR_PADDING = 12;
const BOWL_WIDTH = 28;
const MIN_ITEM_PADDING = 20;
const MAX_ITEM_WIDTH = 76;

type MixStripItemProps = {
  mixIndex: number;
  addedCount: number;
  ingredientCount: number;
  isCurrent: boolean;
  width: number;
  onSelectMix: (mixIndex: number) => void;
};

const MixStripItem = memo(function MixStripItem({
  mixIndex,
  addedCount,
  ingredientCount,
  isCurrent,
  width,
  onSelectMix,
}: MixStripItemProps): ReactNode {
  const styles = useStyles();
  return (
    <FlatPressable
      role="tab"
      aria-label={`Mix ${mixIndex + 1}, ${addedCount} of ${ingredientCount} added`}
      aria-selected={isCurrent}
      onPress={() => onSelectMix(mixIndex)}
      style={[selectStyles(styles, 'item', { currentItem: isCurrent }), { width }]}
    >
      <Text variant="smallNumber" color="onPrimary">
        {mixIndex + 1}
      </Text>
      <Bowl width={BOWL_WIDTH} fillRatio={addedCount / ingredientCount} isAnimated={isCurrent} />
    </FlatPressable>
  );
});

/** One bowl for each mix. It scrolls to keep the current mix centered. */
export function MixStrip({
  run,
  onSelectMix,
}: {
  run: Run;
  onSelectMix: (mixIndex: number) => void;
}): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const stripWidth = useContentWidth(SELECTOR_PADDING);
  const numberWidth =
    estimateTextWidth(String(run.mixCount)) * useTheme().textStyles.smallNumber.fontSize;
  const itemWidth = Math.max(
    numberWidth + BOWL_WIDTH + MIN_ITEM_PADDING,
    Math.min(stripWidth / run.mixCount, MAX_ITEM_WIDTH),
  );
  const scrollOffset = Math.max(0, itemWidth * (run.currentMixIndex + 0.5) - stripWidth / 2);

  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label="Mixes"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false })
      }
    >
      {run.addedCounts.map((addedCount, mixIndex) => (
        <MixStripItem
          key={mixIndex}
          mixIndex={mixIndex}
          addedCount={addedCount}
          ingredientCount={run.ingredients.length}
          isCurrent={mixIndex === run.currentMixIndex}
          width={itemWidth}
          onSelectMix={onSelectMix}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center' },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.primary,
    borderRadius: RADII.input,
  },
  currentItem: { borderColor: colors.onPrimary },
}));
