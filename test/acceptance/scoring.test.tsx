import {screen} from '@testing-library/react-native';

import {launchApp, pressControl} from 'test/app/launchApp';
import {
  getTeamPanel,
  launchWithMatches,
  readPoints,
  tapRallies,
} from 'test/app/liveScore';
import {
  buildMatch,
  buildPickleballSetup,
  expandLoveGames,
} from 'test/builders/matches';

const MY_TEAM = {teamA: ['me', 'A2']};

test('acceptance 1: the golden point wins the game and passes the serve', async () => {
  await launchApp();
  await pressControl('New match');
  await pressControl('Golden', 'radio');
  await pressControl('Start');
  await tapRallies('AAABBB');
  expect(readPoints()).toBe('40-40');

  await tapRallies('A');

  expect(readPoints()).toBe('0-0');
  expect(getTeamPanel('A')).toHaveTextContent('Us10');
  expect(getTeamPanel('B')).toHaveTextContent(/Opponent 1 serves/);
});

test('acceptance 2: at 6-6 a tie-break rotates the server after 1 point, then every 2', async () => {
  await launchWithMatches([
    buildMatch({winners: expandLoveGames('AB'.repeat(6))}),
  ]);
  const rallies = [];

  for (const winner of 'AABBAB') {
    rallies.push(
      `${readPoints()} ${screen.getByText(/ serves · /).props.children}`,
    );
    await tapRallies(winner);
  }

  expect(rallies).toEqual([
    '0-0 Maya serves · right',
    '1-0 Inés serves · left',
    '2-0 Inés serves · right',
    '2-1 Leo serves · left',
    '2-2 Leo serves · right',
    '3-2 Tom serves · left',
  ]);
});

test('acceptance 3: pickleball opens at 0-0-2 and a lost rally is a side out to server 1', async () => {
  await launchWithMatches([
    buildMatch({setup: buildPickleballSetup({}, MY_TEAM)}),
  ]);
  expect(screen.getByText('0-0-2')).toBeOnTheScreen();

  await tapRallies('B');

  expect(screen.getByText('Side out')).toBeOnTheScreen();
  expect(screen.getByText('0-0-1')).toBeOnTheScreen();
  expect(getTeamPanel('B')).toHaveTextContent(/Inés serves/);
});

test('acceptance 4: three undos after three rallies restore the opening score and server', async () => {
  await launchWithMatches([
    buildMatch({setup: buildPickleballSetup({}, MY_TEAM)}),
  ]);
  await tapRallies('ABB');

  await pressControl('Undo');
  await pressControl('Undo');
  await pressControl('Undo');

  expect(screen.getByText('0-0-2')).toBeOnTheScreen();
  expect(getTeamPanel('A')).toHaveTextContent(/Maya serves · right/);
});

test('acceptance 5: a rally-scoring game to 11 continues at 11-10', async () => {
  const setup = buildPickleballSetup({scoring: 'rally'}, MY_TEAM);
  await launchWithMatches([buildMatch({setup, winners: 'AB'.repeat(10)})]);

  await tapRallies('A');

  expect(readPoints()).toBe('11-10');
  expect(screen.getByText('Match point')).toBeOnTheScreen();
});
