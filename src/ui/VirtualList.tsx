import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/theme';

import { Button, type ButtonAction } from './Button';

type VirtualListProps<Item> = FlashListProps<Item> & {
  /** A button over the bottom corner. The last item scrolls clear of it. */
  floatingAction?: ButtonAction;
  /** The list scrolls to its start when this changes. */
  scrollResetKey?: string;
};

// With the default, a record saved to the top of the list would be inserted above the viewport.
const UNANCHORED_POSITION = { disabled: true };

export function VirtualList<Item>({
  floatingAction,
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const { sizes } = useTheme();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <>
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={UNANCHORED_POSITION}
        contentContainerStyle={{
          paddingHorizontal: SPACING.screen,
          paddingBottom: SPACING.cardGap + (floatingAction ? sizes.button : 0),
        }}
        {...listProps}
      />
      {floatingAction && (
        <View style={styles.floatingButton}>
          <Button {...floatingAction} layout="rounded" variant="accent" icon={Plus} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floatingButton: { position: 'absolute', right: SPACING.screen, bottom: 16 },
});
