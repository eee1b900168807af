import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';

import type {Badge} from 'features/badges';

import {BadgeMedal} from '.';
import {BADGE_ARTWORK} from './artwork';

const RAY_ANGLES = Array.from({length: 12}, (_angle, index) => index * 30 + 15);
const MEDAL_WIDTH_RATIO = 0.56;

type BadgeBurstProps = {badge: Badge; size: number};

/** An unlocked badge that springs into a square of rays. */
export function BadgeBurst({badge, size}: BadgeBurstProps): ReactElement {
  const {color} = BADGE_ARTWORK[badge.key];
  const gradientId = `glow-${badge.key}-${Math.round(size)}`;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.value = withSpring(1, {duration: 700, dampingRatio: 0.5});
  }, [progress]);

  const medalStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: 0.3 + 0.7 * progress.value},
      {rotate: `${30 * (progress.value - 1)}deg`},
    ],
  }));

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{width: size, height: size}}>
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Defs>
            <RadialGradient
              id={gradientId}
              cx={0}
              cy={0}
              r={50}
              gradientUnits="userSpaceOnUse">
              <Stop offset={0.3} stopColor={color} stopOpacity={0.4} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={50} fill={`url(#${gradientId})`} opacity={0.6} />
          {RAY_ANGLES.map(angle => (
            <Path
              key={angle}
              d="M0 0L-5 -50H5Z"
              transform={`rotate(${angle})`}
              fill={`url(#${gradientId})`}
            />
          ))}
        </Svg>
      </View>
      <Animated.View style={medalStyle}>
        <BadgeMedal badge={badge} width={size * MEDAL_WIDTH_RATIO} />
      </Animated.View>
    </View>
  );
}
