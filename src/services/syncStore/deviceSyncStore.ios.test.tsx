import {mkdir} from '@dr.pogodin/react-native-fs';

import {createDeviceSyncStore} from './deviceSyncStore.ios';

const mockLocalFiles = new Map();
const mockCloud = {
  isCloudAvailable: jest.fn(),
  readdir: jest.fn(),
  exists: jest.fn(),
  readFile: jest.fn(),
  triggerSync: jest.fn(),
  writeFile: jest.fn(),
  unlink: jest.fn(),
};

jest.mock('react-native-cloud-storage', () => ({
  ...jest.requireActual('react-native-cloud-storage'),
  CloudStorage: jest.fn(() => mockCloud),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
  exists: async path => mockLocalFiles.has(path),
  readFile: async path => mockLocalFiles.get(path),
  writeFile: async (path, text) => mockLocalFiles.set(path, text),
}));

const store = createDeviceSyncStore();

beforeEach(() => {
  mockCloud.isCloudAvailable.mockResolvedValue(true);
  mockCloud.exists.mockImplementation(async path => path === '/.b.json.icloud');
  mockCloud.triggerSync.mockResolvedValue(undefined);
});

test('a placeholder is listed under the name of its file', async () => {
  mockCloud.readdir.mockResolvedValue(['a.json', '.b.json.icloud']);
  expect(await store.listFiles()).toEqual(['a.json', 'b.json']);
});

test.each(['ERR_FILE_NOT_FOUND', 'ERR_READ_ERROR'])(
  'a read that fails with %s starts a download',
  async code => {
    mockCloud.triggerSync.mockClear();
    mockCloud.readFile.mockRejectedValue({code});
    expect(await store.readFile('b.json')).toBeNull();
    expect(mockCloud.triggerSync).toHaveBeenCalledWith('/b.json');
  },
);

test('deleting a file that is not downloaded deletes its placeholder', async () => {
  await store.deleteFile('b.json');
  expect(mockCloud.unlink.mock.calls).toEqual([['/.b.json.icloud']]);
});

test('without an iCloud account, it is signed out', async () => {
  mockCloud.isCloudAvailable.mockResolvedValue(false);
  await expect(store.listFiles()).rejects.toMatchObject({failure: 'signedOut'});
});

test('a missing container means signed out', async () => {
  mockCloud.writeFile.mockRejectedValue({code: 'ERR_DIRECTORY_NOT_FOUND'});
  await expect(store.writeFile('a.json', '{}')).rejects.toMatchObject({
    failure: 'signedOut',
  });
});

test('the installation id is kept in a directory that backups exclude', async () => {
  const installationId = await store.getInstallationId();
  expect(await createDeviceSyncStore().getInstallationId()).toBe(
    installationId,
  );
  expect(mkdir).toHaveBeenCalledWith('/Library/installation', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
