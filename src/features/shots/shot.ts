import {z} from 'zod';

import {timestampSchema} from 'features/matches';

export const shotSchema = z.object({
  type: z.enum(['forehand', 'backhand', 'volley', 'smash']),
  timestampMs: timestampSchema,
  /** An estimate, for smashes only. */
  speedKmh: z.number().nonnegative().nullable(),
});

export type Shot = z.infer<typeof shotSchema>;

export function getTopSmashSpeed(shots: readonly Shot[]): number | null {
  const speeds = shots.flatMap(({type, speedKmh}) =>
    type === 'smash' && speedKmh !== null ? [speedKmh] : [],
  );
  return speeds.length > 0 ? Math.max(...speeds) : null;
}
