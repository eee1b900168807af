import {Router} from 'express';

import {
  joinCrewRequestSchema,
  replaceInviteRequestSchema,
  updateMemberRequestSchema,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {
  authenticateCaller,
  readCredentials,
  readPathIds,
} from '../http/authentication';
import {identifyVisitor} from '../services/authors';
import {
  joinCrew,
  leaveCrew,
  removeMember,
  updateMemberProfile,
} from '../services/members';

export function createMemberRouter(context: ServerContext): Router {
  return Router()
    .post('/crews/:crewId/members', async (request, response) => {
      const visitor = await identifyVisitor(context, readCredentials(request));
      const {crewId} = readPathIds(request);
      const body = joinCrewRequestSchema.parse(request.body);
      response.json(await joinCrew(context, visitor, crewId, body));
    })
    .put('/crews/:crewId/members/me', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      const {memberProfile} = updateMemberRequestSchema.parse(request.body);
      response.json(await updateMemberProfile(context, caller, memberProfile));
    })
    .delete('/crews/:crewId/members/me', async (request, response) => {
      await leaveCrew(context, await authenticateCaller(context, request));
      response.status(204).end();
    })
    .post(
      '/crews/:crewId/members/:authorRef/removal',
      async (request, response) => {
        const caller = await authenticateCaller(context, request);
        const {authorRef} = readPathIds(request);
        const {invite} = replaceInviteRequestSchema.parse(request.body);
        response.json(await removeMember(context, caller, authorRef, invite));
      },
    );
}
