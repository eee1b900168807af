import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useServices} from 'hooks/useServices';

const DIRECTIONS = {
  vertical: {start: {x: 0.5, y: 0}, end: {x: 0.5, y: 1}},
  diagonal: {start: {x: 0, y: 0}, end: {x: 1, y: 1}},
};

type GradientFillProps = {
  colors: readonly string[];
  direction?: keyof typeof DIRECTIONS;
};

/** Fills its parent, behind later siblings. A rounded parent needs `overflow-hidden`. */
export const GradientFill = memo(function GradientFillContent({
  colors,
  direction = 'diagonal',
}: GradientFillProps): ReactElement {
  const {Gradient} = useServices();
  return (
    <Gradient
      colors={[...colors]}
      {...DIRECTIONS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
});
