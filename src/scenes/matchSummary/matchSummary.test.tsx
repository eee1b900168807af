import {fireEvent, screen} from '@testing-library/react-native';

import {openDatabases} from 'data/sqlite/openDatabases';
import {abandonMatch} from 'features/matches';
import {saveMatchHealth} from 'repositories/matchHealth';
import {saveMatchShots} from 'repositories/shots';
import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {readPoints, TEST_PLAYERS} from 'test/app/liveScore';
import {saveRecords, seedDatabase} from 'test/builders/database';
import {
  buildMatch,
  buildPadelSetup,
  expandLoveGames,
} from 'test/builders/matches';
import {createFakeServices} from 'test/fakes';

const MINUTE_MS = 60_000;

/** Maya and Leo win 7-5 in 24 minutes, with 28 of 48 points and 4 of 24 on return. */
const buildWonMatch = (minutesAgo = 30, options = {}) =>
  buildMatch({
    setup: buildPadelSetup({setsToWin: 1}, {teamA: ['me', 'A2']}),
    startedAt: Date.now() - minutesAgo * MINUTE_MS,
    winners: expandLoveGames('ABABABABABAA'),
    ...options,
  });

async function launchSummary(matches, services = createFakeServices()) {
  await seedDatabase(services, transaction =>
    saveRecords(transaction, {players: TEST_PLAYERS, matches}),
  );
  await launchApp({
    services,
    initialRoute: {name: 'MatchSummary', params: {matchId: 'match-1'}},
  });
  await screen.findByRole('button', {name: 'Delete match'});
  await flushUpdates();
  return services;
}

function touchChart(name, locationX) {
  fireEvent(screen.getByRole('img', {name}), 'layout', {
    nativeEvent: {layout: {width: 300, height: 120}},
  });
  fireEvent(screen.getByRole('img', {name}), 'responderGrant', {
    nativeEvent: {locationX},
  });
}

const queryUndoButton = () =>
  screen.queryByRole('button', {name: 'Undo last point'});

test('a statistic has its denominator', async () => {
  await launchSummary([buildWonMatch()]);
  expect(
    screen.getByLabelText('Points won: us 28 of 48, them 20 of 48'),
  ).toBeOnTheScreen();
});

test('sections without data are left out', async () => {
  await launchSummary([buildWonMatch()]);
  expect(
    screen.queryAllByText(
      /^(Deciding points|Side-out conversion|Heart rate|Your shots|Calories)$/,
    ),
  ).toEqual([]);
});

test('the coach cites the number and opens the drill', async () => {
  await launchSummary([buildWonMatch()]);
  expect(
    screen.getByText('You lost 83% of points on return.'),
  ).toBeOnTheScreen();

  await pressControl(/^Return depth/);

  expect(await screen.findByText(/^10 of 15 lobs/)).toBeOnTheScreen();
});

test('touching the momentum chart shows the score at that point', async () => {
  await launchSummary([buildWonMatch()]);
  // Each of the 48 rallies is 6 wide, after an inset of 6.
  touchChart(/^Momentum/, 6 + 6 * 6);
  expect(screen.getByText('1-0 · 0-30')).toBeOnTheScreen();
});

test('the buttons below the chart step through the points', async () => {
  await launchSummary([buildWonMatch()]);
  await pressControl('Previous point');
  await pressControl('Previous point');
  expect(screen.getByText('6-5 · 40-0')).toBeOnTheScreen();
});

