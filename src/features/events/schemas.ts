import {z} from 'zod';

import {recordIdSchema, timestampSchema} from 'features/matches';
import {nameSchema} from 'features/players';

export const PLAYERS_PER_COURT = 4;
export const MAX_PLAYER_COUNT = 24;
export const MAX_ROUND_COUNT = 40;
export const MIN_POINTS_PER_GAME = 4;
export const MAX_POINTS_PER_GAME = 64;

const MAX_COURT_COUNT = MAX_PLAYER_COUNT / PLAYERS_PER_COURT;

const pairSchema = z.tuple([recordIdSchema, recordIdSchema]);
const pairingSchema = z.object({pairA: pairSchema, pairB: pairSchema});
const pointsSchema = z.int().min(0).max(MAX_POINTS_PER_GAME);
const roundIndexSchema = z.int().min(0).lt(MAX_ROUND_COUNT);

const roundSchema = z.object({
  /** One per court, in court order. */
  games: z.array(pairingSchema).min(1).max(MAX_COURT_COUNT),
  restingIds: z.array(recordIdSchema).max(MAX_PLAYER_COUNT),
});

const rosterEntrySchema = z.object({
  playerId: recordIdSchema,
  /** Only active players are scheduled. The others keep their results. */
  status: z.enum(['active', 'paused', 'left']),
});

/** The synced `event` record: settings, roster and schedule, but no score. */
export const eventSchema = z
  .object({
    id: recordIdSchema,
    name: nameSchema,
    sport: z.enum(['padel', 'pickleball']),
    type: z.enum(['americano', 'mexicano']),
    roster: z.array(rosterEntrySchema).min(1),
    /** The courts available. A round uses fewer when too few players are active. */
    courtCount: z.int().min(1).max(MAX_COURT_COUNT),
    pointsPerGame: pointsSchema.min(MIN_POINTS_PER_GAME),
    roundCount: z.int().min(1).max(MAX_ROUND_COUNT),
    /** Every round of an Americano; the rounds up to the current one of a Mexicano. */
    rounds: z.array(roundSchema).max(MAX_ROUND_COUNT),
    currentRoundIndex: roundIndexSchema,
    /** The leading rounds whose pairs are fixed even if they have no score yet. */
    lockedRoundCount: z.int().min(0).max(MAX_ROUND_COUNT),
    ranking: z.enum(['total', 'perGame']),
    seed: z.uint32(),
    status: z.enum(['running', 'done']),
    createdAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
  })
  .refine(event => event.currentRoundIndex < event.rounds.length, {
    message: 'currentRoundIndex must be less than rounds.length',
  });

/**
 * The synced `eventGame` record, created by the first point of a game. It repeats
 * the pairs, so a score stays with its players if another device changes the schedule.
 */
export const eventGameSchema = pairingSchema.extend({
  eventId: recordIdSchema,
  roundIndex: roundIndexSchema,
  courtIndex: z.int().min(0).lt(MAX_COURT_COUNT),
  score: z.object({A: pointsSchema, B: pointsSchema}),
  /** The points counted on the Court Board, in order, for undo. Empty for an entered score. */
  rallyWinners: z.array(z.enum(['A', 'B'])).max(MAX_POINTS_PER_GAME),
});

export type Pair = z.infer<typeof pairSchema>;
export type Pairing = z.infer<typeof pairingSchema>;
export type EventRound = z.infer<typeof roundSchema>;
export type RosterEntry = z.infer<typeof rosterEntrySchema>;
export type EventRecord = z.infer<typeof eventSchema>;
export type EventGame = z.infer<typeof eventGameSchema>;

/** An event with its game records. */
export type EventState = {event: EventRecord; games: EventGame[]};

export type GamePosition = Pick<EventGame, 'roundIndex' | 'courtIndex'>;
export type GameKey = GamePosition & Pick<EventGame, 'eventId'>;
