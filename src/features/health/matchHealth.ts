import {z} from 'zod';

import {timestampSchema} from 'features/matches';

const measuredTotalSchema = z.number().nonnegative().nullable();

/** What was measured during a match. A value that was not measured is null or empty. */
export const matchHealthSchema = z.object({
  heartRateSamples: z.array(
    z.object({timestampMs: timestampSchema, bpm: z.number().positive()}),
  ),
  calories: measuredTotalSchema,
  stepCount: measuredTotalSchema,
  distanceMeters: measuredTotalSchema,
});

export type MatchHealth = z.infer<typeof matchHealthSchema>;

export function hasMeasurements(health: MatchHealth): boolean {
  return (
    health.heartRateSamples.length > 0 ||
    [health.calories, health.stepCount, health.distanceMeters].some(
      total => total !== null,
    )
  );
}

export const EMPTY_MATCH_HEALTH: MatchHealth = {
  heartRateSamples: [],
  calories: null,
  stepCount: null,
  distanceMeters: null,
};
