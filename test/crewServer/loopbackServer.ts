import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Logger} from 'pino';

import type {AppListing} from '../../backend/src/configuration';
import {DEFAULT_LIMITS, type ServerLimits} from '../../backend/src/limits';
import {createLogger} from '../../backend/src/logger';
import type {CrewRepository} from '../../backend/src/repository/types';
import {startCrewServer} from '../../backend/src/server';
import {allowLoopbackOrigins} from './cors';
import {createFaultInjector, type FaultControls} from './faults';

/** Every local client shares one address. */
const LOOPBACK_LIMITS: Partial<ServerLimits> = {
  requestsPerAddressPerMinute: Infinity,
  crewCreationsPerAddressPerHour: Infinity,
};

export type LoopbackServerOptions = {
  /** The default, 0, picks a free port. */
  port?: number;
  /** The default is a temporary directory, which `closeServer` deletes. */
  mediaDirectory?: string;
  limits?: Partial<ServerLimits>;
  appListing?: AppListing;
  trustedProxyCount?: number;
};

export type TestCrewServer = FaultControls & {
  url: string;
  mediaDirectory: string;
  closeServer(): Promise<void>;
};

/** Starts the product's server in this process, with CORS and fault injection. It prints errors only. */
export async function startLoopbackServer(
  createRepository: (logger: Logger) => CrewRepository,
  options: LoopbackServerOptions,
): Promise<TestCrewServer> {
  const logger = createLogger(process.stderr).child({}, {level: 'error'});
  const faults = createFaultInjector();
  const mediaDirectory =
    options.mediaDirectory ??
    (await mkdtemp(path.join(tmpdir(), 'rallycall-media-')));
  const server = await startCrewServer({
    repository: faults.wrapRepository(createRepository(logger)),
    mediaDirectory,
    host: '127.0.0.1',
    port: options.port ?? 0,
    trustedProxyCount: options.trustedProxyCount ?? 0,
    limits: {...DEFAULT_LIMITS, ...LOOPBACK_LIMITS, ...options.limits},
    appListing: options.appListing ?? {},
    logger,
    wrapApp: app => allowLoopbackOrigins(faults.wrapApp(app)),
  });
  server.httpServer.on('connection', faults.trackConnection);

  return {
    ...faults.controls,
    url: `http://127.0.0.1:${server.port}`,
    mediaDirectory,
    async closeServer() {
      faults.controls.setOffline(true);
      await server.closeServer();
      if (!options.mediaDirectory) {
        await rm(mediaDirectory, {recursive: true, force: true});
      }
    },
  };
}
