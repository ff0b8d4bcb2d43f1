// The second tap of a double tap lands on whatever the first one revealed: a confirmation button,
// a checkbox of the next mix, the row that moved up. Every pressable drops such a tap here.

import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

type Tap = { controlKey: string; pageX: number; pageY: number; timeMs: number };

const DOUBLE_TAP_INTERVAL_MS = 450;
const DOUBLE_TAP_RADIUS = 24;

let previousTap: Tap | null = null;

function isUnintendedTap(tap: Tap): boolean {
  if (previousTap === null || previousTap.controlKey === tap.controlKey) return false;
  const distance = Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY);
  return (
    distance < DOUBLE_TAP_RADIUS &&
    Math.abs(tap.timeMs - previousTap.timeMs) < DOUBLE_TAP_INTERVAL_MS
  );
}

/** `label` is part of the control's identity, because a list reuses one instance for several rows. */
export function usePressGuard(
  onPress: () => void,
  label = '',
): (event?: GestureResponderEvent) => void {
  const controlKey = useId() + label;
  return (event) => {
    // An activation by a screen reader or a hardware keyboard has no position.
    if (event?.nativeEvent.pageX) {
      const { pageX, pageY, timestamp: timeMs = event.timeStamp } = event.nativeEvent;
      const tap = { controlKey, pageX, pageY, timeMs };
      if (isUnintendedTap(tap)) return;
      previousTap = tap;
    }
    onPress();
  };
}
