import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  flushUpdates,
  launchApp,
  pressControl,
  typeText,
} from 'test/app/launchApp';
import {getTeamPanel, launchWithMatches, readPoints} from 'test/app/liveScore';
import {seedDatabase} from 'test/builders/database';
import {
  buildMatch,
  buildPickleballSetup,
  expandLoveGames,
  MATCH_START,
} from 'test/builders/matches';
import {createFakeServices} from 'test/fakes';

const PADEL_WIN = buildMatch({
  id: 'padel',
  winners: expandLoveGames('A'.repeat(12)),
});
const PICKLEBALL_LOSS = buildMatch({
  id: 'pickleball',
  setup: buildPickleballSetup({}, {teamA: ['me', 'A2']}),
  startedAt: MATCH_START - 86_400_000,
  winners: 'B'.repeat(12),
});

async function openHistory() {
  await launchWithMatches([PADEL_WIN, PICKLEBALL_LOSS]);
  await pressControl('History', 'tab');
  await screen.findByText('2 matches · 1 won');
}

describe('Match Setup', () => {
  test('offers the existing "Ana" for "ana "', async () => {
    await launchApp({initialRoute: {name: 'MatchSetup'}});
    await pressControl('Add player: Partner');
    await typeText('Search or add a name', 'Ana');
    await pressControl('Add “Ana”');
    await pressControl('Ana');
    await pressControl('Leave without a name');

    await pressControl('Add player: Opponent 1');
    await typeText('Search or add a name', 'ana ');

    expect(screen.getByRole('button', {name: 'Ana'})).toBeOnTheScreen();
    expect(screen.queryByText(/^Add “/)).toBeNull();
  });

  test('starts with the chosen first server', async () => {
    await launchApp({initialRoute: {name: 'MatchSetup'}});
    await pressControl(/^First serve/);
    await pressControl('Them', 'radio');
    await pressControl('Singles', 'radio');
    await pressControl('Done');
    await pressControl('Start');
    expect(
      await screen.findByText('Opponent serves · right'),
    ).toBeOnTheScreen();
  });

  test('remembers the last setup after a restart', async () => {
    const services = await launchApp({initialRoute: {name: 'MatchSetup'}});
    await pressControl('Pickleball', 'radio');
    await pressControl('21', 'radio');
    await act(() => new Promise(resolve => setTimeout(resolve, 100)));
    screen.unmount();

    await launchApp({services, initialRoute: {name: 'MatchSetup'}});

    expect(screen.getByRole('radio', {name: '21'})).toBeChecked();
  });
});

test('Rematch starts the same players in one tap', async () => {
  await launchWithMatches([PADEL_WIN]);
  await pressControl('Rematch');
  expect(readPoints()).toBe('0-0');
  expect(getTeamPanel('B')).toHaveTextContent(/^Inés & Tom/);
});

describe('New match during a live match', () => {
  async function pressNewMatch(winners: string) {
    await launchWithMatches([buildMatch({winners})]);
    await pressControl('Match options');
    await pressControl(/^Back to Home/);
    await pressControl('New match');
  }

  test('keeps a played match as unfinished', async () => {
    await pressNewMatch('AB');
    await pressControl('Save it and start anew');
    await pressControl('Back');
    expect(await screen.findByText('Unfinished')).toBeOnTheScreen();
  });

  test('drops a match without a rally', async () => {
    await pressNewMatch('');
    await pressControl('Back');
    expect(await screen.findByText('Score your first match')).toBeOnTheScreen();
  });
});

test('Edit players replaces a player and keeps the score', async () => {
  const services = await launchWithMatches([PADEL_WIN]);
  screen.unmount();
  await launchApp({
    services,
    initialRoute: {name: 'EditPlayers', params: {matchId: 'padel'}},
  });
  await pressControl('Tom');
  await typeText('Search or add a name', 'Ruth');
  await pressControl('Add “Ruth”');
  await pressControl('Done');
  expect(
    await screen.findByLabelText('Maya & Leo against Inés & Ruth: 6-0 6-0'),
  ).toBeOnTheScreen();
});

describe('History', () => {
  test('filters by sport', async () => {
    await openHistory();
    await pressControl('Pickleball', 'radio');
    expect(await screen.findByLabelText(/: 0-11$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/: 6-0 6-0$/)).toBeNull();
  });

  test('deletes a match only after the confirmation', async () => {
    await openHistory();
    const score = await screen.findByLabelText(/: 6-0 6-0$/);
    fireEvent(score, 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    });
    await flushUpdates();
    expect(screen.getByText('2 matches · 1 won')).toBeOnTheScreen();

    await pressControl('Delete match');

    expect(await screen.findByText('1 match · 0 won')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('the name appears in the greeting', async () => {
    await launchWithMatches([PADEL_WIN]);
    await pressControl('Settings');
    await pressControl(/Shown on scoreboards/);
    await typeText('Your name', ' Noor ');
    await pressControl('Save');
    await pressControl('Back');
    expect(await screen.findByText('Ready, Noor?')).toBeOnTheScreen();
  });

  test('the language override changes the scenes behind it too', async () => {
    await launchApp({initialRoute: {name: 'Settings'}});
    await pressControl('Español', 'radio');
    await pressControl('Atrás');
    expect(
      await screen.findByText('Anota tu primer partido'),
    ).toBeOnTheScreen();
  });

  test('opens the terms', async () => {
    await launchApp({initialRoute: {name: 'Settings'}});
    await pressControl('Terms of use');
    expect(await screen.findByText('When Pro ends')).toBeOnTheScreen();
  });
});

test('the Paywall lists the three plans', async () => {
  await launchApp({initialRoute: {name: 'Paywall', params: {}}});
  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

describe('launch', () => {
  test('explains a database from a newer version', async () => {
    const services = createFakeServices();
    await seedDatabase(services, transaction =>
      transaction.executeSql('PRAGMA user_version = 999'),
    );
    await launchApp({services});
    expect(screen.getByText('Update Rallycall')).toBeOnTheScreen();
  });

  test('explains a database that fails to open, and opens it on a retry', async () => {
    const services = createFakeServices();
    services.databaseFiles.isDiskFull = true;
    await launchApp({services});
    expect(screen.getByText('Your matches won’t open')).toBeOnTheScreen();

    services.databaseFiles.isDiskFull = false;
    await pressControl('Try again');

    expect(await screen.findByText('Score your first match')).toBeOnTheScreen();
  });
});
