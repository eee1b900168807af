import {sumScore, ZERO_SCORE} from 'features/scoring';

import type {
  EventGame,
  EventRecord,
  EventRound,
  EventState,
  GameKey,
  Pairing,
} from './schemas';

/** The record id of a game, which is equal on every device. */
export function getEventGameId({
  eventId,
  roundIndex,
  courtIndex,
}: GameKey): string {
  return `${eventId}:${roundIndex}:${courtIndex}`;
}

export function parseEventGameId(gameId: string): GameKey {
  const parts = gameId.split(':');
  const [roundIndex, courtIndex] = parts.splice(-2).map(Number);
  return {eventId: parts.join(':'), roundIndex, courtIndex};
}

export function listGamePlayerIds({pairA, pairB}: Pairing): string[] {
  return [...pairA, ...pairB];
}

/** True if `playerIds` are exactly the players who play or rest in `round`. */
export function hasRoundPlayers(
  {games, restingIds}: EventRound,
  playerIds: readonly string[],
): boolean {
  const presentIds = [...games.flatMap(listGamePlayerIds), ...restingIds];
  return (
    presentIds.length === playerIds.length &&
    presentIds.every(playerId => playerIds.includes(playerId))
  );
}

export function isGameStarted(game: EventGame): boolean {
  return sumScore(game.score) > 0;
}

export function countRemainingPoints(
  event: EventRecord,
  game: EventGame,
): number {
  return event.pointsPerGame - sumScore(game.score);
}

export function isGameFinal(event: EventRecord, game: EventGame): boolean {
  return countRemainingPoints(event, game) === 0;
}

/** One game per court: its record if it has a point, otherwise the scheduled pairs at 0-0. */
export function listRoundGames(
  {event, games}: EventState,
  roundIndex: number,
): EventGame[] {
  const startedGames = games.filter(
    game => game.roundIndex === roundIndex && isGameStarted(game),
  );
  return (event.rounds[roundIndex]?.games ?? []).map(
    (pairing, courtIndex) =>
      startedGames.find(game => game.courtIndex === courtIndex) ?? {
        ...pairing,
        eventId: event.id,
        roundIndex,
        courtIndex,
        score: ZERO_SCORE,
        rallyWinners: [],
      },
  );
}
