import { linesTotal, priceLines, type OrderContacts, type OrderReceipt, type StaffOrder } from '@doors/domain';
import { orderRequestSchema } from '@doors/domain/src/forms';
import { compile } from 'zod';
import type { Connection } from '../db/connection';
import { mailTable } from '../db/mail';
import { ordersTable, type OrderChange, type ReceiptRow } from '../db/orders';
import type { NewOrderRow } from '../db/tables';
import { HttpError, parseOrThrow } from '../http-error';
import { found } from './admin/checks';
import type { CatalogService } from './catalog';
import { orderFingerprint } from './fingerprints';
import { searchTextOf, storeNameOf } from './order-contacts';
import { planRevision, planUpdate } from './order-edits';
import { newOrderNumber } from './order-number';
import { findRepeated, type Accepted } from './repeats';
import { stampAfter } from './stamp-after';

export type OrderService = ReturnType<typeof orderService>;

/** The lines are most of an order, and compiled they are checked six times as fast. */
const requestSchema = orderRequestSchema.safeExtend({ lines: compile(orderRequestSchema.shape.lines) });

const receiptOf = ({ id, number, status, total }: ReceiptRow): OrderReceipt => ({ id, number, status, total });

export function orderService(db: Connection, catalog: CatalogService, onMail: () => void) {
  const orders = ordersTable(db);
  const mail = mailTable(db);

  function store(body: unknown): Accepted<OrderReceipt> {
    const earlier = findRepeated(body, orders.findReceipt, orderFingerprint);
    if (earlier) return { receipt: receiptOf(earlier), isNew: false };
    const { id, deviceId, lines, total, createdAt: _, ...form } = parseOrThrow(requestSchema, body);
    const priced = priceLines(lines, catalog.index);
    if (!priced.ok) throw new HttpError(422, 'invalid', priced.fields);

    const now = new Date();
    const at = now.toISOString();
    const number = newOrderNumber(now, orders.hasNumber);
    const contacts: OrderContacts = {
      ...form,
      storeName: storeNameOf(form.storeId, catalog),
      language: form.language ?? null,
    };
    const row: NewOrderRow = {
      id,
      number,
      device_id: deviceId,
      fingerprint: orderFingerprint(body),
      status: 'submitted',
      total: linesTotal(priced.value),
      shown_total: total,
      created_at: at,
      updated_at: at,
      search_text: searchTextOf(number, contacts),
      history: JSON.stringify([{ status: 'submitted', at }]),
      form: JSON.stringify(contacts),
      lines: JSON.stringify(priced.value),
    };
    orders.insert(row);
    mail.add('order', id, number, at);
    return { receipt: receiptOf(row), isNew: true };
  }

  /** Reads, changes and writes in one transaction, at a time later than the order's last. */
  const edit = (id: string, plan: (order: StaffOrder, at: string) => OrderChange) =>
    db.commit(() => {
      const order = found(orders.find(id));
      const at = stampAfter(order.updatedAt);
      const change = plan(order, at);
      if (Object.keys(change).length === 0) return order;
      orders.update(id, at, change);
      return found(orders.find(id));
    });

  return {
    /** Resolves once the order and its e-mail are on the disk. */
    async place(body: unknown): Promise<Accepted<OrderReceipt>> {
      const accepted = await db.commit(() => store(body));
      if (accepted.isNew) onMail();
      return accepted;
    },

    async revise(id: string, body: unknown): Promise<StaffOrder> {
      const revised = await edit(id, (order, at) => {
        const revision = planRevision(order, body, at, catalog.index);
        const revisions = [...order.revisions, revision];
        if (revision.emailShopper) mail.add('revision', id, order.number, at, revisions.length);
        return { total: revision.total, revisions: JSON.stringify(revisions) };
      });
      onMail();
      return revised;
    },

    update: (id: string, body: unknown) => edit(id, (order, at) => planUpdate(order, body, at, catalog)),

    /** Newest first. */
    ofDevice: orders.ofDevice,

    find: orders.find,
  };
}
