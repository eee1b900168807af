import {Mutex} from 'async-mutex';

import type {CrewCredentials} from 'features/crewProtocol';
import type {SecureStorage} from 'services/secureStorage';

const SECRET_NAME = 'crewIdentities';

const writeQueue = new Mutex();

/** The first identity creates and joins crews. Rejects when the keychain is inaccessible. */
export async function listIdentities(
  secureStorage: SecureStorage,
): Promise<CrewCredentials[]> {
  return JSON.parse((await secureStorage.getSecret(SECRET_NAME)) ?? '[]');
}

/** Appends the unknown identities and resolves with all. A stored token is never replaced. */
export function addIdentities(
  secureStorage: SecureStorage,
  identities: CrewCredentials[],
): Promise<CrewCredentials[]> {
  return writeQueue.runExclusive(async () => {
    const stored = await listIdentities(secureStorage);
    const added = identities.filter(
      ({authorRef}) => !stored.some(known => known.authorRef === authorRef),
    );
    const merged = [...stored, ...added];
    if (added.length > 0) {
      await secureStorage.setSecret(SECRET_NAME, JSON.stringify(merged));
    }
    return merged;
  });
}

export function deleteIdentities(secureStorage: SecureStorage): Promise<void> {
  return writeQueue.runExclusive(() => secureStorage.deleteSecret(SECRET_NAME));
}
