import type {Connection, ConnectionHandlers, LocalNetwork} from '.';

/** Without it, Android blocks one of the library's two threads for minutes. */
const CONNECT_TIMEOUT_MS = 4000;

type TcpSocket = {
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(
    event: 'connect' | 'end' | 'close' | 'error',
    listener: () => void,
  ): unknown;
  setNoDelay(isEnabled: boolean): unknown;
  write(bytes: Uint8Array): unknown;
  destroy(): unknown;
};

type TcpServer = {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(
    options: {port: number; host: string},
    onListening: () => void,
  ): unknown;
  address(): {port: number} | string | null;
  close(): unknown;
};

/** The part of Node's `net` that react-native-tcp-socket also implements. */
type TcpModule = {
  createServer(onSocket: (socket: TcpSocket) => void): TcpServer;
  createConnection(
    options: {host: string; port: number; connectTimeout: number},
    onConnect: () => void,
  ): TcpSocket;
};

function wrapSocket(
  socket: TcpSocket,
  state: 'connecting' | 'open' | 'closed',
): Connection {
  let handlers: ConnectionHandlers | undefined;
  const queuedWrites: Uint8Array[] = [];

  function close(): void {
    state = 'closed';
    socket.destroy();
  }

  function handleClose(): void {
    if (state !== 'closed') {
      close();
      handlers?.onClose();
    }
  }

  function handleOpen(): void {
    state = 'open';
    // The library defers an earlier call to `connect`, where it crashes Android if the socket was destroyed.
    socket.setNoDelay(true);
    queuedWrites.forEach(bytes => socket.write(bytes));
  }

  if (state === 'open') {
    handleOpen();
  }
  socket.on('connect', () => {
    if (state === 'connecting') {
      handleOpen();
    }
  });
  socket.on('data', data => {
    // No encoding is set, so the data is never a string.
    if (state === 'open') {
      handlers?.onData(data as Uint8Array);
    }
  });
  // On Android a write between `end` and `close` throws in native code.
  socket.on('end', handleClose);
  socket.on('close', handleClose);
  socket.on('error', handleClose);

  return {
    setHandlers(nextHandlers) {
      handlers = nextHandlers;
    },
    send(bytes) {
      // Unlike Node's, the library's `write` throws unless the socket is open.
      if (state === 'open') {
        socket.write(bytes);
      } else if (state === 'connecting') {
        queuedWrites.push(bytes);
      }
    },
    close,
  };
}

/** `listenHost` is the address of the interface on which to accept connections. */
export function createTcpTransport(
  tcp: TcpModule,
  listenHost: string,
): Pick<LocalNetwork, 'listen' | 'connect'> {
  return {
    listen: (port, onConnection) =>
      new Promise((resolve, reject) => {
        const server = tcp.createServer(socket =>
          onConnection(wrapSocket(socket, 'open')),
        );
        server.on('error', reject);
        server.listen({port, host: listenHost}, () =>
          resolve({
            port: (server.address() as {port: number}).port,
            close: () => server.close(),
          }),
        );
      }),
    connect: (host, port) =>
      wrapSocket(
        tcp.createConnection(
          {host, port, connectTimeout: CONNECT_TIMEOUT_MS},
          () => undefined,
        ),
        'connecting',
      ),
  };
}
