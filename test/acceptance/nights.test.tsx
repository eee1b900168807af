import {screen} from '@testing-library/react-native';

import {addPlayer, readRestingNames} from 'test/app/events';
import {launchApp, pressControl} from 'test/app/launchApp';
import {createFakeServices} from 'test/fakes';

const NAMES = ['Ben', 'Inés', 'Leo', 'Maya', 'Noor', 'Tom'];

async function enterPlayers(
  playerCount: number,
  services = createFakeServices(),
) {
  await launchApp({services});
  await pressControl('New night');
  for (const name of NAMES.slice(0, playerCount)) {
    await addPlayer(name);
  }
}

test('acceptance 6: Generate opens the Paywall for five players on the free tier', async () => {
  await enterPlayers(5);

  await pressControl('Generate rounds');

  expect(
    await screen.findByRole('button', {name: 'Start free week'}),
  ).toBeOnTheScreen();
  expect(
    screen.queryByText(/^Round 1/, {includeHiddenElements: true}),
  ).toBeNull();
});

test('acceptance 7: six players on one court rest twice each in six rounds', async () => {
  const services = createFakeServices();
  services.entitlements.setTier('pro');
  await enterPlayers(6, services);
  await pressControl('Generate rounds');
  await screen.findByText('Round 1 of 6');

  const restingNames = readRestingNames();
  for (let roundNumber = 2; roundNumber <= 6; roundNumber++) {
    await pressControl('Show the following round');
    restingNames.push(...readRestingNames());
  }

  expect(restingNames.sort()).toEqual(NAMES.flatMap(name => [name, name]));
});
