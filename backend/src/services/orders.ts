import {
  foldText,
  linesTotal,
  priceLines,
  type OrderForm,
  type OrderReceipt,
  type OrderRequest,
  type StaffOrder,
} from '@doors/domain';
import type { Connection } from '../db/connection';
import { mailTable } from '../db/mail';
import { ordersTable, staffOrderOf } from '../db/orders';
import type { OrderRow } from '../db/tables';
import { HttpError } from '../http-error';
import type { CatalogService } from './catalog';
import { newOrderNumber } from './order-number';
import { fingerprintOf, requireRepeat, type Accepted } from './repeats';

export type OrderService = ReturnType<typeof orderService>;

const receiptOf = ({ id, number, status, total }: OrderRow): OrderReceipt => ({ id, number, status, total });

export function orderService(db: Connection, catalog: CatalogService, onMail: () => void) {
  const orders = ordersTable(db);
  const mail = mailTable(db);

  function store(request: OrderRequest): Accepted<OrderReceipt> {
    // A repeat is looked for before pricing, so that it succeeds whatever has become of the catalog.
    const fingerprint = fingerprintOf(request);
    const earlier = orders.find(request.id);
    if (earlier) {
      requireRepeat(earlier, fingerprint);
      return { receipt: receiptOf(earlier), isNew: false };
    }
    const priced = priceLines(request.lines, catalog.index);
    if (!priced.ok) throw new HttpError(422, 'invalid', priced.fields);

    const now = new Date();
    const at = now.toISOString();
    const number = newOrderNumber(now, orders.hasNumber);
    const { customerName, phone, email, city, fulfilment, address, comment, storeId, cityName } = request;
    const form: OrderForm = { customerName, phone, email, city, fulfilment, address, comment, storeId, cityName };
    const row: OrderRow = {
      id: request.id,
      number,
      device_id: request.deviceId,
      fingerprint,
      status: 'submitted',
      total: linesTotal(priced.value),
      shown_total: request.total,
      created_at: at,
      updated_at: at,
      search_text: `${number}\n${foldText(customerName)}\n${phone}`,
      history: JSON.stringify([{ status: 'submitted', at }]),
      form: JSON.stringify(form),
      lines: JSON.stringify(priced.value),
    };
    orders.insert(row);
    mail.add('order', row.id, number, at);
    return { receipt: receiptOf(row), isNew: true };
  }

  return {
    /** Resolves once the order and its e-mail are on the disk. */
    async place(request: OrderRequest): Promise<Accepted<OrderReceipt>> {
      const accepted = await db.commit(() => store(request));
      if (accepted.isNew) onMail();
      return accepted;
    },

    /** Newest first. */
    ofDevice: orders.ofDevice,

    find(id: string): StaffOrder | undefined {
      const row = orders.find(id);
      return row && staffOrderOf(row);
    },
  };
}
