import { newId } from '@/services/new-id';
import {
  addLine,
  mergeLines,
  putLine,
  recolorDoors,
  withQuantity,
  type BasketChange,
  type BasketLine,
  type CatalogIndex,
  type PricedItem,
} from '@doors/domain';
import { changeShopper, useShopper } from './shopper';

export type { BasketLine };

export type BasketOutcome = BasketChange['outcome'] | 'locked' | 'not_stored';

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

const updateBasket = (change: (lines: BasketLine[]) => BasketLine[]) =>
  changeBasket((lines) => ({ lines: change(lines), outcome: 'changed' as const }));

export function addToBasket(item: PricedItem, quantity: number, replacesLineId?: string): Promise<BasketOutcome> {
  const line = { id: replacesLineId ?? newId(), item, quantity };
  return changeBasket((lines) => (replacesLineId ? putLine(lines, line) : addLine(lines, line)));
}

export const setQuantity = (id: string, quantity: number) => updateBasket((lines) => withQuantity(lines, id, quantity));

/** A step, not a value, so that quick taps all count while earlier ones are still being stored. */
export const stepQuantity = (id: string, step: number) =>
  updateBasket((lines) => withQuantity(lines, id, (lines.find((line) => line.id === id)?.quantity ?? 0) + step));

export const removeLine = (id: string) => updateBasket((lines) => lines.filter((line) => line.id !== id));

export const restoreLine = (line: BasketLine, position: number): Promise<BasketOutcome> =>
  changeBasket((lines) => putLine(lines, line, position));

export const recolorBasket = (colorId: string, index: CatalogIndex) =>
  updateBasket((lines) => mergeLines(recolorDoors(lines, colorId, index) ?? lines));

/** Adds all of the lines in one write, or none if they do not fit. */
export const addAllToBasket = (added: Omit<BasketLine, 'id'>[]) =>
  changeBasket<'added' | 'full'>((before) => {
    let lines = before;
    for (const { item, quantity } of added) {
      const put = putLine(lines, { id: newId(), item, quantity });
      if (put.outcome === 'full') return { lines: before, outcome: 'full' };
      lines = put.lines;
    }
    return { lines, outcome: 'added' };
  });
