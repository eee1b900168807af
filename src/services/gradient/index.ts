import type {JSXElementConstructor} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** Coordinates are fractions of the view's size. */
export type GradientPoint = {x: number; y: number};

export type GradientProps = {
  colors: string[];
  start: GradientPoint;
  end: GradientPoint;
  style: StyleProp<ViewStyle>;
};

export type GradientComponent = JSXElementConstructor<GradientProps>;
