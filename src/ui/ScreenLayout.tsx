import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SCREEN_WIDTH, SPACING } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { TitleBar, type TitleBarProps } from './TitleBar';

type ScreenLayoutProps = TitleBarProps & { floatingAction?: ButtonAction; children: ReactNode };

/** The safe area, title bar and floating button of a screen. Its children do their own scrolling. */
export function ScreenLayout({
  floatingAction,
  children,
  ...titleBarProps
}: ScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: Math.max(insets.top, 8) }]}>
      <TitleBar {...titleBarProps} />
      {children}
      {floatingAction && (
        <View style={styles.floatingButton}>
          <Button {...floatingAction} layout="rounded" variant="accent" icon={Plus} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: MAX_SCREEN_WIDTH, alignSelf: 'center' },
  floatingButton: { position: 'absolute', right: SPACING.screen, bottom: 16 },
});
