import {getMagnitude, type MotionSample, type Vector3} from './motionSample';
import {MOTION_WINDOW} from './motionWindow';

/** A swing lasts while the rotation rate stays above this share of its peak. */
const SWING_RATE_RATIO = 0.25;

/** What one window shows, measured so that the watch's orientation on the wrist does not matter. */
export type Swing = {
  timestampMs: number;
  /** rad/s. The forearm's top rate of turning, without its twist. */
  sweepRate: number;
  /** rad. The angle between the forearm's directions at the start and the end, along its path. */
  sweptAngle: number;
  /** rad. The turn about the vertical, counterclockwise from above. */
  yawAngle: number;
  /** rad. The hand's highest angle above the horizontal up to the peak. */
  forearmElevation: number;
  /** g. The top acceleration of the wrist. */
  peakAcceleration: number;
};

function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

function getSweepRate({rotationRate}: MotionSample): number {
  return getMagnitude({...rotationRate, x: 0});
}

function sumSamples(
  samples: readonly MotionSample[],
  getValue: (sample: MotionSample) => number,
): number {
  return samples.reduce((sum, sample) => sum + getValue(sample), 0);
}

/** The samples around the peak that still turn the way the peak does. */
function getSwingRange(samples: readonly MotionSample[]): [number, number] {
  const peak = samples[MOTION_WINDOW.peakIndex].rotationRate;
  const minRate = getMagnitude(peak) * SWING_RATE_RATIO;
  const isInSwing = (sample?: MotionSample): boolean =>
    sample !== undefined && getMagnitude(sample.rotationRate) >= minRate;
  let startIndex: number = MOTION_WINDOW.peakIndex;
  let endIndex: number = MOTION_WINDOW.peakIndex + 1;
  while (isInSwing(samples[startIndex - 1])) {
    startIndex -= 1;
  }
  while (isInSwing(samples[endIndex])) {
    endIndex += 1;
  }
  return [startIndex, endIndex];
}

export function measureSwing(samples: readonly MotionSample[]): Swing {
  const {peakIndex} = MOTION_WINDOW;
  const intervalSeconds =
    (samples[1].timestampMs - samples[0].timestampMs) / 1000;
  const [startIndex, endIndex] = getSwingRange(samples);
  const swing = samples.slice(startIndex, endIndex);
  // The centrifugal reading points to the hand, whichever side the crown is on.
  const handSign = Math.sign(
    sumSamples(swing, s => s.userAcceleration.x * getSweepRate(s) ** 2),
  );
  const handHeight = Math.max(
    ...samples
      .slice(startIndex, peakIndex + 1)
      .map(({gravity}) => -handSign * gravity.x),
  );
  return {
    timestampMs: Math.round(samples[peakIndex].timestampMs),
    sweepRate: Math.max(...swing.map(getSweepRate)),
    sweptAngle: sumSamples(swing, getSweepRate) * intervalSeconds,
    yawAngle:
      -sumSamples(swing, s => getDotProduct(s.rotationRate, s.gravity)) *
      intervalSeconds,
    forearmElevation: Math.asin(Math.max(-1, Math.min(1, handHeight))),
    peakAcceleration: Math.max(
      ...swing.map(sample => getMagnitude(sample.userAcceleration)),
    ),
  };
}
