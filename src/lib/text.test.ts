import { appendTitleSuffix, countCharacters, getNameError, normalizeName } from './text';

test('a pasted name loses its line breaks and outer spaces', () => {
  expect(normalizeName(' Rye\r\nbread\t')).toBe('Rye bread');
});

test('an emoji counts as one character toward a name limit', () => {
  expect(getNameError('🥐'.repeat(80), 80)).toBeUndefined();
});

test('a suffix shortens a title that would pass 80 characters', () => {
  const title = appendTitleSuffix('🥐'.repeat(80), ' × 2');
  expect(title).toBe(`${'🥐'.repeat(75)}… × 2`);
  expect(countCharacters(title)).toBe(80);
});
