import {
  DEFAULT_PADEL_RULES,
  DEFAULT_PICKLEBALL_RULES,
  type MatchRules,
  type MatchSetup,
  type PadelRules,
  type PickleballRules,
  type Sport,
  type Team,
} from 'features/scoring';

import {resolveLineup, type Lineup, type LineupSlot} from './lineup';
import {MY_PLAYER_ID, type Player} from './player';

/** The choices of Match Setup. It keeps the options that the current sport or format hides. */
export type MatchDraft = {
  sport: Sport;
  format: 'singles' | 'doubles';
  rules: {padel: PadelRules; pickleball: PickleballRules};
  /** Two slots per team. The user is the first of team A. */
  lineup: Lineup;
  firstServingTeam: Team;
  firstServerIndexes: Record<Team, number>;
  courtId: string | null;
};

export const DEFAULT_MATCH_DRAFT: MatchDraft = {
  sport: 'padel',
  format: 'doubles',
  rules: {padel: DEFAULT_PADEL_RULES, pickleball: DEFAULT_PICKLEBALL_RULES},
  lineup: {A: [MY_PLAYER_ID, null], B: [null, null]},
  firstServingTeam: 'A',
  firstServerIndexes: {A: 0, B: 0},
  courtId: null,
};

export function getDraftRules(draft: MatchDraft): MatchRules {
  return draft.rules[draft.sport];
}

/** The slots that the draft's format uses. */
export function getDraftLineup({format, lineup}: MatchDraft): Lineup {
  const teamSize = format === 'doubles' ? 2 : 1;
  return {A: lineup.A.slice(0, teamSize), B: lineup.B.slice(0, teamSize)};
}

export function getFirstServerSlot(draft: MatchDraft, team: Team): LineupSlot {
  const isDoubles = draft.format === 'doubles';
  return {team, playerIndex: isDoubles ? draft.firstServerIndexes[team] : 0};
}

/** Empties the slots of players who were removed or merged since the draft was stored. */
export function dropUnavailablePlayers(
  draft: MatchDraft,
  players: readonly Player[],
): MatchDraft {
  const getAvailableId = (playerId: string | null): string | null =>
    players.some(({id, isRemoved}) => id === playerId && !isRemoved)
      ? playerId
      : null;
  const {A, B} = draft.lineup;
  return {
    ...draft,
    lineup: {A: A.map(getAvailableId), B: B.map(getAvailableId)},
  };
}

export function createSetupFromDraft(
  draft: MatchDraft,
  matchId: string,
): MatchSetup {
  const {teamA, teamB} = resolveLineup(getDraftLineup(draft), matchId);
  const orderByServe = (playerIds: string[], team: Team): string[] =>
    getFirstServerSlot(draft, team).playerIndex === 0
      ? playerIds
      : [...playerIds].reverse();
  return {
    rules: getDraftRules(draft),
    teamA: orderByServe(teamA, 'A'),
    teamB: orderByServe(teamB, 'B'),
    firstServingTeam: draft.firstServingTeam,
  };
}
