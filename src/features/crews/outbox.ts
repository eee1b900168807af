import {
  CREW_ERRORS,
  type CrewError,
  type CrewErrorCode,
} from 'features/crewProtocol';

import {findEndedStatus, type CrewPost, type ReportReason} from './crew';
import type {PostContent} from './postContent';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type OutboxRequest =
  | {type: 'post.new'; content: PostContent}
  | {type: 'post.hide'; postId: number}
  | {
      type: 'report.new';
      postId: number;
      postAuthorRef: string;
      reason: ReportReason;
    };

/** A photo post's bytes are stored apart, with `clientId` as their media id. */
export type OutboxEntry = OutboxRequest & {
  crewId: string;
  clientId: string;
  createdAt: number;
  failureCode?: CrewErrorCode;
};

export type PostEntry = Extract<OutboxEntry, {type: 'post.new'}>;

export function getPendingPost(entry: PostEntry, authorRef: string): CrewPost {
  const {crewId, clientId, content, createdAt, failureCode} = entry;
  return {
    crewId,
    id: null,
    clientId,
    authorRef,
    content,
    mediaId: content.kind === 'photo' ? clientId : null,
    createdAt,
    failureCode,
  };
}

/**
 * `wait` keeps the entry and holds back its crew's later ones. `skip` keeps a
 * post that the server refused for its size, and lets later entries pass.
 */
export function getFailureAction(
  entry: OutboxRequest,
  {code, isRetryable}: CrewError,
): 'wait' | 'skip' | 'drop' {
  if (isRetryable || code === 'media_not_found') {
    return 'wait';
  }
  const isForbidden =
    CREW_ERRORS[code].status === 403 || findEndedStatus(code) !== null;
  return entry.type === 'post.new' && !isForbidden ? 'skip' : 'drop';
}

/** Doubles up to a cap. `jitter`, from 0 to 1, spreads the delay over its upper half. */
export function getRetryDelay(failureCount: number, jitter: number): number {
  const delayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return (delayMs * (1 + jitter)) / 2;
}
