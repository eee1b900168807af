import type {SqlExecutor} from 'data/sqlite/database';
import {
  BADGE_KEYS,
  BADGE_TARGETS,
  evaluateBadge,
  findWinStreak,
  type Badge,
  type BadgeContribution,
  type BadgeKey,
} from 'features/badges';
import {MY_PLAYER_ID} from 'features/players';

// Each query selects `BadgeContribution` rows, oldest first, from ended matches or
// finished events. Parameter ?1 is the badge's target, which bounds the row count.

const FROM_DECIDED_MATCHES = `FROM matches INDEXED BY matches_with_winner WHERE winner IS NOT NULL`;

function selectMatches(fromClause: string): string {
  return `SELECT 1 AS amount, started_at AS playedAt, id AS matchId ${fromClause}
    ORDER BY started_at, id LIMIT ?1`;
}

/** The first match of each distinct value of `column`. */
function selectFirstMatches(column: string, fromClause: string): string {
  return `SELECT 1 AS amount, min(started_at) AS playedAt, id AS matchId ${fromClause}
    GROUP BY ${column} ORDER BY playedAt LIMIT ?1`;
}

function selectStatisticTotal(column: string): string {
  return `SELECT ${column} AS amount, started_at AS playedAt, match_id AS matchId
    FROM match_statistics WHERE ${column} > 0 ORDER BY started_at LIMIT ?1`;
}

/** The first match that reaches the target, or else the one that comes closest. */
function selectBestMatch(amount: string, fromClause: string): string {
  return `SELECT ${amount} AS amount, started_at AS playedAt, match_id AS matchId ${fromClause}
    ORDER BY min(amount, ?1) DESC, started_at LIMIT 1`;
}

function selectEventWins(type: 'americano' | 'mexicano'): string {
  return `SELECT 1 AS amount, created_at AS playedAt, NULL AS matchId
    FROM event_standings JOIN events ON events.id = event_id
    WHERE player_id = '${MY_PLAYER_ID}' AND rank = 1 AND points > 0 AND type = '${type}'
    ORDER BY created_at LIMIT ?1`;
}

const CONTRIBUTION_QUERIES: Record<Exclude<BadgeKey, 'onFire'>, string> = {
  firstWin: selectMatches(`${FROM_DECIDED_MATCHES} AND winner = 'A'`),
  // The last set of an unfinished match can be incomplete, so team A must have reached the set's target.
  bagel: selectMatches(
    `FROM matches INDEXED BY matches_with_nil
     WHERE sets_json LIKE '%"B":0%' AND status != 'live' AND EXISTS (
       SELECT 1 FROM json_each(sets_json)
       WHERE value ->> '$.score.B' = 0 AND value ->> '$.isSuperTiebreak' IS NOT 1
         AND value ->> '$.score.A' >= coalesce(setup_json ->> '$.rules.tiebreakAt', setup_json ->> '$.rules.gameTo'))`,
  ),
  comeback: selectStatisticTotal('is_comeback'),
  rocket: selectBestMatch(
    'CAST(top_smash_kmh AS INTEGER)',
    `FROM match_shots JOIN matches INDEXED BY matches_by_id_with_result ON id = match_id
     WHERE top_smash_kmh > 0 AND status != 'live'`,
  ),
  americanoChampion: selectEventWins('americano'),
  mexicanoChampion: selectEventWins('mexicano'),
  lightning: selectBestMatch('best_run', 'FROM match_statistics'),
  iceCold: selectStatisticTotal('deciding_points_won'),
  breaker: selectStatisticTotal('break_points_won'),
  marathon: selectBestMatch('points_total', 'FROM match_statistics'),
  allRounder: selectFirstMatches(
    'sport',
    `${FROM_DECIDED_MATCHES} AND winner = 'A'`,
  ),
  explorer: selectFirstMatches(
    'court_id',
    "FROM matches WHERE court_id IS NOT NULL AND status != 'live'",
  ),
  mixer: selectFirstMatches(
    'player_id',
    `FROM match_players JOIN matches INDEXED BY matches_by_id_with_result ON id = match_id
     WHERE team = 'A' AND player_id != '${MY_PLAYER_ID}' AND status != 'live'`,
  ),
  regular: selectMatches(FROM_DECIDED_MATCHES),
  centurion: selectMatches(`${FROM_DECIDED_MATCHES} AND winner = 'A'`),
};

async function listStreakContributions(
  database: SqlExecutor,
): Promise<BadgeContribution[]> {
  const [{winners}] = await database.executeSql<{winners: string | null}>(
    `SELECT group_concat(winner, '') AS winners
     FROM (SELECT winner ${FROM_DECIDED_MATCHES} ORDER BY started_at, id)`,
  );
  const {length, endIndex} = findWinStreak(winners ?? '', BADGE_TARGETS.onFire);
  return database.executeSql<BadgeContribution>(
    `SELECT ? AS amount, started_at AS playedAt, id AS matchId ${FROM_DECIDED_MATCHES}
     ORDER BY started_at, id LIMIT 1 OFFSET ?`,
    [length, endIndex],
  );
}

/** Derives every badge from the stored records. No badge is stored. */
export function listBadges(database: SqlExecutor): Promise<Badge[]> {
  return Promise.all(
    BADGE_KEYS.map(async key =>
      evaluateBadge(
        key,
        key === 'onFire'
          ? await listStreakContributions(database)
          : await database.executeSql<BadgeContribution>(
              CONTRIBUTION_QUERIES[key],
              [BADGE_TARGETS[key]],
            ),
      ),
    ),
  );
}
