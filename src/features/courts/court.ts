import {z} from 'zod';

import {recordIdSchema} from 'features/matches';
import {nameSchema} from 'features/players';

export const courtSchema = z.object({
  id: recordIdSchema,
  name: nameSchema,
  /** Null until the phone's location is known; such a court has no pin. */
  coordinates: z
    .object({
      latitude: z.number().min(-90).max(90),
      longitude: z.number().min(-180).max(180),
    })
    .nullable(),
});

export type Court = z.infer<typeof courtSchema>;

export type Coordinates = NonNullable<Court['coordinates']>;

/** A court and the user's ended matches there. */
export type CourtSummary = Court & {
  matchCount: number;
  wonCount: number;
  lostCount: number;
  lastPlayedAt: number | null;
};
