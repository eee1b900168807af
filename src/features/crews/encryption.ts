import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {concatBytes} from '@noble/ciphers/utils.js';
import {base64, hex, utf8} from '@scure/base';
import type {z} from 'zod';

import type {CrewKey} from './crewAccess';

export const NONCE_BYTE_COUNT = 24;

/** The associated data. A ciphertext that the server moves to another context fails to decrypt. */
export type CipherContext = {
  crew: CrewKey;
  purpose: 'crew' | 'member' | 'invite' | 'post' | 'photo' | 'report';
  authorRef: string;
  clientId: string;
};

function createCipher(
  {crew, purpose, authorRef, clientId}: CipherContext,
  nonce: Uint8Array,
): ReturnType<typeof xchacha20poly1305> {
  const associatedData = `rallycall/1/${purpose}/${crew.id}/${authorRef}/${clientId}`;
  return xchacha20poly1305(
    hex.decode(crew.key),
    nonce,
    utf8.decode(associatedData),
  );
}

/** `nonce` must be random. Returns it, followed by the ciphertext and its tag. */
export function encryptBytes(
  context: CipherContext,
  plaintext: Uint8Array,
  nonce: Uint8Array,
): Uint8Array {
  return concatBytes(nonce, createCipher(context, nonce).encrypt(plaintext));
}

/** Throws when the key, the context or any byte differs. */
export function decryptBytes(
  context: CipherContext,
  bytes: Uint8Array,
): Uint8Array {
  return createCipher(context, bytes.slice(0, NONCE_BYTE_COUNT)).decrypt(
    bytes.subarray(NONCE_BYTE_COUNT),
  );
}

export function encryptJson(
  context: CipherContext,
  value: unknown,
  nonce: Uint8Array,
): string {
  return base64.encode(
    encryptBytes(context, utf8.decode(JSON.stringify(value)), nonce),
  );
}

/** Returns null for a value that fails authentication or `schema`, so one bad record cannot stop a feed. */
export function decryptJson<Value>(
  context: CipherContext,
  ciphertext: string,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    const plaintext = decryptBytes(context, base64.decode(ciphertext));
    return schema.parse(JSON.parse(utf8.encode(plaintext)));
  } catch {
    return null;
  }
}
