import fc from 'fast-check';
import { anyFittedDoor, SEEDED } from '../../testing/arbitraries';
import { fittedCatalog, plainDoor } from '../../testing/shop';
import {
  fittingRows,
  indexCatalog,
  itemOfDoor,
  itemPrice,
  reconcileDoor,
  resolveDoor,
  suitsWall,
  withFitting,
} from '..';

const index = indexCatalog(fittedCatalog());
const itemOf = (choice) => itemOfDoor(resolveDoor(choice, index));

test('fittings are counted by the door, and by the leaf where they say so', () => {
  const fittingIds = ['privacy', 'hinge', 'lever'];
  expect(itemPrice(itemOf(plainDoor({ fittingIds })))).toBe(12_000 + 2900 + 2 * 700 + 1200);
  expect(itemPrice(itemOf(plainDoor({ fittingIds, leaves: 2 })))).toBe(24_000 + 2 * 2900 + 4 * 700 + 1200);
});

test("a door's own price never includes its fittings, room, opening or direction", () => {
  const bare = { fittingIds: [], room: '', opening: null, hinges: null, swing: null };
  fc.assert(
    fc.property(anyFittedDoor, (choice) => {
      expect(itemOf(choice).unitPrice).toBe(itemPrice(itemOf({ ...choice, ...bare })));
    }),
    SEEDED,
  );
});

test.each([
  [{ fittingIds: ['gone'] }, 'fitting_unavailable', 'fittings'],
  [{ fittingIds: ['lever', 'knob'] }, 'fitting_twice', 'fittings'],
  [{ fittingIds: ['lever', 'lever'] }, 'fitting_twice', 'fittings'],
  [{ modelId: 'line', leaves: 2 }, 'double_not_allowed', 'leaves'],
])('%j is refused, and named when the door is mended', (more, fault, part) => {
  const choice = plainDoor(more);
  expect(resolveDoor(choice, index)).toEqual({ ok: false, fault });
  const mended = reconcileDoor(index.models.get(choice.modelId), index, choice);
  expect([mended.replaced, resolveDoor(mended.choice, index).ok]).toEqual([[part], true]);
});

test('a row is a category that is offered with doors and has products', () => {
  const catalog = fittedCatalog();
  catalog.categories[0].offeredWithDoor = false;
  catalog.products = catalog.products.filter(({ id }) => id !== 'privacy');
  const changed = indexCatalog(catalog);
  expect(fittingRows(changed).map(({ category }) => category.name)).toEqual(['Hinges', 'Extensions']);
  expect(resolveDoor(plainDoor({ fittingIds: ['lever'] }), changed).fault).toBe('fitting_unavailable');
});

test('choosing a fitting replaces only the one of its category', () => {
  expect(withFitting(['lever', 'hinge'], 'handles', 'knob', index)).toEqual(['hinge', 'knob']);
  expect(withFitting(['lever', 'hinge'], 'handles', null, index)).toEqual(['hinge']);
});

test('a fitting suits a wall within its range, ends included', () => {
  const suits = (id, wallMm) => suitsWall(index.products.get(id), { wallMm });
  expect([80, 81, 160, 161, null].map((mm) => suits('narrow', mm))).toEqual([false, true, true, false, null]);
  expect(suits('lever', 120)).toBeNull();
});
