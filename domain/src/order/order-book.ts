// How an order moves between the basket, the queue and the history. Each function is one whole, pure change.
import type { Language } from '../format';
import { basketTotal, orderLineOf, sameItem, type BasketLine } from './basket';
import type { OrderForm, OrderReceipt, OrderRequest, TrackedOrder } from './order';
import type { OrderDraft, PlacedOrder } from './placed-order';
import type { SendResult } from './send-result';

export interface OrderBook {
  /** Made with the first order. */
  deviceId: string | null;
  /** Newest first. */
  orders: PlacedOrder[];
  basket: BasketLine[];
  /** The order that is being sent from the basket, which cannot change meanwhile. */
  lockedTo: string | null;
  /** The refused order whose lines are back in the basket. The next order replaces it. */
  correcting: string | null;
  draft: OrderDraft;
}

export const orderById = (book: OrderBook, id: string | null) => book.orders.find((order) => order.id === id);

export const withOrder = <Book extends OrderBook>(book: Book, order: PlacedOrder): Book => ({
  ...book,
  orders: book.orders.map((other) => (other.id === order.id ? order : other)),
});

export const isLineOf = (order: PlacedOrder, line: BasketLine) => order.lines.some(({ id }) => id === line.id);

const sameLines = (shown: BasketLine[], stored: BasketLine[]) =>
  shown.length === stored.length &&
  shown.every((line, at) => {
    const other = stored[at];
    return other?.id === line.id && other.quantity === line.quantity && sameItem(other.item, line.item);
  });

interface Checkout {
  form: OrderForm;
  /** The basket as the form showed it, at today's prices. */
  lines: BasketLine[];
  storeName?: string;
  language?: Language;
  createdAt: string;
  freshOrderId: string;
  freshDeviceId: string;
}

/** Queues the basket as an order and locks it. Null if the basket is not, or no longer, what the form showed. */
export function queueOrder<Book extends OrderBook>(book: Book, checkout: Checkout): [Book, string | null] {
  const { form, lines, language, createdAt } = checkout;
  if (book.lockedTo || lines.length === 0 || !sameLines(lines, book.basket)) return [book, null];

  const id = book.correcting ?? checkout.freshOrderId;
  const deviceId = book.deviceId ?? checkout.freshDeviceId;
  const total = basketTotal(lines);
  const request: OrderRequest = { ...form, id, deviceId, lines: lines.map(orderLineOf), total, createdAt, language };
  const order: PlacedOrder = {
    id,
    createdAt,
    form,
    storeName: checkout.storeName,
    lines,
    stage: 'sending',
    body: JSON.stringify(request),
    faults: {},
    tracked: null,
    unlisted: false,
    conflicted: false,
    isCorrection: book.correcting !== null,
  };
  const orders = [order, ...book.orders.filter((other) => other.id !== id)];
  return [{ ...book, deviceId, orders, lockedTo: id, correcting: null, draft: form }, id];
}

/** Empties a basket whose lines now live in an order. The contact details stay for the next one. */
export const releaseBasket = <Book extends OrderBook>(book: Book, id = book.lockedTo): Book =>
  id !== null && book.lockedTo === id
    ? { ...book, basket: [], lockedTo: null, draft: { ...book.draft, comment: '' } }
    : book;

export function markAccepted<Book extends OrderBook>(
  book: Book,
  order: PlacedOrder,
  tracked: TrackedOrder | null,
): Book {
  const accepted: PlacedOrder = { ...order, stage: 'accepted', body: '', faults: {}, tracked, unlisted: false };
  const next = releaseBasket(withOrder(book, accepted), order.id);
  if (next.correcting !== order.id) return next;
  // The server had it after all, so its lines must not be ordered a second time.
  return { ...next, correcting: null, basket: next.basket.filter((line) => !isLineOf(order, line)) };
}

/** Records what came of sending `sent`. Another tab or a status refresh may have moved the order on meanwhile. */
export function settleOrder<Book extends OrderBook>(
  book: Book,
  sent: PlacedOrder,
  result: SendResult<OrderReceipt>,
): Book {
  const order = orderById(book, sent.id);
  if (!order || order.tracked) return book;
  if (result.kind === 'accepted') {
    const { createdAt, form, lines } = sent;
    const tracked: TrackedOrder = { ...result.receipt, createdAt, history: [{ status: 'submitted', at: createdAt }] };
    return markAccepted(book, { ...order, form, lines }, tracked);
  }
  if (result.kind === 'conflict') return markAccepted(book, { ...order, conflicted: true }, null);
  if (order.body !== sent.body || order.stage === 'refused') return book;

  if (result.kind === 'refused') {
    const next = withOrder(book, { ...order, stage: 'refused', faults: result.fields });
    return next.lockedTo === order.id ? { ...next, lockedTo: null, correcting: order.id } : next;
  }
  const next = result.kind === 'unanswered' ? withOrder(book, { ...order, stage: 'unanswered' }) : book;
  return releaseBasket(next, order.id);
}

export function requeueOrder<Book extends OrderBook>(book: Book, id: string): Book {
  const order = orderById(book, id);
  return order?.stage === 'unanswered' ? withOrder(book, { ...order, stage: 'sending' }) : book;
}
