import {act, fireEvent, screen} from '@testing-library/react-native';

import type {Match} from 'features/matches';
import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {advanceClock, TEST_PLAYERS} from 'test/app/liveScore';
import {saveRecords, seedDatabase} from 'test/builders/database';
import {buildMatch, buildPickleballSetup} from 'test/builders/matches';
import {createFakeServices} from 'test/fakes';

const WATCH_NOTICE = 'Watch disconnected – last score shown';
const PICKLEBALL = buildPickleballSetup({}, {teamA: ['me', 'A2']});

async function launchCourtDisplay(match: Match) {
  const services = createFakeServices();
  await seedDatabase(services, transaction =>
    saveRecords(transaction, {players: TEST_PLAYERS, matches: [match]}),
  );
  return launchApp({services, initialRoute: {name: 'CourtDisplay'}});
}

async function tapOurSide() {
  advanceClock(20_000);
  fireEvent.press(screen.getByRole('button', {name: /^Rally to Maya/}));
  await flushUpdates();
}

/** The names and numerals of the two sides, in screen order. */
function readSides() {
  return screen.getAllByLabelText(/\. Score: /).map(({props}) =>
    /(\S+ & \S+)\. Score: (\w+)/
      .exec(props['aria-label'] ?? props.accessibilityLabel)
      ?.slice(1)
      .join(' '),
  );
}

test('a tap on a side scores a phone match', async () => {
  await launchCourtDisplay(buildMatch({winners: 'AB'}));

  await tapOurSide();

  expect(readSides()).toEqual(['Inés & Tom 15', 'Maya & Leo 30']);
});

test('Undo takes a rally back', async () => {
  await launchCourtDisplay(buildMatch({winners: 'AB'}));

  await pressControl('Undo');

  expect(readSides()).toEqual(['Inés & Tom 0', 'Maya & Leo 15']);
});

test('Swap sides exchanges the teams', async () => {
  await launchCourtDisplay(buildMatch({winners: 'A'}));

  await pressControl('Swap sides');

  expect(readSides()).toEqual(['Maya & Leo 15', 'Inés & Tom 0']);
});

test('the screen stays on until the display closes', async () => {
  const {screenWakeLock} = await launchCourtDisplay(buildMatch());
  expect(screenWakeLock.isHeld()).toBe(true);

  await pressControl('Close');

  expect(screenWakeLock.isHeld()).toBe(false);
});

test('the result stays on screen when the match ends', async () => {
  await launchCourtDisplay(
    buildMatch({setup: PICKLEBALL, winners: 'A'.repeat(10)}),
  );

  await tapOurSide();

  expect(await screen.findByText('Final score')).toBeVisible();
  expect(readSides()).toEqual(['Inés & Tom 0', 'Maya & Leo 11']);
});

test('Undo on the result resumes the match', async () => {
  await launchCourtDisplay(
    buildMatch({setup: PICKLEBALL, winners: 'A'.repeat(10)}),
  );
  await tapOurSide();

  await pressControl('Undo');

  expect(await screen.findByText('10-0-2')).toBeVisible();
});

test('a watch match cannot be scored from the display', async () => {
  await launchCourtDisplay(buildMatch({source: 'watch', winners: 'A'}));

  expect(readSides()).toEqual(['Inés & Tom 0', 'Maya & Leo 15']);
  expect(screen.queryByRole('button', {name: /^(Rally to|Undo)/})).toBeNull();
});

test('the disconnected notice follows the watch link', async () => {
  const {watchLink} = await launchCourtDisplay(buildMatch({source: 'watch'}));

  act(() => watchLink.setStatus('reachable'));
  await flushUpdates();
  expect(screen.queryByText(WATCH_NOTICE)).toBeNull();

  act(() => watchLink.setStatus('unreachable'));
  await flushUpdates();
  expect(screen.getByText(WATCH_NOTICE)).toBeVisible();
});

test('without a match, the display offers to start one', async () => {
  await launchApp({initialRoute: {name: 'CourtDisplay'}});
  expect(screen.getByText('No match on court')).toBeVisible();

  await pressControl('New match');

  expect(await screen.findByRole('button', {name: 'Start'})).toBeVisible();
});
