import {Router} from 'express';

import {
  createCrewRequestSchema,
  transferCrewRequestSchema,
  updateCrewRequestSchema,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {authenticateCaller, readCredentials} from '../http/authentication';
import {authenticateAuthor, identifyVisitor} from '../services/authors';
import {
  createCrew,
  deleteCrew,
  getCrew,
  listCrews,
  transferCrew,
  updateCrew,
} from '../services/crews';

export function createCrewRouter(context: ServerContext): Router {
  return Router()
    .post('/crews', async (request, response) => {
      const visitor = await identifyVisitor(context, readCredentials(request));
      const body = createCrewRequestSchema.parse(request.body);
      await context.rateLimits.countCrewCreation(request);
      response.json(await createCrew(context, visitor, body));
    })
    .get('/crews', async (request, response) => {
      const credentials = readCredentials(request);
      const authorRef = await authenticateAuthor(context, credentials);
      response.json({crews: await listCrews(context, authorRef)});
    })
    .get('/crews/:crewId', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      response.json(await getCrew(context, caller));
    })
    .put('/crews/:crewId', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      const body = updateCrewRequestSchema.parse(request.body);
      response.json(await updateCrew(context, caller, body));
    })
    .put('/crews/:crewId/owner', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      const {ownerRef} = transferCrewRequestSchema.parse(request.body);
      response.json(await transferCrew(context, caller, ownerRef));
    })
    .delete('/crews/:crewId', async (request, response) => {
      await deleteCrew(context, await authenticateCaller(context, request));
      response.status(204).end();
    });
}
