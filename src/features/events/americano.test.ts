import {
  buildPlayerIds,
  countMeetings,
  countRepeatedPartnerships,
  countRests,
  EVENT_GRID,
  getRepeatLowerBound,
  getSpread,
  hasAvoidableDoubleRest,
  listRoundPlayerIds,
  WHIST_CELLS,
  type GridCell,
} from 'test/builders/eventFairness';

import {generateAmericanoRounds} from './americano';

function generateRounds(cell: GridCell, roundCount: number, seed = 1) {
  const playerIds = buildPlayerIds(cell.playerCount);
  return generateAmericanoRounds({...cell, playerIds, roundCount, seed});
}

describe.each(EVENT_GRID)('$playerCount players, $courtCount courts', cell => {
  const playerIds = buildPlayerIds(cell.playerCount);
  const schedules = [3, 7, 14, 40].map(count => generateRounds(cell, count));
  const prefixes = schedules.flatMap(rounds =>
    rounds.map((_round, index) => rounds.slice(0, index + 1)),
  );

  test('each round fills every court and holds each player once', () => {
    for (const round of schedules.flat()) {
      expect(round.games).toHaveLength(cell.courtCount);
      expect(listRoundPlayerIds(round)).toEqual([...playerIds].sort());
    }
  });

  test('rest counts differ by at most 1 after every round', () => {
    const spreads = prefixes.map(rounds =>
      getSpread(countRests(rounds, playerIds)),
    );
    expect(Math.max(...spreads)).toBeLessThanOrEqual(1);
  });

  test('repeated partnerships equal the lower bound after every round', () => {
    expect(prefixes.map(countRepeatedPartnerships)).toEqual(
      prefixes.map(rounds => getRepeatLowerBound(cell, rounds.length)),
    );
  });
});

test('the grid has 66 cells, 11 of them whist sizes', () => {
  expect([EVENT_GRID.length, WHIST_CELLS.length]).toEqual([66, 11]);
});

test.each(WHIST_CELLS)(
  'in a full cycle of $playerCount, everyone partners once and opposes twice',
  cell => {
    const playerIds = buildPlayerIds(cell.playerCount);
    const rounds = generateRounds(
      cell,
      4 * cell.courtCount - 1 + 2 * (cell.playerCount % 2),
    );
    expect(new Set(countMeetings(rounds, playerIds, 'partners'))).toEqual(
      new Set([1]),
    );
    expect(new Set(countMeetings(rounds, playerIds, 'opponents'))).toEqual(
      new Set([2]),
    );
  },
);

describe.each([1, 955, 0xffffffff])('at 7 rounds with seed %i', seed => {
  const results = EVENT_GRID.map(cell => ({
    ...cell,
    rounds: generateRounds(cell, 7, seed),
  }));

  test('opponent counts differ by at most 2 in every cell', () => {
    const spreads = results.map(({rounds, playerCount}) =>
      getSpread(
        countMeetings(rounds, buildPlayerIds(playerCount), 'opponents'),
      ),
    );
    expect(Math.max(...spreads)).toBeLessThanOrEqual(2);
  });

  test('an avoidable double rest occurs only where exactly half rest', () => {
    const playerCounts = results
      .filter(({rounds, playerCount}) =>
        hasAvoidableDoubleRest(rounds, playerCount),
      )
      .map(({playerCount, courtCount}) => [playerCount, courtCount]);
    expect(playerCounts).toEqual([
      [8, 1],
      [16, 2],
      [24, 3],
    ]);
  });
});

test('5 players on 1 court rest twice each in 10 rounds, never in a row', () => {
  const rounds = generateRounds({playerCount: 5, courtCount: 1}, 10);
  expect(countRests(rounds, buildPlayerIds(5))).toEqual([2, 2, 2, 2, 2]);
  expect(hasAvoidableDoubleRest(rounds, 5)).toBe(false);
});

test('over 1,400 seeds, each of 14 players rests in round 1 between 150 and 250 times', () => {
  const firstRounds = Array.from(
    {length: 1400},
    (_item, seed) =>
      generateRounds({playerCount: 14, courtCount: 3}, 1, seed)[0],
  );
  const restCounts = countRests(firstRounds, buildPlayerIds(14));
  expect(Math.min(...restCounts)).toBeGreaterThanOrEqual(150);
  expect(Math.max(...restCounts)).toBeLessThanOrEqual(250);
});

test('the seed determines the rounds', () => {
  const cell = {playerCount: 14, courtCount: 3};
  expect(generateRounds(cell, 7, 5)).toEqual(generateRounds(cell, 7, 5));
  expect(generateRounds(cell, 7, 5)).not.toEqual(generateRounds(cell, 7, 6));
});

test.each([
  [
    {playerIds: buildPlayerIds(3)},
    'playerIds.length must be an integer from 4 to 24, but is 3',
  ],
  [{playerIds: buildPlayerIds(25)}, 'from 4 to 24, but is 25'],
  [{playerIds: ['a', 'b', 'c', 'a']}, 'playerIds must not contain duplicates'],
  [{courtCount: 2}, 'courtCount must be an integer from 1 to 1, but is 2'],
  [{roundCount: 41}, 'roundCount must be an integer from 1 to 40, but is 41'],
])('rejects invalid options (%#)', (options, message) => {
  expect(() =>
    generateAmericanoRounds({
      playerIds: buildPlayerIds(7),
      courtCount: 1,
      roundCount: 7,
      seed: 1,
      ...options,
    }),
  ).toThrow(message);
});
