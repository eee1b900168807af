import path from 'node:path';

import {startMemoryCrewServer} from 'test/crewServer';
import {startLoopbackServer} from 'test/crewServer/loopbackServer';

import {createPostgresRepository} from '../../backend/src/repository/postgres';
import {migrateDatabase} from '../../backend/src/repository/postgres/migrate';

const DEFAULT_MEDIA_DIRECTORY = path.join(
  __dirname,
  '../../.output/crew-media',
);

export type DevCrewServer = {
  url: string;
  /** Says which server runs, for the terminal. */
  description: string;
  closeServer(): Promise<void>;
};

/** Starts the real server when `DATABASE_URL` is set, and the stand-in otherwise. Port 0 picks a free one. */
export async function startDevCrewServer({
  port,
}: {
  port: number;
}): Promise<DevCrewServer> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    const {url, closeServer} = await startMemoryCrewServer({port});
    const description = `${url} (in-memory stand-in; set DATABASE_URL for PostgreSQL)`;
    return {url, description, closeServer};
  }
  await migrateDatabase(databaseUrl);
  const mediaDirectory = path.resolve(
    process.env.MEDIA_DIRECTORY || DEFAULT_MEDIA_DIRECTORY,
  );
  const {url, closeServer} = await startLoopbackServer(
    logger => createPostgresRepository(databaseUrl, logger),
    {port, mediaDirectory},
  );
  const description = `${url} (PostgreSQL at DATABASE_URL, media in ${mediaDirectory})`;
  return {url, description, closeServer};
}
