import {stripPhotoMetadata} from './photoMetadata';

const encodeText = (text: string) => [...Buffer.from(text, 'latin1')];

function buildSegment(marker: number, payload: number[]) {
  return [0xff, marker, 0, payload.length + 2, ...payload];
}

function buildChunk(type: string, data: string) {
  return [0, 0, 0, data.length, ...encodeText(type + data), 1, 2, 3, 4];
}

const START = [0xff, 0xd8];
const SCAN = [...buildSegment(0xda, [1, 2]), 7, 0xff, 0, 0xff, 0xd0, 9];
const END = [0xff, 0xd9];
const PNG_START = encodeText('\x89PNG\r\n\x1a\n');

/** Little-endian, with a GPS pointer and then an orientation of 6. */
const EXIF = buildSegment(0xe1, [
  ...encodeText('Exif\0\0II*\0'),
  ...[8, 0, 0, 0, 2, 0],
  ...[0x25, 0x88, 4, 0, 1, 0, 0, 0, 38, 0, 0, 0],
  ...[0x12, 0x01, 3, 0, 1, 0, 0, 0, 6, 0, 0, 0],
  ...encodeText('\0\0\0\0latitude 40.4'),
]);

function stripFile(...parts: number[][]) {
  const file = stripPhotoMetadata(Uint8Array.from(parts.flat()));
  return file && [...file.bytes];
}

test('replaces EXIF with a segment that holds only the orientation', () => {
  expect(Buffer.from(stripFile(START, EXIF, SCAN, END)).toString('hex')).toBe(
    'ffd8' +
      'ffe100224578696600004d4d002a00000008' +
      '0001011200030000000100060000' +
      '00000000' +
      'ffda0004010207ff00ffd009ffd9',
  );
});

test.each([
  ['XMP', buildSegment(0xe1, encodeText('http://ns.adobe.com/xap/ 40.4'))],
  ['IPTC', buildSegment(0xed, encodeText('Photoshop 3.0 Madrid'))],
  ['a comment', buildSegment(0xfe, encodeText('Madrid'))],
  ['damaged EXIF', buildSegment(0xe1, encodeText('Exif\0\0II*\0\xff\xff\0\0'))],
])('removes %s from a JPEG', (_name, segment) => {
  expect(stripFile(START, segment, SCAN, END)).toEqual(
    [START, SCAN, END].flat(),
  );
});

test('removes metadata between the scans of a progressive JPEG', () => {
  const comment = buildSegment(0xfe, encodeText('Madrid'));
  expect(stripFile(START, SCAN, comment, SCAN, END)).toEqual(
    [START, SCAN, SCAN, END].flat(),
  );
});

test('removes what a motion photo appends to the image', () => {
  expect(stripFile(START, SCAN, END, START, EXIF, SCAN, END)).toEqual(
    [START, SCAN, END].flat(),
  );
});

test('keeps the colour profile', () => {
  const profile = buildSegment(0xe2, encodeText('ICC_PROFILE\0P3'));
  expect(stripFile(START, profile, SCAN, END)).toEqual(
    [START, profile, SCAN, END].flat(),
  );
});

test('removes the EXIF and text chunks of a PNG', () => {
  const [header, exif, text, pixels, end] = [
    buildChunk('IHDR', 'size'),
    buildChunk('eXIf', '40.4'),
    buildChunk('iTXt', 'Madrid'),
    buildChunk('IDAT', 'pixels'),
    buildChunk('IEND', ''),
  ];
  expect(stripFile(PNG_START, header, exif, text, pixels, end)).toEqual(
    [PNG_START, header, pixels, end].flat(),
  );
});

test.each([
  ['an empty file', []],
  ['a GIF', encodeText('GIF89a')],
  ['a JPEG cut inside a scan', [START, SCAN].flat()],
  ['a JPEG cut inside a header', [...START, 0xff, 0xe1]],
  ['a PNG without an end', [PNG_START, buildChunk('IHDR', 'size')].flat()],
])('rejects %s', (_name, bytes) => {
  expect(stripFile(bytes)).toBeNull();
});
