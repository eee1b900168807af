import {fireEvent, screen} from '@testing-library/react-native';

import type {Transaction} from 'data/sqlite/database';
import {saveCourt} from 'repositories/courts';
import {flushUpdates, pressControl, typeText} from 'test/app/launchApp';
import {launchWithPeople} from 'test/app/people';
import {buildCourt, buildResults} from 'test/builders/people';
import {createFakeServices} from 'test/fakes';

const RIVERSIDE = {latitude: 40.405, longitude: -3.722};
const ROOFTOP_PAGE = {name: 'Court', params: {courtId: 'Rooftop'}} as const;
const COURTS = [
  buildCourt('Riverside', RIVERSIDE),
  buildCourt('Norte', {latitude: 40.479, longitude: -3.693}),
  buildCourt('Coast', {latitude: 39.47, longitude: -0.33}),
  buildCourt('Rooftop'),
];

function saveCourts(courts = COURTS) {
  return async (transaction: Transaction) => {
    for (const court of courts) {
      await saveCourt(transaction, court);
    }
  };
}

function createDeniedServices() {
  const services = createFakeServices();
  services.location.permission = 'denied';
  return services;
}

async function launchMap(courts = COURTS) {
  await launchWithPeople(
    {name: 'CourtsMap'},
    {
      matches: buildResults('AAB', {courtId: 'Riverside'}),
      write: saveCourts(courts),
    },
  );
  fireEvent(await screen.findByTestId('mapArea'), 'layout', {
    nativeEvent: {layout: {width: 358, height: 400}},
  });
}

async function addCourt(name: string) {
  await pressControl('Choose a court');
  await typeText('Search or add a name', name);
  await pressControl(`Add “${name}”`);
}

test('the list shows each court’s record', async () => {
  await launchMap();

  expect(screen.getByRole('button', {name: /^3 matches/})).toHaveTextContent(
    /^Riverside.*2–1$/,
  );
});

test('a cluster splits into pins, and a pin lists the matches played there', async () => {
  await launchMap();

  await pressControl('2 courts, including Riverside');
  await pressControl('Pin: Riverside');
  await screen.findAllByText('Maya & Leo');
  await flushUpdates();

  expect(screen.getAllByText('Maya & Leo')).toHaveLength(3);
});

test('courts at one position are offered in a list', async () => {
  await launchMap([COURTS[0], buildCourt('Indoor', RIVERSIDE)]);

  await pressControl('2 courts, including Riverside');

  expect(await screen.findByText('2 courts here')).toBeOnTheScreen();
});

test('without any pin, the scene explains how to get one', async () => {
  await launchWithPeople(
    {name: 'CourtsMap'},
    {write: saveCourts([buildCourt('Rooftop')])},
  );

  expect(await screen.findByText('No pins yet')).toBeOnTheScreen();
});

test('without any court, the scene leads to Match Setup', async () => {
  await launchWithPeople({name: 'CourtsMap'});

  await pressControl('New match');

  expect(
    await screen.findByRole('button', {name: 'Choose a court'}),
  ).toBeOnTheScreen();
});

test('a court added in Match Setup is pinned', async () => {
  await launchWithPeople({name: 'MatchSetup'});

  await addCourt('Arena');

  expect(await screen.findByText('On your map')).toBeOnTheScreen();
});

test('with location denied, the court has no pin and the match starts', async () => {
  await launchWithPeople(
    {name: 'MatchSetup'},
    {services: createDeniedServices()},
  );

  await addCourt('Arena');
  await screen.findByRole('button', {name: 'Arena'});
  expect(screen.queryByText('On your map')).toBeNull();
  await pressControl('Start');

  expect(await screen.findAllByLabelText(/^Rally to/)).toHaveLength(2);
});

test('choosing a court that has a pin does not ask for the location', async () => {
  const {location} = await launchWithPeople(
    {name: 'MatchSetup'},
    {write: saveCourts()},
  );

  await pressControl('Choose a court');
  await pressControl('Riverside');

  expect(location.promptCount).toBe(0);
});

test('a court added to a past match does not ask for the location', async () => {
  const {location} = await launchWithPeople(
    {name: 'EditPlayers', params: {matchId: 'match-0'}},
    {matches: buildResults('A')},
  );

  await addCourt('Arena');
  await screen.findByRole('button', {name: 'Arena'});

  expect(location.promptCount).toBe(0);
});

test('a court is pinned from its page', async () => {
  await launchWithPeople(ROOFTOP_PAGE, {write: saveCourts()});

  await pressControl('I’m here: pin it');

  expect(await screen.findByLabelText('Remove pin')).toBeOnTheScreen();
});

test('a denied location offers the system settings', async () => {
  const {links} = await launchWithPeople(ROOFTOP_PAGE, {
    write: saveCourts(),
    services: createDeniedServices(),
  });

  await pressControl('I’m here: pin it');
  await pressControl('Open Settings');

  expect(links.openedUrls).toEqual(['app-settings:']);
});
