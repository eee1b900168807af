import type {Court} from 'features/courts';
import type {Match} from 'features/matches';
import {MY_PLAYER_ID, type Player} from 'features/players';
import {pickRandomIndex, shuffleItems, type Random} from 'features/random';
import {
  buildPadelSetup,
  buildPickleballSetup,
  simulateWinners,
} from 'test/builders/matches';

const HOUR_MS = 3_600_000;
const MATCH_INTERVAL_MS = 49 * HOUR_MS;
const PARTNER_COUNT = 3;

const OTHER_NAMES = [
  'Leo',
  'Noor',
  'Ben',
  'Inés',
  'Tom',
  'Ruth',
  'Sam',
  'Omar',
];
const OTHER_IDS = OTHER_NAMES.map((_name, index) => `sample-player-${index}`);

export const SAMPLE_PLAYERS: Player[] = [
  {id: MY_PLAYER_ID, name: 'Maya'},
  ...OTHER_NAMES.map((name, index) => ({id: OTHER_IDS[index], name})),
].map(player => ({...player, isRemoved: false, createdAt: 0}));

export const SAMPLE_COURTS: Court[] = [
  {name: 'Riverside Padel', coordinates: {latitude: 40.405, longitude: -3.722}},
  {name: 'Parque Norte', coordinates: {latitude: 40.479, longitude: -3.693}},
  {name: 'The Kitchen Club', coordinates: {latitude: 40.438, longitude: -3.62}},
  {name: 'Club del Mar', coordinates: {latitude: 39.47, longitude: -0.33}},
  {name: 'Office rooftop', coordinates: null},
].map((court, index) => ({...court, id: `sample-court-${index}`}));

/** Index 0 is the latest match. The results improve slightly over time. */
export function createSampleMatch(
  index: number,
  random: Random,
  nowMs: number,
): Match {
  const partnerId = OTHER_IDS[pickRandomIndex(random, PARTNER_COUNT)];
  const opponentIds = OTHER_IDS.filter(id => id !== partnerId);
  const teams = {
    teamA: [MY_PLAYER_ID, partnerId],
    teamB: shuffleItems(opponentIds, random).slice(0, 2),
  };
  const isPadel = index % 3 !== 1;
  const setup = isPadel
    ? buildPadelSetup({superTiebreak: index % 2 === 0}, teams)
    : buildPickleballSetup({}, teams);
  const winChance = Math.max(0.49, 0.535 - index * 0.001);
  const startedAt = nowMs - 3 * HOUR_MS - index * MATCH_INTERVAL_MS;
  let timestampMs = startedAt;
  const actions = [...simulateWinners(setup, random, winChance)].map(winner => {
    timestampMs += Math.round(16_000 + random() ** 2 * 45_000);
    return {
      type: 'rally',
      winner: winner === 'A' ? 'A' : 'B',
      timestampMs,
    } as const;
  });
  const courtIndex = Math.floor(random() ** 2 * SAMPLE_COURTS.length);
  return {
    id: `sample-match-${index}`,
    setup,
    courtId: SAMPLE_COURTS[courtIndex].id,
    startedAt,
    endedAt: timestampMs,
    status: 'finished',
    source: index % 2 === 0 ? 'watch' : 'phone',
    writer: 'phone',
    actions,
  };
}
