import {isGameFinal, listRoundGames} from './games';
import {countFixedRounds, listActiveIds, planRounds} from './schedule';
import {
  MAX_PLAYER_COUNT,
  MAX_ROUND_COUNT,
  PLAYERS_PER_COURT,
  type EventRecord,
  type EventState,
  type RosterEntry,
} from './schemas';

/** A pure change. It keeps the identity of each record that it does not modify. */
export type EventChange = (state: EventState) => EventState;

type EventSettings = Pick<
  EventRecord,
  | 'id'
  | 'name'
  | 'sport'
  | 'type'
  | 'courtCount'
  | 'pointsPerGame'
  | 'roundCount'
  | 'seed'
  | 'createdAt'
>;

type RosterError = 'tooFewPlayers' | 'tooManyPlayers';

function updateEvent(
  state: EventState,
  changes: Partial<EventRecord>,
): EventState {
  return {...state, event: {...state.event, ...changes}};
}

export function createEvent(
  settings: EventSettings,
  playerIds: readonly string[],
): EventState {
  return planRounds({
    event: {
      ...settings,
      roster: playerIds.map(playerId => ({playerId, status: 'active'})),
      rounds: [],
      currentRoundIndex: 0,
      lockedRoundCount: 0,
      ranking: 'total',
      status: 'running',
      endedAt: null,
    },
    games: [],
  });
}

/** `entry.playerId` may be new to the roster. */
export function findRosterError(
  event: EventRecord,
  entry: RosterEntry,
): RosterError | null {
  const otherCount = listActiveIds(event).filter(
    playerId => playerId !== entry.playerId,
  ).length;
  const activeCount = otherCount + Number(entry.status === 'active');
  if (activeCount < PLAYERS_PER_COURT) {
    return 'tooFewPlayers';
  }
  return activeCount > MAX_PLAYER_COUNT ? 'tooManyPlayers' : null;
}

/** Adds a player or changes their status, and plans the rounds that are not fixed. */
export function setRosterEntry(
  state: EventState,
  entry: RosterEntry,
): EventState {
  const error = findRosterError(state.event, entry);
  if (error) {
    throw new RangeError(
      `Setting ${entry.playerId} to ${entry.status} fails with ${error}`,
    );
  }
  const entriesById = new Map(
    [...state.event.roster, entry].map(item => [item.playerId, item]),
  );
  return planRounds(updateEvent(state, {roster: [...entriesById.values()]}));
}

export function setCourtCount(
  state: EventState,
  courtCount: number,
): EventState {
  return planRounds(updateEvent(state, {courtCount}));
}

export function getMinRoundCount(state: EventState): number {
  return Math.max(state.event.currentRoundIndex + 1, countFixedRounds(state));
}

/** Appends or drops rounds at the end; the others keep their pairs. `requestedCount` is clamped. */
export function setRoundCount(
  state: EventState,
  requestedCount: number,
): EventState {
  const roundCount = Math.min(
    MAX_ROUND_COUNT,
    Math.max(getMinRoundCount(state), requestedCount),
  );
  return planRounds(updateEvent(state, {roundCount}), roundCount);
}

/** Pairs an unstarted Mexicano round again after the standings changed. */
export function applyStandings(state: EventState): EventState {
  const {type, status} = state.event;
  return type === 'mexicano' && status === 'running'
    ? planRounds(state)
    : state;
}

export function setRanking(
  state: EventState,
  ranking: EventRecord['ranking'],
): EventState {
  return applyStandings(updateEvent(state, {ranking}));
}

/** Records that the current round is on court, although it has no score yet. */
export function lockCurrentRound(state: EventState): EventState {
  return updateEvent(state, {
    lockedRoundCount: state.event.currentRoundIndex + 1,
  });
}

/** Reverts `lockCurrentRound` and plans the rounds that are no longer fixed. */
export function replanCurrentRound(state: EventState): EventState {
  return planRounds(updateEvent(state, {lockedRoundCount: 0}));
}

export function isLastRound(event: EventRecord): boolean {
  return event.currentRoundIndex + 1 >= event.roundCount;
}

/** The courts of the current round without a final score. */
export function listPendingCourtIndexes(state: EventState): number[] {
  return listRoundGames(state, state.event.currentRoundIndex)
    .filter(game => !isGameFinal(state.event, game))
    .map(game => game.courtIndex);
}

/** Has no effect in the last round. */
export function startNextRound(state: EventState): EventState {
  const {currentRoundIndex, rounds} = state.event;
  return isLastRound(state.event)
    ? state
    : planRounds(
        updateEvent(state, {currentRoundIndex: currentRoundIndex + 1}),
        rounds.length,
      );
}

export function finishEvent(
  state: EventState,
  ranking: EventRecord['ranking'],
  endedAt: number,
): EventState {
  return updateEvent(state, {status: 'done', ranking, endedAt});
}

export function reopenEvent(state: EventState): EventState {
  return applyStandings(updateEvent(state, {status: 'running', endedAt: null}));
}
