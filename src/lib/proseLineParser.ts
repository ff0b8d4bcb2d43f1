// Reads one ingredient from a line of prose, with the amount first or last.

import {
  findMassUnit,
  NON_MASS_UNITS,
  resolveWeights,
  type PastedIngredient,
} from './pastedWeight';
import { findWeightMentions, type WeightMention } from './weightMentions';

const PARENTHESES_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;
const WORD_PATTERN = /[^\s\d¼-¾⅐-⅞.,;'’/⁄~≈=%()[\]-]+/g;
const AMOUNT_WORD_PATTERN = new RegExp(`^(?:${NON_MASS_UNITS}|about|approx|ca|total)$`, 'i');
/** A flour grade directly before another number, as in "T65 800 g" or "Type 550 - 500 g". */
const FLOUR_GRADE_PATTERN = /\b(?:[tw]|type? ?|tipo ?)\d+(?=[\s,–-]+\d)/gi;
/** Amounts that need arithmetic: "50 g each", "2 (400 g) cans", "50 g x 2", "200 g + 2 tbsp". */
const ARITHMETIC_PATTERN =
  /\b(?:each|apiece|per|je)\b|^\d+\s*\(|(?:[\s(]x|[×+@]|\splus)\s*\d|^\d+\s*[x×]\s|\/\s*kg\b/i;
const VOLUME_PATTERN = new RegExp(
  `(?:^|[\\s/(])[\\d¼-¾⅐-⅞][\\d¼-¾⅐-⅞.,/⁄ -]*(?:${NON_MASS_UNITS})\\.?(?=$|[\\s/,()])`,
  'gi',
);

/** Replaces `text` with a placeholder of the same length, so offsets into the line stay valid. */
function maskText(text: string): string {
  return '_'.repeat(text.length);
}

function isOnlyAmounts(text: string): boolean {
  const words = text.match(WORD_PATTERN) ?? [];
  return words.every((word) => findMassUnit(word) !== null || AMOUNT_WORD_PATTERN.test(word));
}

/** Hides numbers that describe the ingredient: flour grades and remarks such as "(or 4 g dry)". */
function maskDescriptions(line: string): string {
  return line
    .replace(PARENTHESES_PATTERN, (text) => (isOnlyAmounts(text) ? text : maskText(text)))
    .replace(FLOUR_GRADE_PATTERN, maskText);
}

function extractName(line: string, mentions: readonly WeightMention[]): string {
  const textsBefore = mentions.map((mention, index) =>
    line.slice(mentions[index - 1]?.end ?? 0, mention.start),
  );
  const textAfter = line.slice(mentions[mentions.length - 1]?.end);
  const isPercentColumn = /^[\s,;/=–—-]*[\d.,]+\s*%$/.test(textAfter);
  return [...textsBefore, isPercentColumn ? '' : textAfter]
    .join(' ')
    .replace(VOLUME_PATTERN, (text) => (text.startsWith('(') ? '(' : ' '))
    .replace(/[([](?:[\s/,;~≈.]|about|approx|ca|total)*(?:\d[\d.,]*\s*%\s*)?[)\]]/gi, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s.,:;=/…–—-]+(?:of )?|[\s.,:;=/~…–—-]+$/g, '')
    .replace(/ ,/g, ',');
}

export function parseProseLine(line: string, locale: string): PastedIngredient {
  const maskedLine = maskDescriptions(line);
  const mentions = findWeightMentions(maskedLine, locale);
  const milligrams = ARITHMETIC_PATTERN.test(maskedLine) ? null : resolveWeights(mentions);
  const name = milligrams === null ? line : extractName(line, mentions);
  return { name, milligrams, isUnitAssumed: false };
}
