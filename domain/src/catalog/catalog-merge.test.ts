import fc from 'fast-check';
import { smallCatalog } from '../../testing/shop';
import { LIST_NAMES, type CatalogReply } from './catalog';
import { mergeCatalog } from './catalog-merge';

const LATER = '2027-01-02T00:00:00.000Z';
const noLists = Object.fromEntries(LIST_NAMES.map((name) => [name, []]));
const changes = (more = {}) => ({ ...smallCatalog(), ...noLists, full: false, deleted: {}, ...more }) as CatalogReply;

test('a full reply replaces everything', () => {
  const reply = changes({ full: true, catalogId: 'other' });
  expect(mergeCatalog(smallCatalog(), reply)).toEqual({ ...smallCatalog(), ...noLists, catalogId: 'other' });
});

test('a reply without changes gives the same object, and an edit leaves the other lists alone', () => {
  const held = smallCatalog();
  expect(mergeCatalog(held, changes())).toBe(held);

  const merged = mergeCatalog(held, changes({ updatedAt: LATER, models: [{ ...held.models[1], basePrice: 1 }] }));
  expect(merged.models.map((model) => model.basePrice)).toEqual([12_000, 1, 48_903]);
  expect(merged.models[0]).toBe(held.models[0]);
  expect(merged.options).toBe(held.options);
});

test('new settings and a new minimum version arrive without any record', () => {
  expect(mergeCatalog(smallCatalog(), changes({ minAppVersion: '2.0.0' })).minAppVersion).toBe('2.0.0');
});

test.each([
  ['another database', smallCatalog(), { catalogId: 'restored' }],
  ['an earlier state of the same database', { ...smallCatalog(), updatedAt: LATER }, {}],
  ['a catalog that the phone does not have', null, {}],
])('changes to %s cannot be merged', (_, held, more) => {
  expect(mergeCatalog(held, changes(more))).toBeNull();
});

test('any series of edits and deletions leaves the phone with what the server has', () => {
  const edit = fc.tuple(
    fc.constantFrom('lever', 'a', 'b', 'c'),
    fc.option(fc.integer({ min: 1, max: 9 }), { freq: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fc.array(edit)), (rounds) => {
      let held = smallCatalog();
      const [template] = held.products;
      const server = new Map([[template.id, template]]);
      for (const round of rounds) {
        for (const [id, price] of round) {
          if (price === null) server.delete(id);
          else server.set(id, { ...template, id, price });
        }
        const touched = [...new Set(round.map(([id]) => id))];
        const products = touched.flatMap((id) => server.get(id) ?? []);
        held = mergeCatalog(
          held,
          changes({ products, deleted: { products: touched.filter((id) => !server.has(id)) } }),
        );
        expect(new Map(held.products.map((product) => [product.id, product]))).toEqual(server);
      }
    }),
    { seed: 1 },
  );
});
