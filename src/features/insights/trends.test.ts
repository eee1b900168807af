import {buildMatchStatistics, buildTally} from 'test/builders/statistics';

import {
  createTrend,
  getLongestWinStreak,
  getPercentageChange,
  getTrendRange,
  listTrendPoints,
} from '.';

const NOW_MS = new Date(2027, 0, 6, 12).getTime();

const buildOnDecember = (day, winner, tallies) =>
  buildMatchStatistics(new Date(2026, 11, day, 18).getTime(), winner, tallies);

const listPoints = (matches, metric) =>
  listTrendPoints(createTrend(matches, NOW_MS), metric).map(
    ({weekIndex, tally}) => [weekIndex, tally],
  );

test('the range covers the window of the first week', () => {
  expect(getTrendRange(NOW_MS)).toEqual({
    startMs: new Date(2026, 9, 12).getTime(),
    endMs: new Date(2027, 0, 11).getTime(),
  });
});

test('a match counts in its own week and the next three', () => {
  const matches = [1, 2, 3].map(day => buildOnDecember(day, 'A'));
  expect(listPoints(matches, 'matches')).toEqual(
    [4, 5, 6, 7].map(weekIndex => [weekIndex, buildTally(3, 3)]),
  );
});

test('an unfinished match is neither a win nor a loss', () => {
  const matches = ['A', 'B', 'A', null].map(winner =>
    buildOnDecember(36, winner),
  );
  expect(listPoints(matches, 'matches')).toEqual([[9, buildTally(2, 3)]]);
});

test('two matches are below the minimum sample', () => {
  const matches = [buildOnDecember(35, 'A'), buildOnDecember(36, 'A')];
  expect(listPoints(matches, 'matches')).toEqual([]);
});

test('a rally metric sums rallies instead of averaging rates', () => {
  const matches = [
    buildOnDecember(35, 'A', {serve: buildTally(9, 10)}),
    buildOnDecember(36, 'B', {serve: buildTally(10, 40)}),
  ];
  expect(listPoints(matches, 'serve')).toEqual([[9, buildTally(19, 50)]]);
});

test('a change is the difference of the rounded percentages', () => {
  expect(getPercentageChange(buildTally(1, 3), buildTally(2, 3))).toBe(34);
});

test('an unfinished match does not end a win streak', () => {
  expect(getLongestWinStreak(['A', 'B', 'A', null, 'A', 'A', 'B'])).toBe(3);
});
