import {DEFAULT_MATCH_DRAFT} from 'features/players';
import {
  DEFAULT_PADEL_RULES as PADEL,
  DEFAULT_PICKLEBALL_RULES as PICKLEBALL,
  formatSetScores,
} from 'features/scoring';

import {createEnteredMatch, parseResultEntry} from '.';

const SUPER_TIEBREAK = {...PADEL, superTiebreak: true};

/** Each of `sets` is 'A:B', or 'A:B:A:B' with its tie-break points. */
function parseSets(rules, sets) {
  const entries = sets.map(text => {
    const [A, B, tiebreakA = '', tiebreakB = ''] = text.split(':');
    return {score: {A, B}, tiebreakPoints: {A: tiebreakA, B: tiebreakB}};
  });
  return parseResultEntry(rules, entries);
}

test.each([
  ['an empty third set', PADEL, ['6:4', '7:5', ':'], '6-4 7-5'],
  ['tie-break points', PADEL, ['7:6:7:5', '7:6'], '7-6(5) 7-6'],
  ['tie-break points of a hidden row', PADEL, ['6:4:7:5', '6:0'], '6-4 6-0'],
  [
    'a super tie-break',
    SUPER_TIEBREAK,
    ['4:6', '6:3', '10:8'],
    '4-6 6-3 [10-8]',
  ],
  ['spaces, zeros and full-width digits', PICKLEBALL, [' １１ :09'], '11-9'],
  ['entries of a longer format', PICKLEBALL, ['12:14', '6:1'], '12-14'],
])('accepts %s', (_name, rules, sets, expectedScore) => {
  expect(formatSetScores(parseSets(rules, sets).sets)).toBe(expectedScore);
});

test.each([
  [PADEL, [':', ':', ':'], {type: 'invalidNumber', setIndex: 0}],
  [PADEL, ['6:4', '6:'], {type: 'invalidNumber', setIndex: 1}],
  [PADEL, ['6:4', ':', '6:1'], {type: 'invalidNumber', setIndex: 1}],
  [PADEL, ['7:6:7:', '6:1'], {type: 'invalidNumber', setIndex: 0}],
  [PICKLEBALL, ['11:-3'], {type: 'invalidNumber', setIndex: 0}],
  [PICKLEBALL, ['11:4.5'], {type: 'invalidNumber', setIndex: 0}],
  [PADEL, ['6:4', '6:5'], {type: 'impossibleSet', setIndex: 1}],
  [PICKLEBALL, ['13:9'], {type: 'impossibleSet', setIndex: 0}],
  [SUPER_TIEBREAK, ['4:6', '6:3', '6:4'], {type: 'impossibleSet', setIndex: 2}],
  [PADEL, ['7:6:5:7', '6:1'], {type: 'impossibleTiebreak', setIndex: 0}],
  [PADEL, ['6:4', '6:4', '6:4'], {type: 'setAfterMatchEnd', setIndex: 2}],
  [PADEL, ['6:4', '4:6'], {type: 'noWinner'}],
])('refuses entry %#', (rules, sets, expectedError) => {
  expect(parseSets(rules, sets)).toEqual({error: expectedError});
});

describe('createEnteredMatch', () => {
  const nowMs = new Date(2027, 0, 2, 9, 30).getTime();
  const result = {
    draft: {...DEFAULT_MATCH_DRAFT, sport: 'pickleball'},
    sets: [{score: {A: 11, B: 7}}],
    dayMs: new Date(2026, 11, 31).getTime(),
  };

  test('returns a finished manual match on the picked day', () => {
    expect(createEnteredMatch('match-1', result, nowMs)).toMatchObject({
      source: 'manual',
      status: 'finished',
      startedAt: new Date(2026, 11, 31, 9, 30).getTime(),
    });
  });

  test('throws for sets that are not a final score', () => {
    const sets = [{score: {A: 5, B: 7}}];
    expect(() =>
      createEnteredMatch('match-1', {...result, sets}, nowMs),
    ).toThrow('sets is not a final score');
  });
});
