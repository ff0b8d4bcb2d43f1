// Reads one ingredient from a line of prose, with the amount first or last.

import { extractIngredientName, findVolumeRanges } from './ingredientName';
import {
  findMassUnit,
  NON_MASS_UNITS,
  resolveWeights,
  type PastedIngredient,
} from './pastedWeight';
import { findWeightMentions } from './weightMentions';

const BRACKETS_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;
const WORD_PATTERN = /[^\s\d¼-¾⅐-⅞.,;'’/⁄~≈=%()[\]-]+/g;
const AMOUNT_WORD_PATTERN = new RegExp(`^(?:${NON_MASS_UNITS}|about|approx|ca|total)$`, 'i');
/** A flour grade directly before another number, as in "T65 800 g" or "Type 550 - 500 g". */
const FLOUR_GRADE_PATTERN = /\b(?:[tw]|type? ?|tipo ?)\d+(?=[\s,/–-]+\d)/gi;

/** In these lines, the stated weight is only a part or a factor of the amount. */
const ARITHMETIC_PATTERNS = [
  /\b(?:each|apiece|per|je)\b|\/\s*kg\b/i, // 50 g each
  /(?:@|\sà)\s*[\d.,]+\s*(?:k?g|oz|lb)/i, // 3 eggs @ 50 g
  /^(?!1\s*\()[\d¼-¾⅐-⅞/ ]+\(/, // 2 (400 g) cans
  /(?:[\s(]x|×)\s*\d|^\d+\s*[x×]\s/i, // 50 g x 2
  /(?:\+|\splus)\s*[\d¼-¾⅐-⅞](?![^()]*\()/i, // 200 g + 2 tbsp
  /^(?:two|three|four|five|six|half an?)\s+[\d(]/i, // two 50 g eggs
];

const CONTAINER_PATTERN =
  /\b(?:(?:can|tin|bar|block|sachet|pack|packet|package|bag|jar|tub|carton|envelope|pot)s?|box(?:es)?|pkg|pck|dosen?)\b/i;
/** One whole container: "7 g sachet", "1 (14 oz) can" or "a sachet (7 g)", but not "1 397 g can". */
const SINGLE_CONTAINER_PATTERN = /^(?:[\d.,]+\s?(?:k?g|oz|ounce|lb)|(?:1|an?|one)\s+[(a-z])/i;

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
    .replace(BRACKETS_PATTERN, (text) => (isOnlyAmounts(text) ? text : maskText(text)))
    .replace(FLOUR_GRADE_PATTERN, maskText);
}

function needsArithmetic(line: string): boolean {
  const countsContainers = CONTAINER_PATTERN.test(line) && !SINGLE_CONTAINER_PATTERN.test(line);
  return countsContainers || ARITHMETIC_PATTERNS.some((pattern) => pattern.test(line));
}

export function parseProseLine(line: string, locale: string): PastedIngredient {
  const maskedLine = maskDescriptions(line);
  const mentions = findWeightMentions(maskedLine, locale);
  const milligrams = resolveWeights(mentions);
  const name = extractIngredientName(line, [...mentions, ...findVolumeRanges(maskedLine)]);
  if (milligrams === null || name === null || needsArithmetic(maskedLine)) {
    return { name: line, milligrams: null, isUnitAssumed: false };
  }
  return { name, milligrams, isUnitAssumed: false };
}
