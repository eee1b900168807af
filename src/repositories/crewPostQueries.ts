import type {SqlExecutor} from 'data/sqlite/database';
import type {PublishedPost} from 'features/crews';

export type PostRow = {
  crew_id: string;
  id: number;
  client_id: string;
  author_ref: string;
  content_json: string | null;
  media_id: string | null;
  created_at: number;
  report_reason: string | null;
};

/** Counting stops here; the badge shows "99+". */
const MAX_UNREAD_COUNT = 100;

const IS_SHOWN = `visibility = 'visible'
  AND author_ref NOT IN (SELECT author_ref FROM crew_blocks)`;

export function parsePostRow(row: PostRow): PublishedPost {
  return {
    crewId: row.crew_id,
    id: row.id,
    clientId: row.client_id,
    authorRef: row.author_ref,
    content: row.content_json && JSON.parse(row.content_json),
    mediaId: row.media_id,
    createdAt: row.created_at,
    isReported: row.report_reason !== null,
  };
}

/** Newest first, without hidden posts and those of blocked authors. */
export async function listPosts(
  database: SqlExecutor,
  crewId: string,
  {beforeId, limit}: {beforeId?: number | null; limit: number},
): Promise<PublishedPost[]> {
  const rows = await database.executeSql<PostRow>(
    `SELECT * FROM crew_posts WHERE crew_id = ? AND id < ? AND ${IS_SHOWN}
     ORDER BY id DESC LIMIT ?`,
    [crewId, beforeId ?? Number.MAX_SAFE_INTEGER, limit],
  );
  return rows.map(parsePostRow);
}

export async function countUnreadPosts(
  database: SqlExecutor,
  crewId: string,
): Promise<number> {
  const [{unreadCount}] = await database.executeSql<{unreadCount: number}>(
    `SELECT count(*) AS unreadCount FROM (
       SELECT 1 FROM crews JOIN crew_posts ON crew_id = crews.id AND crew_posts.id > read_post_id
       WHERE crews.id = ? AND author_ref != my_ref AND ${IS_SHOWN} LIMIT ?)`,
    [crewId, MAX_UNREAD_COUNT],
  );
  return unreadCount;
}
