import {z} from 'zod';

import {
  recordIdSchema,
  setScoreSchema,
  teamSchema,
  timestampSchema,
} from 'features/matches';
import {nameSchema, normalizeName} from 'features/players';

import {PHOTO_TYPES} from './photoMetadata';

/** In UTF-16 code units. */
const MAX_POST_TEXT_LENGTH = 2000;
/** The longer side of a posted photo and of a crew's photo, in pixels. */
export const MAX_PHOTO_SIZES = {post: 1280, crew: 320};

const MAX_STANDING_COUNT = 64;
/** The last instant that a `Date` can hold. */
const MAX_TIMESTAMP_MS = 8.64e15;

/** A name from another phone, which may not have normalized it. */
export const remoteNameSchema = nameSchema.overwrite(normalizeName);

const textSchema = z.string().max(MAX_POST_TEXT_LENGTH);
const dateSchema = timestampSchema.max(MAX_TIMESTAMP_MS);
const countSchema = z.number().int().nonnegative();

const sharedPlayerSchema = z.object({
  /** Null for a player without a name. */
  name: remoteNameSchema.nullable(),
  /** The member whom the author linked to this player. */
  authorRef: recordIdSchema.nullable(),
});

const teamPlayersSchema = z.array(sharedPlayerSchema).min(1).max(2);

// The result schemas are allowlists: parsing drops every other field, so no health value can enter a post.
const sharedMatchSchema = z.object({
  kind: z.literal('match'),
  id: recordIdSchema,
  sport: z.enum(['padel', 'pickleball']),
  startedAt: dateSchema,
  endedAt: dateSchema,
  winner: teamSchema.nullable(),
  sets: z.array(setScoreSchema).max(3),
  teams: z.object({A: teamPlayersSchema, B: teamPlayersSchema}),
});

const sharedNightSchema = z.object({
  kind: z.literal('event'),
  id: recordIdSchema,
  name: remoteNameSchema,
  startedAt: dateSchema,
  /** Best first. */
  standings: z
    .array(
      sharedPlayerSchema.extend({
        rank: countSchema.min(1),
        points: countSchema,
      }),
    )
    .min(1)
    .max(MAX_STANDING_COUNT),
});

const photoDetailsSchema = z.object({
  mimeType: z.enum(PHOTO_TYPES),
  width: z.number().positive(),
  height: z.number().positive(),
});

/** What a post's ciphertext holds. `text` is the message or the caption. */
export const postContentSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('text'), text: textSchema}),
  z.object({
    kind: z.literal('photo'),
    text: textSchema,
    photo: photoDetailsSchema,
  }),
  z.object({
    kind: z.literal('result'),
    text: textSchema,
    result: z.discriminatedUnion('kind', [
      sharedMatchSchema,
      sharedNightSchema,
    ]),
  }),
]);

export type SharedPlayer = z.infer<typeof sharedPlayerSchema>;
export type SharedMatch = z.infer<typeof sharedMatchSchema>;
export type SharedNight = z.infer<typeof sharedNightSchema>;
export type SharedResult = SharedMatch | SharedNight;
type PhotoDetails = z.infer<typeof photoDetailsSchema>;
/** A photo without metadata, ready to encrypt. */
export type PreparedPhoto = PhotoDetails & {base64: string};
export type PhotoData = Pick<PreparedPhoto, 'mimeType' | 'base64'>;
export type PostContent = z.infer<typeof postContentSchema>;

/** Unifies line breaks and removes the blank space around and within pasted text. */
export function normalizePostText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
}

export function countExcessCharacters(text: string): number {
  return Math.max(0, normalizePostText(text).length - MAX_POST_TEXT_LENGTH);
}

export function formatPhotoUri({mimeType, base64}: PhotoData): string {
  return `data:${mimeType};base64,${base64}`;
}
