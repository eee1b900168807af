import {fireEvent, screen} from '@testing-library/react-native';

import {finishEvent} from 'features/events';
import {launchWithEvents} from 'test/app/events';
import {pressControl} from 'test/app/launchApp';
import {buildEvent, playRounds} from 'test/builders/events';

async function openNightList() {
  const state = buildEvent({playerCount: 9, courtCount: 1, roundCount: 9});
  const services = await launchWithEvents(
    [finishEvent(playRounds(state, 1), 'total', 0)],
    {
      name: 'Tabs',
      params: {tab: 'history'},
    },
  );
  await pressControl('Nights', 'radio');
  return services;
}

test('Repeat fills Event Setup with the players and settings', async () => {
  await openNightList();
  await pressControl('Repeat Thursday Americano');
  expect(await screen.findByText('9 of 24')).toBeOnTheScreen();
  expect(screen.getByText('5 players rest each round.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Thursday Americano')).toBeOnTheScreen();
});

test('a night is deleted after a confirmation', async () => {
  await openNightList();
  fireEvent(
    await screen.findByText('Thursday Americano'),
    'accessibilityAction',
    {
      nativeEvent: {actionName: 'delete'},
    },
  );
  await pressControl('Delete night');
  expect(await screen.findByText('No nights yet')).toBeOnTheScreen();
});

test('a night opens its Podium, which is shared as a 1080 × 1920 image', async () => {
  const {imageCapture, sharing} = await openNightList();
  await pressControl(/share the night/);
  await pressControl('Share');
  expect(imageCapture.capturedSizes).toEqual([{width: 1080, height: 1920}]);
  expect(sharing.sharedImageUris).toHaveLength(1);
});
