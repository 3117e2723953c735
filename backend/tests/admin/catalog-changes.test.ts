import { staffForEachTest } from './staff';

const staff = staffForEachTest();

const post = (action: object, target = {}, query = '') =>
  staff
    .call('post', `changes?${query}`)
    .send({ list: 'models', ...('ids' in target || { filter: {} }), ...target, action });
const apply = (action: object, target = {}) => post(action, target, 'apply=true');
const undo = ({ body }) => staff.call('post', `changes/${body.changeId}/undo?apply=true`);
const column = (field: string) => staff.catalog.list('models').map((model) => model[field]);

const RISE = { type: 'percent', percent: 7, roundTo: 100 };
const PRICES = [12_000, 14_300, 48_903];

test('a rise is shown first, reaches only the filtered rows, and is not applied twice', async () => {
  const classic = { filter: { style: 'classic' } };
  const { changes, fingerprint } = (await post(RISE, classic).expect(200)).body;
  expect(changes[0]).toMatchObject({ name: 'Neva 1', before: { basePrice: 12_000 }, after: { basePrice: 12_800 } });
  expect(column('basePrice')).toEqual(PRICES);
  await post(RISE, classic, `apply=true&fingerprint=${fingerprint}`).expect(200);
  await post(RISE, classic, `apply=true&fingerprint=${fingerprint}`).expect(409);
  await apply(RISE, { filter: { stile: 'classic' } }).expect(422);
  expect(column('basePrice')).toEqual([12_800, 14_300, 52_300]);
});

test('an added option changes no default, and a solid door gets no glass', async () => {
  await apply({ type: 'addOption', optionId: 'gold' }).expect(200);
  expect(column('decorIds')).toEqual(Array(3).fill(['none', 'gold']));
  await apply({ type: 'removeOption', optionId: 'satin' }).expect(200);
  await apply({ type: 'addOption', optionId: 'satin' }).expect(200);
  expect(column('glassIds')).toEqual([[], [], ['iris', 'satin']]);
});

test.each([
  [{ type: 'amount', amount: -12_000 }, {}, { neva: 'too_small' }],
  [
    { type: 'hide' },
    { list: 'options', ids: ['oak', 'flat', 'fluted'] },
    { flat: 'last_choice', fluted: 'last_choice' },
  ],
  [
    { type: 'amount', amount: -6000 },
    { list: 'options', ids: ['white', 'flat', 'iris'] },
    { white: 'price_too_low', flat: 'price_too_low' },
  ],
])('%j on %j writes nothing until the records at fault are left out', async (action, target, causes) => {
  const { revision } = staff.catalog;
  const { faults } = (await apply(action, target).expect(422)).body;
  expect(Object.fromEntries(faults.map(({ id, cause }) => [id, cause]))).toEqual(causes);
  expect(staff.catalog.revision).toBe(revision);
  expect((await apply(action, { ...target, except: Object.keys(causes) }).expect(200)).body.changeId).toBe(1);
});

test('a model keeps its last casing', async () => {
  await apply({ type: 'removeOption', optionId: 'flat' }, { ids: ['line'] }).expect(200);
  const { body } = await apply({ type: 'removeOption', optionId: 'fluted' }).expect(422);
  expect(body.faults).toMatchObject([{ id: 'line', field: 'casingIds', cause: 'required' }]);
});

test('a change that fails halfway leaves nothing behind', async () => {
  const { sqlite } = staff.services.db;
  sqlite.exec("CREATE TRIGGER fail BEFORE INSERT ON catalog_changes BEGIN SELECT RAISE(ABORT, 'no room'); END");
  await apply(RISE).expect(500);
  const stored = sqlite.prepare(
    "SELECT body ->> 'basePrice' FROM catalog_records WHERE list = 'models' ORDER BY position",
  );
  expect([column('basePrice'), stored.pluck().all()]).toEqual([PRICES, PRICES]);
});

describe('undoing', () => {
  test('goes back through several changes, the latest first', async () => {
    const [first, second] = [await apply(RISE), await apply({ type: 'hide' }, { ids: ['line'] })];
    expect((await undo(first).expect(422)).body.faults).toMatchObject([{ name: 'Line 5', cause: 'edited_since' }]);
    await undo(second).expect(200);
    await undo(first).expect(200);
    expect([column('basePrice'), column('hidden')]).toEqual([PRICES, [false, false, false]]);
    expect((await undo(first).expect(200)).body.changes).toEqual([]);
    expect((await staff.read('changes')).data).toMatchObject(
      [1, 3].map((recordCount) => ({ recordCount, undoneAt: expect.any(String) })),
    );
  });

  test('is refused whole once one record has been edited', async () => {
    const rise = await apply(RISE);
    await staff.edit('models/neva', { description: 'Mine' });
    await undo(rise).expect(422);
    expect(column('basePrice')).toEqual([12_800, 15_300, 52_300]);
  });

  test('never brings back a door under 1 ₽', async () => {
    const rise = await apply(RISE);
    await staff.edit('options/oak', { priceDelta: -12_500 });
    expect((await undo(rise).expect(422)).body.faults).toMatchObject([{ id: 'neva', cause: 'price_too_low' }]);
  });
});