describe('with watch measurements', () => {
  async function launchMeasuredSummary() {
    const services = createFakeServices();
    const match = buildWonMatch();
    const {database, healthDatabase} = await openDatabases(
      services.databaseFiles,
    );
    await database.runTransaction(transaction =>
      saveMatchShots(transaction, match.id, [
        {type: 'smash', timestampMs: match.startedAt, speedKmh: 98},
      ]),
    );
    await saveMatchHealth(healthDatabase, match.id, {
      heartRateSamples: match.actions.map(({timestampMs}, index) => ({
        timestampMs,
        bpm: 120 + index,
      })),
      calories: 312,
      stepCount: null,
      distanceMeters: 1500,
    });
    return launchSummary([match], services);
  }

  test('only measured values are shown', async () => {
    await launchMeasuredSummary();
    expect(
      screen
        .getAllByText(/(km\/h|kcal|km|Steps)$/)
        .map(element => element.props.children),
    ).toEqual(['98 km/h', '312 kcal', '1.5 km']);
  });

  test('touching the heart-rate chart shows the value at that point', async () => {
    await launchMeasuredSummary();
    touchChart(/^Heart rate/, 0);
    expect(screen.getByText('120 bpm · We won it')).toBeOnTheScreen();
  });

  test('the shared text has the score and no health value', async () => {
    const {sharing} = await launchMeasuredSummary();
    await pressControl('Share');
    await pressControl(/^Send the score/);
    expect(sharing.sharedTexts).toEqual([
      expect.stringMatching(
        /^Maya & Leo against Inés & Tom: 7-5\nWon · Padel · [^·\n]+\nPoints won: 28 of 48$/,
      ),
    ]);
  });
});

describe('an older match', () => {
  const buildMatches = () => [
    buildWonMatch(55),
    buildWonMatch(25, {id: 'match-2'}),
  ];

  test('is locked below its result on the free tier', async () => {
    await launchSummary(buildMatches());
    expect(screen.getByText('You won')).toBeOnTheScreen();
    expect(screen.getByText('Unlock with Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Stats')).toBeNull();
  });

  test('is complete with Pro', async () => {
    const services = createFakeServices();
    services.entitlements.setTier('pro');
    await launchSummary(buildMatches(), services);
    expect(await screen.findByText('Stats')).toBeOnTheScreen();
  });

  test('offers no undo', async () => {
    await launchSummary(buildMatches());
    expect(queryUndoButton()).toBeNull();
  });
});

test('undoing the last point returns to match point', async () => {
  await launchSummary([buildWonMatch()]);
  await pressControl('Undo last point');
  await screen.findAllByRole('button', {name: /^Rally to/});
  expect(readPoints()).toBe('40-0');
});

test('resuming an unfinished match keeps every point', async () => {
  const match = buildWonMatch(10, {winners: 'AAB'});
  await launchSummary([abandonMatch(match, Date.now())]);
  await pressControl('Resume');
  await screen.findAllByRole('button', {name: /^Rally to/});
  expect(readPoints()).toBe('30-15');
});

test('an unfinished match shows the score at which it stopped', async () => {
  const match = buildWonMatch(10, {winners: 'AAAA AAB'});
  await launchSummary([abandonMatch(match, Date.now())]);
  expect(screen.getByText('Stopped at 1-0 · 30-15')).toBeOnTheScreen();
});

test('undo is not offered an hour after the match', async () => {
  await launchSummary([buildWonMatch(24 + 61)]);
  expect(queryUndoButton()).toBeNull();
});

test('undo is not offered while another match is live', async () => {
  await launchSummary([
    buildWonMatch(),
    buildWonMatch(1, {id: 'live', winners: 'A'}),
  ]);
  expect(queryUndoButton()).toBeNull();
});

test('the coach states its minimum sample for a short match', async () => {
  const match = buildWonMatch(10, {winners: 'AAB'});
  await launchSummary([abandonMatch(match, Date.now())]);
  expect(
    screen.getByText('The coach needs at least 20 points. This match had 3.'),
  ).toBeOnTheScreen();
});

test.each([
  [['Edit players'], 'Edit players'],
  [['Story'], 'Story'],
  [['Share', /^Post to a crew/], 'Post to crew'],
])('pressing %p opens the scene titled %s', async (buttonNames, title) => {
  await launchSummary([buildWonMatch()]);
  for (const name of buttonNames) {
    await pressControl(name);
  }
  expect(await screen.findByRole('heading', {name: title})).toBeOnTheScreen();
});

test('deleting the match removes it after a confirmation', async () => {
  await launchSummary([buildWonMatch()]);
  await pressControl('Delete match');
  await pressControl('Delete');
  expect(await screen.findByText('Score your first match')).toBeOnTheScreen();
});
