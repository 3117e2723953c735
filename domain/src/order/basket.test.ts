import fc from 'fast-check';
import { fittedCatalog, plainDoor, smallCatalog, smallIndex } from '../../testing/shop';
import { indexCatalog } from '../catalog/catalog';
import { addLine, basketTotal, orderLineOf, putLine, reviewItem, sameItem } from './basket';
import { priceLines, quoteItem } from './lines';

const door = (more = {}) =>
  quoteItem({ type: 'door', designSnapshot: plainDoor(more), productId: null }, smallIndex()).item;
const lever = quoteItem({ type: 'product', designSnapshot: null, productId: 'lever' }, smallIndex()).item;
const premium = { modelId: 'verona', glassId: 'satin' };
const line = (id, item, quantity = 1) => ({ id, item, quantity });

test('the same door merges, and says when it reaches 50', () => {
  expect(addLine([line('a', door(), 2)], line('b', door(), 48))).toEqual({
    lines: [line('a', door(), 50)],
    outcome: 'added',
  });
  expect(addLine([line('a', door(), 3)], line('b', door(), 48))).toEqual({
    lines: [line('a', door(), 50)],
    outcome: 'capped',
  });
});

test.each([
  ['two models with the same options', door(), door({ modelId: 'line' })],
  ['two sizes', door(), door({ widthMm: 700 })],
  ['a standard size and the same size made to measure', door(premium), door({ ...premium, isCustomSize: true })],
  ['a door and a product', door(), lever],
])('%s stay two lines', (_, first, second) => {
  expect(putLine([line('a', first)], line('b', second)).lines).toHaveLength(2);
});

test('an edited line keeps its place, or joins the line that it now equals', () => {
  const lines = [line('a', door(), 2), line('b', door({ colorId: 'oak' }), 3)];
  const walnut = line('a', door({ colorId: 'walnut' }), 1);
  expect(putLine(lines, walnut).lines).toEqual([walnut, lines[1]]);
  expect(putLine(lines, line('a', lines[1].item, 2)).lines).toEqual([line('b', lines[1].item, 5)]);
});

test('a line of 30 edited into its twin of 30 loses nothing', () => {
  const oak = line('b', door({ colorId: 'oak' }), 30);
  const edited = line('a', oak.item, 30);
  expect(putLine([line('a', door(), 30), oak], edited)).toEqual({ lines: [edited, oak], outcome: 'kept_apart' });
});

test('no edit changes the number of pieces, or takes a line past 50', () => {
  const anyItem = fc.constantFrom(door(), door({ colorId: 'oak' }), lever);
  const anyLines = fc.array(fc.tuple(anyItem, fc.integer({ min: 1, max: 50 })), { minLength: 1 });
  const pieces = (lines) => lines.reduce((sum, { quantity }) => sum + quantity, 0);
  fc.assert(
    fc.property(anyLines, fc.nat(), anyItem, (pairs, at, item) => {
      const before = pairs.map(([held, count], n) => line(`l${n}`, held, count));
      const after = putLine(before, { ...before[at % before.length], item }).lines;
      expect([pieces(after), after.every(({ quantity }) => quantity <= 50)]).toEqual([pieces(before), true]);
    }),
    { seed: 1 },
  );
});

test("a fitting's new price shows as a change, also after more is added or the quantity is edited", () => {
  const catalog = fittedCatalog();
  const wanted = { type: 'door', designSnapshot: plainDoor({ fittingIds: ['hinge'] }), productId: null };
  const lines = [line('a', quoteItem(wanted, indexCatalog(catalog)).item)];
  catalog.products.find(({ id }) => id === 'hinge').price = 900;
  const index = indexCatalog(catalog);
  const { item } = quoteItem(wanted, index);
  for (const changed of [addLine(lines, line('b', item, 2)), putLine(lines, line('a', item, 3))]) {
    expect(changed.lines.map((held) => [held.quantity, reviewItem(held.item, index).wasPrice])).toEqual([[3, 13_400]]);
  }
});

test('a basket of 100 lines takes no new line, but still merges', () => {
  const sized = (n) => door({ ...premium, isCustomSize: true, widthMm: 500 + n });
  const lines = Array.from({ length: 100 }, (_, n) => line(`l${n}`, sized(n)));
  expect(putLine(lines, line('x', door()))).toEqual({ lines, outcome: 'full' });
  expect(putLine(lines, line('x', sized(7))).lines[7].quantity).toBe(2);
});

test('a kept item is priced from the current catalog, or says why it cannot be ordered', () => {
  const catalog = smallCatalog();
  catalog.models[0].basePrice = 13_000;
  catalog.options = catalog.options.filter((option) => option.id !== 'oak');
  const index = indexCatalog(catalog);
  expect(reviewItem(door(), index)).toMatchObject({ item: { unitPrice: 13_000 }, wasPrice: 12_000, fault: null });
  expect(reviewItem(lever, index)).toEqual({ item: lever, wasPrice: null, fault: null });
  const oak = door({ colorId: 'oak' });
  expect(reviewItem(oak, index)).toEqual({ item: oak, wasPrice: null, fault: 'color_unavailable' });
});

test('whatever is added, each item has one line, and the server reaches the same total', () => {
  const items = [door(), door({ modelId: 'line' }), door({ ...premium, isCustomSize: true }), lever];
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...items), fc.integer({ min: 1, max: 50 }))), (additions) => {
      const lines = additions.reduce((held, [item, count], at) => addLine(held, line(`l${at}`, item, count)).lines, []);
      for (const item of items) {
        const wanted = additions.reduce((sum, [added, count]) => sum + (added === item ? count : 0), 0);
        const quantities = lines.filter((held) => sameItem(held.item, item)).map((held) => held.quantity);
        expect(quantities).toEqual(wanted ? [Math.min(wanted, 50)] : []);
      }
      const priced = priceLines(lines.map(orderLineOf), smallIndex()).value;
      expect(basketTotal(lines)).toBe(priced.reduce((sum, one) => sum + one.unitPrice * one.quantity, 0));
    }),
    { seed: 1 },
  );
});
