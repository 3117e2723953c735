import Papa from 'papaparse';
import { HttpError } from '../http-error';
import { decodeCsv } from './decode-csv';
import { HEADING_ROWS, requireRowsWithin, unreadable, type Sheet } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const START_BYTES = 2_000_000;
/** Excel's own bounds. What goes beyond them did not come from a spreadsheet. */
const SPREADSHEET = { rows: 1_048_576, columns: 16_384, characters: 32_767 };

/** A quoted cell may follow a space. One that only starts with a quoted word, as `"Ladoga" 2` does, is plain text. */
function withPlainQuotes(text: string, delimiter: string): string {
  const inCell = `[^"\\n${delimiter}]`;
  const startsQuoted = new RegExp(
    `(?<=^|[${delimiter}])"${inCell}+" *[^ "\\r\\n${delimiter}][^\\n${delimiter}]*`,
    'gm',
  );
  return text
    .replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"')
    .replace(startsQuoted, (cell) => `"${cell.replaceAll('"', '""')}"`);
}

type TableTest = (rows: string[][]) => boolean;

/** Titles and decimal commas mislead a count of separators, so the one to use is the first whose rows `isTable` accepts. */
function sheetOf(decoded: string, isTable: TableTest): Sheet {
  const text = decoded.replace(/\r(?!\n)/g, '\n');
  const start = text.slice(0, 100_000);
  const firstRows = (delimiter: string) =>
    Papa.parse<string[]>(withPlainQuotes(start, delimiter), { delimiter, preview: HEADING_ROWS }).data;
  const present = DELIMITERS.filter((mark) => start.includes(mark));
  const delimiter = present.find((mark) => isTable(firstRows(mark))) ?? present[0] ?? ';';

  const sheet: Sheet = { name: 'CSV', rows: [] };
  let filledRows = 0;
  Papa.parse<string[]>(withPlainQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole file before its first row can be counted.
    fastMode: false,
    step({ data, errors }) {
      if (sheet.rows.length > SPREADSHEET.rows || data.length > SPREADSHEET.columns) throw unreadable();
      if (!data.some((cell) => cell.trim())) return sheet.rows.push([]);
      requireRowsWithin(++filledRows);
      sheet.rows.push(data.map((cell) => cell.slice(0, SPREADSHEET.characters).replaceAll('\r', '')));
      const swallowsCells = errors.length > 0 && data.some((cell) => cell.includes('\n') || cell.includes(delimiter));
      if (swallowsCells) sheet.unclosedQuoteRow ??= sheet.rows.length;
    },
  });
  return sheet;
}

/** Reads a CSV file or pasted cells. */
export function readCsv(bytes: Buffer, isTable: TableTest): Sheet {
  // Far too many rows show at the start of a file, which so is refused without decoding the rest.
  if (bytes.length > START_BYTES) sheetOf(decodeCsv(bytes.subarray(0, START_BYTES)).text, isTable);

  const { text, certain } = decodeCsv(bytes);
  const sheet = sheetOf(text, isTable);
  if (!certain) throw new HttpError(422, 'list_encoding_unclear', { file: 'invalid' });
  return sheet;
}
