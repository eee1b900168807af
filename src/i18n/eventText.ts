import {
  getPointsPerGame,
  isGameFinal,
  listRoundGames,
  MAX_PLAYER_COUNT,
  PLAYERS_PER_COURT,
  type EventRecord,
  type EventState,
  type Pair,
  type Standing,
} from 'features/events';

import {formatNumber, joinDetails} from './format';
import {translate} from './translate';

type GetPlayerName = (playerId: string) => string;

export function formatPair(pair: Pair, getPlayerName: GetPlayerName): string {
  const [first, second] = pair.map(getPlayerName);
  return translate('match.pair', {first, second});
}

/** The figure that the event ranks by: "121 pts" or "15.1 a game". */
export function formatStandingScore(
  standing: Standing,
  ranking: EventRecord['ranking'],
): string {
  return ranking === 'total'
    ? translate('events.points', {points: formatNumber(standing.points)})
    : translate('events.pointsPerGame', {
        points: formatNumber(getPointsPerGame(standing), 1),
      });
}

export function formatWinnerHeadline(
  standings: readonly Standing[],
  getPlayerName: GetPlayerName,
): string {
  const winnerIds = standings
    .filter(row => row.rank === 1)
    .map(row => row.playerId);
  if (winnerIds.length === 1) {
    return translate('events.podium.winner', {
      name: getPlayerName(winnerIds[0]),
    });
  }
  return winnerIds.length === 2
    ? translate('events.podium.twoWinners', {
        names: formatPair([winnerIds[0], winnerIds[1]], getPlayerName),
      })
    : translate('events.podium.manyWinners', {count: winnerIds.length});
}

export function formatRoundProgress(
  event: EventRecord,
  roundIndex: number,
): string {
  return translate('events.roundOf', {
    number: roundIndex + 1,
    count: event.roundCount,
  });
}

/** How many rest, and why no further court is possible. */
export function formatCourtHint(
  playerCount: number,
  courtCount: number,
): string {
  const restingCount = playerCount - PLAYERS_PER_COURT * courtCount;
  const resting =
    restingCount > 0
      ? translate('events.setup.resting', {count: restingCount})
      : translate('events.setup.nobodyRests');
  const limit = translate('events.courtLimit', {
    count: PLAYERS_PER_COURT * (courtCount + 1),
  });
  return restingCount < PLAYERS_PER_COURT && playerCount < MAX_PLAYER_COUNT
    ? `${resting} ${limit}`
    : resting;
}

/** A round as a chat message: a line per court, then who rests. */
export function formatRoundMessage(
  state: EventState,
  roundIndex: number,
  getPlayerName: GetPlayerName,
): string {
  const {event} = state;
  const courtLines = listRoundGames(state, roundIndex).map(game => {
    const court = translate('events.court', {number: game.courtIndex + 1});
    const pairs = translate('events.play.versus', {
      first: formatPair(game.pairA, getPlayerName),
      second: formatPair(game.pairB, getPlayerName),
    });
    return joinDetails(
      `${court}: ${pairs}`,
      isGameFinal(event, game) && `${game.score.A}-${game.score.B}`,
    );
  });
  const restingNames = event.rounds[roundIndex].restingIds.map(getPlayerName);
  return [
    joinDetails(event.name, formatRoundProgress(event, roundIndex)),
    ...courtLines,
    ...(restingNames.length > 0
      ? [`${translate('events.play.resting')}: ${restingNames.join(', ')}`]
      : []),
  ].join('\n');
}
