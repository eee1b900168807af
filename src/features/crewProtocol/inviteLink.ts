import {base64urlnopad, hex} from '@scure/base';

/** All three values are lowercase hex. */
export type CrewInvite = {crewId: string; inviteToken: string; crewKey: string};

type InviteLinkResult =
  /** `serverUrl` is null for a `rallycall://` link, which names no server. */
  | {status: 'valid'; invite: CrewInvite; serverUrl: string | null}
  | {status: 'damaged'}
  | {status: 'notInvite'};

const CREW_ID_END = 32;
const CREW_KEY_END = CREW_ID_END + 64;

// React Native's URL parses neither the host nor the path of a custom scheme.
const LINK_PATTERN =
  /(?:(https?:\/\/[^\s/?#]+)\/|rallycall:\/\/)join\b\/?(?:\?[^\s#]*)?(?:(?:#|%23)([\w-]*))?/gi;
/** 80 bytes in base64url. The last character carries 4 bits, so its 2 low bits are zero. */
const FRAGMENT_PATTERN = /^[\w-]{106}[AEIMQUYcgkosw048]/;

export function formatInviteLink(
  serverUrl: string,
  {crewId, inviteToken, crewKey}: CrewInvite,
): string {
  const bytes = hex.decode(crewId + crewKey + inviteToken);
  return `${serverUrl}/join#${base64urlnopad.encode(bytes)}`;
}

function decodeInvite(encodedInvite: string): CrewInvite {
  const digits = hex.encode(base64urlnopad.decode(encodedInvite));
  return {
    crewId: digits.slice(0, CREW_ID_END),
    crewKey: digits.slice(CREW_ID_END, CREW_KEY_END),
    inviteToken: digits.slice(CREW_KEY_END),
  };
}

/** Finds the first complete invite link in `text`, which can be a whole pasted message. */
export function parseInviteLink(text: string): InviteLinkResult {
  const links = [...text.matchAll(LINK_PATTERN)];
  for (const [, serverUrl, fragment = ''] of links) {
    const encodedInvite = FRAGMENT_PATTERN.exec(fragment)?.[0];
    if (encodedInvite) {
      return {
        status: 'valid',
        serverUrl: serverUrl?.toLowerCase() ?? null,
        invite: decodeInvite(encodedInvite),
      };
    }
  }
  return {status: links.length > 0 ? 'damaged' : 'notInvite'};
}
