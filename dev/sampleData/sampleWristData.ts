import type {MatchHealth} from 'features/health';
import type {Match} from 'features/matches';
import {pickRandomIndex, type Random} from 'features/random';
import type {Shot} from 'features/shots';

const HEART_RATE_INTERVAL_MS = 15_000;
const SHOT_INTERVAL_MS = 2800;
const SHOT_TYPES: Shot['type'][] = [
  'forehand',
  'forehand',
  'forehand',
  'backhand',
  'backhand',
  'volley',
  'volley',
  'smash',
];

export function createSampleShots(match: Match, random: Random): Shot[] {
  const topSpeedKmh = 82 + random() * 22;
  return match.actions.flatMap(({timestampMs}) => {
    const shotCount = 1 + Math.floor(random() ** 3 * 5);
    return Array.from({length: shotCount}, (_shot, index): Shot => {
      const type = SHOT_TYPES[pickRandomIndex(random, SHOT_TYPES.length)];
      return {
        type,
        timestampMs: timestampMs - (shotCount - index) * SHOT_INTERVAL_MS,
        speedKmh:
          type === 'smash' ? Math.round(topSpeedKmh - random() * 30) : null,
      };
    });
  });
}

export function createSampleHealth(match: Match, random: Random): MatchHealth {
  const durationMs = (match.endedAt ?? match.startedAt) - match.startedAt;
  const minutes = durationMs / 60_000;
  let bpm = 100;
  const heartRateSamples = Array.from(
    {length: Math.floor(durationMs / HEART_RATE_INTERVAL_MS)},
    (_sample, index) => {
      bpm += (146 - bpm) * 0.06 + (random() - 0.5) * 12;
      return {
        timestampMs: match.startedAt + index * HEART_RATE_INTERVAL_MS,
        bpm: Math.round(bpm),
      };
    },
  );
  return {
    heartRateSamples,
    calories: Math.round(minutes * 8.8),
    stepCount: Math.round(minutes * 61),
    distanceMeters: Math.round(minutes * 38),
  };
}
