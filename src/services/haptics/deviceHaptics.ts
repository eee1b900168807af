import HapticFeedback, {type HapticEvent} from 'react-native-haptic-feedback';

import type {HapticPattern, Haptics} from '.';

function createPulse(time: number, duration: number): HapticEvent {
  return {time, duration, type: 'continuous', intensity: 1, sharpness: 0.5};
}

/** The pulse count tells the patterns apart without looking. Times are in milliseconds. */
const PATTERN_EVENTS: Record<HapticPattern, HapticEvent[]> = {
  point: [{time: 0, type: 'transient', intensity: 1, sharpness: 0.8}],
  game: [createPulse(0, 90), createPulse(190, 90)],
  set: [createPulse(0, 90), createPulse(190, 90), createPulse(380, 350)],
  undo: [{time: 0, type: 'transient', intensity: 0.5, sharpness: 0.2}],
};

export function createDeviceHaptics(): Haptics {
  return {
    playPattern: pattern =>
      HapticFeedback.triggerPattern(PATTERN_EVENTS[pattern], {
        enableVibrateFallback: true,
      }),
  };
}
