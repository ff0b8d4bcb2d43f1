import { MAX_TITLE_LENGTH } from './limits';

/** Letters and quotes that Unicode decomposition does not reduce to what people type in a search. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Counts Unicode code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Trims a name and replaces line breaks and control characters, which a paste can insert. */
export function normalizeName(text: string): string {
  return text.replace(/[\u0000-\u001f\u007f\u0085\u2028\u2029]+/g, ' ').trim();
}

/** Removes NUL characters, at which SQLite drivers truncate text. */
export function normalizeNote(text: string): string {
  return text.replace(/\u0000/g, '');
}

/** Returns user-facing text for a blank or overlong name, or undefined for a valid one. */
export function getNameError(text: string, maxLength: number): string | undefined {
  const length = countCharacters(normalizeName(text));
  if (length === 0) return 'Enter a name.';
  if (length > maxLength) return `Shorten the name to ${maxLength} characters. It has ${length}.`;
  return undefined;
}

/** Appends `suffix`, shortening `title` with an ellipsis so the result fits MAX_TITLE_LENGTH. */
export function appendTitleSuffix(title: string, suffix: string): string {
  const availableLength = MAX_TITLE_LENGTH - countCharacters(suffix);
  if (countCharacters(title) <= availableLength) return title + suffix;
  const shortenedTitle = [...title].slice(0, availableLength - 1).join('');
  return `${shortenedTitle.trimEnd()}…${suffix}`;
}

/**
 * Folds case, accents and spacing. The result is stored in `recipes.search_key`, so a change to
 * this function needs a migration.
 */
export function createSearchKey(text: string): string {
  const foldedText = normalizeName(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ');
  return [...foldedText].map((character) => SEARCH_REPLACEMENTS[character] ?? character).join('');
}
