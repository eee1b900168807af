import type {SecureStorage} from '.';

export function createDeviceSecureStorage(): SecureStorage {
  return {};
}
