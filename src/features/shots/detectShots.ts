import type {MotionSample, WatchArm} from './motionSample';
import {decodeMotionWindow, type MotionWindow} from './motionWindow';
import type {Shot} from './shot';
import {measureSwing, type Swing} from './swing';
import {cutMotionWindows} from './windowCutter';

const DEGREE = Math.PI / 180;

/** The ball needs longer than this to cross the net twice, so a weaker swing this close is a backswing or a recovery. */
const MIN_SHOT_INTERVAL_MS = 1000;
/** rad/s. A turn of the wrist to read the watch is nearly all twist. */
const MIN_SWEEP_RATE = 4;
/** g. Reached by ball contact, or by an arm of 0.55 m that sweeps at 6 rad/s. */
const MIN_PEAK_ACCELERATION = 2;
const MIN_SWEPT_ANGLE = 30 * DEGREE;
/** A volley is a punch; a full swing covers a quarter circle or more. */
const MIN_FULL_SWING_ANGLE = 90 * DEGREE;
/** An overhead swing carries the forearm within 30° of the vertical. */
const MIN_SMASH_ELEVATION = 60 * DEGREE;

/** From the shoulder to the centre of the racket's face. */
const SWING_RADIUS_METERS = 1;
/** A nearly still ball leaves at the racket's speed times one plus the rebound, about 0.4. */
const BALL_SPEED_RATIO = 1.4;
const KMH_PER_METER_PER_SECOND = 3.6;
const MAX_SMASH_SPEED_KMH = 160;

type ShotOptions = {watchArm: WatchArm};

function isFullSwing(swing: Swing): boolean {
  return swing.sweptAngle >= MIN_FULL_SWING_ANGLE;
}

function isStroke(swing: Swing): boolean {
  // Clapping and sprinting move the arm as far as a volley does, but back and forth.
  return (
    swing.sweepRate >= MIN_SWEEP_RATE &&
    swing.sweptAngle >= MIN_SWEPT_ANGLE &&
    swing.peakAcceleration >= MIN_PEAK_ACCELERATION &&
    (isFullSwing(swing) || !swing.isOscillating)
  );
}

/** Of consecutive `strokes` within `MIN_SHOT_INTERVAL_MS`, keeps the fastest. */
function keepFastestStrokes(strokes: readonly Swing[]): Swing[] {
  const keptStrokes: Swing[] = [];
  for (const stroke of strokes) {
    const previous = keptStrokes.at(-1);
    if (
      !previous ||
      stroke.timestampMs - previous.timestampMs >= MIN_SHOT_INTERVAL_MS
    ) {
      keptStrokes.push(stroke);
    } else if (stroke.sweepRate > previous.sweepRate) {
      keptStrokes[keptStrokes.length - 1] = stroke;
    }
  }
  return keptStrokes;
}

function getShotType(swing: Swing, watchArm: WatchArm): Shot['type'] {
  if (!isFullSwing(swing)) {
    return 'volley';
  }
  if (swing.forearmElevation >= MIN_SMASH_ELEVATION) {
    return 'smash';
  }
  // Seen from above, a right arm's forehand turns counterclockwise.
  const forehandSign = watchArm === 'right' ? 1 : -1;
  return swing.yawAngle * forehandSign > 0 ? 'forehand' : 'backhand';
}

function estimateBallSpeed({sweepRate}: Swing): number {
  const speedKmh =
    sweepRate *
    SWING_RADIUS_METERS *
    BALL_SPEED_RATIO *
    KMH_PER_METER_PER_SECOND;
  return Math.min(MAX_SMASH_SPEED_KMH, Math.round(speedKmh));
}

/** The costly step. It is lazy, so that a caller can pause between windows. */
export function* measureMotionWindows(
  windows: readonly MotionWindow[],
): Generator<Swing> {
  for (const window of windows) {
    yield measureSwing(decodeMotionWindow(window));
  }
}

/** `watchArm` must be the racket arm. `swings` may be in any order; a repeated one counts once. */
export function classifySwings(
  swings: Iterable<Swing>,
  {watchArm}: ShotOptions,
): Shot[] {
  const strokes = [...swings]
    .filter(isStroke)
    .sort((first, second) => first.timestampMs - second.timestampMs);
  return keepFastestStrokes(strokes).map(swing => {
    const type = getShotType(swing, watchArm);
    return {
      type,
      timestampMs: swing.timestampMs,
      speedKmh: type === 'smash' ? estimateBallSpeed(swing) : null,
    };
  });
}

/** The whole pipeline: the windows that a watch cuts from `samples`, classified as on the phone. */
export function detectShots(
  samples: readonly MotionSample[],
  options: ShotOptions,
): Shot[] {
  return classifySwings(
    measureMotionWindows(cutMotionWindows(samples)),
    options,
  );
}
