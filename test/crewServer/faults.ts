import type {RequestListener} from 'node:http';
import type {Socket} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

import {
  CREW_ERRORS,
  CrewError,
  type CrewErrorCode,
} from 'features/crewProtocol';

import type {CrewRepository} from '../../backend/src/repository/types';

/** A write is any request that changes data, over HTTP or the socket. */
export type FaultControls = {
  /** Delays every write and every read of a crew. */
  setDelay(delayMs: number): void;
  /** Drops all connections, and each new one until it is set to false. */
  setOffline(isOffline: boolean): void;
  dropConnections(): void;
  /** Commits the next write, then drops all connections before its reply. */
  dropNextReply(): void;
  refuseNextWrite(code: CrewErrorCode): void;
  /** Refuses every upload until it is set to null. */
  refuseUploads(code: CrewErrorCode | null): void;
};

type FaultInjector = {
  controls: FaultControls;
  wrapRepository(repository: CrewRepository): CrewRepository;
  wrapApp(app: RequestListener): RequestListener;
  trackConnection(socket: Socket): void;
};

export function createFaultInjector(): FaultInjector {
  const sockets = new Set<Socket>();
  const writeRefusals: CrewErrorCode[] = [];
  let uploadRefusal: CrewErrorCode | null = null;
  let delayMs = 0;
  let isOffline = false;
  let shouldDropReply = false;

  function dropConnections(): void {
    sockets.forEach(socket => socket.destroy());
  }

  async function applyDelay(): Promise<void> {
    if (delayMs > 0) {
      await sleep(delayMs);
    }
  }

  return {
    controls: {
      dropConnections,
      setDelay(newDelayMs) {
        delayMs = newDelayMs;
      },
      setOffline(newIsOffline) {
        isOffline = newIsOffline;
        if (isOffline) {
          dropConnections();
        }
      },
      dropNextReply() {
        shouldDropReply = true;
      },
      refuseNextWrite(code) {
        writeRefusals.push(code);
      },
      refuseUploads(code) {
        uploadRefusal = code;
      },
    },
    wrapRepository: repository => ({
      ...repository,
      async runSnapshot(work) {
        await applyDelay();
        return repository.runSnapshot(work);
      },
      async runTransaction(work) {
        await applyDelay();
        const refusal = writeRefusals.shift();
        if (refusal) {
          throw new CrewError(refusal, 'Injected by refuseNextWrite.');
        }
        const result = await repository.runTransaction(work);
        if (shouldDropReply) {
          shouldDropReply = false;
          dropConnections();
        }
        return result;
      },
    }),
    wrapApp: app => (request, response) => {
      if (uploadRefusal && request.url?.endsWith('/media')) {
        const error = {
          code: uploadRefusal,
          message: 'Injected by refuseUploads.',
        };
        response
          .writeHead(CREW_ERRORS[uploadRefusal].status, {
            'Content-Type': 'application/json',
          })
          .end(JSON.stringify({error}));
      } else {
        app(request, response);
      }
    },
    trackConnection(socket) {
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
      if (isOffline) {
        socket.destroy();
      }
    },
  };
}
