import {act, screen} from '@testing-library/react-native';

import {launchApp, pressControl} from 'test/app/launchApp';
import {advanceClock} from 'test/app/liveScore';
import {saveRecords, seedDatabase} from 'test/builders/database';
import {
  buildMatch,
  buildPadelSetup,
  expandLoveGames,
} from 'test/builders/matches';
import {createFakeServices} from 'test/fakes';

const DAY_MS = 86_400_000;

// A 7-5 win with a weak return on Saturday 2 January, then a win and a loss in the next week.
const MATCHES = [
  [2, 'ABABABABABAA'],
  [4, 'AAAAAA'],
  [5, 'BBBBBB'],
].map(([day, gameWinners]) =>
  buildMatch({
    id: `day-${day}`,
    setup: buildPadelSetup({setsToWin: 1}, {teamA: ['me', 'A2']}),
    startedAt: new Date(2027, 0, day, 18).getTime(),
    winners: expandLoveGames(gameWinners),
  }),
);

async function launchProgress({tier = 'pro', matches = MATCHES} = {}) {
  advanceClock(new Date(2027, 0, 6, 12).getTime() - Date.now());
  const services = createFakeServices();
  services.entitlements.setTier(tier);
  await seedDatabase(services, transaction =>
    saveRecords(transaction, {matches}),
  );
  return launchApp({
    services,
    initialRoute: {name: 'Tabs', params: {tab: 'progress'}},
  });
}

test('the trend shows the win rate with its sample', async () => {
  await launchProgress();
  expect(
    await screen.findByText('2 of 3 in the 4 weeks from 14 Dec'),
  ).toBeOnTheScreen();
});

test('another statistic shows its change', async () => {
  await launchProgress();
  await pressControl('Return', 'radio');
  // From 4 of 24 to 16 of 48.
  expect(screen.getByText('+16 since 28 Dec')).toBeOnTheScreen();
});

test('the trend states its minimum sample', async () => {
  await launchProgress({matches: MATCHES.slice(0, 2)});
  expect(
    await screen.findByText(/once you finish 3 matches/),
  ).toBeOnTheScreen();
});

test('a record opens the match that set it', async () => {
  await launchProgress();
  await pressControl(/24 points/);
  expect(await screen.findByLabelText(/against .*: 6-0$/)).toBeOnTheScreen();
});

test('each sport has its own trends', async () => {
  await launchProgress();
  await pressControl('Padel. Switch sport');
  expect(
    await screen.findByText('No pickleball matches yet'),
  ).toBeOnTheScreen();
});

test('the weekly report says whether the drilled statistic improved', async () => {
  await launchProgress();
  await pressControl('Week', 'radio');
  expect(
    await screen.findByText('Return: better than the week before.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('You won 50% (12 of 24), against 17% (4 of 24).'),
  ).toBeOnTheScreen();
});

test('the weekly report pages back across the new year', async () => {
  await launchProgress();
  await pressControl('Week', 'radio');
  await pressControl('Previous week');
  expect(screen.getByText('28 Dec – 3 Jan')).toBeOnTheScreen();
  expect(await screen.findByText('1 match')).toBeOnTheScreen();
});

test('the weekly report moves on when the app returns in a new week', async () => {
  const {appLifecycle} = await launchProgress();
  await pressControl('Week', 'radio');
  await screen.findByText('2 matches');

  advanceClock(7 * DAY_MS);
  act(() => appLifecycle.setForeground(true));

  // The heading was "This week".
  expect(await screen.findByText('4 Jan – 10 Jan')).toBeOnTheScreen();
});

test('the weekly report opens on last week while this week has no match', async () => {
  await launchProgress({matches: MATCHES.slice(0, 1)});
  await pressControl('Week', 'radio');
  expect(await screen.findByText('28 Dec – 3 Jan')).toBeOnTheScreen();
  expect(await screen.findByText('1 match')).toBeOnTheScreen();
});

test('the weekly report pages forward to a week without matches', async () => {
  await launchProgress({matches: MATCHES.slice(0, 1)});
  await pressControl('Week', 'radio');
  await screen.findByText('28 Dec – 3 Jan');
  await pressControl('Next week');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test.each([
  ['Trends', 'Watch your game grow'],
  ['Week', 'Your week, from the coach'],
])('%s is locked on the free tier', async (section, expectedTitle) => {
  await launchProgress({tier: 'free'});
  await pressControl(section, 'radio');
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
