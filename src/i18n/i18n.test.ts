import {getScoreboard} from 'features/scoring';
import {
  buildPadelSetup,
  buildPickleballSetup,
  expandLoveGames,
  playRallies,
} from 'test/builders/matches';

import {
  formatClock,
  formatDistance,
  formatSpokenScore,
  resolveLocale,
  setLocale,
  translate,
} from '.';
import {en} from './en';
import {es} from './es';

const ENGLISH = {language: 'en', languageTag: 'en-GB'};
const SPANISH = {language: 'es', languageTag: 'es-ES'};

function listPlaceholders(node, path = '') {
  if (typeof node !== 'string') {
    return Object.entries(node).flatMap(([key, child]) =>
      listPlaceholders(child, `${path}.${key}`),
    );
  }
  return [...new Set(node.match(/%\{\w+\}/g))].map(
    placeholder => `${path} ${placeholder}`,
  );
}

beforeEach(() => setLocale(ENGLISH));

test('both catalogues use the same placeholders', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});

test('a name that looks like a placeholder stays text', () => {
  expect(translate('match.pair', {first: '%{second} $&', second: 'Leo'})).toBe(
    '%{second} $& & Leo',
  );
});

test.each([
  ['device', ['ca-ES', 'es-ES', 'en-US'], SPANISH],
  ['device', ['ja-JP'], {language: 'en', languageTag: 'en'}],
  ['en', ['es-ES', 'en-GB'], ENGLISH],
  ['es', ['en-GB'], {language: 'es', languageTag: 'es'}],
])(
  'preference %s with device languages %j',
  (preference, languageTags, expectedLocale) => {
    expect(resolveLocale(preference, languageTags)).toEqual(expectedLocale);
  },
);

test('numbers follow the locale and the units', () => {
  setLocale(SPANISH);
  expect(formatDistance(4023, 'imperial')).toBe('2,5 mi');
});

test('plurals follow the count', () => {
  expect([1, 2].map(count => translate('history.matchCount', {count}))).toEqual(
    ['1 match', '2 matches'],
  );
});

test('the match clock shows hours only when needed', () => {
  expect([2_892_000, 3_909_000].map(formatClock)).toEqual(['48:12', '1:05:09']);
});

test.each([
  [ENGLISH, buildPadelSetup(), 'B', 'love, 15'],
  [
    ENGLISH,
    buildPadelSetup({deuceMode: 'advantage'}),
    'AAABBB B',
    'Advantage Tom. Break point',
  ],
  [ENGLISH, buildPadelSetup(), 'AAAA', 'Game. Maya: 1 to 0. Change ends'],
  [ENGLISH, buildPadelSetup(), expandLoveGames('BBBBBB'), 'Game and set Tom'],
  [ENGLISH, buildPickleballSetup(), 'AB', '0, 1, 1. Side out'],
  [ENGLISH, buildPickleballSetup(), 'A'.repeat(11), 'Match Maya'],
  [SPANISH, buildPadelSetup(), 'AAABBB', 'Iguales. Punto de oro'],
])('spoken score %#', (locale, setup, winners, expectedText) => {
  setLocale(locale);
  const scoreboard = getScoreboard(playRallies(setup, winners));
  expect(
    formatSpokenScore(scoreboard, setup.rules, {A: 'Maya', B: 'Tom'}),
  ).toBe(expectedText);
});
