import { FEEDBACK_TOPICS, NEXT_STATUSES, normalisePhone, SERVER_STATUSES, z, type StaffOrder } from '@doors/domain';
import { inboxTables, type InboxPage } from '../../db/admin/inbox';
import { parseOrThrow, HttpError } from '../../http-error';
import type { Services } from '../index';
import { listQuerySchema, wordsOf } from './list-query';
import { found, requireCurrent } from './checks';

const DEFAULT_PAGE_SIZE = 100;

const inboxQuerySchema = listQuerySchema.extend({
  sort: z.literal('createdAt').optional(),
  order: z.enum(['asc', 'desc']).default('desc'),
  status: z.enum(SERVER_STATUSES).optional(),
  topic: z.enum(FEEDBACK_TOPICS).optional(),
  state: z.enum(['waiting', 'failed', 'sent']).optional(),
});

const moveSchema = z.object({ status: z.enum(SERVER_STATUSES), updatedAt: z.string().optional() });

/** Figures may be part of a phone number or an order number, typed with any separators. Words are a name's. */
function termsOf(q: string): string[][] {
  const digits = q.replace(/\D/g, '');
  if (/\p{L}/u.test(q) || digits === '') return wordsOf(q).map((word) => [word]);
  const phone = normalisePhone(q);
  // Ten digits could also be an order number; with its country code, it is a phone for certain.
  if (phone && digits.length > 10) return [[phone]];
  const asPhone = digits.replace(/^8(?=\d{3})/, '+7');
  const asNumber = digits.replace(/^\d{6}(?=\d)/, '$&-');
  return [[...new Set([q.trim(), digits, asPhone, asNumber])]];
}

function readQuery(rawQuery: unknown) {
  const { q, page, perPage = DEFAULT_PAGE_SIZE, order, ...filters } = parseOrThrow(inboxQuerySchema, rawQuery);
  const window: InboxPage = { offset: (page - 1) * perPage, limit: perPage, order, terms: termsOf(q) };
  return { window, ...filters };
}

/** What shoppers have sent, and the e-mails about it. */
export function staffInbox({ db, orders, feedback }: Services) {
  const tables = inboxTables(db);

  function move(id: string, { status, updatedAt }: z.infer<typeof moveSchema>): StaffOrder {
    const order = found(orders.find(id));
    // The steps only lead forward, so a bare `{status}` can undo nobody's work.
    if (updatedAt !== undefined) requireCurrent(order, updatedAt);
    if (status === order.status) return order;
    if (!NEXT_STATUSES[order.status].includes(status)) throw new HttpError(422, 'status_step', { status: 'invalid' });
    const at = new Date(Math.max(Date.now(), Date.parse(order.updatedAt) + 1)).toISOString();
    tables.moveOrder(id, { status, at }, order.history);
    return found(orders.find(id));
  }

  const eraser =
    <T>(kind: 'order' | 'feedback', find: (id: string) => T | undefined) =>
    (id: string) =>
      db.commit(() => {
        const record = found(find(id));
        tables.erase(kind, id);
        return record;
      });

  return {
    listOrders(rawQuery: unknown) {
      const { window, status } = readQuery(rawQuery);
      return tables.orders(window, status);
    },
    listFeedback(rawQuery: unknown) {
      const { window, topic } = readQuery(rawQuery);
      return tables.feedback(window, topic);
    },
    listMail(rawQuery: unknown) {
      const { window, state } = readQuery(rawQuery);
      return tables.mail(window, state);
    },
    moveOrder: (id: string, body: unknown) => db.commit(() => move(id, parseOrThrow(moveSchema, body))),
    eraseOrder: eraser('order', orders.find),
    eraseFeedback: eraser('feedback', feedback.find),
  };
}
