import {z} from 'zod';

import {courtSchema} from 'features/courts';
import {crewAccessSchema} from 'features/crews';
import {eventGameSchema, eventSchema, getEventGameId} from 'features/events';
import {matchSchema, recordIdSchema} from 'features/matches';
import {MY_PLAYER_ID, playerSchema} from 'features/players';
import {shotSchema} from 'features/shots';

import {createTimelineCodec} from './timelines';

const versionSchema = z.object({
  revision: z.int().nonnegative(),
  deviceId: z.string().max(80),
});

const actionsCodec = createTimelineCodec(
  matchSchema.shape.actions,
  action => [
    action.type === 'rally'
      ? action.winner
      : {...action, timestampMs: undefined},
  ],
  ([field]) =>
    typeof field === 'object' ? {...field} : {type: 'rally', winner: field},
);

const shotsCodec = createTimelineCodec(
  z.array(shotSchema),
  ({type, speedKmh}) => (speedKmh === null ? [type] : [type, speedKmh]),
  ([type, speedKmh = null]) => ({type, speedKmh}),
);

const endedMatchSchema = matchSchema
  .pick({
    id: true,
    setup: true,
    courtId: true,
    startedAt: true,
    endedAt: true,
    status: true,
    source: true,
    writer: true,
  })
  .extend({actions: actionsCodec})
  .refine(match => match.status !== 'live', {
    message: 'status must not be live: a live match stays on its device',
  });

/** A null `value` is a deletion marker. */
function defineEntry<Type extends string, Value extends z.ZodType>(
  type: Type,
  value: Value,
): z.ZodObject<{
  type: z.ZodLiteral<Type>;
  id: typeof recordIdSchema;
  version: typeof versionSchema;
  value: z.ZodNullable<Value>;
}> {
  return z.object({
    type: z.literal(type),
    id: recordIdSchema,
    version: versionSchema,
    value: value.nullable(),
  });
}

/** The allowlist of what leaves the device. Encoding drops every other field. */
const entryTypesSchema = z.discriminatedUnion('type', [
  defineEntry('player', playerSchema),
  defineEntry('court', courtSchema),
  // `version` belongs to the log, and `lineupVersion` to the players and the court.
  defineEntry('match', endedMatchSchema).extend({lineupVersion: versionSchema}),
  defineEntry('matchShots', shotsCodec),
  defineEntry('event', eventSchema),
  defineEntry('eventGame', eventGameSchema),
  defineEntry('crew', crewAccessSchema),
]);

export type Version = z.infer<typeof versionSchema>;
/** One version of one record, as a cloud file or a backup file holds it. */
export type Entry = z.infer<typeof entryTypesSchema>;
export type EntryKey = Pick<Entry, 'type' | 'id'>;

function hasValidId(entry: Entry): boolean {
  if (entry.value === null) {
    return entry.id !== MY_PLAYER_ID;
  }
  switch (entry.type) {
    case 'matchShots':
      return true;
    case 'eventGame':
      return getEventGameId(entry.value) === entry.id;
    case 'crew':
      return entry.value.crews.every(crew => crew.id === entry.id);
    default:
      return entry.value.id === entry.id;
  }
}

/** Escapes non-ASCII characters, so that the length of the text is its size in bytes. */
function stringifyAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function serializeEntry(entry: Entry): string {
  return stringifyAscii(z.encode(entryTypesSchema, entry));
}

/** Null when `json` is not a valid entry. */
export function parseEntry(json: unknown): Entry | null {
  const {data: entry} = entryTypesSchema.safeParse(json);
  return entry && hasValidId(entry) ? entry : null;
}
