import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme';

const KEYFRAMES = {
  fade: { from: { opacity: 0 } },
  slide: { from: { opacity: 0, transform: [{ translateY: 80 }] } },
  zoom: { from: { opacity: 0, transform: [{ scale: 0.85 }] } },
};

/** Animates a view when it mounts. With reduced motion, every effect is a short fade. */
export function useEntranceStyle(effect: keyof typeof KEYFRAMES): CSSAnimationProperties {
  const isMotionReduced = useReducedMotion();
  return {
    animationName: KEYFRAMES[isMotionReduced ? 'fade' : effect],
    animationDuration: isMotionReduced ? DURATIONS_MS.fade : DURATIONS_MS.transition,
    animationTimingFunction: 'ease-out',
  };
}
