import {
  incrementScore,
  sumScore,
  type Team,
  type TeamScore,
} from 'features/scoring';

import {applyStandings} from './eventChanges';
import {isGameFinal, listRoundGames} from './games';
import {mergeEventRecords} from './records';
import type {EventGame, EventState, GamePosition} from './schemas';

const POINTS_PER_SERVE_TURN = 4;

function getGame(
  state: EventState,
  {roundIndex, courtIndex}: GamePosition,
): EventGame {
  const game = listRoundGames(state, roundIndex).at(courtIndex);
  if (!game) {
    throw new RangeError(
      `No game at roundIndex ${roundIndex}, courtIndex ${courtIndex}`,
    );
  }
  return game;
}

function replaceGame(state: EventState, game: EventGame): EventState {
  const nextState = mergeEventRecords(state, {games: [game]});
  return game.roundIndex < state.event.currentRoundIndex
    ? applyStandings(nextState)
    : nextState;
}

/** The final score in which `team` has `points`. */
export function completeScore(
  pointsPerGame: number,
  team: Team,
  points: number,
): TeamScore {
  const otherPoints = pointsPerGame - points;
  return team === 'A'
    ? {A: points, B: otherPoints}
    : {A: otherPoints, B: points};
}

/** `score` adds up to the event's `pointsPerGame`, or is 0-0 to clear the game. */
export function setGameScore(
  state: EventState,
  position: GamePosition,
  score: TeamScore,
): EventState {
  const {pointsPerGame} = state.event;
  if (
    Math.min(score.A, score.B) < 0 ||
    ![0, pointsPerGame].includes(sumScore(score))
  ) {
    throw new RangeError(
      `score ${score.A}-${score.B} must be non-negative and add up to 0 or ${pointsPerGame}`,
    );
  }
  const game = getGame(state, position);
  return replaceGame(state, {...game, score, rallyWinners: []});
}

/** Has no effect on a final game. */
export function addGamePoint(
  state: EventState,
  position: GamePosition,
  winner: Team,
): EventState {
  const game = getGame(state, position);
  return isGameFinal(state.event, game)
    ? state
    : replaceGame(state, {
        ...game,
        score: incrementScore(game.score, winner),
        rallyWinners: [...game.rallyWinners, winner],
      });
}

export function undoGamePoint(
  state: EventState,
  position: GamePosition,
): EventState {
  const game = getGame(state, position);
  const winner = game.rallyWinners.at(-1);
  return winner
    ? replaceGame(state, {
        ...game,
        score: {...game.score, [winner]: game.score[winner] - 1},
        rallyWinners: game.rallyWinners.slice(0, -1),
      })
    : state;
}

type GameServe = {team: Team; playerId: string; remainingCount: number};

/** The serve changes team every four points, in the order A1, B1, A2, B2. */
export function getGameServe(
  game: EventGame,
  pointsPerGame: number,
): GameServe {
  const pointCount = sumScore(game.score);
  const turnIndex = Math.floor(pointCount / POINTS_PER_SERVE_TURN);
  const turnEnd = (turnIndex + 1) * POINTS_PER_SERVE_TURN;
  const team = turnIndex % 2 === 0 ? 'A' : 'B';
  return {
    team,
    playerId: game[`pair${team}`][Math.floor(turnIndex / 2) % 2],
    remainingCount: Math.min(turnEnd, pointsPerGame) - pointCount,
  };
}
