import type { FeedbackTopic, ListName, MailEntry, ServerStatus } from '@doors/domain';
import type { Generated } from 'kysely';

export interface NewOrderRow {
  id: string;
  number: string;
  device_id: string;
  /** A hash of the request, which tells a repeat from another order with the same id. */
  fingerprint: string;
  status: ServerStatus;
  total: number;
  shown_total: number;
  /** When the server took it. A phone's clock may be wrong, and must not bury a new order in the staff's list. */
  created_at: string;
  updated_at: string;
  /** The number, and the name, phone and e-mail address through `foldText`, one to a line. */
  search_text: string;
  /** JSON: `StatusStep[]`. */
  history: string;
  /** JSON: `OrderContacts`, as sent. */
  form: string;
  /** JSON: `PricedLine[]`, as sent. */
  lines: string;
}

/** Stored JSON is read without a schema, so that no newer rule can refuse it. A new field needs a migration. */
export interface OrderRow extends NewOrderRow {
  /** JSON: `OrderContacts`, once staff have corrected them. */
  corrected_form: string | null;
  note: string;
  /** JSON: `StaffRevision[]`, oldest first. */
  revisions: string;
}

export interface FeedbackRow {
  id: string;
  fingerprint: string;
  topic: FeedbackTopic;
  /** When the server took it. */
  created_at: string;
  /** The name and the contact through `foldText`, and any order number, one to a line. */
  search_text: string;
  /** JSON: `StaffFeedback`. */
  body: string;
  /** Null while it counts as new. */
  handled_at: string | null;
}

export interface MailRow {
  id: number;
  kind: MailEntry['kind'];
  record_id: string;
  label: string;
  state: MailEntry['state'];
  attempts: number;
  last_error: string | null;
  created_at: string;
  /** Null once it is sent, and only then. */
  next_attempt_at: string | null;
}

export interface Tables {
  meta: { key: string; value: string };
  catalog_records: { position: Generated<number>; list: ListName; id: string; body: string };
  catalog_deletions: { list: ListName; id: string; deleted_at: string };
  orders: OrderRow & { seq: Generated<number> };
  feedback: FeedbackRow & { seq: Generated<number> };
  mail: MailRow;
}
