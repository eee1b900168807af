import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';

import {CourtLines} from 'components/CourtLines';
import {colors} from 'theme/tokens';

export function CourtIllustration(): ReactElement {
  return (
    <View aria-hidden className="max-h-80 min-h-32 grow">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 370 290">
          <Defs>
            <RadialGradient id="courtGlow">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.36} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={185} cy={145} r={145} fill="url(#courtGlow)" />
          <CourtLines
            sport="padel"
            stroke={colors.textSecondary}
            strokeWidth={1.3}
            transform="matrix(0.86 0.92 1.37 -0.57 5 160)"
          />
          <Path
            d="M100 182Q176 -4 270 94"
            fill="none"
            stroke={colors.teamA}
            strokeWidth={2.2}
            strokeDasharray="2 7"
            strokeLinecap="round"
          />
          <Circle cx={270} cy={94} r={19} fill={colors.teamA} opacity={0.16} />
          <Circle cx={270} cy={94} r={12} fill={colors.teamA} />
        </Svg>
      </View>
    </View>
  );
}
