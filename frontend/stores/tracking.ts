import { askServer } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { trackingReplySchema } from '@doors/domain';
import { applyTracking, versionInDoubt } from './order-book';
import { postOrder } from './post-order';
import { currentShopper, updateShopper } from './shopper';

async function fetchStatuses(): Promise<boolean> {
  const { deviceId, orders } = currentShopper();
  if (!deviceId || orders.length === 0) return true;
  const expectedIds = orders.filter((order) => order.stage === 'taken').map((order) => order.id);
  const reply = trackingReplySchema.parse(await askServer('/orders', { deviceId }));
  const listed = currentShopper().orders.filter((order) => reply.orders.some(({ id }) => id === order.id));
  await Promise.all(listed.filter(versionInDoubt).map(postOrder));
  return updateShopper((shopper) => applyTracking(shopper, reply.orders, expectedIds));
}

/** Asks the server where each order stands. False if that could not be learned. */
export const refreshOrders = (): Promise<boolean> =>
  queryClient.fetchQuery({ queryKey: ['orders'], queryFn: fetchStatuses, retry: false }).catch(() => false);
