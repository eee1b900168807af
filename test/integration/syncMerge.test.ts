import {setGameScore} from 'features/events';
import {appendAction, undoLastAction} from 'features/matches';
import {listBadges} from 'repositories/badges';
import {exportCrewAccess} from 'repositories/crewAccess';
import {deleteCrewRows, listCrews} from 'repositories/crews';
import {listEventGames} from 'repositories/eventQueries';
import {saveEventRecords} from 'repositories/events';
import {
  deleteMatchRecord,
  saveMatchLineup,
  saveMatchLog,
} from 'repositories/matches';
import {getMatchHealth, saveMatchHealth} from 'repositories/matchHealth';
import {getLiveMatch} from 'repositories/matchQueries';
import {mergePlayerRecords} from 'repositories/playerMerge';
import {listPlayers, savePlayer} from 'repositories/players';
import {markRecordDeleted} from 'repositories/revisions';
import {buildPlayer} from 'test/builders/database';
import {buildEvent} from 'test/builders/events';
import {buildMatch} from 'test/builders/matches';
import {MEASURED_HEALTH} from 'test/builders/measurements';
import {openDevices, syncDevices} from 'test/sync/devices';
import {
  buildWonMatch,
  CREW_ACCESS,
  replacePartner,
  saveEveryRecordType,
} from 'test/sync/records';

const MATCH = buildWonMatch();
const REOPENED = undoLastAction(MATCH);
const LONGER = ['B', 'A', 'A', 'A'].reduce(
  (match, winner) => appendAction(match, {type: 'rally', winner}, 1),
  REOPENED,
);

let phone, tablet, devices;

beforeEach(async () => {
  devices = await openDevices(2);
  [phone, tablet] = devices;
});
afterEach(() => jest.restoreAllMocks());

async function shareMatch() {
  await phone.addMatch(MATCH);
  await syncDevices(devices);
}

function renameMe(device, name) {
  return device.writeRecords(transaction =>
    savePlayer(transaction, buildPlayer('me', name)),
  );
}

describe('a new device', () => {
  beforeEach(async () => {
    await saveEveryRecordType(phone);
    await syncDevices(devices);
  });

  test('gets every record', async () => {
    expect(await tablet.dumpRecords()).toEqual(await phone.dumpRecords());
  });

  test('gets the same badges', async () => {
    expect(await listBadges(tablet.database)).toEqual(
      await listBadges(phone.database),
    );
  });

  test('gets the crew key and the identity', async () => {
    expect(
      await exportCrewAccess(tablet.database, tablet.services.secureStorage),
    ).toEqual(CREW_ACCESS);
  });

  test('gets no health values', async () => {
    expect(await getMatchHealth(tablet.healthDatabase, 'match-1')).toBeNull();
  });

  test('loses a crew that the user leaves elsewhere', async () => {
    const crewId = CREW_ACCESS.crews[0].id;
    await phone.writeRecords(async transaction => {
      await deleteCrewRows(transaction, crewId);
      await markRecordDeleted(transaction, 'crew', crewId);
    });
    await syncDevices(devices);
    expect(await listCrews(tablet.database)).toEqual([]);
  });
});

test('two devices that each named the user end with one user', async () => {
  await renameMe(phone, 'Maya');
  await renameMe(tablet, 'Maya R');
  await syncDevices(devices);
  const players = await listPlayers(phone.database);
  expect(players.map(player => player.id)).toEqual(['me']);
  expect(await listPlayers(tablet.database)).toEqual(players);
});

test('an edit on a device whose clock is years behind still wins', async () => {
  await renameMe(phone, 'Maya');
  await syncDevices(devices);
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2001, 0, 1));
  await renameMe(tablet, 'Maya R');
  await syncDevices(devices);
  expect((await listPlayers(phone.database))[0].name).toBe('Maya R');
});

test('an edit to the players does not shorten a log that grew elsewhere', async () => {
  await shareMatch();
  await phone.writeRecords(transaction => saveMatchLog(transaction, LONGER));
  for (const partnerId of ['noor', 'ben', 'sam']) {
    await tablet.writeRecords(transaction =>
      saveMatchLineup(transaction, replacePartner(MATCH, partnerId)),
    );
  }
  await syncDevices(devices);
  for (const device of devices) {
    const match = await device.getMatch('match-1');
    expect(match.actions).toHaveLength(14);
    expect(match.setup.teamA).toEqual(['me', 'sam']);
  }
});

