// How an order moves between the basket, the queue and the history. Each function is one whole, pure change.
import {
  basketTotal,
  MAX_LINES,
  orderLineOf,
  sameItem,
  type BasketLine,
  type OrderForm,
  type OrderReceipt,
  type OrderRequest,
  type OrderStatus,
  type SendResult,
  type TrackedOrder,
} from '@doors/domain';
import type { PlacedOrder, Shopper } from './shopper-schema';

export function statusOf({ stage, tracked }: PlacedOrder): OrderStatus {
  if (stage === 'taken') return tracked?.status ?? 'submitted';
  return stage === 'sending' ? 'sending' : 'failed';
}

export const orderById = (shopper: Shopper, id: string) => shopper.orders.find((order) => order.id === id);

/** The refused order whose form is being corrected. */
export const correctedOrder = (shopper: Shopper) => orderById(shopper, shopper.correcting.at(-1) ?? '');

const withOrder = (shopper: Shopper, order: PlacedOrder): Shopper => ({
  ...shopper,
  orders: shopper.orders.map((other) => (other.id === order.id ? order : other)),
});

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
  createdAt: string;
  freshOrderId: string;
  freshDeviceId: string;
}

/** Queues the basket as an order and locks it. Null if the basket is not, or no longer, what the form showed. */
export function queueOrder(shopper: Shopper, checkout: Checkout): [Shopper, string | null] {
  const { form, lines, createdAt } = checkout;
  if (shopper.lockedTo || lines.length === 0 || !sameLines(lines, shopper.basket)) return [shopper, null];

  const id = shopper.correcting[0] ?? checkout.freshOrderId;
  const deviceId = shopper.deviceId ?? checkout.freshDeviceId;
  const total = basketTotal(lines);
  const request: OrderRequest = { ...form, id, deviceId, lines: lines.map(orderLineOf), total, createdAt };
  const order: PlacedOrder = {
    id,
    createdAt,
    form,
    lines,
    stage: 'sending',
    body: JSON.stringify(request),
    faults: {},
    tracked: null,
    unlisted: false,
    conflicted: false,
    isCorrection: shopper.correcting.length > 0,
  };
  const others = shopper.orders.filter((other) => !shopper.correcting.includes(other.id));
  return [{ ...shopper, deviceId, orders: [order, ...others], lockedTo: id, correcting: [], draft: form }, id];
}

/** Empties a basket whose lines now live in an order. The contact details stay for the next one. */
export const releaseBasket = (shopper: Shopper, id = shopper.lockedTo): Shopper =>
  id !== null && shopper.lockedTo === id
    ? { ...shopper, basket: [], lockedTo: null, draft: { ...shopper.draft, comment: '' } }
    : shopper;

const stopCorrecting = (shopper: Shopper, id: string): Shopper => ({
  ...shopper,
  correcting: shopper.correcting.filter((other) => other !== id),
});

function markTaken(shopper: Shopper, order: PlacedOrder, tracked: TrackedOrder | null): Shopper {
  const taken: PlacedOrder = { ...order, stage: 'taken', body: '', faults: {}, tracked, unlisted: false };
  const next = releaseBasket(withOrder(shopper, taken), order.id);
  if (!next.correcting.includes(order.id)) return next;
  // The server had it after all, so its lines must not be ordered a second time.
  const basket = next.basket.filter((line) => !order.lines.some((ordered) => ordered.id === line.id));
  return { ...stopCorrecting(next, order.id), basket };
}

/** Records what came of sending `sent`. Another tab or a status refresh may have moved the order on meanwhile. */
export function settleOrder(shopper: Shopper, sent: PlacedOrder, result: SendResult<OrderReceipt>): Shopper {
  const order = orderById(shopper, sent.id);
  if (!order || order.tracked) return shopper;
  if (result.kind === 'accepted') {
    const { createdAt, form, lines } = sent;
    const tracked: TrackedOrder = { ...result.receipt, createdAt, history: [{ status: 'submitted', at: createdAt }] };
    return markTaken(shopper, { ...order, form, lines }, tracked);
  }
  if (result.kind === 'conflict') return markTaken(shopper, { ...order, conflicted: true }, null);
  if (order.body !== sent.body || order.stage === 'refused') return shopper;

  if (result.kind === 'refused') {
    const next = withOrder(shopper, { ...order, stage: 'refused', faults: result.fields });
    return next.lockedTo === order.id ? { ...next, lockedTo: null, correcting: [order.id] } : next;
  }
  const next = result.kind === 'unanswered' ? withOrder(shopper, { ...order, stage: 'unanswered' }) : shopper;
  return releaseBasket(next, order.id);
}

export function requeueOrder(shopper: Shopper, id: string): Shopper {
  const order = orderById(shopper, id);
  return order?.stage === 'unanswered' ? withOrder(shopper, { ...order, stage: 'sending' }) : shopper;
}

/**
 * Brings a refused order's lines and form back. The lines are not merged with what the basket holds: if the shopper
 * has added the same door again meanwhile, that shows as two lines and not as a quietly doubled quantity.
 */
export function reopenOrder(shopper: Shopper, id: string): [Shopper, 'reopened' | 'not_refused' | 'locked' | 'full'] {
  const order = orderById(shopper, id);
  if (order?.stage !== 'refused') return [shopper, 'not_refused'];
  if (shopper.lockedTo) return [shopper, 'locked'];
  const correcting = shopper.correcting.includes(id);
  if (correcting && shopper.basket.length > 0) return [shopper, 'reopened'];
  const basket = [...order.lines, ...shopper.basket];
  if (basket.length > MAX_LINES) return [shopper, 'full'];
  return [
    { ...shopper, basket, draft: order.form, correcting: correcting ? [id] : [...shopper.correcting, id] },
    'reopened',
  ];
}

export function dropRefusedOrder(shopper: Shopper, id: string): Shopper {
  if (orderById(shopper, id)?.stage !== 'refused') return shopper;
  return { ...stopCorrecting(shopper, id), orders: shopper.orders.filter((order) => order.id !== id) };
}

/** The server may list the version that this one corrects. Only its answer to a repeat tells which it holds. */
export const versionInDoubt = (order: PlacedOrder) => order.isCorrection === true && order.stage !== 'taken';

/** Takes in the server's list. Only orders taken before it was asked for, `expectedIds`, can be missing from it. */
export function applyTracking(shopper: Shopper, listed: TrackedOrder[], expectedIds: string[]): Shopper {
  return shopper.orders.reduce((next, order) => {
    const tracked = listed.find((other) => other.id === order.id);
    if (!tracked) {
      return expectedIds.includes(order.id) && !order.unlisted ? withOrder(next, { ...order, unlisted: true }) : next;
    }
    const known = !order.unlisted && JSON.stringify(tracked) === JSON.stringify(order.tracked);
    return known || versionInDoubt(order) ? next : markTaken(next, order, tracked);
  }, shopper);
}
