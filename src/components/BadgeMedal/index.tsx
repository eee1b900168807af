import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import {isBadgeUnlocked, type Badge} from 'features/badges';
import {colors} from 'theme/tokens';

import {BADGE_ARTWORK} from './artwork';

/** Starts at the top corner and runs clockwise, in a 100 by 112 box. */
const HEXAGON = 'M50 4L95 30V82L50 108L5 82V30Z';
const HEXAGON_PERIMETER = 312;
const INNER_HEXAGON = 'M50 13L87.2 34.5V77.5L50 99L12.8 77.5V34.5Z';
const UPPER_FACET = 'M50 4L95 30L5 82V30Z';
const ASPECT_RATIO = 100 / 112;

type BadgeMedalProps = {badge: Badge; width: number};

function BadgeMedalContent({badge, width}: BadgeMedalProps): ReactElement {
  const {color, shape, lines} = BADGE_ARTWORK[badge.key];
  const isUnlocked = isBadgeUnlocked(badge);
  const inkColor = isUnlocked ? color : colors.textMuted;
  const outlineLength = (HEXAGON_PERIMETER * badge.progress) / badge.target;
  return (
    <View aria-hidden>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 100 112">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={HEXAGON}
            fill={colors.surface}
            stroke={colors.controlBorder}
            strokeWidth={4}
          />
          {isUnlocked && (
            <>
              <Path d={HEXAGON} fill={color} opacity={0.12} />
              <Path d={UPPER_FACET} fill={color} opacity={0.08} />
              <Path d={INNER_HEXAGON} stroke={color} opacity={0.35} />
            </>
          )}
          {badge.progress > 0 && (
            <Path
              d={HEXAGON}
              stroke={color}
              strokeWidth={4}
              strokeDasharray={[outlineLength, HEXAGON_PERIMETER]}
              opacity={isUnlocked ? 1 : 0.6}
            />
          )}
          <G
            transform="translate(26 32)"
            stroke={inkColor}
            strokeWidth={3}
            opacity={isUnlocked ? 1 : 0.6}>
            <Path
              d={shape}
              fill={inkColor}
              fillOpacity={0.3}
              fillRule="evenodd"
            />
            <Path d={lines} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

/** A badge's artwork. While it is locked, the coloured part of the outline shows its progress. */
export const BadgeMedal = memo(BadgeMedalContent);
