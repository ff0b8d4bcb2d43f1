// Cleans one pasted line, and recognizes the lines that are not ingredients.

import { normalizeDigits } from 'numeric-quantity';

const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** Bullets, check marks, checkboxes, "1.", "1)" and keycap emoji. */
const LIST_MARKER_PATTERN =
  /^\s*(?:(?:[-–—*+•·◦▪●○‣▢☐□☑✓✔✅>]\ufe0f?|\[[ x]?\]|\d{1,2}\)|\d{1,2}\.(?!\d)|\d\ufe0f?\u20e3)\s*)+/i;
const EMPHASIS_PATTERN = /(\*\*?)([^\s*][^*]*)\1/g;
const BOLD_HEADING_PATTERN = /^\s*\*\*[^*\d]+\*\*\s*$/;

const STRUCTURAL_LINE_PATTERNS = [
  /^[\s|:;,"=_*•–—-]*$/, // |---|---|
  /^(?:```|sep=.$)/, // a code fence, or the first line of a spreadsheet export
  /^(?:#+\s.*|\D.*:|for the [^:]*|ingr[eé]dients?|zutaten)[\s;,|]*$/i, // For the dough:
  /^[\s|"]*(?:(?:grand |sub-?)?total[es]?|sum|summe|gesamt\w*|итого|всего)(?![a-zа-я])/i, // Total 1,680 g
  /^[\s|"]*(?:(?:dough|batch) weight|yields?|makes|serves)\b/i, // Makes 2 loaves
];

/** Leading tabs are kept, because they are the empty cells of a table row. */
export function removeFormatting(line: string): string {
  return normalizeDigits(line)
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[\uff01-\uff5e]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/\u00a0(?!\d)/g, ' ')
    .replace(EMPHASIS_PATTERN, '$2')
    .replace(LIST_MARKER_PATTERN, '');
}

/** True for a heading, a rule or a total. */
export function isStructuralLine(line: string): boolean {
  const text = removeFormatting(line).trim();
  return (
    BOLD_HEADING_PATTERN.test(line) ||
    STRUCTURAL_LINE_PATTERNS.some((pattern) => pattern.test(text))
  );
}
