import { timestamp, uuid } from '../fields';
import { revisionSchema } from '../revision/revision';
import { checkWith, z, type FieldErrors } from '../validation';
import { SERVER_STATUSES } from './status';

export type { OrderForm, OrderFormInput, OrderRequest } from './order-request';

export const CITIES = ['spb', 'msk', 'other'] as const;
export type City = (typeof CITIES)[number];

export const FULFILMENTS = ['delivery', 'pickup', 'manager_contact'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

export const deliversTo = (city: City) => city !== 'other';

const serverStatus = z.enum(SERVER_STATUSES);

export const orderReceiptSchema = z.object({
  id: uuid,
  number: z.string().min(1),
  status: serverStatus,
  total: z.int(),
});
export type OrderReceipt = z.infer<typeof orderReceiptSchema>;

export const statusStepSchema = z.object({ status: serverStatus, at: timestamp });
export type StatusStep = z.infer<typeof statusStepSchema>;

export const trackedOrderSchema = orderReceiptSchema.extend({
  createdAt: timestamp,
  history: z.array(statusStepSchema),
  /** The manager's latest, if there is one. `total` is then its total. */
  revision: revisionSchema.optional(),
});
export type TrackedOrder = z.infer<typeof trackedOrderSchema>;

export const trackingReplySchema = z.object({ orders: z.array(trackedOrderSchema) });

/** The orders that can be read in a reply, and the faults of each one that cannot. Throws if it is not the API's. */
export function readTracking(reply: unknown): { listed: TrackedOrder[]; faults: FieldErrors[] } {
  const { orders } = z.object({ orders: z.array(z.unknown()) }).parse(reply);
  const checked = orders.map((order) => checkWith(trackedOrderSchema, order));
  return {
    listed: checked.flatMap((order) => (order.ok ? [order.value] : [])),
    faults: checked.flatMap((order) => (order.ok ? [] : [order.fields])),
  };
}
