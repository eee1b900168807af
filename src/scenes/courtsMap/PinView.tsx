import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {CourtLines} from 'components/CourtLines';
import {FixedText} from 'components/FixedText';
import type {MapPin} from 'features/courts';
import {colors, shadows} from 'theme/tokens';

/** The circle is at the centre of the view, which the map puts on the coordinates. */
export function PinView({pin: {courts}}: {pin: MapPin}): ReactElement {
  const isCluster = courts.length > 1;
  return (
    <View className="h-20 w-28 items-center justify-center">
      <View
        className="h-9 w-9 items-center justify-center rounded-full border-2 border-white"
        style={{
          backgroundColor: isCluster ? colors.accent : colors.teamA,
          boxShadow: isCluster ? shadows.action : shadows.ball,
        }}>
        {isCluster ? (
          <FixedText size={courts.length < 100 ? 17 : 13}>
            {courts.length}
          </FixedText>
        ) : (
          <Svg width={13} height={21} viewBox="-10 -10 120 220">
            <CourtLines sport="padel" stroke={colors.black} strokeWidth={15} />
          </Svg>
        )}
      </View>
      <View className="absolute bottom-0 max-w-full rounded-full bg-black/80 px-2 py-0.5">
        <FixedText size={11} weight="extrabold" numberOfLines={1}>
          {courts[0].name}
        </FixedText>
      </View>
    </View>
  );
}
