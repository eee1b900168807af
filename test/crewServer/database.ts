import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {Client} from 'pg';

/** The defaults of Linux packages, then those of Homebrew and Postgres.app. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

type TestDatabase = {url: string; dropDatabase(): Promise<void>};

function getAdminUrl(): string {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(path.join(directory, '.s.PGSQL.5432')),
  );
  const user = encodeURIComponent(userInfo().username);
  const query = socketDirectory ? `?host=${socketDirectory}` : '';
  return `postgresql://${user}@localhost/postgres${query}`;
}

export async function queryDatabase<Row>(
  url: string,
  sql: string,
): Promise<Row[]> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at `DATABASE_URL`, or on the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminUrl = getAdminUrl();
  const name = `rallycall_test_${randomBytes(6).toString('hex')}`;
  await queryDatabase(adminUrl, `CREATE DATABASE ${name}`).catch(cause => {
    const error = new Error(
      `Cannot create a test database (${
        cause.message || cause.code
      }): start PostgreSQL, or set DATABASE_URL to a role with CREATEDB.`,
    );
    throw Object.assign(error, {stack: error.message});
  });
  return {
    url: adminUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    async dropDatabase() {
      await queryDatabase(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

/** Uses the command line, because node-pg-migrate is an ES module that Jest cannot load. */
export async function migrateTestDatabase({url}: TestDatabase): Promise<void> {
  const backendDirectory = path.join(__dirname, '..', '..', 'backend');
  await promisify(execFile)(
    process.execPath,
    ['../node_modules/node-pg-migrate/bin/node-pg-migrate.js', 'up'],
    {cwd: backendDirectory, env: {...process.env, DATABASE_URL: url}},
  );
}
