import Papa from 'papaparse';

/** Makes a spreadsheet read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

const MONTH =
  '(jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sep|oct|nov|dec|dic)[a-z]*';

/** Text that a spreadsheet turns into a formula, a number, a date or a boolean. */
const CONVERTED_TEXT_PATTERNS = [
  /^[=+\-@\t\r]/,
  /^[.,($€£]*\d[\d\s.,:/%)$€£e+-]*([ap]m)?$/i,
  new RegExp(`^(\\d+[ /-]${MONTH}|${MONTH}[ /-]\\d+)$`, 'i'),
  /^(true|false|verdadero|falso)$/i,
];

/** A leading apostrophe keeps such a name as text. */
export function escapeCsvName(name: string): string {
  const isConverted = CONVERTED_TEXT_PATTERNS.some(pattern =>
    pattern.test(name),
  );
  return isConverted ? `'${name}` : name;
}

/** With a hyphen, a spreadsheet reads 11-9 as a date. */
export function escapeCsvScore(score: string): string {
  return score.replace(/-/g, '–');
}

/** Where the decimal separator is a comma, spreadsheets expect semicolons between cells. */
export function serializeCsv(
  rows: (string | number)[][],
  {hasDecimalComma}: {hasDecimalComma: boolean},
): string {
  const csv = Papa.unparse(rows, {
    delimiter: hasDecimalComma ? ';' : ',',
    // A spreadsheet that splits on the other delimiter must not start a cell inside a name.
    quotes: (cell: unknown) => /[,;]/.test(String(cell)),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
