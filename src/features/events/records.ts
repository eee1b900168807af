import {getEventGameId} from './games';
import type {EventGame, EventRecord} from './schemas';

/** Some of the records of one event. An `EventState` holds all of them. */
export type EventRecords = {event?: EventRecord; games: EventGame[]};

/** Each record of `changes` replaces its counterpart in `base`. */
export function mergeEventRecords<Records extends EventRecords>(
  base: Records,
  changes: EventRecords,
): Records {
  const gamesById = new Map(
    [...base.games, ...changes.games].map(game => [getEventGameId(game), game]),
  );
  return {
    ...base,
    event: changes.event ?? base.event,
    games: [...gamesById.values()],
  };
}

/** The records that `other` does not hold, compared by identity. Null if there are none. */
export function subtractEventRecords(
  records: EventRecords,
  other: EventRecords,
): EventRecords | null {
  const event = records.event === other.event ? undefined : records.event;
  const otherGames = new Set(other.games);
  const games = records.games.filter(game => !otherGames.has(game));
  return event || games.length > 0 ? {event, games} : null;
}
