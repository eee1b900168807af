import {act, screen, waitFor} from '@testing-library/react-native';

import {eraseCloud} from 'data/redux/sync/cloud';
import {saveCrewDetails} from 'repositories/crews';
import {getLiveMatch} from 'repositories/matchQueries';
import {flushUpdates, launchApp, pressControl} from 'test/app/launchApp';
import {buildMatch} from 'test/builders/matches';
import {listRecordFiles, openDevices} from 'test/sync/devices';
import {
  buildWonMatch,
  CREW_ACCESS,
  saveEveryRecordType,
} from 'test/sync/records';

let phone, tablet, cloud;

beforeEach(async () => {
  [phone, tablet] = await openDevices(2);
  cloud = phone.store.cloud;
  await saveEveryRecordType(phone);
});

function launchScene({services}, name = 'Settings') {
  return launchApp({services, initialRoute: {name}});
}

/** Holds each request with `operation` until the returned function is called. */
function holdRequests({store}, heldOperation) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  store.beforeRequest = async ({operation}) =>
    operation === heldOperation ? released : undefined;
  return () => act(async () => release());
}

test('Settings says when it last synced', async () => {
  await launchScene(phone);
  expect(await screen.findByText(/^iCloud · Today, /)).toBeOnTheScreen();
});

test.each([
  ['signedOut', 'Sync off', /Sign in to iCloud/],
  ['full', 'Sync off', /iCloud is full/],
  ['offline', 'Sync paused', /You’re offline/],
])(
  'a cloud that is %s shows %s and the reason',
  async (failure, heading, reason) => {
    phone.store.failure = failure;
    await launchScene(phone);
    expect(await screen.findByText(heading)).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  },
);

test('a file from a newer version asks for an update', async () => {
  cloud.set('rallycall-records-v2-0-0.json', '');
  await launchScene(phone);
  expect(await screen.findByText('Update Rallycall')).toBeOnTheScreen();
});

test('a first restore shows its progress, then its result', async () => {
  await phone.runSync();
  const releaseRequests = holdRequests(tablet, 'read');
  await launchScene(tablet);
  expect(await screen.findByText('Restoring…')).toBeOnTheScreen();
  await releaseRequests();
  expect(await screen.findByText('1 match is back')).toBeOnTheScreen();
  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('a restore does not celebrate old badges again', async () => {
  await phone.runSync();
  const releaseRequests = holdRequests(tablet, 'read');
  await launchScene(tablet, 'Tabs');
  await releaseRequests();
  await screen.findByText('Last match');
  await flushUpdates();
  expect(screen.queryByText(/new badge/i)).toBeNull();
});

test('returning to the foreground fetches another device’s match', async () => {
  await launchScene(tablet, 'Tabs');
  await phone.runSync();
  act(() => tablet.services.appLifecycle.setForeground(true));
  expect(await screen.findByText('Last match')).toBeOnTheScreen();
});

test('a rally is stored while the cloud does not answer', async () => {
  await tablet.addMatch(buildMatch());
  const releaseRequests = holdRequests(tablet, 'list');
  await launchScene(tablet, 'LiveScore');
  await pressControl(/^Rally to Us/);
  expect((await getLiveMatch(tablet.database)).actions).toHaveLength(1);
  await releaseRequests();
});

test('a match uploads by itself once it has ended', async () => {
  await tablet.addMatch(
    buildMatch({setup: buildWonMatch().setup, winners: 'A'.repeat(10)}),
  );
  await launchScene(tablet, 'LiveScore');
  await pressControl(/^Rally to Us/);
  await waitFor(() => expect(listRecordFiles(cloud)).toHaveLength(1));
});

test('another account is merged only after the user agrees', async () => {
  await phone.runSync();
  const otherCloud = (phone.store.cloud = new Map());
  await launchScene(phone);
  await pressControl('Choose what to do');
  expect(otherCloud.size).toBe(0);
  await pressControl('Merge');
  await screen.findByText('Synced');
  expect(listRecordFiles(otherCloud)).toHaveLength(1);
});

test('after a cloud erase elsewhere, the device uploads only when asked', async () => {
  await phone.runSync();
  await eraseCloud(tablet.store);
  await launchScene(phone);
  await pressControl('Choose what to do');
  expect(listRecordFiles(cloud)).toEqual([]);
  await pressControl('Upload again');
  await screen.findByText('Synced');
  expect(listRecordFiles(cloud)).toHaveLength(1);
});

test('a crew owner with sync off is prompted until a backup has crew access', async () => {
  const myRef = CREW_ACCESS.identities[0].authorRef;
  const details = {name: 'Crew', ownerRef: myRef, members: []};
  await phone.writeRecords(transaction =>
    saveCrewDetails(transaction, CREW_ACCESS.crews[0].id, {
      myRef,
      details,
      lastSequence: 0,
    }),
  );
  phone.store.failure = 'signedOut';
  await launchScene(phone);
  await pressControl('Save a backup');
  await pressControl('Include crew access', 'switch');
  await pressControl('Save file');
  await screen.findByText(/^Last saved/);
  expect(screen.queryByText(/You own a crew and sync is off/)).toBeNull();
});
