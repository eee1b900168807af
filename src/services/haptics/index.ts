export type HapticPattern = 'point' | 'game' | 'set' | 'undo';

export type Haptics = {
  playPattern(pattern: HapticPattern): void;
};
