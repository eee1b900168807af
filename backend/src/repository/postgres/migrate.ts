import {runner} from 'node-pg-migrate';
import path from 'node:path';

/** Instances that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: 5_000,
    },
    dir: path.join(__dirname, '..', '..', '..', 'migrations'),
    migrationsTable: 'pgmigrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  }).catch((cause: NodeJS.ErrnoException) => {
    // A refused connection to several addresses has a code and an empty message.
    throw new Error(
      `Cannot migrate the database at DATABASE_URL (${
        cause.message || cause.code
      })`,
      {cause},
    );
  });
}
