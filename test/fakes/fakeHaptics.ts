import type {HapticPattern} from 'services/haptics';

export function createFakeHaptics() {
  const playedPatterns: HapticPattern[] = [];
  return {
    playedPatterns,
    playPattern(pattern: HapticPattern) {
      playedPatterns.push(pattern);
    },
  };
}
