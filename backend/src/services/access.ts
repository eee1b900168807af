import {CrewError} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import type {
  CrewNotification,
  CrewQueries,
  CrewRecord,
  MemberStatus,
} from '../repository/types';

/** An authenticated author, and the crew that the request names. */
export type CrewCaller = {authorRef: string; crewId: string};

export type CrewScope = {
  queries: CrewQueries;
  /** A private copy. A writer changes it, then passes it to `queries.updateCrew`. */
  crew: CrewRecord;
  members: MemberStatus[];
};

type Role = 'member' | 'owner';
type CrewWork<Result> = (scope: CrewScope) => Promise<Result>;

export async function loadCrewScope(
  queries: CrewQueries,
  crew: CrewRecord | undefined,
): Promise<CrewScope> {
  if (!crew) {
    throw new CrewError('crew_not_found', 'crewId names no crew.');
  }
  const members = await queries.listMemberStatuses(crew.id);
  return {queries, crew: {...crew}, members};
}

export function getMemberStatus(
  {members}: CrewScope,
  authorRef: string,
): MemberStatus['status'] | undefined {
  return members.find(member => member.authorRef === authorRef)?.status;
}

export function getActiveMemberRefs({members}: CrewScope): string[] {
  return members
    .filter(member => member.status === 'active')
    .map(member => member.authorRef);
}

export function assertNotRemoved(scope: CrewScope, authorRef: string): void {
  if (getMemberStatus(scope, authorRef) === 'removed') {
    throw new CrewError('member_removed', 'The owner removed authorRef.');
  }
}

export function assertRole(
  scope: CrewScope,
  authorRef: string,
  role: Role,
): void {
  assertNotRemoved(scope, authorRef);
  if (getMemberStatus(scope, authorRef) !== 'active') {
    throw new CrewError('not_member', 'authorRef is not a member of crewId.');
  }
  if (role === 'owner' && scope.crew.ownerRef !== authorRef) {
    throw new CrewError('not_owner', 'authorRef is not the owner of crewId.');
  }
}

/** The role check and `work` share a snapshot, so a removed member reads nothing written after the removal. */
export function readCrew<Result>(
  {repository}: ServerContext,
  {authorRef, crewId}: CrewCaller,
  role: Role,
  work: CrewWork<Result>,
): Promise<Result> {
  return repository.runSnapshot(async queries => {
    const scope = await loadCrewScope(queries, await queries.findCrew(crewId));
    assertRole(scope, authorRef, role);
    return work(scope);
  });
}

/** The role check and `work` run under the crew's lock, in one transaction. */
export async function writeCrew<Result>(
  {repository, storage}: ServerContext,
  {authorRef, crewId}: CrewCaller,
  role: Role,
  work: CrewWork<Result>,
): Promise<Result> {
  const {result, addedBytes} = await repository.runTransaction(
    async queries => {
      const scope = await loadCrewScope(
        queries,
        await queries.lockCrew(crewId),
      );
      assertRole(scope, authorRef, role);
      const initialBytes = scope.crew.storageBytes;
      return {
        result: await work(scope),
        addedBytes: scope.crew.storageBytes - initialBytes,
      };
    },
  );
  // Freed bytes count from the next measurement, so that they are never subtracted twice.
  storage.addedBytes += Math.max(0, addedBytes);
  return result;
}

/** Recipients are the active members in `scope`, as of the start of the transaction. */
export function notifyMembers(
  scope: CrewScope,
  event: CrewNotification['event'],
): Promise<void> {
  return scope.queries.publishNotification({
    recipientRefs: getActiveMemberRefs(scope),
    event,
  });
}
