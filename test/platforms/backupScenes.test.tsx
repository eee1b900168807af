import {screen} from '@testing-library/react-native';

import {exportBackup} from 'repositories/backup';
import {listIdentities} from 'repositories/crewIdentities';
import {launchApp, pressControl} from 'test/app/launchApp';
import {listRecordFiles, openDevice, openDevices} from 'test/sync/devices';
import {saveEveryRecordType} from 'test/sync/records';

let phone;

beforeEach(async () => {
  [phone] = await openDevices(1);
  await saveEveryRecordType(phone);
});

function launchBackupScene({services}) {
  return launchApp({services, initialRoute: {name: 'Backup'}});
}

async function pickFile(device, text) {
  device.services.files.pickedText = text;
  await launchBackupScene(device);
  await pressControl(/^Import a backup/);
}

function createBackupText() {
  return exportBackup(phone, {hasHealth: false, hasCrewAccess: false}, 0);
}

async function eraseData(scopeName) {
  await pressControl(/^Delete all my data/);
  await pressControl(scopeName, 'radio');
  await pressControl('Continue');
  await pressControl('Delete everything');
}

test('a backup leaves out health values and crew access by default', async () => {
  const {files} = await launchBackupScene(phone);
  await pressControl(/^Save a backup/);
  await pressControl('Save file');
  await screen.findByText('Backup saved');
  expect(files.savedFiles[0].name).toMatch(/^rallycall-backup-[\d-]+\.json$/);
  expect(files.savedFiles[0].text).not.toMatch(/calories|token/);
});

test('an import shows what it adds, then adds it', async () => {
  await pickFile(await openDevice(), await createBackupText());
  expect(await screen.findByText('players')).toBeOnTheScreen();
  expect(screen.getByText('3')).toBeOnTheScreen();
  await pressControl('Import');
  expect(await screen.findByText(/^1 match, ready/)).toBeOnTheScreen();
});

test('a backup that is already imported offers no import', async () => {
  await pickFile(phone, await createBackupText());
  expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
});

test.each([
  [/cut short/, () => '{"format":"rallycall-backup","version":1,"ent'],
  [/isn’t a Rallycall backup/, () => 'Date,Time'],
  [/larger than 60 MB/, () => ' '.repeat(60_000_001)],
])('a bad file is refused with %s', async (cause, createText) => {
  await pickFile(phone, createText());
  expect(await screen.findByText(cause)).toBeOnTheScreen();
});

test('matches are exported as CSV', async () => {
  const {files} = await launchBackupScene(phone);
  await pressControl(/^Export matches as CSV/);
  expect(files.savedFiles[0].text).toContain('Maya,Leo');
});

test('deleting from this device returns to first use and leaves the cloud', async () => {
  const services = await launchBackupScene(phone);
  await screen.findByText('Synced');
  await eraseData('This device');
  expect(await screen.findByText('Score your first match')).toBeOnTheScreen();
  expect(await listIdentities(services.secureStorage)).toEqual([]);
  expect(listRecordFiles(phone.store.cloud)).toHaveLength(1);
  await pressControl('Settings');
  expect(
    await screen.findByText(/turned off on this device/),
  ).toBeOnTheScreen();
});

test('deleting from the cloud too leaves no record file', async () => {
  await launchBackupScene(phone);
  await screen.findByText('Synced');
  await eraseData('Cloud too');
  expect(await screen.findByText('Score your first match')).toBeOnTheScreen();
  expect(listRecordFiles(phone.store.cloud)).toEqual([]);
});

test('when the cloud cannot be erased, the local data stays', async () => {
  phone.store.failure = 'offline';
  await launchBackupScene(phone);
  await eraseData('Cloud too');
  expect(await screen.findAllByText(/wasn’t fully deleted/)).not.toEqual([]);
  expect(await phone.getMatch('match-1')).not.toBeNull();
});
