import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/theme';

type VirtualListProps<Item> = FlashListProps<Item> & {
  /** Adds padding so that the last item scrolls clear of the screen's floating button. */
  hasFloatingButton?: boolean;
  /** The list scrolls to its start when this changes. */
  scrollResetKey?: string;
};

// With the default, a record saved to the top of the list would be inserted above the viewport.
const UNANCHORED_POSITION = { disabled: true };

export function VirtualList<Item>({
  hasFloatingButton = false,
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const { sizes } = useTheme();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      contentContainerStyle={{
        paddingHorizontal: SPACING.screen,
        paddingBottom: SPACING.cardGap + (hasFloatingButton ? sizes.button : 0),
      }}
      {...listProps}
    />
  );
}
