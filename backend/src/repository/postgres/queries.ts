import type {Pool, PoolClient} from 'pg';

import type {CrewQueries, CrewRecord} from '../types';
import {NOTIFICATION_CHANNEL} from './listener';

const CREW_COLUMNS = `id, owner_ref AS "ownerRef", profile, photo_ref AS "photoRef",
  invite_token_hash AS "inviteTokenHash", encrypted_invite_token AS "encryptedInviteToken",
  last_sequence AS "lastSequence", storage_bytes AS "storageBytes", created_at AS "createdAt"`;
const POST_COLUMNS = `crew_id AS "crewId", id, author_ref AS "authorRef", client_id AS "clientId",
  ciphertext, asset_ref AS "assetRef", created_at AS "createdAt"`;
const MEDIA_COLUMNS = `crew_id AS "crewId", id, author_ref AS "authorRef", byte_count AS "byteCount",
  is_attached AS "isAttached", created_at AS "createdAt"`;
const REPORT_COLUMNS = `crew_id AS "crewId", client_id AS "clientId", post_id AS "postId",
  reporter_ref AS "reporterRef", ciphertext, created_at AS "createdAt"`;

function getCrewValues(crew: CrewRecord): unknown[] {
  return [
    crew.id,
    crew.ownerRef,
    crew.profile,
    crew.photoRef,
    crew.inviteTokenHash,
    crew.encryptedInviteToken,
    crew.lastSequence,
    crew.storageBytes,
    crew.createdAt,
  ];
}

