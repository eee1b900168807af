import type {MatchHealth, WatchMeasurements} from 'features/health';
import {cutMotionWindows} from 'features/shots';

import {MATCH_START} from './matches';
import {buildMotion, FOREHAND} from './motion';

export const MEASURED_HEALTH: MatchHealth = {
  heartRateSamples: [{timestampMs: MATCH_START + 5000, bpm: 132}],
  calories: 410,
  stepCount: 3200,
  distanceMeters: 1850,
};

/** What a Wear OS watch on the right racket arm sends after one forehand. */
export function buildMeasurements(
  overrides: Partial<WatchMeasurements> = {},
): WatchMeasurements {
  return {
    health: MEASURED_HEALTH,
    motionWindows: cutMotionWindows(buildMotion(FOREHAND)),
    wrist: {watchArm: 'right', isRacketArm: true},
    workout: {status: 'delegated'},
    ...overrides,
  };
}
