import {randomBytes} from 'node:crypto';
import {z} from 'zod';

import {
  decryptJson,
  encryptBytes,
  encryptJson,
  NONCE_BYTE_COUNT,
} from 'features/crews';
import {createTestDatabase} from 'test/crewServer/database';
import {dumpDatabase, dumpMediaDirectory} from 'test/crewServer/storedData';

import {createId, createSecret, TestUser} from './support/client';
import {
  createMediaDirectory,
  startServerProcess,
} from './support/serverProcess';
import {connectSocket} from './support/socket';

const PLAINTEXT = {
  crew: 'Riverside Regulars',
  owner: 'Name of the owner',
  member: 'Name of the member',
  post: 'Court 2 is booked for Sunday at 10',
  photo: 'The pixels of a team photo',
  report: 'This post is advertising',
};
const crewKey = {id: createId(), key: createSecret()};
const inviteToken = createSecret();

const createContext = (purpose, {authorRef}, clientId = createId()) => ({
  crew: crewKey,
  purpose,
  authorRef,
  clientId,
});

/** Uses the app's own encryption. */
function encryptValue(purpose, author, value) {
  const context = createContext(purpose, author);
  return {
    clientId: context.clientId,
    ciphertext: encryptJson(context, value, randomBytes(NONCE_BYTE_COUNT)),
  };
}

async function runConversation(serverUrl) {
  const [owner, member] = [new TestUser(serverUrl), new TestUser(serverUrl)];
  const crew = await owner.createCrew({
    id: crewKey.id,
    profile: encryptValue('crew', owner, PLAINTEXT.crew),
    memberProfile: encryptValue('member', owner, PLAINTEXT.owner),
    invite: {
      token: inviteToken,
      encryptedToken: encryptValue('invite', owner, inviteToken),
    },
  });
  await member.joinCrew(crew, encryptValue('member', member, PLAINTEXT.member));
  const [ownerSocket, memberSocket] = [
    await connectSocket(owner),
    await connectSocket(member),
  ];
  const photo = encryptBytes(
    createContext('photo', owner),
    Uint8Array.from(Buffer.from(PLAINTEXT.photo)),
    randomBytes(NONCE_BYTE_COUNT),
  );
  await ownerSocket.sendPost(crew, {
    ...encryptValue('post', owner, PLAINTEXT.post),
    assetRef: await owner.uploadMedia(crew, photo),
  });
  const {post} = await memberSocket.waitForMessage('post.new');
  await member.downloadMedia(post.assetRef);
  await memberSocket.reportPost(
    crew,
    post.id,
    encryptValue('report', owner, PLAINTEXT.report),
  );
  // A body parser's error quotes the body that it refuses.
  await member
    .sendBytes(
      'POST',
      `${crew.path}/members`,
      `{"inviteToken":"${inviteToken}"`,
    )
    .catch(() => undefined);
  return {crew, owner, member, post, photo};
}

let database;
let media;
let server;
let conversation;
let stores;

beforeAll(async () => {
  database = await createTestDatabase();
  media = await createMediaDirectory();
  server = await startServerProcess({
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: media.mediaDirectory,
  });
  conversation = await runConversation(server.url);
  const storedData = {
    database: await dumpDatabase(database.url),
    media: await dumpMediaDirectory(media.mediaDirectory),
  };
  await conversation.owner.sendJson('DELETE', conversation.crew.path);
  await server.stopProcess();
  stores = {...storedData, log: server.getOutput()};
});
afterAll(async () => {
  await server?.stopProcess();
  await database?.dropDatabase();
  await media?.deleteDirectory();
});

test('the other member can read the post', () => {
  const {post} = conversation;
  const context = createContext('post', post, post.clientId);
  expect(decryptJson(context, post.ciphertext, z.string())).toBe(
    PLAINTEXT.post,
  );
});

test('the inspected stores hold the conversation', () => {
  expect(stores.database).toContain(conversation.post.ciphertext);
  expect(stores.media).toContain(
    Buffer.from(conversation.photo).toString('latin1'),
  );
  expect(stores.log).toContain('/crews/:crewId/media');
});

test.each(['database', 'media', 'log'])(
  'the %s holds no plaintext, token or key',
  storeName => {
    const {owner, member} = conversation;
    const secrets = [
      ...Object.values(PLAINTEXT),
      owner.credentials.token,
      member.credentials.token,
      inviteToken,
      crewKey.key,
    ];
    const base64Runs = stores[storeName].match(/[A-Za-z0-9+/]{16,}/g) ?? [];
    const content = [
      stores[storeName],
      ...base64Runs.map(run => Buffer.from(run, 'base64').toString('latin1')),
    ].join('\n');
    expect(secrets.filter(secret => content.includes(secret))).toEqual([]);
  },
);

test('the log holds no address or id', () => {
  expect(stores.log).not.toMatch(/127\.0\.0\.1|[0-9a-f]{32}/);
});

test("a deleted crew leaves only its authors' rows", async () => {
  expect(await dumpDatabase(database.url)).not.toContain(crewKey.id);
  expect(await dumpMediaDirectory(media.mediaDirectory)).toBe('');
});
