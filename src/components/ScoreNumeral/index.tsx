import {useEffect, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {FixedText} from 'components/FixedText';
import {useLayoutSize} from 'hooks/useLayoutSize';

/** Nunito Black's metrics as fractions of the font size. */
const DIGIT_WIDTH = 0.6;
const LETTER_WIDTH = 0.78;
const DIGIT_HEIGHT = 0.72;
const LINE_HEIGHT = 1.364;

/** The part of the available space that the digits fill. */
const FILL_RATIO = 0.86;

type ScoreNumeralProps = {value: string; color: string};

function getFontSize(value: string, width: number, height: number): number {
  const characterWidth = /\d/.test(value) ? DIGIT_WIDTH : LETTER_WIDTH;
  // One digit gets the size of two, so that both teams' scores match.
  const textWidth = Math.max(2, value.length) * characterWidth;
  return FILL_RATIO * Math.min(width / textWidth, height / DIGIT_HEIGHT);
}

/** The heaviest numerals that fit the free space of the parent. They pulse when `value` changes. */
export function ScoreNumeral({value, color}: ScoreNumeralProps): ReactElement {
  const {width, height, onLayout} = useLayoutSize();
  const fontSize = Math.max(1, getFontSize(value, width, height));
  const scale = useSharedValue(1);
  const shownValue = useRef(value);

  useEffect(() => {
    if (shownValue.current !== value) {
      shownValue.current = value;
      scale.value = withSequence(
        withTiming(1.07, {duration: 70}),
        withTiming(1, {duration: 160}),
      );
    }
  }, [scale, value]);

  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  // The line box is taller than the digits, so it is centred by position and may overflow.
  const top = (height - fontSize * LINE_HEIGHT) / 2;
  return (
    <View
      onLayout={onLayout}
      className="flex-1 self-stretch"
      style={{pointerEvents: 'none'}}>
      <Animated.View
        style={[{position: 'absolute', left: 0, right: 0, top}, pulseStyle]}>
        <FixedText
          size={fontSize}
          color={color}
          numberOfLines={1}
          style={{textAlign: 'center'}}>
          {value}
        </FixedText>
      </Animated.View>
    </View>
  );
}
