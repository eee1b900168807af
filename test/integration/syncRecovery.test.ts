import {parseBackup} from 'features/backup';
import {exportBackup, importBackup, previewImport} from 'repositories/backup';
import {listIdentities} from 'repositories/crewIdentities';
import {endCrew, getCrew} from 'repositories/crews';
import {createFakeDatabaseFiles} from 'test/fakes/fakeDatabaseFiles';
import {createSyncedServices, openDevice, openDevices} from 'test/sync/devices';
import {
  buildWonMatch,
  CREW_ACCESS,
  saveEveryRecordType,
} from 'test/sync/records';

const CREW_ID = CREW_ACCESS.crews[0].id;

let phone, tablet;

beforeEach(async () => {
  [phone, tablet] = await openDevices(2);
  await saveEveryRecordType(phone);
});

describe('a database that a system backup restored without the keychain', () => {
  let clone;

  beforeEach(async () => {
    await phone.runSync();
    const records = phone.services.databaseFiles.exportFile('records');
    clone = await openDevice({
      ...createSyncedServices(phone.store.cloud),
      databaseFiles: createFakeDatabaseFiles({records}),
    });
    clone.store.installationId = 'installation-2';
  });

  async function createBackup() {
    const options = {hasHealth: false, hasCrewAccess: true};
    return parseBackup(await exportBackup(phone, options, 0)).backup;
  }

  test('gets its crew identities from the cloud', async () => {
    await clone.runSync();
    expect(await listIdentities(clone.services.secureStorage)).toEqual(
      CREW_ACCESS.identities,
    );
  });

  test('reconnects a crew that ended for lack of an identity', async () => {
    await clone.writeRecords(transaction =>
      endCrew(transaction, CREW_ID, 'left'),
    );
    await clone.runSync();
    expect((await getCrew(clone.database, CREW_ID)).status).toBe('restoring');
  });

  test('counts the crew in the preview of a backup file', async () => {
    expect(await previewImport(clone, await createBackup())).toMatchObject({
      updated: 1,
    });
  });

  test('gets its crew identities from a backup file', async () => {
    await importBackup(clone, await createBackup());
    expect(await listIdentities(clone.services.secureStorage)).toEqual(
      CREW_ACCESS.identities,
    );
  });
});

describe('while the keychain is locked', () => {
  let getSecret;

  beforeEach(() => {
    getSecret = jest
      .spyOn(phone.services.secureStorage, 'getSecret')
      .mockRejectedValue(new Error('The keychain is locked'));
  });

  test('a sync uploads the other records, then rejects', async () => {
    await expect(phone.runSync()).rejects.toThrow('The keychain is locked');
    await tablet.runSync();
    expect(await tablet.getMatch('match-1')).toEqual(buildWonMatch());
  });

  test('the crew stays queued for the next sync', async () => {
    await phone.runSync().catch(() => undefined);
    getSecret.mockRestore();
    await phone.runSync();
    await tablet.runSync();
    expect(await getCrew(tablet.database, CREW_ID)).not.toBeNull();
  });
});

test('after an interrupted restore, another account still needs consent', async () => {
  await phone.runSync();
  tablet.store.cloud.set('rallycall-records-v1-z-0.json', '{"entries":[]}');
  tablet.store.afterRequest = async ({operation}) => {
    tablet.store.failure = operation === 'read' ? 'offline' : null;
  };
  expect(await tablet.runSync()).toBe('offline');
  tablet.store.failure = null;
  tablet.store.cloud = new Map();
  expect(await tablet.runSync()).toBe('otherAccount');
});
