import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {flushUpdates, pressControl} from 'test/app/launchApp';
import {launchWithPeople} from 'test/app/people';
import {buildResults} from 'test/builders/people';
import {createFakeServices, type FakeServices} from 'test/fakes';

const JOIN_LABEL = 'Join with Game Center';
const EXPECTED_SCORES = {pickleballWins: 2, matchesPlayed: 3};

async function openLeaderboards(
  account: FakeServices['leaderboards']['account'],
) {
  const services = createFakeServices();
  services.leaderboards.account = account;
  await launchWithPeople(
    {name: 'Tabs', params: {tab: 'progress'}},
    {matches: buildResults('ABA'), services},
  );
  await pressControl('Leaderboards', 'radio');
  return services;
}

test('no score is submitted before the user joins, even when signed in', async () => {
  const {leaderboards} = await openLeaderboards('signedIn');

  await screen.findByLabelText(JOIN_LABEL);

  expect(leaderboards.scores).toEqual({});
});

test('joining signs in and submits the totals', async () => {
  const {leaderboards} = await openLeaderboards('signedOut');

  await pressControl(JOIN_LABEL);

  await waitFor(() => expect(leaderboards.scores).toEqual(EXPECTED_SCORES));
});

test('a total opens its leaderboard in the chosen scope', async () => {
  const {leaderboards} = await openLeaderboards('signedOut');
  await pressControl(JOIN_LABEL);

  const [, pickleballButton] = await screen.findAllByLabelText('Global');
  fireEvent.press(pickleballButton);
  await flushUpdates();

  expect(leaderboards.shownLeaderboards).toEqual(['pickleballWins global']);
});

test('a declined sign-in says how to sign in', async () => {
  await openLeaderboards('declined');

  await pressControl(JOIN_LABEL);

  expect(await screen.findByText(/^You’re not signed in/)).toBeOnTheScreen();
});

test('totals that failed offline are submitted on reconnection', async () => {
  const {leaderboards, networkState} = await openLeaderboards('signedIn');
  leaderboards.isOffline = true;
  await pressControl(JOIN_LABEL);
  await screen.findAllByLabelText('Global');

  leaderboards.isOffline = false;
  act(() => networkState.setOnline(true));

  await waitFor(() => expect(leaderboards.scores).toEqual(EXPECTED_SCORES));
});

test('after the user stops sharing, the panel offers to join again', async () => {
  await openLeaderboards('signedIn');
  await pressControl(JOIN_LABEL);

  await pressControl('Stop sharing my totals');

  expect(await screen.findByLabelText(JOIN_LABEL)).toBeOnTheScreen();
});

test('a build without identifiers shows the totals and no way to join', async () => {
  await openLeaderboards('notConfigured');

  expect(await screen.findByText('Your totals so far')).toBeOnTheScreen();
  expect(screen.queryByLabelText(JOIN_LABEL)).toBeNull();
});
