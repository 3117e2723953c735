import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { HEADING_ROWS, requireRowsWithin, unreadable, type Sheet } from './sheet';

/** What Russian Excel writes. With Windows-1252 among them, a few Cyrillic letters pass for accented Latin ones. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1251', 'cp866'];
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

/**
 * Reads a CSV file or pasted cells. Titles and decimal commas mislead a count of separators, so the one to use is
 * the first that gives rows which `isTable` accepts.
 */
export function readCsv(bytes: Buffer, isTable: (rows: string[][]) => boolean): Sheet {
  // Far too many rows show at the start of a file, which so is refused without decoding the rest.
  if (bytes.length > START_BYTES) readCsv(bytes.subarray(0, START_BYTES), isTable);

  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (!encoding) throw unreadable();
  const text = iconv.decode(bytes, encoding.replace(/-sig$/i, '')).replace(/\r(?!\n)/g, '\n');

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
