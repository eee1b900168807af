import {Mutex} from 'async-mutex';

import type {SqlConnection, SqlValue} from 'services/database';

export type SqlExecutor = {
  /** Runs one statement. `Row` states the shape of the selected columns. */
  executeSql<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
};

/** Functions that must be atomic take this type, so a plain `Database` is rejected. */
export type Transaction = SqlExecutor & {isTransaction: true};

export type Database = SqlExecutor & {
  /** `work` must use `transaction` only: a call on the database would wait for it forever. */
  runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  closeDatabase(): Promise<void>;
};

/** Runs statements and transactions in call order, so none joins another's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const queue = new Mutex();
  const transaction: Transaction = {
    isTransaction: true,
    executeSql: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.execute(sql, parameters) as Promise<Row[]>,
  };

  async function runAtomically<Result>(
    work: (openTransaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    await transaction.executeSql('BEGIN IMMEDIATE');
    try {
      const result = await work(transaction);
      await transaction.executeSql('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
      await transaction.executeSql('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    executeSql: (sql, parameters) =>
      queue.runExclusive(() => transaction.executeSql(sql, parameters)),
    runTransaction: work => queue.runExclusive(() => runAtomically(work)),
    closeDatabase: () => queue.runExclusive(() => connection.close()),
  };
}
