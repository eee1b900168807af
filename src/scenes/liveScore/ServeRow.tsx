import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {CourtLines} from 'components/CourtLines';
import {ServeBall} from 'components/ServeBall';
import {Text} from 'components/Text';
import type {Scoreboard, Sport, Team} from 'features/scoring';
import {colors} from 'theme/tokens';

const DIAGRAM_SIZE = {width: 42, height: 58};

/** The depth of the area behind the service line, or behind the kitchen. */
const SERVE_AREA_HEIGHTS = {padel: '15%', pickleball: '34%'} as const;

type ServeRowProps = {
  sport: Sport;
  team: Team;
  text: string;
  side: Scoreboard['serveSide'];
  isSunlight: boolean;
};

const CourtOutline = memo(function CourtOutlineContent({
  sport,
  color,
}: {
  sport: Sport;
  color: string;
}): ReactElement {
  return (
    <Svg {...DIAGRAM_SIZE} viewBox="-2 -2 104 204" preserveAspectRatio="none">
      <CourtLines
        sport={sport}
        stroke={color}
        strokeOpacity={0.55}
        strokeWidth={4}
      />
    </Svg>
  );
});

/** Who serves, and the court as team A sees it with the server's corner filled. */
export function ServeRow({
  sport,
  team,
  text,
  side,
  isSunlight,
}: ServeRowProps): ReactElement {
  const isOnViewersRight = (side === 'right') === (team === 'A');
  return (
    <View className="flex-row items-center gap-2 pr-12">
      <ServeBall isSunlight={isSunlight} />
      <Text
        variant={side === 'receiverChoice' ? 'captionStrong' : 'bodyStrong'}
        tone={isSunlight ? 'inverse' : 'primary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        ellipsizeMode="middle"
        isCompact
        className="flex-1">
        {text}
      </Text>
      <View aria-hidden className="absolute bottom-0 right-0">
        <CourtOutline
          sport={sport}
          color={isSunlight ? colors.sunlightText : colors.white}
        />
        <View
          style={{
            position: 'absolute',
            [team === 'A' ? 'bottom' : 'top']: 0,
            [isOnViewersRight ? 'right' : 'left']: 0,
            width: side === 'receiverChoice' ? '100%' : '50%',
            height: SERVE_AREA_HEIGHTS[sport],
            backgroundColor: isSunlight ? colors.sunlightTeamA : colors.teamA,
          }}
        />
      </View>
    </View>
  );
}
