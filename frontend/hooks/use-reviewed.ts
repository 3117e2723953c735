import { basketTotal, itemPrice, reviewItem, type BasketLine, type PricedItem, type ReviewedItem } from '@doors/domain';
import { useBasketLines } from '@/stores/basket';
import type { LoadedCatalog } from '@/stores/catalog';
import { useCatalog } from './use-catalog';

export type ReviewedLine = BasketLine & ReviewedItem;

// Without a catalog the kept copy stands, and the server still confirms the price.
const review = (item: PricedItem, loaded: LoadedCatalog | null): ReviewedItem =>
  loaded ? reviewItem(item, loaded.index) : { item, wasPrice: null, fault: null };

export const useReviewedItem = (item: PricedItem) => review(item, useCatalog());

/** The basket at today's prices. The totals leave out what cannot be ordered. */
export function useReviewedBasket() {
  const loaded = useCatalog();
  const lines = useBasketLines().map((line): ReviewedLine => ({ ...line, ...review(line.item, loaded) }));
  const orderable = lines.filter((line) => !line.fault);
  return {
    lines,
    total: basketTotal(orderable),
    wasTotal: orderable.reduce((sum, line) => sum + (line.wasPrice ?? itemPrice(line.item)) * line.quantity, 0),
    blocked: orderable.length < lines.length,
    repriced: lines.some((line) => line.wasPrice !== null),
  };
}
