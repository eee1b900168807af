import {z} from 'zod';

import type {MatchAction, MatchRules, MatchSetup} from 'features/scoring';

export const MAX_ACTION_COUNT = 5000;

export const recordIdSchema = z.string().min(1).max(80);
export const timestampSchema = z.number().int().nonnegative();
export const teamSchema = z.enum(['A', 'B']);

const countSchema = z.number().int().min(0).max(MAX_ACTION_COUNT);
const teamScoreSchema = z.object({A: countSchema, B: countSchema});

export const setScoreSchema = z.object({
  score: teamScoreSchema,
  tiebreakPoints: teamScoreSchema.optional(),
  isSuperTiebreak: z.boolean().optional(),
});

export const matchRulesSchema = z.discriminatedUnion('sport', [
  z.object({
    sport: z.literal('padel'),
    deuceMode: z.enum(['advantage', 'golden', 'star']),
    setsToWin: z.literal([1, 2]),
    tiebreakAt: z.literal([4, 6]),
    superTiebreak: z.boolean(),
  }),
  z.object({
    sport: z.literal('pickleball'),
    scoring: z.enum(['sideout', 'rally']),
    gameTo: z.literal([11, 15, 21]),
    winBy: z.literal(2),
    gamesToWin: z.literal([1, 2]),
  }),
]) satisfies z.ZodType<MatchRules>;

const playerIdsSchema = z.array(recordIdSchema).min(1).max(2);

const matchSetupSchema = z
  .object({
    rules: matchRulesSchema,
    teamA: playerIdsSchema,
    teamB: playerIdsSchema,
    firstServingTeam: teamSchema,
  })
  .refine(setup => setup.teamA.length === setup.teamB.length, {
    message: 'teamA and teamB must have the same length',
  }) satisfies z.ZodType<MatchSetup>;

const loggedSchema = z.object({timestampMs: timestampSchema});

const loggedActionSchema = z.discriminatedUnion('type', [
  loggedSchema.extend({type: z.literal('rally'), winner: teamSchema}),
  loggedSchema.extend({
    type: z.literal('correctScore'),
    points: teamScoreSchema,
    games: teamScoreSchema.optional(),
  }),
  loggedSchema.extend({
    type: z.literal('correctServer'),
    team: teamSchema,
    playerIndex: z.number().int().min(0).max(1),
    serverNumber: z.literal([1, 2]).optional(),
    side: z.enum(['right', 'left']).optional(),
  }),
  loggedSchema.extend({
    type: z.literal('enterResult'),
    sets: z.array(setScoreSchema).min(1).max(3),
  }),
]) satisfies z.ZodType<MatchAction>;

export const matchSchema = z.object({
  id: recordIdSchema,
  setup: matchSetupSchema,
  courtId: recordIdSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** An abandoned match was saved unfinished: it is neither a win nor a loss. */
  status: z.enum(['live', 'finished', 'abandoned']),
  /** Where the match started. It never changes. */
  source: z.enum(['phone', 'watch', 'manual']),
  /** The only device that may change `actions` now. */
  writer: z.enum(['phone', 'watch']),
  actions: z.array(loggedActionSchema).max(MAX_ACTION_COUNT),
});

export type Match = z.infer<typeof matchSchema>;
