import {loadCrewPhoto, pickCrewPhoto} from 'data/redux/crews/photoThunks';
import {postMessage, postResult, reportPost} from 'data/redux/crews/postThunks';
import {exportCrewAccess} from 'repositories/crewAccess';
import {listReports} from 'repositories/crewModeration';
import {buildPickedPhoto, buildSharedMatch} from 'test/builders/crews';
import {createTestDatabase} from 'test/crewServer/database';
import {dumpDatabase, dumpMediaDirectory} from 'test/crewServer/storedData';
import {startCrewDevice, waitUntil} from 'test/crews/crewDevice';
import {createCrewServices} from 'test/crews/nodeClient';

import {
  createMediaDirectory,
  startServerProcess,
} from '../../backend/test/support/serverProcess';

const PLAINTEXT = {
  crewName: 'Riverside Regulars',
  crewPhoto: 'pixels of the crew photo',
  ownerName: 'Maya Okonkwo',
  memberName: 'Leo Marchetti',
  message: 'Court 2 is booked for Sunday',
  caption: 'Best light of the year',
  photo: 'pixels of the posted photo',
  playerName: 'Noor Haddad',
  sport: 'pickleball',
  reportReason: 'offensive',
};

let database;
let media;
let server;
let owner;
let member;
let stores;

async function runConversation() {
  const {crewName, ownerName, message, caption, playerName, sport} = PLAINTEXT;
  await owner.createCrew(
    crewName,
    ownerName,
    buildPickedPhoto(PLAINTEXT.crewPhoto),
  );
  await member.joinCrew(await owner.getInvite(), PLAINTEXT.memberName);
  const {id} = await member.getCrew();

  await member.postTexts(message);
  member.services.photoPicker.nextPhoto = buildPickedPhoto(
    PLAINTEXT.photo,
    'GPS 40.4 -3.7',
  );
  const photo = await member.dispatch(pickCrewPhoto('post'));
  await member.dispatch(postMessage(id, caption, photo));
  const match = buildSharedMatch({A: [playerName], B: [null], sport});
  await member.dispatch(postResult(id, '', match, {}));
  await owner.waitForTexts([message, caption, '']);

  const [firstPost] = await owner.getPosts();
  await owner.dispatch(reportPost(firstPost, PLAINTEXT.reportReason));
  await waitUntil(async () =>
    expect(await listReports(owner.database, id)).toHaveLength(1),
  );
}

/** `content`, followed by the decoding of each of its base64 and hex runs. */
function appendDecodedRuns(content: string) {
  const decodeRuns = (pattern, encoding) =>
    (content.match(pattern) ?? []).map(run =>
      Buffer.from(run, encoding).toString('latin1'),
    );
  return [
    content,
    ...decodeRuns(/[A-Za-z0-9+/]{16,}/g, 'base64'),
    ...decodeRuns(/[0-9a-f]{16,}/g, 'hex'),
  ].join('\n');
}

beforeAll(async () => {
  database = await createTestDatabase();
  media = await createMediaDirectory();
  server = await startServerProcess({
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: media.mediaDirectory,
  });
  owner = await startCrewDevice(createCrewServices(server.url));
  member = await startCrewDevice(createCrewServices(server.url));
  await runConversation();
  stores = {
    database: await dumpDatabase(database.url),
    'media directory': await dumpMediaDirectory(media.mediaDirectory),
    log: server.getOutput(),
  };
});

afterAll(async () => {
  owner?.stopSaga();
  member?.stopSaga();
  await server?.stopProcess();
  await database?.dropDatabase();
  await media?.deleteDirectory();
});

test('the inspected stores hold the conversation', async () => {
  const [textPost, photoPost] = await owner.getPosts();
  expect(stores.database).toContain(textPost.clientId);
  expect(stores['media directory']).toContain(photoPost.mediaId);
  expect(stores.log).toContain('/crews/:crewId/media');
});

test.each(['database', 'media directory', 'log'])(
  'the server’s %s holds no plaintext, key or token of a conversation',
  async storeName => {
    const {key, inviteToken} = await owner.getCrew();
    const secrets = [...Object.values(PLAINTEXT), key, inviteToken];
    for (const device of [owner, member]) {
      const access = await exportCrewAccess(
        device.database,
        device.services.secureStorage,
      );
      secrets.push(access.identities[0].token);
    }
    const content = appendDecodedRuns(stores[storeName]);

    expect(secrets.filter(secret => content.includes(secret))).toEqual([]);
  },
);

test('a photo reaches the other member without its metadata', async () => {
  const [, photoPost] = await owner.getPosts();
  expect(await owner.dispatch(loadCrewPhoto(photoPost))).toBe(
    buildPickedPhoto(PLAINTEXT.photo).base64,
  );
});

test('a health value passed with a result does not enter the outbox', async () => {
  await member.setOnline(false);
  const match = buildSharedMatch({A: ['Leo'], B: [null], calories: 612});

  await member.dispatch(postResult((await member.getCrew()).id, '', match, {}));

  const [{content}] = await member.listOutbox();
  expect(content.result).toEqual(buildSharedMatch({A: ['Leo'], B: [null]}));
});
