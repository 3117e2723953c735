import type { CatalogIndex } from '../catalog/catalog';
import type { Product } from '../catalog/content-records';
import { choiceOf, designSchema, doorChoiceSchema } from '../door/choice';
import { fittingAmount, pricedFittingSchema, priceFitting } from '../door/fittings';
import { doorLookSchema, lookOf } from '../door/look';
import { priceDoor, pricePartSchema } from '../door/price';
import { resolveDoor, type ResolvedDoor } from '../door/resolve';
import { recordId, type Span } from '../fields';
import { z, type Checked, type FieldCode, type FieldErrors } from '../validation';

export const QUANTITY: Span = { min: 1, max: 50 };
export const MAX_LINES = 100;

/** A line as the phone sends it. The server prices it from its ids and size, never from `unitPrice`. */
export const orderLineSchema = z.object({
  id: z.string().max(64),
  type: z.enum(['door', 'product']),
  designSnapshot: designSchema
    .partial({ id: true, name: true, unitPrice: true, createdAt: true, updatedAt: true })
    .nullable()
    .default(null),
  productId: recordId.nullable().default(null),
  quantity: z.int('quantity_range').min(QUANTITY.min, 'quantity_range').max(QUANTITY.max, 'quantity_range'),
  unitPrice: z.int().min(0),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

/** A door or a product with its names, price and picture copied in, so that it reads the same for good. */
export const pricedItemSchema = z.object({
  name: z.string(),
  article: z.string().nullable().default(null),
  /** Without a door's fittings. `itemPrice` adds them. */
  unitPrice: z.int(),
  door: z
    .object({
      collection: z.string().default(''),
      choice: doorChoiceSchema,
      parts: z.array(pricePartSchema),
      fittings: z.array(pricedFittingSchema).default([]),
      look: doorLookSchema,
    })
    .nullable(),
  product: z.object({ id: recordId, imageUrl: z.string().nullable() }).nullable(),
});
export type PricedItem = z.infer<typeof pricedItemSchema>;

export const pricedLineSchema = pricedItemSchema.extend({ id: z.string(), quantity: z.int() });
export type PricedLine = z.infer<typeof pricedLineSchema>;

export type Quote = { ok: true; item: PricedItem } | { ok: false; fault: FieldCode };

export function itemOfDoor(resolved: ResolvedDoor) {
  const { unitPrice, parts } = priceDoor(resolved);
  const { name, article, collection } = resolved.model;
  const fittings = resolved.fittings.map(priceFitting);
  const door = { collection, choice: resolved.choice, parts, fittings, look: lookOf(resolved) };
  return { name, article, unitPrice, door, product: null } satisfies PricedItem;
}
export type DoorItem = ReturnType<typeof itemOfDoor>;

export const itemOfProduct = ({ id, name, article, price, images }: Product): PricedItem => ({
  name,
  article,
  unitPrice: price,
  door: null,
  product: { id, imageUrl: images[0] ?? null },
});

/** Prices a door or a product from the current catalog, or says why it cannot be ordered. */
export function quoteItem(
  wanted: Pick<OrderLine, 'type' | 'designSnapshot' | 'productId'>,
  index: CatalogIndex,
): Quote {
  if (wanted.type === 'product') {
    if (wanted.productId === null) return { ok: false, fault: 'required' };
    const found = index.products.get(wanted.productId);
    return found ? { ok: true, item: itemOfProduct(found) } : { ok: false, fault: 'product_removed' };
  }
  if (wanted.designSnapshot === null) return { ok: false, fault: 'required' };
  const resolved = resolveDoor(choiceOf(wanted.designSnapshot), index);
  if (!resolved.ok) return resolved;
  return { ok: true, item: itemOfDoor(resolved) };
}

/** Prices a whole order. Each line that cannot be ordered is named as `lines.N`. */
export function priceLines(lines: readonly OrderLine[], index: CatalogIndex): Checked<PricedLine[]> {
  const priced: PricedLine[] = [];
  const fields: FieldErrors = {};
  lines.forEach((line, at) => {
    const quote = quoteItem(line, index);
    if (quote.ok) priced.push({ id: line.id, quantity: line.quantity, ...quote.item });
    else fields[`lines.${at}`] = quote.fault;
  });
  return priced.length === lines.length ? { ok: true, value: priced } : { ok: false, fields };
}

type Priced = Pick<PricedItem, 'unitPrice' | 'door'>;
type Counted = Priced & { quantity: number };

/** What one piece adds to an order: a product, or a door with its fittings. */
export const itemPrice = ({ unitPrice, door }: Priced) =>
  door
    ? door.fittings.reduce((sum, fitting) => sum + fittingAmount(fitting, door.choice.leaves), unitPrice)
    : unitPrice;

export const lineTotal = (line: Counted) => itemPrice(line) * line.quantity;

export const linesTotal = (lines: readonly Counted[]) => lines.reduce((sum, line) => sum + lineTotal(line), 0);
