import fc from 'fast-check';
import { anyCustomSize, anyShop, everyOptionChoice, SEEDED } from '../../testing/arbitraries';
import { plainDoor, smallIndex } from '../../testing/shop';
import { fromPrice, reconcileDoor, modelFaults, priceDoor, resolveDoor } from '..';

const priceOf = (choice, index = smallIndex()) => priceDoor(resolveDoor(choice, index));

test('a 12,000 model in a 1,500 color costs 13,500', () => {
  expect(priceOf(plainDoor({ colorId: 'oak' }))).toEqual({
    unitPrice: 13_500,
    parts: [
      { kind: 'base', name: 'Neva 1', amount: 12_000 },
      { kind: 'color', name: 'Oak', amount: 1500 },
      { kind: 'casing', name: 'Flat', amount: 0 },
    ],
  });
});

test('the surcharge is 20% of the base alone, rounded, even when the custom size equals a standard one', () => {
  const door = plainDoor({ modelId: 'verona', glassId: 'iris', isCustomSize: true });
  expect(priceOf(door).unitPrice).toBe(48_903 + 9500 + 9781);
});

test('a custom size adds the nearest rouble to a fifth of the base, whatever the size', () => {
  fc.assert(
    fc.property(anyShop, anyCustomSize, ({ model, index }, size) => {
      const door = reconcileDoor(model, index);
      fc.pre(door !== null && (model.isPremium || model.allowsCustomSize));
      const added =
        priceOf({ ...door.choice, ...size, isCustomSize: true }, index).unitPrice - priceDoor(door).unitPrice;
      expect(Number.isInteger(added)).toBe(true);
      expect(Math.abs(added - model.basePrice / 5)).toBeLessThan(0.5);
    }),
    SEEDED,
  );
});

test('the "from" price is the cheapest of all valid doors, and is missing only when there is none', () => {
  fc.assert(
    fc.property(anyShop, ({ model, index }) => {
      const prices = everyOptionChoice
        .map((ids) => resolveDoor(plainDoor(ids), index))
        .filter((door) => door.ok)
        .map((door) => priceDoor(door).unitPrice);
      expect(fromPrice(model, index)).toBe(prices.length > 0 ? Math.min(...prices) : null);
      expect(Object.keys(modelFaults(model, index)).length === 0).toBe(prices.length > 0);
    }),
    SEEDED,
  );
});

test('18,000 in a 1,500 color with a 1,900 casing is 21,400 single and 40,900 double', () => {
  const index = smallIndex();
  index.models.get('neva').basePrice = 18_000;
  index.options.get('fluted').priceDelta = 1900;
  const door = plainDoor({ colorId: 'oak', casingId: 'fluted' });
  expect([1, 2].map((leaves) => priceOf({ ...door, leaves }, index).unitPrice)).toEqual([21_400, 40_900]);
});

test('a second leaf costs the single door again, surcharge included, without its casing', () => {
  fc.assert(
    fc.property(anyShop, anyCustomSize, fc.boolean(), ({ model, index }, size, isCustomSize) => {
      const [single, pair] = [1, 2].map((leaves) => reconcileDoor(model, index, { ...size, isCustomSize, leaves }));
      fc.pre(single !== null);
      const { unitPrice, parts } = priceDoor(pair);
      expect(unitPrice).toBe(2 * priceDoor(single).unitPrice - single.options.casing.priceDelta);
      expect(parts.reduce((sum, part) => sum + part.amount, 0)).toBe(unitPrice);
    }),
    SEEDED,
  );
});
