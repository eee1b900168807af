import type {Migration} from '../migrate';

export const eventsMigration: Migration = [
  `CREATE TABLE events (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sport TEXT NOT NULL,
    type TEXT NOT NULL,
    points_per_game INTEGER NOT NULL,
    status TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    ended_at INTEGER,
    record_json TEXT NOT NULL -- The whole record; the other columns repeat its fields for queries.
  )`,
  'CREATE INDEX events_by_status ON events (status, created_at, id)',
  `CREATE TABLE event_games (
    event_id TEXT NOT NULL,
    round_index INTEGER NOT NULL,
    court_index INTEGER NOT NULL,
    a1_id TEXT NOT NULL,
    a2_id TEXT NOT NULL,
    b1_id TEXT NOT NULL,
    b2_id TEXT NOT NULL,
    score_a INTEGER NOT NULL,
    score_b INTEGER NOT NULL,
    rally_winners_json TEXT NOT NULL,
    PRIMARY KEY (event_id, round_index, court_index)
  ) WITHOUT ROWID`,
  // The final standings of each finished event. They are derived, so they never sync.
  `CREATE TABLE event_standings (
    event_id TEXT NOT NULL,
    player_id TEXT NOT NULL,
    rank INTEGER NOT NULL,
    points INTEGER NOT NULL,
    played_count INTEGER NOT NULL,
    won_count INTEGER NOT NULL,
    PRIMARY KEY (event_id, player_id)
  ) WITHOUT ROWID`,
  'CREATE INDEX event_standings_by_player ON event_standings (player_id, rank)',
  // One row per player and final game of a finished event. Equal points are a draw.
  `CREATE VIEW event_player_games AS
    SELECT player_id, event_id, round_index, court_index, sport, created_at,
      iif(player_id IN (a1_id, a2_id), 'A', 'B') AS team,
      CASE player_id WHEN a1_id THEN a2_id WHEN a2_id THEN a1_id WHEN b1_id THEN b2_id ELSE b1_id END AS partner_id,
      iif(player_id IN (a1_id, a2_id), b1_id, a1_id) AS opponent1_id,
      iif(player_id IN (a1_id, a2_id), b2_id, a2_id) AS opponent2_id,
      iif(player_id IN (a1_id, a2_id), score_a, score_b) AS points_for,
      iif(player_id IN (a1_id, a2_id), score_b, score_a) AS points_against
    FROM event_standings
    JOIN events ON events.id = event_id
    JOIN event_games USING (event_id)
    WHERE player_id IN (a1_id, a2_id, b1_id, b2_id) AND score_a + score_b = points_per_game`,
];
