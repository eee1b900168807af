import {hex} from '@scure/base';

/** Browsers and Node provide it; on a phone the entry point installs it. */
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

const ID_BYTE_COUNT = 12;

export function createRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

export function createRandomId(): string {
  return hex.encode(createRandomBytes(ID_BYTE_COUNT));
}

/** An unsigned 32-bit integer. */
export function createRandomSeed(): number {
  return new DataView(createRandomBytes(4).buffer).getUint32(0);
}
