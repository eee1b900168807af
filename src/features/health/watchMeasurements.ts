import {z} from 'zod';

import {MOTION_WINDOW, motionWindowSchema} from 'features/shots';

import {matchHealthSchema} from './matchHealth';

export const wristSchema = z.object({
  watchArm: z.enum(['left', 'right']),
  isRacketArm: z.boolean(),
});

export type Wrist = z.infer<typeof wristSchema>;

const watchWorkoutSchema = z.discriminatedUnion('status', [
  /** Apple Watch saved the workout. `workoutId` is its HealthKit UUID. */
  z.object({status: z.literal('saved'), workoutId: z.string().min(1).max(80)}),
  /** Apple Watch has no permission to save workouts. */
  z.object({status: z.literal('denied')}),
  /** Apple Watch could not run or save the workout. */
  z.object({status: z.literal('failed')}),
  /** Wear OS never saves one: the phone writes Health Connect. */
  z.object({status: z.literal('delegated')}),
]);

/** Everything that a watch measured during one match. */
export const watchMeasurementsSchema = z.object({
  health: matchHealthSchema,
  motionWindows: z.array(motionWindowSchema).max(MOTION_WINDOW.maxWindowCount),
  wrist: wristSchema,
  workout: watchWorkoutSchema,
});

export type WatchMeasurements = z.infer<typeof watchMeasurementsSchema>;
