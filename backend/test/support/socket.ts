import {once} from 'node:events';
import {WebSocket, type ClientOptions} from 'ws';

import {
  CrewError,
  serverMessageSchema,
  SOCKET_CLOSE_CODES,
  SOCKET_PATH,
  type CrewEvent,
  type PostReceipt,
  type ServerMessage,
  type ServerPost,
} from 'features/crewProtocol';

import {
  createEncryptedValue,
  createId,
  type TestCrew,
  type TestUser,
} from './client';

type MessageOf<Type> = Extract<ServerMessage, {type: Type}>;
type PostFields = Partial<
  Pick<ServerPost, 'clientId' | 'ciphertext' | 'assetRef'>
>;

export function openRawSocket(
  serverUrl: string,
  options?: ClientOptions,
): WebSocket {
  return new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH, options);
}

/** A client socket that validates and records every message. */
export class TestSocket {
  readonly webSocket: WebSocket;
  readonly messages: ServerMessage[] = [];
  readonly closeCode: Promise<number>;

  constructor(serverUrl: string, options?: ClientOptions) {
    this.webSocket = openRawSocket(serverUrl, options)
      .setMaxListeners(0)
      .on('error', () => undefined)
      .on('message', data => {
        this.messages.push(serverMessageSchema.parse(JSON.parse(String(data))));
      });
    this.closeCode = new Promise(resolve =>
      this.webSocket.once('close', resolve),
    );
  }

  /** Resolves with the first matching message, past or future. Rejects when the socket closes without one. */
  private waitForMatch(
    isMatch: (message: ServerMessage) => boolean,
  ): Promise<ServerMessage> {
    return new Promise((resolve, reject) => {
      const checkMessages = (): void => {
        const message = this.messages.find(isMatch);
        if (message) {
          this.webSocket.off('message', checkMessages);
          resolve(message);
        }
      };
      this.webSocket.on('message', checkMessages);
      checkMessages();
      this.closeCode.then(code =>
        reject(new Error(`Socket closed with ${code}.`)),
      );
    });
  }

  waitForMessage<Type extends ServerMessage['type']>(
    type: Type,
    isMatch: (message: MessageOf<Type>) => boolean = () => true,
  ): Promise<MessageOf<Type>> {
    return this.waitForMatch(
      message => message.type === type && isMatch(message as MessageOf<Type>),
    ) as Promise<MessageOf<Type>>;
  }

  getEvents(): CrewEvent[] {
    return this.messages.filter(message => 'crewId' in message);
  }

  /** Resolves with the ack, or rejects with the refusal's `CrewError`. */
  async sendRequest(request: object): Promise<MessageOf<'ack'>> {
    const requestId = createId();
    this.webSocket.send(JSON.stringify({...request, requestId}));
    const reply = await this.waitForMatch(
      message => 'requestId' in message && message.requestId === requestId,
    );
    if (reply.type === 'error') {
      throw new CrewError(reply.error.code, reply.error.message);
    }
    return reply as MessageOf<'ack'>;
  }

  async sendPost(
    crew: TestCrew,
    fields: PostFields = {},
  ): Promise<PostReceipt> {
    const {post} = await this.sendRequest({
      type: 'post.new',
      crewId: crew.id,
      assetRef: null,
      ...createEncryptedValue(),
      ...fields,
    });
    return post as PostReceipt;
  }

  async hidePost(crew: TestCrew, postId: number): Promise<void> {
    await this.sendRequest({type: 'post.hide', crewId: crew.id, postId});
  }

  async reportPost(
    crew: TestCrew,
    postId: number,
    reason = createEncryptedValue(),
  ): Promise<void> {
    await this.sendRequest({
      type: 'report.new',
      crewId: crew.id,
      postId,
      ...reason,
    });
  }
}

export async function connectSocket(
  user: TestUser,
  options?: ClientOptions,
): Promise<TestSocket> {
  const socket = new TestSocket(user.serverUrl, options);
  await once(socket.webSocket, 'open');
  socket.webSocket.send(JSON.stringify({type: 'auth', ...user.credentials}));
  await socket.waitForMessage('ready').catch(async error => {
    throw (await socket.closeCode) === SOCKET_CLOSE_CODES.unauthorized
      ? new CrewError('unauthorized', error.message)
      : error;
  });
  return socket;
}
