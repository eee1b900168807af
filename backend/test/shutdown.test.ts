import {setTimeout as sleep} from 'node:timers/promises';

import {SOCKET_CLOSE_CODES} from 'features/crewProtocol';
import {createMemoryRepository} from 'test/crewServer/memoryRepository';

import {DEFAULT_LIMITS} from '../src/limits';
import {createLogger} from '../src/logger';
import {startCrewServer} from '../src/server';
import {createEncryptedValue} from './support/client';
import {setUpCrew, waitUntil} from './support/contract';
import {createMediaDirectory} from './support/serverProcess';

test('closeServer answers the requests in progress before it closes their connections', async () => {
  const {mediaDirectory, deleteDirectory} = await createMediaDirectory();
  const repository = createMemoryRepository();
  const {runTransaction} = repository;
  const server = await startCrewServer({
    repository,
    mediaDirectory,
    host: '127.0.0.1',
    port: 0,
    trustedProxyCount: 0,
    limits: DEFAULT_LIMITS,
    appListing: {},
    logger: createLogger({write: () => undefined}),
  });
  const {crew, member, memberSocket} = await setUpCrew(
    `http://127.0.0.1:${server.port}`,
  );
  let heldCount = 0;
  let isClosing = false;
  repository.runTransaction = async work => {
    heldCount += 1;
    await waitUntil(() => isClosing);
    await sleep(100);
    return runTransaction(work);
  };
  const replies = Promise.all([
    memberSocket.sendPost(crew),
    member.sendJson('PUT', `${crew.path}/members/me`, {
      memberProfile: createEncryptedValue(),
    }),
  ]);
  await waitUntil(() => heldCount === 2);

  isClosing = true;
  await server.closeServer();
  await deleteDirectory();

  expect(await replies).toMatchObject([{id: 1}, {id: crew.id}]);
  expect(await memberSocket.closeCode).toBe(SOCKET_CLOSE_CODES.unavailable);
});
