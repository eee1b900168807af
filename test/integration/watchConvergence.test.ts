import fc from 'fast-check';
import assert from 'node:assert';

import {openDatabases} from 'data/sqlite/openDatabases';
import {getMatchHealth} from 'repositories/matchHealth';
import {getMatch} from 'repositories/matchQueries';
import {createFakeDatabaseFiles} from 'test/fakes/fakeDatabaseFiles';
import {createFakeWatchDisk} from 'test/fakes/fakeWearServices';
import {
  createUserHistory,
  faultScheduleArbitrary,
  STEPS,
  type StepContext,
  type StepName,
} from 'test/watchLink/faultSchedule';
import {
  createLinkedDevices,
  flushPromises,
  installFakeClock,
} from 'test/watchLink/linkedDevices';

const SCHEDULE_COUNT = 1000;
const TEST_TIMEOUT_MS = 300_000;
/** One round each for the open match, a pending handover, and a result that the phone deferred. */
const RECOVERY_ROUND_COUNT = 3;

installFakeClock();

async function openFailingDatabases() {
  const files = createFakeDatabaseFiles();
  let remainingWriteCount: number | null = null;
  const databases = await openDatabases({
    ...files,
    async openConnection(name) {
      const connection = await files.openConnection(name);
      return {
        ...connection,
        async execute(sql, parameters) {
          const isWrite = /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
          if (isWrite && remainingWriteCount !== null) {
            remainingWriteCount -= 1;
            if (remainingWriteCount === -1) {
              throw new Error('disk I/O error');
            }
          }
          return connection.execute(sql, parameters);
        },
      };
    },
  });
  // Without these, the emulated file system takes a large part of the test's time.
  for (const database of [databases.database, databases.healthDatabase]) {
    await database.executeSql('PRAGMA locking_mode = EXCLUSIVE');
    await database.executeSql('PRAGMA journal_mode = MEMORY');
    await database.executeSql('PRAGMA synchronous = OFF');
  }
  const setFailingWrite = (writeIndex: number | null) => {
    remainingWriteCount = writeIndex;
  };
  return {databases, setFailingWrite};
}

/** The final result would hide a return to an older revision. */
async function assertNoRevisionDecreased({databases, history}: StepContext) {
  const rows = await databases.database.executeSql<{
    match_id: string;
    revision: number;
  }>('SELECT match_id, revision FROM watch_receipts');
  for (const {match_id: matchId, revision} of rows) {
    assert(
      revision >= (history.storedRevisions.get(matchId) ?? 0),
      `The revision of ${matchId} decreased to ${revision}`,
    );
    history.storedRevisions.set(matchId, revision);
  }
}

async function runStep(context: StepContext, name: StepName, choice = 0) {
  await STEPS[name](context, choice);
  await flushPromises();
  await assertNoRevisionDecreased(context);
}

/** The link works again, and the users end whatever is still being played. */
async function recoverLink(context: StepContext) {
  await context.devices.setInRange(true);
  for (let round = 0; round < RECOVERY_ROUND_COUNT; round++) {
    await runStep(context, 'deliverAll');
    for (const name of ['endOnPhone', 'endOnWatch', 'leaveSummary'] as const) {
      await runStep(context, name);
    }
    await runStep(context, 'deliverAll');
    await context.devices.advanceTicks(4);
  }
  await runStep(context, 'deliverAll');
}

async function expectConvergence({devices, databases, history}: StepContext) {
  const {watchMatches} = devices;
  const {phoneMatches, deletedIds, discardedIds} = history;
  expect(devices.getSession()).toMatchObject({openMatch: null, outbox: []});
  expect(devices.watch.disk.recordings.size).toBe(0);
  expect(devices.getLiveMatch()).toBeNull();

  for (const id of new Set([...watchMatches.keys(), ...phoneMatches.keys()])) {
    const watchMatch = discardedIds.has(id) ? null : watchMatches.get(id);
    const expectedMatch = deletedIds.has(id)
      ? null
      : phoneMatches.get(id) ?? watchMatch;
    expect(await getMatch(databases.database, id)).toEqual(expectedMatch);

    const health = await getMatchHealth(databases.healthDatabase, id);
    expect(health?.heartRateSamples.length).toBe(
      expectedMatch && watchMatch
        ? history.sampleCounts.get(id) ?? 0
        : undefined,
    );
  }
}

test(
  'the phone converges on what was played after lost, repeated, reordered and chunked frames, failed writes and restarts',
  async () => {
    // The schedules share one database, so each gives its matches new ids.
    const phoneStorage = await openFailingDatabases();
    let idCount = 0;

    await fc.assert(
      fc.asyncProperty(faultScheduleArbitrary, async schedule => {
        for (const table of ['matches', 'watch_receipts']) {
          await phoneStorage.databases.database.executeSql(
            `DELETE FROM ${table}`,
          );
        }
        const devices = await createLinkedDevices(phoneStorage.databases, {
          ...createFakeWatchDisk(),
          idCount: (idCount += 100),
        });
        const context = {
          ...phoneStorage,
          devices,
          history: createUserHistory(),
        };

        for (const [name, choice] of schedule) {
          await runStep(context, name, choice);
        }
        await recoverLink(context);

        devices.phone.task.cancel();
        await expectConvergence(context);
      }),
      {seed: 20270110, numRuns: SCHEDULE_COUNT},
    );
  },
  TEST_TIMEOUT_MS,
);
