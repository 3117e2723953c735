// What the device learns about its orders after sending them.
import type { CatalogIndex } from '../catalog/catalog';
import { basketTotal, atCurrentPrices } from './basket';
import type { TrackedOrder } from './order';
import { markAccepted, orderById, withOrder, type OrderBook } from './order-book';
import { priceGap, versionInDoubt } from './placed-order';

/** Takes in the server's list. Only orders accepted before it was asked for, `expectedIds`, can be missing from it. */
export function applyTracking<Book extends OrderBook>(book: Book, listed: TrackedOrder[], expectedIds: string[]): Book {
  return book.orders.reduce((next, order) => {
    const tracked = listed.find((other) => other.id === order.id);
    if (!tracked) {
      return expectedIds.includes(order.id) && !order.unlisted ? withOrder(next, { ...order, unlisted: true }) : next;
    }
    const known = !order.unlisted && JSON.stringify(tracked) === JSON.stringify(order.tracked);
    return known || versionInDoubt(order) ? next : markAccepted(next, order, tracked);
  }, book);
}

/** The server reports only a total. Where the catalog's prices come to just that, they are the ones it used. */
export const adoptServerPrices = <Book extends OrderBook>(book: Book, index: CatalogIndex): Book =>
  book.orders
    .filter((order) => priceGap(order) !== 0)
    .map((order) => ({ ...order, lines: atCurrentPrices(order.lines, index), shownTotal: basketTotal(order.lines) }))
    .filter((repriced) => priceGap(repriced) === 0)
    .reduce((next, order) => withOrder(next, order), book);

export function markRevisionSeen<Book extends OrderBook>(book: Book, id: string, seenRevision: string): Book {
  const order = orderById(book, id);
  return order && order.seenRevision !== seenRevision ? withOrder(book, { ...order, seenRevision }) : book;
}
