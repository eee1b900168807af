import {
  CrewError,
  serverMessageSchema,
  SOCKET_CLOSE_CODES,
  type CrewCredentials,
  type PostReceipt,
  type ServerMessage,
} from 'features/crewProtocol';

import type {CrewSocket, SocketListener} from '.';

const RESPONSE_TIMEOUT_MS = 15_000;
const PING_INTERVAL_MS = 25_000;
/** The `ready` message answers the `auth` message, which has no id of its own. */
const AUTH_REQUEST_ID = 'auth';

type PendingRequest = {
  resolve(receipt: PostReceipt | undefined): void;
  reject(error: CrewError): void;
  timer: ReturnType<typeof setTimeout>;
};

/** Returns null for a message that this version does not know. */
function parseMessage(text: string): ServerMessage | null {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Authenticates `socket`, matches requests with their answers, and closes it when an answer times out. */
export function createCrewSocket(
  socket: WebSocket,
  credentials: CrewCredentials,
  listener: SocketListener,
): CrewSocket {
  const pendingRequests = new Map<string, PendingRequest>();
  let state: 'connecting' | 'ready' | 'closed' = 'connecting';
  let requestCount = 0;
  let pingTimer: ReturnType<typeof setInterval> | undefined;

  function takeRequest(requestId: string): PendingRequest | undefined {
    const request = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    clearTimeout(request?.timer);
    return request;
  }

  function closeSocket(error: CrewError): void {
    state = 'closed';
    clearInterval(pingTimer);
    socket.close();
    [...pendingRequests.keys()].forEach(id => takeRequest(id)?.reject(error));
  }

  function handleLoss(error: CrewError): void {
    const wasReady = state === 'ready';
    closeSocket(error);
    if (wasReady) {
      listener.onClose();
    }
  }

  function waitForAnswer(requestId: string): Promise<PostReceipt | undefined> {
    return new Promise((resolve, reject) => {
      const message = `No answer to requestId ${requestId} within ${RESPONSE_TIMEOUT_MS} ms`;
      const timer = setTimeout(
        () => handleLoss(new CrewError('unavailable', message)),
        RESPONSE_TIMEOUT_MS,
      );
      pendingRequests.set(requestId, {resolve, reject, timer});
    });
  }

  const sendRequest: CrewSocket['sendRequest'] = async request => {
    if (state !== 'ready') {
      throw new CrewError('unavailable', `The socket's state is ${state}`);
    }
    const requestId = String(++requestCount);
    socket.send(JSON.stringify({...request, requestId}));
    return waitForAnswer(requestId);
  };

  function handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'ready':
        state = 'ready';
        // An unanswered ping closes the socket; a refused one proves that it is alive.
        pingTimer = setInterval(
          () => sendRequest({type: 'ping'}).catch(() => undefined),
          PING_INTERVAL_MS,
        );
        takeRequest(AUTH_REQUEST_ID)?.resolve(undefined);
        break;
      case 'ack':
        takeRequest(message.requestId)?.resolve(message.post);
        break;
      case 'error':
        takeRequest(message.requestId ?? '')?.reject(
          new CrewError(message.error.code, message.error.message),
        );
        break;
      default:
        listener.onEvent(message);
    }
  }

  socket.onopen = () => {
    // React Native on Android ignores `close` until the socket has opened.
    if (state === 'closed') {
      socket.close();
    } else {
      socket.send(JSON.stringify({type: 'auth', ...credentials}));
    }
  };
  socket.onmessage = ({data}) => {
    const message = parseMessage(data);
    if (message && state !== 'closed') {
      handleMessage(message);
    }
  };
  // A `close` event follows each error.
  socket.onerror = () => undefined;
  socket.onclose = ({code}) =>
    handleLoss(
      new CrewError(
        code === SOCKET_CLOSE_CODES.unauthorized
          ? 'unauthorized'
          : 'unavailable',
        `The socket closed with code ${code}`,
      ),
    );

  return {
    ready: waitForAnswer(AUTH_REQUEST_ID).then(() => undefined),
    sendRequest,
    closeSocket: () =>
      closeSocket(new CrewError('unavailable', 'The app closed the socket')),
  };
}
