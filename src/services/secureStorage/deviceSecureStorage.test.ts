import {getGenericPassword, setGenericPassword} from 'react-native-keychain';

import {createDeviceSecureStorage} from './deviceSecureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const storage = createDeviceSecureStorage();

test('returns the stored password', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({
    service: 'app.rallycall.name',
    username: 'name',
    password: 'secret',
    storage: 'keychain',
  });
  expect(await storage.getSecret('name')).toBe('secret');
});

test('returns null for an absent item', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await storage.getSecret('name')).toBeNull();
});

test('does not report an access error as an absent item', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('locked'));
  await expect(storage.getSecret('name')).rejects.toThrow('locked');
});

test('rejects when the keychain reports that it stored nothing', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(storage.setSecret('name', 'secret')).rejects.toThrow(
    'did not store the secret name',
  );
});
