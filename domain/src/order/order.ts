import { recordId, timestamp, uuid } from '../fields';
import { revisionSchema } from '../revision/revision';
import { z } from '../validation';
import { optionalEmail, personName, phoneField, textOfLength } from './contact';
import { MAX_LINES, orderLineSchema } from './lines';
import { SERVER_STATUSES } from './status';

export const CITIES = ['spb', 'msk', 'other'] as const;
export type City = (typeof CITIES)[number];

export const FULFILMENTS = ['delivery', 'pickup', 'manager_contact'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

export const deliversTo = (city: City) => city !== 'other';

const formFields = z.object({
  customerName: personName,
  phone: phoneField,
  email: optionalEmail,
  city: z.enum(CITIES),
  fulfilment: z.enum(FULFILMENTS),
  address: textOfLength(0, 300, 'address_length')
    .nullish()
    .transform((text) => text || null),
  comment: textOfLength(0, 2000, 'comment_length')
    .nullish()
    .transform((text) => text ?? ''),
  /** The store to pick it up from, if the shopper chose one. */
  storeId: recordId.nullable().default(null),
  /** The town, for the city `other`. */
  cityName: textOfLength(0, 100, 'town_length')
    .nullish()
    .transform((text) => text || null),
});

// `when` runs these beside the other fields' checks, so that a form shows all its faults at once.
const forDelivery = ({ value }: { value: unknown }) =>
  (value as { fulfilment?: unknown } | null)?.fulfilment === 'delivery';

export const orderFormSchema = formFields
  .refine((form) => deliversTo(form.city), { path: ['fulfilment'], error: 'delivery_city', when: forDelivery })
  .refine((form) => Boolean(form.address), { path: ['address'], error: 'address_required', when: forDelivery })
  // What was typed for a choice that has since been changed must not reach staff.
  .overwrite((form) => ({
    ...form,
    address: form.fulfilment === 'delivery' ? form.address : null,
    storeId: form.fulfilment === 'pickup' ? form.storeId : null,
    cityName: form.city === 'other' ? form.cityName : null,
  }));
export type OrderFormInput = z.input<typeof orderFormSchema>;
export type OrderForm = z.output<typeof orderFormSchema>;

export const orderRequestSchema = orderFormSchema.safeExtend({
  id: uuid,
  deviceId: uuid,
  lines: z.array(z.unknown()).min(1).max(MAX_LINES, 'too_many_lines').pipe(z.array(orderLineSchema)),
  /** The total that the shopper saw. */
  total: z.int().min(0),
  createdAt: timestamp,
});
export type OrderRequest = z.output<typeof orderRequestSchema>;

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
