import {
  linesTotal,
  termsAsSent,
  type OrderContacts,
  type PricedLine,
  type Revision,
  type StaffOrder,
  type StaffRevision,
  type StatusStep,
  type TrackedOrder,
} from '@doors/domain';
import type { Connection } from './connection';
import type { NewOrderRow, OrderRow } from './tables';

export type ReceiptRow = Pick<OrderRow, 'id' | 'number' | 'status' | 'total' | 'fingerprint'>;
type TrackedRow = Pick<OrderRow, 'id' | 'number' | 'status' | 'total' | 'created_at' | 'history'>;

/** The columns that staff can change. */
export type OrderChange = Partial<
  Pick<OrderRow, 'status' | 'total' | 'search_text' | 'history' | 'corrected_form' | 'note' | 'revisions'>
>;

const progressOf = ({ id, number, status, total, created_at, history }: TrackedRow) => ({
  id,
  number,
  status,
  total,
  createdAt: created_at,
  history: JSON.parse(history) as StatusStep[],
});

function trackedOrderOf(row: TrackedRow & { revision: string | null }): TrackedOrder {
  if (row.revision === null) return progressOf(row);
  const { at, lines, adjustments, readyOn, message } = JSON.parse(row.revision) as Revision;
  return { ...progressOf(row), revision: { at, lines, adjustments, readyOn, message } };
}

/** A revision matches lines by id, and `POST /orders` has never asked for ids to differ. */
const withDistinctIds = (lines: PricedLine[]) =>
  lines.map((line, at) =>
    lines.findIndex(({ id }) => id === line.id) === at ? line : { ...line, id: `${line.id.slice(0, 60)}~${at}` },
  );

export function staffOrderOf(row: OrderRow): StaffOrder {
  const sent = JSON.parse(row.form) as OrderContacts;
  const corrected = row.corrected_form && (JSON.parse(row.corrected_form) as OrderContacts);
  const sentLines = withDistinctIds(JSON.parse(row.lines) as PricedLine[]);
  const revisions = JSON.parse(row.revisions) as StaffRevision[];
  const { lines, adjustments, readyOn, message } = revisions.at(-1) ?? termsAsSent(sentLines);
  return {
    ...progressOf(row),
    ...(corrected || sent),
    lines,
    adjustments,
    readyOn,
    message,
    shownTotal: row.shown_total,
    note: row.note,
    original: corrected || revisions.length > 0 ? { ...sent, lines: sentLines, total: linesTotal(sentLines) } : null,
    revisions,
    updatedAt: row.updated_at,
  };
}

export function ordersTable({ sqlite, query }: Connection) {
  const byId = sqlite.prepare<[string], OrderRow>('SELECT * FROM orders WHERE id = ?');
  const receiptById = sqlite.prepare<[string], ReceiptRow>(
    'SELECT id, number, status, total, fingerprint FROM orders WHERE id = ?',
  );
  const byNumber = sqlite.prepare<[string]>('SELECT 1 FROM orders WHERE number = ?').pluck();
  const byDevice = sqlite.prepare<[string], TrackedRow & { revision: string | null }>(
    `SELECT id, number, status, total, created_at, history, revisions -> '$[#-1]' AS revision
     FROM orders WHERE device_id = ? ORDER BY seq DESC`,
  );
  const insert = sqlite.prepare<NewOrderRow>(
    `INSERT INTO orders (id, number, device_id, fingerprint, status, total, shown_total, created_at, updated_at,
       search_text, history, form, lines)
     VALUES (@id, @number, @device_id, @fingerprint, @status, @total, @shown_total, @created_at, @updated_at,
       @search_text, @history, @form, @lines)`,
  );
  return {
    find(id: string): StaffOrder | undefined {
      const row = byId.get(id);
      return row && staffOrderOf(row);
    },
    findReceipt: (id: string) => receiptById.get(id),
    hasNumber: (number: string) => byNumber.get(number) !== undefined,
    ofDevice: (deviceId: string) => byDevice.all(deviceId).map(trackedOrderOf),
    insert: (row: NewOrderRow) => insert.run(row),
    update(id: string, updatedAt: string, change: OrderChange): void {
      const update = query.updateTable('orders').set({ ...change, updated_at: updatedAt });
      const { sql, parameters } = update.where('id', '=', id).compile();
      sqlite.prepare(sql).run(parameters);
    },
  };
}
