import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {SecureStorage} from '.';

function getServiceName(name: string): string {
  return `app.rallycall.${name}`;
}

export function createDeviceSecureStorage(): SecureStorage {
  return {
    async getSecret(name) {
      const item = await getGenericPassword({service: getServiceName(name)});
      return item ? item.password : null;
    },
    async setSecret(name, value) {
      const result = await setGenericPassword(name, value, {
        service: getServiceName(name),
        // The watch can launch the app while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      });
      if (!result) {
        throw new Error(`The keychain did not store the secret ${name}`);
      }
    },
    async deleteSecret(name) {
      await resetGenericPassword({service: getServiceName(name)});
    },
  };
}
