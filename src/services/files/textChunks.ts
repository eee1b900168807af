/**
 * react-native-fs converts text to and from base64 in JavaScript, which takes
 * many times the text's size in memory. A backup file therefore moves in chunks.
 */
import {appendFile, read, writeFile} from '@dr.pogodin/react-native-fs';

const CHUNK_LENGTH = 500_000;
const MAX_CONTINUATION_BYTE_COUNT = 3;
const LEADING_CONTINUATION_BYTES = /^[\x80-\xbf]*/;
const LOW_SURROGATE = /[\udc00-\udfff]/;

export async function writeTextInChunks(
  path: string,
  text: string,
): Promise<void> {
  await writeFile(path, '');
  for (let start = 0; start < text.length; ) {
    let end = start + CHUNK_LENGTH;
    if (LOW_SURROGATE.test(text.charAt(end))) {
      end++;
    }
    await appendFile(path, text.slice(start, end));
    start = end;
  }
}

/** The first UTF-8 character boundary at or after `position`. */
async function findCharacterBoundary(
  path: string,
  position: number,
): Promise<number> {
  // The library's `ascii` is Latin-1: one character per byte.
  const bytes = await read(
    path,
    MAX_CONTINUATION_BYTE_COUNT,
    position,
    'ascii',
  );
  return position + (LEADING_CONTINUATION_BYTES.exec(bytes)?.[0].length ?? 0);
}

/** Bytes that are not UTF-8 become replacement characters. */
export async function readTextInChunks(
  path: string,
  byteCount: number,
): Promise<string> {
  const chunks: string[] = [];
  for (let start = 0; start < byteCount; ) {
    const end =
      start + CHUNK_LENGTH < byteCount
        ? await findCharacterBoundary(path, start + CHUNK_LENGTH)
        : byteCount;
    chunks.push(await read(path, end - start, start, 'utf8'));
    start = end;
  }
  return chunks.join('');
}
