// Correcting an order that the server refused. The basket and the form hold one such order at a time.
import { MAX_LINES } from './lines';
import { isLineOf, orderById, withOrder, type OrderBook } from './order-book';

export const correctedOrder = (book: OrderBook) => orderById(book, book.correcting);

/** Takes the order that is being corrected out of the basket. It keeps what has been changed so far. */
export function putCorrectionAside<Book extends OrderBook>(book: Book): Book {
  const order = correctedOrder(book);
  if (!order) return { ...book, correcting: null };
  const edited = book.basket.filter((line) => isLineOf(order, line));
  const edits = { lines: edited.length > 0 ? edited : order.lines, draft: book.draft };
  return {
    ...withOrder(book, { ...order, edits }),
    basket: book.basket.filter((line) => !edited.includes(line)),
    correcting: null,
    draft: { ...book.draft, comment: '' },
  };
}

/**
 * Brings a refused order's lines and form back. The lines are not merged with what the basket holds: if the shopper
 * has added the same door again meanwhile, that shows as two lines and not as a quietly doubled quantity.
 */
export function reopenOrder<Book extends OrderBook>(
  book: Book,
  id: string,
): [Book, 'reopened' | 'not_refused' | 'locked' | 'full'] {
  const cleared = putCorrectionAside(book);
  const order = orderById(cleared, id);
  if (order?.stage !== 'refused') return [book, 'not_refused'];
  if (book.lockedTo) return [book, 'locked'];
  const { lines, draft } = order.edits ?? { lines: order.lines, draft: order.form };
  const basket = [...lines, ...cleared.basket];
  return basket.length > MAX_LINES ? [book, 'full'] : [{ ...cleared, basket, draft, correcting: id }, 'reopened'];
}

export function dropRefusedOrder<Book extends OrderBook>(book: Book, id: string): Book {
  if (orderById(book, id)?.stage !== 'refused') return book;
  const correcting = book.correcting === id ? null : book.correcting;
  return { ...book, correcting, orders: book.orders.filter((order) => order.id !== id) };
}
