import type { PricedLine } from '../order/lines';
import type { OrderForm, TrackedOrder } from '../order/order';

export type InboxFieldCode = 'email_unknown';

export type InboxErrorCode = 'status_step';

/** An order as staff see it. The device id is a secret, so it is not here. */
export interface StaffOrder extends OrderForm, TrackedOrder {
  lines: PricedLine[];
  /** The total that the shopper saw; `total` is the server's. */
  shownTotal: number;
  updatedAt: string;
}
