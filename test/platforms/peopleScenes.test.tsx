import {screen} from '@testing-library/react-native';

import {
  flushUpdates,
  launchApp,
  pressControl,
  typeText,
} from 'test/app/launchApp';
import {launchWithPeople} from 'test/app/people';
import {buildPlayer, saveRecords} from 'test/builders/database';
import {
  buildGame,
  buildResult,
  buildResults,
  saveNight,
} from 'test/builders/people';

const PEOPLE_TAB = {name: 'Tabs', params: {tab: 'people'}} as const;
const LEO_PAGE = {name: 'Player', params: {playerId: 'leo'}} as const;

async function mergeLeoInto(name: string) {
  await pressControl(/^Leo/);
  await pressControl('Merge');
  await pressControl(name);
  await pressControl('Merge players');
}

test('the first player is added from the empty state', async () => {
  await launchApp({initialRoute: PEOPLE_TAB});

  await pressControl('Add a player');
  await typeText('New player’s name', ' Ruth ');
  await pressControl('Save');
  const row = await screen.findByRole('button', {name: /^Ruth/});
  await flushUpdates();

  expect(row).toHaveTextContent(/Not played yet/);
});

test('entering "ana " when "Ana" exists names the existing player', async () => {
  await launchWithPeople(PEOPLE_TAB);

  await pressControl('Add a player');
  await typeText('New player’s name', 'ana ');

  expect(screen.getByText('Ana is already in People.')).toBeOnTheScreen();
});

test('Pro shows the best partner and the nemesis', async () => {
  await launchWithPeople(PEOPLE_TAB, {
    matches: buildResults('AABBB'),
    isPro: true,
  });

  expect(
    await screen.findByRole('button', {name: /Best partner/}),
  ).toHaveTextContent(/LeoBest partner2–3/);
  expect(screen.getByRole('button', {name: /Nemesis/})).toHaveTextContent(
    /InésNemesis2–3/,
  );
});

test('below the minimum sample, the best partner says what it needs', async () => {
  await launchWithPeople(PEOPLE_TAB, {
    matches: buildResults('AAAA'),
    isPro: true,
  });

  expect(
    await screen.findByText('Needs 5 results with the same partner.'),
  ).toBeOnTheScreen();
});

test('a player’s page adds night games to the record and labels them', async () => {
  await launchWithPeople(LEO_PAGE, {
    matches: buildResults('AAB'),
    write: transaction => saveNight(transaction),
    isPro: true,
  });

  expect(await screen.findByLabelText('3 won, 1 lost')).toBeOnTheScreen();
  expect(screen.getByText('3 matches · 1 night game')).toBeOnTheScreen();
});

test('on the free tier, a player’s record is locked', async () => {
  await launchWithPeople(LEO_PAGE, {matches: buildResults('AAB')});

  expect(await screen.findByText('Your record with Leo')).toBeOnTheScreen();
  expect(screen.queryByLabelText('2 won, 1 lost')).toBeNull();
});

test('a renamed player has the new name in their matches', async () => {
  await launchWithPeople(LEO_PAGE, {matches: buildResults('A'), isPro: true});

  await pressControl('Rename');
  await typeText('Player’s name', 'Leonor');
  await pressControl('Save');

  expect(await screen.findByText('Maya & Leonor')).toBeOnTheScreen();
});

test('a merged duplicate of the same name does not block a change of case', async () => {
  const duplicate = {...buildPlayer('duplicate', 'Leo'), isRemoved: true};
  await launchWithPeople(LEO_PAGE, {
    write: transaction => saveRecords(transaction, {players: [duplicate]}),
  });

  await pressControl('Rename');
  await typeText('Player’s name', 'LEO');
  await pressControl('Save');

  expect(await screen.findByRole('heading', {name: 'LEO'})).toBeOnTheScreen();
});

test('a removed player leaves People and keeps their name in History', async () => {
  await launchWithPeople(PEOPLE_TAB, {matches: buildResults('A')});

  await pressControl(/^Leo/);
  await pressControl('Remove');
  await pressControl('Remove player');

  await screen.findByRole('button', {name: /^Tom/});
  expect(screen.queryByRole('button', {name: /^Leo/})).toBeNull();
  await pressControl('History', 'tab');
  expect(await screen.findByText('Maya & Leo')).toBeOnTheScreen();
});

test('merging two players keeps all their matches', async () => {
  await launchWithPeople(PEOPLE_TAB, {
    matches: [buildResult(0, 'A'), buildResult(1, 'B', {teamA: ['me', 'ana']})],
  });

  await mergeLeoInto('Ana');

  expect(await screen.findByRole('button', {name: /^Ana$/})).toHaveTextContent(
    /2 matches/,
  );
});

test('a merge changes the player of the live match', async () => {
  await launchWithPeople(PEOPLE_TAB, {matches: [buildGame(0, 'AB')]});

  await mergeLeoInto('Ana');
  await pressControl('Home', 'tab');
  await pressControl(/Resume match/);

  expect(
    await screen.findByRole('button', {name: /^Rally to Maya & Ana/}),
  ).toBeOnTheScreen();
});

test('a merge of players who share a match is refused with the reason', async () => {
  await launchWithPeople(PEOPLE_TAB, {matches: buildResults('A')});

  await mergeLeoInto('Tom');

  expect(
    await screen.findByText(/^Leo and Tom were both in a match on .*2027/),
  ).toBeOnTheScreen();
});

test('a merge changes the player of a running night', async () => {
  await launchWithPeople(
    {name: 'Tabs'},
    {write: transaction => saveNight(transaction, {status: 'running'})},
  );
  await pressControl('People', 'tab');

  await mergeLeoInto('Ana');
  await pressControl('Home', 'tab');
  await pressControl(/Friday Americano/);

  expect(await screen.findAllByText('Ana')).not.toHaveLength(0);
  expect(screen.queryByText(/Leo$/)).toBeNull();
});
