import type {ReactElement} from 'react';
import {View} from 'react-native';

import {colors, shadows} from 'theme/tokens';

type ServeBallProps = {size?: number; isSunlight?: boolean};

/** The marker of the serving player or team. */
export function ServeBall({
  size = 16,
  isSunlight = false,
}: ServeBallProps): ReactElement {
  return (
    <View
      className="rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: isSunlight ? colors.sunlightTeamA : colors.teamA,
        boxShadow: isSunlight ? undefined : shadows.ball,
      }}
    />
  );
}
