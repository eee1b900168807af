import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {fontFamilies} from 'theme/tokens';

import {Label} from './Label';

/** Nunito's line height as a fraction of the font size. */
const LINE_HEIGHT = 1.364;
/** 'AD' is this much wider than two digits. */
const LETTER_WIDTH_RATIO = 1.28;

type NumeralProps = {
  value: string;
  size: number;
  color: string;
  weight?: keyof typeof fontFamilies;
};

/** Centred in the parent. Its line box is taller than the digits and may overflow. */
export function Numeral({
  value,
  size,
  color,
  weight = 'black',
}: NumeralProps): ReactElement {
  const fontSize = /\d/.test(value) ? size : size / LETTER_WIDTH_RATIO;
  return (
    <View style={[styles.numeral, {marginTop: (-fontSize * LINE_HEIGHT) / 2}]}>
      <Label
        allowFontScaling={false}
        size={fontSize}
        weight={weight}
        color={color}
        style={{height: fontSize * LINE_HEIGHT}}>
        {value}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  numeral: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
