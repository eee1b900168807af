import {
  formatInviteLink,
  parseInviteLink,
  type CrewInvite,
} from 'features/crewProtocol';

import type {Crew} from './crew';

type InviteError = 'notInvite' | 'damaged' | 'otherServer';

/** Finds the invite in a link or a pasted message. The app never contacts a server that a link names. */
export function readInvite(
  text: string,
  serverUrl: string | null,
): {invite: CrewInvite} | {error: InviteError} {
  const link = parseInviteLink(text);
  if (link.status !== 'valid') {
    return {error: link.status};
  }
  return link.serverUrl === null || link.serverUrl === serverUrl
    ? {invite: link.invite}
    : {error: 'otherServer'};
}

export function getInviteLink(
  {id: crewId, key: crewKey, inviteToken}: Crew,
  serverUrl: string | null,
): string | null {
  return serverUrl && inviteToken
    ? formatInviteLink(serverUrl, {crewId, crewKey, inviteToken})
    : null;
}
