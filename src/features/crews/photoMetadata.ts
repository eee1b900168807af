import {concatBytes, createView} from '@noble/ciphers/utils.js';

export const PHOTO_TYPES = ['image/jpeg', 'image/png'] as const;

export type PhotoFile = {
  mimeType: (typeof PHOTO_TYPES)[number];
  bytes: Uint8Array;
};

const JPEG_SIGNATURE = '\xff\xd8';
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

const MARKER_PREFIX = 0xff;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION_MARKER = 0xe0;
const EXIF_IDENTIFIER = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const EXIF_ENTRY_SIZE = 12;

/** The application segments and chunks that affect how pixels are decoded. */
const JPEG_COLOR_SEGMENTS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];
const PNG_IMAGE_CHUNKS =
  'IHDR PLTE tRNS IDAT IEND gAMA cHRM cICP sRGB iCCP'.split(' ');

function hasPrefix(bytes: Uint8Array, prefix: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, prefix.length)) === prefix;
}

/** `tiff` is the payload of an EXIF segment. Returns null when it has no readable orientation. */
function findOrientation(tiff: Uint8Array): number | null {
  const view = createView(tiff);
  const isLittleEndian = hasPrefix(tiff, 'II');
  try {
    const directoryOffset = view.getUint32(4, isLittleEndian);
    const entryCount = view.getUint16(directoryOffset, isLittleEndian);
    for (let index = 0; index < entryCount; index++) {
      const offset = directoryOffset + 2 + index * EXIF_ENTRY_SIZE;
      if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
        return view.getUint16(offset + 8, isLittleEndian);
      }
    }
  } catch {
    // An offset points outside the segment. The pixels are still usable.
  }
  return null;
}

function createOrientationSegment(orientation: number): Uint8Array {
  // prettier-ignore
  return Uint8Array.of(
    0xff, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0, // Marker, length, identifier
    0x4d, 0x4d, 0, 42, 0, 0, 0, 8, // Big-endian TIFF header
    0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // One entry
    0, 0, 0, 0, // No further directory
  );
}

/** Returns the offset of the first marker after the entropy-coded data at `offset`, or -1. */
function findScanEnd(bytes: Uint8Array, offset: number): number {
  let index = bytes.indexOf(MARKER_PREFIX, offset);
  // 0x00 escapes a data byte; 0xd0 to 0xd7 are restart markers inside the scan.
  while (
    index !== -1 &&
    (bytes[index + 1] === 0 ||
      (bytes[index + 1] >= 0xd0 && bytes[index + 1] <= 0xd7))
  ) {
    index = bytes.indexOf(MARKER_PREFIX, index + 2);
  }
  return index;
}

function filterJpegSegment(segment: Uint8Array): Uint8Array[] {
  const payload = segment.subarray(4);
  if (
    segment[1] < FIRST_APPLICATION_MARKER ||
    JPEG_COLOR_SEGMENTS.some(identifier => hasPrefix(payload, identifier))
  ) {
    return [segment];
  }
  const orientation = hasPrefix(payload, EXIF_IDENTIFIER)
    ? findOrientation(payload.subarray(EXIF_IDENTIFIER.length))
    : null;
  return orientation === null ? [] : [createOrientationSegment(orientation)];
}

function stripJpeg(bytes: Uint8Array): Uint8Array | null {
  const parts = [bytes.subarray(0, JPEG_SIGNATURE.length)];
  let offset = JPEG_SIGNATURE.length;
  while (bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === END_OF_IMAGE) {
      // Motion photos append a video and further images, each with its own metadata.
      return concatBytes(...parts, bytes.subarray(offset, offset + 2));
    }
    if (marker === MARKER_PREFIX) {
      offset++;
      continue;
    }
    const headerEnd = offset + 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
    const end =
      marker === START_OF_SCAN ? findScanEnd(bytes, headerEnd) : headerEnd;
    if (!(end > offset)) {
      return null;
    }
    parts.push(...filterJpegSegment(bytes.subarray(offset, end)));
    offset = end;
  }
  return null;
}

function stripPng(bytes: Uint8Array): Uint8Array | null {
  const view = createView(bytes);
  const parts = [bytes.subarray(0, PNG_SIGNATURE.length)];
  // A chunk is its length, type, data and checksum.
  const chunkOverhead = 12;
  let offset = PNG_SIGNATURE.length;
  while (offset + chunkOverhead <= bytes.length) {
    const type = String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
    const end = offset + chunkOverhead + view.getUint32(offset);
    if (PNG_IMAGE_CHUNKS.includes(type)) {
      parts.push(bytes.subarray(offset, end));
    }
    if (type === 'IEND') {
      return concatBytes(...parts);
    }
    offset = end;
  }
  return null;
}

/**
 * Keeps the pixels, the colour profile and a JPEG's orientation, and nothing
 * else. Returns null for a truncated file or another format.
 */
export function stripPhotoMetadata(file: Uint8Array): PhotoFile | null {
  if (hasPrefix(file, JPEG_SIGNATURE)) {
    const bytes = stripJpeg(file);
    return bytes && {mimeType: 'image/jpeg', bytes};
  }
  const bytes = hasPrefix(file, PNG_SIGNATURE) ? stripPng(file) : null;
  return bytes && {mimeType: 'image/png', bytes};
}
