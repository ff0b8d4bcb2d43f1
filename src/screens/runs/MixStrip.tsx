import { memo, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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

type MixStripProps = Pick<MixStripItemProps, 'ingredientCount' | 'onSelectMix'> &
  Pick<Run, 'addedCounts' | 'currentMixIndex'>;

/** One bowl for each mix. It scrolls to keep the current mix centered. */
export const MixStrip = memo(function MixStrip({
  addedCounts,
  ingredientCount,
  currentMixIndex,
  onSelectMix,
}: MixStripProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const stripWidth = useContentWidth(SELECTOR_PADDING);
  const numberWidth =
    estimateTextWidth(String(addedCounts.length)) * useTheme().textStyles.smallNumber.fontSize;
  const itemWidth = Math.max(
    numberWidth + BOWL_WIDTH + MIN_ITEM_PADDING,
    Math.min(stripWidth / addedCounts.length, MAX_ITEM_WIDTH),
  );
  const scrollOffset = Math.max(0, itemWidth * (currentMixIndex + 0.5) - stripWidth / 2);

  // The first frame has only the bowls near the current one. The rest follow in a background render.
  const renderDistance = useDeferredValue(Infinity, Math.ceil(stripWidth / itemWidth));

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
      {addedCounts.map((addedCount, mixIndex) =>
        Math.abs(mixIndex - currentMixIndex) > renderDistance ? (
          <View key={mixIndex} style={{ width: itemWidth }} />
        ) : (
          <MixStripItem
            key={mixIndex}
            mixIndex={mixIndex}
            addedCount={addedCount}
            ingredientCount={ingredientCount}
            isCurrent={mixIndex === currentMixIndex}
            width={itemWidth}
            onSelectMix={onSelectMix}
          />
        ),
      )}
    </ScrollView>
  );
});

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
