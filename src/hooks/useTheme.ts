import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { createTheme, type Theme } from '@/theme';

export const ThemeContext = createContext<Theme>(
  createTheme({ isDark: false, hasLargeControls: false, fontScale: 1 }),
);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
