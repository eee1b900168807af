import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {Card} from 'components/Card';
import {Text, type TextTone} from 'components/Text';
import {
  countRemainingPoints,
  isGameFinal,
  isGameStarted,
  type EventGame,
  type EventRecord,
} from 'features/events';
import {MY_PLAYER_ID} from 'features/players';
import type {Team} from 'features/scoring';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {translate} from 'i18n';
import {formatPair} from 'i18n/eventText';

import type {EventRoundsViewModel} from './useEventRoundsViewModel';

type CourtCardProps = {game: EventGame; viewModel: EventRoundsViewModel};
type GameStage = 'coming' | 'open' | 'final' | 'skipped';

const STAGE_TONES: Record<GameStage, TextTone> = {
  coming: 'secondary',
  open: 'highlight',
  final: 'teamA',
  skipped: 'teamB',
};

// Taps beside the scores reach the button behind the row.
const styles = StyleSheet.create({row: {pointerEvents: 'box-none'}});

function getGameStage(event: EventRecord, game: EventGame): GameStage {
  if (isGameFinal(event, game)) {
    return 'final';
  }
  if (game.roundIndex > event.currentRoundIndex) {
    return 'coming';
  }
  return event.status === 'running' &&
    game.roundIndex === event.currentRoundIndex
    ? 'open'
    : 'skipped';
}

function formatOpenGame(event: EventRecord, game: EventGame): string {
  return translate(
    isGameStarted(game) ? 'events.pointsLeft' : 'events.play.gamePoints',
    {
      count: countRemainingPoints(event, game),
    },
  );
}

function PairNames({game, team}: {game: EventGame; team: Team}): ReactElement {
  const {getPlayerName} = usePlayerNames();
  return (
    <View className="flex-1" style={{pointerEvents: 'none'}}>
      {game[`pair${team}`].map((playerId, index) => (
        <Text
          key={index}
          variant="bodyStrong"
          tone={playerId === MY_PLAYER_ID ? 'teamA' : 'primary'}
          numberOfLines={1}
          // The end of a name tells namesakes apart.
          ellipsizeMode="middle"
          isCompact
          className={clsx(team === 'B' && 'text-right')}>
          {getPlayerName(playerId)}
        </Text>
      ))}
    </View>
  );
}

function ScoreButton({
  game,
  team,
  viewModel,
}: CourtCardProps & {team: Team}): ReactElement {
  const {getPlayerName} = usePlayerNames();
  const points = game.score[team];
  return (
    <Pressable
      role="button"
      aria-label={translate('events.play.enterScore', {
        number: game.courtIndex + 1,
        pair: formatPair(game[`pair${team}`], getPlayerName),
        points,
      })}
      onPress={() => viewModel.openSheet({type: 'score', game, team})}
      className="min-h-14 min-w-14 items-center justify-center px-1 rounded-md border border-controlBorder bg-surface active:opacity-60">
      <Text variant="title" tone={isGameStarted(game) ? 'primary' : 'muted'}>
        {isGameStarted(game) ? points : '–'}
      </Text>
    </Pressable>
  );
}

/** A tap on a score enters it. A tap elsewhere opens the Court Board, or the correction once the game is over. */
export function CourtCard(props: CourtCardProps): ReactElement {
  const {game, viewModel} = props;
  const {event} = viewModel.state;
  const {getPlayerName} = usePlayerNames();
  const stage = getGameStage(event, game);
  const number = game.courtIndex + 1;
  const label = translate(
    stage === 'open' ? 'events.play.openBoard' : 'events.play.openScore',
    {
      number,
      game: translate('events.play.versus', {
        first: formatPair(game.pairA, getPlayerName),
        second: formatPair(game.pairB, getPlayerName),
      }),
    },
  );
  return (
    <Card padding="none" className="gap-1 px-3.5 py-2.5">
      {stage !== 'coming' && (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() =>
            stage === 'open'
              ? viewModel.openBoard(game)
              : viewModel.openSheet({type: 'score', game, team: 'A'})
          }
          className="absolute inset-0 bg-transparent active:bg-white/10"
        />
      )}
      <View
        className="flex-row flex-wrap items-center justify-between gap-x-2"
        style={{pointerEvents: 'none'}}>
        <Text variant="label" tone="secondary">
          {translate('events.court', {number})}
        </Text>
        <Text variant="captionStrong" tone={STAGE_TONES[stage]}>
          {stage === 'open'
            ? formatOpenGame(event, game)
            : translate(`events.stage.${stage}`)}
        </Text>
      </View>
      <View
        className="min-h-14 flex-row items-center gap-1.5"
        style={styles.row}>
        <PairNames game={game} team="A" />
        {stage === 'coming' ? (
          <Text variant="heading" tone="muted" className="px-2">
            {translate('events.play.versusShort')}
          </Text>
        ) : (
          <>
            <ScoreButton {...props} team="A" />
            <ScoreButton {...props} team="B" />
          </>
        )}
        <PairNames game={game} team="B" />
      </View>
    </Card>
  );
}
