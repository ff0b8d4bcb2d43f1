// Both thresholds are in points at a text scale of 1, so larger text makes a window count as smaller.

import { useWindowDimensions } from 'react-native';

import { useTheme } from './useTheme';

/** The height of a title bar, a result card, one field and a keyboard. */
const MIN_REGULAR_HEIGHT = 640;
/** The width of a row with a name, a weight and a percentage. */
const MIN_REGULAR_WIDTH = 360;

export function useIsWindowShort(): boolean {
  return useWindowDimensions().height / useTheme().textScale < MIN_REGULAR_HEIGHT;
}

export function useIsWindowNarrow(): boolean {
  return useWindowDimensions().width / useTheme().textScale < MIN_REGULAR_WIDTH;
}
