import {screen} from '@testing-library/react-native';

import {finishEvent} from 'features/events';
import type {InitialRoute} from 'scenes';
import {launchWithEvents} from 'test/app/events';
import {buildEvent, playRounds} from 'test/builders/events';

const eventId = 'event-1';
const running = playRounds(buildEvent({playerCount: 5}), 1);

test.each<[InitialRoute, string | RegExp]>([
  [{name: 'Tabs'}, 'Round 2 of 3 · 5 players'],
  [{name: 'EventSetup'}, 'Generate rounds'],
  [{name: 'EventRounds', params: {eventId}}, 'Waiting for court 1'],
  [{name: 'EventPlayers', params: {eventId}}, /Changes apply from round 2/],
  [
    {name: 'CourtBoard', params: {eventId, roundIndex: 1, courtIndex: 0}},
    '24 points left',
  ],
  [
    {name: 'CourtBoard', params: {eventId, roundIndex: 1, courtIndex: 1}},
    'This game is off',
  ],
  [{name: 'EventRounds', params: {eventId: 'deleted'}}, 'This night is gone'],
])('%j shows %p', async (route, text) => {
  await launchWithEvents([running], route);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the Podium gives tied players one step', async () => {
  await launchWithEvents([finishEvent(running, 'total', 0)], {
    name: 'Podium',
    params: {eventId},
  });
  expect(
    await screen.findByLabelText(/^Rank 1: P\d, P\d, 15 pts$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rank 3: P\d, P\d, 9 pts$/)).toBeOnTheScreen();
});
