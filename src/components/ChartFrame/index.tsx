import type {ReactElement, ReactNode} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import Svg from 'react-native-svg';

import {useLayoutSize} from 'hooks/useLayoutSize';

type ChartFrameProps = {
  height: number;
  /** The text summary for screen readers. */
  label: string;
  /** Called while a finger is down, with its distance from the left edge. */
  onTouch?(x: number, width: number): void;
  /** Returns the SVG elements for the measured `width`. */
  children(width: number): ReactNode;
};

export function ChartFrame({
  height,
  label,
  onTouch,
  children,
}: ChartFrameProps): ReactElement {
  const {width, onLayout} = useLayoutSize();

  function reportTouch({nativeEvent}: GestureResponderEvent): void {
    onTouch?.(nativeEvent.locationX, width);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={reportTouch}
      onResponderMove={reportTouch}
      style={{height}}>
      {/* `locationX` is relative to the touched view, so the drawing must not receive touches. */}
      <View className="absolute inset-0" style={{pointerEvents: 'none'}}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        )}
      </View>
    </View>
  );
}
