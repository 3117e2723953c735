import { calendarDate } from '../fields';
import { MAX_LINES, orderLineSchema } from '../order/lines';
import { z } from '../validation';
import { adjustmentSchema } from './revision';

export const MAX_ADJUSTMENTS = 20;

/** A message to the shopper, or the staff's private note. */
export const staffText = z.string().trim().max(2000);

/** A line as a manager asks for it. */
export const wantedLineSchema = orderLineSchema.omit({ unitPrice: true });
export type WantedLine = z.infer<typeof wantedLineSchema>;

/** What a manager changes in an order. What is left out stays as it is. */
export const revisionRequestSchema = z.object({
  updatedAt: z.string().optional(),
  lines: z.array(z.unknown()).min(1).max(MAX_LINES, 'too_many_lines').pipe(z.array(wantedLineSchema)).optional(),
  adjustments: z.array(z.unknown()).max(MAX_ADJUSTMENTS).pipe(z.array(adjustmentSchema)).optional(),
  readyOn: calendarDate.nullish(),
  message: staffText.nullish(),
  emailShopper: z.boolean().default(false),
});

/** The details that staff may correct. The comment is the shopper's own words, and stays. */
export const CONTACT_FIELDS = [
  'customerName',
  'phone',
  'email',
  'city',
  'cityName',
  'fulfilment',
  'address',
  'storeId',
] as const;
