import { recordId, timestamp, uuid } from '../fields';
import { LANGUAGES } from '../format';
import { z } from '../validation';
import { optionalEmail, personName, textOfLength } from './contact';
import { MAX_LINES, orderLineSchema } from './lines';
import { CITIES, deliversTo, FULFILMENTS } from './order';
import { shopperPhone } from './phone';

const formFields = z.object({
  customerName: personName,
  phone: shopperPhone,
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
  /** The app's, for any e-mail that staff send to the shopper. */
  language: z.enum(LANGUAGES).optional(),
});
export type OrderRequest = z.output<typeof orderRequestSchema>;
