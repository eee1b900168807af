import type {RawData, WebSocket} from 'ws';

import {
  authMessageSchema,
  SOCKET_CLOSE_CODES,
  type ServerMessage,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {convertToCrewError} from '../errors';
import {authenticateAuthor} from '../services/authors';
import type {Hub, Recipient} from './hub';
import {answerRequest} from './requests';

export type Connection = {
  /** Answers the requests already received, then closes. */
  drainConnection(): Promise<void>;
};

/** Returns undefined for malformed JSON, which every message schema rejects. */
function parseJson(data: RawData): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
}

function startHeartbeat(socket: WebSocket, intervalMs: number): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
    } else {
      isAwaitingPong = true;
      socket.ping();
    }
  }, intervalMs);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
}

export function serveConnection(
  context: ServerContext,
  hub: Hub,
  socket: WebSocket,
): Connection {
  const {limits, logger} = context;
  let authorRef: string | null = null;
  let requestQueue = Promise.resolve();
  let queuedCount = 0;

  const isOpen = (): boolean => socket.readyState === socket.OPEN;

  /** A close frame would wait behind the unread data, so this ends the TCP connection. */
  function terminateSlowReader(): void {
    if (socket.bufferedAmount > limits.maxUnsentBytesPerSocket) {
      socket.terminate();
    }
  }

  const recipient: Recipient = {
    sendJson(json) {
      socket.send(json, {binary: false});
      terminateSlowReader();
    },
    closeSocket: (code, reason) => socket.close(code, reason),
  };

  function sendMessage(message: ServerMessage): void {
    recipient.sendJson(Buffer.from(JSON.stringify(message)));
  }

  const authenticationTimer = setTimeout(
    () =>
      socket.close(
        SOCKET_CLOSE_CODES.unavailable,
        `authenticationTimeoutMs is ${limits.authenticationTimeoutMs}.`,
      ),
    limits.authenticationTimeoutMs,
  );

  async function authenticateSocket(message: unknown): Promise<void> {
    try {
      authorRef = await authenticateAuthor(
        context,
        authMessageSchema.parse(message),
      );
    } catch (cause) {
      const {code, isRetryable} = convertToCrewError(cause, logger);
      const {unavailable, unauthorized} = SOCKET_CLOSE_CODES;
      socket.close(isRetryable ? unavailable : unauthorized, code);
      return;
    }
    clearTimeout(authenticationTimer);
    if (!hub.isAvailable()) {
      socket.close(SOCKET_CLOSE_CODES.unavailable, 'unavailable');
    } else if (isOpen()) {
      hub.addRecipient(authorRef, recipient);
      sendMessage({type: 'ready'});
    }
  }

  async function handleMessage(data: RawData): Promise<void> {
    if (!isOpen()) {
      return;
    }
    if (authorRef === null) {
      await authenticateSocket(parseJson(data));
    } else {
      sendMessage(await answerRequest(context, authorRef, parseJson(data)));
    }
  }

  function enqueueMessage(data: RawData): void {
    if (queuedCount >= limits.maxQueuedRequestsPerSocket) {
      socket.close(
        SOCKET_CLOSE_CODES.rateLimited,
        `maxQueuedRequestsPerSocket is ${limits.maxQueuedRequestsPerSocket}.`,
      );
      return;
    }
    queuedCount += 1;
    requestQueue = requestQueue.then(async () => {
      await handleMessage(data);
      queuedCount -= 1;
    });
  }

  startHeartbeat(socket, limits.heartbeatIntervalMs);
  socket.on('message', enqueueMessage);
  // ws answers each ping, and those pongs also fill the send buffer.
  socket.on('ping', terminateSlowReader);
  // ws closes the socket itself after a protocol error, with 1009 for an oversized message.
  socket.on('error', () => undefined);
  socket.once('close', () => {
    clearTimeout(authenticationTimer);
    if (authorRef !== null) {
      hub.removeRecipient(authorRef, recipient);
    }
  });

  return {
    async drainConnection() {
      socket.off('message', enqueueMessage);
      await requestQueue;
      socket.close(SOCKET_CLOSE_CODES.unavailable, 'The server is stopping.');
    },
  };
}
