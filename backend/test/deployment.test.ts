import {randomBytes} from 'node:crypto';

import {SOCKET_CLOSE_CODES} from 'features/crewProtocol';
import {createTestDatabase} from 'test/crewServer/database';

import {TestUser} from './support/client';
import {setUpCrew} from './support/contract';
import {
  createMediaDirectory,
  startServerProcess,
} from './support/serverProcess';
import {connectSocket} from './support/socket';

test('the server exits and names each missing variable', async () => {
  await expect(
    startServerProcess({DATABASE_URL: '', MEDIA_DIRECTORY: ''}),
  ).rejects.toThrow(
    /^Exit code 1: The crew server failed: DATABASE_URL must be set .*; MEDIA_DIRECTORY must be set .*\n$/,
  );
});

test('the server exits when its database does not exist', async () => {
  const database = await createTestDatabase();
  await database.dropDatabase();
  await expect(
    startServerProcess({
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: '/unused',
    }),
  ).rejects.toThrow(
    /^Exit code 1: .*Cannot migrate the database at DATABASE_URL/s,
  );
});

describe('two instances started together on an empty database', () => {
  let database;
  let media;
  let instances = [];

  beforeAll(async () => {
    database = await createTestDatabase();
    media = await createMediaDirectory();
    const variables = {
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: media.mediaDirectory,
    };
    instances = await Promise.all([
      startServerProcess(variables),
      startServerProcess(variables),
    ]);
  });
  afterAll(async () => {
    await Promise.all(instances.map(instance => instance.stopProcess()));
    await database?.dropDatabase();
    await media?.deleteDirectory();
  });

  async function setUpRemoteMember() {
    const fixture = await setUpCrew(instances[0].url);
    const remoteMember = new TestUser(
      instances[1].url,
      fixture.member.credentials,
    );
    return {
      ...fixture,
      remoteMember,
      remoteSocket: await connectSocket(remoteMember),
    };
  }

  test('share posts and photos', async () => {
    const {crew, owner, ownerSocket, remoteMember, remoteSocket} =
      await setUpRemoteMember();
    const bytes = randomBytes(1000);
    await ownerSocket.sendPost(crew, {
      assetRef: await owner.uploadMedia(crew, bytes),
    });
    const {post} = await remoteSocket.waitForMessage('post.new');
    expect(await remoteMember.downloadMedia(post.assetRef)).toEqual(bytes);
  });

  test("close a removed member's socket on the other instance", async () => {
    const {crew, owner, member, remoteSocket} = await setUpRemoteMember();
    await owner.removeMember(crew, member);
    expect(await remoteSocket.closeCode).toBe(SOCKET_CLOSE_CODES.memberRemoved);
  });

  test('keep serving when one gets SIGTERM, which closes its sockets and exits with 0', async () => {
    const {crew, ownerSocket, remoteSocket} = await setUpRemoteMember();
    expect(await instances[1].stopProcess('SIGTERM')).toBe(0);
    expect(await remoteSocket.closeCode).toBe(SOCKET_CLOSE_CODES.unavailable);
    expect(await ownerSocket.sendPost(crew)).toMatchObject({id: 1});
  });
});
