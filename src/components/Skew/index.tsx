import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {SKEW_ANGLE_DEGREES} from 'theme/tokens';

// Android ignores `skewX`: a view has only a rotation and a scale. The singular
// value decomposition expresses the skew as rotation × scale × rotation, on two views.
const SHEAR = Math.tan((SKEW_ANGLE_DEGREES * Math.PI) / 180);
const SCALE = (SHEAR + Math.hypot(SHEAR, 2)) / 2;
const OUTER_STYLE = {
  transform: [
    {rotate: `${Math.atan(1 / SCALE)}rad`},
    {scaleX: SCALE},
    {scaleY: 1 / SCALE},
  ],
};
const INNER_STYLE = {
  flexGrow: 1,
  transform: [{rotate: `${-Math.atan(SCALE)}rad`}],
};

/** Slants `children`. `className` is for layout, such as `absolute inset-0`. */
export function Skew({
  className,
  children,
}: Pick<ViewProps, 'className' | 'children'>): ReactElement {
  return (
    <View className={className} style={OUTER_STYLE}>
      <View style={INNER_STYLE}>{children}</View>
    </View>
  );
}
