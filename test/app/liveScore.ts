import {fireEvent, screen} from '@testing-library/react-native';

import type {Match} from 'features/matches';
import type {Team} from 'features/scoring';
import {buildPlayer, saveRecords, seedDatabase} from 'test/builders/database';
import {createFakeServices} from 'test/fakes';

import {flushUpdates, launchApp} from './launchApp';

const TIME_BETWEEN_TAPS_MS = 20_000;
const getRealTime = Date.now;

export const TEST_PLAYERS = [
  buildPlayer('me', 'Maya'),
  buildPlayer('A2', 'Leo'),
  buildPlayer('B1', 'Inés'),
  buildPlayer('B2', 'Tom'),
];

/** Launches the app with `matches` stored; a live one opens on Live Score. */
export async function launchWithMatches(
  matches: Match[],
  services = createFakeServices(),
) {
  await seedDatabase(services, transaction =>
    saveRecords(transaction, {players: TEST_PLAYERS, matches}),
  );
  return launchApp({services});
}

export function getTeamPanel(team: Team) {
  const [upperPanel, lowerPanel] = screen.getAllByRole('button', {
    name: /^Rally to/,
  });
  return team === 'A' ? lowerPanel : upperPanel;
}

/** The points that Live Score shows, team A first: '40-15'. */
export function readPoints(): string {
  return (['A', 'B'] as const)
    .map(
      team =>
        /Score: (\w+)/.exec(getTeamPanel(team).props.accessibilityLabel)?.[1],
    )
    .join('-');
}

/** Moves `Date.now()` forward until the test's mocks are restored. */
export function advanceClock(durationMs: number) {
  const offsetMs = Date.now() - getRealTime() + durationMs;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}

/** Taps the half of each winner in `winners`, such as 'AAB', a rally's time apart. */
export async function tapRallies(winners: string) {
  await screen.findAllByRole('button', {name: /^Rally to/});
  for (const winner of winners.replace(/ /g, '')) {
    advanceClock(TIME_BETWEEN_TAPS_MS);
    fireEvent.press(getTeamPanel(winner as Team));
    await flushUpdates();
  }
}
