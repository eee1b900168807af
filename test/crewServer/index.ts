import {createPostgresRepository} from '../../backend/src/repository/postgres';
import {createTestDatabase, migrateTestDatabase} from './database';
import {
  startLoopbackServer,
  type LoopbackServerOptions,
  type TestCrewServer,
} from './loopbackServer';
import {createMemoryRepository} from './memoryRepository';

export type {TestCrewServer};

/** Starts the stand-in: the product's server on an in-memory repository. */
export function startMemoryCrewServer(
  options: LoopbackServerOptions = {},
): Promise<TestCrewServer> {
  return startLoopbackServer(createMemoryRepository, options);
}

/** Starts the product's server on a new PostgreSQL database, which `closeServer` drops. */
export async function startPostgresCrewServer(
  options: LoopbackServerOptions = {},
): Promise<TestCrewServer & {databaseUrl: string}> {
  const database = await createTestDatabase();
  await migrateTestDatabase(database);
  const server = await startLoopbackServer(
    logger => createPostgresRepository(database.url, logger),
    options,
  );
  return {
    ...server,
    databaseUrl: database.url,
    async closeServer() {
      await server.closeServer();
      await database.dropDatabase();
    },
  };
}
