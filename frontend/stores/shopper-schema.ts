import {
  asFieldCode,
  basketLineSchema,
  CITIES,
  designSchema,
  doorChoiceSchema,
  FEEDBACK_TOPICS,
  FULFILMENTS,
  measurementsSchema,
  pricedItemSchema,
  trackedOrderSchema,
  z,
} from '@doors/domain';

// Only shapes are checked here, never the forms' rules: a stricter rule must not make a stored order unreadable.
const contactSchema = z.object({
  customerName: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  city: z.enum(CITIES),
  fulfilment: z.enum(FULFILMENTS),
  address: z.string().nullable(),
  comment: z.string(),
});

const draftSchema = contactSchema.extend({ fulfilment: z.enum(FULFILMENTS).nullable() }).partial();

const placedOrderSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  form: contactSchema,
  /** With the names and prices that the shopper saw. */
  lines: z.array(basketLineSchema),
  /** `unanswered` and `refused` both show as failed, but only a refused order is known not to be on the server. */
  stage: z.enum(['sending', 'unanswered', 'refused', 'taken']),
  /** The request, sent unchanged on every attempt. Empty once the server has taken it. */
  body: z.string(),
  faults: z.record(z.string(), z.string().transform(asFieldCode)),
  tracked: trackedOrderSchema.nullable(),
  /** The server took it and no longer lists it. */
  unlisted: z.boolean(),
  /** The server already had this id with other content, so `lines` may not be what it holds. */
  conflicted: z.boolean(),
  /** It took the id of a refused order. */
  isCorrection: z.boolean().optional(),
});
export type PlacedOrder = z.infer<typeof placedOrderSchema>;

const queuedMessageSchema = z.object({ id: z.string(), text: z.string(), body: z.string(), refused: z.boolean() });
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

/** `item` is the door as it was saved, to show when its model is gone. */
const savedDesignSchema = designSchema.extend({ item: pricedItemSchema });
export type SavedDesign = z.infer<typeof savedDesignSchema>;

/** `lose` is called for each part that cannot be read. The rest is kept. */
function shopperSchema(lose: () => void) {
  const or = <S extends z.ZodType>(schema: S, fallback: z.output<S>) =>
    schema.catch(() => {
      lose();
      return fallback;
    });
  const listOf = <S extends z.ZodType>(entry: S) =>
    or(z.array(or(entry.nullable(), null)), []).transform((entries) => entries.filter((kept) => kept !== null));

  return z.object({
    version: z.number(),
    /** Made with the first order. */
    deviceId: or(z.string().nullable(), null),
    /** Newest first. */
    orders: listOf(placedOrderSchema),
    messages: listOf(queuedMessageSchema),
    designs: listOf(savedDesignSchema),
    basket: listOf(basketLineSchema),
    /** The order that is being sent from the basket, which cannot change meanwhile. */
    lockedTo: or(z.string().nullable(), null),
    /** Refused orders whose lines are back in the basket. The next order replaces them. */
    correcting: listOf(z.string()),
    draft: or(draftSchema, {}),
    /** A message that was begun and not sent. */
    messageDraft: or(
      z
        .object({
          topic: z.enum(FEEDBACK_TOPICS),
          message: z.string(),
          systemId: z.string().optional(),
          orderNumber: z.string().optional(),
        })
        .nullable()
        .default(null),
      null,
    ),
    theme: or(z.enum(['light', 'dark']).nullable(), null),
    opening: or(measurementsSchema, measurementsSchema.parse({})),
    openingRoom: or(z.string().default(''), ''),
    pickedDoor: or(z.object({ name: z.string(), choice: doorChoiceSchema }).nullable().default(null), null),
    lastDoor: or(doorChoiceSchema.nullable(), null),
  });
}

/** Everything that the shopper has on this device. It is stored as one text, so any change is one write. */
export type Shopper = z.output<ReturnType<typeof shopperSchema>>;

let losses = 0;
const schema = shopperSchema(() => losses++);

/** What can be read of a stored state, and whether that is all of it. */
export function salvageShopper(stored: unknown): { shopper: Shopper | undefined; whole: boolean } {
  losses = 0;
  const { data, success } = schema.safeParse(stored);
  return { shopper: data, whole: success && losses === 0 };
}
