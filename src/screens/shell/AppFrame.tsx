import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import {
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useBundledFonts } from '@/hooks/useBundledFonts';
import { ThemeContext } from '@/hooks/useTheme';
import { useServices } from '@/state/services';
import { useUserSettings } from '@/state/settings';
import { SnackbarProvider } from '@/state/snackbar';
import { createTheme, type Theme } from '@/theme';
import { KeyboardBarProvider } from '@/ui/KeyboardBar';
import { OverlayProvider } from '@/ui/Overlay';

import { SnackbarHost } from './SnackbarHost';

function useResolvedTheme(): Theme {
  const { subscribeToFontScale, getFontScale } = useServices();
  const { appearance, hasLargeControls } = useUserSettings();
  const systemScheme = useColorScheme();
  const fontScale = useSyncExternalStore(subscribeToFontScale, getFontScale);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return useMemo(
    () => createTheme({ isDark, hasLargeControls, fontScale }),
    [isDark, hasLargeControls, fontScale],
  );
}

/** Everything that a screen needs except the database, so the error screen can use it too. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const theme = useResolvedTheme();
  const areFontsReady = useBundledFonts();
  const { background } = theme.colors;
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: theme.isDark, colors: { ...DefaultTheme.colors, background } }),
    [theme.isDark, background],
  );

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ThemeContext value={theme}>
        <KeyboardProvider>
          <SnackbarProvider>
            <KeyboardBarProvider>
              <OverlayProvider>
                <NavigationThemeProvider value={navigationTheme}>
                  {areFontsReady && children}
                </NavigationThemeProvider>
              </OverlayProvider>
            </KeyboardBarProvider>
            <SnackbarHost />
          </SnackbarProvider>
        </KeyboardProvider>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
