import { createTheme, type ColorName } from './theme';

const TEXT_BACKGROUNDS: Partial<Record<ColorName, ColorName[]>> = {
  text: ['background', 'surface', 'surfaceMuted', 'accentContainer', 'errorContainer'],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'accentContainer'],
  primary: ['background', 'surface', 'surfaceMuted', 'primaryContainer'],
  onPrimary: ['primary'],
  onAccent: ['accent', 'accentSurface'],
  surface: ['text', 'error', 'success'],
  success: ['successContainer'],
  error: ['background', 'surface', 'errorContainer', 'accentContainer'],
  accent: ['tabBarBackground'],
  tabBarInactiveTint: ['tabBarBackground'],
};

const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([foreground, backgrounds]) =>
  backgrounds.map((background) => [foreground as ColorName, background] as const),
);

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const { colors } = createTheme({
    isDark: scheme === 'dark',
    hasLargeControls: false,
    fontScale: 1,
  });

  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'] as const)(
    'inputBorder on %s has a contrast of at least 3',
    (background) => {
      expect(calculateContrast(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
