import {Client, type ClientConfig} from 'pg';
import type {Logger} from 'pino';

import type {NotificationSubscriber} from '../types';

export const NOTIFICATION_CHANNEL = 'crew_events';
const CHECK_INTERVAL_MS = 1000;

export type Listener = {stopListener(): Promise<void>};

/** Holds one LISTEN connection, probes it, and replaces it when it fails. */
export async function startListener(
  config: ClientConfig,
  subscriber: NotificationSubscriber,
  logger: Logger,
): Promise<Listener> {
  let activeClient: Client | null = null;
  let isStopped = false;
  let timer: NodeJS.Timeout;
  let lastCheck = Promise.resolve();

  function discardClient(client: Client, error: unknown): void {
    if (client === activeClient) {
      activeClient = null;
      logger.error({err: error}, 'LISTEN connection lost');
      subscriber.onConnectionChange(false);
    }
    client.end();
  }

  async function connectClient(): Promise<void> {
    const client = new Client(config);
    client.on('error', error => discardClient(client, error));
    client.on('notification', ({payload}) =>
      subscriber.onNotification(JSON.parse(payload as string)),
    );
    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    } catch (error) {
      discardClient(client, error);
      throw error;
    }
    activeClient = client;
    subscriber.onConnectionChange(true);
  }

  async function checkConnection(): Promise<void> {
    const client = activeClient;
    if (client) {
      await client
        .query('SELECT 1')
        .catch(error => discardClient(client, error));
    } else {
      await connectClient().then(
        () => logger.info('LISTEN connection restored'),
        error => logger.warn({err: error}, 'LISTEN reconnection failed'),
      );
    }
  }

  function scheduleCheck(): void {
    if (!isStopped) {
      timer = setTimeout(() => {
        lastCheck = checkConnection().then(scheduleCheck);
      }, CHECK_INTERVAL_MS);
    }
  }

  await connectClient();
  scheduleCheck();
  return {
    async stopListener() {
      isStopped = true;
      clearTimeout(timer);
      await lastCheck;
      await activeClient?.end();
    },
  };
}
