import { PRICE_LIST_LIMITS } from '@doors/domain';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/node';
import { HttpError } from '../http-error';
import { requireRowsWithin, tooLarge, unreadable, type Sheet } from './sheet';
import { marksOf, type SheetMarks } from './xlsx-marks';

/** The reader fills in every cell up to the last used row and column, and one stray value can make that billions. */
const MOST_CELLS = 10_000_000;

function unpack(bytes: Buffer): Record<string, Uint8Array> {
  let unpackedBytes = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => ((unpackedBytes += originalSize), false) });
  if (unpackedBytes > PRICE_LIST_LIMITS.unpackedBytes) throw tooLarge();
  return unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
}

const textOf = (cell: unknown) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

function rowsAsSeen(data: SheetData, { errors, padded, merges }: SheetMarks): string[][] {
  const rows = data.map((row) => row.map(textOf));
  const set = (row: number, column: number, text: string) => rows[row]?.splice(column, 1, text);
  for (const { row, column } of errors) set(row, column, '#ERROR');
  for (const { row, column, digits } of padded) {
    const cell = data[row]?.[column];
    if (typeof cell === 'number') set(row, column, String(cell).padStart(digits, '0'));
  }
  // A cell merged downwards speaks for each of its rows. One merged across is a heading, and stays in its first column.
  for (const [{ row: first, column }, to] of merges) {
    const last = Math.min(to.row, rows.length);
    for (let row = first + 1; row <= last; row++) set(row, column, rows[first]?.[column] ?? '');
  }
  return rows;
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const files = unpack(bytes);
    const marks = marksOf(files, PRICE_LIST_LIMITS.rows * 2);
    const total = (measure: 'filledRows' | 'area') => marks.reduce((sum, sheet) => sum + sheet[measure], 0);
    requireRowsWithin(total('filledRows'), marks.length);
    if (total('area') > MOST_CELLS) throw tooLarge();
    // The reader gets only what was measured above, whatever sizes the archive claimed.
    const sheets = await readXlsxFile(Buffer.from(zipSync(files, { level: 0 }).buffer));
    return sheets.map(({ sheet, data }, at) => {
      if (!marks[at]) throw unreadable();
      return { name: sheet, rows: rowsAsSeen(data, marks[at]), hidden: marks[at].hidden };
    });
  } catch (error) {
    throw error instanceof HttpError ? error : unreadable();
  }
}