export function createQueries(client: Pool | PoolClient): CrewQueries {
  async function queryRows<Row>(
    sql: string,
    values: unknown[],
  ): Promise<Row[]> {
    return (await client.query(sql, values)).rows;
  }
  async function queryRow<Row>(
    sql: string,
    values: unknown[],
  ): Promise<Row | undefined> {
    return (await queryRows<Row>(sql, values))[0];
  }
  async function executeSql(sql: string, values: unknown[]): Promise<void> {
    await client.query(sql, values);
  }

  return {
    async findTokenHash(authorRef) {
      const row = await queryRow<{token_hash: string}>(
        'SELECT token_hash FROM authors WHERE author_ref = $1',
        [authorRef],
      );
      return row?.token_hash;
    },
    async registerAuthor(authorRef, tokenHash) {
      const [row] = await queryRows<{token_hash: string}>(
        `INSERT INTO authors VALUES ($1, $2)
         ON CONFLICT (author_ref) DO UPDATE SET token_hash = authors.token_hash
         RETURNING token_hash`,
        [authorRef, tokenHash],
      );
      return row.token_hash;
    },

    findCrew: crewId =>
      queryRow(`SELECT ${CREW_COLUMNS} FROM crews WHERE id = $1`, [crewId]),
    lockCrew: crewId =>
      queryRow(`SELECT ${CREW_COLUMNS} FROM crews WHERE id = $1 FOR UPDATE`, [
        crewId,
      ]),
    async insertCrew(crew) {
      const {rowCount} = await client.query(
        'INSERT INTO crews VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING',
        getCrewValues(crew),
      );
      return rowCount === 1;
    },
    updateCrew: crew =>
      executeSql(
        `UPDATE crews SET (owner_ref, profile, photo_ref, invite_token_hash, encrypted_invite_token,
           last_sequence, storage_bytes, created_at) = ($2, $3, $4, $5, $6, $7, $8, $9)
         WHERE id = $1`,
        getCrewValues(crew),
      ),
    deleteCrew: crewId =>
      executeSql('DELETE FROM crews WHERE id = $1', [crewId]),
    async listActiveCrewIds(authorRef) {
      const rows = await queryRows<{crew_id: string}>(
        `SELECT crew_id FROM members WHERE author_ref = $1 AND status = 'active' ORDER BY joined_at`,
        [authorRef],
      );
      return rows.map(row => row.crew_id);
    },
    async sumStorageBytes() {
      const [row] = await queryRows<{total: number}>(
        'SELECT coalesce(sum(storage_bytes), 0)::bigint AS total FROM crews',
        [],
      );
      return row.total;
    },

    listMembers: crewId =>
      queryRows(
        `SELECT author_ref AS "authorRef", status, profile, joined_at AS "joinedAt"
         FROM members WHERE crew_id = $1 ORDER BY joined_at`,
        [crewId],
      ),
    listMemberStatuses: crewId =>
      queryRows(
        'SELECT author_ref AS "authorRef", status FROM members WHERE crew_id = $1',
        [crewId],
      ),
    saveMember: (crewId, {authorRef, status, profile, joinedAt}) =>
      executeSql(
        `INSERT INTO members VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (crew_id, author_ref) DO UPDATE SET (status, profile, joined_at) = ($3, $4, $5)`,
        [crewId, authorRef, status, profile, joinedAt],
      ),

    findPost: (crewId, id) =>
      queryRow(
        `SELECT ${POST_COLUMNS}, sequence FROM posts WHERE crew_id = $1 AND id = $2`,
        [crewId, id],
      ),
    findPostByClientId: (crewId, authorRef, clientId) =>
      queryRow(
        `SELECT ${POST_COLUMNS}, sequence FROM posts
         WHERE crew_id = $1 AND author_ref = $2 AND client_id = $3`,
        [crewId, authorRef, clientId],
      ),
    savePost: post =>
      executeSql(
        `INSERT INTO posts VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (crew_id, id) DO UPDATE SET (sequence, ciphertext, asset_ref) = ($3, $6, $7)`,
        [
          post.crewId,
          post.id,
          post.sequence,
          post.authorRef,
          post.clientId,
          post.ciphertext,
          post.assetRef,
          post.createdAt,
        ],
      ),
    listPosts: (crewId, beforeId, limit) =>
      queryRows(
        `SELECT ${POST_COLUMNS} FROM posts
         WHERE crew_id = $1 AND id < $2 AND ciphertext IS NOT NULL ORDER BY id DESC LIMIT $3`,
        [crewId, beforeId, limit],
      ),
    listChangedPosts: (crewId, afterSequence, limit) =>
      queryRows(
        `SELECT ${POST_COLUMNS}, sequence FROM posts
         WHERE crew_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`,
        [crewId, afterSequence, limit],
      ),

    findMedia: (crewId, id) =>
      queryRow(
        `SELECT ${MEDIA_COLUMNS} FROM media WHERE crew_id = $1 AND id = $2`,
        [crewId, id],
      ),
    saveMedia: ({crewId, id, authorRef, byteCount, isAttached, createdAt}) =>
      executeSql(
        `INSERT INTO media VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (crew_id, id) DO UPDATE SET is_attached = $5`,
        [crewId, id, authorRef, byteCount, isAttached, createdAt],
      ),
    deleteMedia: (crewId, id) =>
      executeSql('DELETE FROM media WHERE crew_id = $1 AND id = $2', [
        crewId,
        id,
      ]),
    listUnattachedMedia: (createdBefore, limit) =>
      queryRows(
        `SELECT ${MEDIA_COLUMNS} FROM media WHERE NOT is_attached AND created_at < $1 LIMIT $2`,
        [createdBefore, limit],
      ),

    findReport: (crewId, clientId) =>
      queryRow(
        `SELECT ${REPORT_COLUMNS} FROM reports WHERE crew_id = $1 AND client_id = $2`,
        [crewId, clientId],
      ),
    async insertReport({
      crewId,
      clientId,
      postId,
      reporterRef,
      ciphertext,
      createdAt,
    }) {
      const {rowCount} = await client.query(
        'INSERT INTO reports VALUES ($1, $2, $3, $4, $5, false, $6) ON CONFLICT DO NOTHING',
        [crewId, clientId, postId, reporterRef, ciphertext, createdAt],
      );
      return rowCount === 1;
    },
    listOpenReports: (crewId, limit) =>
      queryRows(
        `SELECT ${REPORT_COLUMNS} FROM reports
         WHERE crew_id = $1 AND NOT is_dismissed ORDER BY created_at LIMIT $2`,
        [crewId, limit],
      ),
    dismissReport: (crewId, clientId) =>
      executeSql(
        'UPDATE reports SET is_dismissed = true WHERE crew_id = $1 AND client_id = $2',
        [crewId, clientId],
      ),
    deleteReports: (crewId, postId) =>
      queryRows(
        `DELETE FROM reports WHERE crew_id = $1 AND post_id = $2 RETURNING ${REPORT_COLUMNS}`,
        [crewId, postId],
      ),

    publishNotification: notification =>
      executeSql('SELECT pg_notify($1, $2)', [
        NOTIFICATION_CHANNEL,
        JSON.stringify(notification),
      ]),
  };
}
