import type {Migration} from '../migrate';

export const measurementsMigration: Migration = [
  `CREATE TABLE match_health (
    match_id TEXT PRIMARY KEY,
    calories REAL,
    step_count INTEGER,
    distance_meters REAL,
    heart_rate_json TEXT NOT NULL
  )`,
];
