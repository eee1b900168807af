import type {CrewErrorCode, ServerMember} from 'features/crewProtocol';

import type {CrewKey} from './crewAccess';
import type {PhotoFile} from './photoMetadata';
import type {PostContent} from './postContent';

export const REPORT_REASONS = ['spam', 'abuse', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Why the server no longer serves a crew to this user. */
export type EndedStatus = 'removed' | 'left' | 'deleted';
/** A crew is `restoring` from its import until the server has confirmed the membership. */
export type CrewStatus = 'restoring' | 'active' | EndedStatus;

/** A null name, here and in `CrewDetails`, could not be decrypted. */
export type CrewMember = Pick<
  ServerMember,
  'authorRef' | 'status' | 'joinedAt'
> & {name: string | null};

export type CrewPhoto = Pick<PhotoFile, 'mimeType'> & {
  crewId: string;
  mediaId: string;
  authorRef: string;
};

export type CrewDetails = {
  name: string | null;
  photo: CrewPhoto | null;
  ownerRef: string | null;
  inviteToken: string | null;
  /** Includes former members, whose posts keep their name. */
  members: CrewMember[];
};

export type Crew = CrewKey &
  CrewDetails & {
    status: CrewStatus;
    /** The user's identity in this crew; empty until the first snapshot. */
    myRef: string;
    /** The sequence of the last applied change; null until the first snapshot. */
    cursor: number | null;
    /** Posts with a lower id are not downloaded yet; null when none is missing. */
    historyCursor: number | null;
  };

export type CrewPost = {
  crewId: string;
  /** Null while the post is in the outbox. */
  id: number | null;
  clientId: string;
  authorRef: string;
  /** Null when the post could not be decrypted or parsed. */
  content: PostContent | null;
  mediaId: string | null;
  createdAt: number;
  isReported?: boolean;
  /** Why the last attempt to send a pending post failed. */
  failureCode?: CrewErrorCode;
};

export type PublishedPost = CrewPost & {id: number};

export type CrewReport = {
  clientId: string;
  reason: ReportReason;
  createdAt: number;
  post: PublishedPost;
};

export type ReportedPost = {post: PublishedPost; reports: CrewReport[]};

const ENDED_STATUSES: Partial<Record<CrewErrorCode, EndedStatus>> = {
  member_removed: 'removed',
  not_member: 'left',
  unauthorized: 'left',
  crew_not_found: 'deleted',
};

/** Null when `code` says nothing about the membership. */
export function findEndedStatus(code: CrewErrorCode): EndedStatus | null {
  return ENDED_STATUSES[code] ?? null;
}

export function hasCrewEnded({status}: Pick<Crew, 'status'>): boolean {
  return status !== 'active' && status !== 'restoring';
}

export function isCrewOwner(crew: Crew): boolean {
  return crew.status === 'active' && crew.ownerRef === crew.myRef;
}

export function listActiveMembers(crew: CrewDetails): CrewMember[] {
  return crew.members.filter(member => member.status === 'active');
}

/** It stays the same when a pending post is published. */
export function getPostKey({authorRef, clientId}: CrewPost): string {
  return `${authorRef}:${clientId}`;
}

export function isPublished(post: CrewPost): post is PublishedPost {
  return post.id !== null;
}

export function groupReportsByPost(reports: CrewReport[]): ReportedPost[] {
  const posts = new Map(reports.map(({post}) => [post.id, post]));
  return [...posts.values()].map(post => ({
    post,
    reports: reports.filter(report => report.post.id === post.id),
  }));
}
