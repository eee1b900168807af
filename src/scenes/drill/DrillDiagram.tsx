import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Rect} from 'react-native-svg';

import {CourtLines} from 'components/CourtLines';
import {Text} from 'components/Text';
import type {Drill} from 'features/coach';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

/** Turns the court so that the user's baseline is on the left and their right-hand side is at the bottom. */
const LANDSCAPE_TRANSFORM = 'matrix(0 1 1 0 0 0)';

function LegendItem({
  label,
  markerClass,
}: {
  label: string;
  markerClass: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2.5 w-2.5 ${markerClass}`} />
      <Text variant="footnote" tone="secondary">
        {label}
      </Text>
    </View>
  );
}

/** Decorative: the setup text beside it states the same positions. */
export function DrillDiagram({drill}: {drill: Drill}): ReactElement {
  const [[left, near], [right, far]] = drill.targetArea;
  const [[userX, userY]] = drill.players;
  const ballX = (left + right) / 2;
  const ballY = (near + far) / 2;
  return (
    <View aria-hidden className="gap-1">
      <View style={{aspectRatio: 216 / 112}}>
        <Svg width="100%" height="100%" viewBox="-8 -6 216 112">
          <G transform={LANDSCAPE_TRANSFORM}>
            <Rect width={100} height={200} fill={colors.accentDeep} />
            <CourtLines
              sport={drill.sport}
              stroke={colors.white}
              strokeOpacity={0.45}
            />
            <Line
              x1={-4}
              x2={104}
              y1={100}
              y2={100}
              stroke={colors.white}
              strokeWidth={1.6}
              strokeLinecap="round"
            />
            <Rect
              x={left}
              y={near}
              width={right - left}
              height={far - near}
              fill={colors.highlight}
              fillOpacity={0.35}
              stroke={colors.highlight}
            />
            <Line
              x1={userX}
              y1={userY}
              x2={ballX}
              y2={ballY}
              stroke={colors.teamA}
              strokeWidth={1.4}
              strokeDasharray="1 4"
              strokeLinecap="round"
            />
            <Circle cx={ballX} cy={ballY} r={2.2} fill={colors.teamA} />
            {drill.players.map(([x, y], index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={5.5}
                fill={index === 0 ? colors.teamA : colors.white}
                stroke={colors.card}
              />
            ))}
          </G>
        </Svg>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <LegendItem
          label={translate('match.you')}
          markerClass="rounded-full bg-teamA"
        />
        {drill.players.length > 1 && (
          <LegendItem
            label={translate('coach.drill.partner')}
            markerClass="rounded-full bg-white"
          />
        )}
        <LegendItem
          label={translate('coach.drill.aim')}
          markerClass="bg-highlight"
        />
      </View>
    </View>
  );
}
