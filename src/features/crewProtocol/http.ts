import {utf8} from '@scure/base';
import {z} from 'zod';

import {
  assetRefSchema,
  crewSchema,
  encryptedValueSchema,
  postSchema,
  randomIdSchema,
  reportSchema,
  secretSchema,
  sequenceSchema,
  type CrewCredentials,
} from './records';
import {feedChangeSchema} from './socket';

const newInviteSchema = z.object({
  token: secretSchema,
  encryptedToken: encryptedValueSchema,
});

export const createCrewRequestSchema = z.object({
  id: randomIdSchema,
  profile: encryptedValueSchema,
  memberProfile: encryptedValueSchema,
  invite: newInviteSchema,
});
export const updateCrewRequestSchema = z.object({
  profile: encryptedValueSchema,
  photoRef: assetRefSchema.nullable(),
});
export const transferCrewRequestSchema = z.object({ownerRef: randomIdSchema});
export const previewInviteRequestSchema = z.object({inviteToken: secretSchema});
export const joinCrewRequestSchema = z.object({
  inviteToken: secretSchema,
  memberProfile: encryptedValueSchema,
});
export const updateMemberRequestSchema = z.object({
  memberProfile: encryptedValueSchema,
});
/** The body of both routes that replace the invite: a reset and a member's removal. */
export const replaceInviteRequestSchema = z.object({invite: newInviteSchema});

export const crewListResponseSchema = z.object({crews: z.array(crewSchema)});
export const invitePreviewResponseSchema = z.object({
  profile: crewSchema.shape.profile,
  memberCount: z.number().int(),
});
export const postPageResponseSchema = z.object({
  /** Newest first. */
  posts: z.array(postSchema),
  hasMore: z.boolean(),
});
export const changePageResponseSchema = z.object({
  /** Oldest first. */
  changes: z.array(feedChangeSchema),
  /** The `after` parameter of the next request. */
  cursor: sequenceSchema,
  hasMore: z.boolean(),
});
export const reportListResponseSchema = z.object({
  reports: z.array(reportSchema),
});
export const mediaUploadResponseSchema = z.object({assetRef: assetRefSchema});

export type NewInvite = z.infer<typeof newInviteSchema>;
export type CreateCrewRequest = z.infer<typeof createCrewRequestSchema>;
export type UpdateCrewRequest = z.infer<typeof updateCrewRequestSchema>;
export type JoinCrewRequest = z.infer<typeof joinCrewRequestSchema>;
export type InvitePreview = z.infer<typeof invitePreviewResponseSchema>;
export type PostPage = z.infer<typeof postPageResponseSchema>;
export type ChangePage = z.infer<typeof changePageResponseSchema>;

export function formatAuthorizationHeader({
  authorRef,
  token,
}: CrewCredentials): string {
  return `Bearer ${authorRef}.${token}`;
}

export function formatAssetRef(crewId: string, mediaId: string): string {
  return `/crews/${crewId}/media/${mediaId}`;
}

/** Returns the `mediaId` that the uploader chose. */
export function getMediaId(assetRef: string): string {
  return assetRef.slice(assetRef.lastIndexOf('/') + 1);
}

/**
 * Frames the multipart body of `POST /crews/:crewId/media`. React Native cannot
 * build a Blob from bytes, but its XMLHttpRequest sends an ArrayBuffer.
 */
export function encodeMediaUpload(
  mediaId: string,
  ciphertext: Uint8Array,
): {body: ArrayBuffer; contentType: string} {
  const boundary = `rallycall-${mediaId}`;
  const head = utf8.decode(
    [
      `--${boundary}`,
      'Content-Disposition: form-data; name="mediaId"',
      '',
      mediaId,
      `--${boundary}`,
      'Content-Disposition: form-data; name="file"; filename="ciphertext"',
      'Content-Type: application/octet-stream',
      '',
      '',
    ].join('\r\n'),
  );
  const tail = utf8.decode(`\r\n--${boundary}--\r\n`);
  const bytes = new Uint8Array(head.length + ciphertext.length + tail.length);
  bytes.set(head);
  bytes.set(ciphertext, head.length);
  bytes.set(tail, head.length + ciphertext.length);
  return {
    body: bytes.buffer,
    contentType: `multipart/form-data; boundary=${boundary}`,
  };
}
