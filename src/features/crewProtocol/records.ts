import {z} from 'zod';

import {CREW_LIMITS} from './limits';

/** Crew ids, author refs and client ids: 16 random bytes made on the phone, in lowercase hex. */
export const randomIdSchema = z.string().regex(/^[0-9a-f]{32}$/);
/** Author tokens, invite tokens and crew keys: 32 random bytes made on the phone, in lowercase hex. */
export const secretSchema = z.string().regex(/^[0-9a-f]{64}$/);
/** A position in one crew's gapless change counter. A post's id is the sequence that created it. */
export const sequenceSchema = z
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);
/** The download URL of an upload, relative to the server's address. */
export const assetRefSchema = z
  .string()
  .regex(/^\/crews\/[0-9a-f]{32}\/media\/[0-9a-f]{32}$/);

const timestampSchema = z.number().int().nonnegative();
const createCiphertextSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .regex(/^[A-Za-z0-9+/]+={0,2}$/);

export const postCiphertextSchema = createCiphertextSchema(
  CREW_LIMITS.maxPostCiphertextLength,
);

export const credentialsSchema = z.object({
  authorRef: randomIdSchema,
  token: secretSchema,
});

/** A short encrypted value, as its author sends it. */
export const encryptedValueSchema = z.object({
  clientId: randomIdSchema,
  ciphertext: createCiphertextSchema(CREW_LIMITS.maxShortCiphertextLength),
});

/** An encrypted value with the authenticated author who sent it. */
const envelopeSchema = encryptedValueSchema.extend({authorRef: randomIdSchema});

const memberSchema = z.object({
  authorRef: randomIdSchema,
  /** Former members stay listed, so that their posts keep a name. */
  status: z.enum(['active', 'left', 'removed']),
  profile: encryptedValueSchema,
  joinedAt: timestampSchema,
});

export const crewSchema = z.object({
  id: randomIdSchema,
  ownerRef: randomIdSchema,
  profile: envelopeSchema,
  photoRef: assetRefSchema.nullable(),
  /** The current invite token under the crew key, so that every member can show the link. */
  encryptedInviteToken: envelopeSchema,
  members: z.array(memberSchema),
  lastSequence: sequenceSchema,
  createdAt: timestampSchema,
});

export const postSchema = z.object({
  id: sequenceSchema,
  crewId: randomIdSchema,
  authorRef: randomIdSchema,
  clientId: randomIdSchema,
  ciphertext: postCiphertextSchema,
  assetRef: assetRefSchema.nullable(),
  createdAt: timestampSchema,
});

/**
 * A report never names its reporter, because the owner can be the post's author.
 * Its `ciphertext` is therefore bound to `post.authorRef`.
 */
export const reportSchema = encryptedValueSchema.extend({
  post: postSchema,
  createdAt: timestampSchema,
});

export type CrewCredentials = z.infer<typeof credentialsSchema>;
export type EncryptedValue = z.infer<typeof encryptedValueSchema>;
export type Envelope = z.infer<typeof envelopeSchema>;
export type ServerMember = z.infer<typeof memberSchema>;
export type ServerCrew = z.infer<typeof crewSchema>;
export type ServerPost = z.infer<typeof postSchema>;
export type ServerReport = z.infer<typeof reportSchema>;
