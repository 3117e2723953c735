import { adoptServerPrices, priceGap, reviewItem, type BasketLine } from '@doors/domain';
import { refreshCatalog, useCatalogStore } from './catalog';
import { currentShopper, updateShopper } from './shopper';

/** On a slower network the order goes ahead, and its confirmation shows any difference. */
export const PRICE_CHECK_MS = 2_500;

/** Asks for today's prices, and says whether `lines` can still be ordered for what the shopper saw. */
export async function pricesStillHold(lines: BasketLine[]): Promise<boolean> {
  if (!useCatalogStore.getState().offline) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([refreshCatalog(), new Promise((resolve) => (timer = setTimeout(resolve, PRICE_CHECK_MS)))]);
    clearTimeout(timer);
  }
  const { loaded } = useCatalogStore.getState();
  if (!loaded) return true;
  return lines.map(({ item }) => reviewItem(item, loaded.index)).every((now) => !now.fault && now.wasPrice === null);
}

/** Brings the lines of an order that the server priced differently in step with its total. */
export async function matchServerPrices(): Promise<void> {
  if (currentShopper().orders.every((order) => priceGap(order) === 0)) return;
  await refreshCatalog();
  const { loaded } = useCatalogStore.getState();
  if (loaded) await updateShopper((shopper) => adoptServerPrices(shopper, loaded.index));
}
