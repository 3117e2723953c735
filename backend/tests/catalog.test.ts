import { catalogReplySchema, doorSystemSchema, LIST_NAMES, shopSettingsSchema } from '@doors/domain';
import fc from 'fast-check';
import { smallCatalog, STAMP } from '../../domain/testing/shop';
import { connect } from '../src/db/connection';
import { CatalogService } from '../src/services/catalog';
import { setClock } from './support/clock';
import { get } from './support/requests';
import { standIn } from './support/teardown';

const since = (time: string) => `/catalog?since=${encodeURIComponent(time)}`;
const category = (id: string, name = id) => ({ id, name, sort: 0, isSample: false });

test('the whole catalog matches its schema, and an unchanged refresh is empty and under 1 KB', async () => {
  const shop = await standIn();
  const { body } = await get(shop, '/catalog');
  expect(catalogReplySchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({ full: true, models: [{ id: 'neva' }, { id: 'line' }, { id: 'verona' }] });

  const refresh = await get(shop, since(body.updatedAt));
  expect(refresh.body).toMatchObject({ full: false, updatedAt: body.updatedAt, catalogId: body.catalogId });
  expect(LIST_NAMES.flatMap((list) => refresh.body[list])).toEqual([]);
  expect(Number(refresh.headers.get('content-length'))).toBeLessThan(1000);
});

test('two edits in one millisecond, a deletion after the clock is set back, and new settings all reach the phone', async () => {
  setClock('2027-03-01T10:00:00Z');
  const shop = await standIn();
  let last = (await get(shop, '/catalog')).body;
  const refresh = async () => (last = (await get(shop, since(last.updatedAt))).body);

  for (const basePrice of [13_000, 14_000]) {
    await refresh();
    shop.catalog.put('models', { ...smallCatalog().models[0], basePrice });
    expect((await refresh()).models).toMatchObject([{ id: 'neva', basePrice }]);
  }
  setClock('2026-01-01T00:00:00Z');
  shop.catalog.remove('models', 'line');
  shop.catalog.write({ settings: shopSettingsSchema.parse({ minAppVersion: '1.2.0' }) });
  expect(await refresh()).toMatchObject({ full: false, minAppVersion: '1.2.0', deleted: { models: ['line'] } });
});

test('`since` may have any offset; one from the future or from before this database gives everything', async () => {
  setClock('2027-03-01T10:00:00Z');
  const shop = await standIn();
  expect((await get(shop, since('2027-03-01T13:00:00.001+03:00'))).body).toMatchObject({ full: false, models: [] });
  for (const time of ['', '2027-03-01T09:59:59Z', '2027-03-01T10:00:01Z', '9999-12-31T23:59:59-23:00']) {
    expect((await get(shop, since(time))).body).toMatchObject({ full: true, models: { length: 3 } });
  }
});

test.each(['since=yesterday', 'since=2027-02-30T00:00:00Z', 'since=1', `since=${STAMP}&since=${STAMP}`])(
  '%s is refused',
  async (query) => {
    const { status, body } = await get(await standIn(), `/catalog?${query}`);
    expect([status, Object.keys(body.fields)]).toEqual([422, ['since']]);
  },
);

test.each([
  ['gzip', 'gzip'],
  ['gzip, deflate, br', 'br'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', null],
])('a client that accepts %s gets %s', async (accepted, sent) => {
  const shop = await standIn();
  const response = await fetch(`${shop.url}/catalog`, { headers: { 'Accept-Encoding': accepted } });
  expect(response.headers.get('content-encoding')).toBe(sent);
  expect(await response.json()).toEqual(shop.catalog.reply());
});

describe('a claim', () => {
  const patent = { title: 'T', number: 'SAMPLE-1', office: 'O', kind: 'design', holder: 'H', status: 'granted' };
  const patents = [{ ...patent, filedOn: '2022-03-01', expiresOn: '2027-03-01' }];
  const doorSystems = [doorSystemSchema.parse({ id: 'roto', name: 'Roto', patents, tested: true, updatedAt: STAMP })];

  test('follows its evidence, and ends at midnight in Moscow with no edit', async () => {
    setClock('2027-03-01T20:59:00Z');
    const shop = await standIn({ lists: { doorSystems } });
    const { body } = await get(shop, '/catalog');
    expect(body.doorSystems).toMatchObject([{ patented: true, tested: false }]);

    setClock('2027-03-01T21:00:00Z');
    for (const route of ['/catalog', since(body.updatedAt)]) {
      expect((await get(shop, route)).body.doorSystems).toMatchObject([{ patented: false }]);
    }
  });

  test('ends even if the database cannot be written', async () => {
    setClock('2027-03-01T12:00:00Z');
    const shop = await standIn({ lists: { doorSystems } });
    shop.services.db.sqlite.pragma('query_only = ON');
    setClock('2027-03-02T12:00:00Z');
    expect((await get(shop, '/catalog')).body.doorSystems).toMatchObject([{ patented: false }]);
  });
});

test('a write with one faulty record changes nothing', async () => {
  const { catalog } = await standIn();
  const before = catalog.reply();
  const change = { remove: { models: ['neva'] }, put: { categories: [category('good'), category('bad', '')] } };
  expect(() => catalog.write(change)).toThrow('invalid');
  expect(catalog.reply()).toEqual(before);
});

test('through any edits, deletions and restarts, a phone that merges increments holds the same list in the same order', () => {
  const step = fc.tuple(fc.constantFrom('put', 'put', 'remove', 'refresh', 'restart'), fc.constantFrom(...'abcd'));
  const holds = (steps: [string, string][]) => {
    const db = connect(':memory:');
    let catalog = new CatalogService(db);
    let last: string | undefined;
    const phone = new Map();
    function refresh() {
      const reply = catalog.reply(last);
      if (reply.full) phone.clear();
      for (const id of reply.deleted.categories) phone.delete(id);
      for (const record of reply.categories) phone.set(record.id, record);
      last = reply.updatedAt;
      expect([...phone.values()]).toEqual(new CatalogService(db).list('categories'));
    }
    steps.forEach(([action, id], at) => {
      if (action === 'put') catalog.put('categories', category(id, `Name ${at}`));
      else if (action === 'remove') catalog.remove('categories', id);
      else if (action === 'restart') catalog = new CatalogService(db);
      else refresh();
    });
    refresh();
    db.sqlite.close();
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 30, size: 'max' }), holds), { seed: 3, numRuns: 150 });
});
