import {z} from 'zod';

import {matchHealthSchema} from 'features/health';
import {recordIdSchema, timestampSchema} from 'features/matches';
import {createTimelineCodec, parseEntry, type Entry} from 'features/sync';

const FORMAT_NAME = 'rallycall-backup';
const FORMAT_VERSION = 1;

/** An import holds about ten times the file size in memory. */
export const MAX_BACKUP_MEGABYTES = 60;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** A truncated file is recognised by the format name within this many leading characters. */
const HEADER_LENGTH = 200;

const healthEntrySchema = matchHealthSchema.extend({
  matchId: recordIdSchema,
  heartRateSamples: createTimelineCodec(
    matchHealthSchema.shape.heartRateSamples,
    ({bpm}) => [bpm],
    ([bpm]) => ({bpm}),
  ),
});

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  // An invalid version is damage, which `bodySchema` reports.
  version: z.number().catch(FORMAT_VERSION),
});

const bodySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema.max(8.64e15),
  entries: z.array(z.unknown()),
  health: z.array(healthEntrySchema),
});

export type HealthEntry = z.infer<typeof healthEntrySchema>;

export type Backup = {
  createdAt: number;
  entries: Entry[];
  health: HealthEntry[];
};

export type BackupOptions = {hasHealth: boolean; hasCrewAccess: boolean};

export type BackupRefusal =
  | 'empty'
  | 'foreign'
  | 'truncated'
  | 'damaged'
  | 'newerVersion'
  | 'tooLarge';

export type BackupResult = {backup: Backup} | {refusal: BackupRefusal};

/** The number of records that an import adds, by kind, and of those that it updates. */
export const EMPTY_IMPORT_COUNTS = {
  match: 0,
  event: 0,
  player: 0,
  court: 0,
  crew: 0,
  health: 0,
  updated: 0,
};

export type ImportCounts = typeof EMPTY_IMPORT_COUNTS;

/** The names of the counts above zero. */
export function listImportCountNames(
  counts: ImportCounts,
): (keyof ImportCounts)[] {
  const names = Object.keys(counts) as (keyof ImportCounts)[];
  return names.filter(name => counts[name] > 0);
}

export function serializeHealthEntry(entry: HealthEntry): string {
  return JSON.stringify(z.encode(healthEntrySchema, entry));
}

export function serializeBackup(
  createdAt: number,
  serializedEntries: string[],
  serializedHealth: string[],
): string {
  return [
    `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},"createdAt":${createdAt},`,
    '"entries":[',
    serializedEntries.join(',\n'),
    '],"health":[',
    serializedHealth.join(',\n'),
    ']}\n',
  ].join('\n');
}

function parseBackupJson(json: unknown): BackupResult {
  const {data: header} = headerSchema.safeParse(json);
  if (!header) {
    return {refusal: 'foreign'};
  }
  if (header.version > FORMAT_VERSION) {
    return {refusal: 'newerVersion'};
  }
  const {data: body} = bodySchema.safeParse(json);
  if (!body) {
    return {refusal: 'damaged'};
  }
  const entries: Entry[] = [];
  for (const entryJson of body.entries) {
    const entry = parseEntry(entryJson);
    // A backup holds no deletion marker, so an import never deletes.
    if (!entry?.value) {
      return {refusal: 'damaged'};
    }
    entries.push(entry);
  }
  return {backup: {createdAt: body.createdAt, entries, health: body.health}};
}

export function parseBackup(fileText: string): BackupResult {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    return {refusal: 'empty'};
  }
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const isBackup = text.slice(0, HEADER_LENGTH).includes(FORMAT_NAME);
    return {refusal: isBackup ? 'truncated' : 'foreign'};
  }
  return parseBackupJson(json);
}
