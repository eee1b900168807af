import {
  filterByName,
  findByName,
  findNameError,
  getInitial,
  normalizeName,
} from '.';

test.each([
  ['spaces and tabs', '  Ana \t María ', 'Ana María'],
  ['a no-break space', 'Ana\u00a0María', 'Ana María'],
  ['direction marks from a chat', '\u2068Ana\u2069\u200e', 'Ana'],
  ['a combining accent', 'Ine\u0301s', 'Inés'],
])('normalizeName cleans %s', (_name, text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

test.each([
  ['one letter', 'A', null],
  ['30 letters', 'a'.repeat(30), null],
  ['30 family emoji', '👨‍👩‍👧‍👦'.repeat(30), null],
  ['30 Devanagari syllables', 'नि'.repeat(30), null],
  ['31 letters', 'a'.repeat(31), 'tooLong'],
  [
    'one letter with a thousand accents',
    `x${'\u0301'.repeat(1000)}`,
    'tooLong',
  ],
  ['spaces', '   ', 'empty'],
  ['invisible characters', '\u200b\u200d', 'empty'],
])('findNameError for %s', (_name, text, expectedError) => {
  expect(findNameError(text)).toBe(expectedError);
});

test('findByName ignores case and outer spaces', () => {
  expect(findByName([{name: 'Ana'}], 'ana ')).toEqual({name: 'Ana'});
});

test('filterByName ignores accents', () => {
  expect(filterByName([{name: 'Inés'}, {name: 'Tom'}], 'ines')).toEqual([
    {name: 'Inés'},
  ]);
});

test('getInitial keeps a whole emoji', () => {
  expect(getInitial('🇪🇸 Ana')).toBe('🇪🇸');
});
