/* eslint-env jest */
import {setTimeout as sleep} from 'node:timers/promises';

import {CrewError} from 'features/crewProtocol';
import {
  startMemoryCrewServer,
  startPostgresCrewServer,
  type TestCrewServer,
} from 'test/crewServer';
import type {LoopbackServerOptions} from 'test/crewServer/loopbackServer';

import {TestUser, type TestCrew} from './client';
import {connectSocket, type TestSocket} from './socket';

/** The rows of `describe.each` for a suite that both repositories must pass. */
export const REPOSITORIES = [
  {name: 'in-memory', startServer: startMemoryCrewServer},
  {name: 'PostgreSQL', startServer: startPostgresCrewServer},
];

/** Runs a server for the enclosing `describe`. The returned object is filled in before its first test. */
export function setUpServer(
  startServer: typeof startMemoryCrewServer,
  options?: LoopbackServerOptions,
): TestCrewServer {
  const server: Partial<TestCrewServer> = {};
  beforeAll(async () => {
    Object.assign(server, await startServer(options));
  });
  afterAll(() => server.closeServer?.());
  return server as TestCrewServer;
}

type CrewFixture = {
  crew: TestCrew;
  owner: TestUser;
  member: TestUser;
  ownerSocket: TestSocket;
  memberSocket: TestSocket;
};

/** Creates a crew with an owner and one member, both connected. */
export async function setUpCrew(serverUrl: string): Promise<CrewFixture> {
  const owner = new TestUser(serverUrl);
  const member = new TestUser(serverUrl);
  const crew = await owner.createCrew();
  await member.joinCrew(crew);
  const [ownerSocket, memberSocket] = await Promise.all(
    [owner, member].map(user => connectSocket(user)),
  );
  return {crew, owner, member, ownerSocket, memberSocket};
}

/** Resolves with 'ok', or with the code of the server's refusal. */
export async function getOutcome(request: Promise<unknown>): Promise<string> {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (error instanceof CrewError) {
      return error.code;
    }
    throw error;
  }
}

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`${condition} was still false after ${timeoutMs} ms.`);
    }
    await sleep(20);
  }
}
