import {analyzeMatch} from 'features/insights';
import {buildMatch, buildPickleballSetup} from 'test/builders/matches';

import {listStoryStats} from '.';

test('lists the statistics that have data and leaves out the rest', () => {
  const match = buildMatch({
    setup: buildPickleballSetup({scoring: 'rally'}),
    winners: `AAAB ${'A'.repeat(8)}`,
  });
  const health = {
    heartRateSamples: [{timestampMs: 0, bpm: 150}],
    calories: null,
    stepCount: null,
    distanceMeters: null,
  };
  expect(
    listStoryStats({match, analysis: analyzeMatch(match), shots: [], health}),
  ).toEqual([
    {id: 'time', value: 360_000},
    {id: 'pointsWon', value: 11},
    {id: 'bestRun', value: 8},
    {id: 'serve', value: 10 / 11},
    {id: 'peakHeartRate', value: 150},
  ]);
});
