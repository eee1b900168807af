import type {DatabaseFiles, DatabaseName} from 'services/database';

import {createDatabase, type Database} from './database';
import {migrateDatabase, type Migration} from './migrate';
import {HEALTH_MIGRATIONS, RECORD_MIGRATIONS} from './migrations';

export type Databases = {
  database: Database;
  /** A separate file, excluded from system backups and from sync. */
  healthDatabase: Database;
};

async function openDatabase(
  files: DatabaseFiles,
  name: DatabaseName,
  migrations: readonly Migration[],
): Promise<Database> {
  const database = createDatabase(await files.openConnection(name));
  try {
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await database.closeDatabase();
    throw error;
  }
}

export async function openDatabases(files: DatabaseFiles): Promise<Databases> {
  const database = await openDatabase(files, 'records', RECORD_MIGRATIONS);
  try {
    const healthDatabase = await openDatabase(
      files,
      'health',
      HEALTH_MIGRATIONS,
    );
    return {database, healthDatabase};
  } catch (error) {
    await database.closeDatabase();
    throw error;
  }
}
