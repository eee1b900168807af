import {hex} from '@scure/base';
import {Mutex} from 'async-mutex';

import type {SagaContext} from 'data/redux/types';
import {
  formatPairingCode,
  isLocalHost,
  TOKEN_BYTE_COUNT,
} from 'features/display';
import type {Listener} from 'services/localNetwork';
import {createRandomBytes} from 'services/random';

import {startScoreReceiver} from './scoreReceiver';
import {
  applyReceiverEvent,
  setListenerState,
  type ListenerState,
} from './slice';

const ANY_PORT = 0;

/** Listens while the app is in the foreground, and keeps the pairing code current. Returns the stop function. */
export function startDisplayListener({
  dispatch,
  services: {appLifecycle, localNetwork, networkState},
}: SagaContext): () => void {
  const token = hex.encode(createRandomBytes(TOKEN_BYTE_COUNT));
  const receiver = startScoreReceiver(token, event =>
    dispatch(applyReceiverEvent(event)),
  );
  const queue = new Mutex();
  let listener: Listener | null = null;
  let port = ANY_PORT;
  let isStopped = false;

  /** Prefers the previous port, on which a paired phone keeps trying. */
  function openListener(): Promise<Listener> {
    return localNetwork
      .listen(port, receiver.acceptConnection)
      .catch(() => localNetwork.listen(ANY_PORT, receiver.acceptConnection));
  }

  async function getListenerState(): Promise<ListenerState> {
    try {
      listener ??= await openListener();
      port = listener.port;
      const host = await localNetwork.getAddress();
      return host && isLocalHost(host)
        ? {status: 'listening', code: formatPairingCode({host, port, token})}
        : {status: 'noNetwork'};
    } catch {
      return {status: 'failed'};
    }
  }

  function refreshListener(): void {
    queue.runExclusive(async () => {
      const state = await getListenerState();
      if (!isStopped) {
        dispatch(setListenerState(state));
      }
    });
  }

  function closeListener(): void {
    queue.runExclusive(() => {
      listener?.close();
      listener = null;
    });
  }

  const unsubscribers = [
    // It also reports the current state, which opens the first listener.
    networkState.subscribe(refreshListener),
    // iOS reclaims the listening socket of a suspended app without an error.
    appLifecycle.subscribe(isForeground =>
      isForeground ? refreshListener() : closeListener(),
    ),
  ];

  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    receiver.stopReceiver();
    closeListener();
  };
}
