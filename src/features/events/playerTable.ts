import {normalizeName} from 'features/players';

import {PLAYERS_PER_COURT} from './schemas';

/** Tabs come from a spreadsheet's clipboard; the others from a CSV file. */
const DELIMITERS = ['\t', ';', ','];
const NAME_HEADING =
  /^(?:(?:(?:first|full|player|your) )?names?|players?|nombres?(?: completo| y apellidos?)?|jugador(?:a|[ae]s)?)(?: \d)?:?$/i;
const SURNAME_HEADING = /^(?:last name|surname|apellidos?)$/i;
/** Holds a letter, and is no email address. */
const NAME_CELL = /^(?!.+@).*\p{L}/u;

type Row = string[];

function splitRows(lines: string[], delimiter: string): Row[] {
  return lines.map(line => line.split(delimiter).map(normalizeName));
}

function isHeadingRow(row: Row): boolean {
  return row.length > 1 && row.some(cell => NAME_HEADING.test(cell));
}

/** The cells under each name heading, with the surname if it has the next column. */
function listHeadedNames(rows: Row[], headingRow: Row): string[] {
  return rows.flatMap(row =>
    headingRow.flatMap((heading, index) => {
      const hasSurname = SURNAME_HEADING.test(headingRow[index + 1] ?? '');
      return NAME_HEADING.test(heading)
        ? row.slice(index, index + (hasSurname ? 2 : 1)).join(' ')
        : [];
    }),
  );
}

/** The first column in which most rows have a name of their own, or -1. */
function findNameColumnIndex(rows: Row[]): number {
  return rows[0].findIndex((_cell, index) => {
    const names = rows
      .map(row => row[index] ?? '')
      .filter(cell => NAME_CELL.test(cell));
    return new Set(names).size > rows.length / 2;
  });
}

function hasSeveralValues(row: Row): boolean {
  return row.filter(cell => cell !== '').length > 1;
}

/** If `lines` are the rows of a table, reduces them to the players' names. Otherwise returns `lines`. */
export function dropDetailColumns(lines: string[]): string[] {
  for (const delimiter of DELIMITERS) {
    const rows = splitRows(lines, delimiter);
    const headingIndex = rows.findIndex(isHeadingRow);
    const bodyRows = rows.slice(headingIndex + 1);
    if (headingIndex >= 0 && bodyRows[0]?.length > 1) {
      return listHeadedNames(bodyRows, rows[headingIndex]);
    }
  }

  const rows = splitRows(lines, '\t');
  const tableRows = rows.filter(hasSeveralValues);
  // Too few rows for one player each, so every cell may be a name.
  if (tableRows.length < PLAYERS_PER_COURT) {
    return lines;
  }
  const columnIndex = findNameColumnIndex(tableRows);
  // A bullet replaces the leading cells, which may have been the list's markers.
  const prefix = columnIndex > 0 ? '- ' : '';
  return rows.map((row, index) =>
    hasSeveralValues(row) ? prefix + (row[columnIndex] ?? '') : lines[index],
  );
}
