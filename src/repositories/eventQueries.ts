import type {SqlExecutor} from 'data/sqlite/database';
import type {
  EventGame,
  EventRecord,
  EventState,
  GameKey,
  Standing,
} from 'features/events';

type EventRow = {record_json: string};

type GameRow = {
  event_id: string;
  round_index: number;
  court_index: number;
  a1_id: string;
  a2_id: string;
  b1_id: string;
  b2_id: string;
  score_a: number;
  score_b: number;
  rally_winners_json: string;
};

/** The last event of the previous page. */
export type EventCursor = Pick<EventRecord, 'createdAt' | 'id'>;

export type FinishedEvent = {event: EventRecord; standings: Standing[]};

function parseEventRow(row: EventRow): EventRecord {
  return JSON.parse(row.record_json);
}

function parseGameRow(row: GameRow): EventGame {
  return {
    eventId: row.event_id,
    roundIndex: row.round_index,
    courtIndex: row.court_index,
    pairA: [row.a1_id, row.a2_id],
    pairB: [row.b1_id, row.b2_id],
    score: {A: row.score_a, B: row.score_b},
    rallyWinners: JSON.parse(row.rally_winners_json),
  };
}

export async function getEventRecord(
  database: SqlExecutor,
  eventId: string,
): Promise<EventRecord | null> {
  const [row] = await database.executeSql<EventRow>(
    'SELECT record_json FROM events WHERE id = ?',
    [eventId],
  );
  return row ? parseEventRow(row) : null;
}

export async function getEventGame(
  database: SqlExecutor,
  {eventId, roundIndex, courtIndex}: GameKey,
): Promise<EventGame | null> {
  const [row] = await database.executeSql<GameRow>(
    'SELECT * FROM event_games WHERE event_id = ? AND round_index = ? AND court_index = ?',
    [eventId, roundIndex, courtIndex],
  );
  return row ? parseGameRow(row) : null;
}

export async function listEventGames(
  database: SqlExecutor,
  eventId: string,
): Promise<EventGame[]> {
  const rows = await database.executeSql<GameRow>(
    'SELECT * FROM event_games WHERE event_id = ? ORDER BY round_index, court_index',
    [eventId],
  );
  return rows.map(parseGameRow);
}

export async function getEvent(
  database: SqlExecutor,
  eventId: string,
): Promise<EventState | null> {
  const event = await getEventRecord(database, eventId);
  return event && {event, games: await listEventGames(database, eventId)};
}

/** Newest first. */
export async function listRunningEvents(
  database: SqlExecutor,
): Promise<EventRecord[]> {
  const rows = await database.executeSql<EventRow>(
    "SELECT record_json FROM events WHERE status = 'running' ORDER BY created_at DESC, id DESC",
  );
  return rows.map(parseEventRow);
}

/** Newest first, each with its final standings, best first. */
export async function listFinishedEvents(
  database: SqlExecutor,
  {after, limit}: {after?: EventCursor | null; limit: number},
): Promise<FinishedEvent[]> {
  const rows = await database.executeSql<EventRow & {standings_json: string}>(
    `SELECT record_json, (
       SELECT json_group_array(json_object(
         'playerId', player_id, 'rank', rank, 'points', points,
         'playedCount', played_count, 'wonCount', won_count))
       FROM event_standings WHERE event_id = events.id
     ) AS standings_json
     FROM events WHERE status = 'done' AND (created_at, id) < (?, ?)
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [after?.createdAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', limit],
  );
  return rows.map(row => {
    const standings: Standing[] = JSON.parse(row.standings_json);
    return {
      event: parseEventRow(row),
      standings: standings.sort((first, second) => first.rank - second.rank),
    };
  });
}

/** Counts running and finished events. */
export async function countEvents(database: SqlExecutor): Promise<number> {
  const [{eventCount}] = await database.executeSql<{eventCount: number}>(
    'SELECT count(*) AS eventCount FROM events',
  );
  return eventCount;
}
