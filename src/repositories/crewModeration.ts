import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import type {CrewReport, PublishedPost, ReportReason} from 'features/crews';

import {parsePostRow, type PostRow} from './crewPostQueries';
import {insertPost} from './crewPosts';

/** `name` is the one shown when the author was blocked. */
export type Block = {authorRef: string; name: string};

export function listBlocks(database: SqlExecutor): Promise<Block[]> {
  return database.executeSql<Block>(
    'SELECT author_ref AS authorRef, name FROM crew_blocks ORDER BY created_at',
  );
}

export async function insertBlock(
  database: SqlExecutor,
  {authorRef, name}: Block,
  createdAt: number,
): Promise<void> {
  await database.executeSql(
    'INSERT OR IGNORE INTO crew_blocks VALUES (?, ?, ?)',
    [authorRef, name, createdAt],
  );
}

export async function deleteBlock(
  database: SqlExecutor,
  authorRef: string,
): Promise<void> {
  await database.executeSql('DELETE FROM crew_blocks WHERE author_ref = ?', [
    authorRef,
  ]);
}

export async function markPostHidden(
  database: SqlExecutor,
  {crewId, id}: PublishedPost,
): Promise<void> {
  await database.executeSql(
    "UPDATE crew_posts SET visibility = 'hidden' WHERE crew_id = ? AND id = ? AND visibility = 'visible'",
    [crewId, id],
  );
}

export async function markHiddenPostsVisible(
  database: SqlExecutor,
): Promise<void> {
  await database.executeSql(
    "UPDATE crew_posts SET visibility = 'visible' WHERE visibility = 'hidden'",
  );
}

export async function countHiddenPosts(database: SqlExecutor): Promise<number> {
  const [{hiddenCount}] = await database.executeSql<{hiddenCount: number}>(
    "SELECT count(*) AS hiddenCount FROM crew_posts WHERE visibility = 'hidden'",
  );
  return hiddenCount;
}

export async function saveOwnReport(
  database: SqlExecutor,
  {crewId, id}: PublishedPost,
  reason: ReportReason,
  reportedAt: number,
): Promise<void> {
  await database.executeSql(
    'UPDATE crew_posts SET report_reason = ?, reported_at = ? WHERE crew_id = ? AND id = ?',
    [reason, reportedAt, crewId, id],
  );
}

export async function replaceReports(
  transaction: Transaction,
  crewId: string,
  reports: CrewReport[],
): Promise<void> {
  await transaction.executeSql('DELETE FROM crew_reports WHERE crew_id = ?', [
    crewId,
  ]);
  for (const {clientId, post, reason, createdAt} of reports) {
    await insertPost(transaction, post);
    await transaction.executeSql(
      'INSERT OR IGNORE INTO crew_reports SELECT id, ?, ?, ?, ? FROM crews WHERE id = ?',
      [clientId, post.id, reason, createdAt, crewId],
    );
  }
}

/** Oldest first. The owner also sees reports of posts that they hid or blocked. */
export async function listReports(
  database: SqlExecutor,
  crewId: string,
): Promise<CrewReport[]> {
  const rows = await database.executeSql<
    PostRow & {report_id: string; reason: ReportReason; received_at: number}
  >(
    `SELECT post.*, report.client_id AS report_id, reason, report.created_at AS received_at
     FROM crew_reports report
     CROSS JOIN crew_posts post ON post.crew_id = report.crew_id AND post.id = post_id
     WHERE report.crew_id = ? AND visibility != 'deleted' ORDER BY received_at`,
    [crewId],
  );
  return rows.map(row => ({
    clientId: row.report_id,
    reason: row.reason,
    createdAt: row.received_at,
    post: parsePostRow(row),
  }));
}
