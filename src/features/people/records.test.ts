import {
  createEmptyRecord,
  findBestPartner,
  findNemesis,
  type Relation,
} from '.';

function buildRecord(
  playerId: string,
  relation: Relation,
  [wonCount, lostCount]: number[],
  nightGameWins = 0,
) {
  return {
    ...createEmptyRecord(playerId),
    [relation]: {
      matches: {wonCount, lostCount, playedCount: wonCount + lostCount},
      nightGames: {
        wonCount: nightGameWins,
        lostCount: 0,
        playedCount: nightGameWins,
      },
    },
  };
}

test('the best partner has the highest win rate, not the most wins', () => {
  const {record} = findBestPartner([
    buildRecord('ben', 'together', [10, 10]),
    buildRecord('leo', 'together', [4, 1]),
  ]);

  expect(record?.playerId).toBe('leo');
});

test('between equal win rates, the larger sample wins', () => {
  const {record} = findBestPartner([
    buildRecord('ben', 'together', [4, 1]),
    buildRecord('leo', 'together', [8, 2]),
  ]);

  expect(record?.playerId).toBe('leo');
});

test('four results are below the minimum sample', () => {
  expect(findBestPartner([buildRecord('leo', 'together', [4, 0])])).toEqual({
    record: null,
    hasSample: false,
  });
});

test('night games count toward the minimum sample', () => {
  const {record} = findBestPartner([buildRecord('leo', 'together', [4, 0], 1)]);

  expect(record?.playerId).toBe('leo');
});

test('the nemesis is the opponent with the lowest win rate', () => {
  const {record} = findNemesis([
    buildRecord('tom', 'against', [5, 8]),
    buildRecord('ines', 'against', [1, 4]),
  ]);

  expect(record?.playerId).toBe('ines');
});

test('an opponent with an even record is no nemesis', () => {
  expect(findNemesis([buildRecord('tom', 'against', [3, 3])])).toEqual({
    record: null,
    hasSample: true,
  });
});
