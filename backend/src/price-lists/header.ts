import type { SheetLayout } from '@doors/domain';
import { HEADING_ROWS } from '../workbooks/sheet';
import { cleanText, readCellAmount } from './cells';
import { isNotRoubles, roleOf } from './column-titles';

type Rows = string[][];

export interface Header extends Pick<SheetLayout, 'headerRow' | 'columns'> {
  /** The titles of the price columns, if staff must say which one holds the shop's price in roubles. */
  unclearPrices?: string;
}

export const isUsable = ({ columns: { price, name, article } }: Header) =>
  price !== undefined && (name ?? article) !== undefined;

const isAmount = (cell = '') => readCellAmount(cell) !== null;

function headerOf(titles: string[], headerRow: number): Header {
  const ranked = titles
    .flatMap((title, column) => {
      const found = roleOf(title);
      return found ? { ...found, title, column } : [];
    })
    .sort((a, b) => b.rank - a.rank);
  const header: Header = { headerRow, columns: {} };
  for (const { role, column } of ranked) header.columns[role] ??= column;
  const prices = ranked.filter(({ role }) => role === 'price');
  const best = prices.filter(({ rank }) => rank === prices[0]?.rank).map(({ title }) => cleanText(title));
  return best.length > 1 || best.some(isNotRoubles) ? { ...header, unclearPrices: best.join('; ') } : header;
}

/** A header of two rows. An upper title spans the columns up to the next one, as "Price" does over "Solid" and "Glazed". */
function twoRowHeader(rows: Rows, headerRow: number): Header {
  const [upper = [], lower = []] = [rows[headerRow - 2], rows[headerRow - 1]];
  const titles = Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) =>
    lower[column] ? `${upper.slice(0, column + 1).findLast(Boolean) ?? ''} ${lower[column]}` : (upper[column] ?? ''),
  );
  return headerOf(titles, headerRow);
}

/** Pasted cells may have no header. Then nothing is guessed unless one column holds prices and at most two hold text. */
function withoutHeader(rows: Rows): Header {
  const goods = rows.slice(0, HEADING_ROWS).filter((row) => row.filter(cleanText).length > 1);
  const found = { article: [] as number[], price: [] as number[], name: [] as number[] };
  for (const [column, first] of (goods[0] ?? []).entries()) {
    const cells = goods.map((row) => cleanText(row[column])).filter(Boolean);
    if (isAmount(first) && !cells.some((cell) => /^0\d/.test(cell))) found.price.push(column);
    else if (cells.length > 0)
      found[cells.every((cell) => /^(?!.*\p{L}{4})\S*\d\S*$/u.test(cell)) ? 'article' : 'name'].push(column);
  }
  const roles = Object.entries(found).filter(([, columns]) => columns.length > 0);
  const isClear = roles.every(([, columns]) => columns.length === 1);
  return { headerRow: 0, columns: isClear ? Object.fromEntries(roles.map(([role, [column]]) => [role, column])) : {} };
}

export function headerAt(rows: Rows, headerRow: number): Header {
  if (headerRow === 0) return withoutHeader(rows);
  const single = headerOf(rows[headerRow - 1] ?? [], headerRow);
  return [single, twoRowHeader(rows, headerRow)].find(isUsable) ?? single;
}

/** The row with the most known titles, and of those one with figures under its price. */
export function guessHeader(rows: Rows): Header {
  const top = rows.slice(0, HEADING_ROWS);
  const scoreOf = ({ headerRow, columns }: Header) => {
    const hasPrices = rows.slice(headerRow, headerRow + HEADING_ROWS).some((row) => isAmount(row[columns.price ?? -1]));
    return Object.keys(columns).length + (hasPrices ? 10 : 0);
  };
  const singles = top.map((titles, at) => headerOf(titles, at + 1)).filter(isUsable);
  const [best] = singles.sort((a, b) => scoreOf(b) - scoreOf(a));
  if (!best) {
    const bare = withoutHeader(rows);
    const pairs = top.flatMap((row, at) => (row.some(isAmount) ? [] : twoRowHeader(rows, at + 1)));
    return [bare, ...pairs].find(isUsable) ?? bare;
  }

  const { name, article, price = -1 } = best.columns;
  const [titles = [], next = []] = rows.slice(best.headerRow - 1);
  const namesNothing = [name, article].every((column = -1) => !next[column] || next[column] === titles[column]);
  const double = twoRowHeader(rows, best.headerRow + 1);
  return namesNothing && next[price] && !isAmount(next[price]) && isUsable(double) ? double : best;
}
