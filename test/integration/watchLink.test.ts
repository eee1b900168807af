import {
  recordRally,
  saveAsUnfinished,
  startDraftMatch,
} from 'data/redux/liveMatch/thunks';
import {changeMatchLineup, deleteMatch} from 'data/redux/matches/thunks';
import {changeMatchDraft} from 'data/redux/matchSetup/slice';
import {changeSettings} from 'data/redux/settings/slice';
import {takeOverMatch} from 'data/redux/watch/thunks';
import {openDatabases, type Databases} from 'data/sqlite/openDatabases';
import {getMatchHealth} from 'repositories/matchHealth';
import {getMatch} from 'repositories/matchQueries';
import {buildPlayer, saveRecords} from 'test/builders/database';
import {createFakeDatabaseFiles} from 'test/fakes/fakeDatabaseFiles';
import {
  createLinkedDevices,
  installFakeClock,
  type LinkedDevices,
} from 'test/watchLink/linkedDevices';

const WINNING_RALLIES = 'A'.repeat(11);

let files: ReturnType<typeof createFakeDatabaseFiles>;
let databases: Databases;
let devices: LinkedDevices;

installFakeClock();

beforeEach(async () => {
  files = createFakeDatabaseFiles();
  databases = await openDatabases(files);
  const players = [buildPlayer('leo', 'Leo'), buildPlayer('ana', 'Ana')];
  await databases.database.runTransaction(transaction =>
    saveRecords(transaction, {players}),
  );
  devices = await createLinkedDevices(databases);
  const lineup = {A: ['me', 'leo'], B: [null, null]};
  devices.phone.dispatch(changeMatchDraft({sport: 'pickleball', lineup}));
  await devices.reconnect();
});

afterEach(() => devices.phone.task.cancel());

async function playOnWatch(winners: string) {
  await devices.watch.controller.startMatch();
  await devices.tapRallies(winners);
}

const getStoredMatch = (id = 'watch-1') => getMatch(databases.database, id);

async function readWinners(id?: string) {
  const match = await getStoredMatch(id);
  return match?.actions.map(action => action.winner).join('');
}

test('the watch receives the language, the last rules and only the names in use', async () => {
  devices.phone.dispatch(changeSettings({language: 'es'}));
  await devices.deliverAll();

  const {settings, draft} = devices.getSession();
  expect(settings?.language).toBe('es');
  expect(settings?.playerNames).toEqual({leo: 'Leo'});
  expect(draft.sport).toBe('pickleball');
});

test('a match started on the watch becomes the live match of the phone', async () => {
  await playOnWatch('AB');
  await devices.deliverAll();

  expect(devices.getLiveMatch()).toEqual(devices.getSession().openMatch?.match);
});

test('a late snapshot does not bring back an undone rally', async () => {
  await playOnWatch('AB');
  await devices.watch.controller.undoAction();

  devices.packets.reverse();
  await devices.deliverAll();

  expect(await readWinners()).toBe('A');
});

test('a lost handover is repeated', async () => {
  const match = await devices.phone.dispatch(startDraftMatch('watch'));
  await devices.advanceTicks(0);
  devices.packets.splice(0);

  await devices.advanceTicks(1);
  await devices.deliverAll();

  expect(devices.getSession().openMatch?.match).toEqual(match);
  expect(devices.phone.getState().watch.pendingHandoverId).toBeNull();
});

test('several matches played out of range all reach the phone', async () => {
  await devices.setInRange(false);
  await playOnWatch(WINNING_RALLIES);
  await playOnWatch('B'.repeat(12));
  await playOnWatch('AB');
  devices.packets.splice(0);

  await devices.reconnect();

  expect(await readWinners('watch-1')).toBe('AAAAAAAAAAA');
  expect(await readWinners('watch-2')).toBe('BBBBBBBBBBBB');
  expect(devices.getLiveMatch()?.id).toBe('watch-3');
  expect(devices.getSession().outbox).toEqual([]);
});

