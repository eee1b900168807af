import {
  completeScore,
  createEvent,
  listRoundGames,
  setGameScore,
  startNextRound,
  type EventState,
} from 'features/events';

import {buildPlayerIds} from './eventFairness';

type EventOptions = Partial<Parameters<typeof createEvent>[0]> & {
  playerCount?: number;
};

/** A running Americano to 24 with the players 'P1', 'P2' and so on, on every court that they fill. */
export function buildEvent({
  playerCount = 4,
  ...settings
}: EventOptions = {}): EventState {
  return createEvent(
    {
      id: 'event-1',
      name: 'Thursday Americano',
      sport: 'padel',
      type: 'americano',
      courtCount: Math.floor(playerCount / 4),
      pointsPerGame: 24,
      roundCount: 3,
      seed: 1,
      createdAt: 1_800_000_000_000,
      ...settings,
    },
    buildPlayerIds(playerCount),
  );
}

/** Gives pair A `points` on every court of the current round. */
export function scoreRound(state: EventState, points = 15): EventState {
  const score = completeScore(state.event.pointsPerGame, 'A', points);
  return listRoundGames(state, state.event.currentRoundIndex).reduce(
    (result, game) => setGameScore(result, game, score),
    state,
  );
}

/** Scores `roundCount` rounds, and starts the next one if there is one. */
export function playRounds(state: EventState, roundCount: number): EventState {
  let result = state;
  for (let index = 0; index < roundCount; index++) {
    result = startNextRound(scoreRound(result));
  }
  return result;
}
