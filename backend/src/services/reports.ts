import {
  CREW_LIMITS,
  CrewError,
  type EncryptedValue,
  type ServerReport,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import type {CrewQueries, ReportRecord} from '../repository/types';
import {readCrew, writeCrew, type CrewCaller} from './access';
import {convertToFeedChange} from './posts';
import {chargeStorage, ROW_OVERHEAD_BYTES} from './storage';

/** Omits `reporterRef`. Returns null when the reported post is deleted. */
export async function describeReport(
  queries: CrewQueries,
  {crewId, postId, clientId, ciphertext, createdAt}: ReportRecord,
): Promise<ServerReport | null> {
  const post = await queries.findPost(crewId, postId);
  const change = post && convertToFeedChange(post);
  return change?.type === 'post.new'
    ? {clientId, ciphertext, createdAt, post: change.post}
    : null;
}

/** Ignores the crew's storage limit, so that a member who fills the crew can still be reported. */
export function createReport(
  context: ServerContext,
  caller: CrewCaller,
  {postId, clientId, ciphertext}: EncryptedValue & {postId: number},
): Promise<void> {
  const {crewId, authorRef} = caller;
  return writeCrew(context, caller, 'member', async ({queries, crew}) => {
    const post = await queries.findPost(crewId, postId);
    if (!post) {
      throw new CrewError('not_found', `postId ${postId} names no post.`);
    }
    if (post.ciphertext === null) {
      return;
    }
    const isNew = await queries.insertReport({
      crewId,
      clientId,
      postId,
      reporterRef: authorRef,
      ciphertext,
      createdAt: Date.now(),
    });
    if (isNew) {
      chargeStorage(context, crew, ciphertext.length + ROW_OVERHEAD_BYTES);
      await queries.updateCrew(crew);
      await queries.publishNotification({
        recipientRefs: [crew.ownerRef],
        event: {type: 'report.new', crewId, clientId},
      });
    }
  });
}

export function listReports(
  context: ServerContext,
  caller: CrewCaller,
): Promise<ServerReport[]> {
  return readCrew(context, caller, 'owner', async ({queries, crew}) => {
    const records = await queries.listOpenReports(
      crew.id,
      CREW_LIMITS.pageSize,
    );
    const reports = [];
    for (const record of records) {
      reports.push(await describeReport(queries, record));
    }
    return reports.filter(report => report !== null);
  });
}

export function dismissReport(
  context: ServerContext,
  caller: CrewCaller,
  clientId: string,
): Promise<void> {
  return writeCrew(context, caller, 'owner', ({queries}) =>
    queries.dismissReport(caller.crewId, clientId),
  );
}
