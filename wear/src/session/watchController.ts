import {Mutex} from 'async-mutex';

import type {MatchDraft} from 'features/players';
import type {Team} from 'features/scoring';
import {
  applyPhoneMessage,
  changeWatchDraft,
  closeEndedMatch,
  createFrameDecoder,
  discardOpenMatch,
  EMPTY_WATCH_SESSION,
  endWatchMatch,
  phoneMessageSchema,
  recordWatchRally,
  startWatchMatch,
  UNDO_PERIOD_MS,
  undoWatchAction,
  watchSessionSchema,
  type WatchSession,
} from 'features/watch';
import type {HapticPattern} from 'services/haptics';

import type {WearServices} from '../services';
import {createSessionEffects} from './sessionEffects';
import {
  createInitialState,
  EMPTY_READING,
  findReceiptNotice,
  getRallyPattern,
  type WatchState,
} from './watchState';

/** No command rejects: a failure sets `notice`. */
export type WatchController = {
  getState(): WatchState;
  subscribe(listener: () => void): () => void;
  changeDraft(draft: MatchDraft): Promise<void>;
  startMatch(): Promise<void>;
  recordRally(winner: Team): Promise<void>;
  undoAction(): Promise<void>;
  endMatch(): Promise<void>;
  discardMatch(): Promise<void>;
  leaveSummary(): Promise<void>;
  dismissNotice(): void;
};

type Feedback = {
  /** False for a change that the user did not ask for, which is repeated after a failure. */
  shouldReportFailure?: boolean;
  getPattern?(session: WatchSession): HapticPattern;
  getStateChanges?(previous: WatchSession): Partial<WatchState>;
};

/** Loads the stored session, then runs the link and the recorder for the life of the process. */
export function createWatchController(services: WearServices): WatchController {
  const {link, sessionStorage} = services;
  const listeners = new Set<() => void>();
  const sessionQueue = new Mutex();
  const decodeFrame = createFrameDecoder(phoneMessageSchema);
  let state = createInitialState(Date.now());
  const effects = createSessionEffects(services, () => state.session);

  function setState(changes: Partial<WatchState>): void {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  }

  /** Stores the change before it is shown, felt or sent. A change that cannot be stored is not applied. */
  function changeSession(
    getNextSession: (session: WatchSession) => WatchSession,
    {shouldReportFailure = true, getPattern, getStateChanges}: Feedback = {},
  ): Promise<void> {
    return sessionQueue.runExclusive(async () => {
      const previous = state.session;
      const session = getNextSession(previous);
      if (session === previous) {
        return;
      }
      try {
        await sessionStorage.writeSession(JSON.stringify(session));
      } catch {
        if (shouldReportFailure) {
          setState({notice: 'saveFailed'});
        }
        return;
      }
      const matchId = session.openMatch?.match.id;
      const isNewMatch = matchId && matchId !== previous.openMatch?.match.id;
      setState({
        session,
        ...getStateChanges?.(previous),
        ...(isNewMatch && {
          closedMatch: null,
          notice: null,
          reading: EMPTY_READING,
        }),
      });
      const pattern = isNewMatch ? 'point' : getPattern?.(session);
      if (pattern) {
        services.haptics.playPattern(pattern);
      }
      effects.applyChange(previous);
    });
  }

  function receiveFrame(text: string): void {
    const result = decodeFrame(text);
    setState({isIncompatible: result.status === 'unsupportedVersion'});
    if (result.status !== 'complete') {
      return;
    }
    const {message} = result;
    if (message.type === 'snapshotRequest') {
      effects.sendSnapshot();
      return;
    }
    changeSession(session => applyPhoneMessage(session, message), {
      shouldReportFailure: false,
      getStateChanges: previous => ({
        notice: findReceiptNotice(previous, message) ?? state.notice,
      }),
    });
  }

  function closeExpiredMatch(): void {
    changeSession(
      session => {
        const endedAt = session.openMatch?.match.endedAt ?? Infinity;
        const isExpired = Date.now() - endedAt >= UNDO_PERIOD_MS;
        return isExpired ? closeEndedMatch(session) : session;
      },
      {
        shouldReportFailure: false,
        getStateChanges: ({openMatch}) => ({closedMatch: openMatch?.match}),
      },
    );
  }

  function subscribeToServices(): void {
    link.subscribeToFrames(receiveFrame);
    link.subscribeToStatus(status => {
      setState({isPhoneReachable: status === 'reachable'});
      effects.synchronizeAll();
    });
    services.recorder.subscribeToReadings(reading => setState({reading}));
    services.appLifecycle.subscribe(isForeground => {
      // The system refuses to start a recording from the background.
      if (isForeground) {
        effects.synchronizeRecorder();
      }
    });
    services.subscribeToTicks(() => {
      setState({nowMs: Date.now()});
      closeExpiredMatch();
      if (state.isPhoneReachable) {
        effects.sendUnconfirmed();
      }
    });
  }

  async function loadSession(): Promise<void> {
    try {
      const text = await sessionStorage.readSession();
      const session = text
        ? watchSessionSchema.parse(JSON.parse(text))
        : EMPTY_WATCH_SESSION;
      setState({session, isLoaded: true});
    } catch {
      setState({notice: 'loadFailed'});
      return;
    }
    subscribeToServices();
  }

  loadSession();

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changeDraft: draft =>
      changeSession(session => changeWatchDraft(session, draft)),
    startMatch: () =>
      changeSession(session =>
        startWatchMatch(session, services.createRandomId(), Date.now()),
      ),
    recordRally(winner) {
      const timestampMs = Date.now();
      return changeSession(
        session => recordWatchRally(session, winner, timestampMs),
        {getPattern: getRallyPattern},
      );
    },
    undoAction: () =>
      changeSession(undoWatchAction, {getPattern: () => 'undo'}),
    endMatch: () =>
      changeSession(session => endWatchMatch(session, Date.now())),
    discardMatch: () => changeSession(discardOpenMatch),
    leaveSummary() {
      setState({closedMatch: null});
      return changeSession(closeEndedMatch);
    },
    dismissNotice() {
      setState({notice: null});
      if (!state.isLoaded) {
        loadSession();
      }
    },
  };
}
