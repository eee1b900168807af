import {read, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import {createDeviceFiles} from './deviceFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const FILE = {name: 'backup.json', mimeType: 'application/json', text: '{}'};
const CANCELLATION = {code: 'OPERATION_CANCELED'};

const files = createDeviceFiles();

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{uri: 'content://documents/1', size: null}]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/copy%201/import'},
  ]);
  stat.mockResolvedValue({size: 10});
  read.mockResolvedValue('{}');
});

test('saving leaves no copy in the cache', async () => {
  saveDocuments.mockResolvedValue([{uri: 'content://saved', error: null}]);
  expect(await files.saveFile(FILE)).toBe(true);
  expect(unlink).toHaveBeenCalledWith('/cache/backup.json');
});

test('a cancelled save resolves with false', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);
  expect(await files.saveFile(FILE)).toBe(false);
});

test('a save that reports an error rejects', async () => {
  saveDocuments.mockResolvedValue([{uri: 'content://saved', error: 'ENOSPC'}]);
  await expect(files.saveFile(FILE)).rejects.toThrow('ENOSPC');
});

test('a picked file is read from a copy, which is then deleted', async () => {
  expect(await files.pickFile(10)).toEqual({type: 'text', text: '{}'});
  expect(unlink).toHaveBeenCalledWith('/cache/copy 1/import');
});

test('a file above the limit is not read', async () => {
  expect(await files.pickFile(9)).toEqual({type: 'tooLarge'});
  expect(read).not.toHaveBeenCalled();
});

test('a failed read rejects', async () => {
  read.mockRejectedValue(new Error('EIO'));
  await expect(files.pickFile(10)).rejects.toThrow('EIO');
});

test('a cancelled picker is not an error', async () => {
  pick.mockRejectedValue(CANCELLATION);
  expect(await files.pickFile(10)).toEqual({type: 'cancelled'});
});
