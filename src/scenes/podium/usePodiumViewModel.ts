import {useMemo} from 'react';

import {
  computeStandings,
  countPlayedRounds,
  listPodiumSteps,
  type EventState,
  type Standing,
} from 'features/events';
import {MY_PLAYER_ID} from 'features/players';
import {usePlayerNames} from 'hooks/usePlayerNames';
import {useRepeatEvent} from 'hooks/useRepeatEvent';
import {joinDetails, translate} from 'i18n';
import {formatStandingScore, formatWinnerHeadline} from 'i18n/eventText';
import {useStackNavigation} from 'scenes/navigation/routes';

/** A step with more players shows their number, and the list below names them. */
export const MAX_STEP_NAME_COUNT = 3;

export type PodiumPlayer = {
  playerId: string;
  name: string;
  isMe: boolean;
  rank: number;
  score: string;
};

export type PodiumViewModel = {
  eventName: string;
  headline: string;
  details: string;
  /** Best first. */
  steps: PodiumPlayer[][];
  /** Everyone whom no step names. */
  otherPlayers: PodiumPlayer[];
  postToCrew(): void;
  openRounds(): void;
  repeatEvent(): void;
};

export function usePodiumViewModel(state: EventState): PodiumViewModel {
  const {event} = state;
  const navigation = useStackNavigation();
  const {getPlayerName} = usePlayerNames();
  const repeatEvent = useRepeatEvent();
  const standings = useMemo(() => computeStandings(state), [state]);
  const steps = listPodiumSteps(standings);
  const namedRows = steps
    .filter(step => step.length <= MAX_STEP_NAME_COUNT)
    .flat();

  const createPlayer = (row: Standing): PodiumPlayer => ({
    playerId: row.playerId,
    name: getPlayerName(row.playerId),
    isMe: row.playerId === MY_PLAYER_ID,
    rank: row.rank,
    score: formatStandingScore(row, event.ranking),
  });

  return {
    eventName: event.name,
    headline: formatWinnerHeadline(standings, getPlayerName),
    details: joinDetails(
      translate('events.playerCount', {count: standings.length}),
      translate('events.roundCount', {count: countPlayedRounds(state)}),
    ),
    steps: steps.map(step => step.map(createPlayer)),
    otherPlayers: standings
      .filter(row => !namedRows.includes(row))
      .map(createPlayer),
    postToCrew: () => navigation.navigate('ShareToCrew', {eventId: event.id}),
    openRounds: () => navigation.navigate('EventRounds', {eventId: event.id}),
    repeatEvent: () => repeatEvent(event),
  };
}
