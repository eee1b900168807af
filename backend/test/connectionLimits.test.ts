import {once} from 'node:events';

import {CREW_LIMITS, SOCKET_CLOSE_CODES} from 'features/crewProtocol';
import {startMemoryCrewServer} from 'test/crewServer';

import {TestUser} from './support/client';
import {getOutcome, setUpCrew, waitUntil} from './support/contract';
import {connectSocket, openRawSocket, TestSocket} from './support/socket';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

let server;
afterEach(() => server.closeServer());

async function startServer(limits = {}, options = {}) {
  server = await startMemoryCrewServer({limits, ...options});
  return server.url;
}

async function getHandshakeError(serverUrl) {
  const [error] = await once(openRawSocket(serverUrl), 'error');
  return error.message;
}

async function getStatuses(serverUrl, forwardedForHeaders) {
  const statuses = [];
  for (const header of forwardedForHeaders) {
    const response = await fetch(`${serverUrl}/join`, {
      headers: {'X-Forwarded-For': header},
    });
    statuses.push(response.status);
  }
  return statuses;
}

describe('rates', () => {
  test('without a trusted proxy, X-Forwarded-For does not change the address', async () => {
    const url = await startServer({requestsPerAddressPerMinute: 1});
    expect(await getStatuses(url, ['192.0.2.1', '192.0.2.2'])).toEqual([
      200, 429,
    ]);
  });

  test('behind a trusted proxy, the address is the entry that the proxy appended', async () => {
    const url = await startServer(
      {requestsPerAddressPerMinute: 1},
      {trustedProxyCount: 1},
    );
    const headers = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];
    expect(await getStatuses(url, headers)).toEqual([200, 200, 429]);
  });

  test('a socket handshake counts as a request', async () => {
    const url = await startServer({requestsPerAddressPerMinute: 1});
    await fetch(`${url}/join`);
    expect(await getHandshakeError(url)).toContain('429');
  });

  test('crew creation is limited per address, across authors', async () => {
    const url = await startServer({crewCreationsPerAddressPerHour: 1});
    await new TestUser(url).createCrew();
    expect(await getOutcome(new TestUser(url).createCrew())).toBe(
      'rate_limited',
    );
  });

  test('socket requests are limited per author, across sockets', async () => {
    const url = await startServer({socketRequestsPerAuthorPerMinute: 1});
    const {crew, member, memberSocket, ownerSocket} = await setUpCrew(url);
    await memberSocket.sendPost(crew);
    expect(await getOutcome((await connectSocket(member)).sendPost(crew))).toBe(
      'rate_limited',
    );
    expect(await getOutcome(ownerSocket.sendPost(crew))).toBe('ok');
  });

  test('open requests are limited per address until they finish', async () => {
    const {crew, owner} = await setUpCrew(
      await startServer({maxOpenRequestsPerAddress: 2}),
    );
    const getCrew = () => getOutcome(owner.sendJson('GET', crew.path));
    server.setDelay(1000);
    expect(
      (await Promise.all([getCrew(), getCrew(), getCrew()])).sort(),
    ).toEqual(['ok', 'ok', 'rate_limited']);
    server.setDelay(0);
    expect(await getCrew()).toBe('ok');
  });
});

