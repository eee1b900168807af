import type {Migration} from '../migrate';

export const peopleMigration: Migration = [
  // These two cover the joins of People and the Courts Map, which then read no row of `matches`.
  'CREATE INDEX matches_by_id_with_result ON matches (id, status, winner, started_at)',
  'CREATE INDEX matches_by_court ON matches (court_id, started_at, id, status, winner)',
  // Covers the badges that count wins.
  'CREATE INDEX matches_with_winner ON matches (started_at, id, winner, sport) WHERE winner IS NOT NULL',
  // The candidates for the Bagel badge: team B has a score of 0 in some set.
  `CREATE INDEX matches_with_nil ON matches (started_at) WHERE sets_json LIKE '%"B":0%'`,
  'CREATE INDEX match_shots_by_speed ON match_shots (top_smash_kmh, match_id)',
];
