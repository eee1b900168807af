import {generateAmericanoRounds} from './americano';
import {continueAmericanoRounds, planMexicanoRound} from './continuation';
import {hasRoundPlayers, isGameStarted, listRoundGames} from './games';
import type {EventRecord, EventRound, EventState} from './schemas';
import {getMaxCourtCount} from './slots';
import {computeStandings} from './standings';

export function listActiveIds({roster}: EventRecord): string[] {
  return roster
    .filter(entry => entry.status === 'active')
    .map(entry => entry.playerId);
}

export function getUsedCourtCount(event: EventRecord): number {
  return Math.min(
    event.courtCount,
    getMaxCourtCount(listActiveIds(event).length),
  );
}

/** The leading rounds whose pairs can no longer change: past, locked or scored. */
export function countFixedRounds({event, games}: EventState): number {
  return Math.max(
    event.currentRoundIndex,
    event.lockedRoundCount,
    ...games.filter(isGameStarted).map(game => game.roundIndex + 1),
  );
}

function planRoundsAfter(
  state: EventState,
  history: EventRound[],
): EventRound[] {
  const {event} = state;
  const playerIds = listActiveIds(event);
  const options = {courtCount: getUsedCourtCount(event), seed: event.seed};
  if (event.type === 'americano') {
    const roundCount = Math.max(0, event.roundCount - history.length);
    return history.length === 0
      ? generateAmericanoRounds({...options, playerIds, roundCount})
      : continueAmericanoRounds({...options, playerIds, history}, roundCount);
  }
  // A Mexicano round depends on the standings, so none is planned ahead.
  if (history.length > event.currentRoundIndex) {
    return [];
  }
  const rankedIds = computeStandings(state)
    .map(row => row.playerId)
    .filter(playerId => playerIds.includes(playerId));
  return [planMexicanoRound({...options, playerIds: rankedIds, history})];
}

/** Keeps the first `keptCount` rounds and plans the others. Returns `state` itself if the schedule is unchanged. */
export function planRounds(
  state: EventState,
  keptCount = countFixedRounds(state),
): EventState {
  const history = state.event.rounds.slice(0, keptCount);
  const rounds = [...history, ...planRoundsAfter(state, history)];
  return JSON.stringify(rounds) === JSON.stringify(state.event.rounds)
    ? state
    : {...state, event: {...state.event, rounds}};
}

export function isCurrentRoundEqual(
  first: EventRecord,
  second: EventRecord,
): boolean {
  return (
    JSON.stringify(first.rounds[first.currentRoundIndex]) ===
    JSON.stringify(second.rounds[first.currentRoundIndex])
  );
}

/** True if the current round has no point, and was planned for other players or another court count. */
export function isCurrentRoundOutdated(state: EventState): boolean {
  const {event} = state;
  const round = event.rounds[event.currentRoundIndex];
  return (
    !listRoundGames(state, event.currentRoundIndex).some(isGameStarted) &&
    (!hasRoundPlayers(round, listActiveIds(event)) ||
      round.games.length !== getUsedCourtCount(event))
  );
}
