export type Vector3 = {x: number; y: number; z: number};

export type WatchArm = 'left' | 'right';

/**
 * Core Motion's axes, signs and units: x runs along the forearm, `gravity`
 * points down, and `userAcceleration` points against the wrist's acceleration.
 * Android's gravity and linear acceleration convert with a factor of -1 / 9.80665.
 */
export type MotionSample = {
  timestampMs: number;
  /** rad/s */
  rotationRate: Vector3;
  /** g */
  gravity: Vector3;
  /** g */
  userAcceleration: Vector3;
};

export function getMagnitude({x, y, z}: Vector3): number {
  return Math.sqrt(x * x + y * y + z * z);
}
