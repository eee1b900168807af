import type {ReactElement, Ref} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {BadgeBurst} from 'components/BadgeMedal/BadgeBurst';
import {CourtLines} from 'components/CourtLines';
import {FixedText} from 'components/FixedText';
import {GradientFill} from 'components/GradientFill';
import {ServeBall} from 'components/ServeBall';
import type {Badge} from 'features/badges';
import {MY_PLAYER_ID} from 'features/players';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {joinDetails, translate} from 'i18n';
import {useBadgeTexts} from 'scenes/badges/useBadgeTexts';
import {colors, gradients} from 'theme/tokens';

export const POSTER_SIZE = {width: 1080, height: 1350};

const CENTERED = {textAlign: 'center'} as const;

type BadgePosterProps = {badge: Badge; width: number; ref: Ref<View>};

/** The share image. Every size is a fraction of `width`, so the export is the same on any device. */
export function BadgePoster({
  badge,
  width,
  ref,
}: BadgePosterProps): ReactElement {
  const {name, goal, status} = useBadgeTexts(badge);
  const myName = usePlayerNames().findName(MY_PLAYER_ID);
  const height = (width * POSTER_SIZE.height) / POSTER_SIZE.width;
  const unit = width / 100;
  return (
    <View
      ref={ref}
      collapsable={false}
      className="items-center justify-between bg-background"
      style={{width, height, padding: 6 * unit}}>
      <GradientFill colors={gradients.stage} direction="vertical" />
      <View aria-hidden className="absolute inset-0">
        <Svg width={width} height={height} viewBox="0 0 100 125">
          <CourtLines
            sport="padel"
            stroke={colors.white}
            strokeOpacity={0.08}
            strokeWidth={0.6}
            transform="translate(48 -42) rotate(28) scale(0.8)"
          />
        </Svg>
      </View>
      <FixedText
        size={3.4 * unit}
        weight="extrabold"
        color={colors.highlight}
        style={{letterSpacing: 0.4 * unit, textTransform: 'uppercase'}}>
        {translate('badges.unlocked')}
      </FixedText>
      <BadgeBurst badge={badge} size={66 * unit} />
      <View style={{gap: unit}}>
        <FixedText role="heading" size={8 * unit} style={CENTERED}>
          {name}
        </FixedText>
        <FixedText size={3.9 * unit} weight="regular" style={CENTERED}>
          {goal}
        </FixedText>
        <FixedText
          size={3.6 * unit}
          weight="bold"
          color={colors.textSecondary}
          numberOfLines={1}
          style={CENTERED}>
          {joinDetails(myName, status)}
        </FixedText>
      </View>
      <View className="flex-row items-center" style={{gap: 2 * unit}}>
        <ServeBall size={3.2 * unit} />
        <FixedText size={4 * unit}>{translate('common.appName')}</FixedText>
      </View>
    </View>
  );
}
