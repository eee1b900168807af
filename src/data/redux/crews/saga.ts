import {buffers, type Task} from 'redux-saga';
import {
  actionChannel,
  call,
  cancel,
  fork,
  put,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';

import {invalidateRecords} from 'data/redux/recordsApi';
import {matchRecordChange} from 'data/redux/sagaHelpers';
import type {SagaContext} from 'data/redux/types';
import {parseInviteLink} from 'features/crewProtocol';
import {hasCrewEnded} from 'features/crews';
import {listIdentities} from 'repositories/crewIdentities';
import {listCrews} from 'repositories/crews';

import {sendOutbox} from './sendOutbox';
import {keepConnected} from './session';
import {
  reconnectCrews,
  setConnection,
  setForeground,
  setOpenRequest,
} from './slice';

/** Names the crews and identities that need a connection. Null when there is none: the server is then not contacted. */
async function getAccessKey({
  database,
  services,
}: SagaContext): Promise<string | null> {
  const crews = (await listCrews(database)).filter(crew => !hasCrewEnded(crew));
  if (crews.length === 0 || services.crewServer.url === null) {
    return null;
  }
  // A session reads the keychain again, and retries while it is locked.
  const identities = await listIdentities(services.secureStorage).catch(
    () => [],
  );
  return [...crews.map(crew => crew.id), identities.length].join();
}

/** With no socket, only the entries of ended crews leave the outbox, each with its error. */
function* stayIdle({dispatch}: SagaContext): SagaGenerator<void> {
  yield* put(setConnection('idle'));
  yield* call(() => dispatch(sendOutbox(new Map())).catch(() => undefined));
}

function* stayOffline(): SagaGenerator<void> {
  yield* put(setConnection('offline'));
}

/** Each subscription repeats the link that launched the app, so a view, which can remount, must not subscribe. */
function subscribeToOpenRequests({
  dispatch,
  services,
}: SagaContext): (() => void)[] {
  return [
    services.links.subscribe(link => {
      if (parseInviteLink(link).status !== 'notInvite') {
        dispatch(setOpenRequest({link}));
      }
    }),
    services.pushGateway.onMessage(({crewId}) =>
      dispatch(setOpenRequest({crewId})),
    ),
  ];
}

/** Starts a new connection when the network, the foreground state or the set of crews changes. */
export function* runCrewsSaga(context: SagaContext): SagaGenerator<void> {
  const {dispatch, services} = context;
  const triggers = yield* actionChannel(
    [reconnectCrews.match, matchRecordChange('crews')],
    buffers.expanding(),
  );
  let isOnline = true;
  const unsubscribeFunctions = [
    ...subscribeToOpenRequests(context),
    services.networkState.subscribe(value => {
      if (value !== isOnline) {
        isOnline = value;
        dispatch(reconnectCrews());
      }
    }),
    services.appLifecycle.subscribe(isForeground => {
      dispatch(setForeground(isForeground));
      // A suspended app's socket can be dead without having closed.
      if (isForeground) {
        dispatch(reconnectCrews());
        // The notification permission can change in the system settings.
        dispatch(invalidateRecords(['posts']));
      }
    }),
  ];
  try {
    let task: Task | undefined;
    let taskAccessKey: string | null = null;
    let isRestartForced = true;
    while (true) {
      const accessKey = yield* call(() =>
        getAccessKey(context).catch(() => null),
      );
      if (isRestartForced || accessKey !== taskAccessKey) {
        if (task) {
          yield* cancel(task);
        }
        const runOnline = accessKey === null ? stayIdle : keepConnected;
        task = yield* fork(isOnline ? runOnline : stayOffline, context);
        taskAccessKey = accessKey;
      }
      isRestartForced = reconnectCrews.match(yield* take(triggers));
    }
  } finally {
    triggers.close();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }
}
