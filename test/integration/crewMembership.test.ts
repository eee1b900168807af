import {
  dismissReports,
  removeMember,
  resetInvite,
  transferOwnership,
  updateCrewProfile,
} from 'data/redux/crews/managementThunks';
import {
  createCrew,
  createCrewKey,
  exitCrew,
  previewInvite,
} from 'data/redux/crews/membershipThunks';
import {loadCrewPhoto} from 'data/redux/crews/photoThunks';
import {
  blockAuthor,
  deletePost,
  postMessage,
  reportPost,
} from 'data/redux/crews/postThunks';
import {listActiveMembers} from 'features/crews';
import {hasOwnedCrew} from 'repositories/crewAccess';
import {listReports} from 'repositories/crewModeration';
import {listPosts} from 'repositories/crewPostQueries';
import {listCrews} from 'repositories/crews';
import {buildPickedPhoto} from 'test/builders/crews';
import {waitUntil} from 'test/crews/crewDevice';
import {setUpCrewFixture} from 'test/crews/crewFixture';
import {createNodeClient} from 'test/crews/nodeClient';
import {createScriptedMember} from 'test/crews/scriptedMember';

const {getServer, startDevice, startOwnerAndMember} = setUpCrewFixture();

function waitForCrew(device, expected) {
  return waitUntil(async () =>
    expect(await device.getCrew()).toMatchObject(expected),
  );
}

function listRevisions({database}) {
  return database.executeSql(
    "SELECT revision, is_deleted FROM record_revisions WHERE record_type = 'crew'",
  );
}

test('a device without a crew never contacts the server', async () => {
  const device = await startDevice();
  await device.setOnline(false);
  device.services.networkState.setOnline(true);
  await device.waitForConnection('idle');

  expect(device.services.crewServer.contactCount).toBe(0);
});

test('a member loses the invite link: the owner issues a new one and history stays', async () => {
  const owner = await startDevice();
  await owner.createCrew('Regulars', 'Maya');
  await owner.postTexts('history');
  await owner.waitForTexts(['history']);
  const lostInvite = await owner.getInvite();
  const member = await startDevice();

  await owner.dispatch(resetInvite(await owner.getCrew()));

  await expect(member.joinCrew(lostInvite, 'Leo')).rejects.toMatchObject({
    code: 'invite_invalid',
  });
  await member.joinCrew(await owner.getInvite(), 'Leo');
  await member.waitForTexts(['history']);
});

test('an invite with a wrong key has no preview', async () => {
  const {owner} = await startOwnerAndMember();
  const invite = {...(await owner.getInvite()), crewKey: '0'.repeat(64)};

  expect(
    await (await startDevice()).dispatch(previewInvite(invite)),
  ).toBeNull();
});

test('repeating a creation whose response was lost makes one crew', async () => {
  const owner = await startDevice();
  const form = {name: 'Regulars', memberName: 'Maya', photo: null};
  const thunk = createCrew(createCrewKey(), form);
  getServer().dropNextReply();
  await expect(owner.dispatch(thunk)).rejects.toMatchObject({
    code: 'unavailable',
  });

  await owner.dispatch(thunk);

  const member = await startDevice();
  await member.joinCrew(await owner.getInvite(), 'Leo');
  await waitForCrew(owner, {members: [{name: 'Maya'}, {name: 'Leo'}]});
});

test('a locked keychain never yields a second identity', async () => {
  const {owner} = await startOwnerAndMember();
  owner.services.secureStorage.isLocked = true;
  await expect(owner.createCrew('Second', 'Maya')).rejects.toThrow();

  owner.services.secureStorage.isLocked = false;
  await owner.createCrew('Second', 'Maya');

  const [first, second] = await listCrews(owner.database);
  expect(second.myRef).toBe(first.myRef);
});

test('a removed member cannot rejoin, even with the new link', async () => {
  const {owner, member} = await startOwnerAndMember();
  const {myRef} = await member.getCrew();

  await owner.dispatch(removeMember(await owner.getCrew(), myRef));

  await waitForCrew(member, {status: 'removed'});
  await expect(
    member.joinCrew(await owner.getInvite(), 'Leo'),
  ).rejects.toMatchObject({code: 'member_removed'});
});

test('a post written offline by a removed member is dropped with an error', async () => {
  const {owner, member} = await startOwnerAndMember();
  await member.setOnline(false);
  await member.postTexts('too late');
  const {myRef} = await member.getCrew();
  await owner.dispatch(removeMember(await owner.getCrew(), myRef));

  member.services.networkState.setOnline(true);

  await waitUntil(() => expect(member.getNoticeText()).toMatch(/removed you/));
  expect(await member.listOutbox()).toEqual([]);
});

