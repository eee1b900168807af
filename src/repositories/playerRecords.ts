import type {SqlExecutor} from 'data/sqlite/database';
import {
  createEmptyRecord,
  type PlayerRecord,
  type Relation,
  type ResultCounts,
  type ResultSource,
} from 'features/people';
import {MY_PLAYER_ID} from 'features/players';

type CountsRow = ResultCounts & {
  playerId: string;
  relation: Relation;
  lastPlayedAt: number;
};

// In both queries, ?1 is the user's id. The user is always in team A of a match.
const COUNT_QUERIES: Record<ResultSource, string> = {
  matches: `
    SELECT player_id AS playerId, iif(team = 'A', 'together', 'against') AS relation,
      count(*) AS playedCount,
      count(*) FILTER (WHERE winner = 'A') AS wonCount,
      count(*) FILTER (WHERE winner = 'B') AS lostCount,
      max(started_at) AS lastPlayedAt
    FROM match_players JOIN matches INDEXED BY matches_by_id_with_result ON id = match_id
    WHERE player_id != ?1 AND status != 'live'
    GROUP BY player_id, team`,
  nightGames: `
    SELECT
      CASE slot.value WHEN 0 THEN partner_id WHEN 1 THEN opponent1_id ELSE opponent2_id END AS playerId,
      iif(slot.value = 0, 'together', 'against') AS relation,
      count(*) AS playedCount,
      count(*) FILTER (WHERE points_for > points_against) AS wonCount,
      count(*) FILTER (WHERE points_for < points_against) AS lostCount,
      max(created_at) AS lastPlayedAt
    FROM event_player_games CROSS JOIN json_each('[0, 1, 2]') AS slot
    WHERE player_id = ?1
    GROUP BY playerId, relation`,
};

/** One record per player in People, the most recently played first. */
export async function listPlayerRecords(
  database: SqlExecutor,
): Promise<PlayerRecord[]> {
  const players = await database.executeSql<{id: string}>(
    'SELECT id FROM players WHERE id != ? AND NOT is_removed ORDER BY name COLLATE NOCASE',
    [MY_PLAYER_ID],
  );
  const records = new Map(players.map(({id}) => [id, createEmptyRecord(id)]));
  for (const source of ['matches', 'nightGames'] as const) {
    const rows = await database.executeSql<CountsRow>(COUNT_QUERIES[source], [
      MY_PLAYER_ID,
    ]);
    for (const {playerId, relation, lastPlayedAt, ...counts} of rows) {
      const record = records.get(playerId);
      if (record) {
        record[relation][source] = counts;
        record.lastPlayedAt = Math.max(record.lastPlayedAt ?? 0, lastPlayedAt);
      }
    }
  }
  return [...records.values()].sort(
    (first, second) => (second.lastPlayedAt ?? 0) - (first.lastPlayedAt ?? 0),
  );
}
