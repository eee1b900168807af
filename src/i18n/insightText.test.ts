import {
  buildPadelSetup,
  buildPickleballSetup,
  expandLoveGames,
  playRallies,
} from 'test/builders/matches';

import {formatRunningScore} from './insightText';

const ONE_SET_ALL = expandLoveGames('AAAAAA BBBBBB');

test.each([
  ['1-0', buildPadelSetup(), 'AAAA'],
  ['1-0 · 15-30', buildPadelSetup(), 'AAAA ABB'],
  ['6-0 0-6 0-0 · 0-15', buildPadelSetup(), `${ONE_SET_ALL} B`],
  ['6-0 0-6 [0-1]', buildPadelSetup({superTiebreak: true}), `${ONE_SET_ALL} B`],
  ['2-0', buildPickleballSetup(), 'AAB'],
])('the running score reads %s', (expectedText, setup, winners) => {
  expect(formatRunningScore(playRallies(setup, winners))).toBe(expectedText);
});
