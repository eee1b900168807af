import {concatBytes} from '@noble/ciphers/utils.js';
import {hex} from '@scure/base';

import {collectChunks} from 'data/redux/collectChunks';
import type {AppContext} from 'data/redux/types';
import type {Transaction} from 'data/sqlite/database';
import {
  CrewError,
  type CrewCredentials,
  type EncryptedValue,
  type NewInvite,
  type ServerCrew,
} from 'features/crewProtocol';
import {
  decryptCrew,
  decryptPhotoChunks,
  encryptJson,
  encryptPhotoChunks,
  NONCE_BYTE_COUNT,
  type CipherContext,
  type Crew,
  type CrewKey,
  type Plaintexts,
} from 'features/crews';
import {createCrewApi, type CrewApi} from 'repositories/crewApi';
import {listIdentities} from 'repositories/crewIdentities';
import {saveCrewDetails} from 'repositories/crews';
import type {CrewServer} from 'services/crewServer';
import {createRandomBytes} from 'services/random';

/** One identity's access to one crew: its routes and its encryption. */
export type CrewClient = {
  api: CrewApi;
  encryptValue<Purpose extends keyof Plaintexts>(
    purpose: Purpose,
    value: Plaintexts[Purpose],
    binding?: Partial<Pick<CipherContext, 'authorRef' | 'clientId'>>,
  ): EncryptedValue;
  createInvite(): NewInvite;
  /** Resolves with the `assetRef`. */
  uploadPhoto(mediaId: string, photoBase64: string): Promise<string>;
  /** Resolves with the photo as base64. */
  downloadPhoto(mediaId: string, uploaderRef: string): Promise<string>;
  saveSnapshot(transaction: Transaction, snapshot: ServerCrew): Promise<void>;
};

export function createProtocolId(): string {
  return hex.encode(createRandomBytes(16));
}

export function createSecret(): string {
  return hex.encode(createRandomBytes(32));
}

function createNonce(): Uint8Array {
  return createRandomBytes(NONCE_BYTE_COUNT);
}

export function createCrewClient(
  server: CrewServer,
  credentials: CrewCredentials,
  crew: CrewKey,
): CrewClient {
  const {authorRef} = credentials;
  const api = createCrewApi(server, credentials, crew.id);

  const encryptValue: CrewClient['encryptValue'] = (
    purpose,
    value,
    binding,
  ) => {
    const clientId = binding?.clientId ?? createProtocolId();
    const context = {crew, purpose, authorRef, ...binding, clientId};
    return {clientId, ciphertext: encryptJson(context, value, createNonce())};
  };

  return {
    api,
    encryptValue,
    createInvite() {
      const token = createSecret();
      return {token, encryptedToken: encryptValue('invite', {token})};
    },
    async uploadPhoto(mediaId, photoBase64) {
      const chunks = await collectChunks(
        encryptPhotoChunks(
          {crew, purpose: 'photo', authorRef, clientId: mediaId},
          photoBase64,
          createNonce,
        ),
      );
      return api.uploadMedia(mediaId, concatBytes(...chunks));
    },
    async downloadPhoto(mediaId, uploaderRef) {
      const chunks = await collectChunks(
        decryptPhotoChunks(
          {crew, purpose: 'photo', authorRef: uploaderRef, clientId: mediaId},
          await api.downloadMedia(mediaId),
        ),
      );
      return chunks.join('');
    },
    saveSnapshot: (transaction, snapshot) =>
      saveCrewDetails(transaction, crew.id, {
        myRef: authorRef,
        details: decryptCrew(crew, snapshot),
        lastSequence: snapshot.lastSequence,
      }),
  };
}

/** The client of the identity under which the user is in `crew`. */
export async function getCrewClient(
  {services}: AppContext,
  crew: Crew,
): Promise<CrewClient> {
  const identities = await listIdentities(services.secureStorage);
  const credentials = identities.find(item => item.authorRef === crew.myRef);
  if (!credentials) {
    throw new CrewError(
      'unauthorized',
      `The keychain has no token for crewId ${crew.id}`,
    );
  }
  return createCrewClient(services.crewServer, credentials, crew);
}
