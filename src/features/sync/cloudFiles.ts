import {z} from 'zod';

export const SYNC_FORMAT_VERSION = 1;
/** A record file is closed once its entries reach this size. */
export const RECORD_FILE_BYTE_COUNT = 1_000_000;

/** A device compacts its files when it has this many that are less than half full. */
const COMPACTION_FILE_COUNT = 16;

const FILE_NAME_PREFIX = 'rallycall-';
const RECORD_FILE_NAME = /^rallycall-records-v(\d+)-/;

const recordFileSchema = z.object({entries: z.array(z.unknown())});

/** Marker files are empty objects: their names are their content. */
export const MARKER_FILE_TEXT = '{}';
type MarkerKind = 'joined' | 'erased';

export type FileUsage = {
  name: string;
  byteCount: number;
  entryCount: number;
  /** The entries that are still the current version of their record. */
  currentEntryCount: number;
};

export function isAppFile(name: string): boolean {
  return name.startsWith(FILE_NAME_PREFIX);
}

export function createMarkerFileName(kind: MarkerKind, id: string): string {
  return `${FILE_NAME_PREFIX}${kind}-${id}.json`;
}

export function isErasureMarker(name: string): boolean {
  return name.startsWith(`${FILE_NAME_PREFIX}erased-`);
}

/** The start of the name of each record file that `deviceId` writes. */
export function getRecordFilePrefix(deviceId: string): string {
  return `${FILE_NAME_PREFIX}records-v${SYNC_FORMAT_VERSION}-${deviceId}-`;
}

/** Null when `name` is not a record file. */
export function findFormatVersion(name: string): number | null {
  const match = RECORD_FILE_NAME.exec(name);
  return match && Number(match[1]);
}

export function serializeRecordFile(serializedEntries: string[]): string {
  return `{"entries":[\n${serializedEntries.join(',\n')}\n]}`;
}

/** The entries are not validated yet. Null when `text` is not a record file. */
export function parseRecordFile(text: string): unknown[] | null {
  try {
    return recordFileSchema.parse(JSON.parse(text)).entries;
  } catch {
    return null;
  }
}

/** The names of the files to rewrite as fewer files; empty while there are too few. */
export function selectFilesToCompact(ownFiles: FileUsage[]): string[] {
  const smallFiles = ownFiles.filter(
    ({byteCount, entryCount, currentEntryCount}) =>
      currentEntryCount > 0 &&
      (byteCount * currentEntryCount) / entryCount < RECORD_FILE_BYTE_COUNT / 2,
  );
  return smallFiles.length >= COMPACTION_FILE_COUNT
    ? smallFiles.map(file => file.name)
    : [];
}
