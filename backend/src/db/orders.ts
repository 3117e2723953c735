import type { OrderForm, PricedLine, StaffOrder, StatusStep, TrackedOrder } from '@doors/domain';
import type { Connection } from './connection';
import type { OrderRow } from './tables';

type TrackedRow = Pick<OrderRow, 'id' | 'number' | 'status' | 'total' | 'created_at' | 'history'>;

const trackedOrderOf = ({ id, number, status, total, created_at, history }: TrackedRow): TrackedOrder => ({
  id,
  number,
  status,
  total,
  createdAt: created_at,
  history: JSON.parse(history) as StatusStep[],
});

export const staffOrderOf = (row: OrderRow): StaffOrder => ({
  ...trackedOrderOf(row),
  ...(JSON.parse(row.form) as OrderForm),
  lines: JSON.parse(row.lines) as PricedLine[],
  shownTotal: row.shown_total,
  updatedAt: row.updated_at,
});

export function ordersTable({ sqlite }: Connection) {
  const byId = sqlite.prepare<[string], OrderRow>('SELECT * FROM orders WHERE id = ?');
  const byNumber = sqlite.prepare<[string]>('SELECT 1 FROM orders WHERE number = ?').pluck();
  const byDevice = sqlite.prepare<[string], TrackedRow>(
    'SELECT id, number, status, total, created_at, history FROM orders WHERE device_id = ? ORDER BY seq DESC',
  );
  const insert = sqlite.prepare<OrderRow>(
    `INSERT INTO orders (id, number, device_id, fingerprint, status, total, shown_total, created_at, updated_at,
       search_text, history, form, lines)
     VALUES (@id, @number, @device_id, @fingerprint, @status, @total, @shown_total, @created_at, @updated_at,
       @search_text, @history, @form, @lines)`,
  );
  return {
    find: (id: string) => byId.get(id),
    hasNumber: (number: string) => byNumber.get(number) !== undefined,
    ofDevice: (deviceId: string) => byDevice.all(deviceId).map(trackedOrderOf),
    insert: (row: OrderRow) => insert.run(row),
  };
}
