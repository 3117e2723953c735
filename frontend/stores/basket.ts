import { newId } from '@/services/new-id';
import { clampQuantity, putLine, type BasketLine, type PricedItem } from '@doors/domain';
import { changeShopper, useShopper } from './shopper';

export type { BasketLine };

export type BasketOutcome = 'added' | 'capped' | 'full' | 'locked' | 'not_stored';

export const useBasketLines = (): BasketLine[] => useShopper((shopper) => shopper.basket);

/** Pieces, not lines. */
export const useBasketCount = (): number =>
  useShopper((shopper) => shopper.basket.reduce((sum, line) => sum + line.quantity, 0));

export const useBasketLine = (id: string | undefined): BasketLine | undefined =>
  useShopper((shopper) => shopper.basket.find((line) => line.id === id));

function changeBasket<Outcome>(change: (lines: BasketLine[]) => { lines: BasketLine[]; outcome: Outcome }) {
  return changeShopper<Outcome | 'locked'>((shopper) => {
    if (shopper.lockedTo) return [shopper, 'locked'];
    const { lines, outcome } = change(shopper.basket);
    return [lines === shopper.basket ? shopper : { ...shopper, basket: lines }, outcome];
  });
}

export function addToBasket(item: PricedItem, quantity: number, replacesLineId?: string): Promise<BasketOutcome> {
  const line = { id: replacesLineId ?? newId(), item, quantity };
  return changeBasket((lines) => putLine(lines, line));
}

/** A step, not a value, so that quick taps all count while earlier ones are still being stored. */
export const stepQuantity = (id: string, step: number) =>
  changeBasket((lines) => ({
    lines: lines.map((line) => (line.id === id ? { ...line, quantity: clampQuantity(line.quantity + step) } : line)),
    outcome: 'changed' as const,
  }));

export interface RemovedLine {
  line: BasketLine;
  at: number;
}

/** Gives what `restoreLine` needs to undo it, or null if the line was already gone. */
export const removeLine = (id: string) =>
  changeBasket((lines): { lines: BasketLine[]; outcome: RemovedLine | null } => {
    const at = lines.findIndex((line) => line.id === id);
    const line = lines[at];
    return line ? { lines: lines.filter((other) => other !== line), outcome: { line, at } } : { lines, outcome: null };
  });

export const restoreLine = ({ line, at }: RemovedLine): Promise<BasketOutcome> =>
  changeBasket((lines) => {
    const put = putLine(lines, line);
    if (put.lines.length === lines.length) return put;
    return { ...put, lines: [...lines.slice(0, at), line, ...lines.slice(at)] };
  });

/** Adds all of the lines in one write, or none if they do not fit. */
export const addAllToBasket = (added: Omit<BasketLine, 'id'>[]): Promise<BasketOutcome> =>
  changeBasket((before) => {
    let lines = before;
    let outcome: BasketOutcome = 'added';
    for (const { item, quantity } of added) {
      const put = putLine(lines, { id: newId(), item, quantity });
      if (put.outcome === 'full') return { lines: before, outcome: 'full' };
      if (put.outcome === 'capped') outcome = 'capped';
      lines = put.lines;
    }
    return { lines, outcome };
  });
