import {screen} from '@testing-library/react-native';

import {launchApp} from 'test/app/launchApp';
import {saveRecords, seedDatabase} from 'test/builders/database';
import {buildMatch} from 'test/builders/matches';
import {createFakeServices} from 'test/fakes';

test.each([
  [
    'Match Summary',
    {name: 'MatchSummary', params: {matchId: 'match-1'}},
    'Best run: 48 points',
  ],
  [
    'Match Summary of a deleted match',
    {name: 'MatchSummary', params: {matchId: 'deleted'}},
    'This match is gone',
  ],
  [
    'Drill',
    {name: 'Drill', params: {drillId: 'thirdShotDrop'}},
    'Pickleball · 15 min · 2 players',
  ],
  ['Add a result', {name: 'AddResult'}, 'Final score'],
  ['Progress', {name: 'Tabs', params: {tab: 'progress'}}, 'Personal records'],
])('%s shows its content', async (_name, initialRoute, expectedText) => {
  const services = createFakeServices();
  services.entitlements.setTier('pro');
  const matches = [buildMatch({winners: 'A'.repeat(48)})];
  await seedDatabase(services, transaction =>
    saveRecords(transaction, {matches}),
  );

  await launchApp({services, initialRoute});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
