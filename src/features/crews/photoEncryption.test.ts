import {randomBytes} from 'node:crypto';

import type {CipherContext} from './encryption';
import {
  decodeBase64Chunks,
  decryptPhotoChunks,
  encodeBase64Chunks,
  encryptPhotoChunks,
  getEncryptedPhotoSize,
} from './photoEncryption';

const context: CipherContext = {
  crew: {id: 'crew', key: 'ab'.repeat(32)},
  purpose: 'photo',
  authorRef: 'author',
  clientId: 'media',
};

function encryptPhoto(photo: Buffer) {
  return [
    ...encryptPhotoChunks(context, photo.toString('base64'), () =>
      randomBytes(24),
    ),
  ];
}

function decryptPhoto(chunks: Uint8Array[]) {
  return [
    ...decryptPhotoChunks(context, new Uint8Array(Buffer.concat(chunks))),
  ].join('');
}

test.each([1, 12_287, 12_288, 12_289, 40_000])(
  'a photo of %d bytes survives encryption, at the predicted size',
  byteCount => {
    const photo = randomBytes(byteCount);
    const chunks = encryptPhoto(photo);

    expect(decryptPhoto(chunks)).toBe(photo.toString('base64'));
    expect(Buffer.concat(chunks)).toHaveLength(
      getEncryptedPhotoSize(byteCount),
    );
  },
);

test('base64 chunks concatenate to the whole file in both directions', () => {
  const photo = randomBytes(40_000);
  const text = photo.toString('base64');

  expect([...encodeBase64Chunks(photo)].join('')).toBe(text);
  expect(Buffer.concat([...decodeBase64Chunks(text)]).equals(photo)).toBe(true);
});

test.each([
  ['reordered', [1, 0, 2]],
  ['truncated', [0, 1]],
  ['emptied', []],
])('a %s file does not decrypt', (_change, indexes) => {
  const chunks = encryptPhoto(randomBytes(30_000));
  expect(() => decryptPhoto(indexes.map(index => chunks[index]))).toThrow();
});
