import {createMatchesCsv} from 'data/redux/backup/matchesCsv';
import {listImportCountNames, parseBackup} from 'features/backup';
import {setLocale} from 'i18n';
import {exportBackup, importBackup, previewImport} from 'repositories/backup';
import {exportCrewAccess} from 'repositories/crewAccess';
import {eraseDatabases} from 'repositories/eraseData';
import {deleteMatchRecord, saveMatchLineup} from 'repositories/matches';
import {getMatchHealth} from 'repositories/matchHealth';
import {savePlayer} from 'repositories/players';
import {buildPlayer} from 'test/builders/database';
import {buildMatch, MATCH_START} from 'test/builders/matches';
import {MEASURED_HEALTH} from 'test/builders/measurements';
import {openDevices, syncDevices} from 'test/sync/devices';
import {
  buildWonMatch,
  CREW_ACCESS,
  replacePartner,
  saveEveryRecordType,
} from 'test/sync/records';

const EVERYTHING = {hasHealth: true, hasCrewAccess: true};
const DEFAULTS = {hasHealth: false, hasCrewAccess: false};

let phone, newPhone;

beforeEach(async () => {
  [phone, newPhone] = await openDevices(2);
  await saveEveryRecordType(phone);
  setLocale({language: 'en', languageTag: 'en-GB'});
});

async function createBackup(options = EVERYTHING) {
  return parseBackup(await exportBackup(phone, options, 0)).backup;
}

function deleteMatch(device) {
  return device.writeRecords(transaction =>
    deleteMatchRecord(transaction, 'match-1'),
  );
}

test('an import restores the records, the health values and the crew', async () => {
  await importBackup(newPhone, await createBackup());
  expect(await newPhone.dumpRecords()).toEqual(await phone.dumpRecords());
  expect(await getMatchHealth(newPhone.healthDatabase, 'match-1')).toEqual(
    MEASURED_HEALTH,
  );
  expect(
    await exportCrewAccess(newPhone.database, newPhone.services.secureStorage),
  ).toEqual(CREW_ACCESS);
});

test('without the options, the file has no health value and no secret', async () => {
  expect(await exportBackup(phone, DEFAULTS, 0)).not.toMatch(
    /calories|heartRate|token|"key"/,
  );
});

test('the live match is left out', async () => {
  await phone.addMatch(buildMatch({id: 'live-match'}));
  expect(await exportBackup(phone, DEFAULTS, 0)).not.toContain('live-match');
});

test('the preview counts what is new and writes no record', async () => {
  expect(await previewImport(newPhone, await createBackup())).toEqual({
    match: 1,
    event: 1,
    player: 3,
    court: 1,
    crew: 1,
    health: 1,
    updated: 0,
  });
  expect(await newPhone.getMatch('match-1')).toBeNull();
});

test('a second import changes nothing', async () => {
  const backup = await createBackup();
  const readRevisions = () =>
    newPhone.database.executeSql('SELECT * FROM record_revisions');
  await importBackup(newPhone, backup);
  const revisions = await readRevisions();
  expect(listImportCountNames(await previewImport(newPhone, backup))).toEqual(
    [],
  );
  await importBackup(newPhone, backup);
  expect(await readRevisions()).toEqual(revisions);
});

test('an old backup does not undo a later edit', async () => {
  const backup = await createBackup();
  const edited = replacePartner(buildWonMatch(), 'noor');
  await phone.writeRecords(transaction => saveMatchLineup(transaction, edited));
  await importBackup(phone, backup);
  expect(await phone.getMatch('match-1')).toEqual(edited);
});

test('an import brings a deleted match back on every device', async () => {
  const backup = await createBackup();
  const records = await phone.dumpRecords();
  await deleteMatch(phone);
  await syncDevices([phone, newPhone]);
  await importBackup(phone, backup);
  await syncDevices([phone, newPhone]);
  expect(await newPhone.dumpRecords()).toEqual(records);
});

test('an import does not apply the deletions of the other device', async () => {
  await importBackup(newPhone, await createBackup());
  await deleteMatch(phone);
  await importBackup(newPhone, await createBackup());
  expect(await newPhone.getMatch('match-1')).toEqual(buildWonMatch());
});

test('a write that fails at the end leaves nothing imported', async () => {
  const emptyRecords = await newPhone.dumpRecords();
  await newPhone.healthDatabase.executeSql(
    "CREATE TRIGGER fail BEFORE INSERT ON match_health BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
  );
  await expect(importBackup(newPhone, await createBackup())).rejects.toThrow(
    'disk is full',
  );
  expect(await newPhone.dumpRecords()).toEqual(emptyRecords);
});

test('erasing empties every table except the user and the sync switch', async () => {
  await phone.runSync();
  await phone.database.executeSql('CREATE TABLE later_feature AS SELECT 1');
  await eraseDatabases(phone, {isSyncEnabled: false});
  const remainingRows = [];
  for (const database of [phone.database, phone.healthDatabase]) {
    for (const {name} of await database.executeSql(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    )) {
      remainingRows.push(
        ...(await database.executeSql(`SELECT * FROM ${name}`)),
      );
    }
  }
  expect(remainingRows).toEqual([
    {id: 'me', name: '', is_removed: 0, created_at: 0},
    {id: 1, state_json: '{"isEnabled":false}'},
  ]);
});

describe('the CSV file', () => {
  const startedAt = new Date(2027, 0, 5, 18, 30).getTime();

  beforeEach(() =>
    phone.addMatch({
      ...buildWonMatch(),
      startedAt,
      endedAt: startedAt + buildWonMatch().endedAt - MATCH_START,
    }),
  );

  test('has a header and a row per match', async () => {
    expect(await createMatchesCsv(phone.database)).toBe(
      '\ufeffDate,Time,Sport,Us 1,Us 2,Them 1,Them 2,Result,Score,Minutes,Court,Rules\r\n' +
        '2027-01-05,18:30,Pickleball,Maya,Leo,Inés 🎾,,Won,11–0,6,Riverside,Side-out to 11\r\n',
    );
  });

  test('uses semicolons in Spain', async () => {
    setLocale({language: 'es', languageTag: 'es-ES'});
    expect(await createMatchesCsv(phone.database)).toContain(';Maya;Leo;');
  });

  test('keeps a name that looks like a formula as text', async () => {
    await phone.writeRecords(transaction =>
      savePlayer(transaction, buildPlayer('leo', '=SUM(1,"2")')),
    );
    expect(await createMatchesCsv(phone.database)).toContain(
      ',"\'=SUM(1,""2"")",',
    );
  });
});
