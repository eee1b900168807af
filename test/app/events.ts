import {fireEvent, screen} from '@testing-library/react-native';

import type {EventState} from 'features/events';
import {saveEventRecords} from 'repositories/events';
import type {InitialRoute} from 'scenes';
import {buildPlayer, saveRecords, seedDatabase} from 'test/builders/database';
import {createFakeServices} from 'test/fakes';

import {flushUpdates, launchApp, pressControl, typeText} from './launchApp';

const ROUNDS_ROUTE = {
  name: 'EventRounds',
  params: {eventId: 'event-1'},
} as const;

/** Launches the app with `states` stored. Each player's name is their id. */
export async function launchWithEvents(
  states: EventState[],
  initialRoute: InitialRoute = ROUNDS_ROUTE,
  services = createFakeServices(),
) {
  await seedDatabase(services, async transaction => {
    for (const state of states) {
      const players = state.event.roster.map(entry =>
        buildPlayer(entry.playerId),
      );
      await saveRecords(transaction, {players});
      await saveEventRecords(transaction, state);
    }
  });
  return launchApp({services, initialRoute});
}

export async function addPlayer(name: string) {
  await typeText('Search or add a name', name);
  await pressControl('Add');
}

/** Gives the first pair of a court `points`. */
export async function enterScore(courtNumber: number, points: number) {
  const [scoreButton] = await screen.findAllByLabelText(
    new RegExp(`^Court ${courtNumber}: `),
  );
  fireEvent.press(scoreButton);
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${points} to `)));
  await flushUpdates();
}

/** The labels of the standings rows, best first. */
export function readStandings(): string[] {
  return screen
    .getAllByLabelText(/^Rank \d+: /)
    .map(row => row.props['aria-label']);
}

export function readRestingNames(): string[] {
  const [, , names] = screen.getByText(/^Resting/).props.children;
  return names.props.children.split(', ');
}
