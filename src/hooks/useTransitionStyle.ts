import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme';

/** Animates changes of `transform` and `opacity`. With reduced motion, only `opacity` fades. */
export function useTransitionStyle(
  durationMs: number = DURATIONS_MS.transition,
): CSSTransitionProperties {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: isMotionReduced ? ['opacity'] : ['transform', 'opacity'],
    transitionDuration: isMotionReduced ? DURATIONS_MS.fade : durationMs,
    transitionTimingFunction: 'ease-out',
  };
}
