import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme';

/** A native stack whose screens draw their own title bar. */
export function ScreenStack({ children }: PropsWithChildren): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // iOS 26 starts the back swipe anywhere by default, which competes with the mix pager.
        fullScreenGestureEnabled: false,
        ...(isMotionReduced && { animation: 'fade', animationDuration: DURATIONS_MS.fade }),
      }}
    >
      {children}
    </Stack>
  );
}
