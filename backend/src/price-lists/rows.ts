import {
  foldText,
  wholeRoubles,
  type ChangeFault,
  type ColumnRole,
  type RowPlace,
  type SheetLayout,
} from '@doors/domain';
import type { Sheet } from '../workbooks/sheet';
import { cleanText, readCellAmount } from './cells';

/** A row that prices something. A cell that the list lacks is empty. */
export interface PricedRow extends RowPlace, Record<'id' | 'article' | 'name' | 'group' | 'sizes', string> {
  content: SheetLayout['content'];
  price: number;
}

export interface SheetRows {
  priced: PricedRow[];
  faults: ChangeFault[];
  unpriced: number;
}

const BLANK = /^[-–—]$/;
const TOTAL = /^(итого|всего|(grand |sub)?total)(:| по .*)?$/i;
const COLLECTION_HEADING = /^(?:коллекция|серия|collection|series):? [«"“]?(.+?)[»"”]?:?$/i;
/** What a spreadsheet makes of a long article that it takes for a number: 4,6E+12. */
const ROUNDED_ARTICLE = /^\d([.,]\d+)?e\+\d+$/i;

const repeatsHeader = (texts: string[], headerRows: string[][]) =>
  texts.every(
    (text, column) => !text || headerRows.some((titles) => foldText(titles[column] ?? '') === foldText(text)),
  );

/** The columns of a further table, if this row holds the header's titles in other places. */
function movedColumns(texts: string[], header: string[], columns: SheetLayout['columns']) {
  const titles = texts.map(foldText);
  const placeOf = (column: number) => (header[column] ? titles.indexOf(foldText(header[column])) : -1);
  const moved = Object.entries(columns).map(([role, column]) => [role, placeOf(column)] as const);
  const isClear = moved.every(([, place]) => place >= 0 && titles.lastIndexOf(titles[place] ?? '') === place);
  return isClear ? Object.fromEntries(moved) : undefined;
}

/** Official forms number their columns in a row under the header. */
const numbersColumns = (filled: string[]) => filled.length > 2 && filled.every((text, at) => text === String(at + 1));

/** Reads the rows under the header. Headings, totals and repeats of the header are no goods, and are passed over. */
export function readRows({ name: sheet, rows }: Sheet, layout: SheetLayout, skipped: Set<number>): SheetRows {
  const { headerRow, content } = layout;
  const headerRows = rows.slice(Math.max(headerRow - 2, 0), headerRow);
  const width = rows[headerRow - 1]?.length ?? Infinity;
  const result: SheetRows = { priced: [], faults: [], unpriced: 0 };
  let { columns } = layout;
  let collection = '';

  function readRow(cells: string[], row: number): unknown {
    const texts = cells.map(cleanText);
    const filled = texts.filter(Boolean);
    if (filled.length === 0) return;
    const cell = (role: ColumnRole) => texts[columns[role] ?? -1]?.replace(BLANK, '') ?? '';
    const sizes = cell('sizes') || (cell('width') && cell('height') && `${cell('width')}×${cell('height')}`);
    // Pasted or saved as CSV, a cell that was merged downwards is filled only in its first row.
    const last = result.priced.at(-1);
    const above = sizes && !cell('name') && !cell('article') && last?.row === row - 1 ? last : undefined;
    const { article, name } = above ?? { article: cell('article').replace(/^="(.*)"$/, '$1'), name: cell('name') };
    const priceText = cell('price') || String(above?.price ?? '');
    const amount = cell('price') ? readCellAmount(cells[columns.price ?? -1]) : (above?.price ?? null);
    const fault = (cause: ChangeFault['cause'], value: string) =>
      result.faults.push({ sheet, row, cause, name: name || article, value });

    const moved = amount === null && movedColumns(texts, headerRows.at(-1) ?? [], layout.columns);
    if (moved) return (columns = moved);
    if (repeatsHeader(texts, headerRows) || numbersColumns(filled) || TOTAL.test(name || (filled[0] ?? ''))) return;
    if (filled.length === 1) collection = COLLECTION_HEADING.exec(filled.join())?.[1] ?? collection;
    if (!priceText || (filled.length === 1 && amount === null)) return result.unpriced++;

    const figureFollows = /^\d/.test(texts[(columns.price ?? 0) + 1] ?? '');
    if (figureFollows && texts.slice(width).some(Boolean)) return fault('cells_shifted', filled.join(' | '));
    if (!name && !article) return fault('name_missing', priceText);
    if (ROUNDED_ARTICLE.test(article)) return fault('article_mangled', article);
    if (amount === null) return fault('price_unreadable', priceText);
    const price = wholeRoubles(amount);
    if (price === null) return fault('price_kopecks', priceText);
    result.priced.push({
      sheet,
      row,
      content,
      id: cell('id'),
      article,
      name,
      group: cell('group') || collection,
      sizes,
      price,
    });
  }

  for (let row = headerRow + 1; row <= rows.length; row++) if (!skipped.has(row)) readRow(rows[row - 1] ?? [], row);
  return result;
}
