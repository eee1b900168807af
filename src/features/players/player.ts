import {z} from 'zod';

import {recordIdSchema, timestampSchema} from 'features/matches';
import type {Team} from 'features/scoring';

import {nameSchema} from './names';

/** The user has the same id on every device, so that sync never yields two of them. */
export const MY_PLAYER_ID = 'me';

const PLACEHOLDER_PREFIX = 'placeholder:';

export const playerSchema = z.object({
  id: recordIdSchema,
  /** Empty only for the user, until they enter a name. */
  name: nameSchema.or(z.literal('')),
  /** A removed player leaves People and the pickers but keeps their name in matches. */
  isRemoved: z.boolean(),
  createdAt: timestampSchema,
});

export type Player = z.infer<typeof playerSchema>;

/** The id of a player without a name. It has no `Player` record. */
export function createPlaceholderId(
  matchId: string,
  team: Team,
  playerIndex: number,
): string {
  return `${PLACEHOLDER_PREFIX}${matchId}:${team}${playerIndex}`;
}

export function isPlaceholderId(playerId: string): boolean {
  return playerId.startsWith(PLACEHOLDER_PREFIX);
}
