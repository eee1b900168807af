import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Avatar} from 'components/Avatar';
import {FixedText} from 'components/FixedText';
import {GradientFill} from 'components/GradientFill';
import {Icon} from 'components/Icon';
import {translate} from 'i18n';
import {colors} from 'theme/tokens';

import {Confetti} from './Confetti';
import {useEntranceProgress} from './useEntranceProgress';
import {MAX_STEP_NAME_COUNT, type PodiumPlayer} from './usePodiumViewModel';

/** By rank. The lowest step appears first. */
const STEP_STYLES = [
  {color: colors.highlight, height: 160, avatarSize: 76, delayMs: 400},
  {color: colors.silver, height: 118, avatarSize: 58, delayMs: 200},
  {color: colors.bronze, height: 90, avatarSize: 58, delayMs: 0},
];

/** The avatar size by the number of players who share a step. */
const SHARED_AVATAR_SIZES = [Infinity, 50, 38];
const RISE_DISTANCE = 48;

type StageProps = {
  isAnimated: boolean;
  /** Multiplies the heights and the sizes of text and avatars. */
  scale: number;
};

function Step({
  players,
  isAnimated,
  scale,
}: StageProps & {players: PodiumPlayer[]}): ReactElement {
  const [{rank, score}] = players;
  const {color, height, avatarSize, delayMs} = STEP_STYLES[rank - 1];
  const progress = useEntranceProgress({isAnimated, delayMs, durationMs: 500});
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{translateY: RISE_DISTANCE * (1 - progress.value)}],
  }));
  const shownPlayers = players.slice(0, MAX_STEP_NAME_COUNT);
  const size =
    scale * Math.min(avatarSize, SHARED_AVATAR_SIZES[shownPlayers.length - 1]);
  const names =
    players.length > MAX_STEP_NAME_COUNT
      ? [translate('events.playerCount', {count: players.length})]
      : players.map(player => player.name);
  return (
    <Animated.View style={[{flex: 1, maxWidth: 190}, riseStyle]}>
      <View
        accessible
        role="img"
        aria-label={translate('events.podium.step', {
          rank,
          names: names.join(', '),
          score,
        })}
        className="items-center gap-0.5">
        {rank === 1 && (
          <Icon icon={Crown} color={colors.highlight} size={32 * scale} />
        )}
        <View className="flex-row pb-1 pl-3">
          {shownPlayers.map(({playerId, name, isMe}) => (
            <View key={playerId} className="-ml-3">
              <Avatar name={name} isMe={isMe} size={size} />
            </View>
          ))}
        </View>
        {names.map((name, index) => (
          <FixedText
            key={index}
            size={17 * scale}
            weight="extrabold"
            numberOfLines={names.length > 1 ? 1 : 2}
            style={{textAlign: 'center', alignSelf: 'stretch'}}>
            {name}
          </FixedText>
        ))}
        <FixedText size={15 * scale} weight="regular">
          {score}
        </FixedText>
        <View
          className="mt-1 items-center self-stretch overflow-hidden rounded-t-lg"
          style={{height: Math.round(height * scale)}}>
          <GradientFill
            colors={[color, `${color}B3`, `${color}14`]}
            direction="vertical"
          />
          <FixedText size={48 * scale} color={colors.black}>
            {rank}
          </FixedText>
        </View>
      </View>
    </Animated.View>
  );
}

/** `steps` is best first; the winners stand in the middle. */
export function PodiumSteps({
  steps,
  ...stageProps
}: StageProps & {steps: PodiumPlayer[][]}): ReactElement {
  const orderedSteps = [
    ...steps.slice(1, 2),
    ...steps.slice(0, 1),
    ...steps.slice(2),
  ];
  return (
    <View
      className="flex-row items-end justify-center gap-2"
      style={{paddingTop: 20 * stageProps.scale}}>
      <Confetti isAnimated={stageProps.isAnimated} />
      {orderedSteps.map(players => (
        <Step key={players[0].rank} players={players} {...stageProps} />
      ))}
    </View>
  );
}
