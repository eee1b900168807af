import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import type {Court, CourtSummary} from 'features/courts';

import {markRecordChanged} from './revisions';

type CourtRow = {
  id: string;
  name: string;
  latitude: number | null;
  longitude: number | null;
};

function parseCourt({id, name, latitude, longitude}: CourtRow): Court {
  return {
    id,
    name,
    coordinates:
      latitude === null || longitude === null ? null : {latitude, longitude},
  };
}

export async function listCourts(database: SqlExecutor): Promise<Court[]> {
  const rows = await database.executeSql<CourtRow>(
    'SELECT * FROM courts ORDER BY name COLLATE NOCASE',
  );
  return rows.map(parseCourt);
}

export async function getCourt(
  database: SqlExecutor,
  courtId: string,
): Promise<Court | null> {
  const [row] = await database.executeSql<CourtRow>(
    'SELECT * FROM courts WHERE id = ?',
    [courtId],
  );
  return row ? parseCourt(row) : null;
}

/** Lists every court, the most played first. */
export async function listCourtSummaries(
  database: SqlExecutor,
): Promise<CourtSummary[]> {
  const rows = await database.executeSql<
    CourtRow & Omit<CourtSummary, keyof Court>
  >(
    `SELECT courts.*,
       count(court_id) AS matchCount,
       count(*) FILTER (WHERE winner = 'A') AS wonCount,
       count(*) FILTER (WHERE winner = 'B') AS lostCount,
       max(started_at) AS lastPlayedAt
     FROM courts LEFT JOIN matches ON court_id = courts.id AND status != 'live'
     GROUP BY courts.id ORDER BY matchCount DESC, name COLLATE NOCASE`,
  );
  return rows.map(row => ({
    ...parseCourt(row),
    matchCount: row.matchCount,
    wonCount: row.wonCount,
    lostCount: row.lostCount,
    lastPlayedAt: row.lastPlayedAt,
  }));
}

export async function saveCourt(
  transaction: Transaction,
  {id, name, coordinates}: Court,
): Promise<void> {
  await transaction.executeSql(
    'INSERT OR REPLACE INTO courts (id, name, latitude, longitude) VALUES (?, ?, ?, ?)',
    [id, name, coordinates?.latitude ?? null, coordinates?.longitude ?? null],
  );
  await markRecordChanged(transaction, 'court', id);
}
