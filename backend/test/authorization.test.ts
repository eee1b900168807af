import {
  createEncryptedValue,
  createId,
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

const ROLES = ['impostor', 'outsider', 'leaver', 'removed', 'member', 'owner'];
const NON_MEMBERS = {
  impostor: 'unauthorized',
  outsider: 'not_member',
  leaver: 'not_member',
  removed: 'member_removed',
};
const MEMBERS_ONLY = {...NON_MEMBERS, member: 'ok', owner: 'ok'};
const OWNER_ONLY = {...NON_MEMBERS, member: 'not_owner', owner: 'ok'};
const INVITE_HOLDERS = {...MEMBERS_ONLY, outsider: 'ok', leaver: 'ok'};
const WITHOUT_INVITE = {
  ...MEMBERS_ONLY,
  outsider: 'invite_invalid',
  leaver: 'invite_invalid',
};

const route = (method, suffix, createBody?) => (user, fixture) =>
  user.sendJson(method, fixture.crew.path + suffix, createBody?.(fixture));
const event = sendEvent => async (user, fixture) =>
  sendEvent(await connectSocket(user), fixture);

const CASES = [
  ['GET crew', MEMBERS_ONLY, route('GET', '')],
  [
    'PUT crew',
    OWNER_ONLY,
    route('PUT', '', () => ({profile: createEncryptedValue(), photoRef: null})),
  ],
  ['DELETE crew', OWNER_ONLY, route('DELETE', '')],
  [
    'PUT owner',
    OWNER_ONLY,
    route('PUT', '/owner', ({author}) => ({ownerRef: author.authorRef})),
  ],
  [
    'PUT invite',
    OWNER_ONLY,
    route('PUT', '/invite', () => ({invite: createInvite()})),
  ],
  [
    'POST invite preview',
    INVITE_HOLDERS,
    route('POST', '/invite/preview', ({crew}) => ({
      inviteToken: crew.inviteToken,
    })),
  ],
  [
    'POST invite preview with a wrong token',
    WITHOUT_INVITE,
    route('POST', '/invite/preview', () => ({inviteToken: createSecret()})),
  ],
  ['POST members', INVITE_HOLDERS, (user, {crew}) => user.joinCrew(crew)],
  [
    'POST members with a wrong token',
    WITHOUT_INVITE,
    (user, {crew}) => user.joinCrew({...crew, inviteToken: createSecret()}),
  ],
  [
    'PUT members/me',
    MEMBERS_ONLY,
    route('PUT', '/members/me', () => ({
      memberProfile: createEncryptedValue(),
    })),
  ],
  [
    'DELETE members/me',
    {...MEMBERS_ONLY, owner: 'owner_cannot_leave'},
    route('DELETE', '/members/me'),
  ],
  [
    'POST removal',
    OWNER_ONLY,
    (user, {crew, author}) => user.removeMember(crew, author),
  ],
  ['GET posts', MEMBERS_ONLY, route('GET', '/posts')],
  ['GET changes', MEMBERS_ONLY, route('GET', '/changes?after=0')],
  ['GET reports', OWNER_ONLY, route('GET', '/reports')],
  ['DELETE report', OWNER_ONLY, route('DELETE', `/reports/${createId()}`)],
  ['POST media', MEMBERS_ONLY, (user, {crew}) => user.uploadMedia(crew)],
  [
    'GET media',
    MEMBERS_ONLY,
    (user, {assetRef}) => user.downloadMedia(assetRef),
  ],
  ['post.new', MEMBERS_ONLY, event((socket, {crew}) => socket.sendPost(crew))],
  [
    "post.hide of another's post",
    OWNER_ONLY,
    event((socket, {crew, postId}) => socket.hidePost(crew, postId)),
  ],
  [
    'report.new',
    MEMBERS_ONLY,
    event((socket, {crew, postId}) => socket.reportPost(crew, postId)),
  ],
];

describe.each(REPOSITORIES)('authorization on $name', ({startServer}) => {
  const server = setUpServer(startServer);

  /** The impostor presents the owner's authorRef with another token. */
  async function setUpRoles() {
    const {
      owner,
      member: author,
      memberSocket,
      crew: firstCrew,
    } = await setUpCrew(server.url);
    const [member, removed, leaver, outsider] = Array.from(
      {length: 4},
      () => new TestUser(server.url),
    );
    await outsider.createCrew();
    for (const user of [member, removed, leaver]) {
      await user.joinCrew(firstCrew);
    }
    await leaver.sendJson('DELETE', `${firstCrew.path}/members/me`);
    const crew = await owner.removeMember(firstCrew, removed);
    const assetRef = await author.uploadMedia(crew);
    const {id: postId} = await memberSocket.sendPost(crew, {assetRef});
    const impostor = new TestUser(server.url, {
      authorRef: owner.authorRef,
      token: createSecret(),
    });
    const users = {impostor, outsider, leaver, removed, member, owner};
    return {crew, author, assetRef, postId, users};
  }

  test.each(CASES)('%s', async (_title, expectedOutcomes, sendRequest) => {
    const fixture = await setUpRoles();
    const outcomes = {};
    for (const role of ROLES) {
      outcomes[role] = await getOutcome(
        sendRequest(fixture.users[role], fixture),
      );
    }
    expect(outcomes).toEqual(expectedOutcomes);
  });

  test('GET /crews lists the crew to its current members only', async () => {
    const {crew, users} = await setUpRoles();
    const listedTo = [];
    for (const role of ROLES.filter(name => name !== 'impostor')) {
      const {crews} = await users[role].sendJson('GET', '/crews');
      if (crews.some(({id}) => id === crew.id)) {
        listedTo.push(role);
      }
    }
    expect(listedTo).toEqual(['member', 'owner']);
  });

  test('an impostor can neither create nor list crews', async () => {
    const {impostor} = (await setUpRoles()).users;
    expect(await getOutcome(impostor.createCrew())).toBe('unauthorized');
    expect(await getOutcome(impostor.sendJson('GET', '/crews'))).toBe(
      'unauthorized',
    );
  });

  test('a request without credentials is unauthorized', async () => {
    const {assetRef} = await setUpRoles();
    expect((await fetch(server.url + assetRef)).status).toBe(401);
  });

  test('each event reaches only the roles that may read it', async () => {
    const {crew, author, users} = await setUpRoles();
    const sockets = {};
    for (const role of ROLES.filter(name => name !== 'impostor')) {
      sockets[role] = await connectSocket(users[role]);
    }
    const {id} = await sockets.member.sendPost(crew);
    await sockets.member.reportPost(crew, id);
    await sockets.owner.waitForMessage('report.new');
    await sockets.owner.hidePost(crew, id);
    await users.owner.removeMember(crew, author);
    await users.owner.sendJson('DELETE', crew.path);
    await sockets.owner.waitForMessage('crew.deleted');

    const eventTypes = {};
    for (const [role, socket] of Object.entries(sockets)) {
      await socket.sendRequest({type: 'ping'});
      eventTypes[role] = socket
        .getEvents()
        .filter(({post}) => !post || post.id === id)
        .map(({type}) => type);
    }
    const laterTypes = [
      'post.hide',
      'member.removed',
      'crew.updated',
      'crew.deleted',
    ];
    expect(eventTypes).toEqual({
      outsider: [],
      leaver: [],
      removed: [],
      member: ['post.new', ...laterTypes],
      owner: ['post.new', 'report.new', ...laterTypes],
    });
  });
});
