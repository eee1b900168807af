import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Logger} from 'pino';

import type {AppListing} from './configuration';
import type {ServerContext} from './context';
import {createApp} from './http/app';
import type {ServerLimits} from './limits';
import {startMaintenance} from './maintenance';
import {openMediaFiles} from './mediaFiles';
import {createRateLimits} from './rateLimits';
import type {CrewRepository} from './repository/types';
import {refreshTotalStorage} from './services/storage';
import {createGateway} from './socket/gateway';
import {startHub} from './socket/hub';

const IDLE_CONNECTION_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

type CrewServerOptions = {
  /** The server closes it. */
  repository: CrewRepository;
  mediaDirectory: string;
  host: string;
  /** 0 picks a free port. */
  port: number;
  trustedProxyCount: number;
  limits: ServerLimits;
  appListing: AppListing;
  logger: Logger;
  /** Puts other request handling in front of the app. */
  wrapApp?(app: RequestListener): RequestListener;
};

export type CrewServer = {
  httpServer: Server;
  port: number;
  /** Refuses new connections, and lets work in progress finish for up to 10 seconds. */
  closeServer(): Promise<void>;
};

export async function startCrewServer(
  options: CrewServerOptions,
): Promise<CrewServer> {
  const {repository, limits, logger} = options;
  const context: ServerContext = {
    repository,
    limits,
    logger,
    mediaFiles: await openMediaFiles(options.mediaDirectory),
    rateLimits: createRateLimits(limits, options.trustedProxyCount),
    storage: {measuredBytes: 0, addedBytes: 0},
  };
  await refreshTotalStorage(context);
  const hub = await startHub(context);
  const gateway = createGateway(context, hub);
  const app = createApp(context, hub, options.appListing);

  const httpServer = createServer(options.wrapApp?.(app) ?? app)
    .setTimeout(IDLE_CONNECTION_TIMEOUT_MS)
    .on('upgrade', gateway.handleUpgrade)
    .listen(options.port, options.host);
  await once(httpServer, 'listening');
  const stopMaintenance = startMaintenance(context);

  async function closeConnections(): Promise<void> {
    const deadlineTimer = setTimeout(() => {
      gateway.terminateConnections();
      httpServer.closeAllConnections();
    }, SHUTDOWN_TIMEOUT_MS);
    // `close` leaves open the keep-alive connections that become idle after it.
    const idleTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      SHUTDOWN_POLL_INTERVAL_MS,
    );
    await Promise.all([
      once(httpServer.close(), 'close'),
      gateway.drainConnections(),
    ]);
    clearTimeout(deadlineTimer);
    clearInterval(idleTimer);
  }

  return {
    httpServer,
    port: (httpServer.address() as AddressInfo).port,
    async closeServer() {
      await Promise.all([closeConnections(), stopMaintenance()]);
      context.rateLimits.stopCounters();
      await repository.closeRepository();
    },
  };
}
