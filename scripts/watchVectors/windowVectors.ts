import {MAX_ACTION_COUNT} from 'features/matches';
import {
  cutMotionWindows,
  MOTION_WINDOW,
  type MotionSample,
} from 'features/shots';
import {UNDO_PERIOD_MS} from 'features/watch';
import {MATCH_START} from 'test/builders/matches';

const SAMPLE_COUNT = 60;
const PEAK_INDEX = 35;
const SWING_HALF_WIDTH = 8;

/** A triangular peak of `peakRate` rad/s, cut off at `maxRate`. Every value is exact in binary. */
export function createSwingSamples(
  peakRate = 12,
  maxRate = Infinity,
): MotionSample[] {
  return Array.from({length: SAMPLE_COUNT}, (_sample, index) => {
    const distance = Math.abs(index - PEAK_INDEX) / SWING_HALF_WIDTH;
    const rate = Math.min(maxRate, peakRate * Math.max(0, 1 - distance));
    return {
      timestampMs: MATCH_START + index * MOTION_WINDOW.sampleIntervalMs + 0.5,
      rotationRate: {x: rate / 4, y: -rate / 2, z: rate},
      gravity: {x: 0.5, y: 0, z: -0.75},
      userAcceleration: {x: -rate / 2, y: 0, z: -0.0625},
    };
  });
}

/** Moves the samples from the peak on by `offsetMs`. */
function shiftSamples(offsetMs: number): MotionSample[] {
  return createSwingSamples().map((sample, index) =>
    index < PEAK_INDEX
      ? sample
      : {...sample, timestampMs: sample.timestampMs + offsetMs},
  );
}

/** Each sample is `[offsetMs, ...rotationRate, ...gravity, ...userAcceleration]`. */
export function createWindowVectors(): object[] {
  const samplesByName = {
    'a swing': createSwingSamples(),
    'a peak below the threshold': createSwingSamples(4),
    'clamped values and equal maxima': createSwingSamples(96, 80),
    'a sample that comes too soon': shiftSamples(-10),
    'a gap': shiftSamples(200),
    'a clock that steps back': shiftSamples(-100),
  };
  return Object.entries(samplesByName).map(([name, samples]) => ({
    name,
    startMs: MATCH_START,
    samples: samples.map(sample => [
      sample.timestampMs - MATCH_START,
      ...[sample.rotationRate, sample.gravity, sample.userAcceleration].flatMap(
        ({x, y, z}) => [x, y, z],
      ),
    ]),
    expectedWindows: cutMotionWindows(samples),
  }));
}

export function createConstantVectors(): object[] {
  return [
    {
      ...MOTION_WINDOW,
      maxActionCount: MAX_ACTION_COUNT,
      undoPeriodMs: UNDO_PERIOD_MS,
    },
  ];
}
