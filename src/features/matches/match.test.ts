import {buildMatch, MATCH_START} from 'test/builders/matches';

import {abandonMatch, isDoubleTap} from '.';

const MATCH = buildMatch({winners: 'A'});
const LAST_RALLY_TIME = MATCH_START + 30_000;

test.each([
  ['the same half after 150 ms', 'A', 150, true],
  ['the other half after 150 ms', 'B', 150, false],
  ['the same half after 500 ms', 'A', 500, false],
  ['the same half after the clock was set back', 'A', -3_600_000, false],
])('isDoubleTap for %s', (_name, winner, delayMs, isExpected) => {
  expect(isDoubleTap(MATCH, winner, LAST_RALLY_TIME + delayMs)).toBe(
    isExpected,
  );
});

test('a match abandoned the next day ends at its last rally', () => {
  expect(abandonMatch(MATCH, LAST_RALLY_TIME + 86_400_000).endedAt).toBe(
    LAST_RALLY_TIME,
  );
});
