import type {Migration} from '../migrate';

export const crewsMigration: Migration = [
  `CREATE TABLE crews (
    id TEXT PRIMARY KEY,
    crew_key TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'restoring',
    my_ref TEXT NOT NULL DEFAULT '',
    details_json TEXT, -- NULL until the first snapshot, like cursor.
    cursor INTEGER,
    history_cursor INTEGER,
    read_post_id INTEGER
  )`,
  // A deleted post keeps an empty row, so that a page or an ack in flight cannot bring it back.
  `CREATE TABLE crew_posts (
    crew_id TEXT NOT NULL,
    id INTEGER NOT NULL,
    visibility TEXT NOT NULL DEFAULT 'visible', -- Or 'hidden' by the user, or 'deleted'.
    client_id TEXT,
    author_ref TEXT,
    kind TEXT,
    content_json TEXT,
    media_id TEXT,
    created_at INTEGER,
    report_reason TEXT, -- The user's own report.
    reported_at INTEGER,
    PRIMARY KEY (crew_id, id)
  )`,
  `CREATE INDEX crew_results ON crew_posts (crew_id, json_extract(content_json, '$.result.startedAt'))
    WHERE kind = 'result'`,
  "CREATE INDEX crew_hidden_posts ON crew_posts (visibility) WHERE visibility = 'hidden'",
  // The all-time leaderboard, derived from the result posts.
  `CREATE TABLE crew_totals (
    crew_id TEXT NOT NULL,
    author_ref TEXT NOT NULL,
    points INTEGER NOT NULL,
    played_count INTEGER NOT NULL,
    won_count INTEGER NOT NULL,
    PRIMARY KEY (crew_id, author_ref)
  ) WITHOUT ROWID`,
  `CREATE TABLE crew_media (
    crew_id TEXT NOT NULL,
    media_id TEXT NOT NULL,
    base64 TEXT NOT NULL,
    PRIMARY KEY (crew_id, media_id)
  )`,
  // The open reports of the crews that the user owns.
  `CREATE TABLE crew_reports (
    crew_id TEXT NOT NULL,
    client_id TEXT NOT NULL,
    post_id INTEGER NOT NULL,
    reason TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    PRIMARY KEY (crew_id, client_id)
  ) WITHOUT ROWID`,
  `CREATE TABLE crew_player_links (
    crew_id TEXT NOT NULL,
    player_id TEXT NOT NULL,
    author_ref TEXT,
    PRIMARY KEY (crew_id, player_id)
  ) WITHOUT ROWID`,
  `CREATE TABLE crew_blocks (
    author_ref TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) WITHOUT ROWID`,
];
