import {z} from 'zod';

import {
  getMediaId,
  secretSchema,
  type Envelope,
  type ServerCrew,
  type ServerPost,
  type ServerReport,
} from 'features/crewProtocol';

import {
  REPORT_REASONS,
  type CrewDetails,
  type CrewReport,
  type PublishedPost,
} from './crew';
import type {CrewKey} from './crewAccess';
import {decryptJson, type CipherContext} from './encryption';
import {PHOTO_TYPES} from './photoMetadata';
import {postContentSchema, remoteNameSchema} from './postContent';

/** The plaintext of each kind of JSON value. */
const PLAINTEXT_SCHEMAS = {
  crew: z.object({
    name: remoteNameSchema,
    photoType: z.enum(PHOTO_TYPES).nullable(),
  }),
  member: z.object({name: remoteNameSchema}),
  invite: z.object({token: secretSchema}),
  post: postContentSchema,
  report: z.object({reason: z.enum(REPORT_REASONS)}),
} satisfies Partial<Record<CipherContext['purpose'], z.ZodType>>;

export type Plaintexts = {
  [Purpose in keyof typeof PLAINTEXT_SCHEMAS]: z.infer<
    (typeof PLAINTEXT_SCHEMAS)[Purpose]
  >;
};

const SCHEMAS_BY_PURPOSE: {
  [Purpose in keyof Plaintexts]: z.ZodType<Plaintexts[Purpose]>;
} = PLAINTEXT_SCHEMAS;

export function decryptEnvelope<Purpose extends keyof Plaintexts>(
  crew: CrewKey,
  purpose: Purpose,
  {authorRef, clientId, ciphertext}: Envelope,
): Plaintexts[Purpose] | null {
  return decryptJson(
    {crew, purpose, authorRef, clientId},
    ciphertext,
    SCHEMAS_BY_PURPOSE[purpose],
  );
}

export function decryptCrew(crew: CrewKey, snapshot: ServerCrew): CrewDetails {
  const profile = decryptEnvelope(crew, 'crew', snapshot.profile);
  const invite = decryptEnvelope(crew, 'invite', snapshot.encryptedInviteToken);
  return {
    name: profile?.name ?? null,
    photo:
      snapshot.photoRef && profile?.photoType
        ? {
            crewId: crew.id,
            mediaId: getMediaId(snapshot.photoRef),
            authorRef: snapshot.profile.authorRef,
            mimeType: profile.photoType,
          }
        : null,
    ownerRef: snapshot.ownerRef,
    inviteToken: invite?.token ?? null,
    members: snapshot.members.map(({profile: value, ...member}) => ({
      ...member,
      name:
        decryptEnvelope(crew, 'member', {...value, authorRef: member.authorRef})
          ?.name ?? null,
    })),
  };
}

export function decryptPost(crew: CrewKey, post: ServerPost): PublishedPost {
  return {
    crewId: crew.id,
    id: post.id,
    clientId: post.clientId,
    authorRef: post.authorRef,
    content: decryptEnvelope(crew, 'post', post),
    mediaId: post.assetRef && getMediaId(post.assetRef),
    createdAt: post.createdAt,
  };
}

export function decryptReport(crew: CrewKey, report: ServerReport): CrewReport {
  const envelope = {...report, authorRef: report.post.authorRef};
  return {
    clientId: report.clientId,
    reason: decryptEnvelope(crew, 'report', envelope)?.reason ?? 'other',
    createdAt: report.createdAt,
    post: decryptPost(crew, report.post),
  };
}
