import {
  CrewError,
  type InvitePreview,
  type NewInvite,
  type ServerCrew,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import type {CrewRecord} from '../repository/types';
import {
  assertNotRemoved,
  getActiveMemberRefs,
  getMemberStatus,
  loadCrewScope,
  writeCrew,
  type CrewCaller,
  type CrewScope,
} from './access';
import {areHashesEqual, hashToken, type Visitor} from './authors';
import {saveCrewUpdate} from './crews';

/** An active member needs no current token, so that a second device can use an old link. */
export function assertInvited(
  scope: CrewScope,
  authorRef: string,
  inviteToken: string,
): void {
  assertNotRemoved(scope, authorRef);
  if (
    getMemberStatus(scope, authorRef) !== 'active' &&
    !areHashesEqual(scope.crew.inviteTokenHash, hashToken(inviteToken))
  ) {
    throw new CrewError(
      'invite_invalid',
      'inviteToken is not the current token of crewId.',
    );
  }
}

export function replaceInvite(crew: CrewRecord, invite: NewInvite): void {
  crew.inviteTokenHash = hashToken(invite.token);
  crew.encryptedInviteToken = {
    ...invite.encryptedToken,
    authorRef: crew.ownerRef,
  };
}

export function resetInvite(
  context: ServerContext,
  caller: CrewCaller,
  invite: NewInvite,
): Promise<ServerCrew> {
  return writeCrew(context, caller, 'owner', scope => {
    replaceInvite(scope.crew, invite);
    return saveCrewUpdate(scope);
  });
}

export function previewInvite(
  {repository}: ServerContext,
  {authorRef}: Visitor,
  crewId: string,
  inviteToken: string,
): Promise<InvitePreview> {
  return repository.runSnapshot(async queries => {
    const scope = await loadCrewScope(queries, await queries.findCrew(crewId));
    assertInvited(scope, authorRef, inviteToken);
    return {
      profile: scope.crew.profile,
      memberCount: getActiveMemberRefs(scope).length,
    };
  });
}
