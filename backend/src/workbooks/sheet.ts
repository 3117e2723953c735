import { PRICE_LIST_LIMITS } from '@doors/domain';
import { HttpError } from '../http-error';

export interface Sheet {
  name: string;
  /** Each cell as text. The first is row 1, whether or not it is empty. */
  rows: string[][];
  hidden?: boolean;
  /** In a CSV file, the row whose quotation mark swallows the rows after it. */
  unclosedQuoteRow?: number;
}

/** How far down a header is looked for. */
export const HEADING_ROWS = 100;

/** `count` is of rows that hold anything. Each sheet's header is allowed on top of the limit. */
export function requireRowsWithin(count: number, sheets = 1): void {
  if (count > PRICE_LIST_LIMITS.rows + sheets) throw new HttpError(413, 'list_too_long', { file: 'too_long' });
}

export const unreadable = () => new HttpError(422, 'list_unreadable', { file: 'invalid' });
export const tooLarge = () => new HttpError(413, 'list_too_large', { file: 'too_big' });
