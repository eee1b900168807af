import {buffers, channel, type Channel} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  fork,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';

import type {SagaContext} from 'data/redux/types';
import {
  CrewError,
  type CrewCredentials,
  type CrewEvent,
} from 'features/crewProtocol';
import {getRetryDelay} from 'features/crews';
import {listIdentities} from 'repositories/crewIdentities';

import {handleCrewEvent} from './crewEvents';
import {loadHistoryPages} from './feedSync';
import {refreshAllCrews} from './refreshCrews';
import {sendOutbox, type CrewSockets} from './sendOutbox';
import {flushOutbox, selectConnection, setConnection} from './slice';

/** A session that lasted this long resets the backoff, and is replaced without a warning. */
const STABLE_SESSION_MS = 5000;
/** Leaves most of the server's request allowance to what the user is doing. */
const HISTORY_PAGE_INTERVAL_MS = 500;

type SocketSignal = CrewEvent | {type: 'close'};

function* waitBeforeRetry(failureCount: number): SagaGenerator<void> {
  yield* delay(getRetryDelay(failureCount, Math.random()));
}

function* runOutbox(
  {dispatch}: SagaContext,
  sockets: CrewSockets,
): SagaGenerator<void> {
  const flushes = yield* actionChannel(flushOutbox.match, buffers.sliding(1));
  try {
    for (let failureCount = 0; ; ) {
      if (yield* call(() => dispatch(sendOutbox(sockets)))) {
        failureCount = 0;
        yield* take(flushes);
      } else {
        yield* race([take(flushes), call(waitBeforeRetry, failureCount++)]);
      }
    }
  } finally {
    flushes.close();
  }
}

function* loadHistory({dispatch}: SagaContext): SagaGenerator<void> {
  for (let failureCount = 0; ; ) {
    try {
      if (!(yield* call(() => dispatch(loadHistoryPages())))) {
        return;
      }
      failureCount = 0;
      yield* delay(HISTORY_PAGE_INTERVAL_MS);
    } catch {
      yield* waitBeforeRetry(failureCount++);
    }
  }
}

/** Resolves with the identities that the server accepted. One that never joined a crew is unknown to it. */
async function openSockets(
  {services}: SagaContext,
  identities: CrewCredentials[],
  sockets: CrewSockets,
  signals: Channel<SocketSignal>,
): Promise<CrewCredentials[]> {
  const accepted = await Promise.all(
    identities.map(async credentials => {
      const socket = services.crewServer.openSocket(credentials, {
        onEvent: signals.put,
        onClose: () => signals.put({type: 'close'}),
      });
      sockets.set(credentials.authorRef, socket);
      try {
        await socket.ready;
        return [credentials];
      } catch (error) {
        if (error instanceof CrewError && error.code === 'unauthorized') {
          return [];
        }
        throw error;
      }
    }),
  );
  return accepted.flat();
}

/** Connects, catches up, then applies events and sends the outbox. It ends only by throwing. */
function* runSession(context: SagaContext): SagaGenerator<void> {
  const {dispatch, services} = context;
  const sockets: CrewSockets = new Map();
  // Events wait here until the catch-up has finished.
  const signals = channel<SocketSignal>(buffers.expanding());
  try {
    const identities = yield* call(listIdentities, services.secureStorage);
    const accepted = yield* call(
      openSockets,
      context,
      identities,
      sockets,
      signals,
    );
    yield* call(() => dispatch(refreshAllCrews(accepted)));
    yield* put(setConnection('connected'));
    yield* fork(runOutbox, context, sockets);
    yield* fork(loadHistory, context);
    while (true) {
      const signal = yield* take(signals);
      if (signal.type === 'close') {
        throw new CrewError('unavailable', 'The server closed the socket');
      }
      yield* call(() => dispatch(handleCrewEvent(signal)));
    }
  } finally {
    sockets.forEach(socket => socket.closeSocket());
  }
}

/** Runs sessions until it is cancelled. Each new one catches up, so a failure loses nothing. */
export function* keepConnected(context: SagaContext): SagaGenerator<void> {
  yield* put(setConnection('connecting'));
  for (let failureCount = 0; ; failureCount++) {
    const startedAt = Date.now();
    try {
      yield* call(runSession, context);
    } catch {
      const wasStable =
        Date.now() - startedAt >= STABLE_SESSION_MS &&
        (yield* select(selectConnection)) === 'connected';
      failureCount = wasStable ? 0 : failureCount;
      yield* put(setConnection(wasStable ? 'connecting' : 'unreachable'));
      yield* waitBeforeRetry(failureCount);
    }
  }
}
