import type {Database} from './database';

/** The statements of one schema version. A released migration never changes. */
export type Migration = readonly string[];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} is newer than supported version ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}

/** Applies each missing migration in its own transaction. Version n is `migrations[n - 1]`. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const [{user_version: storedVersion}] = await database.executeSql<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    await database.runTransaction(async transaction => {
      for (const statement of migrations[index]) {
        await transaction.executeSql(statement);
      }
      await transaction.executeSql(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
