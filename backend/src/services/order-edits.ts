import {
  NEXT_STATUSES,
  orderTotal,
  previousStatus,
  repriceLines,
  revisionRequestSchema,
  SERVER_STATUSES,
  staffText,
  z,
  type CatalogIndex,
  type PricedLine,
  type ServerStatus,
  type StaffOrder,
  type StaffRevision,
  type WantedLine,
} from '@doors/domain';
import type { OrderChange } from '../db/orders';
import { HttpError, parseOrThrow } from '../http-error';
import { requireCurrent } from './admin/checks';
import type { CatalogService } from './catalog';
import { correctContacts, searchTextOf } from './order-contacts';

const updateSchema = z.looseObject({
  updatedAt: z.string().optional(),
  status: z.enum(SERVER_STATUSES).optional(),
  note: staffText.nullish(),
});

function statusChange(order: StaffOrder, status: ServerStatus, at: string): OrderChange {
  const { history } = order;
  if (status === order.status) return {};
  if (status === previousStatus(history)) return { status, history: JSON.stringify(history.slice(0, -1)) };
  const isNext = NEXT_STATUSES[order.status].some((next) => next === status);
  if (!isNext) throw new HttpError(422, 'status_step', { status: 'invalid' });
  return { status, history: JSON.stringify([...history, { status, at }]) };
}

/** What a `PUT` changes: the status, the private note and the contacts. */
export function planUpdate(order: StaffOrder, body: unknown, at: string, catalog: CatalogService): OrderChange {
  const { updatedAt, status = order.status, note = order.note, ...details } = parseOrThrow(updateSchema, body);
  if (updatedAt !== undefined) requireCurrent(order, updatedAt);
  const contacts = correctContacts(order, details, catalog);
  // A step forward can undo nobody's work, so it alone may come without `updatedAt`.
  if (contacts || note !== order.note || status === previousStatus(order.history)) requireCurrent(order, updatedAt);
  return {
    ...statusChange(order, status, at),
    ...(note !== order.note && { note: note ?? '' }),
    ...(contacts && {
      corrected_form: JSON.stringify(contacts),
      search_text: searchTextOf(order.number, order.original ?? order, contacts),
    }),
  };
}

function revisedLines(wanted: WantedLine[], agreed: PricedLine[], index: CatalogIndex): PricedLine[] {
  const twice = wanted.findIndex((line, at) => wanted.findIndex(({ id }) => id === line.id) !== at);
  if (twice >= 0) throw new HttpError(422, 'invalid', { [`lines.${twice}`]: 'line_twice' });
  const priced = repriceLines(wanted, agreed, index);
  if (!priced.ok) throw new HttpError(422, 'invalid', priced.fields);
  return priced.value;
}

/** The order's next revision. What the body leaves out stays as it is. */
export function planRevision(order: StaffOrder, body: unknown, at: string, index: CatalogIndex): StaffRevision {
  const request = parseOrThrow(revisionRequestSchema, body);
  requireCurrent(order, request.updatedAt);
  const { adjustments = order.adjustments, readyOn = order.readyOn, message = order.message, emailShopper } = request;
  if (emailShopper && !order.email) throw new HttpError(422, 'invalid', { emailShopper: 'email_unknown' });
  const lines = request.lines ? revisedLines(request.lines, order.lines, index) : order.lines;
  const total = orderTotal(lines, adjustments);
  return { at, lines, adjustments, readyOn, message: message ?? '', total, emailShopper };
}
