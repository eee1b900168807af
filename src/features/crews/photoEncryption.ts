import {base64} from '@scure/base';

import {
  decryptBytes,
  encryptBytes,
  NONCE_BYTE_COUNT,
  type CipherContext,
} from './encryption';

/** A multiple of 3, so that the base64 of the chunks concatenates to the base64 of the file. */
const CHUNK_BYTE_COUNT = 12 * 1024;
const CHUNK_BASE64_LENGTH = (CHUNK_BYTE_COUNT / 3) * 4;
const TAG_BYTE_COUNT = 16;
const OVERHEAD_BYTE_COUNT = NONCE_BYTE_COUNT + TAG_BYTE_COUNT;
const ENCRYPTED_CHUNK_BYTE_COUNT = CHUNK_BYTE_COUNT + OVERHEAD_BYTE_COUNT;

export function* decodeBase64Chunks(text: string): Generator<Uint8Array> {
  for (let start = 0; start < text.length; start += CHUNK_BASE64_LENGTH) {
    yield base64.decode(text.slice(start, start + CHUNK_BASE64_LENGTH));
  }
}

export function* encodeBase64Chunks(bytes: Uint8Array): Generator<string> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    yield base64.encode(bytes.subarray(start, start + CHUNK_BYTE_COUNT));
  }
}

/** Binds a chunk to its index and to the chunk count, so that a reordered or truncated file fails to decrypt. */
function getChunkContext(
  context: CipherContext,
  index: number,
  chunkCount: number,
): CipherContext {
  return {...context, clientId: `${context.clientId}/${index}/${chunkCount}`};
}

export function getEncryptedPhotoSize(byteCount: number): number {
  return (
    byteCount + Math.ceil(byteCount / CHUNK_BYTE_COUNT) * OVERHEAD_BYTE_COUNT
  );
}

/** Yields the encrypted file in chunks, between which the caller can let the interface run. */
export function* encryptPhotoChunks(
  context: CipherContext,
  photoBase64: string,
  createNonce: () => Uint8Array,
): Generator<Uint8Array> {
  const chunkCount = Math.ceil(photoBase64.length / CHUNK_BASE64_LENGTH);
  let index = 0;
  for (const chunk of decodeBase64Chunks(photoBase64)) {
    yield encryptBytes(
      getChunkContext(context, index++, chunkCount),
      chunk,
      createNonce(),
    );
  }
}

/** Yields the photo's base64 in chunks. Throws at a chunk that fails authentication, and for an empty file. */
export function* decryptPhotoChunks(
  context: CipherContext,
  bytes: Uint8Array,
): Generator<string> {
  const chunkCount = Math.max(
    1,
    Math.ceil(bytes.length / ENCRYPTED_CHUNK_BYTE_COUNT),
  );
  for (let index = 0; index < chunkCount; index++) {
    const start = index * ENCRYPTED_CHUNK_BYTE_COUNT;
    yield base64.encode(
      decryptBytes(
        getChunkContext(context, index, chunkCount),
        bytes.subarray(start, start + ENCRYPTED_CHUNK_BYTE_COUNT),
      ),
    );
  }
}
