import { useWindowDimensions } from 'react-native';

import { useTheme } from './useTheme';

/** A title bar, a result card, one field and a keyboard need this height at a text scale of 1. */
const MIN_REGULAR_WINDOW_HEIGHT = 640;

export function useIsWindowShort(): boolean {
  return useWindowDimensions().height / useTheme().textScale < MIN_REGULAR_WINDOW_HEIGHT;
}
