import type {ReactElement} from 'react';
import {View} from 'react-native';

import {colors} from 'theme/tokens';

type ProgressTrackProps = {
  /** From 0 to 1. */
  ratio: number;
  color?: string;
  trackColor?: string;
};

/** Decorative: the text beside it states the figure. */
export function ProgressTrack({
  ratio,
  color = colors.teamA,
  trackColor = colors.controlBorder,
}: ProgressTrackProps): ReactElement {
  return (
    <View
      aria-hidden
      className="h-1.5 self-stretch overflow-hidden rounded-full"
      style={{backgroundColor: trackColor}}>
      <View
        className="h-full"
        style={{width: `${ratio * 100}%`, backgroundColor: color}}
      />
    </View>
  );
}
