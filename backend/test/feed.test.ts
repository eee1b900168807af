import {
  CREW_LIMITS,
  postPageResponseSchema,
  reportListResponseSchema,
} from 'features/crewProtocol';

import {createEncryptedValue} from './support/client';
import {
  getOutcome,
  REPOSITORIES,
  setUpCrew,
  setUpServer,
} from './support/contract';
import {connectSocket} from './support/socket';

const createRange = length => Array.from({length}, (_, index) => index + 1);

async function sendPosts(socket, crew, postCount) {
  for (let index = 0; index < postCount; index++) {
    await socket.sendPost(crew);
  }
}

describe.each(REPOSITORIES)('the feed on $name', ({startServer}) => {
  const server = setUpServer(startServer);

  test("a post reaches other members and the author's other devices", async () => {
    const {crew, member, memberSocket, ownerSocket} = await setUpCrew(
      server.url,
    );
    const secondDevice = await connectSocket(member);
    const fields = createEncryptedValue();
    const receipt = await memberSocket.sendPost(crew, fields);
    for (const socket of [ownerSocket, secondDevice]) {
      expect(await socket.waitForMessage('post.new')).toEqual({
        type: 'post.new',
        crewId: crew.id,
        sequence: 1,
        post: {
          ...fields,
          ...receipt,
          crewId: crew.id,
          authorRef: member.authorRef,
          assetRef: null,
        },
      });
    }
  });

  test('concurrent resends store one post and get the same receipt', async () => {
    const {crew, member, memberSocket} = await setUpCrew(server.url);
    const sockets = [memberSocket, await connectSocket(member)];
    const fields = createEncryptedValue();
    const [first, second] = await Promise.all(
      sockets.map(socket => socket.sendPost(crew, fields)),
    );
    expect(second).toEqual(first);
    expect(await member.listChanges(crew)).toHaveLength(1);
  });

  test("another author's client id does not suppress a post", async () => {
    const {crew, owner, ownerSocket, memberSocket} = await setUpCrew(
      server.url,
    );
    const fields = createEncryptedValue();
    await ownerSocket.sendPost(crew, fields);
    await memberSocket.sendPost(crew, fields);
    expect(await owner.listChanges(crew)).toHaveLength(2);
  });

  test('a resend does not restore a deleted post', async () => {
    const {crew, member, memberSocket} = await setUpCrew(server.url);
    const fields = createEncryptedValue();
    const {id} = await memberSocket.sendPost(crew, fields);
    await memberSocket.hidePost(crew, id);
    await memberSocket.sendPost(crew, fields);
    expect(
      await member.getJson(`${crew.path}/posts`, postPageResponseSchema),
    ).toEqual({posts: [], hasMore: false});
  });

  test('catch-up during concurrent writes skips no post, and live events stay in order', async () => {
    const {crew, owner, member, ownerSocket} = await setUpCrew(server.url);
    const writers = await Promise.all(
      createRange(6).map(() => connectSocket(member)),
    );
    const writing = Promise.all(
      writers.map(socket => sendPosts(socket, crew, 15)),
    );
    const sequences = [];
    while (sequences.at(-1) !== 90) {
      const changes = await owner.listChanges(crew, sequences.at(-1));
      sequences.push(...changes.map(change => change.sequence));
    }
    await writing;
    await ownerSocket.waitForMessage(
      'post.new',
      ({sequence}) => sequence === 90,
    );

    expect(sequences).toEqual(createRange(90));
    const liveEvents = ownerSocket
      .getEvents()
      .filter(({type}) => type === 'post.new');
    expect(liveEvents.map(event => event.sequence)).toEqual(createRange(90));
  });

  test('catch-up reports the deletion of a post from before the cursor', async () => {
    const {crew, member, memberSocket, ownerSocket} = await setUpCrew(
      server.url,
    );
    await sendPosts(memberSocket, crew, 2);
    await ownerSocket.hidePost(crew, 1);
    await ownerSocket.hidePost(crew, 1);
    expect(await member.listChanges(crew, 2)).toEqual([
      {type: 'post.hide', crewId: crew.id, sequence: 3, postId: 1},
    ]);
  });

  test('history pages go back to the first post', async () => {
    const {crew, member, memberSocket} = await setUpCrew(server.url);
    const postCount = CREW_LIMITS.pageSize + 3;
    await sendPosts(memberSocket, crew, postCount);
    const newest = await member.getJson(
      `${crew.path}/posts`,
      postPageResponseSchema,
    );
    const oldest = await member.getJson(
      `${crew.path}/posts?before=${newest.posts.at(-1).id}`,
      postPageResponseSchema,
    );
    expect([newest.hasMore, oldest.hasMore]).toEqual([true, false]);
    expect([...newest.posts, ...oldest.posts].map(post => post.id)).toEqual(
      createRange(postCount).reverse(),
    );
  });

  test('posts of the maximum size arrive in shorter pages', async () => {
    const {crew, member, memberSocket} = await setUpCrew(server.url);
    const ciphertext = 'A'.repeat(CREW_LIMITS.maxPostCiphertextLength);
    await Promise.all(
      createRange(6).map(() => memberSocket.sendPost(crew, {ciphertext})),
    );
    const page = await member.getJson(
      `${crew.path}/posts`,
      postPageResponseSchema,
    );
    expect([page.posts.length, page.hasMore]).toEqual([4, true]);
    expect(await member.listChanges(crew)).toHaveLength(6);
  });

  test('an unknown post can be neither deleted nor reported', async () => {
    const {crew, ownerSocket} = await setUpCrew(server.url);
    expect(await getOutcome(ownerSocket.hidePost(crew, 7))).toBe('not_found');
    expect(await getOutcome(ownerSocket.reportPost(crew, 7))).toBe('not_found');
  });

  test('malformed JSON gets an error and leaves the socket usable', async () => {
    const {crew, memberSocket} = await setUpCrew(server.url);
    memberSocket.webSocket.send('{"type":');
    expect(await memberSocket.waitForMessage('error')).toMatchObject({
      requestId: null,
      error: {code: 'invalid_request'},
    });
    expect(await getOutcome(memberSocket.sendPost(crew))).toBe('ok');
  });

  describe('reports', () => {
    async function setUpReport() {
      const fixture = await setUpCrew(server.url);
      const {crew, owner, ownerSocket, memberSocket} = fixture;
      const {id: postId} = await ownerSocket.sendPost(crew);
      const reason = createEncryptedValue();
      await memberSocket.reportPost(crew, postId, reason);
      const listReports = async () =>
        (await owner.getJson(`${crew.path}/reports`, reportListResponseSchema))
          .reports;
      return {...fixture, postId, reason, listReports};
    }

    test('the owner gets the reason and the post, live and in the list', async () => {
      const {ownerSocket, postId, reason, listReports} = await setUpReport();
      const {report} = await ownerSocket.waitForMessage('report.new');
      expect(report).toMatchObject({...reason, post: {id: postId}});
      expect(await listReports()).toEqual([report]);
    });

    test('the reporter is not named, even to an owner who wrote the post', async () => {
      const {crew, owner, member} = await setUpReport();
      const response = await owner.sendBytes('GET', `${crew.path}/reports`);
      expect(await response.text()).not.toContain(member.authorRef);
    });

    test('a member reports a post once', async () => {
      const {crew, memberSocket, postId, listReports} = await setUpReport();
      await memberSocket.reportPost(crew, postId);
      expect(await listReports()).toHaveLength(1);
    });

    test('a dismissed report stays dismissed after a resend', async () => {
      const {crew, owner, memberSocket, postId, reason, listReports} =
        await setUpReport();
      await owner.sendJson('DELETE', `${crew.path}/reports/${reason.clientId}`);
      await memberSocket.reportPost(crew, postId, reason);
      expect(await listReports()).toEqual([]);
    });

    test('deleting the post deletes its reports', async () => {
      const {crew, ownerSocket, postId, listReports} = await setUpReport();
      await ownerSocket.hidePost(crew, postId);
      expect(await listReports()).toEqual([]);
    });
  });
});
