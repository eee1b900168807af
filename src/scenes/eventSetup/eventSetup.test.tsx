import {screen} from '@testing-library/react-native';

import {addPlayer} from 'test/app/events';
import {launchApp, pressControl, typeText} from 'test/app/launchApp';

const FIVE_NAMES = 'Maya, Leo, Inés, Tom, Ben';

async function pasteList(text: string) {
  const services = await launchApp({initialRoute: {name: 'EventSetup'}});
  await pressControl('Paste a list');
  await typeText('List from your group chat', text);
  return services;
}

async function enterList(text: string) {
  const services = await pasteList(text);
  await pressControl(/^Add \d+ players?$/);
  return services;
}

test('a reserve is added only after being selected', async () => {
  await pasteList('1. Maya\n2. Leo\nReserves:\n1. Zoe');
  expect(screen.getByRole('button', {name: 'Add 2 players'})).toBeOnTheScreen();
  await pressControl(/Zoe/, 'checkbox');
  await pressControl('Add 3 players');
  expect(screen.getByLabelText('Remove Zoe')).toBeOnTheScreen();
});

test('several names in the name field are confirmed as a list', async () => {
  await launchApp({initialRoute: {name: 'EventSetup'}});
  await addPlayer('Maya, Leo');
  await pressControl('Add 2 players');
  expect(screen.getByLabelText('Remove Leo')).toBeOnTheScreen();
});

test('a name that is already listed is refused with its cause', async () => {
  await enterList('Ana');
  await addPlayer('ana ');
  expect(screen.getByText(/^ana is already in/)).toBeOnTheScreen();
});

test('Generate says how many players are missing', async () => {
  await enterList('Maya, Leo, Inés');
  await pressControl('Generate rounds');
  expect(
    screen.getAllByText('Add 1 more player: a night needs 4.'),
  ).not.toHaveLength(0);
});

test('the free limit appears with the fifth name', async () => {
  await enterList('Maya, Leo, Inés, Tom');
  expect(screen.queryByText(/^Free nights have 4/)).toBeNull();
  await addPlayer('Ben');
  expect(screen.getByText(/^Free nights have 4/)).toBeOnTheScreen();
});

test('a purchase continues the Generate that opened the Paywall', async () => {
  await enterList(FIVE_NAMES);
  await pressControl('Generate rounds');
  await pressControl('Start free week');
  expect(await screen.findByText('Round 1 of 5')).toBeOnTheScreen();
});

test('closing the Paywall keeps the draft and generates nothing', async () => {
  await enterList(FIVE_NAMES);
  await pressControl('Generate rounds');
  await pressControl('Close');
  expect(screen.getByText('5 of 24')).toBeOnTheScreen();
});

test('a failed write keeps the draft', async () => {
  const services = await enterList('Maya, Leo, Inés, Tom');
  services.databaseFiles.isDiskFull = true;
  await pressControl('Generate rounds');
  expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByText('4 of 24')).toBeOnTheScreen();
});

test('the user claims a listed name without adding a player', async () => {
  await enterList('Maya, Leo');
  await pressControl('I’m playing');
  await typeText('Your name', 'Maya');
  await pressControl('Save');
  expect(screen.getByText('2 of 24')).toBeOnTheScreen();
  expect(screen.queryByText('I’m playing')).toBeNull();
});
