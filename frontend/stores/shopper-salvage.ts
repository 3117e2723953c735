// Schemas that read what they can of damaged state, and note what they could not.
import { BARE_LOOK, basketLineSchema, doorLookSchema, placedOrderSchema, pricedItemSchema, z } from '@doors/domain';

export const STORED_PARTS = ['everything', 'orders', 'messages', 'basket', 'designs', 'pictures', 'settings'] as const;
export type StoredPart = (typeof STORED_PARTS)[number];

const lost = new Set<StoredPart>();

/** Parses with the schemas of this file, and names the parts in which something fell back. */
export function salvage<Schema extends z.ZodType>(schema: Schema, stored: unknown) {
  lost.clear();
  const { data } = schema.safeParse(stored);
  return { data, lost: [...lost] };
}

export const orElse = <Schema extends z.ZodType>(part: StoredPart, schema: Schema, fallback: z.output<Schema>) =>
  schema.catch(() => {
    lost.add(part);
    return fallback;
  });

export const readableList = <Entry extends z.ZodType>(part: StoredPart, entry: Entry) =>
  orElse(part, z.array(orElse(part, entry.nullable(), null)), []).transform((all) => all.filter((one) => one !== null));

const look = doorLookSchema.shape;
const picture = <Schema extends z.ZodType>(schema: Schema, fallback: z.output<Schema>) =>
  orElse('pictures', schema, fallback);

/** A damaged field of a picture costs that layer alone. */
const storedLook = picture(
  z
    .object(Object.fromEntries(doorLookSchema.keyof().options.map((key) => [key, picture(look[key], BARE_LOOK[key])])))
    .transform((fields) => ({ ...BARE_LOOK, ...fields })),
  BARE_LOOK,
);

const { door, product } = pricedItemSchema.shape;

export const storedItem = pricedItemSchema.extend({
  door: door.unwrap().extend({ look: storedLook }).nullable(),
  product: product
    .unwrap()
    .extend({ imageUrl: picture(z.string().nullable(), null) })
    .nullable(),
});

export const storedLine = basketLineSchema.extend({ item: storedItem });

const order = placedOrderSchema.shape;

/** What is only shown, or comes back with the next refresh, never costs the order and its waiting request. */
export const storedOrder = placedOrderSchema.extend({
  lines: readableList('orders', storedLine),
  faults: orElse('orders', order.faults, {}),
  tracked: orElse('orders', order.tracked, null),
  edits: orElse('orders', order.edits, undefined).optional(),
});
