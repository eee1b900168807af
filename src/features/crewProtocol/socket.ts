import {z} from 'zod';

import {crewErrorSchema} from './errors';
import {
  assetRefSchema,
  credentialsSchema,
  encryptedValueSchema,
  postCiphertextSchema,
  postSchema,
  randomIdSchema,
  reportSchema,
  sequenceSchema,
} from './records';

export const SOCKET_PATH = '/socket';

/** After any other close code, too, the client reconnects with backoff and catches up. */
export const SOCKET_CLOSE_CODES = {
  unauthorized: 4401,
  memberRemoved: 4403,
  rateLimited: 4429,
  unavailable: 4503,
} as const;

/** The first message of a connection. The server answers `ready` or closes. */
export const authMessageSchema = credentialsSchema.extend({
  type: z.literal('auth'),
});

/** Chosen by the client, and echoed in the `ack` or `error` that answers the request. */
export const requestIdSchema = z.string().min(1).max(64);

export const socketRequestSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ping'), requestId: requestIdSchema}),
  z.object({
    type: z.literal('post.new'),
    requestId: requestIdSchema,
    crewId: randomIdSchema,
    clientId: randomIdSchema,
    ciphertext: postCiphertextSchema,
    assetRef: assetRefSchema.nullable(),
  }),
  z.object({
    type: z.literal('post.hide'),
    requestId: requestIdSchema,
    crewId: randomIdSchema,
    postId: sequenceSchema,
  }),
  encryptedValueSchema.extend({
    type: z.literal('report.new'),
    requestId: requestIdSchema,
    crewId: randomIdSchema,
    postId: sequenceSchema,
  }),
]);

const crewEventFields = {crewId: randomIdSchema};

/** One change to a feed. The socket and the catch-up route deliver the same objects. */
export const feedChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('post.new'),
    ...crewEventFields,
    sequence: sequenceSchema,
    post: postSchema,
  }),
  z.object({
    type: z.literal('post.hide'),
    ...crewEventFields,
    sequence: sequenceSchema,
    postId: sequenceSchema,
  }),
]);

const crewEventSchema = z.discriminatedUnion('type', [
  ...feedChangeSchema.options,
  z.object({
    type: z.literal('member.removed'),
    ...crewEventFields,
    authorRef: randomIdSchema,
    status: z.enum(['left', 'removed']),
  }),
  z.object({
    type: z.literal('report.new'),
    ...crewEventFields,
    report: reportSchema,
  }),
  z.object({type: z.literal('crew.updated'), ...crewEventFields}),
  z.object({type: z.literal('crew.deleted'), ...crewEventFields}),
]);

const postReceiptSchema = postSchema.pick({id: true, createdAt: true});

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  z.object({
    type: z.literal('ack'),
    requestId: requestIdSchema,
    /** Present when the request was `post.new`. */
    post: postReceiptSchema.optional(),
  }),
  z.object({
    type: z.literal('error'),
    /** Null when the message had no readable `requestId`. */
    requestId: requestIdSchema.nullable(),
    error: crewErrorSchema,
  }),
  ...crewEventSchema.options,
]);

export type SocketRequest = z.infer<typeof socketRequestSchema>;
export type FeedChange = z.infer<typeof feedChangeSchema>;
export type CrewEvent = z.infer<typeof crewEventSchema>;
export type PostReceipt = z.infer<typeof postReceiptSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
