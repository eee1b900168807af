import type {MotionSample, Vector3, WatchArm} from 'features/shots';

import {MATCH_START} from './matches';

const DEGREE = Math.PI / 180;
const GRAVITY = 9.80665;
const ARM_LENGTH_METERS = 0.55;
const IMPACT_DURATION_SECONDS = 0.04;

/** One turn of a rigid arm about the shoulder, with a bell-shaped rate. */
export type Movement = {
  /** `horizontal` turns the forehand way, `vertical` raises the hand, `twist` turns the wrist. */
  plane: 'horizontal' | 'vertical' | 'twist';
  degrees: number;
  seconds: number;
  /** g. A jolt halfway through, such as ball contact. */
  impact?: number;
};

export type MotionOptions = {
  watchArm?: WatchArm;
  crownSide?: 'hand' | 'elbow';
  /** The turn of the watch about the forearm. */
  rollDegrees?: number;
  sampleRateHz?: number;
};

export function buildPause(seconds: number): Movement {
  return {plane: 'twist', degrees: 0, seconds};
}

export const FOREHAND: Movement[] = [
  {plane: 'horizontal', degrees: -100, seconds: 0.6},
  {plane: 'horizontal', degrees: 170, seconds: 0.5, impact: 3},
];

export const BACKHAND: Movement[] = FOREHAND.map(movement => ({
  ...movement,
  degrees: -movement.degrees,
}));

export const VOLLEY: Movement[] = [
  {plane: 'horizontal', degrees: 50, seconds: 0.26, impact: 3},
];

export function buildSmash(swingSeconds = 0.4): Movement[] {
  return [
    {plane: 'vertical', degrees: 160, seconds: 1.4},
    {plane: 'vertical', degrees: -180, seconds: swingSeconds, impact: 4},
  ];
}

export function repeatMovements(movements: Movement[], count: number) {
  return Array.from({length: count}, () => movements).flat();
}

/** The sensor readings of `movements`, from a level forearm, with a second of rest on either side. */
export function buildMotion(
  movements: Movement[],
  {
    watchArm = 'right',
    crownSide = 'hand',
    rollDegrees = 0,
    sampleRateHz = 50,
  }: MotionOptions = {},
): MotionSample[] {
  const samples: MotionSample[] = [];
  const crownSign = crownSide === 'hand' ? 1 : -1;
  const armSign = watchArm === 'right' ? 1 : -1;
  let elevation = 0;
  let roll = rollDegrees * DEGREE;

  // The arm's axes: x to the hand, y level and to its left, z up when the arm is level.
  const convertToWatchAxes = (x: number, y: number, z: number): Vector3 => ({
    x: crownSign * x,
    y: crownSign * (y * Math.cos(roll) + z * Math.sin(roll)),
    z: z * Math.cos(roll) - y * Math.sin(roll),
  });

  for (const movement of [buildPause(1), ...movements, buildPause(1)]) {
    const {plane, degrees, seconds, impact = 0} = movement;
    for (let index = 0; index < Math.round(seconds * sampleRateHz); index++) {
      const time = index / sampleRateHz;
      const rate =
        ((2 * degrees * DEGREE) / seconds) *
        Math.sin((Math.PI * time) / seconds) ** 2;
      const yawRate = plane === 'horizontal' ? armSign * rate : 0;
      const liftRate = plane === 'vertical' ? rate : 0;
      const twistRate = plane === 'twist' ? rate : 0;
      elevation += liftRate / sampleRateHz;
      roll += twistRate / sampleRateHz;
      const [sine, cosine] = [Math.sin(elevation), Math.cos(elevation)];
      const sweepRate = Math.hypot(liftRate, yawRate * cosine);
      const isImpact =
        Math.abs(time - seconds / 2) < IMPACT_DURATION_SECONDS / 2;
      samples.push({
        timestampMs: MATCH_START + (samples.length * 1000) / sampleRateHz,
        rotationRate: convertToWatchAxes(
          twistRate + yawRate * sine,
          -liftRate,
          yawRate * cosine,
        ),
        gravity: convertToWatchAxes(-sine, 0, -cosine),
        userAcceleration: convertToWatchAxes(
          (sweepRate ** 2 * ARM_LENGTH_METERS) / GRAVITY,
          isImpact ? impact : 0,
          0,
        ),
      });
    }
  }
  return samples;
}
