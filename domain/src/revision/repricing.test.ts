import fc from 'fast-check';
import { anyCustomSize, SEEDED } from '../../testing/arbitraries';
import { doorLine, fittedCatalog, plainDoor } from '../../testing/shop';
import {
  indexCatalog,
  itemPrice,
  mergeTerms,
  priceLines,
  repriceLines,
  termsAsSent,
  wantedLineOf,
  type CatalogIndex,
  type DoorChoice,
  type PricedLine,
} from '..';

const catalog = fittedCatalog();
catalog.models[0].allowsCustomSize = true;
const agreedIndex = indexCatalog(catalog);

const raisedBy = (rise: number) =>
  indexCatalog({
    ...catalog,
    models: catalog.models.map((one) => ({ ...one, name: 'Renamed', basePrice: one.basePrice + rise })),
    options: catalog.options.map((one) => ({ ...one, priceDelta: one.priceDelta + rise })),
    products: catalog.products.map((one) => ({ ...one, price: one.price + rise })),
  });
const raised = raisedBy(1000);
const withoutModels = { ...raised, models: new Map() };
const emptied = indexCatalog({ models: [], options: [], products: [], categories: [] });

const valueOf = (checked): PricedLine => {
  if (!checked.ok) throw new Error(checked.fields['lines.0']);
  return checked.value[0];
};
const ordered = (door: Partial<DoorChoice>, id = 'a') =>
  valueOf(priceLines([doorLine({ id, designSnapshot: plainDoor(door) })], agreedIndex));
const revised = (line: PricedLine, change: Partial<DoorChoice>, index: CatalogIndex) =>
  valueOf(
    repriceLines([{ ...wantedLineOf(line), designSnapshot: { ...line.door!.choice, ...change } }], [line], index),
  );

const anyFreeChange = fc.record({
  room: fc.constantFrom('', 'Kitchen'),
  opening: fc.constantFrom(null, { widthMm: 890, heightMm: 2070, wallMm: 120 }),
  hinges: fc.constantFrom(null, 'left', 'right'),
  swing: fc.constantFrom(null, 'in', 'out'),
  widthMm: fc.constantFrom(600, 700, 800, 900),
});

const anyNeva = fc
  .tuple(
    anyFreeChange,
    fc.record({
      colorId: fc.constantFrom('white', 'oak', 'walnut'),
      casingId: fc.constantFrom('flat', 'fluted'),
      decorId: fc.constantFrom(null, 'gold'),
      leaves: fc.constantFrom(1, 2),
      fittingIds: fc.subarray(['lever', 'hinge', 'privacy', 'wide']),
    }),
    fc.option(anyCustomSize, { freq: 2 }),
  )
  .map(([free, priced, size]) => ({ ...free, ...priced, heightMm: 2000, ...size, isCustomSize: size !== null }));

test('with an unchanged catalog, a revised door is the door that a shopper would order', () => {
  fc.assert(
    fc.property(anyNeva, anyNeva, (first, second) => {
      expect(revised(ordered(first), second, agreedIndex)).toEqual(ordered(second));
    }),
    SEEDED,
  );
});

test('room, opening, direction and another size reprice nothing, whatever has become of the catalog', () => {
  const anyIndex = fc.oneof(fc.nat(9000).map(raisedBy), fc.constantFrom(withoutModels, emptied));
  fc.assert(
    fc.property(anyNeva, anyFreeChange, anyIndex, (door, change, index) => {
      expect(revised(ordered(door), change, index)).toEqual(ordered({ ...door, ...change }));
    }),
    SEEDED,
  );
});

test('a changed color takes today’s price on each leaf, and nothing else moves', () => {
  fc.assert(
    fc.property(anyNeva, fc.constantFrom(raised, withoutModels), (door, index) => {
      const line = ordered({ ...door, colorId: 'oak' });
      expect(itemPrice(revised(line, { colorId: 'walnut' }, index))).toBe(
        itemPrice(line) + door.leaves * (4200 - 1500),
      );
    }),
    SEEDED,
  );
});

describe('once everything costs 1,000 more', () => {
  const line = ordered({ colorId: 'oak', casingId: 'fluted', fittingIds: ['lever'] });
  const agreed = 12_000 + 1500 + 2400 + 2900;

  test.each<[Partial<DoorChoice>, number]>([
    [{ fittingIds: ['lever', 'hinge'] }, agreed + 2 * 1700],
    [{ fittingIds: ['knob'] }, agreed - 2900 + (1900 + 1000)],
    [{ decorId: 'gold' }, agreed + 2800],
    [{ modelId: 'line' }, agreed - 12_000 + 15_300],
    [{ isCustomSize: true, widthMm: 850 }, agreed + 13_000 / 5],
    [{ leaves: 2 }, agreed + 13_000 + 2500 + 2900],
  ])('%j costs %d', (change, price) => expect(itemPrice(revised(line, change, raised))).toBe(price));

  test('what a revision added is agreed from then on', () => {
    const double = revised(line, { leaves: 2, isCustomSize: true }, raised);
    expect(revised(double, { widthMm: 650, room: 'Hall' }, raisedBy(5000)).door!.parts).toEqual(double.door!.parts);
  });

  test('a withdrawn product keeps its price, and a new line takes today’s', () => {
    const lever = doorLine({ id: 'a', type: 'product', designSnapshot: null, productId: 'lever' });
    const before = [valueOf(priceLines([lever], agreedIndex))];
    expect(valueOf(repriceLines([{ ...lever, quantity: 3 }], before, emptied))).toEqual({ ...before[0], quantity: 3 });
    expect(valueOf(repriceLines([{ ...lever, id: 'b' }], before, raised)).unitPrice).toBe(3900);
  });

  test.each<[Partial<DoorChoice>, CatalogIndex, string]>([
    [{ widthMm: 850 }, raised, 'size_unavailable'],
    [{ glassId: 'satin' }, raised, 'glass_unavailable'],
    [{ modelId: 'line', leaves: 2 }, raised, 'double_not_allowed'],
    [{ fittingIds: ['lever', 'knob'] }, raised, 'fitting_twice'],
    [{ fittingIds: ['lever', 'hinge'] }, emptied, 'fitting_unavailable'],
    [{ widthMm: 85 }, withoutModels, 'size_unavailable'],
    [{ modelId: 'line' }, withoutModels, 'model_removed'],
  ])('%j is refused (case %#)', (change, index, fault) => expect(() => revised(line, change, index)).toThrow(fault));
});

test('two managers’ changes merge field by field', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => ordered({}, id));
  const [delivery, discount, measuring] = ['Delivery', 'Discount', 'Measuring'].map((label) => ({ label, amount: 1 }));
  const opened = { ...termsAsSent([a, b, c]), adjustments: [measuring] };
  const mine = {
    ...opened,
    lines: [ordered({ widthMm: 700 }), c, ordered({}, 'mine')],
    adjustments: [discount],
    message: 'Agreed',
  };
  const theirs = {
    ...opened,
    lines: [{ ...ordered({ colorId: 'oak' }), quantity: 2 }, b, ordered({}, 'theirs')],
    adjustments: [measuring, delivery],
    readyOn: '2027-02-04',
  };
  expect(mergeTerms(opened, mine, theirs)).toMatchObject({
    lines: [
      { id: 'a', quantity: 2, door: { choice: { widthMm: 700, colorId: 'oak' } } },
      { id: 'theirs' },
      { id: 'mine' },
    ],
    adjustments: [delivery, discount],
    readyOn: '2027-02-04',
    message: 'Agreed',
  });
});
