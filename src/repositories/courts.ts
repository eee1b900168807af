import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import type {Court} from 'features/courts';

import {markRecordChanged} from './revisions';

type CourtRow = {
  id: string;
  name: string;
  latitude: number | null;
  longitude: number | null;
};

export async function listCourts(database: SqlExecutor): Promise<Court[]> {
  const rows = await database.executeSql<CourtRow>(
    'SELECT * FROM courts ORDER BY name COLLATE NOCASE',
  );
  return rows.map(({id, name, latitude, longitude}) => ({
    id,
    name,
    coordinates:
      latitude === null || longitude === null ? null : {latitude, longitude},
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
