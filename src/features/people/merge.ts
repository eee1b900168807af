import type {Match} from 'features/matches';

/** Why two players cannot be one person. */
export type MergeConflict =
  | {type: 'match'; startedAt: number}
  | {type: 'event'; name: string};

export function replaceMatchPlayer(
  match: Match,
  fromId: string,
  toId: string,
): Match {
  const replaceIds = (playerIds: string[]): string[] =>
    playerIds.map(playerId => (playerId === fromId ? toId : playerId));
  const {setup} = match;
  return {
    ...match,
    setup: {
      ...setup,
      teamA: replaceIds(setup.teamA),
      teamB: replaceIds(setup.teamB),
    },
  };
}
