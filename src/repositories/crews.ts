import type {SqlExecutor, Transaction} from 'data/sqlite/database';
import type {
  Crew,
  CrewDetails,
  CrewKey,
  CrewStatus,
  EndedStatus,
  PlayerLinks,
} from 'features/crews';

type CrewRow = {
  id: string;
  crew_key: string;
  status: CrewStatus;
  my_ref: string;
  details_json: string | null;
  cursor: number | null;
  history_cursor: number | null;
};

const NO_DETAILS: CrewDetails = {
  name: null,
  photo: null,
  ownerRef: null,
  inviteToken: null,
  members: [],
};

const CONTENT_TABLES = [
  'crew_posts',
  'crew_totals',
  'crew_media',
  'crew_reports',
  'crew_player_links',
];

function parseCrewRow(row: CrewRow): Crew {
  const details: CrewDetails = row.details_json
    ? JSON.parse(row.details_json)
    : NO_DETAILS;
  return {
    ...details,
    id: row.id,
    key: row.crew_key,
    status: row.status,
    myRef: row.my_ref,
    cursor: row.cursor,
    historyCursor: row.history_cursor,
  };
}

export async function listCrews(database: SqlExecutor): Promise<Crew[]> {
  const rows = await database.executeSql<CrewRow>(
    'SELECT * FROM crews ORDER BY rowid',
  );
  return rows.map(parseCrewRow);
}

export async function getCrew(
  database: SqlExecutor,
  crewId: string,
): Promise<Crew | null> {
  const [row] = await database.executeSql<CrewRow>(
    'SELECT * FROM crews WHERE id = ?',
    [crewId],
  );
  return row ? parseCrewRow(row) : null;
}

/** An existing crew keeps its key and its posts. If it had ended, the server is asked again. */
export async function insertCrew(
  transaction: Transaction,
  {id, key}: CrewKey,
): Promise<void> {
  await transaction.executeSql(
    `INSERT INTO crews (id, crew_key) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET status = 'restoring' WHERE status != 'active'`,
    [id, key],
  );
}

/** The first snapshot also sets the cursors: posts up to `lastSequence` are history, and count as read. */
export async function saveCrewDetails(
  transaction: Transaction,
  crewId: string,
  snapshot: {myRef: string; details: CrewDetails; lastSequence: number},
): Promise<void> {
  const {myRef, details, lastSequence} = snapshot;
  await transaction.executeSql(
    `UPDATE crews SET cursor = ?, read_post_id = ?, history_cursor = ?
     WHERE id = ? AND cursor IS NULL`,
    [
      lastSequence,
      lastSequence,
      lastSequence ? lastSequence + 1 : null,
      crewId,
    ],
  );
  await transaction.executeSql(
    "UPDATE crews SET status = 'active', my_ref = ?, details_json = ? WHERE id = ?",
    [myRef, JSON.stringify(details), crewId],
  );
}

async function deleteCrewContent(
  transaction: Transaction,
  crewId: string,
): Promise<void> {
  for (const table of CONTENT_TABLES) {
    await transaction.executeSql(`DELETE FROM ${table} WHERE crew_id = ?`, [
      crewId,
    ]);
  }
}

/** A former member can still read what they received. A deleted crew's posts go for everyone. */
export async function endCrew(
  transaction: Transaction,
  crewId: string,
  status: EndedStatus,
): Promise<void> {
  await transaction.executeSql('UPDATE crews SET status = ? WHERE id = ?', [
    status,
    crewId,
  ]);
  if (status === 'deleted') {
    await deleteCrewContent(transaction, crewId);
  }
}

/** Removes a crew from this device only, and writes no revision. */
export async function deleteCrewRows(
  transaction: Transaction,
  crewId: string,
): Promise<void> {
  await deleteCrewContent(transaction, crewId);
  await transaction.executeSql('DELETE FROM crews WHERE id = ?', [crewId]);
}

export async function getPlayerLinks(
  database: SqlExecutor,
  crewId: string,
): Promise<PlayerLinks> {
  const rows = await database.executeSql<{
    player_id: string;
    author_ref: string | null;
  }>('SELECT player_id, author_ref FROM crew_player_links WHERE crew_id = ?', [
    crewId,
  ]);
  return Object.fromEntries(rows.map(row => [row.player_id, row.author_ref]));
}

export async function replacePlayerLinks(
  transaction: Transaction,
  crewId: string,
  links: PlayerLinks,
): Promise<void> {
  await transaction.executeSql(
    'DELETE FROM crew_player_links WHERE crew_id = ?',
    [crewId],
  );
  for (const [playerId, authorRef] of Object.entries(links)) {
    await transaction.executeSql(
      'INSERT INTO crew_player_links VALUES (?, ?, ?)',
      [crewId, playerId, authorRef],
    );
  }
}
