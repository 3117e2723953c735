import { queryClient } from '@/services/query-client';
import { showCatalog, useCatalogStore } from '@/stores/catalog';
import { stopSending } from '@/stores/send-queue';
import { useShopperStore } from '@/stores/shopper';
import { NEW_SHOPPER } from '@/stores/shopper-reading';
import { indexCatalog, quoteItem, type Catalog, type DoorChoice, type PricedItem } from '@doors/domain';
import { plainDoor, smallCatalog } from '@doors/domain/testing/shop';
import { timeoutManager } from '@tanstack/react-query';
import { phoneStorage } from './phone-storage';

// The pause before a query's retry cannot be called off, and is as long as Jest gives a worker to end.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

// A retry of an order or of the catalog would outlive its test.
afterEach(() => {
  stopSending();
  queryClient.clear();
});

/** A fresh install that has loaded `catalog`, or none. Storage works, and the network is down. */
export function resetState(catalog: Catalog | null = smallCatalog()): void {
  stopSending();
  queryClient.clear();
  phoneStorage.rows.clear();
  Object.assign(phoneStorage, { failReads: false, failWrites: false });
  useShopperStore.setState({ shopper: NEW_SHOPPER, health: 'sound', text: null });
  useCatalogStore.setState(useCatalogStore.getInitialState());
  if (catalog) showCatalog(catalog);
}

/** A priced door from the small catalog: Neva 1 in white for 12,000 ₽, unless `more` says otherwise. */
export function doorItem(more: Partial<DoorChoice> = {}, catalog = smallCatalog()): PricedItem {
  const quote = quoteItem({ type: 'door', designSnapshot: plainDoor(more), productId: null }, indexCatalog(catalog));
  if (!quote.ok) throw new Error(quote.fault);
  return quote.item;
}
