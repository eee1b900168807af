import type {z} from 'zod';

import {
  changePageResponseSchema,
  CrewError,
  crewListResponseSchema,
  crewSchema,
  encodeMediaUpload,
  formatAssetRef,
  invitePreviewResponseSchema,
  mediaUploadResponseSchema,
  postPageResponseSchema,
  reportListResponseSchema,
  type ChangePage,
  type CreateCrewRequest,
  type CrewCredentials,
  type EncryptedValue,
  type InvitePreview,
  type JoinCrewRequest,
  type NewInvite,
  type PostPage,
  type ServerCrew,
  type ServerReport,
  type UpdateCrewRequest,
} from 'features/crewProtocol';
import type {CrewServer, HttpRequest} from 'services/crewServer';

/** The routes of one crew, called as one identity. */
export type CrewApi = {
  createCrew(request: Omit<CreateCrewRequest, 'id'>): Promise<ServerCrew>;
  getCrew(): Promise<ServerCrew>;
  updateCrew(request: UpdateCrewRequest): Promise<ServerCrew>;
  deleteCrew(): Promise<unknown>;
  transferCrew(ownerRef: string): Promise<ServerCrew>;
  replaceInvite(invite: NewInvite): Promise<ServerCrew>;
  previewInvite(inviteToken: string): Promise<InvitePreview>;
  joinCrew(request: JoinCrewRequest): Promise<ServerCrew>;
  updateMember(memberProfile: EncryptedValue): Promise<ServerCrew>;
  leaveCrew(): Promise<unknown>;
  removeMember(authorRef: string, invite: NewInvite): Promise<ServerCrew>;
  listPosts(beforeId: number): Promise<PostPage>;
  listChanges(afterSequence: number): Promise<ChangePage>;
  listReports(): Promise<{reports: ServerReport[]}>;
  deleteReport(clientId: string): Promise<unknown>;
  /** Resolves with the `assetRef`. */
  uploadMedia(mediaId: string, ciphertext: Uint8Array): Promise<string>;
  downloadMedia(mediaId: string): Promise<Uint8Array>;
};

async function fetchJson<Response>(
  server: CrewServer,
  schema: z.ZodType<Response>,
  request: HttpRequest,
): Promise<Response> {
  const response = schema.safeParse(await server.sendRequest(request));
  if (!response.success) {
    throw new CrewError(
      'unavailable',
      `${request.method} ${request.path} returned an invalid body`,
    );
  }
  return response.data;
}

export async function listServerCrews(
  server: CrewServer,
  credentials: CrewCredentials,
): Promise<ServerCrew[]> {
  const request = {method: 'GET', path: '/crews', credentials} as const;
  return (await fetchJson(server, crewListResponseSchema, request)).crews;
}

export function createCrewApi(
  server: CrewServer,
  credentials: CrewCredentials,
  crewId: string,
): CrewApi {
  const createRequest = (
    method: HttpRequest['method'],
    subpath: string,
    body?: object,
  ): HttpRequest => ({
    method,
    path: `/crews/${crewId}${subpath}`,
    credentials,
    body,
  });
  const fetchCrew = (
    ...route: Parameters<typeof createRequest>
  ): Promise<ServerCrew> =>
    fetchJson(server, crewSchema, createRequest(...route));
  const fetchResource = <Response>(
    schema: z.ZodType<Response>,
    subpath: string,
  ): Promise<Response> =>
    fetchJson(server, schema, createRequest('GET', subpath));
  const deleteResource = (subpath: string): Promise<unknown> =>
    server.sendRequest(createRequest('DELETE', subpath));

  return {
    createCrew: request =>
      fetchJson(server, crewSchema, {
        method: 'POST',
        path: '/crews',
        credentials,
        body: {...request, id: crewId},
      }),
    getCrew: () => fetchCrew('GET', ''),
    updateCrew: request => fetchCrew('PUT', '', request),
    deleteCrew: () => deleteResource(''),
    transferCrew: ownerRef => fetchCrew('PUT', '/owner', {ownerRef}),
    replaceInvite: invite => fetchCrew('PUT', '/invite', {invite}),
    previewInvite: inviteToken =>
      fetchJson(
        server,
        invitePreviewResponseSchema,
        createRequest('POST', '/invite/preview', {inviteToken}),
      ),
    joinCrew: request => fetchCrew('POST', '/members', request),
    updateMember: memberProfile =>
      fetchCrew('PUT', '/members/me', {memberProfile}),
    leaveCrew: () => deleteResource('/members/me'),
    removeMember: (authorRef, invite) =>
      fetchCrew('POST', `/members/${authorRef}/removal`, {invite}),
    listPosts: beforeId =>
      fetchResource(postPageResponseSchema, `/posts?before=${beforeId}`),
    listChanges: after =>
      fetchResource(changePageResponseSchema, `/changes?after=${after}`),
    listReports: () => fetchResource(reportListResponseSchema, '/reports'),
    deleteReport: clientId => deleteResource(`/reports/${clientId}`),
    async uploadMedia(mediaId, ciphertext) {
      const {assetRef} = await fetchJson(server, mediaUploadResponseSchema, {
        ...createRequest('POST', '/media'),
        ...encodeMediaUpload(mediaId, ciphertext),
      });
      return assetRef;
    },
    async downloadMedia(mediaId) {
      const body = await server.sendRequest({
        method: 'GET',
        path: formatAssetRef(crewId, mediaId),
        credentials,
        responseType: 'arraybuffer',
      });
      return new Uint8Array(body as ArrayBuffer);
    },
  };
}
