import {z} from 'zod';

import {
  credentialsSchema,
  randomIdSchema,
  secretSchema,
} from 'features/crewProtocol';

const MAX_IDENTITY_COUNT = 20;
const MAX_CREW_COUNT = 1000;

/** Everything that another phone needs to act as this user. Names, roles and posts come back from the server. */
export const crewAccessSchema = z.object({
  /** Usually one. A user who used crews on two phones before syncing them has two. */
  identities: z.array(credentialsSchema).max(MAX_IDENTITY_COUNT),
  crews: z
    .array(z.object({id: randomIdSchema, key: secretSchema}))
    .max(MAX_CREW_COUNT),
});

export type CrewAccess = z.infer<typeof crewAccessSchema>;
export type CrewKey = CrewAccess['crews'][number];
