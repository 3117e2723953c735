import { postJson } from '@/services/api';
import { orderReceiptSchema, readAnswer, type OrderReceipt, type SendResult } from '@doors/domain';
import { settleOrder } from './order-book';
import { updateShopper } from './shopper';
import type { PlacedOrder } from './shopper-schema';

/** Sends an order once, and records what came of it. */
export async function postOrder(order: PlacedOrder): Promise<SendResult<OrderReceipt>> {
  const result = readAnswer(await postJson('/orders', order.body), order.id, orderReceiptSchema);
  await updateShopper((shopper) => settleOrder(shopper, order, result));
  return result;
}
