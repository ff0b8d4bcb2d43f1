// Finds the weights written in a line of prose, such as "450g" or "2 lb 2 oz".

import { findMassUnit, parsePastedWeight, type PastedWeight } from './pastedWeight';
import type { MassUnit } from './weight';

/** `start` and `end` are offsets into the line. */
export type WeightMention = PastedWeight & { start: number; end: number };

/** Captures a run of number characters and the word after it. */
const NUMBER_AND_WORD_PATTERN = /([\d¼-¾⅐-⅞][\d¼-¾⅐-⅞.,'’/⁄\s-]*)([a-zà-ÿа-я]*\.?)/gi;
/** Text that makes the next number the end of a range, a factor or a mantissa: "40 to", "2 x". */
const COMPOUND_PREFIX_PATTERN =
  /[\d¼-¾⅐-⅞](?:\s*(?:[-\u2010-\u2015−~x×*+±&/.,…]+|to|or|and|bis|oder|ou?|[aà]|или|до)\s*|e[-+]?)$/i;
/** A number without a unit that continues a weight, as in "1 kg 250" or "2 lb 4". */
const REMAINDER_PATTERN = /^\s*(?:[1-9¼-¾]|0\d\d)(?![\d.,]*\s*%)/;
const POUND_OUNCE_GAP_PATTERN = /^[\s,]*(?:and\s*)?$/i;

/** Reads a run of number characters, whose first numbers may belong to the name: "Water 2 50 g". */
function readMention(
  line: string,
  start: number,
  numberEnd: number,
  unit: MassUnit,
  locale: string,
): Omit<WeightMention, 'end'> {
  const prefix = line.slice(0, start);
  const numberText = line.slice(start, numberEnd).trimEnd();
  // In "Flour ,500 g" the comma may be a decimal mark or a misplaced separator.
  if (COMPOUND_PREFIX_PATTERN.test(prefix) || prefix.endsWith(' ,')) {
    return { unit, milligrams: null, start };
  }

  const wholeWeight = parsePastedWeight(numberText, unit, locale);
  const lastNumberOffset = numberText.lastIndexOf(' ') + 1;
  const followsName = /[^\s:=(–—-]\s*$/.test(prefix);
  const isMixedFraction = wholeWeight.milligrams !== null && /[/⁄¼-¾⅐-⅞]/.test(numberText);
  if (lastNumberOffset === 0 || !followsName || isMixedFraction) return { ...wholeWeight, start };
  if (wholeWeight.milligrams === null) {
    return readMention(line, start + lastNumberOffset, numberEnd, unit, locale);
  }
  // "Water 1 650 g" may be 1,650 g or the first water. "Flour 1 000 g" has only one reading.
  const isUnambiguous = numberText[lastNumberOffset] === '0';
  return { unit, milligrams: isUnambiguous ? wholeWeight.milligrams : null, start };
}

function mergePoundsAndOunces(line: string, mentions: readonly WeightMention[]): WeightMention[] {
  const mergedMentions: WeightMention[] = [];
  for (const mention of mentions) {
    const previous = mergedMentions[mergedMentions.length - 1];
    const followsPounds =
      previous?.unit === 'lb' &&
      POUND_OUNCE_GAP_PATTERN.test(line.slice(previous.end, mention.start));
    if (followsPounds && mention.unit === 'oz' && previous.milligrams && mention.milligrams) {
      previous.milligrams += mention.milligrams;
      previous.end = mention.end;
    } else {
      mergedMentions.push({ ...mention });
    }
  }
  return mergedMentions;
}

export function findWeightMentions(line: string, locale: string): WeightMention[] {
  const mentions: WeightMention[] = [];
  for (const match of line.matchAll(NUMBER_AND_WORD_PATTERN)) {
    const [matchedText, numberText = '', word = ''] = match;
    const unit = findMassUnit(word);
    if (unit === null) continue;
    // A mark belongs to the number in ".5 kg", and to the name in "Flour,500 g".
    const hasLeadingMark = /(?:^[.,]|[\s(:=-]\.)$/.test(line.slice(0, match.index));
    const start = hasLeadingMark ? match.index - 1 : match.index;
    const mention = readMention(line, start, match.index + numberText.length, unit, locale);
    mentions.push({ ...mention, end: match.index + matchedText.length });
  }
  return mergePoundsAndOunces(line, mentions).map((mention, index, mergedMentions) => {
    const textAfter = line.slice(mention.end, mergedMentions[index + 1]?.start);
    const hasRemainder = ['kg', 'lb'].includes(mention.unit) && REMAINDER_PATTERN.test(textAfter);
    return hasRemainder ? { ...mention, milligrams: null } : mention;
  });
}
