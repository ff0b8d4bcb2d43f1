// The design tokens. Components take every color, text style, radius and control size from here.

import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F6F0E3',
  surface: '#FFFDF7',
  surfaceMuted: '#ECE3D0',
  outline: '#1A2038',
  divider: '#DACFB8',
  inputBorder: '#8A8372',
  text: '#1A2038',
  textSecondary: '#53586D',
  primary: '#2B50C8',
  onPrimary: '#FFFDF7',
  primaryContainer: '#E0E7FC',
  accent: '#FFC94D',
  onAccent: '#1A2038',
  accentContainer: '#FFF1CC',
  /** The light counterpart of `onAccent`, for buttons on an accent card. */
  accentSurface: '#FFFDF7',
  success: '#1B7053',
  successContainer: '#E0F1E5',
  error: '#B3261E',
  errorContainer: '#FBE6E2',
  tabBarBackground: '#1A2038',
  tabBarInactiveTint: '#B4B8C8',
  scrim: 'rgba(18, 21, 31, 0.55)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#12151F',
  surface: '#1C2130',
  surfaceMuted: '#282E42',
  outline: '#424B68',
  divider: '#333A52',
  inputBorder: '#7A829E',
  text: '#F5EFE3',
  textSecondary: '#B4B8C8',
  primary: '#93ACFF',
  onPrimary: '#10183A',
  primaryContainer: '#252F55',
  accent: '#FFD271',
  onAccent: '#1A2038',
  accentContainer: '#383019',
  accentSurface: '#FFFDF7',
  success: '#74D3A8',
  successContainer: '#19332B',
  error: '#FF9C93',
  errorContainer: '#3D1F20',
  tabBarBackground: '#232939',
  tabBarInactiveTint: '#B4B8C8',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The same in both themes. Charts use them in this order, after `primary`. */
export const ILLUSTRATION_COLORS = {
  lightBlue: '#7FB8E6',
  yellow: '#FFC94D',
  orange: '#E8794A',
  green: '#4FA984',
  purple: '#B58AD1',
};

export const FONT_FAMILIES = {
  heading: 'BricolageGrotesque_700Bold',
  regular: 'NunitoSans_400Regular',
  bold: 'NunitoSans_700Bold',
  extraBold: 'NunitoSans_800ExtraBold',
  number: 'SpaceGrotesk_700Bold',
} as const;

type TextToken = {
  font: keyof typeof FONT_FAMILIES;
  size: number;
  lineHeight: number;
  letterSpacing?: number;
  /** Caps the text scale for styles that are already large. Defaults to MAX_TEXT_SCALE. */
  maxScale?: number;
};

const TEXT_TOKENS = {
  display: { font: 'heading', size: 36, lineHeight: 42, letterSpacing: -0.7, maxScale: 1.3 },
  title: { font: 'heading', size: 30, lineHeight: 35, letterSpacing: -0.6, maxScale: 1.3 },
  heading: { font: 'heading', size: 24, lineHeight: 28, letterSpacing: -0.4, maxScale: 1.4 },
  compactHeading: { font: 'heading', size: 20, lineHeight: 24, letterSpacing: -0.3, maxScale: 1.4 },
  subheading: { font: 'heading', size: 19, lineHeight: 23, maxScale: 1.7 },
  body: { font: 'regular', size: 17, lineHeight: 22 },
  bodyBold: { font: 'bold', size: 17, lineHeight: 22 },
  small: { font: 'regular', size: 15, lineHeight: 21 },
  smallBold: { font: 'bold', size: 15, lineHeight: 21 },
  caption: { font: 'regular', size: 14, lineHeight: 19 },
  captionBold: { font: 'bold', size: 14, lineHeight: 19 },
  button: { font: 'extraBold', size: 17, lineHeight: 22 },
  smallButton: { font: 'extraBold', size: 15, lineHeight: 20 },
  badge: { font: 'extraBold', size: 13.5, lineHeight: 18, maxScale: 1.7 },
  label: { font: 'extraBold', size: 12, lineHeight: 16, letterSpacing: 1.1, maxScale: 1.7 },
  tabLabel: { font: 'extraBold', size: 12, lineHeight: 16, maxScale: 1.3 },
  resultNumber: { font: 'number', size: 60, lineHeight: 64, maxScale: 1.15 },
  largeNumber: { font: 'number', size: 30, lineHeight: 34, maxScale: 1.5 },
  number: { font: 'number', size: 20, lineHeight: 26, letterSpacing: -0.3, maxScale: 1.6 },
  smallNumber: { font: 'number', size: 15, lineHeight: 20, letterSpacing: -0.2, maxScale: 1.7 },
} satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof TEXT_TOKENS;

