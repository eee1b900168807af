import {Router} from 'express';

import {
  previewInviteRequestSchema,
  replaceInviteRequestSchema,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {
  authenticateCaller,
  readCredentials,
  readPathIds,
} from '../http/authentication';
import {identifyVisitor} from '../services/authors';
import {previewInvite, resetInvite} from '../services/invites';

export function createInviteRouter(context: ServerContext): Router {
  return Router()
    .put('/crews/:crewId/invite', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      const {invite} = replaceInviteRequestSchema.parse(request.body);
      response.json(await resetInvite(context, caller, invite));
    })
    .post('/crews/:crewId/invite/preview', async (request, response) => {
      const visitor = await identifyVisitor(context, readCredentials(request));
      const {crewId} = readPathIds(request);
      const {inviteToken} = previewInviteRequestSchema.parse(request.body);
      response.json(await previewInvite(context, visitor, crewId, inviteToken));
    });
}
