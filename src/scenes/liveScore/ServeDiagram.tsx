import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';

import {CourtLines} from 'components/CourtLines';
import type {Scoreboard, Sport, Team} from 'features/scoring';

/** The top edge and depth of the area that team A serves from, in court units. */
const SERVE_AREAS = {
  padel: {y: 170, height: 30},
  pickleball: {y: 132, height: 68},
};

type ServeDiagramProps = {
  sport: Sport;
  team: Team;
  side: Scoreboard['serveSide'];
  lineColor: string;
  areaColor: string;
};

/** The court as team A sees it, with the server's corner filled. */
export function ServeDiagram({
  sport,
  team,
  side,
  lineColor,
  areaColor,
}: ServeDiagramProps): ReactElement {
  return (
    <View aria-hidden className="absolute bottom-0 right-0">
      <Svg
        width={42}
        height={58}
        viewBox="-4 -4 108 208"
        preserveAspectRatio="none">
        <G transform={team === 'B' ? 'rotate(180 50 100)' : undefined}>
          <Rect
            {...SERVE_AREAS[sport]}
            x={side === 'right' ? 50 : 0}
            width={side === 'receiverChoice' ? 100 : 50}
            fill={areaColor}
          />
        </G>
        <CourtLines
          sport={sport}
          stroke={lineColor}
          strokeOpacity={0.55}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}
