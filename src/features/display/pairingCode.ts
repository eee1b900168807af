import {base32crockford, hex} from '@scure/base';

export const TOKEN_BYTE_COUNT = 3;

const LINK_PREFIX = 'rallycall://display';
/** Four bytes of address, two of port, the token and a checksum, in Crockford's base 32. */
const CODE_LENGTH = 16;
const PORT_OFFSET = 4;
const TOKEN_OFFSET = 6;
const CHECKSUM_OFFSET = TOKEN_OFFSET + TOKEN_BYTE_COUNT;
/** A prime, so the checksum changes with any one mistyped character. */
const CHECKSUM_MODULUS = 251;

/** Where a display listens. `host` is an IPv4 address and `token` is hexadecimal. */
export type DisplayAddress = {host: string; port: number; token: string};

export type PairingCodeError = 'length' | 'mistyped' | 'notLocal';

/** True for the private, shared and link-local IPv4 ranges, which the internet does not route. */
export function isLocalHost(host: string): boolean {
  const [first, second] = host.split('.').map(Number);
  return (
    first === 10 ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168) ||
    (first === 100 && second >= 64 && second <= 127) ||
    (first === 169 && second === 254)
  );
}

function getChecksum(bytes: Uint8Array): number {
  return bytes
    .subarray(0, CHECKSUM_OFFSET)
    .reduce((sum, byte) => (sum * 256 + byte) % CHECKSUM_MODULUS, 0);
}

/** Four groups of four characters, joined by hyphens. */
export function formatPairingCode({host, port, token}: DisplayAddress): string {
  const bytes = new Uint8Array(CHECKSUM_OFFSET + 1);
  bytes.set(host.split('.').map(Number));
  new DataView(bytes.buffer).setUint16(PORT_OFFSET, port);
  bytes.set(hex.decode(token), TOKEN_OFFSET);
  bytes[CHECKSUM_OFFSET] = getChecksum(bytes);
  return base32crockford.encode(bytes).replace(/(.{4})(?=.)/g, '$1-');
}

export function formatDisplayLink(code: string): string {
  return `${LINK_PREFIX}?code=${code}`;
}

/** The code of a display link, which may be invalid or empty; null for any other text. */
export function findLinkCode(url: string): string | null {
  const match = /^rallycall:\/\/display\/?(?:\?(.*))?$/i.exec(url.trim());
  return match && (/(?:^|&)code=([^&#]*)/.exec(match[1] ?? '')?.[1] ?? '');
}

/** Accepts a code in any case and with any separators, O for 0, I or L for 1, or a pasted link. */
export function parsePairingCode(
  text: string,
): {address: DisplayAddress} | {error: PairingCodeError} {
  const code = (findLinkCode(text) ?? text).replace(/[^0-9a-z]/gi, '');
  if (code.length !== CODE_LENGTH) {
    return {error: 'length'};
  }
  // U is the only letter that the alphabet neither has nor replaces.
  if (/u/i.test(code)) {
    return {error: 'mistyped'};
  }
  const bytes = base32crockford.decode(code);
  if (bytes[CHECKSUM_OFFSET] !== getChecksum(bytes)) {
    return {error: 'mistyped'};
  }
  const address = {
    host: bytes.subarray(0, PORT_OFFSET).join('.'),
    port: bytes[PORT_OFFSET] * 256 + bytes[PORT_OFFSET + 1],
    token: hex.encode(bytes.subarray(TOKEN_OFFSET, CHECKSUM_OFFSET)),
  };
  // A link from a web page must not make the phone send names to the internet.
  return isLocalHost(address.host) ? {address} : {error: 'notLocal'};
}
