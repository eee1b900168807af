import {createHash, timingSafeEqual} from 'node:crypto';

import {
  CREW_LIMITS,
  CrewError,
  type CrewCredentials,
} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import type {CrewQueries} from '../repository/types';

/** A caller whose token is either verified or not registered yet. */
export type Visitor = {
  authorRef: string;
  tokenHash: string;
  isRegistered: boolean;
};

/** Tokens are 256 random bits, so they need neither a salt nor a slow hash. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function areHashesEqual(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(first), Buffer.from(second));
}

function assertTokenHash(storedHash: string, tokenHash: string): void {
  if (!areHashesEqual(storedHash, tokenHash)) {
    throw new CrewError('unauthorized', 'token does not belong to authorRef.');
  }
}

export async function identifyVisitor(
  {repository}: ServerContext,
  {authorRef, token}: CrewCredentials,
): Promise<Visitor> {
  const tokenHash = hashToken(token);
  const storedHash = await repository.queries.findTokenHash(authorRef);
  if (storedHash) {
    assertTokenHash(storedHash, tokenHash);
  }
  return {authorRef, tokenHash, isRegistered: storedHash !== undefined};
}

/** Returns the proven `authorRef`. */
export async function authenticateAuthor(
  context: ServerContext,
  credentials: CrewCredentials,
): Promise<string> {
  const {authorRef, isRegistered} = await identifyVisitor(context, credentials);
  if (!isRegistered) {
    throw new CrewError(
      'unauthorized',
      'authorRef is not registered. Create or join a crew first.',
    );
  }
  return authorRef;
}

/** Locks the author, so that concurrent creates and joins cannot pass `maxCrewsPerAuthor`. Call it before locking a crew. */
export async function registerVisitor(
  queries: CrewQueries,
  {authorRef, tokenHash}: Visitor,
): Promise<void> {
  assertTokenHash(
    await queries.registerAuthor(authorRef, tokenHash),
    tokenHash,
  );
}

export async function assertCanAddCrew(
  queries: CrewQueries,
  authorRef: string,
): Promise<void> {
  const crewIds = await queries.listActiveCrewIds(authorRef);
  if (crewIds.length >= CREW_LIMITS.maxCrewsPerAuthor) {
    throw new CrewError(
      'too_many_crews',
      `maxCrewsPerAuthor is ${CREW_LIMITS.maxCrewsPerAuthor}.`,
    );
  }
}
