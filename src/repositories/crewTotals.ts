import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import {
  DUPLICATE_WINDOW_MS,
  listCredits,
  sumCredits,
  type MemberTotals,
  type ResultPost,
} from 'features/crews';

type StoredResultPost = ResultPost & {id: number};

/** Must equal the expression of the index `crew_results`. */
const STARTED_AT = "json_extract(content_json, '$.result.startedAt')";

/** In feed order. Hidden and blocked posts are included, so every member sees the same points. */
async function listResultPosts(
  database: SqlExecutor,
  crewId: string,
  fromMs: number,
  toMs: number,
): Promise<StoredResultPost[]> {
  const rows = await database.executeSql<{
    id: number;
    author_ref: string;
    content_json: string;
  }>(
    `SELECT id, author_ref, content_json FROM crew_posts INDEXED BY crew_results
     WHERE crew_id = ? AND kind = 'result' AND ${STARTED_AT} BETWEEN ? AND ?
     ORDER BY id`,
    [crewId, fromMs, toMs],
  );
  return rows.map(row => ({
    id: row.id,
    authorRef: row.author_ref,
    result: JSON.parse(row.content_json).result,
  }));
}

/**
 * Applies to `crew_totals` the difference that a stored post makes: call it after
 * inserting the post, or before deleting it. Other kinds of post make none.
 */
export async function updateTotals(
  transaction: Transaction,
  crewId: string,
  postId: number,
  change: 'insert' | 'delete',
): Promise<void> {
  const [post] = await transaction.executeSql<{startedAt: number}>(
    `SELECT ${STARTED_AT} AS startedAt FROM crew_posts
     WHERE crew_id = ? AND id = ? AND kind = 'result'`,
    [crewId, postId],
  );
  if (!post) {
    return;
  }
  const posts = await listResultPosts(
    transaction,
    crewId,
    post.startedAt - DUPLICATE_WINDOW_MS,
    post.startedAt + DUPLICATE_WINDOW_MS,
  );
  const creditsWith = listCredits(posts);
  const creditsWithout = listCredits(posts.filter(({id}) => id !== postId));
  const differences =
    change === 'insert'
      ? sumCredits(creditsWith, creditsWithout)
      : sumCredits(creditsWithout, creditsWith);
  for (const {authorRef, points, playedCount, wonCount} of differences) {
    await transaction.executeSql(
      `INSERT INTO crew_totals VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET
         points = points + excluded.points,
         played_count = played_count + excluded.played_count,
         won_count = won_count + excluded.won_count`,
      [crewId, authorRef, points, playedCount, wonCount],
    );
  }
}

export function listAllTimeTotals(
  database: SqlExecutor,
  crewId: string,
): Promise<MemberTotals[]> {
  return database.executeSql<MemberTotals>(
    `SELECT author_ref AS authorRef, points, played_count AS playedCount, won_count AS wonCount
     FROM crew_totals WHERE crew_id = ?`,
    [crewId],
  );
}

export async function listTotalsSince(
  database: SqlExecutor,
  crewId: string,
  sinceMs: number,
): Promise<MemberTotals[]> {
  return sumCredits(
    listCredits(
      await listResultPosts(database, crewId, sinceMs, Number.MAX_SAFE_INTEGER),
    ),
  );
}
