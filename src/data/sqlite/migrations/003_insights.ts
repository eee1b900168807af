import type {Migration} from '../migrate';

export const insightsMigration: Migration = [
  // One row per ended match, derived from its log and never synced. Counts are team A's.
  `CREATE TABLE match_statistics (
    match_id TEXT PRIMARY KEY,
    sport TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    duration_ms INTEGER, -- NULL for a result that was entered afterwards.
    winner TEXT,
    is_comeback INTEGER NOT NULL,
    best_run INTEGER NOT NULL,
    points_won INTEGER NOT NULL,
    points_total INTEGER NOT NULL,
    serve_won INTEGER NOT NULL,
    serve_total INTEGER NOT NULL,
    pressure_won INTEGER NOT NULL,
    pressure_total INTEGER NOT NULL,
    recovery_won INTEGER NOT NULL,
    recovery_total INTEGER NOT NULL,
    break_points_won INTEGER NOT NULL,
    deciding_points_won INTEGER NOT NULL,
    coach_focus TEXT -- NULL below the coach's minimum sample.
  )`,
  'CREATE INDEX match_statistics_by_sport ON match_statistics (sport, started_at, winner)',
  'CREATE INDEX match_statistics_by_focus ON match_statistics (sport, coach_focus, started_at)',
];
