import {act, screen} from '@testing-library/react-native';

import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {advanceClock, tapRallies} from 'test/app/liveScore';
import {createFakeServices} from 'test/fakes';

const WHOLE_GAME = 'A'.repeat(11);

async function playPickleball(
  winners: string,
  services = createFakeServices(),
) {
  await launchApp({services});
  await pressControl('New match');
  await pressControl('Pickleball', 'radio');
  await pressControl('Start');
  await tapRallies(winners);
  return services;
}

async function openHistory() {
  await pressControl('Back');
  await pressControl('History', 'tab');
}

test('acceptance 8: with health denied, the match is in History with a "no workout" banner', async () => {
  const services = createFakeServices();
  services.health.access = 'denied';
  await playPickleball(WHOLE_GAME, services);

  await openHistory();

  await screen.findByText('No workout saved: health access is off');
  expect(
    screen.getByRole('button', {name: /Pickleball · Today/}),
  ).toHaveTextContent(/Won.*No workout saved: health access is off/);
  expect(services.health.workouts).toEqual([]);
});

test('allowing health access in the system settings adds the missing workout', async () => {
  const services = createFakeServices();
  services.health.access = 'denied';
  await playPickleball(WHOLE_GAME, services);
  await pressControl('Open');
  expect(services.health.settingsOpenCount).toBe(1);

  services.health.access = 'granted';
  act(() => services.appLifecycle.setForeground(true));
  await flushUpdates();

  expect(services.health.workouts).toHaveLength(1);
  expect(screen.queryByText(/No workout/)).toBeNull();
});

test('"Try again" on the summary saves a workout that failed', async () => {
  const services = createFakeServices();
  services.health.isFailing = true;
  await playPickleball(WHOLE_GAME, services);
  await screen.findByText(/No workout saved: saving failed/);

  services.health.isFailing = false;
  await pressControl('Try again');

  expect(services.health.workouts).toHaveLength(1);
  expect(screen.queryByText(/No workout/)).toBeNull();
});

test('a match point undone from the summary leaves one workout, with the final end time', async () => {
  const {health} = await playPickleball(WHOLE_GAME);
  const firstEndedAt = health.workouts[0].endedAt;

  await pressControl(/^Undo/);
  advanceClock(300_000);
  await tapRallies('A');

  expect(health.workouts).toHaveLength(1);
  expect(health.workouts[0].endedAt - firstEndedAt).toBeGreaterThanOrEqual(
    320_000,
  );
});

test('a match saved as unfinished has a workout', async () => {
  const {health} = await playPickleball('AAB');

  await pressControl('Match options');
  await pressControl('End match');
  await pressControl('Save as unfinished');

  expect(health.workouts).toMatchObject([{sport: 'pickleball'}]);
});
