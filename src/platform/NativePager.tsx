import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '@/state/services';

/** Makes react-native-pager-view, which keeps its own page index, a controlled component. */
export function NativePager({
  pageCount,
  pageIndex,
  onPageChange,
  renderPage,
}: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const [swipeCount, setSwipeCount] = useState(0);
  const nativeIndexRef = useRef(pageIndex);
  // The native view also emits `pageSelected` for pages requested here. Reporting a late one as a
  // swipe would undo a newer request.
  const requestedIndexesRef = useRef<number[]>([]);

  useEffect(() => {
    if (nativeIndexRef.current === pageIndex) return;
    nativeIndexRef.current = pageIndex;
    requestedIndexesRef.current.push(pageIndex);
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex, swipeCount]);

  function handlePageSelected(selectedIndex: number): void {
    const requestIndex = requestedIndexesRef.current.indexOf(selectedIndex);
    if (requestIndex !== -1) {
      requestedIndexesRef.current.splice(0, requestIndex + 1);
    } else if (selectedIndex !== nativeIndexRef.current) {
      nativeIndexRef.current = selectedIndex;
      requestedIndexesRef.current = [];
      onPageChange(selectedIndex);
      setSwipeCount((count) => count + 1);
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      style={styles.fill}
      initialPage={initialPageIndex}
      onPageSelected={(event) => handlePageSelected(event.nativeEvent.position)}
      onPageScrollStateChanged={(event) => {
        if (event.nativeEvent.pageScrollState === 'dragging') requestedIndexesRef.current = [];
      }}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} collapsable={false}>
          {renderPage(index)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
