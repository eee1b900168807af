import type {ReactElement, Ref} from 'react';
import {View} from 'react-native';

import {FixedText} from 'components/FixedText';
import {GradientFill} from 'components/GradientFill';
import {Skew} from 'components/Skew';
import {translate} from 'i18n';
import {colors, gradients} from 'theme/tokens';

import {PodiumSteps} from './PodiumSteps';
import type {PodiumViewModel} from './usePodiumViewModel';

export const POSTER_PIXEL_SIZE = {width: 1080, height: 1920};

/** The same aspect ratio, and within the smallest phone. */
const POSTER_SIZE = {width: 315, height: 560};

/** Two columns of three fit below the steps. */
const MAX_OTHER_PLAYER_COUNT = 6;

/** A longer headline, which names two winners, needs a smaller font to fit three lines. */
const MAX_LARGE_HEADLINE_LENGTH = 55;

type PodiumPosterProps = {viewModel: PodiumViewModel; ref: Ref<View>};

/** The exported image: the podium at a fixed size, without animation. */
export function PodiumPoster({
  viewModel,
  ref,
}: PodiumPosterProps): ReactElement {
  const otherPlayers = viewModel.otherPlayers.slice(0, MAX_OTHER_PLAYER_COUNT);
  return (
    <View
      ref={ref}
      collapsable={false}
      className="justify-center gap-1 bg-background px-5"
      style={POSTER_SIZE}>
      <GradientFill colors={gradients.stage} direction="vertical" />
      <Skew className="self-center">
        <View className="rounded-[5px] bg-highlight px-2.5 py-0.5">
          <FixedText size={10} numberOfLines={1} color={colors.black}>
            {viewModel.eventName.toUpperCase()}
          </FixedText>
        </View>
      </Skew>
      <FixedText
        size={viewModel.headline.length > MAX_LARGE_HEADLINE_LENGTH ? 17 : 22}
        numberOfLines={3}
        style={{textAlign: 'center'}}>
        {viewModel.headline}
      </FixedText>
      <FixedText size={12} weight="regular" style={{textAlign: 'center'}}>
        {viewModel.details}
      </FixedText>
      <PodiumSteps steps={viewModel.steps} isAnimated={false} scale={0.76} />
      <View className="-mx-3 flex-row flex-wrap py-2">
        {otherPlayers.map(({playerId, rank, name, score}) => (
          <View key={playerId} className="w-1/2 flex-row gap-1.5 px-3 py-1">
            <FixedText size={11} color={colors.textSecondary}>
              {rank}
            </FixedText>
            <FixedText
              size={11}
              weight="bold"
              numberOfLines={1}
              style={{flex: 1}}>
              {name}
            </FixedText>
            <FixedText size={11} weight="regular" color={colors.textSecondary}>
              {score}
            </FixedText>
          </View>
        ))}
      </View>
      <FixedText size={13} color={colors.teamB} style={{textAlign: 'center'}}>
        {translate('common.appName')}
      </FixedText>
    </View>
  );
}
