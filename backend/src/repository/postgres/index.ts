import {Pool, TypeOverrides, types, type ClientConfig} from 'pg';
import type {Logger} from 'pino';

import type {CrewRepository, QueryWork} from '../types';
import {startListener, type Listener} from './listener';
import {createQueries} from './queries';

function createClientConfig(databaseUrl: string): ClientConfig {
  // The bigint columns hold epoch milliseconds and byte counts, both below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  return {
    connectionString: databaseUrl,
    types: typeParsers,
    connectionTimeoutMillis: 5_000,
    query_timeout: 15_000,
    idle_in_transaction_session_timeout: 30_000,
  };
}

/** The database at `databaseUrl` must be migrated. */
export function createPostgresRepository(
  databaseUrl: string,
  logger: Logger,
): CrewRepository {
  const config = createClientConfig(databaseUrl);
  const pool = new Pool(config);
  const listeners: Listener[] = [];

  // An 'error' event without a handler ends the process. The pool handles only idle clients.
  pool.on('error', () => undefined);
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({err: error}, 'database connection lost'),
    ),
  );

  async function runInTransaction<Result>(
    beginStatement: string,
    work: QueryWork<Result>,
  ): Promise<Result> {
    const client = await pool.connect();
    let rollbackError: Error | undefined;
    try {
      await client.query(beginStatement);
      const result = await work(createQueries(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(cause => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      client.release(rollbackError);
    }
  }

  return {
    queries: createQueries(pool),
    runSnapshot: work =>
      runInTransaction('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work),
    runTransaction: work =>
      runInTransaction('BEGIN ISOLATION LEVEL READ COMMITTED', work),
    async subscribeToNotifications(subscriber) {
      listeners.push(await startListener(config, subscriber, logger));
    },
    async closeRepository() {
      await Promise.all(listeners.map(listener => listener.stopListener()));
      await pool.end();
    },
  };
}
