import type {MatchSetup, Team} from 'features/scoring';

import {createPlaceholderId, isPlaceholderId} from './player';

/** The player ids of each team; null stands for a player without a name. */
export type Lineup = Record<Team, (string | null)[]>;

export type LineupSlot = {team: Team; playerIndex: number};

export function getLineup(setup: MatchSetup): Lineup {
  const getNamedId = (playerId: string): string | null =>
    isPlaceholderId(playerId) ? null : playerId;
  return {A: setup.teamA.map(getNamedId), B: setup.teamB.map(getNamedId)};
}

/** Gives each player without a name a placeholder id of the match. */
export function resolveLineup(
  lineup: Lineup,
  matchId: string,
): Pick<MatchSetup, 'teamA' | 'teamB'> {
  const resolveTeam = (team: Team): string[] =>
    lineup[team].map(
      (playerId, index) =>
        playerId ?? createPlaceholderId(matchId, team, index),
    );
  return {teamA: resolveTeam('A'), teamB: resolveTeam('B')};
}

/** Puts `playerId` in `slot` and takes it out of any other slot. */
export function setLineupPlayer(
  lineup: Lineup,
  slot: LineupSlot,
  playerId: string | null,
): Lineup {
  const updateTeam = (team: Team): (string | null)[] =>
    lineup[team].map((currentId, playerIndex) => {
      if (team === slot.team && playerIndex === slot.playerIndex) {
        return playerId;
      }
      return currentId === playerId ? null : currentId;
    });
  return {A: updateTeam('A'), B: updateTeam('B')};
}

export function listLineupIds(lineup: Lineup): string[] {
  return [...lineup.A, ...lineup.B].filter(playerId => playerId !== null);
}
