import type {SecureStorage} from 'services/secureStorage';

export function createFakeSecureStorage(): SecureStorage {
  return {};
}
