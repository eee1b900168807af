import type {Connection, ConnectionHandlers} from 'services/localNetwork';

import {createListeners, type Listeners} from './listeners';

const FIRST_FREE_PORT = 49152;
/** A listener that has not accepted by then does not exist. */
const ACCEPT_TIMEOUT_MS = 1000;

export type Packet = {connectionId: string; isFromClient: boolean} & (
  | {type: 'open'; host: string; port: number}
  | {type: 'accept' | 'close'}
  | {type: 'data'; bytes: Uint8Array}
);

/** Carries packets in order to every device on the network. */
type PacketBus = Listeners<Packet>;

function createPacketBus(): PacketBus {
  const {subscribe, emit} = createListeners<Packet>();
  return {subscribe, emit: packet => Promise.resolve(packet).then(emit)};
}

function createEndpoint(
  bus: PacketBus,
  connectionId: string,
  isClient: boolean,
): Connection {
  const sender = {connectionId, isFromClient: isClient};
  let handlers: ConnectionHandlers | undefined;
  let isClosed = false;
  const acceptTimer = isClient
    ? setTimeout(handlePeerClose, ACCEPT_TIMEOUT_MS)
    : undefined;
  const unsubscribe = bus.subscribe(packet => {
    if (
      packet.connectionId !== connectionId ||
      packet.isFromClient === isClient
    ) {
      return;
    }
    clearTimeout(acceptTimer);
    if (packet.type === 'data') {
      handlers?.onData(packet.bytes);
    } else if (packet.type === 'close') {
      handlePeerClose();
    }
  });

  function close() {
    if (!isClosed) {
      isClosed = true;
      clearTimeout(acceptTimer);
      unsubscribe();
      bus.emit({...sender, type: 'close'});
    }
  }

  function handlePeerClose() {
    close();
    handlers?.onClose();
  }

  return {
    setHandlers: nextHandlers => (handlers = nextHandlers),
    send: bytes => isClosed || bus.emit({...sender, type: 'data', bytes}),
    close,
  };
}

/** Devices that share `bus` can reach each other. No socket is opened. */
export function createFakeLocalNetwork(
  bus = createPacketBus(),
  address: string | null = '192.168.1.20',
) {
  let nextPort = FIRST_FREE_PORT;
  let connectionCount = 0;
  const network = {
    bus,
    address,
    getAddress: async (): Promise<string | null> => network.address,
    async listen(
      requestedPort: number,
      onConnection: (connection: Connection) => void,
    ) {
      const port = requestedPort || nextPort++;
      const close = bus.subscribe(packet => {
        const {connectionId} = packet;
        if (
          packet.type === 'open' &&
          packet.host === network.address &&
          packet.port === port
        ) {
          bus.emit({connectionId, isFromClient: false, type: 'accept'});
          onConnection(createEndpoint(bus, connectionId, false));
        }
      });
      return {port, close};
    },
    connect(host: string, port: number): Connection {
      const connectionId = `${network.address}/${connectionCount++}`;
      bus.emit({connectionId, isFromClient: true, type: 'open', host, port});
      return createEndpoint(bus, connectionId, true);
    },
  };
  return network;
}
