import {MATCH_START} from 'test/builders/matches';
import {buildMotion, type Movement} from 'test/builders/motion';

import {cutMotionWindows, motionWindowSchema} from '.';
import {decodeMotionWindow} from './motionWindow';

const SWING: Movement = {plane: 'horizontal', degrees: 150, seconds: 0.4};

test.each([50, 100])('cuts one second around a peak at %i Hz', sampleRateHz => {
  expect(cutMotionWindows(buildMotion([SWING], {sampleRateHz}))).toEqual([
    {
      peakTimestampMs: MATCH_START + 1200,
      durationMs: 1000,
      samples: expect.stringMatching(/^.{612}$/),
    },
  ]);
});

test('cuts nothing below 5 rad/s', () => {
  expect(cutMotionWindows(buildMotion([{...SWING, degrees: 55}]))).toEqual([]);
});

test('cuts no window across a gap in the samples', () => {
  const samples = buildMotion([SWING]);
  samples.splice(45, 10);

  expect(cutMotionWindows(samples)).toEqual([]);
});

test('resumes after the clock steps back', () => {
  const samples = buildMotion([SWING]);

  expect(cutMotionWindows([...samples, ...samples])).toHaveLength(2);
});

test('decodes the peak to within half a step', () => {
  const [window] = cutMotionWindows(buildMotion([{...SWING, degrees: -150}]));

  expect(decodeMotionWindow(window)[30]).toEqual({
    timestampMs: MATCH_START + 1200,
    rotationRate: {x: 0, y: 0, z: -13.2},
    gravity: {x: 0, y: 0, z: -1},
    userAcceleration: {x: 9.625, y: 0, z: 0},
  });
});

test('clamps a value beyond the range of a byte', () => {
  const [window] = cutMotionWindows(buildMotion([{...SWING, degrees: 600}]));

  expect(decodeMotionWindow(window)[30].rotationRate.z).toBeCloseTo(38.1);
});

test.each([
  ['accepts a cut window', (samples: string) => samples, true],
  ['rejects truncated samples', (samples: string) => samples.slice(4), false],
  ['rejects other text', (samples: string) => `!${samples.slice(1)}`, false],
])('the schema %s', (_name, changeSamples, isValid) => {
  const [window] = cutMotionWindows(buildMotion([SWING]));
  const samples = changeSamples(window.samples);

  expect(motionWindowSchema.safeParse({...window, samples}).success).toBe(
    isValid,
  );
});
