import {eraseCloud} from 'data/redux/sync/cloud';
import {deleteMatchRecord, saveMatchLineup} from 'repositories/matches';
import {countEndedMatches} from 'repositories/matchQueries';
import {getOrCreateDeviceId, updateSyncState} from 'repositories/syncState';
import {createFakeDatabaseFiles} from 'test/fakes/fakeDatabaseFiles';
import {
  createSyncedServices,
  listRecordFiles,
  openDevice,
  openDevices,
  syncDevices,
} from 'test/sync/devices';
import {
  buildWonMatch,
  replacePartner,
  saveEveryRecordType,
} from 'test/sync/records';

let phone, tablet, cloud;

beforeEach(async () => {
  [phone, tablet] = await openDevices(2);
  cloud = phone.store.cloud;
  await phone.addMatch(buildWonMatch());
  await phone.runSync();
  phone.store.requests = [];
});

async function countMatches(device) {
  return (await countEndedMatches(device.database)).matchCount;
}

function listOperations(device) {
  return device.store.requests.map(request => request.operation);
}

test('a sync without changes only lists the files', async () => {
  expect(await phone.runSync()).toBe('synced');
  expect(listOperations(phone)).toEqual(['list']);
});

test('a restored device uploads no record file', async () => {
  await tablet.runSync();
  expect(listRecordFiles(cloud)).toHaveLength(1);
});

test('the cloud holds only allowlisted fields, and none is a health value', async () => {
  await saveEveryRecordType(phone);
  await phone.runSync();
  const text = [...cloud.values()].join('');
  const fieldNames = new Set(text.match(/(?<=")\w+(?=":)/g));
  expect([...fieldNames].sort().join(' ')).toBe(
    'A B actions authorRef coordinates courtCount courtId courtIndex createdAt crews currentRoundIndex ' +
      'deviceId endedAt entries eventId firstServingTeam gameTo games gamesToWin id identities isRemoved key ' +
      'latitude lineupVersion lockedRoundCount longitude name pairA pairB playerId pointsPerGame rallyWinners ' +
      'ranking restingIds revision roster roundCount roundIndex rounds rules score scoring seed setup source ' +
      'sport startedAt status teamA teamB token type value version winBy writer',
  );
});

test.each(['signedOut', 'full', 'offline'])(
  'a cloud that is %s keeps a change for the next sync',
  async failure => {
    await phone.addMatch(buildWonMatch('match-2'));
    phone.store.failure = failure;
    expect(await phone.runSync()).toBe(failure);
    phone.store.failure = null;
    await syncDevices([phone, tablet]);
    expect(await countMatches(tablet)).toBe(2);
  },
);

test('a full account can still be restored', async () => {
  tablet.store.failure = 'full';
  await tablet.runSync();
  expect(await countMatches(tablet)).toBe(1);
});

test('an edit made during an upload goes out with the next sync', async () => {
  await phone.addMatch(buildWonMatch('match-2'));
  const edited = replacePartner(buildWonMatch('match-2'), 'noor');
  phone.store.afterRequest = async ({operation}) => {
    if (operation === 'write') {
      phone.store.afterRequest = async () => undefined;
      await phone.writeRecords(transaction =>
        saveMatchLineup(transaction, edited),
      );
    }
  };
  await syncDevices([phone, tablet]);
  expect(await tablet.getMatch('match-2')).toEqual(edited);
});

test('the records of a missing file are uploaded again', async () => {
  cloud.delete(listRecordFiles(cloud)[0]);
  await syncDevices([phone, tablet]);
  expect([await countMatches(phone), await countMatches(tablet)]).toEqual([
    1, 1,
  ]);
});

test.each(['{"entries":[{"type":"ma', '{"entries":[{"type":"match"}]}'])(
  'the damaged file %s is reported and blocks no other',
  async text => {
    cloud.set('rallycall-records-v1-0-0.json', text);
    expect(await tablet.runSync()).toBe('damagedFile');
    expect(await countMatches(tablet)).toBe(1);
  },
);

test('a file that the system has not downloaded is read later', async () => {
  tablet.store.undownloadedNames = new Set(cloud.keys());
  expect(await tablet.runSync()).toBe('waitingForFiles');
  tablet.store.undownloadedNames.clear();
  await tablet.runSync();
  expect(await countMatches(tablet)).toBe(1);
});

test('a file from a newer version is neither read nor changed', async () => {
  cloud.set('rallycall-records-v2-0-0.json', 'newer');
  expect(await phone.runSync()).toBe('updateRequired');
  expect(listOperations(phone)).toEqual(['list']);
});

test('forty uploads are compacted into ten files that restore everything', async () => {
  for (let index = 2; index <= 40; index++) {
    await phone.addMatch(buildWonMatch(`match-${index}`));
    await phone.runSync();
  }
  await tablet.runSync();
  expect(listRecordFiles(cloud)).toHaveLength(10);
  expect(await countMatches(tablet)).toBe(40);
});

test('a file with only outdated entries is deleted', async () => {
  await phone.writeRecords(transaction =>
    deleteMatchRecord(transaction, 'match-1'),
  );
  await phone.runSync();
  expect([...cloud.values()].join('')).not.toContain('teamA');
});

test('nothing is exchanged with another account until the user accepts it', async () => {
  phone.store.cloud = new Map();
  expect(await phone.runSync()).toBe('otherAccount');
  expect(listOperations(phone)).toEqual(['list']);
});

test('an accepted account receives every record', async () => {
  phone.store.cloud = tablet.store.cloud = new Map();
  await updateSyncState(phone.database, {accountLink: null});
  await syncDevices([phone, tablet]);
  expect(await countMatches(tablet)).toBe(1);
});

test('after a cloud erase, another device keeps its records and uploads nothing', async () => {
  await eraseCloud(tablet.store);
  expect(await phone.runSync()).toBe('cloudErased');
  expect(await countMatches(phone)).toBe(1);
  expect([...cloud.keys()]).toEqual([
    expect.stringMatching(/^rallycall-erased-/),
  ]);
});

test('a full account can be erased', async () => {
  tablet.store.failure = 'full';
  await eraseCloud(tablet.store);
  expect(listRecordFiles(cloud)).toEqual([]);
});

describe('the device id', () => {
  const getDeviceId = device =>
    getOrCreateDeviceId(device.database, device.store);

  test('survives a restart', async () => {
    const restarted = await openDevice(phone.services);
    expect(await getDeviceId(restarted)).toBe(await getDeviceId(phone));
  });

  test('differs on a phone restored from a system backup', async () => {
    const records = phone.services.databaseFiles.exportFile('records');
    const clone = await openDevice({
      ...createSyncedServices(cloud),
      databaseFiles: createFakeDatabaseFiles({records}),
    });
    clone.store.installationId = 'installation-2';
    expect(await getDeviceId(clone)).not.toBe(await getDeviceId(phone));
  });
});
