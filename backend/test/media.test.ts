import {randomBytes} from 'node:crypto';
import {existsSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {
  CREW_LIMITS,
  encodeMediaUpload,
  getMediaId,
} from 'features/crewProtocol';

import {createEncryptedValue, createId} from './support/client';
import {
  getOutcome,
  REPOSITORIES,
  setUpCrew,
  setUpServer,
  waitUntil,
} from './support/contract';

const hasFile = (server, crew, assetRef) =>
  existsSync(path.join(server.mediaDirectory, crew.id, getMediaId(assetRef)));
const getIncomingDirectory = server =>
  path.join(server.mediaDirectory, 'incoming-uploads');

describe.each(REPOSITORIES)('media on $name', ({startServer}) => {
  const server = setUpServer(startServer);

  test('another member downloads an upload of the maximum size unchanged', async () => {
    const {crew, owner, member} = await setUpCrew(server.url);
    const bytes = randomBytes(CREW_LIMITS.maxMediaBytes);
    const downloadedBytes = await owner.downloadMedia(
      await member.uploadMedia(crew, bytes),
    );
    expect(downloadedBytes.equals(bytes)).toBe(true);
  });

  test.each([1, 1_000_000])(
    'an upload %i bytes over the limit is refused and leaves no file',
    async excessBytes => {
      const {crew, member} = await setUpCrew(server.url);
      const upload = member.uploadMedia(
        crew,
        randomBytes(CREW_LIMITS.maxMediaBytes + excessBytes),
      );
      expect(await getOutcome(upload)).toBe('too_large');
      expect(readdirSync(getIncomingDirectory(server))).toEqual([]);
    },
  );

  test('a repeated upload returns the same assetRef and keeps the first file', async () => {
    const {crew, member} = await setUpCrew(server.url);
    const mediaId = createId();
    const assetRef = await member.uploadMedia(
      crew,
      Buffer.from('first'),
      mediaId,
    );
    expect(await member.uploadMedia(crew, Buffer.from('second'), mediaId)).toBe(
      assetRef,
    );
    expect(String(await member.downloadMedia(assetRef))).toBe('first');
  });

  test("a member cannot overwrite another's upload", async () => {
    const {crew, owner, member} = await setUpCrew(server.url);
    const mediaId = getMediaId(await owner.uploadMedia(crew));
    expect(await getOutcome(member.uploadMedia(crew, undefined, mediaId))).toBe(
      'id_conflict',
    );
  });

  test('a mediaId that is not a random id is refused and leaves no file', async () => {
    const {crew, member} = await setUpCrew(server.url);
    expect(
      await getOutcome(member.uploadMedia(crew, undefined, 'photo.jpg')),
    ).toBe('invalid_request');
    expect(readdirSync(getIncomingDirectory(server))).toEqual([]);
  });

  test('a truncated multipart body is refused', async () => {
    const {crew, member} = await setUpCrew(server.url);
    const {body, contentType} = encodeMediaUpload(createId(), randomBytes(500));
    const upload = member.sendBytes(
      'POST',
      `${crew.path}/media`,
      body.slice(0, -100),
      contentType,
    );
    expect(await getOutcome(upload)).toBe('invalid_request');
  });

  test("a post cannot attach another's, another crew's or an attached upload", async () => {
    const {crew, owner, member, memberSocket} = await setUpCrew(server.url);
    const attachedRef = await member.uploadMedia(crew);
    await memberSocket.sendPost(crew, {assetRef: attachedRef});
    const assetRefs = [
      await owner.uploadMedia(crew),
      await member.uploadMedia(await member.createCrew()),
      attachedRef,
    ];
    for (const assetRef of assetRefs) {
      expect(await getOutcome(memberSocket.sendPost(crew, {assetRef}))).toBe(
        'media_not_found',
      );
    }
  });

  test('deleting a post deletes its photo', async () => {
    const {crew, member, memberSocket} = await setUpCrew(server.url);
    const assetRef = await member.uploadMedia(crew);
    const {id} = await memberSocket.sendPost(crew, {assetRef});
    await memberSocket.hidePost(crew, id);
    expect(await getOutcome(member.downloadMedia(assetRef))).toBe(
      'media_not_found',
    );
    expect(hasFile(server, crew, assetRef)).toBe(false);
  });

  test("a crew's photo survives a rename and is deleted by its replacement", async () => {
    const {crew, owner} = await setUpCrew(server.url);
    const setPhoto = photoRef =>
      owner.sendJson('PUT', crew.path, {
        profile: createEncryptedValue(),
        photoRef,
      });
    const firstRef = await owner.uploadMedia(crew);
    await setPhoto(firstRef);
    await setPhoto(firstRef);
    expect(hasFile(server, crew, firstRef)).toBe(true);
    await setPhoto(await owner.uploadMedia(crew));
    expect(hasFile(server, crew, firstRef)).toBe(false);
  });

  test('deleting a crew deletes its directory', async () => {
    const {crew, owner} = await setUpCrew(server.url);
    await owner.uploadMedia(crew);
    await owner.sendJson('DELETE', crew.path);
    expect(readdirSync(server.mediaDirectory)).not.toContain(crew.id);
  });
});

describe.each(REPOSITORIES)('upload expiry on $name', ({startServer}) => {
  const server = setUpServer(startServer, {
    limits: {unattachedMediaLifetimeMs: 2000, maintenanceIntervalMs: 100},
  });

  test('deletes unattached and interrupted uploads, and keeps attached ones', async () => {
    const {crew, member, memberSocket} = await setUpCrew(server.url);
    const attachedRef = await member.uploadMedia(crew);
    await memberSocket.sendPost(crew, {assetRef: attachedRef});
    writeFileSync(path.join(getIncomingDirectory(server), 'interrupted'), 'x');
    const unattachedRef = await member.uploadMedia(crew);

    await waitUntil(() => !hasFile(server, crew, unattachedRef));
    expect(readdirSync(getIncomingDirectory(server))).toEqual([]);
    expect(hasFile(server, crew, attachedRef)).toBe(true);
  });
});
