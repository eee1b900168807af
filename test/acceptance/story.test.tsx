import {screen} from '@testing-library/react-native';

import {launchApp, pressControl} from 'test/app/launchApp';
import {saveRecords, seedDatabase} from 'test/builders/database';
import {buildMatch, expandLoveGames} from 'test/builders/matches';
import {createFakeServices} from 'test/fakes';

async function openStory() {
  const services = createFakeServices();
  const match = buildMatch({winners: expandLoveGames('A'.repeat(12))});
  await seedDatabase(services, transaction =>
    saveRecords(transaction, {matches: [match]}),
  );
  await launchApp({
    services,
    initialRoute: {name: 'Story', params: {matchId: match.id}},
  });
  await screen.findByText('Clean sweep.');
  return services;
}

test('acceptance 11: a free story is exported at 1080 by 1920 with the watermark', async () => {
  const {imageCapture, sharing} = await openStory();

  await pressControl('Save');

  expect(screen.getByLabelText(/^Story preview/)).toHaveTextContent(
    /Rallycall$/,
  );
  expect(imageCapture.capturedSizes).toEqual([{width: 1080, height: 1920}]);
  expect(sharing.savedImageUris).toEqual(['file:///capture-1.png']);
});

test('stickers open the Paywall on the free tier', async () => {
  await openStory();
  await pressControl('Stickers');
  expect(
    await screen.findByText('Put your stats on your story'),
  ).toBeOnTheScreen();
});

test('a denied photo permission names the way out', async () => {
  const {sharing} = await openStory();
  sharing.isSaveDenied = true;
  await pressControl('Save');
  expect(
    screen.getByText(/Allow it in Settings, or use Share/),
  ).toBeOnTheScreen();
});
