import type {ReactElement} from 'react';
import {Circle, Line, Text, type TextProps} from 'react-native-svg';

import {colors, fontFamilies, fontSizes} from 'theme/tokens';

import type {ChartPoint} from './geometry';

/** The height that a chart reserves for its row of labels. */
export const AXIS_HEIGHT = 18;

export function AxisLabel(props: TextProps): ReactElement {
  return (
    <Text
      fill={colors.textSecondary}
      fontFamily={fontFamilies.regular}
      fontSize={fontSizes.xs.size}
      {...props}
    />
  );
}

export function GridLine({y, width}: {y: number; width: number}): ReactElement {
  return <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.controlBorder} />;
}

/** Marks the selected point of a plot that is `height` tall. */
export function ChartCursor({
  x,
  y,
  height,
  color,
}: ChartPoint & {height: number; color: string}): ReactElement {
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={height}
        stroke={colors.text}
        strokeOpacity={0.4}
      />
      <Circle
        cx={x}
        cy={y}
        r={5}
        fill={color}
        stroke={colors.text}
        strokeWidth={1.5}
      />
    </>
  );
}
