import {getMagnitude, type MotionSample} from './motionSample';
import {
  encodeMotionWindow,
  MOTION_WINDOW,
  type MotionWindow,
} from './motionWindow';

type WindowCutter = {
  /** Returns the window that `sample` completes, if any. */
  addSample(sample: MotionSample): MotionWindow | null;
};

/** Of equal maxima, the first is the peak. */
function hasPeakAtPeakIndex(buffer: readonly MotionSample[]): boolean {
  const {peakIndex, minPeakRotationRate} = MOTION_WINDOW;
  const peakRate = getMagnitude(buffer[peakIndex].rotationRate);
  return (
    peakRate >= minPeakRotationRate &&
    buffer.every((sample, index) => {
      const rate = getMagnitude(sample.rotationRate);
      return index < peakIndex ? rate < peakRate : rate <= peakRate;
    })
  );
}

/** The reference for the cutters of both watch apps. Its only state is the last second of samples. */
function createWindowCutter(): WindowCutter {
  let buffer: MotionSample[] = [];
  return {
    addSample(sample) {
      const intervalMs =
        sample.timestampMs - (buffer.at(-1)?.timestampMs ?? -Infinity);
      if (intervalMs < 0 || intervalMs > MOTION_WINDOW.maxSampleIntervalMs) {
        buffer = [];
      } else if (intervalMs < MOTION_WINDOW.minSampleIntervalMs) {
        return null;
      }
      buffer.push(sample);
      if (buffer.length > MOTION_WINDOW.sampleCount) {
        buffer.shift();
      }
      return buffer.length === MOTION_WINDOW.sampleCount &&
        hasPeakAtPeakIndex(buffer)
        ? encodeMotionWindow(buffer)
        : null;
    },
  };
}

export function cutMotionWindows(
  samples: readonly MotionSample[],
): MotionWindow[] {
  const cutter = createWindowCutter();
  return samples.flatMap(sample => cutter.addSample(sample) ?? []);
}