test('the watch keeps a result until the phone has stored its measurements', async () => {
  await playOnWatch('A');
  devices.watch.recorder.addMeasurement(151);
  await devices.tapRallies('A'.repeat(10));
  await devices.deliverAll();
  files.isDiskFull = true;
  await devices.watch.controller.leaveSummary();
  await devices.deliverAll();
  expect(devices.getSession().outbox).toHaveLength(1);

  files.isDiskFull = false;
  await devices.advanceTicks(4);
  await devices.deliverAll();

  const health = await getMatchHealth(databases.healthDatabase, 'watch-1');
  expect(health?.heartRateSamples.map(({bpm}) => bpm)).toEqual([151]);
  expect(devices.getSession().outbox).toEqual([]);
});

test('undoing the match point on the watch makes the match live on the phone again', async () => {
  await playOnWatch(WINNING_RALLIES);
  await devices.deliverAll();
  expect((await getStoredMatch())?.status).toBe('finished');

  await devices.watch.controller.undoAction();
  await devices.deliverAll();

  expect(devices.getLiveMatch()?.actions).toHaveLength(10);
});

test('a late result does not overwrite what the phone scored after a takeover', async () => {
  await playOnWatch('A');
  await devices.deliverAll();
  await devices.setInRange(false);
  await devices.phone.dispatch(takeOverMatch('watch-1'));
  await devices.phone.dispatch(recordRally('B'));
  await devices.tapRallies('A'.repeat(10));
  await devices.watch.controller.leaveSummary();

  await devices.reconnect();

  expect(await readWinners()).toBe('AB');
});

test('a takeover stops the watch and keeps its heart rate', async () => {
  await playOnWatch('A');
  devices.watch.recorder.addMeasurement(151);
  await devices.deliverAll();

  await devices.phone.dispatch(takeOverMatch('watch-1'));
  await devices.deliverAll();

  const health = await getMatchHealth(databases.healthDatabase, 'watch-1');
  expect(health?.heartRateSamples).toHaveLength(1);
  expect(devices.watch.controller.getState().notice).toBe('takenOver');
  expect(devices.watch.recorder.isRecording()).toBe(false);
});

test('a live watch match waits until the match on the phone ends', async () => {
  const phoneMatch = await devices.phone.dispatch(startDraftMatch('phone'));
  await playOnWatch('AB');
  await devices.deliverAll();
  await devices.restartPhone();
  expect(devices.getLiveMatch()?.id).toBe(phoneMatch.id);

  await devices.phone.dispatch(saveAsUnfinished());
  await devices.deliverAll();

  expect(devices.getLiveMatch()?.id).toBe('watch-1');
});

test('a finished watch match is stored beside the live match of the phone', async () => {
  const phoneMatch = await devices.phone.dispatch(startDraftMatch('phone'));

  await playOnWatch(WINNING_RALLIES);
  await devices.deliverAll();

  expect((await getStoredMatch())?.status).toBe('finished');
  expect(devices.getLiveMatch()).toEqual(phoneMatch);
});

test('a late snapshot does not restore a match that was discarded on the watch', async () => {
  await playOnWatch('A');
  const latePackets = devices.packets.splice(0);
  await devices.watch.controller.discardMatch();
  await devices.deliverAll();

  devices.packets.push(...latePackets);
  await devices.deliverAll();

  expect(await getStoredMatch()).toBeNull();
});

test('a result does not restore a match that was deleted on the phone', async () => {
  await playOnWatch(WINNING_RALLIES);
  await devices.deliverAll();
  await devices.setInRange(false);
  await devices.phone.dispatch(deleteMatch('watch-1'));
  await devices.watch.controller.leaveSummary();

  await devices.reconnect();

  expect(await getStoredMatch()).toBeNull();
  expect(devices.getSession().outbox).toEqual([]);
});

test('players edited on the phone survive a later revision', async () => {
  await playOnWatch(WINNING_RALLIES);
  await devices.deliverAll();
  const lineup = {A: ['me', 'ana'], B: [null, null]};
  await devices.phone.dispatch(
    changeMatchLineup('watch-1', {lineup, courtId: null}),
  );

  await devices.watch.controller.undoAction();
  await devices.deliverAll();

  expect(devices.getLiveMatch()?.setup.teamA).toEqual(['me', 'ana']);
});

test('a frame of another protocol version is reported and never confirmed', async () => {
  devices.phone.link.receiveFrame('{"version":2,"body":"unknown"}');
  await devices.advanceTicks(0);

  expect(devices.phone.getState().watch.isIncompatible).toBe(true);
  expect(devices.packets).toEqual([]);
});
