// Finds the name in a line of prose by removing its amounts.

import { NON_MASS_UNITS } from './pastedWeight';

type TextRange = { start: number; end: number };

/** Stands for a removed amount. A private-use character, so it does not occur in a recipe. */
const MARKER = '\ue000';

/** Captures the character before the volume. "26 C" is a temperature and not 26 cups. */
const VOLUME_PATTERN = new RegExp(
  `(^|[\\s/(])(?!\\d\\d ?c\\b)[\\d¼-¾⅐-⅞](?:[\\d¼-¾⅐-⅞.,/⁄ &-]|and)*(?:${NON_MASS_UNITS})\\.?(?=$|[\\s/,;()])`,
  'gi',
);
const FILLER = '[\\s/,;=~≈.+]|about|approx|ca\\b|total|plus';
/** Brackets that hold nothing but amounts or a percentage: "(270 g)", "(100%)". */
const BRACKETED_AMOUNTS_PATTERN = new RegExp(
  `[([](?:${MARKER}|${FILLER})*(?:\\d[\\d.,]*\\s*%\\s*)?[)\\]]`,
  'gi',
);
/** An amount, its equivalents and a final percentage: "225g/8oz", "680 g 68%". */
const AMOUNT_GROUP_PATTERN = new RegExp(
  `${MARKER}(?:(?:${FILLER})*${MARKER})*(?:[\\s,;/=–—-]*\\d[\\d.,]*\\s*%$)?`,
  'i',
);
const OUTER_PUNCTUATION_PATTERN = /^[\s.,:;=/…–—-]+(?:of )?|[\s.,:;=/~…–—-]+$/g;

export function findVolumeRanges(line: string): TextRange[] {
  return [...line.matchAll(VOLUME_PATTERN)].map(({ 0: text, 1: boundary = '', index }) => ({
    start: index + boundary.length,
    end: index + text.length,
  }));
}

function markAmounts(line: string, amountRanges: readonly TextRange[]): string {
  const ranges = [...amountRanges].sort((first, second) => first.start - second.start);
  const textsBefore = ranges.map((range, index) => line.slice(ranges[index - 1]?.end, range.start));
  return [...textsBefore, line.slice(ranges[ranges.length - 1]?.end)].join(MARKER);
}

/** Returns null for a line with two ingredients, such as "500 g flour, 1 tsp salt". */
export function extractIngredientName(
  line: string,
  amountRanges: readonly TextRange[],
): string | null {
  const segments = markAmounts(line, amountRanges)
    .replace(BRACKETED_AMOUNTS_PATTERN, ' ')
    .split(AMOUNT_GROUP_PATTERN);
  const amountCount = segments.length - 1;
  const nameParts = segments
    .map((segment) => segment.replace(OUTER_PUNCTUATION_PATTERN, ''))
    .filter((part) => part !== '');
  if (amountCount > 1 && nameParts.length > 1) return null;
  return nameParts.join(' ').replace(/\s+/g, ' ').replace(/ ,/g, ',');
}
