import {randomBytes} from 'node:crypto';
import type {z} from 'zod';

import {
  changePageResponseSchema,
  CREW_ERRORS,
  CrewError,
  crewSchema,
  encodeMediaUpload,
  errorResponseSchema,
  formatAuthorizationHeader,
  mediaUploadResponseSchema,
  type CreateCrewRequest,
  type CrewCredentials,
  type EncryptedValue,
  type FeedChange,
  type NewInvite,
} from 'features/crewProtocol';

export const createId = (): string => randomBytes(16).toString('hex');
export const createSecret = (): string => randomBytes(32).toString('hex');

export function createEncryptedValue(byteCount = 48): EncryptedValue {
  return {
    clientId: createId(),
    ciphertext: randomBytes(byteCount).toString('base64'),
  };
}

export function createInvite(): NewInvite {
  return {token: createSecret(), encryptedToken: createEncryptedValue()};
}

export function createCrewRequest(): CreateCrewRequest {
  return {
    id: createId(),
    profile: createEncryptedValue(),
    memberProfile: createEncryptedValue(),
    invite: createInvite(),
  };
}

export type TestCrew = {id: string; path: string; inviteToken: string};

/** One user of the HTTP API. A refusal rejects with its `CrewError`. */
export class TestUser {
  readonly serverUrl: string;
  readonly credentials: CrewCredentials;

  constructor(
    serverUrl: string,
    credentials: CrewCredentials = {
      authorRef: createId(),
      token: createSecret(),
    },
  ) {
    this.serverUrl = serverUrl;
    this.credentials = credentials;
  }

  get authorRef(): string {
    return this.credentials.authorRef;
  }

  async sendBytes(
    method: string,
    path: string,
    body?: string | ArrayBuffer,
    contentType = 'application/json',
  ): Promise<Response> {
    const response = await fetch(this.serverUrl + path, {
      method,
      body: typeof body === 'object' ? new Uint8Array(body) : body,
      headers: {
        Authorization: formatAuthorizationHeader(this.credentials),
        'Content-Type': contentType,
      },
    });
    if (response.ok) {
      return response;
    }
    const {error} = errorResponseSchema.parse(await response.json());
    if (response.status !== CREW_ERRORS[error.code].status) {
      throw new Error(`${error.code} has the wrong status ${response.status}.`);
    }
    throw new CrewError(error.code, error.message);
  }

  async sendJson(
    method: string,
    path: string,
    body?: object,
  ): Promise<unknown> {
    const response = await this.sendBytes(method, path, JSON.stringify(body));
    return response.status === 204 ? undefined : response.json();
  }

  async getJson<Result>(
    path: string,
    schema: z.ZodType<Result>,
  ): Promise<Result> {
    return schema.parse(await this.sendJson('GET', path));
  }

  async createCrew(request = createCrewRequest()): Promise<TestCrew> {
    const {id} = crewSchema.parse(
      await this.sendJson('POST', '/crews', request),
    );
    return {id, path: `/crews/${id}`, inviteToken: request.invite.token};
  }

  async joinCrew(
    crew: TestCrew,
    memberProfile = createEncryptedValue(),
  ): Promise<void> {
    const body = {inviteToken: crew.inviteToken, memberProfile};
    crewSchema.parse(await this.sendJson('POST', `${crew.path}/members`, body));
  }

  /** Returns the crew with its new invite token. */
  async removeMember(crew: TestCrew, member: TestUser): Promise<TestCrew> {
    const invite = createInvite();
    const path = `${crew.path}/members/${member.authorRef}/removal`;
    crewSchema.parse(await this.sendJson('POST', path, {invite}));
    return {...crew, inviteToken: invite.token};
  }

  async uploadMedia(
    crew: TestCrew,
    bytes: Uint8Array = randomBytes(256),
    mediaId = createId(),
  ): Promise<string> {
    const {body, contentType} = encodeMediaUpload(mediaId, bytes);
    const response = await this.sendBytes(
      'POST',
      `${crew.path}/media`,
      body,
      contentType,
    );
    return mediaUploadResponseSchema.parse(await response.json()).assetRef;
  }

  async downloadMedia(assetRef: string): Promise<Buffer> {
    const response = await this.sendBytes('GET', assetRef);
    return Buffer.from(await response.arrayBuffer());
  }

  /** Follows the cursor to the last page. */
  async listChanges(crew: TestCrew, after = 0): Promise<FeedChange[]> {
    const {changes, cursor, hasMore} = await this.getJson(
      `${crew.path}/changes?after=${after}`,
      changePageResponseSchema,
    );
    return hasMore
      ? [...changes, ...(await this.listChanges(crew, cursor))]
      : changes;
  }
}
