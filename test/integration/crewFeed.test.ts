import {loadCrewPhoto} from 'data/redux/crews/photoThunks';
import {
  blockAuthor,
  cancelPost,
  deletePost,
  markCrewRead,
  postMessage,
  setNotificationsEnabled,
} from 'data/redux/crews/postThunks';
import {setOpenCrew} from 'data/redux/crews/slice';
import {countUnreadPosts} from 'repositories/crewPostQueries';
import {buildPickedPhoto} from 'test/builders/crews';
import {waitUntil} from 'test/crews/crewDevice';
import {setUpCrewFixture} from 'test/crews/crewFixture';
import {createNodeClient} from 'test/crews/nodeClient';
import {createScriptedMember} from 'test/crews/scriptedMember';

const {getServer, startDevice, startOwnerAndMember} = setUpCrewFixture();

async function postRefusedPhoto(device, code) {
  getServer().refuseUploads(code);
  const {id} = await device.getCrew();
  await device.dispatch(postMessage(id, 'photo', buildPickedPhoto()));
  await waitUntil(async () =>
    expect(await device.listOutbox()).toMatchObject([{failureCode: code}]),
  );
}

describe('the outbox', () => {
  test('survives a restart and is sent in order', async () => {
    const {owner, member} = await startOwnerAndMember();
    await member.setOnline(false);
    await member.postTexts('one', 'two', 'three');
    member.stopSaga();

    member.services.networkState.setOnline(true);
    await startDevice(member.services);

    await owner.waitForTexts(['one', 'two', 'three']);
  });

  test('publishes a post once when its ack is lost', async () => {
    const {owner, member} = await startOwnerAndMember();
    getServer().dropNextReply();

    await member.postTexts('once');

    await waitUntil(async () => expect(await member.listOutbox()).toEqual([]));
    await member.postTexts('after');
    await owner.waitForTexts(['once', 'after']);
    await member.waitForTexts(['once', 'after']);
  });

  test('keeps the order when the first post is rate limited', async () => {
    const {owner, member} = await startOwnerAndMember();
    getServer().refuseNextWrite('rate_limited');

    await member.postTexts('first', 'second');

    await owner.waitForTexts(['first', 'second']);
  });

  test('drops a post that is refused with 403, and says why', async () => {
    const {member} = await startOwnerAndMember();
    getServer().refuseNextWrite('member_removed');

    await member.postTexts('refused');

    await waitUntil(() =>
      expect(member.getNoticeText()).toBe(
        'Not sent to Regulars. The owner removed you from this crew.',
      ),
    );
    expect(await member.listOutbox()).toEqual([]);
  });

  test('retries a failed upload until the photo arrives', async () => {
    const {owner, member} = await startOwnerAndMember();
    await postRefusedPhoto(member, 'unavailable');

    getServer().refuseUploads(null);

    await owner.waitForTexts(['photo']);
    const [post] = await owner.getPosts();
    expect(await owner.dispatch(loadCrewPhoto(post))).toBe(
      buildPickedPhoto().base64,
    );
  });

  test('sends the posts behind a failed upload once it is cancelled', async () => {
    const {owner, member} = await startOwnerAndMember();
    await postRefusedPhoto(member, 'unavailable');
    await member.postTexts('behind');

    await member.dispatch(cancelPost((await member.listOutbox())[0]));

    await owner.waitForTexts(['behind']);
  });

  test('lets later posts pass a photo that the full crew refuses', async () => {
    const {owner, member} = await startOwnerAndMember();
    await postRefusedPhoto(member, 'crew_storage_full');

    await member.postTexts('behind');

    await owner.waitForTexts(['behind']);
    expect((await member.listOutbox())[0].content.text).toBe('photo');
  });
});

describe('catching up', () => {
  test('delivers the posts and deletions missed while offline', async () => {
    const {owner, member} = await startOwnerAndMember();
    await owner.postTexts('deleted', 'kept');
    await member.waitForTexts(['deleted', 'kept']);
    await member.setOnline(false);
    await owner.dispatch(deletePost((await owner.getPosts())[0]));
    await owner.postTexts('missed');
    await owner.waitForTexts(['kept', 'missed']);

    await member.setOnline(true);

    await member.waitForTexts(['kept', 'missed']);
  });

  test('resumes after the server was unreachable', async () => {
    const {owner, member} = await startOwnerAndMember();
    getServer().setOffline(true);
    await member.waitForConnection('unreachable');
    await member.postTexts('waited');

    getServer().setOffline(false);

    await owner.waitForTexts(['waited']);
  });

  test('gives a new member several pages of history', async () => {
    const client = createNodeClient(getServer().url);
    const owner = await createScriptedMember(client, 'Leo', {crewName: 'Old'});
    const texts = Array.from({length: 120}, (_text, index) => `post ${index}`);
    for (const text of texts) {
      await owner.sendPost(text);
    }
    const member = await startDevice();

    await member.joinCrew(owner.invite, 'Maya');

    await member.waitForTexts(texts);
  });

  test('continues past a post that cannot be decrypted', async () => {
    const owner = await startDevice();
    await owner.createCrew('Regulars', 'Maya');
    const invite = {...(await owner.getInvite()), crewKey: '0'.repeat(64)};
    const client = createNodeClient(getServer().url);
    const wrongKeyMember = await createScriptedMember(client, 'Leo', {invite});

    await wrongKeyMember.sendPost('unreadable');
    await owner.postTexts('readable');

    await owner.waitForTexts([undefined, 'readable']);
  });
});

test('unread posts are those of others since the feed was last read', async () => {
  const {owner, member} = await startOwnerAndMember();
  const {id} = await owner.getCrew();
  await member.postTexts('read');
  await owner.waitForTexts(['read']);
  await owner.dispatch(markCrewRead(id));

  await member.postTexts('unread');
  await owner.waitForTexts(['read', 'unread']);
  await owner.postTexts('own');
  await owner.waitForTexts(['read', 'unread', 'own']);

  expect(await countUnreadPosts(owner.database, id)).toBe(1);
});

describe('a notification', () => {
  /** Events are handled in order, so the deletion shows that the post's event has been. */
  async function listNotifications(receiver, sender) {
    await sender.postTexts('Court 2 at 10');
    await sender.waitForTexts(['Court 2 at 10']);
    await sender.dispatch(deletePost((await sender.getPosts())[0]));
    await waitUntil(async () =>
      expect((await receiver.getCrew()).cursor).toBe(2),
    );
    return receiver.services.pushGateway.shownMessages;
  }

  test('names the crew, the author and the text', async () => {
    const {owner, member} = await startOwnerAndMember();
    expect(await listNotifications(owner, member)).toMatchObject([
      {title: 'Regulars', body: 'Leo: Court 2 at 10'},
    ]);
  });

  test('is not shown for the user’s own post', async () => {
    const {owner} = await startOwnerAndMember();
    expect(await listNotifications(owner, owner)).toEqual([]);
  });

  test.each([
    ['the feed is visible', crew => setOpenCrew(crew.id)],
    ['notifications are off', () => setNotificationsEnabled(false)],
    [
      'the author is blocked',
      crew => blockAuthor({authorRef: crew.myRef, name: 'Leo'}),
    ],
  ])('is not shown when %s', async (_condition, createAction) => {
    const {owner, member} = await startOwnerAndMember();
    await owner.dispatch(createAction(await member.getCrew()));
    expect(await listNotifications(owner, member)).toEqual([]);
  });
});
