import fc from 'fast-check';

import {
  recordRally,
  reopenMatch,
  saveAsUnfinished,
  startDraftMatch,
} from 'data/redux/liveMatch/thunks';
import {deleteMatch} from 'data/redux/matches/thunks';
import {changeMatchDraft} from 'data/redux/matchSetup/slice';
import {takeOverMatch} from 'data/redux/watch/thunks';
import type {Databases} from 'data/sqlite/openDatabases';
import type {Match} from 'features/matches';
import {getMatch} from 'repositories/matchQueries';

import {flushPromises, type LinkedDevices} from './linkedDevices';

/** Enough heart rate samples for a result of two chunks. */
const LONG_RECORDING_SAMPLE_COUNT = 520;

/** What the users did, from which the test derives what the phone must hold. */
export function createUserHistory() {
  return {
    /** The last state of each match that the phone took over. */
    phoneMatches: new Map<string, Match>(),
    /** The revision of each match that the phone had stored after the last step. */
    storedRevisions: new Map<string, number>(),
    sampleCounts: new Map<string, number>(),
    discardedIds: new Set<string>(),
    deletedIds: new Set<string>(),
  };
}

export type StepContext = {
  devices: LinkedDevices;
  databases: Databases;
  history: ReturnType<typeof createUserHistory>;
  /** Makes the phone's `writeIndex`th write from now fail; null stops that. */
  setFailingWrite(writeIndex: number | null): void;
};

type Step = (context: StepContext, choice: number) => unknown;

function takePacket({packets}: LinkedDevices, choice: number) {
  return packets.splice(choice % Math.max(1, packets.length), 1);
}

async function pickStoredMatch(context: StepContext, choice: number) {
  const matchIds = [...context.devices.watchMatches.keys()];
  const matchId =
    context.devices.getLiveMatch()?.id ?? matchIds[choice % matchIds.length];
  return matchId ? getMatch(context.databases.database, matchId) : null;
}

/** Runs a phone command, and notes its result if it concerns a match that was taken over. */
async function runPhoneCommand(
  {devices, databases, history}: StepContext,
  matchId: string | undefined,
  thunk: ReturnType<typeof saveAsUnfinished>,
) {
  await devices.phone.dispatch(thunk);
  const match = matchId ? await getMatch(databases.database, matchId) : null;
  if (match?.source === 'watch' && match.writer === 'phone') {
    history.phoneMatches.set(match.id, match);
  }
}

export const STEPS = {
  async playOnWatch({devices, history}, choice) {
    const {controller, recorder} = devices.watch;
    if (devices.getSession().openMatch?.match.status !== 'live') {
      const {draft} = devices.getSession();
      await controller.changeDraft({...draft, sport: 'pickleball'});
      await controller.startMatch();
    }
    await flushPromises();
    const matchId = devices.getSession().openMatch?.match.id;
    const sampleCount = choice % 7 === 0 ? LONG_RECORDING_SAMPLE_COUNT : 1;
    if (matchId && recorder.isRecording()) {
      for (let index = 0; index < sampleCount; index++) {
        recorder.addMeasurement(140);
      }
      const previousCount = history.sampleCounts.get(matchId) ?? 0;
      history.sampleCounts.set(matchId, previousCount + sampleCount);
    }
    await devices.tapRallies(['A', 'B', 'AA', 'A'.repeat(11)][choice % 4]);
  },
  undoOnWatch: ({devices}) => devices.watch.controller.undoAction(),
  endOnWatch: ({devices}) => devices.watch.controller.endMatch(),
  leaveSummary: ({devices}) => devices.watch.controller.leaveSummary(),
  async discardOnWatch({devices, history}) {
    const match = devices.getSession().openMatch?.match;
    if (match?.status === 'live') {
      history.discardedIds.add(match.id);
      await devices.watch.controller.discardMatch();
    }
  },
  async startOnPhone({devices}, choice) {
    if (!devices.getLiveMatch()) {
      devices.phone.dispatch(changeMatchDraft({sport: 'pickleball'}));
      const source = choice % 3 === 0 ? 'phone' : 'watch';
      await devices.phone.dispatch(startDraftMatch(source));
    }
  },
  async takeOver(context, choice) {
    const match = await pickStoredMatch(context, choice);
    if (match) {
      const isLive = match.status === 'live';
      const thunk = isLive ? takeOverMatch(match.id) : reopenMatch(match);
      await runPhoneCommand(context, match.id, thunk);
    }
  },
  playOnPhone: context =>
    runPhoneCommand(
      context,
      context.devices.getLiveMatch()?.id,
      recordRally('B'),
    ),
  endOnPhone: context =>
    runPhoneCommand(
      context,
      context.devices.getLiveMatch()?.id,
      saveAsUnfinished(),
    ),
  async deleteOnPhone(context, choice) {
    const match = await pickStoredMatch(context, choice);
    if (match) {
      context.history.deletedIds.add(match.id);
      await context.devices.phone.dispatch(deleteMatch(match.id));
    }
  },
  deliverAll: ({devices}) => devices.deliverAll(),
  deliverOutOfOrder: ({devices}, choice) =>
    Promise.all(takePacket(devices, choice).map(devices.deliverPacket)),
  async deliverTwice({devices}, choice) {
    for (const packet of takePacket(devices, choice)) {
      devices.packets.push(packet);
      await devices.deliverPacket(packet);
    }
  },
  async deliverWithFailingWrite({devices, setFailingWrite}, choice) {
    setFailingWrite(choice % 16);
    await devices.deliverAll();
    setFailingWrite(null);
  },
  loseFrame: ({devices}, choice) => takePacket(devices, choice),
  loseAllFrames: ({devices}) => devices.packets.splice(0),
  changeRange: ({devices}, choice) => devices.setInRange(choice % 3 > 0),
  advanceTime: ({devices}, choice) => devices.advanceTicks(1 + (choice % 8)),
  restartPhone: ({devices}) => devices.restartPhone(),
  restartWatch: ({devices}) => devices.restartWatch(),
} satisfies Record<string, Step>;

export type StepName = keyof typeof STEPS;

const FREQUENT_STEPS: StepName[] = [
  'playOnWatch',
  'playOnWatch',
  'playOnWatch',
  'deliverAll',
  'deliverOutOfOrder',
  'deliverOutOfOrder',
  'changeRange',
];

export const faultScheduleArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...FREQUENT_STEPS, ...(Object.keys(STEPS) as StepName[])),
    fc.nat(999),
  ),
  {minLength: 15, maxLength: 30},
);
