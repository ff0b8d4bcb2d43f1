import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScreenBodyRef } from '@/ui/ScreenBody';

type MixAutoScroll = {
  bodyRef: RefObject<ScreenBodyRef | null>;
  /** The row that takes `scrollToResumeRow` as its `onLayout`. */
  resumeIndex: number;
  scrollToResumeRow: (event: LayoutChangeEvent) => void;
};

/** Earlier rows are in view without scrolling. */
const MIN_RESUME_SCROLL_INDEX = 3;
/** Leaves the last ticked row in view. */
const RESUME_SCROLL_MARGIN = 86;

/**
 * Opens a partly ticked mix at its first unticked row, and scrolls to the next step after the last
 * tick. `nextIngredientIndex` is -1 for a finished mix.
 */
export function useMixAutoScroll(nextIngredientIndex: number): MixAutoScroll {
  const bodyRef = useRef<ScreenBodyRef>(null);
  const isMotionReduced = useReducedMotion();

  const isFinished = nextIngredientIndex === -1;
  const wasFinishedRef = useRef(isFinished);
  useEffect(() => {
    if (isFinished && !wasFinishedRef.current) {
      requestAnimationFrame(() => bodyRef.current?.scrollToEnd({ animated: !isMotionReduced }));
    }
    wasFinishedRef.current = isFinished;
  }, [isFinished, isMotionReduced]);

  const [resumeIndex] = useState(nextIngredientIndex);
  const needsScrollRef = useRef(resumeIndex >= MIN_RESUME_SCROLL_INDEX);
  const scrollToResumeRow = useCallback((event: LayoutChangeEvent) => {
    if (!needsScrollRef.current) return;
    needsScrollRef.current = false;
    const y = event.nativeEvent.layout.y - RESUME_SCROLL_MARGIN;
    requestAnimationFrame(() => bodyRef.current?.scrollTo({ y, animated: false }));
  }, []);

  return { bodyRef, resumeIndex, scrollToResumeRow };
}
