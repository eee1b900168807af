import {z} from 'zod';

import {watchMeasurementsSchema, wristSchema} from 'features/health';
import {
  matchRulesSchema,
  matchSchema,
  recordIdSchema,
  teamSchema,
} from 'features/matches';
import type {MatchDraft} from 'features/players';

const [padelRulesSchema, pickleballRulesSchema] = matchRulesSchema.options;
const slotsSchema = z.array(recordIdSchema.nullable()).length(2);
const playerIndexSchema = z.number().int().min(0).max(1);

export const revisionSchema = z.number().int().nonnegative();

export const matchDraftSchema = z.object({
  sport: z.enum(['padel', 'pickleball']),
  format: z.enum(['singles', 'doubles']),
  rules: z.object({padel: padelRulesSchema, pickleball: pickleballRulesSchema}),
  lineup: z.object({A: slotsSchema, B: slotsSchema}),
  firstServingTeam: teamSchema,
  firstServerIndexes: z.object({A: playerIndexSchema, B: playerIndexSchema}),
  courtId: recordIdSchema.nullable(),
}) satisfies z.ZodType<MatchDraft>;

/** By player id. A player without a name has no entry. */
export const playerNamesSchema = z.record(recordIdSchema, z.string());

export const phoneSettingsSchema = z.object({
  language: z.enum(['en', 'es']),
  wrist: wristSchema,
  draft: matchDraftSchema,
  playerNames: playerNamesSchema,
});

export const phoneMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('settings'), settings: phoneSettingsSchema}),
  /** A match from Match Setup, for the watch to score. */
  z.object({
    type: z.literal('handover'),
    match: matchSchema,
    playerNames: playerNamesSchema,
  }),
  /** Asks for a snapshot of the open match. */
  z.object({type: z.literal('snapshotRequest')}),
  z.object({
    type: z.literal('receipt'),
    matchId: recordIdSchema,
    /** The newest revision that the phone has stored; 0 for none. */
    revision: revisionSchema,
    /**
     * `open`: the watch is still the writer. `takenOver`: the phone is, and
     * waits for the measurements. `closed`: the watch may delete the match.
     */
    status: z.enum(['open', 'takenOver', 'closed']),
  }),
]);

export const watchMessageSchema = z.discriminatedUnion('type', [
  /** The whole open match. An ended one can still be undone. */
  z.object({
    type: z.literal('snapshot'),
    revision: revisionSchema,
    match: matchSchema,
  }),
  /** The last revision of a match. */
  z.object({
    type: z.literal('result'),
    revision: revisionSchema,
    match: matchSchema,
    measurements: watchMeasurementsSchema,
  }),
  z.object({type: z.literal('discard'), matchId: recordIdSchema}),
]);

export type PlayerNames = z.infer<typeof playerNamesSchema>;
export type PhoneSettings = z.infer<typeof phoneSettingsSchema>;
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
export type WatchMessage = z.infer<typeof watchMessageSchema>;
export type Receipt = Extract<PhoneMessage, {type: 'receipt'}>;

export function getMessageMatchId(message: WatchMessage): string {
  return message.type === 'discard' ? message.matchId : message.match.id;
}
