import {
  foldText,
  PRICED_LISTS,
  type ChangeFault,
  type LayoutCorrection,
  type RowPlace,
  type SheetLayout,
  type SheetReport,
} from '@doors/domain';
import { HttpError } from '../http-error';
import { readCsv } from '../workbooks/read-csv';
import { readXlsx } from '../workbooks/read-xlsx';
import type { Sheet } from '../workbooks/sheet';
import { cleanText } from './cells';
import { EXPORT_WORDS } from './export-words';
import { guessHeader, headerAt, isUsable, type Header } from './header';
import { readRows, type SheetRows } from './rows';

export interface PriceList extends SheetRows {
  sheets: SheetReport[];
}

async function openSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') throw new HttpError(422, 'list_old_excel', { file: 'invalid' });
  return signature === '504b0304' ? readXlsx(bytes) : [readCsv(bytes, (rows) => isUsable(guessHeader(rows)))];
}

/** Unknown rows become models, so such sheets are read only if staff ask, or if there is no other. */
const NOT_DOORS =
  /фурнитур|погонаж|ручк|комплектующ|доставк|услуг|монтаж|архив|стар(ы|ая)|hardware|fittings|delivery|services|archive|\bold\b/;

function guessContent({ name, hidden }: Sheet, header: Header, isOnlyTable: boolean): SheetLayout['content'] {
  if (!isUsable(header) || header.headerRow === 0) return 'ignore';
  const isNamed = (list: (typeof PRICED_LISTS)[number]) =>
    Object.values(EXPORT_WORDS).some((words) => foldText(words[list].sheet) === foldText(name));
  const ownList = (!isOnlyTable || header.columns.id !== undefined) && PRICED_LISTS.find(isNamed);
  return ownList || (!isOnlyTable && (hidden || NOT_DOORS.test(foldText(name))) ? 'ignore' : 'any');
}

function correctedHeader({ rows }: Sheet, { headerRow, columns }: Partial<LayoutCorrection> = {}): Header {
  const guess = headerRow === undefined ? guessHeader(rows) : headerAt(rows, headerRow);
  return columns ? { headerRow: guess.headerRow, columns } : guess;
}

function sheetFault({ name: sheet, unclosedQuoteRow }: Sheet, header: Header): ChangeFault | undefined {
  const row = header.headerRow || 1;
  if (unclosedQuoteRow) return { sheet, row: unclosedQuoteRow, cause: 'quote_unclosed' };
  if (!isUsable(header)) return { sheet, row, cause: 'header_missing' };
  return header.unclearPrices ? { sheet, row, cause: 'price_column_unclear', value: header.unclearPrices } : undefined;
}

const topOf = ({ rows }: Sheet, headerRow: number) =>
  rows
    .slice(0, Math.min(headerRow, 100) + 30)
    .map((row) => row.slice(0, 60).map((cell) => cleanText(cell).slice(0, 80)));

/** Opens a workbook, a CSV file or pasted cells, guesses what `corrections` leave open, and reads the rows. */
export async function readPriceList(
  bytes: Buffer,
  corrections: LayoutCorrection[],
  skip: RowPlace[],
): Promise<PriceList> {
  const opened = (await openSheets(bytes)).map((sheet) => {
    const correction = corrections.find((one) => one.sheet === sheet.name);
    return { sheet, chosen: correction?.content, header: correctedHeader(sheet, correction) };
  });
  const tables = opened.filter(({ header }) => isUsable(header));
  const isOnlyTable = tables.filter(({ header }) => header.headerRow > 0).length === 1;
  const guesses = opened.map(({ sheet, header }) => guessContent(sheet, header, isOnlyTable));
  // Where no sheet is clearly a price list, the longest is tried: it is read, or a fault says what it lacks.
  const [longest] = (tables.length > 0 ? tables : [...opened]).sort(
    (a, b) => b.sheet.rows.length - a.sheet.rows.length,
  );
  if (longest && !guesses.some((guess) => guess !== 'ignore')) guesses[opened.indexOf(longest)] = 'any';

  const list: PriceList = { sheets: [], priced: [], faults: [], unpriced: 0 };
  for (const [at, { sheet, chosen, header }] of opened.entries()) {
    const { headerRow, columns } = header;
    const layout = { sheet: sheet.name, content: chosen ?? guesses[at] ?? 'ignore', headerRow, columns };
    list.sheets.push({ ...layout, top: topOf(sheet, headerRow) });
    if (layout.content === 'ignore') continue;
    const fault = sheetFault(sheet, header);
    const skipped = new Set(skip.filter((place) => place.sheet === sheet.name).map(({ row }) => row));
    const { priced, faults, unpriced } = fault
      ? { priced: [], faults: [fault], unpriced: 0 }
      : readRows(sheet, layout, skipped);
    list.priced.push(...priced);
    list.faults.push(...faults);
    list.unpriced += unpriced;
  }
  return list;
}
