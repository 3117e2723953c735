import type { CatalogIndex } from '../catalog/catalog';
import { clamp } from '../clamp';
import { sameChoice } from '../door/choice';
import { z, type FieldCode } from '../validation';
import {
  linesTotal,
  MAX_LINES,
  pricedItemSchema,
  QUANTITY,
  quoteItem,
  type OrderLine,
  type PricedItem,
  type PricedLine,
} from './lines';

/** `item` is as it was when added, so that a later price shows as a change and a removed model still has a name. */
export const basketLineSchema = z.object({ id: z.string(), item: pricedItemSchema, quantity: z.int().min(1) });
export type BasketLine = z.infer<typeof basketLineSchema>;

export const sameItem = (a: PricedItem, b: PricedItem) =>
  a.door && b.door ? sameChoice(a.door.choice, b.door.choice) : a.product?.id === b.product?.id;

export const clampQuantity = (quantity: number) =>
  clamp(Math.round(quantity) || QUANTITY.min, QUANTITY.min, QUANTITY.max);

export interface BasketAddition {
  lines: BasketLine[];
  outcome: 'added' | 'capped' | 'full';
}

/** Puts `line` in, in place of the line with its id if there is one, and merges it with a line for the same item. */
export function putLine(lines: BasketLine[], line: BasketLine): BasketAddition {
  const twin = lines.find((other) => other.id !== line.id && sameItem(other.item, line.item));
  const wanted = line.quantity + (twin?.quantity ?? 0);
  const merged = { id: twin?.id ?? line.id, item: line.item, quantity: clampQuantity(wanted) };
  const outcome = wanted > QUANTITY.max ? 'capped' : 'added';

  if (lines.some((other) => other.id === merged.id)) {
    const kept = twin ? lines.filter((other) => other.id !== line.id) : lines;
    return { lines: kept.map((other) => (other.id === merged.id ? merged : other)), outcome };
  }
  return lines.length < MAX_LINES ? { lines: [...lines, merged], outcome } : { lines, outcome: 'full' };
}

const wantedOf = ({ door, product }: PricedItem): Pick<OrderLine, 'type' | 'designSnapshot' | 'productId'> => ({
  type: door ? 'door' : 'product',
  designSnapshot: door?.choice ?? null,
  productId: product?.id ?? null,
});

export const orderLineOf = ({ id, item, quantity }: BasketLine): OrderLine => ({
  id,
  ...wantedOf(item),
  quantity,
  unitPrice: item.unitPrice,
});

/** A kept item beside today's catalog. With a `fault` it cannot be ordered, and `item` is the kept copy. */
export interface ReviewedItem {
  item: PricedItem;
  wasPrice: number | null;
  fault: FieldCode | null;
}

export function reviewItem(kept: PricedItem, index: CatalogIndex): ReviewedItem {
  const quote = quoteItem(wantedOf(kept), index);
  if (!quote.ok) return { item: kept, wasPrice: null, fault: quote.fault };
  return { item: quote.item, wasPrice: quote.item.unitPrice === kept.unitPrice ? null : kept.unitPrice, fault: null };
}

export const pricedLineOf = ({ id, item, quantity }: BasketLine): PricedLine => ({ id, quantity, ...item });

export const basketTotal = (lines: readonly BasketLine[]) => linesTotal(lines.map(pricedLineOf));
