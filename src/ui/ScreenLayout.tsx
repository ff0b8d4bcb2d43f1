import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SCREEN_WIDTH } from '@/theme';

import { TitleBar, type TitleBarProps } from './TitleBar';

type ScreenLayoutProps = TitleBarProps & { children: ReactNode };

/** The safe area and title bar of a screen. Its children do their own scrolling. */
export function ScreenLayout({ children, ...titleBarProps }: ScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: Math.max(insets.top, 12) }]}>
      <TitleBar {...titleBarProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: MAX_SCREEN_WIDTH, alignSelf: 'center' },
});
