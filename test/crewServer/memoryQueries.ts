import type {ServerMember} from 'features/crewProtocol';

import type {
  CrewNotification,
  CrewQueries,
  CrewRecord,
  MediaRecord,
  PostRecord,
  ReportRecord,
} from '../../backend/src/repository/types';

/** Arrays and rows are never changed in place, so a shallow copy is a snapshot. */
export type MemoryTables = {
  authors: {authorRef: string; tokenHash: string}[];
  crews: CrewRecord[];
  members: (ServerMember & {crewId: string})[];
  posts: PostRecord[];
  media: MediaRecord[];
  reports: (ReportRecord & {isDismissed: boolean})[];
};

function hasValues<Row extends object>(
  row: Row,
  values: Partial<Row>,
): boolean {
  return (Object.keys(values) as (keyof Row)[]).every(
    column => row[column] === values[column],
  );
}

function selectRows<Row extends object>(
  rows: Row[],
  where: Partial<Row>,
): Row[] {
  return rows.filter(row => hasValues(row, where));
}

function omitRows<Row extends object>(rows: Row[], where: Partial<Row>): Row[] {
  return rows.filter(row => !hasValues(row, where));
}

function upsertRow<Row extends object>(
  rows: Row[],
  key: Partial<Row>,
  row: Row,
): Row[] {
  const index = rows.findIndex(candidate => hasValues(candidate, key));
  const newRows = [...rows];
  newRows[index === -1 ? rows.length : index] = {...row};
  return newRows;
}

export function createMemoryQueries(
  tables: MemoryTables,
  notifications: CrewNotification[],
): CrewQueries {
  const queries: CrewQueries = {
    findTokenHash: async authorRef =>
      selectRows(tables.authors, {authorRef})[0]?.tokenHash,
    async registerAuthor(authorRef, newHash) {
      const tokenHash = (await queries.findTokenHash(authorRef)) ?? newHash;
      tables.authors = upsertRow(
        tables.authors,
        {authorRef},
        {authorRef, tokenHash},
      );
      return tokenHash;
    },

    findCrew: async id => selectRows(tables.crews, {id})[0],
    lockCrew: id => queries.findCrew(id),
    async insertCrew(crew) {
      if (await queries.findCrew(crew.id)) {
        return false;
      }
      await queries.updateCrew(crew);
      return true;
    },
    async updateCrew(crew) {
      tables.crews = upsertRow(tables.crews, {id: crew.id}, crew);
    },
    async deleteCrew(crewId) {
      tables.crews = omitRows(tables.crews, {id: crewId});
      tables.members = omitRows(tables.members, {crewId});
      tables.posts = omitRows(tables.posts, {crewId});
      tables.media = omitRows(tables.media, {crewId});
      tables.reports = omitRows(tables.reports, {crewId});
    },
    listActiveCrewIds: async authorRef =>
      selectRows(tables.members, {authorRef, status: 'active'}).map(
        member => member.crewId,
      ),
    sumStorageBytes: async () =>
      tables.crews.reduce((sum, crew) => sum + crew.storageBytes, 0),

    listMembers: async crewId =>
      selectRows(tables.members, {crewId})
        .map(({authorRef, status, profile, joinedAt}) => ({
          authorRef,
          status,
          profile,
          joinedAt,
        }))
        .sort((first, second) => first.joinedAt - second.joinedAt),
    listMemberStatuses: crewId => queries.listMembers(crewId),
    async saveMember(crewId, member) {
      const key = {crewId, authorRef: member.authorRef};
      tables.members = upsertRow(tables.members, key, {...member, crewId});
    },

    findPost: async (crewId, id) => selectRows(tables.posts, {crewId, id})[0],
    findPostByClientId: async (crewId, authorRef, clientId) =>
      selectRows(tables.posts, {crewId, authorRef, clientId})[0],
    async savePost(post) {
      const key = {crewId: post.crewId, id: post.id};
      tables.posts = upsertRow(tables.posts, key, post);
    },
    listPosts: async (crewId, beforeId, limit) =>
      selectRows(tables.posts, {crewId})
        .flatMap(({id, authorRef, clientId, ciphertext, assetRef, createdAt}) =>
          ciphertext !== null && id < beforeId
            ? [
                {
                  crewId,
                  id,
                  authorRef,
                  clientId,
                  ciphertext,
                  assetRef,
                  createdAt,
                },
              ]
            : [],
        )
        .reverse()
        .slice(0, limit),
    listChangedPosts: async (crewId, afterSequence, limit) =>
      selectRows(tables.posts, {crewId})
        .filter(post => post.sequence > afterSequence)
        .sort((first, second) => first.sequence - second.sequence)
        .slice(0, limit),

    findMedia: async (crewId, id) => selectRows(tables.media, {crewId, id})[0],
    async saveMedia(media) {
      const key = {crewId: media.crewId, id: media.id};
      tables.media = upsertRow(tables.media, key, media);
    },
    async deleteMedia(crewId, id) {
      tables.media = omitRows(tables.media, {crewId, id});
    },
    listUnattachedMedia: async (createdBefore, limit) =>
      selectRows(tables.media, {isAttached: false})
        .filter(media => media.createdAt < createdBefore)
        .slice(0, limit),

    findReport: async (crewId, clientId) =>
      selectRows(tables.reports, {crewId, clientId})[0],
    async insertReport(report) {
      const {crewId, clientId, postId, reporterRef} = report;
      const isDuplicate = selectRows(tables.reports, {crewId}).some(
        row =>
          row.clientId === clientId || hasValues(row, {postId, reporterRef}),
      );
      if (!isDuplicate) {
        tables.reports = [...tables.reports, {...report, isDismissed: false}];
      }
      return !isDuplicate;
    },
    listOpenReports: async (crewId, limit) =>
      selectRows(tables.reports, {crewId, isDismissed: false}).slice(0, limit),
    async dismissReport(crewId, clientId) {
      tables.reports = tables.reports.map(row =>
        hasValues(row, {crewId, clientId}) ? {...row, isDismissed: true} : row,
      );
    },
    async deleteReports(crewId, postId) {
      const reports = selectRows(tables.reports, {crewId, postId});
      tables.reports = omitRows(tables.reports, {crewId, postId});
      return reports;
    },

    async publishNotification(notification) {
      notifications.push(notification);
    },
  };
  return queries;
}
