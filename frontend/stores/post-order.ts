import { postJson } from '@/services/api';
import {
  orderReceiptSchema,
  readAnswer,
  settleOrder,
  type OrderReceipt,
  type PlacedOrder,
  type SendResult,
} from '@doors/domain';
import { matchServerPrices } from './prices';
import { updateShopper } from './shopper';

/** Sends an order once, and records what came of it. */
export async function postOrder(order: PlacedOrder, timeoutMs?: number): Promise<SendResult<OrderReceipt>> {
  const result = readAnswer(await postJson('/orders', order.body, timeoutMs), order.id, orderReceiptSchema);
  await updateShopper((shopper) => settleOrder(shopper, order, result));
  if (result.kind === 'accepted') void matchServerPrices();
  return result;
}
