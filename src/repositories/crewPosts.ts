import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import type {PublishedPost} from 'features/crews';

import {updateTotals} from './crewTotals';

export type PostChange = {sequence: number} & (
  | {type: 'post.new'; post: PublishedPost}
  | {type: 'post.hide'; postId: number}
);

/** Ignores a post that is already stored or deleted, and one whose crew is gone. */
export async function insertPost(
  transaction: Transaction,
  post: PublishedPost,
): Promise<void> {
  const insertedRows = await transaction.executeSql(
    `INSERT OR IGNORE INTO crew_posts
       (crew_id, id, client_id, author_ref, kind, content_json, media_id, created_at)
     SELECT id, ?, ?, ?, ?, ?, ?, ? FROM crews WHERE id = ? AND status != 'deleted'
     RETURNING id`,
    [
      post.id,
      post.clientId,
      post.authorRef,
      post.content?.kind ?? null,
      post.content && JSON.stringify(post.content),
      post.mediaId,
      post.createdAt,
      post.crewId,
    ],
  );
  if (insertedRows.length > 0 && post.content?.kind === 'result') {
    await updateTotals(transaction, post.crewId, post.id, 'insert');
  }
}

export async function deletePostRows(
  transaction: Transaction,
  crewId: string,
  postId: number,
): Promise<void> {
  await updateTotals(transaction, crewId, postId, 'delete');
  await transaction.executeSql(
    `DELETE FROM crew_media WHERE (crew_id, media_id) IN
       (SELECT crew_id, media_id FROM crew_posts WHERE crew_id = ? AND id = ?)`,
    [crewId, postId],
  );
  await transaction.executeSql(
    'DELETE FROM crew_reports WHERE crew_id = ? AND post_id = ?',
    [crewId, postId],
  );
  await transaction.executeSql(
    `INSERT OR REPLACE INTO crew_posts (crew_id, id, visibility)
     SELECT id, ?, 'deleted' FROM crews WHERE id = ?`,
    [postId, crewId],
  );
}

/** Applying a change twice has no effect, and the cursor never moves back. */
export async function applyPostChanges(
  transaction: Transaction,
  crewId: string,
  changes: PostChange[],
  cursor: number,
): Promise<void> {
  for (const change of changes) {
    await (change.type === 'post.new'
      ? insertPost(transaction, change.post)
      : deletePostRows(transaction, crewId, change.postId));
  }
  await transaction.executeSql(
    'UPDATE crews SET cursor = max(cursor, ?) WHERE id = ?',
    [cursor, crewId],
  );
}

export async function saveHistoryPage(
  transaction: Transaction,
  crewId: string,
  posts: PublishedPost[],
  historyCursor: number | null,
): Promise<void> {
  for (const post of posts) {
    await insertPost(transaction, post);
  }
  await transaction.executeSql(
    'UPDATE crews SET history_cursor = min(history_cursor, ?) WHERE id = ?',
    [historyCursor, crewId],
  );
}

export async function markPostsRead(
  database: SqlExecutor,
  crewId: string,
): Promise<void> {
  await database.executeSql(
    `UPDATE crews SET read_post_id = max(read_post_id,
       coalesce((SELECT max(id) FROM crew_posts WHERE crew_id = crews.id), 0))
     WHERE id = ?`,
    [crewId],
  );
}

/** Resolves with the photo as base64, or null when it is not on this device. */
export async function getMedia(
  database: SqlExecutor,
  crewId: string,
  mediaId: string,
): Promise<string | null> {
  const [row] = await database.executeSql<{base64: string}>(
    'SELECT base64 FROM crew_media WHERE crew_id = ? AND media_id = ?',
    [crewId, mediaId],
  );
  return row?.base64 ?? null;
}

export async function saveMedia(
  database: SqlExecutor,
  crewId: string,
  mediaId: string,
  base64: string,
): Promise<void> {
  await database.executeSql(
    'INSERT OR REPLACE INTO crew_media SELECT id, ?, ? FROM crews WHERE id = ?',
    [mediaId, base64, crewId],
  );
}

export async function deleteMedia(
  database: SqlExecutor,
  crewId: string,
  mediaId: string,
): Promise<void> {
  await database.executeSql(
    'DELETE FROM crew_media WHERE crew_id = ? AND media_id = ?',
    [crewId, mediaId],
  );
}
