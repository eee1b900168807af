import {setTimeout as sleep} from 'node:timers/promises';

import {SOCKET_CLOSE_CODES} from 'features/crewProtocol';

import {createEncryptedValue, TestUser} from './support/client';
import {createTestCluster} from './support/cluster';
import {setUpCrew, waitUntil} from './support/contract';
import {
  createMediaDirectory,
  startServerProcess,
} from './support/serverProcess';
import {connectSocket} from './support/socket';

const WRITER_COUNT = 6;
const POSTS_PER_PHASE = 40;

let cluster;
let media;
let server;

async function startServer() {
  server = await startServerProcess({
    DATABASE_URL: cluster.url,
    MEDIA_DIRECTORY: media.mediaDirectory,
  });
}

beforeAll(async () => {
  cluster = await createTestCluster();
  media = await createMediaDirectory();
});
beforeEach(startServer);
afterEach(() => server.stopProcess('SIGKILL'));
afterAll(async () => {
  await cluster?.deleteCluster();
  await media?.deleteDirectory();
});

const getHealthStatus = async () =>
  (await fetch(`${server.url}/health`)).status;

/** Posts like the app's outbox: one at a time, resending until the ack arrives. */
async function runWriter(credentials, crew, traffic) {
  let socket = null;
  let fields = createEncryptedValue();
  while (!traffic.isStopped || socket === null) {
    try {
      socket ??= await connectSocket(new TestUser(server.url, credentials));
      const {id} = await socket.sendPost(crew, fields);
      traffic.ackedPosts.push({id, ...fields});
      fields = createEncryptedValue();
    } catch {
      traffic.failureCount += 1;
      socket?.webSocket.terminate();
      socket = null;
      await sleep(200);
    }
  }
}

test.each([
  [
    'the server is killed',
    async () => {
      await server.stopProcess('SIGKILL');
      await startServer();
    },
  ],
  [
    'the server shuts down',
    async () => {
      await server.stopProcess('SIGTERM');
      await startServer();
    },
  ],
  [
    'PostgreSQL crashes and restarts',
    async () => {
      await cluster.crashCluster();
      await cluster.startCluster();
    },
  ],
])(
  'the stored posts equal the acknowledged posts when %s during traffic',
  async (_title, interruptService) => {
    const owner = new TestUser(server.url);
    const crew = await owner.createCrew();
    const members = Array.from(
      {length: WRITER_COUNT},
      () => new TestUser(server.url),
    );
    await Promise.all(members.map(member => member.joinCrew(crew)));
    const traffic = {ackedPosts: [], failureCount: 0, isStopped: false};
    const writers = members.map(member =>
      runWriter(member.credentials, crew, traffic),
    );

    await waitUntil(() => traffic.ackedPosts.length >= POSTS_PER_PHASE);
    await interruptService();
    const expectedCount = traffic.ackedPosts.length + POSTS_PER_PHASE;
    await waitUntil(() => traffic.ackedPosts.length >= expectedCount);
    traffic.isStopped = true;
    await Promise.all(writers);

    const changes = await new TestUser(
      server.url,
      owner.credentials,
    ).listChanges(crew);
    expect(traffic.failureCount).toBeGreaterThan(0);
    expect(
      changes.map(({post: {id, clientId, ciphertext}}) => ({
        id,
        clientId,
        ciphertext,
      })),
    ).toEqual(traffic.ackedPosts.sort((first, second) => first.id - second.id));
  },
);

test('a database outage closes sockets and fails the health check, until delivery resumes', async () => {
  const {crew, owner, member, memberSocket} = await setUpCrew(server.url);
  await cluster.crashCluster();
  expect(await memberSocket.closeCode).toBe(SOCKET_CLOSE_CODES.unavailable);
  expect(await getHealthStatus()).toBe(503);
  await expect(member.listChanges(crew)).rejects.toMatchObject({
    code: 'unavailable',
  });

  await cluster.startCluster();
  await waitUntil(async () => (await getHealthStatus()) === 200);
  const newSocket = await connectSocket(member);
  const {id} = await (await connectSocket(owner)).sendPost(crew);
  expect(await newSocket.waitForMessage('post.new')).toMatchObject({
    post: {id},
  });
});
