import {format} from 'date-fns/format';

import type {SqlExecutor} from 'data/sqlite/database';
import {escapeCsvName, escapeCsvScore, serializeCsv} from 'features/backup';
import {
  getMatchDuration,
  getMatchOutcome,
  type MatchOverview,
} from 'features/matches';
import {MY_PLAYER_ID} from 'features/players';
import {formatSetScores} from 'features/scoring';
import {formatNumber, formatRules, translate} from 'i18n';
import {listCourts} from 'repositories/courts';
import {listEndedMatches} from 'repositories/matchQueries';
import {listPlayers} from 'repositories/players';

const COLUMNS = [
  'date',
  'time',
  'sport',
  'playerA1',
  'playerA2',
  'playerB1',
  'playerB2',
  'result',
  'score',
  'minutes',
  'court',
  'rules',
] as const;

/** SQLite reads a negative limit as none. */
const NO_LIMIT = -1;

function createRow(
  match: MatchOverview,
  namesById: Map<string | null | undefined, string>,
): Record<(typeof COLUMNS)[number], string | number> {
  const {teamA, teamB, rules} = match.setup;
  const getName = (id: string | null | undefined): string =>
    escapeCsvName(namesById.get(id) ?? '') ||
    (id === MY_PLAYER_ID ? translate('match.you') : '');
  const durationMs = getMatchDuration(match);
  return {
    date: format(match.startedAt, 'yyyy-MM-dd'),
    time: format(match.startedAt, 'HH:mm'),
    sport: translate(`match.sport.${rules.sport}`),
    playerA1: getName(teamA[0]),
    playerA2: getName(teamA[1]),
    playerB1: getName(teamB[0]),
    playerB2: getName(teamB[1]),
    result: translate(`match.outcome.${getMatchOutcome(match.winner)}`),
    score: escapeCsvScore(formatSetScores(match.sets)),
    minutes: durationMs === null ? '' : Math.round(durationMs / 60_000),
    court: getName(match.courtId),
    rules: formatRules(rules),
  };
}

/** One row per ended match, newest first, in the app's language and the device's time zone. */
export async function createMatchesCsv(database: SqlExecutor): Promise<string> {
  const namedRecords = [
    ...(await listPlayers(database)),
    ...(await listCourts(database)),
  ];
  const namesById = new Map(namedRecords.map(({id, name}) => [id, name]));
  const matches = await listEndedMatches(database, {limit: NO_LIMIT});
  const rows = matches.map(match => createRow(match, namesById));
  return serializeCsv(
    [
      COLUMNS.map(column => translate(`backup.csv.column.${column}`)),
      ...rows.map(row => COLUMNS.map(column => row[column])),
    ],
    {hasDecimalComma: formatNumber(0.5, 1).includes(',')},
  );
}
