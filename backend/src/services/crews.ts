import {
  CrewError,
  getMediaId,
  type CreateCrewRequest,
  type ServerCrew,
  type UpdateCrewRequest,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import type {CrewQueries, CrewRecord} from '../repository/types';
import {
  getMemberStatus,
  notifyMembers,
  readCrew,
  writeCrew,
  type CrewCaller,
  type CrewScope,
} from './access';
import {
  assertCanAddCrew,
  hashToken,
  registerVisitor,
  type Visitor,
} from './authors';
import {attachMedia, deleteMedia} from './media';
import {assertServerCapacity, ROW_OVERHEAD_BYTES} from './storage';

export async function describeCrew(
  queries: CrewQueries,
  crew: CrewRecord,
): Promise<ServerCrew> {
  return {
    id: crew.id,
    ownerRef: crew.ownerRef,
    profile: crew.profile,
    photoRef: crew.photoRef,
    encryptedInviteToken: crew.encryptedInviteToken,
    members: await queries.listMembers(crew.id),
    lastSequence: crew.lastSequence,
    createdAt: crew.createdAt,
  };
}

/** Saves `scope.crew`, sends `crew.updated`, and returns the new state. */
export async function saveCrewUpdate(scope: CrewScope): Promise<ServerCrew> {
  await scope.queries.updateCrew(scope.crew);
  await notifyMembers(scope, {type: 'crew.updated', crewId: scope.crew.id});
  return describeCrew(scope.queries, scope.crew);
}

export function createCrew(
  context: ServerContext,
  visitor: Visitor,
  {id, profile, memberProfile, invite}: CreateCrewRequest,
): Promise<ServerCrew> {
  const {authorRef} = visitor;
  return context.repository.runTransaction(async queries => {
    await registerVisitor(queries, visitor);
    const existingCrew = await queries.lockCrew(id);
    if (existingCrew?.ownerRef === authorRef) {
      return describeCrew(queries, existingCrew);
    }
    await assertCanAddCrew(queries, authorRef);
    assertServerCapacity(context, ROW_OVERHEAD_BYTES);
    const crew: CrewRecord = {
      id,
      ownerRef: authorRef,
      profile: {...profile, authorRef},
      photoRef: null,
      inviteTokenHash: hashToken(invite.token),
      encryptedInviteToken: {...invite.encryptedToken, authorRef},
      lastSequence: 0,
      storageBytes: 0,
      createdAt: Date.now(),
    };
    if (!(await queries.insertCrew(crew))) {
      throw new CrewError('id_conflict', 'id belongs to another crew.');
    }
    await queries.saveMember(id, {
      authorRef,
      status: 'active',
      profile: memberProfile,
      joinedAt: crew.createdAt,
    });
    return describeCrew(queries, crew);
  });
}

export function listCrews(
  {repository}: ServerContext,
  authorRef: string,
): Promise<ServerCrew[]> {
  return repository.runSnapshot(async queries => {
    const crews = [];
    for (const crewId of await queries.listActiveCrewIds(authorRef)) {
      const crew = (await queries.findCrew(crewId)) as CrewRecord;
      crews.push(await describeCrew(queries, crew));
    }
    return crews;
  });
}

export function getCrew(
  context: ServerContext,
  caller: CrewCaller,
): Promise<ServerCrew> {
  return readCrew(context, caller, 'member', ({queries, crew}) =>
    describeCrew(queries, crew),
  );
}

export function updateCrew(
  context: ServerContext,
  caller: CrewCaller,
  {profile, photoRef}: UpdateCrewRequest,
): Promise<ServerCrew> {
  return writeCrew(context, caller, 'owner', async scope => {
    const {crew} = scope;
    if (photoRef && photoRef !== crew.photoRef) {
      await attachMedia(scope, caller.authorRef, photoRef);
    }
    if (crew.photoRef && photoRef !== crew.photoRef) {
      await deleteMedia(context, scope, getMediaId(crew.photoRef));
    }
    crew.profile = {...profile, authorRef: caller.authorRef};
    crew.photoRef = photoRef;
    return saveCrewUpdate(scope);
  });
}

export function transferCrew(
  context: ServerContext,
  caller: CrewCaller,
  ownerRef: string,
): Promise<ServerCrew> {
  return writeCrew(context, caller, 'owner', async scope => {
    if (getMemberStatus(scope, ownerRef) !== 'active') {
      throw new CrewError('not_found', 'ownerRef is not a member of crewId.');
    }
    scope.crew.ownerRef = ownerRef;
    return saveCrewUpdate(scope);
  });
}

export function deleteCrew(
  context: ServerContext,
  caller: CrewCaller,
): Promise<void> {
  const {crewId} = caller;
  return writeCrew(context, caller, 'owner', async scope => {
    await scope.queries.deleteCrew(crewId);
    await context.mediaFiles.deleteCrewFiles(crewId);
    await notifyMembers(scope, {type: 'crew.deleted', crewId});
  });
}
