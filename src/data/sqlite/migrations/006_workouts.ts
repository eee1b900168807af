import type {Migration} from '../migrate';

export const workoutsMigration: Migration = [
  // Local to this phone: one row per match that it or its watch scored. No health values.
  `CREATE TABLE workouts (
    match_id TEXT PRIMARY KEY,
    writer TEXT NOT NULL,
    status TEXT NOT NULL,
    saved_ended_at INTEGER -- The end time that the phone last wrote to the health store.
  ) WITHOUT ROWID`,
  // INSERT OR REPLACE on matches does not fire this trigger.
  `CREATE TRIGGER delete_match_workout AFTER DELETE ON matches BEGIN
    DELETE FROM workouts WHERE match_id = OLD.id;
  END`,
];
