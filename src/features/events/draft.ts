import {findNameError, getNameKey, normalizeName} from 'features/players';

import {proposeRoundCount} from './roundCounts';
import {MAX_PLAYER_COUNT, PLAYERS_PER_COURT, type EventRecord} from './schemas';
import {getMaxCourtCount} from './slots';

/** The choices of Event Setup. Players are names until the event is created, so a typo never reaches People. */
export type EventDraft = Pick<
  EventRecord,
  'name' | 'sport' | 'type' | 'pointsPerGame'
> & {
  playerNames: string[];
  /** Null uses every court that the players can fill. */
  courtCount: number | null;
  /** Null follows the proposal. */
  roundCount: number | null;
};

export const DEFAULT_EVENT_DRAFT: EventDraft = {
  name: '',
  sport: 'padel',
  type: 'americano',
  pointsPerGame: 24,
  playerNames: [],
  courtCount: null,
  roundCount: null,
};

export type DraftPlan = {
  /** Clamped to the valid range, so that an incomplete draft has a plan too. */
  playerCount: number;
  courtCount: number;
  maxCourtCount: number;
  roundCount: number;
  proposedRoundCount: number;
};

export function getDraftPlan(draft: EventDraft): DraftPlan {
  const playerCount = Math.min(
    MAX_PLAYER_COUNT,
    Math.max(PLAYERS_PER_COURT, draft.playerNames.length),
  );
  const maxCourtCount = getMaxCourtCount(playerCount);
  const courtCount = Math.min(draft.courtCount ?? Infinity, maxCourtCount);
  const proposedRoundCount = proposeRoundCount({playerCount, courtCount});
  return {
    playerCount,
    courtCount,
    maxCourtCount,
    roundCount: draft.roundCount ?? proposedRoundCount,
    proposedRoundCount,
  };
}

export function findDraftError({
  name,
  playerNames,
}: EventDraft): 'tooFewPlayers' | 'tooManyPlayers' | 'nameTooLong' | null {
  if (playerNames.length < PLAYERS_PER_COURT) {
    return 'tooFewPlayers';
  }
  if (playerNames.length > MAX_PLAYER_COUNT) {
    return 'tooManyPlayers';
  }
  return findNameError(name) === 'tooLong' ? 'nameTooLong' : null;
}

export function includesName(names: readonly string[], name: string): boolean {
  const nameKey = getNameKey(name);
  return names.some(other => getNameKey(other) === nameKey);
}

/** Appends each of `newNames` that is not present yet. */
export function appendNames(
  names: readonly string[],
  newNames: readonly string[],
): string[] {
  return newNames.reduce(
    (result, name) =>
      includesName(result, name) ? result : [...result, normalizeName(name)],
    [...names],
  );
}

/** The settings of `event` with everyone who was on its roster. `findName` returns null for an unknown player. */
export function createRepeatDraft(
  event: EventRecord,
  findName: (playerId: string) => string | null,
): EventDraft {
  const {name, sport, type, pointsPerGame, courtCount, roundCount} = event;
  const playerNames = appendNames(
    [],
    event.roster.flatMap(({playerId}) => findName(playerId) ?? []),
  );
  return {
    name,
    sport,
    type,
    pointsPerGame,
    playerNames,
    courtCount,
    roundCount,
  };
}
