import { CHOICE_FIELDS } from '../door/choice';
import type { PricedLine } from '../order/lines';
import type { OrderTerms } from './staff-order';

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

const mineIfChanged = <T>(opened: T, mine: T, theirs: T) => (same(opened, mine) ? theirs : mine);

function mergeLine(opened: PricedLine, mine: PricedLine, theirs: PricedLine): PricedLine {
  const quantity = mineIfChanged(opened.quantity, mine.quantity, theirs.quantity);
  const [was, my, their] = [opened.door?.choice, mine.door?.choice, theirs.door?.choice];
  if (!was || !my || !their || !theirs.door)
    return { ...(same(opened.product, mine.product) ? theirs : mine), quantity };
  const fields = CHOICE_FIELDS.map((field) => [field, mineIfChanged(was[field], my[field], their[field])]);
  return { ...theirs, quantity, door: { ...theirs.door, choice: { ...their, ...Object.fromEntries(fields) } } };
}

function mergeLines(opened: PricedLine[], mine: PricedLine[], theirs: PricedLine[]): PricedLine[] {
  const ids = new Set([...theirs, ...mine].map(({ id }) => id));
  return [...ids].flatMap((id) => {
    const [was, my, their] = [opened, mine, theirs].map((lines) => lines.find((line) => line.id === id));
    return (was && my && their ? mergeLine(was, my, their) : mineIfChanged(was, my, their)) ?? [];
  });
}

/**
 * A colleague's terms with my own changes since `opened` laid over them, field by field. Only the choices and
 * quantities of the lines are merged, so reprice them afterwards.
 */
export function mergeTerms(opened: OrderTerms, mine: OrderTerms, theirs: OrderTerms): OrderTerms {
  const has = (terms: OrderTerms, wanted: unknown) => terms.adjustments.some((one) => same(one, wanted));
  return {
    lines: mergeLines(opened.lines, mine.lines, theirs.lines),
    adjustments: [
      ...theirs.adjustments.filter((one) => has(mine, one) || !has(opened, one)),
      ...mine.adjustments.filter((one) => !has(opened, one) && !has(theirs, one)),
    ],
    readyOn: mineIfChanged(opened.readyOn, mine.readyOn, theirs.readyOn),
    message: mineIfChanged(opened.message, mine.message, theirs.message),
  };
}
