import {eraseDatabases} from 'repositories/eraseData';
import {openDevices, syncDevices} from 'test/sync/devices';
import {runSchedule} from 'test/sync/schedule';

const SCHEDULE_COUNT = 1000;
const SCHEDULES_PER_TEST = 100;
const STEP_COUNT = 24;

const FIRST_SEEDS = Array.from(
  {length: SCHEDULE_COUNT / SCHEDULES_PER_TEST},
  (_seed, index) => index * SCHEDULES_PER_TEST,
);

let allDevices;
beforeAll(async () => (allDevices = await openDevices(4)));

async function resetDevices() {
  for (const device of allDevices) {
    await eraseDatabases(device, {isSyncEnabled: true});
    device.store.cloud.clear();
    device.store.requests = [];
  }
}

function listSurvivors(ids, history) {
  return [...ids]
    .filter(id => !history.deletedIds.has(id.split(':')[0]))
    .sort();
}

/** The ids of the stored records, and of those that show each kind of edit. */
function summarizeRecords(records, history) {
  const {matches, match_logs, events, event_games} = records;
  const getIds = rows => rows.map(row => row.id ?? row.match_id).sort();
  return {
    storedIds: getIds([...matches, ...events]),
    editedLogIds: getIds(match_logs.filter(row => row.actions_json.length > 0)),
    editedLineupIds: getIds(
      matches.filter(row => row.setup_json.teamA[1] !== 'A2'),
    ),
    scoredGameIds: listSurvivors(
      event_games.map(row => `${row.event_id}:${row.court_index}`),
      history,
    ),
  };
}

test.each(FIRST_SEEDS)(
  'from seed %i on, three devices and a new one converge, losing and reviving nothing',
  async firstSeed => {
    const devices = allDevices.slice(0, 3);
    for (let seed = firstSeed; seed < firstSeed + SCHEDULES_PER_TEST; seed++) {
      await resetDevices();
      const history = await runSchedule(devices, seed, STEP_COUNT);
      await syncDevices(devices);
      await allDevices[3].runSync();

      const [records, ...otherRecords] = await Promise.all(
        allDevices.map(device => device.dumpRecords()),
      );
      expect({seed, otherRecords}).toEqual({
        seed,
        otherRecords: [records, records, records],
      });
      expect({seed, ...summarizeRecords(records, history)}).toEqual({
        seed,
        storedIds: listSurvivors(history.createdIds, history),
        editedLogIds: listSurvivors(history.editedLogIds, history),
        editedLineupIds: listSurvivors(history.editedLineupIds, history),
        scoredGameIds: listSurvivors(history.scoredGameIds, history),
      });
    }
  },
);
