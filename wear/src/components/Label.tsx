import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {colors, fontFamilies} from 'theme/tokens';

/** The largest text size of Wear OS is about this factor. */
const MAX_FONT_SCALE = 1.3;

type LabelProps = TextProps & {
  size?: number;
  weight?: keyof typeof fontFamilies;
  color?: string;
};

export function Label({
  size = 12,
  weight = 'bold',
  color = colors.text,
  style,
  ...props
}: LabelProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.label,
        {fontSize: size, fontFamily: fontFamilies[weight], color},
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: {textAlign: 'center', includeFontPadding: false},
});
