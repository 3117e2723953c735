import { askServer } from '@/services/api';
import { logger } from '@/services/logger';
import { queryClient } from '@/services/query-client';
import { applyTracking, readTracking, versionInDoubt } from '@doors/domain';
import { postOrder } from './post-order';
import { matchServerPrices } from './prices';
import { currentShopper, updateShopper } from './shopper';

async function fetchStatuses(): Promise<boolean> {
  const { deviceId, orders } = currentShopper();
  if (!deviceId || orders.length === 0) return true;
  const acceptedIds = orders.filter((order) => order.stage === 'accepted').map((order) => order.id);
  const { listed, faults } = readTracking(await askServer('/orders', { deviceId }));
  for (const fields of faults) logger.warn('Skipped an order status that could not be read', JSON.stringify(fields));

  const known = currentShopper().orders.filter((order) => listed.some(({ id }) => id === order.id));
  await Promise.all(known.filter(versionInDoubt).map(postOrder));
  // An order that seems to be missing may be the one that could not be read.
  const stored = await updateShopper((shopper) => applyTracking(shopper, listed, faults.length > 0 ? [] : acceptedIds));
  void matchServerPrices();
  return stored;
}

/** Asks the server where each order stands. False if that could not be learned. */
export const refreshOrders = (): Promise<boolean> =>
  queryClient.fetchQuery({ queryKey: ['orders'], queryFn: fetchStatuses, retry: false }).catch((cause) => {
    logger.warn('Could not refresh the orders', cause);
    return false;
  });
