import initSqlJs, {type Database, type SqlJsStatic} from 'sql.js';

import type {DatabaseName, SqlConnection} from 'services/database';

import {executeSqlJs} from './executeSqlJs';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Real SQLite in memory. A file outlives its connections, as on a disk. */
export function createFakeDatabaseFiles(
  initialContents: Partial<Record<DatabaseName, Uint8Array>> = {},
) {
  const files = new Map<DatabaseName, Database>();
  const databaseFiles = {
    isDiskFull: false,
    exportFile: (name: DatabaseName) => files.get(name)?.export(),
    async openConnection(name: DatabaseName): Promise<SqlConnection> {
      sqlJs ??= initSqlJs();
      const {Database: SqlJsDatabase} = await sqlJs;
      const file = files.get(name) ?? new SqlJsDatabase(initialContents[name]);
      files.set(name, file);
      return {
        async execute(sql, parameters) {
          if (databaseFiles.isDiskFull && /^(INSERT|UPDATE|DELETE)/.test(sql)) {
            throw new Error('database or disk is full');
          }
          return executeSqlJs(file, sql, parameters);
        },
        close: async () => undefined,
      };
    },
  };
  return databaseFiles;
}
