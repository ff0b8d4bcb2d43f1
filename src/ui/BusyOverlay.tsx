import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/theme';

import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Blocks input during a long task. The native indicator keeps turning while JavaScript is busy. */
export function BusyOverlay({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <Overlay>
      <View style={styles.scrim}>
        <Card style={styles.card}>
          <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
          <Text variant="subheading" align="center">
            {label}
          </Text>
        </Card>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.screen,
    backgroundColor: colors.scrim,
  },
  card: { padding: 28, gap: SPACING.cardGap },
}));
