import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import {colors, fontFamilies} from 'theme/tokens';

type FixedTextProps = TextProps & {
  size: number;
  color?: string;
  weight?: keyof typeof fontFamilies;
};

/** Text sized by its container, not by the system text size: initials, artwork and exported images. */
export function FixedText({
  size,
  color = colors.text,
  weight = 'black',
  style,
  ...props
}: FixedTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          color,
          fontFamily: fontFamilies[weight],
          fontSize: size,
          includeFontPadding: false,
        },
        style,
      ]}
      {...props}
    />
  );
}
