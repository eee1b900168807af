import {useMemo} from 'react';

import {selectPlayersById} from 'data/redux/players/selectors';
import {MY_PLAYER_ID, type Lineup, type LineupSlot} from 'features/players';
import type {MatchSetup, Team} from 'features/scoring';
import {translate} from 'i18n';

import {useAppSelector} from './useStore';

export type PlayerNames = {
  /** Null for a placeholder, and for the user until they enter a name. */
  findName(playerId: string | null): string | null;
  /** The name, or "You" for the user without one. */
  getPlayerName(playerId: string): string;
  /** The name, or the role of a player without one: "Partner", "Opponent 2". */
  getSlotName(lineup: Lineup, slot: LineupSlot): string;
  /** "Maya & Leo"; "Us" or "Them" when nobody in the team has a name. */
  getTeamNames(setup: MatchSetup): Record<Team, string>;
};

function getRoleName(lineup: Lineup, {team, playerIndex}: LineupSlot): string {
  if (team === 'A') {
    const isMe = lineup.A[playerIndex] === MY_PLAYER_ID;
    return translate(isMe ? 'match.you' : 'match.partner');
  }
  return lineup.B.length === 1
    ? translate('match.opponent')
    : translate('match.numberedOpponent', {number: playerIndex + 1});
}

export function usePlayerNames(): PlayerNames {
  const playersById = useAppSelector(selectPlayersById);

  return useMemo(() => {
    const findName: PlayerNames['findName'] = playerId =>
      (playerId && playersById.get(playerId)?.name) || null;

    const getSlotName: PlayerNames['getSlotName'] = (lineup, slot) =>
      findName(lineup[slot.team][slot.playerIndex]) ??
      getRoleName(lineup, slot);

    function getTeamName(lineup: Lineup, team: Team): string {
      const [first, second] = lineup[team].map((_id, playerIndex) =>
        getSlotName(lineup, {team, playerIndex}),
      );
      if (second === undefined) {
        return first;
      }
      return lineup[team].some(findName)
        ? translate('match.pair', {first, second})
        : translate(`match.team.${team}`);
    }

    return {
      findName,
      getSlotName,
      getPlayerName: playerId =>
        findName(playerId) ??
        translate(playerId === MY_PLAYER_ID ? 'match.you' : 'match.opponent'),
      getTeamNames({teamA, teamB}) {
        const lineup = {A: teamA, B: teamB};
        return {A: getTeamName(lineup, 'A'), B: getTeamName(lineup, 'B')};
      },
    };
  }, [playersById]);
}
