import {
  createCrewClient,
  createProtocolId,
  createSecret,
} from 'data/redux/crews/crewClient';
import {
  formatInviteLink,
  type CrewEvent,
  type CrewInvite,
} from 'features/crewProtocol';
import {decryptPost, type PostContent, type ReportReason} from 'features/crews';
import type {CrewServer} from 'services/crewServer';
import {createListeners} from 'test/fakes/listeners';

const MAX_POST_ID = 2 ** 31 - 1;

/** A member without an app, for tests and the preview. It creates the crew `crewName`, or joins by `invite`. */
export async function createScriptedMember(
  server: CrewServer,
  name: string,
  entry: {crewName: string} | {invite: CrewInvite},
) {
  const credentials = {authorRef: createProtocolId(), token: createSecret()};
  const crew =
    'invite' in entry
      ? {id: entry.invite.crewId, key: entry.invite.crewKey}
      : {id: createProtocolId(), key: createSecret()};
  const client = createCrewClient(server, credentials, crew);
  const {api, encryptValue} = client;
  const memberProfile = encryptValue('member', {name});

  async function enterCrew(): Promise<string> {
    if ('invite' in entry) {
      const {inviteToken} = entry.invite;
      await api.joinCrew({inviteToken, memberProfile});
      return inviteToken;
    }
    const invite = client.createInvite();
    const profile = encryptValue('crew', {
      name: entry.crewName,
      photoType: null,
    });
    await api.createCrew({profile, memberProfile, invite});
    return invite.token;
  }

  const invite = {
    crewId: crew.id,
    crewKey: crew.key,
    inviteToken: await enterCrew(),
  };
  const events = createListeners<CrewEvent>();
  const socket = server.openSocket(credentials, {
    onEvent: events.emit,
    onClose: () => undefined,
  });
  await socket.ready;

  return {
    ...client,
    name,
    authorRef: credentials.authorRef,
    invite,
    link: formatInviteLink(server.url ?? '', invite),
    socket,
    subscribeToEvents: events.subscribe,
    /** Resolves with the post's id. */
    async sendPost(content: PostContent | string, photoBase64?: string) {
      const value = encryptValue(
        'post',
        typeof content === 'string' ? {kind: 'text', text: content} : content,
      );
      const receipt = await socket.sendRequest({
        type: 'post.new',
        crewId: crew.id,
        assetRef: photoBase64
          ? await client.uploadPhoto(value.clientId, photoBase64)
          : null,
        ...value,
      });
      return receipt?.id ?? 0;
    },
    reportPost: (postId: number, authorRef: string, reason: ReportReason) =>
      socket.sendRequest({
        type: 'report.new',
        crewId: crew.id,
        postId,
        ...encryptValue('report', {reason}, {authorRef}),
      }),
    /** The newest page as the server has it, oldest first. */
    async listPosts() {
      const {posts} = await api.listPosts(MAX_POST_ID);
      return posts.map(post => decryptPost(crew, post)).reverse();
    },
    async getNewestMemberRef() {
      const {members} = await api.getCrew();
      return members[members.length - 1].authorRef;
    },
  };
}

export type ScriptedMember = Awaited<ReturnType<typeof createScriptedMember>>;
