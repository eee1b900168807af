import {getMagnitude, type MotionSample, type Vector3} from './motionSample';

/** A swing lasts while the forearm turns its way at this share of the top rate or more. */
const SWING_RATE_RATIO = 0.25;
/** A separate turn at this share of the top rate is a second beat of the same movement. */
const BEAT_RATE_RATIO = 0.5;

/**
 * What one window shows. Every value is measured against gravity or the forearm's
 * axis, so the watch's orientation on the wrist does not matter. The moment of
 * the top sweep rate stands for ball contact.
 */
export type Swing = {
  timestampMs: number;
  /** rad/s. The top rate at which the forearm changes direction; its twist is left out. */
  sweepRate: number;
  /** rad. The length of the forearm's arc. */
  sweptAngle: number;
  /** rad. The turn about the vertical, positive counterclockwise from above. */
  yawAngle: number;
  /** rad. The forearm's highest angle above the horizontal on its way to contact. */
  forearmElevation: number;
  /** g. The wrist's top acceleration. */
  peakAcceleration: number;
  /** True when the forearm has just made the same turn, or at once makes it again or reverses it. */
  isOscillating: boolean;
};

function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

function getSweep({rotationRate}: MotionSample): Vector3 {
  return {x: 0, y: rotationRate.y, z: rotationRate.z};
}

function getSweepRate(sample: MotionSample): number {
  return getMagnitude(getSweep(sample));
}

/** The start and exclusive end of the run of `ratios` around `contactIndex` that belongs to the swing. */
function findSwingRange(
  ratios: readonly number[],
  contactIndex: number,
): [number, number] {
  let startIndex = contactIndex;
  let endIndex = contactIndex + 1;
  while (startIndex > 0 && ratios[startIndex - 1] >= SWING_RATE_RATIO) {
    startIndex -= 1;
  }
  while (endIndex < ratios.length && ratios[endIndex] >= SWING_RATE_RATIO) {
    endIndex += 1;
  }
  return [startIndex, endIndex];
}

/** `samples` must be evenly spaced. */
export function measureSwing(samples: readonly MotionSample[]): Swing {
  const sweepRates = samples.map(getSweepRate);
  const sweepRate = Math.max(...sweepRates);
  const contactIndex = sweepRates.indexOf(sweepRate);
  const contact = samples[contactIndex];
  // Each sample's turn in the direction of the contact's, as a share of it.
  const contactSweep = getSweep(contact);
  const ratios = samples.map(
    ({rotationRate}) =>
      getDotProduct(rotationRate, contactSweep) / sweepRate ** 2,
  );
  const [startIndex, endIndex] = findSwingRange(ratios, contactIndex);
  const swingSamples = samples.slice(startIndex, endIndex);
  const intervalSeconds =
    (samples[1].timestampMs - samples[0].timestampMs) / 1000;
  const integrateSwing = (getValue: (sample: MotionSample) => number): number =>
    swingSamples.reduce((sum, sample) => sum + getValue(sample), 0) *
    intervalSeconds;

  // The centrifugal reading points to the hand, whichever side the crown is on.
  const handDirection = Math.sign(
    integrateSwing(sample => sample.userAcceleration.x * getSweepRate(sample)),
  );
  const handHeight = Math.max(
    ...samples
      .slice(startIndex, contactIndex + 1)
      .map(({gravity}) => -handDirection * gravity.x),
  );

  return {
    timestampMs: Math.round(contact.timestampMs),
    sweepRate,
    sweptAngle: integrateSwing(getSweepRate),
    yawAngle: -integrateSwing(({rotationRate, gravity}) =>
      getDotProduct(rotationRate, gravity),
    ),
    forearmElevation: Math.asin(Math.max(-1, Math.min(1, handHeight))),
    peakAcceleration: Math.max(
      ...swingSamples.map(sample => getMagnitude(sample.userAcceleration)),
    ),
    isOscillating:
      ratios.slice(0, startIndex).some(ratio => ratio >= BEAT_RATE_RATIO) ||
      ratios.slice(endIndex).some(ratio => Math.abs(ratio) >= BEAT_RATE_RATIO),
  };
}
