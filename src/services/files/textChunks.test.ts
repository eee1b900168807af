import {appendFile} from '@dr.pogodin/react-native-fs';

import {readTextInChunks, writeTextInChunks} from './textChunks';

let mockBytes;

jest.mock('@dr.pogodin/react-native-fs', () => ({
  writeFile: async (_path, text) => {
    mockBytes = Buffer.from(text);
  },
  appendFile: jest.fn(async (_path, text) => {
    mockBytes = Buffer.concat([mockBytes, Buffer.from(text)]);
  }),
  read: async (_path, length, position, encoding) =>
    mockBytes.toString(
      encoding === 'ascii' ? 'latin1' : encoding,
      position,
      position + length,
    ),
}));

/** The odd prefix puts each chunk boundary inside a character. */
const TEXT = `a${'🎾'.repeat(300_000)}`;

test('a chunked write splits no character', async () => {
  await writeTextInChunks('/file', TEXT);
  expect(appendFile).toHaveBeenCalledTimes(2);
  expect(mockBytes.equals(Buffer.from(TEXT))).toBe(true);
});

test('a chunked read splits no character', async () => {
  mockBytes = Buffer.from(TEXT);
  expect(await readTextInChunks('/file', mockBytes.length)).toBe(TEXT);
});
