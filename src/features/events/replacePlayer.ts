import type {EventState, Pair, Pairing} from './schemas';

/** Gives the roster entry, schedule and results of `fromId` to `toId`, who must not be on the roster. */
export function replaceEventPlayer(
  {event, games}: EventState,
  fromId: string,
  toId: string,
): EventState {
  const replaceId = (playerId: string): string =>
    playerId === fromId ? toId : playerId;
  const replaceInPair = ([first, second]: Pair): Pair => [
    replaceId(first),
    replaceId(second),
  ];
  const replaceInGame = <Game extends Pairing>(game: Game): Game => ({
    ...game,
    pairA: replaceInPair(game.pairA),
    pairB: replaceInPair(game.pairB),
  });
  return {
    event: {
      ...event,
      roster: event.roster.map(entry => ({
        ...entry,
        playerId: replaceId(entry.playerId),
      })),
      rounds: event.rounds.map(round => ({
        games: round.games.map(replaceInGame),
        restingIds: round.restingIds.map(replaceId),
      })),
    },
    games: games.map(replaceInGame),
  };
}
