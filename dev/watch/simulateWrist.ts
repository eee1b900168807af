import {cutMotionWindows, type MotionWindow} from 'features/shots';
import {
  BACKHAND,
  buildMotion,
  buildSmash,
  FOREHAND,
  VOLLEY,
} from 'test/builders/motion';

const MEASUREMENT_INTERVAL_MS = 1000;
const SWING_INTERVAL_COUNT = 3;
const SWINGS = [FOREHAND, BACKHAND, buildSmash(), FOREHAND, VOLLEY];

/** Synthetic motion passes through the real cutter, and the phone classifies it. */
function createSwingWindows(swingIndex: number): MotionWindow[] {
  const swing = SWINGS[swingIndex % SWINGS.length];
  return cutMotionWindows(buildMotion(swing, {watchArm: 'left'})).map(
    window => ({...window, peakTimestampMs: Date.now()}),
  );
}

/** Reports a heart rate every second and a swing every three. */
export function simulateWrist(
  addMeasurement: (bpm: number, windows: MotionWindow[]) => void,
): void {
  let count = 0;
  setInterval(() => {
    count += 1;
    addMeasurement(
      Math.round(138 + 14 * Math.sin(count / 9) + 4 * Math.random()),
      count % SWING_INTERVAL_COUNT === 0
        ? createSwingWindows(count / SWING_INTERVAL_COUNT)
        : [],
    );
  }, MEASUREMENT_INTERVAL_MS);
}