export const SPACING = { screen: 20, cardGap: 14, cardPadding: 16, controlGap: 10 } as const;
export const RADII = { input: 14, button: 16, card: 24, result: 26, sheet: 30, full: 999 } as const;
export const OUTLINE_WIDTH = 2;
export const CONTROL_SHADOW_OFFSET = 3;
export const DURATIONS_MS = { pressIn: 90, pressOut: 160, transition: 220, fade: 120 } as const;
/** On a wider window, screens are centered at this width. */
export const MAX_SCREEN_WIDTH = 480;

const REGULAR_SIZES = { button: 54, input: 50, iconButton: 48, minimumTouch: 44 };
const LARGE_SIZES = { button: 64, input: 58, iconButton: 54, minimumTouch: 52 };
const LARGE_CONTROLS_TEXT_SCALE = 1.15;
const MAX_TEXT_SCALE = 2;

type ScaledTextStyle = TextStyle & { fontSize: number; lineHeight: number };

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  chartColors: string[];
  /** `boxShadow` values. Dark mode has none. */
  shadows: { control?: string; listCard?: string; resultCard?: string };
  sizes: typeof REGULAR_SIZES;
  /** The system font scale combined with large controls. Widths that hold text multiply by it. */
  textScale: number;
  textStyles: Record<TextVariant, ScaledTextStyle>;
};

function createTextStyle(token: TextToken, textScale: number): ScaledTextStyle {
  const scale = Math.min(textScale, token.maxScale ?? MAX_TEXT_SCALE);
  return {
    fontFamily: FONT_FAMILIES[token.font],
    fontSize: token.size * scale,
    lineHeight: Math.round(token.lineHeight * scale),
    letterSpacing: token.letterSpacing ?? 0,
    fontVariant: token.font === 'number' ? ['tabular-nums'] : undefined,
  };
}

type ThemeOptions = { isDark: boolean; hasLargeControls: boolean; fontScale: number };

export function createTheme({ isDark, hasLargeControls, fontScale }: ThemeOptions): Theme {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const controlScale = hasLargeControls ? LARGE_CONTROLS_TEXT_SCALE : 1;
  const textScale = Math.min(fontScale * controlScale, MAX_TEXT_SCALE);
  const lightShadows = {
    control: `${CONTROL_SHADOW_OFFSET}px ${CONTROL_SHADOW_OFFSET}px 0px ${colors.outline}`,
    listCard: '4px 4px 0px rgba(26, 32, 56, 0.15)',
    resultCard: `5px 5px 0px ${colors.outline}`,
  };
  return {
    isDark,
    colors,
    chartColors: [colors.primary, ...Object.values(ILLUSTRATION_COLORS)],
    shadows: isDark ? {} : lightShadows,
    sizes: hasLargeControls ? LARGE_SIZES : REGULAR_SIZES,
    textScale,
    textStyles: Object.fromEntries(
      Object.entries(TEXT_TOKENS).map(([name, token]) => [name, createTextStyle(token, textScale)]),
    ) as Theme['textStyles'],
  };
}
