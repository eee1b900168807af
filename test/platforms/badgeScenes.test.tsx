import {screen} from '@testing-library/react-native';

import {launchApp, pressControl} from 'test/app/launchApp';
import {tapRallies} from 'test/app/liveScore';
import {launchWithPeople} from 'test/app/people';
import {buildGame, buildResults} from 'test/builders/people';

const UNLOCK_LABEL = /unlocked:/;

function queryUnlockCards() {
  return screen.queryAllByLabelText(UNLOCK_LABEL, {
    includeHiddenElements: true,
  });
}

/** Scores the match point of a live game and waits for its summary. */
async function winMatch(earlierWinners: string) {
  const services = await launchWithPeople(
    {name: 'LiveScore'},
    {matches: [buildGame(0, earlierWinners)]},
  );
  await tapRallies('A');
  await screen.findByText('Match summary');
  return services;
}

test('the Home strip opens the collection, which shows progress', async () => {
  await launchWithPeople({name: 'Tabs'}, {matches: buildResults('ABA')});

  await pressControl('All badges: 1 of 16');

  expect(
    await screen.findByRole('button', {name: 'Centurion · 2 of 100'}),
  ).toBeOnTheScreen();
});

test('a locked badge states its goal', async () => {
  await launchWithPeople({name: 'Badge', params: {badgeKey: 'rocket'}});

  expect(
    await screen.findByText(/^Hit a smash estimated at 100 km\/h/),
  ).toBeOnTheScreen();
});

test('an unlocked badge is shared as a 1080 by 1350 image', async () => {
  const {imageCapture, sharing} = await launchWithPeople(
    {name: 'Badge', params: {badgeKey: 'firstWin'}},
    {matches: buildResults('A')},
  );

  await pressControl('Share');

  expect(imageCapture.capturedSizes).toEqual([{width: 1080, height: 1350}]);
  expect(sharing.sharedImageUris).toEqual(['file:///capture-1.png']);
});

test('a first launch with existing records announces no badge', async () => {
  await launchWithPeople({name: 'Tabs'}, {matches: buildResults('AAAAA')});

  await screen.findByLabelText('All badges: 2 of 16');

  expect(queryUnlockCards()).toHaveLength(0);
});

test('new badges are announced together, after the summary', async () => {
  await winMatch('A'.repeat(10));
  expect(queryUnlockCards()).toHaveLength(0);

  await pressControl('Back');

  expect(await screen.findByLabelText(UNLOCK_LABEL)).toHaveAccessibleName(
    '3 badges unlocked: First win · Bagel · Lightning',
  );
});

test('a dismissed badge is not announced after a restart', async () => {
  const services = await winMatch('AAAAA B AAAAA');
  await pressControl('Back');
  await pressControl('Dismiss');

  screen.unmount();
  await launchApp({services});
  await screen.findByLabelText('All badges: 1 of 16');

  expect(queryUnlockCards()).toHaveLength(0);
});

test('a wrong match point that is undone from the summary earns no badge', async () => {
  await winMatch('AB'.repeat(9) + 'A');

  await pressControl(/^Undo/);
  await tapRallies('BBB');
  await screen.findByText('Match summary');
  await pressControl('Back');

  expect(await screen.findByLabelText('All badges: 0 of 16')).toBeOnTheScreen();
  expect(queryUnlockCards()).toHaveLength(0);
});
