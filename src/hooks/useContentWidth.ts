import { useWindowDimensions } from 'react-native';

import { MAX_SCREEN_WIDTH, OUTLINE_WIDTH, SPACING } from '@/theme';

/** The width inside a full-width card that has `cardPadding` on both sides. */
export function useContentWidth(cardPadding: number = SPACING.cardPadding): number {
  const screenWidth = Math.min(useWindowDimensions().width, MAX_SCREEN_WIDTH);
  return screenWidth - 2 * (SPACING.screen + OUTLINE_WIDTH + cardPadding);
}
