import { fromPrice, indexCatalog, LIST_NAMES, mergeCatalog, reconcileDoor } from '@doors/domain';
import fc from 'fast-check';
import { anOrder, doorLine, fittedCatalog, plainDoor } from '../../../domain/testing/shop';
import { CatalogService } from '../../src/services/catalog';
import { setClock } from '../support/clock';
import { staffForEachTest } from './staff';

const staff = staffForEachTest({ lists: fittedCatalog() });

const catalogSince = async (since = '') => (await staff.shopper().get('/catalog').query({ since })).body;
const idsOf = (records) => records.map(({ id }) => id);

test.each([
  ['models', 'neva', 'model_removed'],
  ['options', 'oak', 'color_unavailable'],
  ['products', 'lever', 'fitting_unavailable'],
  ['categories', 'handles', 'fitting_unavailable'],
])('hidden %s are as if removed, and come back with the next refresh', async (list, id, fault) => {
  const lines = [doorLine({ designSnapshot: plainDoor({ colorId: 'oak', fittingIds: ['lever'] }) })];
  const order = () => staff.shopper().post('/orders').send(anOrder({ lines }));
  const { updatedAt } = await catalogSince();

  await staff.edit(`${list}/${id}`, { hidden: true });
  const refresh = await catalogSince(updatedAt);
  expect(refresh).toMatchObject({ full: false, [list]: [], deleted: { [list]: [id] } });
  expect(JSON.stringify(await catalogSince())).not.toContain(`"${id}"`);
  expect((await order().expect(422)).body.fields).toEqual({ 'lines.0': fault });
  expect(idsOf((await staff.read(`${list}?hidden=true`)).data)).toEqual([id]);

  await staff.edit(`${list}/${id}`, { hidden: false });
  expect(await catalogSince(refresh.updatedAt)).toMatchObject({
    full: false,
    [list]: [{ id }],
    deleted: { [list]: [] },
  });
  await order().expect(201);
});

test('news waits for midnight in Moscow, and then comes once', async () => {
  setClock('2097-03-01T20:59:00Z');
  const { updatedAt } = await catalogSince();
  staff.catalog.put('news', { id: 'sale', title: 'Sale', date: '2097-03-02', coverUrl: '/media/a.webp', body: 'Soon' });
  const before = await catalogSince(updatedAt);
  expect([before.news, before.deleted.news, (await catalogSince()).news]).toEqual([[], ['sale'], []]);

  setClock('2097-03-01T21:00:00Z');
  const after = await catalogSince(before.updatedAt);
  expect([idsOf(after.news), idsOf((await catalogSince()).news)]).toEqual([['sale'], ['sale']]);
  expect((await catalogSince(after.updatedAt)).news).toEqual([]);
});

describe('a visible model', () => {
  test('keeps a casing, whether the last one is hidden or deleted', async () => {
    await staff.edit('options/fluted', { hidden: true });
    expect((await staff.edit('options/flat', { hidden: true })).body).toMatchObject({
      fields: { hidden: 'last_choice' },
      usedBy: { total: 3 },
    });
    expect((await staff.call('delete', 'options/flat?detach=true').expect(409)).body.neededBy.total).toBe(3);
    expect((await staff.edit('models/line', { casingIds: ['fluted'] })).body.fields).toEqual({
      casingIds: 'options_hidden',
    });
    expect((await staff.edit('models/line', { casingIds: ['fluted'], hidden: true })).status).toBe(200);
    expect((await staff.edit('models/line', { hidden: false })).status).toBe(422);
  });

  test('may have a discounted option, down to a door of 1 ₽', async () => {
    expect((await staff.edit('options/oak', { priceDelta: -11_999 })).status).toBe(200);
    expect((await staff.edit('options/oak', { priceDelta: -12_000 })).body).toMatchObject({
      fields: { priceDelta: 'price_too_low' },
      usedBy: { names: ['Neva 1'] },
    });
    expect((await staff.edit('models/neva', { basePrice: 11_999 })).body.fields).toEqual({
      basePrice: 'price_too_low',
    });
  });

  test('has no double door under 1 ₽, although its casing keeps the single one above it', async () => {
    await staff.edit('options/flat', { priceDelta: 2000 });
    expect((await staff.edit('options/oak', { priceDelta: -13_000 })).status).toBe(422);
    await staff.edit('models/neva', { allowsDouble: false });
    expect((await staff.edit('options/oak', { priceDelta: -13_000 })).status).toBe(200);
  });
});

test('through any hiding, repricing and deleting, a phone holds what a new one gets, and all of it is on sale', async () => {
  const shop = fittedCatalog();
  const paths = LIST_NAMES.flatMap((list) => shop[list].map(({ id }) => `${list}/${id}`));
  const edits = [{ hidden: true }, { hidden: true }, { hidden: false }, { priceDelta: -7000, basePrice: 6000 }, null];
  const step = fc.tuple(fc.constantFrom(...paths), fc.constantFrom(...edits), fc.boolean());
  const holds = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 20 }), async (steps) => {
    staff.catalog.write({ put: shop });
    let phone = mergeCatalog(null, staff.catalog.reply())!;
    const refresh = () => (phone = mergeCatalog(phone, staff.catalog.reply(phone.updatedAt))!);
    for (const [path, edit, refreshes] of steps) {
      const stored = staff.catalog.get(...(path.split('/') as ['models', string]));
      await (edit ? staff.call('put', path).send({ ...stored, ...edit }) : staff.call('delete', `${path}?detach=true`));
      if (refreshes) refresh();
    }
    const index = indexCatalog(refresh());
    expect(phone).toEqual(mergeCatalog(null, new CatalogService(staff.services.db).reply()));
    for (const model of phone.models) {
      expect(reconcileDoor(model, index)).not.toBeNull();
      expect(fromPrice(model, index)).toBeGreaterThanOrEqual(1);
    }
  });
  await fc.assert(holds, { seed: 7, numRuns: 12 });
});

test('a stored model that breaks a newer rule saves unchanged, and must be mended with any edit', async () => {
  staff.catalog.put('models', {
    ...staff.catalog.get('models', 'neva')!,
    standardSizes: [{ widthMm: 2100, heightMm: 850 }],
  });
  expect((await staff.edit('models/neva', {})).status).toBe(200);
  expect((await staff.edit('models/neva', { name: 'Neva 9' })).body.fields).toEqual({
    'standardSizes.0.widthMm': 'wider_than_high',
  });
});
