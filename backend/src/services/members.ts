import {
  CREW_LIMITS,
  CrewError,
  type EncryptedValue,
  type JoinCrewRequest,
  type NewInvite,
  type ServerCrew,
  type ServerMember,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {
  getActiveMemberRefs,
  getMemberStatus,
  loadCrewScope,
  notifyMembers,
  writeCrew,
  type CrewCaller,
  type CrewScope,
} from './access';
import {assertCanAddCrew, registerVisitor, type Visitor} from './authors';
import {describeCrew, saveCrewUpdate} from './crews';
import {assertInvited, replaceInvite} from './invites';

function assertCanAddMember(
  {limits}: ServerContext,
  scope: CrewScope,
  authorRef: string,
): void {
  if (getActiveMemberRefs(scope).length >= CREW_LIMITS.maxMembersPerCrew) {
    throw new CrewError(
      'crew_full',
      `maxMembersPerCrew is ${CREW_LIMITS.maxMembersPerCrew}.`,
    );
  }
  const hasRecord = getMemberStatus(scope, authorRef) !== undefined;
  if (!hasRecord && scope.members.length >= limits.maxMemberRecordsPerCrew) {
    throw new CrewError(
      'crew_full',
      `maxMemberRecordsPerCrew is ${limits.maxMemberRecordsPerCrew}.`,
    );
  }
}

async function updateMember(
  {queries, crew}: CrewScope,
  authorRef: string,
  changes: Partial<ServerMember>,
): Promise<void> {
  const members = await queries.listMembers(crew.id);
  const member = members.find(candidate => candidate.authorRef === authorRef);
  if (!member) {
    throw new CrewError('not_found', 'authorRef never joined crewId.');
  }
  await queries.saveMember(crew.id, {...member, ...changes});
}

async function endMembership(
  scope: CrewScope,
  authorRef: string,
  status: 'left' | 'removed',
): Promise<void> {
  if (authorRef === scope.crew.ownerRef) {
    throw new CrewError(
      'owner_cannot_leave',
      'The owner must transfer or delete the crew.',
    );
  }
  await updateMember(scope, authorRef, {status});
  await notifyMembers(scope, {
    type: 'member.removed',
    crewId: scope.crew.id,
    authorRef,
    status,
  });
}

export function joinCrew(
  context: ServerContext,
  visitor: Visitor,
  crewId: string,
  {inviteToken, memberProfile}: JoinCrewRequest,
): Promise<ServerCrew> {
  const {authorRef} = visitor;
  return context.repository.runTransaction(async queries => {
    await registerVisitor(queries, visitor);
    const scope = await loadCrewScope(queries, await queries.lockCrew(crewId));
    assertInvited(scope, authorRef, inviteToken);
    if (getMemberStatus(scope, authorRef) === 'active') {
      return describeCrew(queries, scope.crew);
    }
    assertCanAddMember(context, scope, authorRef);
    await assertCanAddCrew(queries, authorRef);
    await queries.saveMember(crewId, {
      authorRef,
      status: 'active',
      profile: memberProfile,
      joinedAt: Date.now(),
    });
    return saveCrewUpdate(await loadCrewScope(queries, scope.crew));
  });
}

export function updateMemberProfile(
  context: ServerContext,
  caller: CrewCaller,
  profile: EncryptedValue,
): Promise<ServerCrew> {
  return writeCrew(context, caller, 'member', async scope => {
    await updateMember(scope, caller.authorRef, {profile});
    return saveCrewUpdate(scope);
  });
}

export function leaveCrew(
  context: ServerContext,
  caller: CrewCaller,
): Promise<void> {
  return writeCrew(context, caller, 'member', scope =>
    endMembership(scope, caller.authorRef, 'left'),
  );
}

/** Also replaces the invite, because the removed member could use the old one under a new `authorRef`. */
export function removeMember(
  context: ServerContext,
  caller: CrewCaller,
  memberRef: string,
  invite: NewInvite,
): Promise<ServerCrew> {
  return writeCrew(context, caller, 'owner', async scope => {
    await endMembership(scope, memberRef, 'removed');
    replaceInvite(scope.crew, invite);
    return saveCrewUpdate(await loadCrewScope(scope.queries, scope.crew));
  });
}
