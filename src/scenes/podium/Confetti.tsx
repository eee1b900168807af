import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import {createRandom} from 'features/random';
import {colors} from 'theme/tokens';

import {useEntranceProgress} from './useEntranceProgress';

const PIECE_COUNT = 32;
const PIECE_COLORS = [
  colors.highlight,
  colors.teamA,
  colors.silver,
  colors.teamB,
];

const random = createRandom(4);
const PIECES = Array.from({length: PIECE_COUNT}, (_item, index) => ({
  leftPercent: (100 * (index + random())) / (PIECE_COUNT + 1),
  top: 60 * random(),
  fallDistance: 60 + 120 * random(),
  angle: 180 * random(),
  color: PIECE_COLORS[index % PIECE_COLORS.length],
}));

type PieceProps = (typeof PIECES)[number] & {progress: SharedValue<number>};

function Piece({
  leftPercent,
  top,
  fallDistance,
  angle,
  color,
  progress,
}: PieceProps): ReactElement {
  const fallStyle = useAnimatedStyle(() => ({
    opacity: 0.7 * progress.value,
    transform: [
      {translateY: fallDistance * (progress.value - 1)},
      {rotate: `${angle + 540 * progress.value}deg`},
    ],
  }));
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: `${leftPercent}%`,
          top,
          width: 5,
          height: 10,
          borderRadius: 2,
          backgroundColor: color,
        },
        fallStyle,
      ]}
    />
  );
}

/** Falls into the top of its parent and stays there. */
export function Confetti({isAnimated}: {isAnimated: boolean}): ReactElement {
  const progress = useEntranceProgress({
    isAnimated,
    delayMs: 400,
    durationMs: 1400,
  });
  return (
    <View
      aria-hidden
      className="absolute inset-0"
      style={{pointerEvents: 'none'}}>
      {PIECES.map((piece, index) => (
        <Piece key={index} {...piece} progress={progress} />
      ))}
    </View>
  );
}
