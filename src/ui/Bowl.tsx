import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/useTheme';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';

type BowlProps = {
  width: number;
  /** From 0 for empty to 1 for full. */
  fillRatio: number;
  isAnimated?: boolean;
};

/** A mixing bowl for use on a primary card. */
export const Bowl = memo(function Bowl({
  width,
  fillRatio,
  isAnimated = false,
}: BowlProps): ReactNode {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle();
  const strokeWidth = Math.max(2, Math.round(width / 18));
  const height = Math.round(width * 0.58);
  const emptyHeight = (height - 2 * strokeWidth) * (1 - fillRatio);
  const fillStyle = [styles.fill, { transform: [{ translateY: emptyHeight }] }];
  return (
    <View aria-hidden style={styles.container}>
      <View
        style={[
          styles.bowl,
          {
            width,
            height,
            borderWidth: strokeWidth,
            borderBottomLeftRadius: width / 2,
            borderBottomRightRadius: width / 2,
          },
        ]}
      >
        {isAnimated ? (
          <Animated.View style={[fillStyle, transitionStyle]} />
        ) : (
          <View style={fillStyle} />
        )}
      </View>
      <View style={[styles.base, { width: width * 0.42, height: strokeWidth }]} />
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  container: { alignItems: 'center', gap: 2 },
  bowl: { overflow: 'hidden', borderColor: colors.onPrimary, borderRadius: 2 },
  fill: { flex: 1, backgroundColor: colors.accent },
  base: { borderRadius: 2, backgroundColor: colors.onPrimary },
}));
