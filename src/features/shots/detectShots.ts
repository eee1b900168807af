import type {MotionSample, WatchArm} from './motionSample';
import {decodeMotionWindow, type MotionWindow} from './motionWindow';
import type {Shot} from './shot';
import {measureSwing, type Swing} from './swing';
import {cutMotionWindows} from './windowCutter';

const DEGREE = Math.PI / 180;
const MIN_SHOT_INTERVAL_MS = 1000;

function classifySwing(swing: Swing, watchArm: WatchArm): Shot['type'] {
  if (swing.forearmElevation >= 45 * DEGREE) {
    return 'smash';
  }
  if (swing.sweptAngle < 80 * DEGREE) {
    return 'volley';
  }
  return swing.yawAngle > 0 === (watchArm === 'right')
    ? 'forehand'
    : 'backhand';
}

/** `watchArm` must be the racket arm. */
export function classifyMotionWindows(
  windows: readonly MotionWindow[],
  {watchArm}: {watchArm: WatchArm},
): Shot[] {
  const swings = windows.map(window =>
    measureSwing(decodeMotionWindow(window)),
  );
  return swings
    .filter(
      (swing, index) =>
        swing.timestampMs - (swings[index - 1]?.timestampMs ?? 0) >
        MIN_SHOT_INTERVAL_MS,
    )
    .map(swing => ({
      type: classifySwing(swing, watchArm),
      timestampMs: swing.timestampMs,
      speedKmh: null,
    }));
}

/** The whole pipeline: what the watch cuts from `samples`, classified as on the phone. */
export function detectShots(
  samples: readonly MotionSample[],
  options: {watchArm: WatchArm},
): Shot[] {
  return classifyMotionWindows(cutMotionWindows(samples), options);
}
