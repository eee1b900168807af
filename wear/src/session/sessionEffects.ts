import {Mutex} from 'async-mutex';

import type {Wrist} from 'features/health';
import {
  encodeMessage,
  type OutboxEntry,
  type WatchMessage,
  type WatchSession,
} from 'features/watch';

import type {WearServices} from '../services';

const OUTBOX_RETRY_INTERVAL_MS = 60_000;

/** Until the phone has sent its settings, no motion counts as a shot. */
const DEFAULT_WRIST: Wrist = {watchArm: 'left', isRacketArm: false};

type SessionEffects = {
  /** Sends what differs from `previous`, and updates the recorder. */
  applyChange(previous: WatchSession): void;
  sendSnapshot(): void;
  sendUnconfirmed(): void;
  synchronizeRecorder(): void;
  /** Sends the open match and the outbox, and updates the recorder. */
  synchronizeAll(): void;
};

/** Keeps the phone and the recorder in step with the stored session. */
export function createSessionEffects(
  {link, recorder}: WearServices,
  getSession: () => WatchSession,
): SessionEffects {
  const recorderQueue = new Mutex();
  let outboxSentAt = 0;

  const getWrist = (): Wrist => getSession().settings?.wrist ?? DEFAULT_WRIST;

  /** Scoring continues when the recorder fails; the next synchronization tries again. */
  function enqueueRecorderWork(work: () => Promise<void>): void {
    recorderQueue.runExclusive(work).catch(() => undefined);
  }

  function sendMessage(message: WatchMessage): void {
    encodeMessage(message).forEach(frame => link.sendFrame(frame));
  }

  function sendSnapshot(): void {
    const {openMatch} = getSession();
    if (openMatch) {
      const {revision, match} = openMatch;
      sendMessage({type: 'snapshot', revision, match});
    }
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    // A receipt may have removed the entry and its recording while it waited in the queue.
    if (!getSession().outbox.includes(entry)) {
      return;
    }
    const {type, match, revision} = entry;
    if (type === 'discard') {
      sendMessage({type, matchId: match.id});
      return;
    }
    const measurements = {
      ...(await recorder.finishRecording(match.id)),
      wrist: getWrist(),
      workout: {status: 'delegated' as const},
    };
    sendMessage({type, revision, match, measurements});
  }

  function sendEntries(entries: OutboxEntry[]): void {
    for (const entry of entries) {
      outboxSentAt = Date.now();
      enqueueRecorderWork(() => sendEntry(entry));
    }
  }

  async function updateRecorder(): Promise<void> {
    const {openMatch, outbox} = getSession();
    const results = outbox.filter(({type}) => type === 'result');
    await recorder.deleteRecordingsExcept(
      [...results, ...(openMatch ? [openMatch] : [])].map(
        ({match}) => match.id,
      ),
    );
    if (openMatch?.match.status === 'live') {
      await recorder.startRecording(openMatch.match.id, getWrist().isRacketArm);
    } else if (openMatch) {
      await recorder.pauseRecording();
    }
  }

  return {
    sendSnapshot,
    synchronizeRecorder: () => enqueueRecorderWork(updateRecorder),

    applyChange(previous) {
      const {openMatch, outbox, settings} = getSession();
      const [previousMatch, match] = [
        previous.openMatch?.match,
        openMatch?.match,
      ];
      if (match !== previousMatch) {
        sendSnapshot();
      }
      sendEntries(outbox.filter(entry => !previous.outbox.includes(entry)));
      if (
        match?.id !== previousMatch?.id ||
        match?.status !== previousMatch?.status ||
        outbox !== previous.outbox ||
        settings?.wrist.isRacketArm !== previous.settings?.wrist.isRacketArm
      ) {
        enqueueRecorderWork(updateRecorder);
      }
    },

    sendUnconfirmed() {
      const {openMatch, outbox} = getSession();
      if (openMatch && openMatch.confirmedRevision < openMatch.revision) {
        sendSnapshot();
      }
      if (Math.abs(Date.now() - outboxSentAt) >= OUTBOX_RETRY_INTERVAL_MS) {
        sendEntries(outbox);
      }
    },

    synchronizeAll() {
      sendSnapshot();
      sendEntries(getSession().outbox);
      enqueueRecorderWork(updateRecorder);
    },
  };
}
