import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {Card} from 'components/Card';
import {CourtLines} from 'components/CourtLines';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {PrivacyNote} from 'scenes/crew/parts/PrivacyNote';
import {avatarColors, colors, gradients} from 'theme/tokens';

const FEATURES = [
  {key: 'chat', icon: MessagesSquare},
  {key: 'results', icon: Swords},
  {key: 'leaderboard', icon: Trophy},
] as const;

const PLAYERS = [
  {x: 92, y: 62, color: colors.teamA},
  {x: 66, y: 108, color: avatarColors[0]},
  {x: 226, y: 66, color: avatarColors[2]},
  {x: 204, y: 110, color: avatarColors[3]},
];

const BUBBLE_PATH =
  'M10 0H44A10 10 0 0 1 54 10V16A10 10 0 0 1 44 26H18L6 34 8 26A10 10 0 0 1 0 16V10A10 10 0 0 1 10 0Z';

function CrewIllustration(): ReactElement {
  return (
    <View aria-hidden className="h-36">
      <Svg width="100%" height="100%" viewBox="0 0 300 144">
        <G transform="matrix(-0.22 0.96 1.22 0 39 40)">
          <CourtLines
            sport="padel"
            stroke={colors.white}
            strokeOpacity={0.45}
            strokeWidth={1.5}
          />
        </G>
        {PLAYERS.map(({x, y, color}) => (
          <G key={color} transform={`translate(${x} ${y})`}>
            <Circle r={17} fill={color} />
            <Circle cy={-4} r={5} fill={colors.black} />
            <Path d="M-9 11A9 8 0 0 1 9 11Z" fill={colors.black} />
          </G>
        ))}
        {[PLAYERS[0], PLAYERS[2]].map(({x, y, color}) => (
          <G key={color} transform={`translate(${x + 4} ${y - 54})`}>
            <Path d={BUBBLE_PATH} fill={colors.white} />
            {[16, 27, 38].map(dotX => (
              <Circle key={dotX} cx={dotX} cy={13} r={3} fill={colors.accent} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

export function CrewsIntro(): ReactElement {
  return (
    <>
      <Card gradient={gradients.hero} className="gap-1">
        <CrewIllustration />
        <Text role="heading" variant="title" className="pt-2">
          {translate('crews.list.emptyTitle')}
        </Text>
        <Text variant="bodyStrong">{translate('crews.list.emptyMessage')}</Text>
      </Card>
      <Card className="gap-3">
        {FEATURES.map(({key, icon}) => (
          <View key={key} className="flex-row items-center gap-3">
            <Icon icon={icon} color={colors.teamB} />
            <Text variant="bodyStrong" className="flex-1">
              {translate(`crews.list.features.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
      <PrivacyNote />
    </>
  );
}