describe('sockets', () => {
  test('a post just over the limit gets too_large', async () => {
    const {crew, memberSocket} = await setUpCrew(await startServer());
    const ciphertext = 'A'.repeat(CREW_LIMITS.maxPostCiphertextLength + 4);
    expect(await getOutcome(memberSocket.sendPost(crew, {ciphertext}))).toBe(
      'too_large',
    );
  });

  test('a message over maxSocketMessageBytes closes the socket', async () => {
    const {memberSocket} = await setUpCrew(await startServer());
    memberSocket.webSocket.send(
      'A'.repeat(CREW_LIMITS.maxSocketMessageBytes + 1),
    );
    expect(await memberSocket.closeCode).toBe(MESSAGE_TOO_BIG);
  });

  test('a request before authentication closes the socket', async () => {
    const socket = new TestSocket(await startServer());
    await once(socket.webSocket, 'open');
    socket.webSocket.send(JSON.stringify({type: 'ping', requestId: '1'}));
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('a socket that never authenticates is closed', async () => {
    const socket = new TestSocket(
      await startServer({authenticationTimeoutMs: 50}),
    );
    expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unavailable);
  });

  test('the heartbeat ends only the socket that sends no pong', async () => {
    const {crew, member, memberSocket} = await setUpCrew(
      await startServer({heartbeatIntervalMs: 500}),
    );
    const silentSocket = await connectSocket(member, {autoPong: false});
    expect(await silentSocket.closeCode).toBe(ABNORMAL_CLOSURE);
    expect(await getOutcome(memberSocket.sendPost(crew))).toBe('ok');
  });

  test('a handshake past maxSockets is refused', async () => {
    const url = await startServer({maxSockets: 2});
    await setUpCrew(url);
    expect(await getHandshakeError(url)).toContain('503');
  });

  test("a socket past maxSocketsPerAuthor replaces the author's oldest", async () => {
    const {member, memberSocket} = await setUpCrew(
      await startServer({maxSocketsPerAuthor: 1}),
    );
    await connectSocket(member);
    expect(await memberSocket.closeCode).toBe(SOCKET_CLOSE_CODES.rateLimited);
  });

  test('too many unanswered requests close the socket', async () => {
    const {crew, memberSocket} = await setUpCrew(
      await startServer({maxQueuedRequestsPerSocket: 2}),
    );
    server.setDelay(500);
    await Promise.allSettled([1, 2, 3].map(() => memberSocket.sendPost(crew)));
    expect(await memberSocket.closeCode).toBe(SOCKET_CLOSE_CODES.rateLimited);
  });

  test('a socket that stops reading is ended, and its member can catch up', async () => {
    const {crew, member, memberSocket, ownerSocket} = await setUpCrew(
      await startServer(),
    );
    // 16 MiB, which is more than the kernel buffers on loopback.
    const postCount = 256;
    const ciphertext = 'A'.repeat(CREW_LIMITS.maxPostCiphertextLength);
    memberSocket.webSocket.pause();
    for (let index = 0; index < postCount; index++) {
      await ownerSocket.sendPost(crew, {ciphertext});
    }
    memberSocket.webSocket.resume();

    expect(await memberSocket.closeCode).toBe(ABNORMAL_CLOSURE);
    const receivedCount = memberSocket.getEvents().length;
    expect(receivedCount).toBeLessThan(postCount);
    expect(await member.listChanges(crew, receivedCount)).toHaveLength(
      postCount - receivedCount,
    );
  });
});

describe("the stand-in's faults", () => {
  test('dropNextReply commits the post without an ack', async () => {
    const {crew, member, memberSocket} = await setUpCrew(await startServer());
    server.dropNextReply();
    await expect(memberSocket.sendPost(crew)).rejects.toThrow('Socket closed');
    await waitUntil(() =>
      member.listChanges(crew).then(
        changes => changes.length === 1,
        () => false,
      ),
    );
  });

  test('refuseNextWrite refuses one write', async () => {
    const {crew, memberSocket} = await setUpCrew(await startServer());
    server.refuseNextWrite('member_removed');
    expect(await getOutcome(memberSocket.sendPost(crew))).toBe(
      'member_removed',
    );
    expect(await getOutcome(memberSocket.sendPost(crew))).toBe('ok');
  });

  test('refuseUploads refuses uploads only', async () => {
    const {crew, member, memberSocket} = await setUpCrew(await startServer());
    server.refuseUploads('unavailable');
    expect(await getOutcome(member.uploadMedia(crew))).toBe('unavailable');
    expect(await getOutcome(memberSocket.sendPost(crew))).toBe('ok');
  });
});
