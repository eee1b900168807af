import type {Transaction} from 'data/sqlite/database';
import {
  completeScore,
  createEvent,
  finishEvent,
  listRoundGames,
  setGameScore,
  startNextRound,
  type EventState,
} from 'features/events';
import {MY_PLAYER_ID} from 'features/players';
import {createRandom, pickRandomIndex} from 'features/random';
import {saveEventRecords} from 'repositories/events';

import {SAMPLE_PLAYERS} from './sampleMatches';

const HOUR_MS = 3_600_000;

const SAMPLE_SETTINGS = [
  {
    name: 'Riverside Americano',
    type: 'americano',
    sport: 'padel',
    pointsPerGame: 24,
    playerCount: 9,
    roundCount: 9,
    ageMs: 72 * HOUR_MS,
  },
  {
    name: 'Kitchen Club Mexicano',
    type: 'mexicano',
    sport: 'pickleball',
    pointsPerGame: 21,
    playerCount: 8,
    roundCount: 6,
    ageMs: 290 * HOUR_MS,
  },
] as const;

/** Scores every round at random, with a small advantage for the user. */
function simulateRounds(initialState: EventState): EventState {
  const {seed, roundCount, pointsPerGame} = initialState.event;
  const random = createRandom(seed);
  let state = initialState;
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    for (const game of listRoundGames(state, roundIndex)) {
      const team = game.pairB.includes(MY_PLAYER_ID) ? 'B' : 'A';
      const advantage = game[`pair${team}`].includes(MY_PLAYER_ID) ? 2 : 0;
      const points =
        Math.floor(pointsPerGame / 2) -
        5 +
        pickRandomIndex(random, 11) +
        advantage;
      state = setGameScore(
        state,
        game,
        completeScore(pointsPerGame, team, points),
      );
    }
    state = startNextRound(state);
  }
  return state;
}

/** Stores two finished events with the ids `sample-event-0` (the latest) and `sample-event-1`. */
export async function saveSampleEvents(
  transaction: Transaction,
  nowMs: number,
): Promise<void> {
  for (const [index, sample] of SAMPLE_SETTINGS.entries()) {
    const {playerCount, ageMs, ...settings} = sample;
    const createdAt = nowMs - ageMs;
    const state = createEvent(
      {
        ...settings,
        id: `sample-event-${index}`,
        courtCount: 2,
        seed: index + 1,
        createdAt,
      },
      SAMPLE_PLAYERS.slice(0, playerCount).map(player => player.id),
    );
    await saveEventRecords(
      transaction,
      finishEvent(simulateRounds(state), 'total', createdAt + 2 * HOUR_MS),
    );
  }
}
