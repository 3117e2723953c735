import type { StaffFeedback } from '../order/feedback';
import type { Language } from '../format';
import type { PricedLine } from '../order/lines';
import type { OrderForm, TrackedOrder } from '../order/order';
import type { Revision } from './revision';

export type InboxFieldCode = 'email_unknown' | 'store_unknown' | 'line_twice';

export type InboxErrorCode = 'status_step' | 'too_many_orders';

export const MAX_EXPORTED_ORDERS = 5000;

/** Who an order is for, and how it reaches them. */
export interface OrderContacts extends OrderForm {
  /** The pickup store as it was when chosen. Null beside a `storeId` if the store had already gone. */
  storeName: string | null;
  /** The app's language when the order was sent, if it said. */
  language: Language | null;
}

/** What a revision may change. */
export type OrderTerms = Omit<Revision, 'at'>;

export interface StaffRevision extends Revision {
  total: number;
  emailShopper: boolean;
}

export interface OriginalOrder extends OrderContacts {
  lines: PricedLine[];
  total: number;
}

/** An order as it stands now, for staff. The device id is a secret, so it is not here. */
export interface StaffOrder extends OrderContacts, OrderTerms, Omit<TrackedOrder, 'revision'> {
  /** The total that the shopper saw when ordering; `total` is the server's. */
  shownTotal: number;
  /** Private to staff. */
  note: string;
  /** The order as it was sent. Null while staff have neither revised it nor corrected its contacts. */
  original: OriginalOrder | null;
  /** Oldest first. */
  revisions: StaffRevision[];
  updatedAt: string;
}

/** Feedback counts as new until staff mark it as handled. */
export type InboxFeedback = StaffFeedback & { handled: boolean; handledAt: string | null };

/** The terms of an order that no manager has revised. */
export const termsAsSent = (lines: PricedLine[]): OrderTerms => ({
  lines,
  adjustments: [],
  readyOn: null,
  message: '',
});

/** The lines and the total that stood before the revision at this place in `revisions`. */
export const versionBefore = (order: StaffOrder, at: number): Pick<OriginalOrder, 'lines' | 'total'> =>
  order.revisions[at - 1] ?? order.original ?? order;
