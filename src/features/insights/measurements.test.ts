import {buildMatch} from 'test/builders/matches';

import {analyzeHeartRate, findLongestRallies, listRallyRecords} from '.';

/** The rallies of a padel match, each won by team A and tapped at the given second. */
function buildRalliesAt(...tapSeconds) {
  const actions = tapSeconds.map(seconds => ({
    type: 'rally',
    winner: 'A',
    timestampMs: seconds * 1000,
  }));
  return listRallyRecords({...buildMatch(), actions});
}

const buildShots = (...shotSeconds) =>
  shotSeconds.map(seconds => ({
    type: 'forehand',
    timestampMs: seconds * 1000,
    speedKmh: null,
  }));

const buildSamples = (...pairs) =>
  pairs.map(([seconds, bpm]) => ({timestampMs: seconds * 1000, bpm}));

const listValues = ({entries}) => entries.map(({value}) => value);
const listMarkerBpms = ({markers}) => markers.map(({bpm}) => bpm);

describe('findLongestRallies', () => {
  test('without shots, ranks the three longest intervals between taps', () => {
    const rallies = buildRalliesAt(10, 30, 70, 100, 110, 115);
    expect(listValues(findLongestRallies(rallies, []))).toEqual([
      40_000, 30_000, 20_000,
    ]);
  });

  test('excludes the interval after a game', () => {
    const rallies = buildRalliesAt(10, 20, 30, 40, 130, 145);
    expect(listValues(findLongestRallies(rallies, []))).toEqual([
      15_000, 10_000, 10_000,
    ]);
  });

  test('excludes an interruption', () => {
    const rallies = buildRalliesAt(10, 600, 620);
    expect(listValues(findLongestRallies(rallies, []))).toEqual([20_000]);
  });

  test("with shots, ranks by the wearer's shot count", () => {
    const shots = buildShots(8, 21, 24, 27, 55, 58);
    const longest = findLongestRallies(buildRalliesAt(10, 30, 60, 90), shots);
    expect(listValues(longest)).toEqual([3, 2, 1]);
  });

  test('ignores shots that were hit long before the rally', () => {
    const shots = buildShots(1, 3, 5, 54, 58);
    expect(listValues(findLongestRallies(buildRalliesAt(60), shots))).toEqual([
      2,
    ]);
  });
});

describe('analyzeHeartRate', () => {
  test('interpolates the heart rate at each rally', () => {
    const samples = buildSamples([40, 160], [0, 100], [20, 140]);
    const heartRate = analyzeHeartRate(buildRalliesAt(5, 20, 30), samples);
    expect(listMarkerBpms(heartRate)).toEqual([110, 140, 150]);
  });

  test('marks no rally in a measurement gap', () => {
    const samples = buildSamples([0, 100], [600, 140]);
    const heartRate = analyzeHeartRate(buildRalliesAt(10, 300, 620), samples);
    expect(listMarkerBpms(heartRate)).toEqual([100, 140]);
  });

  test('reports the average and the range', () => {
    const samples = buildSamples([0, 100], [10, 170], [20, 120]);
    expect(analyzeHeartRate([], samples)).toMatchObject({
      averageBpm: 130,
      minBpm: 100,
      maxBpm: 170,
    });
  });

  test('returns null for one sample', () => {
    expect(analyzeHeartRate([], buildSamples([0, 100]))).toBeNull();
  });
});
