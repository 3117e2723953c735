import { asFieldCode, z } from '../validation';
import { basketLineOf, basketLineSchema, basketTotal } from './basket';
import { CITIES, FULFILMENTS, trackedOrderSchema } from './order';
import type { OrderStatus } from './status';

// Only shapes are checked here, never the form's rules: a stricter rule must not make a stored order unreadable.
const storedFormSchema = z.object({
  customerName: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  city: z.enum(CITIES),
  cityName: z.string().nullable().optional(),
  fulfilment: z.enum(FULFILMENTS),
  address: z.string().nullable(),
  storeId: z.string().nullable().optional(),
  comment: z.string(),
});

export const orderDraftSchema = storedFormSchema.extend({ fulfilment: z.enum(FULFILMENTS).nullable() }).partial();
export type OrderDraft = z.infer<typeof orderDraftSchema>;

/** An order as the shopper's device keeps it. */
export const placedOrderSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  form: storedFormSchema,
  /** The pickup store, as the catalog named it then. */
  storeName: z.string().optional(),
  lines: z.array(basketLineSchema),
  /** What the shopper saw, once `lines` have taken the server's different prices. */
  shownTotal: z.int().optional(),
  /** `unanswered` and `refused` both show as failed, but only a refused order is known not to be on the server. */
  stage: z.enum(['sending', 'unanswered', 'refused', 'accepted']),
  /** The request, sent unchanged on every attempt. Empty once the server has accepted it. */
  body: z.string(),
  faults: z.record(z.string(), z.string().transform(asFieldCode)),
  tracked: trackedOrderSchema.nullable(),
  /** The server accepted it and no longer lists it. */
  unlisted: z.boolean(),
  /** The server already had this id with other content, so `lines` may not be what it holds. */
  conflicted: z.boolean(),
  /** It took the id of a refused order. */
  isCorrection: z.boolean().optional(),
  /** A correction that was begun and put aside. */
  edits: z.object({ lines: z.array(basketLineSchema), draft: orderDraftSchema }).optional(),
  /** The `at` of the last revision that the shopper has opened. */
  seenRevision: z.string().optional(),
});
export type PlacedOrder = z.infer<typeof placedOrderSchema>;

export function statusOf({ stage, tracked }: PlacedOrder): OrderStatus {
  if (stage === 'accepted') return tracked?.status ?? 'submitted';
  return stage === 'sending' ? 'sending' : 'failed';
}

export const hasUnseenRevision = ({ tracked, seenRevision }: PlacedOrder) =>
  tracked?.revision !== undefined && tracked.revision.at !== seenRevision;

/** The lines as the manager has settled them, or else as they were sent. */
export const currentLines = ({ tracked, lines }: PlacedOrder) => tracked?.revision?.lines.map(basketLineOf) ?? lines;

export const currentTotal = ({ tracked, lines }: PlacedOrder) => tracked?.total ?? basketTotal(lines);

/** Until a manager has revised or confirmed an order, its total is an estimate. */
export const isTotalConfirmed = ({ tracked }: PlacedOrder) =>
  tracked !== null &&
  (tracked.revision !== undefined ||
    [tracked, ...tracked.history].some(({ status }) => status !== 'submitted' && status !== 'cancelled'));

/** By how much the server's total exceeds the lines, when prices changed while the order was on its way. */
export const priceGap = (order: PlacedOrder) =>
  order.tracked?.revision ? 0 : currentTotal(order) - basketTotal(order.lines);

/** The server may list the version that this one corrects. Only its answer to a repeat tells which it holds. */
export const versionInDoubt = (order: PlacedOrder) => order.isCorrection === true && order.stage !== 'accepted';
