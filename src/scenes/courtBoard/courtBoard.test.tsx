import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {launchWithEvents} from 'test/app/events';
import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {getTeamPanel, readPoints, tapRallies} from 'test/app/liveScore';
import {buildEvent} from 'test/builders/events';

const initialRoute = {
  name: 'CourtBoard',
  params: {eventId: 'event-1', roundIndex: 0, courtIndex: 0},
} as const;

function launchBoard(pointsPerGame = 24) {
  return launchWithEvents([buildEvent({pointsPerGame})], initialRoute);
}

test('the serve marker changes team after four points', async () => {
  await launchBoard();
  await tapRallies('ABAA');
  expect(getTeamPanel('B')).toHaveTextContent(/serves · 4 to go/);
  expect(getTeamPanel('A')).not.toHaveTextContent(/serves/);
});

test('a double tap scores once', async () => {
  await launchBoard();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  fireEvent.press(getTeamPanel('A'));
  fireEvent.press(getTeamPanel('A'));
  await flushUpdates();
  expect(readPoints()).toBe('1-0');
});

test('the points and their undo history survive a restart', async () => {
  const services = await launchBoard();
  await tapRallies('AAB');
  screen.unmount();
  await launchApp({services, initialRoute});
  await pressControl('Undo');
  expect(readPoints()).toBe('2-0');
});

test('the last point ends the game', async () => {
  await launchBoard(4);
  await tapRallies('AABAB');
  expect(readPoints()).toBe('3-1');
  expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
});

test('points scored during a write failure are shown, and stored by the automatic retry', async () => {
  const services = await launchBoard();
  services.databaseFiles.isDiskFull = true;
  await tapRallies('AB');
  expect(readPoints()).toBe('1-1');
  expect(screen.getByText(/^The night isn’t saved yet/)).toBeOnTheScreen();

  services.databaseFiles.isDiskFull = false;
  await waitFor(() => expect(screen.queryByText(/isn’t saved yet/)).toBeNull());
  screen.unmount();
  await launchApp({services, initialRoute});

  expect(readPoints()).toBe('1-1');
});

test('the board of a dropped court offers a way back', async () => {
  await launchWithEvents([buildEvent()], {
    ...initialRoute,
    params: {...initialRoute.params, courtIndex: 5},
  });
  await pressControl('Go back');
  expect(screen.queryByText('This game is off')).toBeNull();
});
