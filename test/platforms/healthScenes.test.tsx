import {screen} from '@testing-library/react-native';

import {openDatabases} from 'data/sqlite/openDatabases';
import type {HealthAccess} from 'features/health';
import {getMatchHealth} from 'repositories/matchHealth';
import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {saveRecords, seedDatabase} from 'test/builders/database';
import {buildMatch, buildPickleballSetup} from 'test/builders/matches';
import {MEASURED_HEALTH} from 'test/builders/measurements';
import {createFakeServices, type FakeServices} from 'test/fakes';

const RESTORED_MATCH = buildMatch({
  setup: buildPickleballSetup({}, {teamA: ['me', 'A2']}),
  source: 'watch',
  winners: 'A'.repeat(11),
});

function launchSettings(access: HealthAccess, services = createFakeServices()) {
  services.health.access = access;
  return launchApp({services, initialRoute: {name: 'Settings'}});
}

/** A new phone: the match came by sync, and its workout with the health store. */
async function openRestoredMatch(access: HealthAccess) {
  const services = createFakeServices();
  const {id: matchId, startedAt} = RESTORED_MATCH;
  services.health.access = access;
  services.health.workouts = [
    {
      matchId,
      startedAt,
      endedAt: startedAt + 1,
      sport: 'pickleball',
      health: MEASURED_HEALTH,
    },
  ];
  await seedDatabase(services, transaction =>
    saveRecords(transaction, {matches: [RESTORED_MATCH]}),
  );
  await launchApp({
    services,
    initialRoute: {name: 'MatchSummary', params: {matchId}},
  });
  await flushUpdates();
  return services;
}

async function readStoredHealth({databaseFiles}: FakeServices) {
  const {healthDatabase} = await openDatabases(databaseFiles);
  return getMatchHealth(healthDatabase, RESTORED_MATCH.id);
}

test('Settings connects the health store', async () => {
  await launchSettings('notRequested');

  await pressControl(/Connect to save your matches/);

  expect(
    await screen.findByText(/Every match you score is saved/),
  ).toBeVisible();
});

test('Settings opens the health store after a refusal', async () => {
  const {health} = await launchSettings('denied');

  await pressControl(/Off\. Allow Rallycall/);

  expect(health).toMatchObject({settingsOpenCount: 1, dialogCount: 0});
});

test('the wrist settings survive a restart', async () => {
  const services = await launchSettings('granted');
  await pressControl('Right', 'radio');
  await pressControl('It’s my racket arm', 'switch');
  await flushUpdates();

  screen.unmount();
  await launchSettings('granted', services);

  expect(screen.getByRole('radio', {name: 'Right'})).toBeChecked();
  expect(
    screen.getByRole('switch', {name: 'It’s my racket arm'}),
  ).toBeChecked();
});

test('opening a restored watch match reads its health values back', async () => {
  const services = await openRestoredMatch('granted');
  await flushUpdates();

  expect(await readStoredHealth(services)).toEqual(MEASURED_HEALTH);
  expect(services.health.saveCount).toBe(0);
});

test('a restored watch match offers to connect the health store first', async () => {
  const services = await openRestoredMatch('notRequested');
  await screen.findByText(/bring back this match’s heart rate/);

  await pressControl('Allow');
  await flushUpdates();

  expect(await readStoredHealth(services)).toEqual(MEASURED_HEALTH);
});