test('scores for different courts of one night both survive', async () => {
  const night = buildEvent({playerCount: 8});
  await phone.writeRecords(transaction => saveEventRecords(transaction, night));
  await syncDevices(devices);
  for (const [courtIndex, device] of devices.entries()) {
    const {games} = setGameScore(
      night,
      {roundIndex: 0, courtIndex},
      {A: 14 + courtIndex, B: 10 - courtIndex},
    );
    await device.writeRecords(transaction =>
      saveEventRecords(transaction, {games}),
    );
  }
  await syncDevices(devices);
  const games = await listEventGames(phone.database, 'event-1');
  expect(games.map(game => game.score.A)).toEqual([14, 15]);
});

test('a deletion wins over any number of concurrent edits', async () => {
  await shareMatch();
  await phone.writeRecords(transaction =>
    deleteMatchRecord(transaction, 'match-1'),
  );
  for (let editCount = 0; editCount < 5; editCount++) {
    await tablet.writeRecords(transaction => saveMatchLog(transaction, LONGER));
  }
  await syncDevices([tablet, phone]);
  expect(await phone.getMatch('match-1')).toBeNull();
  expect(await tablet.getMatch('match-1')).toBeNull();
});

test('a deletion elsewhere also deletes the health values here', async () => {
  await shareMatch();
  await saveMatchHealth(phone.healthDatabase, 'match-1', MEASURED_HEALTH);
  await tablet.writeRecords(transaction =>
    deleteMatchRecord(transaction, 'match-1'),
  );
  await syncDevices(devices);
  expect(await getMatchHealth(phone.healthDatabase, 'match-1')).toBeNull();
});

test('a player who is merged away keeps their name for a concurrent match', async () => {
  await saveEveryRecordType(phone);
  await syncDevices(devices);
  await phone.writeRecords(async transaction => {
    await savePlayer(transaction, buildPlayer('noor'));
    await mergePlayerRecords(transaction, 'leo', 'noor');
  });
  await tablet.addMatch(buildWonMatch('match-2'));
  await syncDevices(devices);
  expect(await listPlayers(tablet.database)).toContainEqual({
    ...buildPlayer('leo', 'Leo'),
    isRemoved: true,
  });
});

test('a live match does not reach another device', async () => {
  await phone.addMatch(buildMatch({winners: 'AB'}));
  await syncDevices(devices);
  expect(await tablet.getMatch('match-1')).toBeNull();
});

describe('a reopened match', () => {
  const finishMatch = () =>
    phone.writeRecords(transaction => saveMatchLog(transaction, LONGER));

  beforeEach(async () => {
    await shareMatch();
    await phone.writeRecords(transaction =>
      saveMatchLog(transaction, REOPENED),
    );
  });

  test('stays finished on another device', async () => {
    await syncDevices(devices);
    expect(await getLiveMatch(tablet.database)).toBeNull();
  });

  test('keeps its finished version in the cloud', async () => {
    await phone.runSync();
    const [newPhone] = await openDevices(1);
    newPhone.store.cloud = phone.store.cloud;
    await newPhone.runSync();
    expect(await newPhone.getMatch('match-1')).toEqual(MATCH);
  });

  test('survives a deletion elsewhere', async () => {
    await tablet.writeRecords(transaction =>
      deleteMatchRecord(transaction, 'match-1'),
    );
    await syncDevices(devices);
    expect(await getLiveMatch(phone.database)).toEqual(REOPENED);
    await finishMatch();
    await syncDevices(devices);
    expect(await tablet.getMatch('match-1')).toEqual(LONGER);
  });

  test('takes an edit to its players once it has ended', async () => {
    await tablet.writeRecords(transaction =>
      saveMatchLineup(transaction, replacePartner(MATCH, 'noor')),
    );
    await syncDevices(devices);
    expect(await getLiveMatch(phone.database)).toEqual(REOPENED);
    await finishMatch();
    await syncDevices(devices);
    expect(await phone.getMatch('match-1')).toEqual(
      replacePartner(LONGER, 'noor'),
    );
  });
});
