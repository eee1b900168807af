import type {Migration} from '../migrate';

export const syncMigration: Migration = [
  'CREATE INDEX unclaimed_revisions ON record_revisions (device_id) WHERE device_id IS NULL',
  `CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    state_json TEXT NOT NULL
  )`,
  // The cloud files that this device has written or fully merged.
  `CREATE TABLE sync_files (
    name TEXT PRIMARY KEY,
    byte_count INTEGER NOT NULL,
    entry_count INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE sync_copies (
    entry_type TEXT NOT NULL,
    entry_id TEXT NOT NULL,
    file_name TEXT, -- The cloud file with the record's current version; NULL until one has it.
    PRIMARY KEY (entry_type, entry_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX sync_copies_by_file ON sync_copies (file_name)',
];
