import {
  crewListResponseSchema,
  crewSchema,
  SOCKET_CLOSE_CODES,
} from 'features/crewProtocol';

import {
  createCrewRequest,
  createEncryptedValue,
  createInvite,
  createSecret,
  TestUser,
} from './support/client';
import {
  getOutcome,
  REPOSITORIES,
  setUpCrew,
  setUpServer,
} from './support/contract';
import {connectSocket} from './support/socket';

describe.each(REPOSITORIES)('crews on $name', ({startServer}) => {
  const server = setUpServer(startServer);

  test('a new crew holds its encrypted values and its owner', async () => {
    const owner = new TestUser(server.url);
    const {authorRef} = owner;
    const request = createCrewRequest();
    expect(await owner.sendJson('POST', '/crews', request)).toEqual({
      id: request.id,
      ownerRef: authorRef,
      profile: {...request.profile, authorRef},
      photoRef: null,
      encryptedInviteToken: {...request.invite.encryptedToken, authorRef},
      members: [
        {
          authorRef,
          status: 'active',
          profile: request.memberProfile,
          joinedAt: expect.any(Number),
        },
      ],
      lastSequence: 0,
      createdAt: expect.any(Number),
    });
  });

  test('concurrent repeats of a create make one crew', async () => {
    const owner = new TestUser(server.url);
    const request = createCrewRequest();
    await Promise.all([owner.createCrew(request), owner.createCrew(request)]);
    const {crews} = await owner.getJson('/crews', crewListResponseSchema);
    expect(crews.map(crew => crew.id)).toEqual([request.id]);
  });

  test("another author cannot take a crew's id", async () => {
    const request = createCrewRequest();
    await new TestUser(server.url).createCrew(request);
    expect(await getOutcome(new TestUser(server.url).createCrew(request))).toBe(
      'id_conflict',
    );
  });

  test('a refused join does not register the author', async () => {
    const {crew} = await setUpCrew(server.url);
    const visitor = new TestUser(server.url);
    await getOutcome(visitor.joinCrew({...crew, inviteToken: createSecret()}));
    expect(await getOutcome(connectSocket(visitor))).toBe('unauthorized');
  });

  test('a repeated join keeps one membership', async () => {
    const {crew, member} = await setUpCrew(server.url);
    await member.joinCrew(crew);
    expect((await member.getJson(crew.path, crewSchema)).members).toHaveLength(
      2,
    );
  });

  test('an open socket receives the posts of a crew joined later', async () => {
    const {member, memberSocket} = await setUpCrew(server.url);
    const other = await setUpCrew(server.url);
    await member.joinCrew(other.crew);
    await other.ownerSocket.sendPost(other.crew);
    expect(await memberSocket.waitForMessage('post.new')).toMatchObject({
      crewId: other.crew.id,
    });
  });

  test("a member's new profile is announced and stored", async () => {
    const {crew, owner, member, ownerSocket} = await setUpCrew(server.url);
    const memberProfile = createEncryptedValue();
    await member.sendJson('PUT', `${crew.path}/members/me`, {memberProfile});
    await ownerSocket.waitForMessage('crew.updated');
    expect((await owner.getJson(crew.path, crewSchema)).members).toContainEqual(
      expect.objectContaining({
        authorRef: member.authorRef,
        profile: memberProfile,
      }),
    );
  });

  test('a reset invite refuses the old token, admits the new one and keeps the history', async () => {
    const {crew, owner, ownerSocket} = await setUpCrew(server.url);
    await ownerSocket.sendPost(crew);
    const invite = createInvite();
    await owner.sendJson('PUT', `${crew.path}/invite`, {invite});

    const newcomer = new TestUser(server.url);
    expect(await getOutcome(newcomer.joinCrew(crew))).toBe('invite_invalid');
    await newcomer.joinCrew({...crew, inviteToken: invite.token});
    expect(await newcomer.listChanges(crew)).toHaveLength(1);
  });

  test("a removal closes the member's sockets after telling them why", async () => {
    const {crew, owner, member, memberSocket} = await setUpCrew(server.url);
    const secondSocket = await connectSocket(member);
    await owner.removeMember(crew, member);
    for (const socket of [memberSocket, secondSocket]) {
      expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.memberRemoved);
      expect(socket.getEvents().at(-1)).toEqual({
        type: 'member.removed',
        crewId: crew.id,
        authorRef: member.authorRef,
        status: 'removed',
      });
    }
  });

  test('a removal revokes the invite that the member knew', async () => {
    const {crew, owner, member} = await setUpCrew(server.url);
    await owner.removeMember(crew, member);
    expect(await getOutcome(new TestUser(server.url).joinCrew(crew))).toBe(
      'invite_invalid',
    );
  });

  test('the owner cannot remove itself', async () => {
    const {crew, owner} = await setUpCrew(server.url);
    expect(await getOutcome(owner.removeMember(crew, owner))).toBe(
      'owner_cannot_leave',
    );
  });

  test('a member who left stays listed', async () => {
    const {crew, owner, member} = await setUpCrew(server.url);
    await member.sendJson('DELETE', `${crew.path}/members/me`);
    expect((await owner.getJson(crew.path, crewSchema)).members).toContainEqual(
      expect.objectContaining({authorRef: member.authorRef, status: 'left'}),
    );
  });

  test('a transfer moves the owner role', async () => {
    const {crew, owner, member} = await setUpCrew(server.url);
    await owner.sendJson('PUT', `${crew.path}/owner`, {
      ownerRef: member.authorRef,
    });
    expect(await getOutcome(owner.sendJson('DELETE', crew.path))).toBe(
      'not_owner',
    );
    expect(await getOutcome(member.sendJson('DELETE', crew.path))).toBe('ok');
  });

  test('a former member cannot become the owner', async () => {
    const {crew, owner, member} = await setUpCrew(server.url);
    await member.sendJson('DELETE', `${crew.path}/members/me`);
    const transfer = owner.sendJson('PUT', `${crew.path}/owner`, {
      ownerRef: member.authorRef,
    });
    expect(await getOutcome(transfer)).toBe('not_found');
  });

  test('a deleted crew answers crew_not_found', async () => {
    const {crew, owner, memberSocket} = await setUpCrew(server.url);
    await owner.sendJson('DELETE', crew.path);
    expect(await getOutcome(memberSocket.sendPost(crew))).toBe(
      'crew_not_found',
    );
  });

  test('a second device with the same credentials has the same crews and role', async () => {
    const {crew, owner} = await setUpCrew(server.url);
    const restoredOwner = new TestUser(server.url, {...owner.credentials});
    const {crews} = await restoredOwner.getJson(
      '/crews',
      crewListResponseSchema,
    );
    expect(crews).toMatchObject([
      {id: crew.id, ownerRef: restoredOwner.authorRef},
    ]);
  });

  test.each([
    ['malformed JSON', 'POST', '/crews', '{"id":', 'invalid_request'],
    ['a missing field', 'POST', '/crews', '{}', 'invalid_request'],
    [
      'an oversized body',
      'POST',
      '/crews',
      JSON.stringify({id: 'a'.repeat(20_000)}),
      'too_large',
    ],
    ['a malformed id', 'GET', '/crews/abc', undefined, 'invalid_request'],
    ['a malformed escape', 'GET', '/crews/%zz', undefined, 'invalid_request'],
    ['an unknown route', 'GET', '/crew', undefined, 'not_found'],
  ])(
    '%s is refused with its code',
    async (_title, method, path, body, expectedCode) => {
      const {owner} = await setUpCrew(server.url);
      expect(await getOutcome(owner.sendBytes(method, path, body))).toBe(
        expectedCode,
      );
    },
  );
});
