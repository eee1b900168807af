/** Runs random schedules of edits, deletions, outages and interrupted syncs on three devices. */
import {setGameScore} from 'features/events';
import {appendAction, abandonMatch, type Match} from 'features/matches';
import {createRandom, pickRandomIndex, type Random} from 'features/random';
import {getEvent} from 'repositories/eventQueries';
import {deleteEventRecords, saveEventRecords} from 'repositories/events';
import {
  deleteMatchRecord,
  saveMatchLineup,
  saveMatchLog,
} from 'repositories/matches';
import {savePlayer} from 'repositories/players';
import {updateSyncState} from 'repositories/syncState';
import {SyncStoreError} from 'services/syncStore';
import {buildPlayer} from 'test/builders/database';
import {buildEvent} from 'test/builders/events';
import {buildMatch} from 'test/builders/matches';

import {listRecordFiles, type Device} from './devices';
import {replacePartner} from './records';

const NIGHT = buildEvent({playerCount: 8});

/** What the users did, whichever device they did it on. */
export type History = {
  createdIds: Set<string>;
  deletedIds: Set<string>;
  /** By match id. */
  editedLogIds: Set<string>;
  editedLineupIds: Set<string>;
  /** Each is `<eventId>:<courtIndex>`. */
  scoredGameIds: Set<string>;
};

type StepContext = {
  device: Device;
  random: Random;
  history: History;
  /** Unique within the schedule. */
  stepId: string;
};

type Step = (context: StepContext) => Promise<unknown>;

async function pickId(
  {device, random}: StepContext,
  table: 'matches' | 'events',
): Promise<string | undefined> {
  const rows = await device.database.executeSql<{id: string}>(
    `SELECT id FROM ${table} ORDER BY id`,
  );
  return rows[pickRandomIndex(random, rows.length)]?.id;
}

function withMatch(
  edit: (context: StepContext, match: Match) => Promise<unknown>,
): Step {
  return async context => {
    const matchId = await pickId(context, 'matches');
    const match = matchId && (await context.device.getMatch(matchId));
    return match && edit(context, match);
  };
}

const createMatch: Step = ({device, history, stepId: id}) => {
  history.createdIds.add(id);
  return device.addMatch(abandonMatch(buildMatch({id}), 0));
};

const extendLog = withMatch(({device, history}, match) => {
  history.editedLogIds.add(match.id);
  const rally = {type: 'rally', winner: 'A'} as const;
  const extended = appendAction({...match, status: 'live'}, rally, 1);
  return device.writeRecords(transaction =>
    saveMatchLog(transaction, abandonMatch(extended, 2)),
  );
});

const editLineup = withMatch(({device, history, stepId}, match) => {
  history.editedLineupIds.add(match.id);
  return device.writeRecords(transaction =>
    saveMatchLineup(transaction, replacePartner(match, stepId)),
  );
});

const deleteMatch = withMatch(({device, history}, {id}) => {
  history.deletedIds.add(id);
  return device.writeRecords(transaction => deleteMatchRecord(transaction, id));
});

const renameMe: Step = ({device, stepId}) =>
  device.writeRecords(transaction =>
    savePlayer(transaction, buildPlayer('me', stepId)),
  );

/** Creates a night if the device has none; otherwise scores a game, or sometimes deletes the night. */
const changeNight: Step = async context => {
  const {device, random, history, stepId} = context;
  const eventId = await pickId(context, 'events');
  const night = eventId && (await getEvent(device.database, eventId));
  return device.writeRecords(transaction => {
    if (!night) {
      history.createdIds.add(stepId);
      const event = {...NIGHT.event, id: stepId};
      return saveEventRecords(transaction, {event, games: []});
    }
    if (random() < 0.2) {
      history.deletedIds.add(eventId);
      return deleteEventRecords(transaction, eventId);
    }
    const courtIndex = pickRandomIndex(random, 2);
    const points = 1 + pickRandomIndex(random, 23);
    history.scoredGameIds.add(`${eventId}:${courtIndex}`);
    const {games} = setGameScore(
      night,
      {roundIndex: 0, courtIndex},
      {A: points, B: 24 - points},
    );
    return saveEventRecords(transaction, {
      games: games.filter(game => game.courtIndex === courtIndex),
    });
  });
};

const runSync: Step = ({device}) => device.runSync();

/** The connection drops before or after one of the sync's first requests. */
const interruptSync: Step = async ({device, random}) => {
  const hookName = random() < 0.5 ? 'beforeRequest' : 'afterRequest';
  const originalHook = device.store[hookName];
  let remainingCount = pickRandomIndex(random, 5);
  device.store[hookName] = async () => {
    if (remainingCount-- <= 0) {
      throw new SyncStoreError('offline');
    }
  };
  await device.runSync();
  device.store[hookName] = originalHook;
};

const changeOutage: Step = async ({device, random}) => {
  const failures = [null, null, 'offline', 'full', 'signedOut'] as const;
  device.store.failure = failures[pickRandomIndex(random, failures.length)];
};

/** One file is lost from the cloud, or this device cannot download it. */
const disturbFile: Step = async ({device: {store}, random}) => {
  const names = listRecordFiles(store.cloud);
  const name = names[pickRandomIndex(random, names.length)];
  return random() < 0.5
    ? store.cloud.delete(name)
    : store.undownloadedNames.add(name);
};

const STEPS = [
  ...[createMatch, createMatch, extendLog, extendLog, editLineup, editLineup],
  ...[deleteMatch, renameMe, changeNight, changeNight],
  ...[runSync, runSync, runSync, runSync, interruptSync, interruptSync],
  ...[changeOutage, disturbFile],
];

/** `devices` must be empty. Every outage has ended when it resolves. */
export async function runSchedule(
  devices: Device[],
  seed: number,
  stepCount: number,
): Promise<History> {
  const random = createRandom(seed);
  const history: History = {
    createdIds: new Set(),
    deletedIds: new Set(),
    editedLogIds: new Set(),
    editedLineupIds: new Set(),
    scoredGameIds: new Set(),
  };
  for (const [index, {database, store}] of devices.entries()) {
    // The id breaks ties, so a random one would make a seed irreproducible.
    await updateSyncState(database, {
      device: {id: `device${index}`, installationId: store.installationId},
    });
  }
  for (let index = 0; index < stepCount; index++) {
    const device = devices[pickRandomIndex(random, devices.length)];
    const runStep = STEPS[pickRandomIndex(random, STEPS.length)];
    await runStep({device, random, history, stepId: `step-${index}`});
  }
  for (const {store} of devices) {
    store.failure = null;
    store.undownloadedNames.clear();
  }
  return history;
}
