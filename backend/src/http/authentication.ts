import type {Request} from 'express';
import {z} from 'zod';

import {
  credentialsSchema,
  CrewError,
  randomIdSchema,
  type CrewCredentials,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import type {CrewCaller} from '../services/access';
import {authenticateAuthor} from '../services/authors';

export function readCredentials(request: Request): CrewCredentials {
  const [, authorRef, token] =
    /^Bearer (\w+)\.(\w+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  const result = credentialsSchema.safeParse({authorRef, token});
  if (!result.success) {
    throw new CrewError(
      'unauthorized',
      'The Authorization header must be "Bearer <authorRef>.<token>".',
    );
  }
  return result.data;
}

const idParametersSchema = z.record(z.string(), randomIdSchema);

/** Every path parameter of this API is a random id. */
export function readPathIds(request: Request): Record<string, string> {
  return idParametersSchema.parse({...request.params});
}

export async function authenticateCaller(
  context: ServerContext,
  request: Request,
): Promise<CrewCaller> {
  return {
    authorRef: await authenticateAuthor(context, readCredentials(request)),
    crewId: readPathIds(request).crewId,
  };
}
