import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {FixedText} from 'components/FixedText';
import {Skew} from 'components/Skew';
import type {StoryStat} from 'features/stories';
import {useUnits} from 'hooks/useUnits';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {formatStat} from './formatStat';
import {clampValue, GRID, GRID_MARGIN} from './geometry';

const SIZE = {width: 132, height: 52};
const FIRST_ROW_TOP = 64;
const ROW_HEIGHT = 62;

type StatStickerProps = {
  stat: StoryStat;
  /** Selects the starting position, in two columns. */
  index: number;
  unit: number;
};

export function StatSticker({
  stat,
  index,
  unit,
}: StatStickerProps): ReactElement {
  const units = useUnits();
  const position = useSharedValue({
    x: index % 2 === 0 ? GRID_MARGIN : GRID.width - GRID_MARGIN - SIZE.width,
    y: FIRST_ROW_TOP + Math.floor(index / 2) * ROW_HEIGHT,
  });
  const pan = usePanGesture({
    onUpdate: ({changeX, changeY}) => {
      position.value = {
        x: clampValue(
          position.value.x + changeX / unit,
          0,
          GRID.width - SIZE.width,
        ),
        y: clampValue(
          position.value.y + changeY / unit,
          0,
          GRID.height - SIZE.height,
        ),
      };
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: position.value.x * unit},
      {translateY: position.value.y * unit},
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        style={[{position: 'absolute', left: 0, top: 0}, positionStyle]}>
        <Skew>
          <View
            className="items-center justify-center bg-teamA"
            style={{
              width: SIZE.width * unit,
              height: SIZE.height * unit,
              borderRadius: 9 * unit,
            }}>
            <FixedText size={21 * unit} color={colors.black} numberOfLines={1}>
              {formatStat(stat, units)}
            </FixedText>
            <FixedText
              size={11 * unit}
              color={colors.black}
              weight="extrabold"
              style={{marginTop: -3 * unit}}>
              {translate(`story.stat.${stat.id}`)}
            </FixedText>
          </View>
        </Skew>
      </Animated.View>
    </GestureDetector>
  );
}
