import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { smallCatalog } from '../../testing/shop';
import { colorsOf, filterModels, indexCatalog, listedPrice, NO_FILTER, searchModels } from '.';

const small = smallCatalog();
const [neva, line, verona] = small.models;
const oak = small.options.find(({ id }) => id === 'oak');
const options = [
  ...small.options,
  { ...oak, id: 'oak-premium', name: 'OAK', priceDelta: 9000 },
  { ...oak, id: 'ash', name: 'Ash' },
];
const models = [neva, { ...line, colorIds: ['white'] }, { ...verona, colorIds: ['walnut', 'oak-premium'] }];
const index = indexCatalog({ ...small, models, options });
const idsOf = (listed) => listed.map(({ model }) => model.id);

test.each([
  [{}, ['neva', 'line', 'verona']],
  [{ style: 'modern' }, ['line']],
  [{ glazed: false, collection: 'Petersburg' }, ['neva']],
  [{ premium: true, glazed: false }, []],
  [{ color: 'White' }, ['neva', 'line']],
  [{ sort: 'dearest' }, ['verona', 'line', 'neva']],
])('the filter %j lists %j', (filter, ids) => {
  expect(idsOf(filterModels(models, { ...NO_FILTER, ...filter }, index))).toEqual(ids);
});

test('options that share a name are one color, and each model is listed and priced with its own', () => {
  expect(colorsOf(models, index).map(({ name }) => name)).toEqual(['White', 'Oak', 'Walnut']);
  const listed = filterModels(models, { ...NO_FILTER, color: 'Oak' }, index);
  expect(listed.map((entry) => [entry.colorId, listedPrice(entry, index)])).toEqual([
    ['oak', 13_500],
    ['oak-premium', 58_403],
  ]);
});

test('a search leads with its best match, unless the list is sorted by price', () => {
  const range = [{ ...neva, name: 'Porta 221' }, { ...line, name: 'Porta 22' }, verona];
  const found = (sort) => idsOf(searchModels(filterModels(range, { ...NO_FILTER, sort }, index), 'порта 22', sort));
  expect([found(null), found('cheapest')]).toEqual([
    ['line', 'neva'],
    ['neva', 'line'],
  ]);
});

test('sorting follows the price that the tile shows, with doors that have none last', () => {
  const model = fc.record({
    basePrice: fc.integer({ min: 1, max: 5000 }),
    colorIds: fc.subarray(['oak', 'walnut', 'white']),
  });
  fc.assert(
    fc.property(fc.array(model), fc.constantFrom('cheapest', 'dearest'), (drafts, sort) => {
      const range = drafts.map((draft) => ({ ...neva, ...draft }));
      const prices = filterModels(range, { ...NO_FILTER, sort }, index).map((entry) => listedPrice(entry, index));
      const known = prices.filter(Boolean).sort((a, b) => (sort === 'cheapest' ? a - b : b - a));
      expect(prices).toEqual(range.map((_, at) => known[at] ?? null));
    }),
    SEEDED,
  );
});
