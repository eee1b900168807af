export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs exactly one statement and resolves with its rows. */
  execute(sql: string, parameters: SqlValue[]): Promise<object[]>;
  close(): Promise<void>;
};

export type DatabaseName = 'records' | 'health';

export type DatabaseFiles = {
  /** Creates the file when it does not exist. */
  openConnection(name: DatabaseName): Promise<SqlConnection>;
};
