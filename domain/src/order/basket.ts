import type { CatalogIndex } from '../catalog/catalog';
import { clamp } from '../clamp';
import { sameChoice } from '../door/choice';
import { z, type FieldCode } from '../validation';
import {
  itemPrice,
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

/** A door goes by its room, if it has one. */
export const roomOrName = (item: PricedItem) => item.door?.choice.room || item.name;

export const withCount = (name: string, count: number) => (count === 1 ? name : `${name} ×\u00a0${count}`);

export const clampQuantity = (quantity: number) =>
  clamp(Math.round(quantity) || QUANTITY.min, QUANTITY.min, QUANTITY.max);

export const withQuantity = (lines: BasketLine[], id: string, quantity: number) =>
  lines.map((line) => (line.id === id ? { ...line, quantity: clampQuantity(quantity) } : line));

export interface BasketChange {
  lines: BasketLine[];
  /** `kept_apart`: two lines are alike, and too large to merge. */
  outcome: 'added' | 'capped' | 'kept_apart' | 'full';
}

/**
 * Puts `line` in place of the line with its id, or else at `position`, and never loses a piece: it joins a line for
 * the same item only if that has room. A line that stays the same item keeps its first price, to show as "was".
 */
export function putLine(lines: BasketLine[], line: BasketLine, position = lines.length): BasketChange {
  const others = lines.filter((other) => other.id !== line.id);
  const twins = others.filter((other) => sameItem(other.item, line.item));
  const twin = twins.find((other) => other.quantity + line.quantity <= QUANTITY.max);
  if (twin) return { lines: withQuantity(others, twin.id, twin.quantity + line.quantity), outcome: 'added' };

  const outcome = twins.length > 0 ? 'kept_apart' : 'added';
  const edited = lines.find((other) => other.id === line.id);
  if (edited && sameItem(edited.item, line.item))
    return { lines: withQuantity(lines, line.id, line.quantity), outcome };
  if (edited) return { lines: lines.map((other) => (other === edited ? line : other)), outcome };
  if (lines.length >= MAX_LINES) return { lines, outcome: 'full' };
  return { lines: [...lines.slice(0, position), line, ...lines.slice(position)], outcome };
}

/** Adds more of an item. Its line fills up to the limit, and no further. */
export function addLine(lines: BasketLine[], line: BasketLine): BasketChange {
  const twin = lines.find((other) => sameItem(other.item, line.item));
  if (!twin) return putLine(lines, { ...line, quantity: clampQuantity(line.quantity) });
  const wanted = twin.quantity + line.quantity;
  return { lines: withQuantity(lines, twin.id, wanted), outcome: wanted > QUANTITY.max ? 'capped' : 'added' };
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
  /** One piece's, with its fittings, if that has changed. */
  wasPrice: number | null;
  fault: FieldCode | null;
}

export function reviewItem(kept: PricedItem, index: CatalogIndex): ReviewedItem {
  const quote = quoteItem(wantedOf(kept), index);
  if (!quote.ok) return { item: kept, wasPrice: null, fault: quote.fault };
  const wasPrice = itemPrice(kept);
  return { item: quote.item, wasPrice: itemPrice(quote.item) === wasPrice ? null : wasPrice, fault: null };
}

/** The lines at today's prices. One that cannot be ordered any more stays as it was. */
export const atCurrentPrices = (lines: readonly BasketLine[], index: CatalogIndex): BasketLine[] =>
  lines.map(({ id, item, quantity }) => ({ id, item: reviewItem(item, index).item, quantity }));

export const pricedLineOf = ({ id, item, quantity }: BasketLine): PricedLine => ({ id, quantity, ...item });

export const basketLineOf = ({ id, quantity, ...item }: PricedLine): BasketLine => ({ id, item, quantity });

export const basketTotal = (lines: readonly BasketLine[]) => linesTotal(lines.map(pricedLineOf));
