import { calendarDate, signedRoubles, timestamp } from '../fields';
import { linesTotal, pricedLineSchema, type PricedLine } from '../order/lines';
import { z } from '../validation';

/** A labelled amount of either sign, such as delivery or a discount. */
export const adjustmentSchema = z.object({ label: z.string().trim().min(1).max(100), amount: signedRoubles });
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** An order as the manager has settled it. */
export const revisionSchema = z.object({
  at: timestamp,
  lines: z.array(pricedLineSchema),
  adjustments: z.array(adjustmentSchema),
  readyOn: calendarDate.nullable(),
  message: z.string(),
});
export type Revision = z.infer<typeof revisionSchema>;

export function orderTotal(lines: readonly PricedLine[], adjustments: readonly Adjustment[]): number {
  const total = adjustments.reduce((sum, { amount }) => sum + amount, linesTotal(lines));
  return Math.max(0, total);
}
