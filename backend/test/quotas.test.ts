import {randomBytes} from 'node:crypto';

import {CREW_LIMITS} from 'features/crewProtocol';

import {TestUser} from './support/client';
import {
  getOutcome,
  REPOSITORIES,
  setUpCrew,
  setUpServer,
  waitUntil,
} from './support/contract';

async function countOutcomes(requests) {
  const counts = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe.each(REPOSITORIES)('crew quotas on $name', ({startServer}) => {
  const server = setUpServer(startServer, {
    limits: {maxCrewStorageBytes: 10_000},
  });

  test('concurrent joins stop at maxMembersPerCrew', async () => {
    const crew = await new TestUser(server.url).createCrew();
    for (let count = 1; count < CREW_LIMITS.maxMembersPerCrew - 2; count++) {
      await new TestUser(server.url).joinCrew(crew);
    }
    const joins = Array.from({length: 5}, () =>
      new TestUser(server.url).joinCrew(crew),
    );
    expect(await countOutcomes(joins)).toEqual({ok: 2, crew_full: 3});
  });

  test('concurrent creates stop at maxCrewsPerAuthor', async () => {
    const owner = new TestUser(server.url);
    const creates = Array.from(
      {length: CREW_LIMITS.maxCrewsPerAuthor + 3},
      () => owner.createCrew(),
    );
    expect(await countOutcomes(creates)).toEqual({
      ok: CREW_LIMITS.maxCrewsPerAuthor,
      too_many_crews: 3,
    });
  });

  async function setUpFullCrew() {
    const fixture = await setUpCrew(server.url);
    const {crew, member, memberSocket} = fixture;
    const assetRef = await member.uploadMedia(crew, randomBytes(8800));
    return {
      ...fixture,
      postId: (await memberSocket.sendPost(crew, {assetRef})).id,
    };
  }

  test('a full crew refuses posts and uploads', async () => {
    const {crew, member, memberSocket} = await setUpFullCrew();
    const requests = [memberSocket.sendPost(crew), member.uploadMedia(crew)];
    expect(await countOutcomes(requests)).toEqual({crew_storage_full: 2});
  });

  test('a full crew accepts reports', async () => {
    const {crew, ownerSocket, postId} = await setUpFullCrew();
    expect(await getOutcome(ownerSocket.reportPost(crew, postId))).toBe('ok');
  });

  test("deleting a post frees the crew's storage", async () => {
    const {crew, member, ownerSocket, postId} = await setUpFullCrew();
    await ownerSocket.hidePost(crew, postId);
    expect(await getOutcome(member.uploadMedia(crew, randomBytes(8800)))).toBe(
      'ok',
    );
  });
});

describe.each(REPOSITORIES)('server quotas on $name', ({startServer}) => {
  const server = setUpServer(startServer, {
    limits: {
      maxTotalStorageBytes: 10_000,
      maxMemberRecordsPerCrew: 2,
      maintenanceIntervalMs: 100,
    },
  });

  test('former members count toward maxMemberRecordsPerCrew, and can rejoin', async () => {
    const {crew, member} = await setUpCrew(server.url);
    await member.sendJson('DELETE', `${crew.path}/members/me`);
    expect(await getOutcome(new TestUser(server.url).joinCrew(crew))).toBe(
      'crew_full',
    );
    expect(await getOutcome(member.joinCrew(crew))).toBe('ok');
  });

  test('a full server refuses every crew until one frees storage', async () => {
    const large = await setUpCrew(server.url);
    const {crew, memberSocket} = await setUpCrew(server.url);
    await large.owner.uploadMedia(large.crew, randomBytes(9400));
    expect(await getOutcome(memberSocket.sendPost(crew))).toBe(
      'server_storage_full',
    );

    await large.owner.sendJson('DELETE', large.crew.path);
    await waitUntil(
      async () => (await getOutcome(memberSocket.sendPost(crew))) === 'ok',
    );
  });
});
