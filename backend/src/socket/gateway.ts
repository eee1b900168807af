import {STATUS_CODES, type IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';
import {WebSocketServer} from 'ws';

import {
  CREW_ERRORS,
  CREW_LIMITS,
  CrewError,
  SOCKET_PATH,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {convertToCrewError} from '../errors';
import {serveConnection, type Connection} from './connection';
import type {Hub} from './hub';

type Gateway = {
  handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void;
  drainConnections(): Promise<void>;
  terminateConnections(): void;
};

export function createGateway(context: ServerContext, hub: Hub): Gateway {
  const {limits, rateLimits, logger} = context;
  const connections = new Set<Connection>();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: CREW_LIMITS.maxSocketMessageBytes,
  });

  async function assertCanConnect(request: IncomingMessage): Promise<void> {
    await rateLimits.countRequest(request);
    if (connections.size >= limits.maxSockets) {
      throw new CrewError('unavailable', `maxSockets is ${limits.maxSockets}.`);
    }
  }

  function refuseUpgrade(stream: Duplex, cause: unknown): void {
    const {code, message} = convertToCrewError(cause, logger);
    const {status} = CREW_ERRORS[code];
    const response = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'Connection: close',
      'Content-Type: application/json',
      '',
      JSON.stringify({error: {code, message}}),
    ];
    stream.end(response.join('\r\n'), () => stream.destroy());
  }

  return {
    handleUpgrade(request, stream, head) {
      stream.on('error', () => stream.destroy());
      assertCanConnect(request).then(
        () =>
          socketServer.handleUpgrade(request, stream, head, socket => {
            const connection = serveConnection(context, hub, socket);
            connections.add(connection);
            socket.once('close', () => connections.delete(connection));
          }),
        error => refuseUpgrade(stream, error),
      );
    },
    async drainConnections() {
      socketServer.close();
      await Promise.all(
        [...connections].map(connection => connection.drainConnection()),
      );
    },
    terminateConnections() {
      socketServer.clients.forEach(socket => socket.terminate());
    },
  };
}
