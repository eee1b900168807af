import type {KeyValueStorage} from 'services/keyValueStorage';

import {createFakeKeyValueStorage} from './fakeKeyValueStorage';

export function createFakeSecureStorage(
  storage: KeyValueStorage = createFakeKeyValueStorage(),
) {
  function getKey(name: string): string {
    if (secureStorage.isLocked) {
      throw new Error('User interaction is not allowed');
    }
    return `keychain.${name}`;
  }
  const secureStorage = {
    isLocked: false,
    getSecret: async (name: string) => storage.getItem(getKey(name)),
    setSecret: async (name: string, value: string) =>
      storage.setItem(getKey(name), value),
    deleteSecret: async (name: string) => storage.removeItem(getKey(name)),
  };
  return secureStorage;
}