test('leaving removes the crew here and the member there', async () => {
  const {owner, member} = await startOwnerAndMember();
  await waitForCrew(owner, {members: [{}, {name: 'Leo'}]});

  await member.dispatch(exitCrew(await member.getCrew()));

  expect(await listCrews(member.database)).toEqual([]);
  await waitUntil(async () =>
    expect(listActiveMembers(await owner.getCrew())).toHaveLength(1),
  );
});

test('joining and leaving each write a revision for sync', async () => {
  const {member} = await startOwnerAndMember();
  expect(await listRevisions(member)).toEqual([{revision: 1, is_deleted: 0}]);

  await member.dispatch(exitCrew(await member.getCrew()));

  expect(await listRevisions(member)).toEqual([{revision: 2, is_deleted: 1}]);
});

test('deleting a crew deletes its posts on a member’s device', async () => {
  const {owner, member} = await startOwnerAndMember();
  await owner.postTexts('hello');
  await member.waitForTexts(['hello']);

  await owner.dispatch(exitCrew(await owner.getCrew()));

  await waitForCrew(member, {status: 'deleted'});
  await member.waitForTexts([]);
});

test('a new owner can rename the crew and keep its photo', async () => {
  const [first, second] = [await startDevice(), await startDevice()];
  await first.createCrew('Regulars', 'Maya', buildPickedPhoto());
  await second.joinCrew(await first.getInvite(), 'Leo');
  const {id, myRef} = await second.getCrew();
  await first.dispatch(transferOwnership(await first.getCrew(), myRef));
  await waitForCrew(second, {ownerRef: myRef});

  await second.dispatch(
    updateCrewProfile(id, {name: 'Pros', photo: 'unchanged'}),
  );

  await waitForCrew(first, {name: 'Pros'});
  expect(await hasOwnedCrew(first.database)).toBe(false);
  expect(
    await first.dispatch(loadCrewPhoto((await first.getCrew()).photo)),
  ).toBe(buildPickedPhoto().base64);
});

test('a block hides the author in every crew', async () => {
  const {owner, member} = await startOwnerAndMember();
  const other = await createScriptedMember(
    createNodeClient(getServer().url),
    'Noor',
    {
      crewName: 'Second',
    },
  );
  await owner.joinCrew(other.invite, 'Maya');
  await member.joinCrew(other.invite, 'Leo');
  await member.postTexts('blocked');
  await owner.waitForTexts(['blocked']);
  const {crewId} = other.invite;
  await member.dispatch(postMessage(crewId, 'blocked too'));
  await other.sendPost('shown');
  const listSecondFeed = () => listPosts(owner.database, crewId, {limit: 9});
  await waitUntil(async () => expect(await listSecondFeed()).toHaveLength(2));

  const {myRef: authorRef} = await member.getCrew();
  await owner.dispatch(blockAuthor({authorRef, name: 'Leo'}));

  expect(await owner.getPosts()).toEqual([]);
  expect(await listSecondFeed()).toMatchObject([{content: {text: 'shown'}}]);
});

describe('a report', () => {
  async function reportOwnersPost() {
    const {owner, member} = await startOwnerAndMember();
    await owner.postTexts('reported');
    await member.waitForTexts(['reported']);
    await member.dispatch(reportPost((await member.getPosts())[0], 'abuse'));
    const crew = await owner.getCrew();
    const getReports = () => listReports(owner.database, crew.id);
    await waitUntil(async () => expect(await getReports()).toHaveLength(1));
    return {owner, member, crew, getReports};
  }

  test('is stored on the reporter’s device', async () => {
    const {member} = await reportOwnersPost();
    expect(await member.getPosts()).toMatchObject([{isReported: true}]);
  });

  test('reaches the owner without the reporter’s identity', async () => {
    const {member, getReports} = await reportOwnersPost();
    const [report] = await getReports();

    expect(report).toMatchObject({
      reason: 'abuse',
      post: {content: {text: 'reported'}},
    });
    expect(JSON.stringify(report)).not.toContain(
      (await member.getCrew()).myRef,
    );
  });

  test('closes when the owner keeps the post', async () => {
    const {owner, crew, getReports} = await reportOwnersPost();
    await owner.dispatch(dismissReports(crew, await getReports()));
    expect(await getReports()).toEqual([]);
  });

  test('closes when the owner removes the post for everyone', async () => {
    const {owner, member, getReports} = await reportOwnersPost();
    await owner.dispatch(deletePost((await getReports())[0].post));

    await member.waitForTexts([]);
    expect(await getReports()).toEqual([]);
  });
});
