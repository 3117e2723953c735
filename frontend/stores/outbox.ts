import { newId } from '@/services/new-id';
import {
  dropRefusedOrder,
  markRevisionSeen,
  orderById,
  putCorrectionAside,
  queueOrder,
  reopenOrder,
  REPLY_TIMEOUT_MS,
  requeueOrder,
  type BasketLine,
  type FeedbackForm,
  type FeedbackRequest,
  type FieldErrors,
  type Language,
  type OrderForm,
  type ProjectAttachment,
} from '@doors/domain';
import { send } from './send-queue';
import { changeShopper, currentShopper, updateShopper, useShopper } from './shopper';

/** Newest first. */
export const useOrders = () => useShopper((shopper) => shopper.orders);

export const useOrder = (id: string) => useShopper((shopper) => orderById(shopper, id));

export const useQueuedMessages = () => useShopper((shopper) => shopper.messages);

type Refusal = { outcome: 'refused'; fields: FieldErrors };

/** A `placed` order is in My orders, whatever its status. */
export type CheckoutResult = { outcome: 'placed'; id: string } | { outcome: 'basket_changed' | 'not_stored' } | Refusal;

/** Brings a refused order back into the basket and the form. */
export const editOrder = (id: string) => changeShopper((shopper) => reopenOrder(shopper, id));

export const stopEditingOrder = () => updateShopper(putCorrectionAside);

export const noteRevisionSeen = (id: string, at: string) =>
  updateShopper((shopper) => markRevisionSeen(shopper, id, at));

/** Stores the basket as an order, then sends it. `lines` is the basket as the shopper saw it. */
export async function placeOrder(
  form: OrderForm,
  lines: BasketLine[],
  { waitedMs = 0, ...about }: { storeName?: string; language?: Language; waitedMs?: number } = {},
): Promise<CheckoutResult> {
  const createdAt = new Date().toISOString();
  const checkout = { ...about, form, lines, createdAt, freshOrderId: newId(), freshDeviceId: newId() };
  const id = await changeShopper((shopper) => queueOrder(shopper, checkout));
  if (id === null) return { outcome: 'basket_changed' };
  if (id === 'not_stored') return { outcome: id };

  // What the shopper has already waited counts towards the time limit.
  await send(id, REPLY_TIMEOUT_MS - waitedMs);
  const order = orderById(currentShopper(), id);
  if (order?.stage !== 'refused') return { outcome: 'placed', id };
  // A tab opened during the wait takes the order for abandoned, and empties the basket.
  await editOrder(id);
  return { outcome: 'refused', fields: order.faults };
}

/** Sends a failed or waiting order now. False if that could not be stored. */
export async function retryOrder(id: string): Promise<boolean> {
  if (!(await updateShopper((shopper) => requeueOrder(shopper, id)))) return false;
  await send(id);
  return true;
}

export const discardOrder = (id: string) => updateShopper((shopper) => dropRefusedOrder(shopper, id));

export const discardMessage = (id: string) =>
  updateShopper((shopper) => ({ ...shopper, messages: shopper.messages.filter((message) => message.id !== id) }));

export async function sendFeedback(
  form: FeedbackForm,
  attachment: ProjectAttachment | null,
): Promise<{ outcome: 'sent' | 'queued' | 'not_stored' } | Refusal> {
  const request: FeedbackRequest = { ...form, attachment, id: newId(), createdAt: new Date().toISOString() };
  const message = { id: request.id, text: form.message, body: JSON.stringify(request), refused: false };
  const stored = await updateShopper((shopper) => ({ ...shopper, messages: [...shopper.messages, message] }));
  if (!stored) return { outcome: 'not_stored' };

  const result = await send(message.id);
  if (result?.kind !== 'refused') {
    return { outcome: result?.kind === 'retry' || result?.kind === 'unanswered' ? 'queued' : 'sent' };
  }
  // The form is still open and holds the text.
  await discardMessage(message.id);
  return { outcome: 'refused', fields: result.fields };
}
