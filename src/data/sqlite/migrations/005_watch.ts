import type {Migration} from '../migrate';

// Local to this phone and its watch, so it is not synced.
export const watchMigration: Migration = [
  `CREATE TABLE watch_receipts (
    match_id TEXT PRIMARY KEY,
    revision INTEGER NOT NULL,
    is_closed INTEGER NOT NULL
  ) WITHOUT ROWID`,
];
