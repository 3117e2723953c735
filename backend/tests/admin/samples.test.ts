import { moscowDate, LIST_NAMES } from '@doors/domain';
import { smallCatalog } from '../../../domain/testing/shop';
import { staffForEachTest } from './staff';

const inDays = (days: number) => moscowDate(new Date(Date.now() + days * 86_400_000));

const patent = (more = {}) => ({
  title: 'Carriage',
  number: 'TEST-1',
  office: 'Test office',
  kind: 'invention',
  holder: 'Test holder',
  status: 'granted',
  filedOn: inDays(-1000),
  expiresOn: inDays(1000),
  ...more,
});

const SAMPLE_DOCUMENT = '/media/sample.pdf';
const roto = {
  id: 'roto',
  name: 'Roto',
  patents: [patent({ number: 'SAMPLE-0001', documentUrl: SAMPLE_DOCUMENT, isSample: true })],
};
const small = { ...smallCatalog(), doorSystems: [roto] };
const lists = Object.fromEntries(
  LIST_NAMES.map((list) => [list, small[list].map((record) => ({ ...record, isSample: true }))]),
);

const staff = staffForEachTest({ lists });

const idsOf = (list) => staff.catalog.list(list).map(({ id }) => id);
const addSystem = (more: object) => staff.call('post', 'doorSystems').send({ name: 'Own', ...more });

describe('claims', () => {
  test('a client can neither set a badge nor take one away', async () => {
    expect((await addSystem({ patented: true, tested: true })).body).toMatchObject({ patented: false, tested: false });
    expect((await addSystem({ patented: true, patents: [patent({ expiresOn: inDays(-2) })] })).body.patented).toBe(
      false,
    );
    const { body } = await addSystem({ patented: false, patents: [patent()] });
    expect(body).toMatchObject({ patented: true, patents: [{ isSample: false }] });
    expect((await staff.edit(`doorSystems/${body.id}`, { patents: [] })).body.patented).toBe(false);
  });

  test.each([
    ['its mark is left out', { number: 'SAMPLE-0001' }],
    ['its mark is cleared', { number: 'sample-0002', isSample: false }],
    ['it is renumbered but keeps the invented document', { documentUrl: SAMPLE_DOCUMENT, isSample: false }],
  ])('a sample patent stays one when %s', async (_, change) => {
    const { body } = await staff.edit('doorSystems/roto', { patents: [patent(change)] });
    expect(body).toMatchObject({ isSample: false, patents: [{ isSample: true }] });
  });

  test('the overview flags the patents that expire within 90 days', async () => {
    await addSystem({
      patents: [-2, 88, 93].map((days) => patent({ number: `TEST ${days}`, expiresOn: inDays(days) })),
    });
    expect((await staff.read('overview')).expiringPatents).toMatchObject([{ systemName: 'Own', number: 'TEST 88' }]);
  });

  test('figures that cannot be a door are refused', async () => {
    const { body } = await addSystem({
      mechanism: 'pivot',
      figures: { leafHeightMm: { min: 190, max: 230 }, leafWidthMm: { min: 600, max: 900 }, pivotOffsetMm: 400 },
    });
    expect(body.fields).toEqual({ 'figures.leafHeightMm.min': 'centimetres', 'figures.pivotOffsetMm': 'too_big' });
  });
});

describe('removing the samples', () => {
  test('empties a catalog that holds nothing else, even one saved unchanged', async () => {
    for (const path of ['models/verona', 'doorSystems/roto'])
      expect((await staff.edit(path, {})).body.isSample).toBe(true);
    expect((await staff.call('delete', 'samples').expect(200)).body).toEqual({ removed: 14, kept: 0 });
    expect(LIST_NAMES.flatMap(idsOf)).toEqual([]);
  });

  test('leaves what staff made, edited or still use', async () => {
    await staff.edit('models/line', { basePrice: 15_000, colorIds: ['oak'], casingIds: ['flat'] });
    await staff
      .call('post', 'products')
      .send({ id: 'knob', categoryId: 'handles', name: 'Knob', price: 900, isSample: true });
    expect((await staff.read('overview')).sampleRecords).toBe(10);
    expect((await staff.call('delete', 'samples')).body).toEqual({ removed: 10, kept: 3 });
    expect(LIST_NAMES.flatMap(idsOf)).toEqual(['line', 'oak', 'flat', 'knob', 'handles']);
    expect((await staff.read('overview')).sampleRecords).toBe(0);
  });

  test('is not put off by models that only lost a deleted option', async () => {
    await staff.call('delete', 'options/walnut?detach=true').expect(200);
    await staff.call('delete', 'samples');
    expect(idsOf('models')).toEqual([]);
  });
});
