import {Router} from 'express';
import {z} from 'zod';

import {sequenceSchema} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {authenticateCaller} from '../http/authentication';
import {listChanges, listPosts} from '../services/posts';

const sequenceParameterSchema = z.coerce.number().pipe(sequenceSchema);
const postQuerySchema = z.object({before: sequenceParameterSchema.optional()});
const changeQuerySchema = z.object({after: sequenceParameterSchema});

export function createPostRouter(context: ServerContext): Router {
  return Router()
    .get('/crews/:crewId/posts', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      const {before} = postQuerySchema.parse(request.query);
      response.json(await listPosts(context, caller, before));
    })
    .get('/crews/:crewId/changes', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      const {after} = changeQuerySchema.parse(request.query);
      response.json(await listChanges(context, caller, after));
    });
}
