import {base64} from '@scure/base';
import {z} from 'zod';

import {timestampSchema} from 'features/matches';

import type {MotionSample, Vector3} from './motionSample';

/** The watch apps mirror these values. */
export const MOTION_WINDOW = {
  /** The interval to request from the sensors: 50 Hz. */
  sampleIntervalMs: 20,
  /** A sample that follows the last kept one sooner than this is dropped. */
  minSampleIntervalMs: 15,
  /** A longer gap between samples, or a clock that steps back, empties the buffer. */
  maxSampleIntervalMs: 100,
  sampleCount: 51,
  peakIndex: 30,
  /** rad/s. The arm of a walking or jogging player stays below it. */
  minPeakRotationRate: 5,
  /** Per match. A watch stores no further windows. */
  maxWindowCount: 3000,
  /** The value of one step of a signed byte, in rad/s or g. */
  rotationRateStep: 0.3,
  gravityStep: 0.008,
  userAccelerationStep: 0.125,
} as const;

const BYTES_PER_SAMPLE = 9;
const MAX_BYTE_VALUE = 127;
const BYTE_COUNT = MOTION_WINDOW.sampleCount * BYTES_PER_SAMPLE;

/** About one second of wrist motion around a peak of the rotation rate. */
export const motionWindowSchema = z.object({
  peakTimestampMs: timestampSchema,
  /** From the first sample to the last. */
  durationMs: z.number().int().positive(),
  /** Base64 of 9 signed bytes per sample: x, y and z of rotation rate, gravity and user acceleration. */
  samples: z
    .string()
    .length((BYTE_COUNT / 3) * 4)
    .regex(/^[A-Za-z0-9+/]*$/),
});

export type MotionWindow = z.infer<typeof motionWindowSchema>;

/** Each byte is `floor(value / step + 0.5)`, clamped to ±127. */
function quantizeVector(vector: Vector3, step: number): number[] {
  return [vector.x, vector.y, vector.z].map(value =>
    Math.max(
      -MAX_BYTE_VALUE,
      Math.min(MAX_BYTE_VALUE, Math.floor(value / step + 0.5)),
    ),
  );
}

/** `samples` must hold `MOTION_WINDOW.sampleCount` samples in time order. */
export function encodeMotionWindow(
  samples: readonly MotionSample[],
): MotionWindow {
  const values = samples.flatMap(sample => [
    ...quantizeVector(sample.rotationRate, MOTION_WINDOW.rotationRateStep),
    ...quantizeVector(sample.gravity, MOTION_WINDOW.gravityStep),
    ...quantizeVector(
      sample.userAcceleration,
      MOTION_WINDOW.userAccelerationStep,
    ),
  ]);
  return {
    peakTimestampMs: Math.round(samples[MOTION_WINDOW.peakIndex].timestampMs),
    durationMs: Math.round(
      samples[samples.length - 1].timestampMs - samples[0].timestampMs,
    ),
    samples: base64.encode(Uint8Array.from(values)),
  };
}

export function decodeMotionWindow(window: MotionWindow): MotionSample[] {
  const values = new Int8Array(base64.decode(window.samples));
  const intervalMs = window.durationMs / (MOTION_WINDOW.sampleCount - 1);
  const readVector = (offset: number, step: number): Vector3 => ({
    x: values[offset] * step,
    y: values[offset + 1] * step,
    z: values[offset + 2] * step,
  });
  return Array.from({length: MOTION_WINDOW.sampleCount}, (_sample, index) => {
    const offset = index * BYTES_PER_SAMPLE;
    return {
      timestampMs:
        window.peakTimestampMs + (index - MOTION_WINDOW.peakIndex) * intervalMs,
      rotationRate: readVector(offset, MOTION_WINDOW.rotationRateStep),
      gravity: readVector(offset + 3, MOTION_WINDOW.gravityStep),
      userAcceleration: readVector(
        offset + 6,
        MOTION_WINDOW.userAccelerationStep,
      ),
    };
  });
}
