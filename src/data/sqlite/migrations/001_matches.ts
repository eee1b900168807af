import type {Migration} from '../migrate';

// References between records have no foreign keys: sync can deliver them in any order.
export const matchesMigration: Migration = [
  `CREATE TABLE record_revisions (
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    device_id TEXT, -- The author of the revision; NULL for a local change that is not uploaded.
    is_deleted INTEGER NOT NULL,
    PRIMARY KEY (record_type, record_id)
  ) WITHOUT ROWID`,
  `CREATE TABLE players (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    is_removed INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  "INSERT INTO players VALUES ('me', '', 0, 0)",
  `CREATE TABLE courts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    latitude REAL,
    longitude REAL
  )`,
  `CREATE TABLE matches (
    id TEXT PRIMARY KEY,
    sport TEXT NOT NULL,
    setup_json TEXT NOT NULL,
    court_id TEXT,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    status TEXT NOT NULL,
    source TEXT NOT NULL,
    writer TEXT NOT NULL,
    winner TEXT, -- Derived from the log, like sets_json.
    sets_json TEXT NOT NULL
  )`,
  'CREATE INDEX matches_by_start ON matches (started_at, id)',
  'CREATE INDEX matches_by_sport ON matches (sport, started_at, id)',
  'CREATE INDEX matches_by_status ON matches (status, sport, winner)',
  `CREATE TABLE match_logs (
    match_id TEXT PRIMARY KEY,
    actions_json TEXT NOT NULL
  )`,
  // An index of setup_json by player. Placeholders have no row.
  `CREATE TABLE match_players (
    match_id TEXT NOT NULL,
    player_id TEXT NOT NULL,
    team TEXT NOT NULL,
    PRIMARY KEY (match_id, player_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX match_players_by_player ON match_players (player_id, team)',
  `CREATE TABLE match_shots (
    match_id TEXT PRIMARY KEY,
    top_smash_kmh REAL,
    shots_json TEXT NOT NULL
  )`,
];
