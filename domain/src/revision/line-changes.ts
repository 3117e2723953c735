import { describeItem, type ItemDescription } from '../door/summary';
import type { Language } from '../format';
import type { PricedLine } from '../order/lines';

export interface FieldChange {
  field: keyof ItemDescription | 'quantity';
  was: string;
  now: string;
}

export interface ComparedLine {
  /** As it is now, or as it was if it has been removed. */
  line: PricedLine;
  state: 'same' | 'changed' | 'added' | 'removed';
  changes: FieldChange[];
}

function changesOf(before: PricedLine, after: PricedLine, language: Language): FieldChange[] {
  const describe = (line: PricedLine) => ({ ...describeItem(line, language), quantity: String(line.quantity) });
  const [was, now] = [describe(before), describe(after)];
  return (Object.keys(now) as FieldChange['field'][])
    .filter((field) => was[field] !== now[field])
    .map((field) => ({ field, was: was[field], now: now[field] }));
}

/** Every line of two versions of an order, matched by id, with the removed ones last. */
export function compareLines(
  before: readonly PricedLine[],
  after: readonly PricedLine[],
  language: Language,
): ComparedLine[] {
  const kept = after.map((line): ComparedLine => {
    const earlier = before.find(({ id }) => id === line.id);
    if (!earlier) return { line, state: 'added', changes: [] };
    const changes = changesOf(earlier, line, language);
    return { line, state: changes.length > 0 ? 'changed' : 'same', changes };
  });
  const removed = before.filter(({ id }) => !after.some((line) => line.id === id));
  return [...kept, ...removed.map((line): ComparedLine => ({ line, state: 'removed', changes: [] }))];
}
