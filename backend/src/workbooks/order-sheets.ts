import {
  cityText,
  describeItem,
  DOOR_TERMS,
  fittingCount,
  formatPhone,
  handText,
  linesTotal,
  STAFF_TERMS,
  storeText,
  TERMS,
  unknownText,
  type Language,
  type PricedLine,
  type StaffOrder,
} from '@doors/domain';
import type { WorkbookCell, WorkbookSheet } from './write';

/** A workbook's dates have no zone, so this gives the moment at which UTC clocks show what Moscow's did. */
const onMoscowClock = (iso: string) => new Date(iso.replace('Z', '-03:00'));

type Column<Row> = [title: string, width: number, cell: (row: Row) => WorkbookCell | undefined];

const sheetOf = <Row>(name: string, columns: Column<Row>[], rows: Row[]): WorkbookSheet => ({
  name,
  columns: columns.map(([title, width]) => ({ title, width })),
  rows: rows.map((row) => columns.map(([, , cell]) => cell(row) ?? null)),
});

function orderColumns(language: Language): Column<StaffOrder>[] {
  const { caption, orderStatus, fulfilment } = TERMS[language];
  const words = STAFF_TERMS[language];
  return [
    [words.number, 14, (order) => order.number],
    [`${words.received} (${words.moscowTime})`, 22, (order) => onMoscowClock(order.createdAt)],
    [words.status, 16, (order) => orderStatus[order.status]],
    [caption.name, 26, (order) => order.customerName],
    [caption.phone, 18, (order) => formatPhone(order.phone)],
    [caption.email, 26, (order) => order.email],
    [caption.city, 18, (order) => cityText(order, language)],
    [caption.fulfilment, 20, (order) => fulfilment[order.fulfilment]],
    [caption.address, 32, (order) => order.address],
    [words.store, 32, (order) => storeText(order, language)],
    [words.items, 18, (order) => linesTotal(order.lines)],
    [words.adjustments, 18, (order) => order.total - linesTotal(order.lines)],
    [caption.total, 12, (order) => order.total],
    [words.readyOn, 16, (order) => order.readyOn],
    [caption.comment, 40, (order) => order.comment],
    [words.managerMessage, 40, (order) => order.message],
    [words.note, 40, (order) => order.note],
  ];
}

/** A door, a fitting, a product or a labelled amount. */
interface Entry extends Partial<ReturnType<typeof describeItem>> {
  number: string;
  article?: string | null;
  collection?: string;
  hand?: string;
  unknown?: string;
  quantity: number;
  price: number;
}

function entriesOf(number: string, line: PricedLine, language: Language): Entry[] {
  const { article, quantity, unitPrice, door } = line;
  const entry = { ...describeItem(line, language), number, article, quantity, price: unitPrice };
  if (!door) return [entry];
  const { collection, choice } = door;
  const fittings = door.fittings.map((fitting) => ({
    ...fitting,
    number,
    room: choice.room,
    quantity: quantity * fittingCount(fitting, choice.leaves),
  }));
  return [
    { ...entry, collection, hand: handText(choice, language), unknown: unknownText(choice, language) },
    ...fittings,
  ];
}

function entryColumns(language: Language): Column<Entry>[] {
  const { caption } = DOOR_TERMS[language];
  const words = STAFF_TERMS[language];
  return [
    [words.number, 14, (entry) => entry.number],
    [caption.room, 16, (entry) => entry.room],
    [words.item, 32, (entry) => entry.name],
    [words.article, 14, (entry) => entry.article],
    [caption.quantity, 12, (entry) => entry.quantity],
    [words.price, 12, (entry) => entry.price],
    [words.amount, 12, (entry) => entry.price * entry.quantity],
    [words.collection, 16, (entry) => entry.collection],
    [caption.finish, 36, (entry) => entry.finish],
    [caption.size, 28, (entry) => entry.size],
    [caption.opening, 30, (entry) => entry.opening],
    [caption.direction, 36, (entry) => entry.direction],
    [words.hand, 10, (entry) => entry.hand],
    [words.stillUnknown, 36, (entry) => entry.unknown],
  ];
}

/** One sheet with a row for each order, and one with a row for everything that they charge for. */
export function orderSheets(orders: StaffOrder[], language: Language): WorkbookSheet[] {
  const words = STAFF_TERMS[language];
  const entries = orders.flatMap(({ number, lines, adjustments }) => [
    ...lines.flatMap((line) => entriesOf(number, line, language)),
    ...adjustments.map(({ label, amount }): Entry => ({ number, name: label, quantity: 1, price: amount })),
  ]);
  return [sheetOf(words.orders, orderColumns(language), orders), sheetOf(words.lines, entryColumns(language), entries)];
}
