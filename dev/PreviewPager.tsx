import type { PagerProps } from '@/state/services';
import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';

const PAGER_STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
};
const PAGE_STYLE: CSSProperties = {
  display: 'flex',
  flex: '0 0 100%',
  minWidth: 0,
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};

/** Stands in for react-native-pager-view, which has no web build, with CSS scroll snapping. */
export function PreviewPager({
  pageCount,
  pageIndex,
  onPageChange,
  renderPage,
}: PagerProps): ReactNode {
  const pagerRef = useRef<HTMLDivElement>(null);
  const [swipeCount, setSwipeCount] = useState(0);

  useLayoutEffect(() => {
    pagerRef.current?.scrollTo({ left: pageIndex * pagerRef.current.clientWidth });
  }, [pageIndex, swipeCount]);

  function handleScrollEnd({ scrollLeft, clientWidth }: HTMLDivElement): void {
    const visibleIndex = Math.round(scrollLeft / clientWidth);
    if (clientWidth === 0 || visibleIndex === pageIndex) return;
    onPageChange(visibleIndex);
    setSwipeCount((count) => count + 1);
  }

  return (
    <div
      ref={pagerRef}
      style={PAGER_STYLE}
      onScrollEnd={(event) => handleScrollEnd(event.currentTarget)}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <div key={index} inert={index !== pageIndex} style={PAGE_STYLE}>
          {renderPage(index)}
        </div>
      ))}
    </div>
  );
}
