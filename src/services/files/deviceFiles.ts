import {CachesDirectoryPath, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import type {Files, PickedFile} from '.';
import {readTextInChunks, writeTextInChunks} from './textChunks';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Android's picker returns a content URI, whose size can be unknown until it is copied. */
async function readPickedFile(
  uri: string,
  maxByteCount: number,
): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    const {size} = await stat(path);
    return size > maxByteCount
      ? {type: 'tooLarge'}
      : {type: 'text', text: await readTextInChunks(path, size)};
  } finally {
    await unlink(path);
  }
}

export function createDeviceFiles(): Files {
  return {
    async saveFile({name, mimeType, text}) {
      const path = `${CachesDirectoryPath}/${name}`;
      try {
        await writeTextInChunks(path, text);
        const results = await saveDocuments({
          sourceUris: [encodeURI(`file://${path}`)],
          fileName: name,
          mimeType,
          copy: true,
        }).catch(ignoreCancellation);
        if (results?.[0].error) {
          throw new Error(`Cannot save ${name}: ${results[0].error}`);
        }
        return results !== null;
      } finally {
        // The file can hold health values and crew keys.
        await unlink(path);
      }
    },
    async pickFile(maxByteCount) {
      // Messengers and drives relabel JSON files, so the picker offers every type.
      const files = await pick().catch(ignoreCancellation);
      if (!files) {
        return {type: 'cancelled'};
      }
      const [{uri, size}] = files;
      return (size ?? 0) > maxByteCount
        ? {type: 'tooLarge'}
        : readPickedFile(uri, maxByteCount);
    },
  };
}
