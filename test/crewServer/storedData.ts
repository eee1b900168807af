import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import {queryDatabase} from './database';

/** Returns every row of every table, as text. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const tables = await queryDatabase<{tablename: string}>(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rows = await queryDatabase<{content: string}>(
    databaseUrl,
    tables
      .map(
        ({tablename}) =>
          `SELECT ${tablename}::text AS content FROM ${tablename}`,
      )
      .join(' UNION ALL '),
  );
  return rows.map(row => row.content).join('\n');
}

/** Returns the name and the bytes of every file, with one character per byte. */
export async function dumpMediaDirectory(directory: string): Promise<string> {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  const contents = entries
    .filter(entry => entry.isFile())
    .map(
      async ({parentPath, name}) =>
        name + (await readFile(path.join(parentPath, name), 'latin1')),
    );
  return (await Promise.all(contents)).join('\n');
}
