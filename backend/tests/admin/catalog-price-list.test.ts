import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { fittedCatalog } from '../../../domain/testing/shop';
import { workbook } from '../support/workbook';
import { startStaff, type Staff } from './staff';

// One server for all, since each would start a job process of its own.
let staff: Staff;
beforeAll(async () => void (staff = await startStaff()));
afterAll(() => staff.close());

const idsOf = (list) => staff.catalog.list(list).map(({ id }) => id);
const emptied = () => ({ models: idsOf('models'), products: idsOf('products') });
beforeEach(() => staff.catalog.write({ remove: emptied(), put: fittedCatalog() }));

const post = (file: string | Buffer, fields = {}, query = '') =>
  staff.call('post', `priceList${query}`).field(fields).attach('file', Buffer.from(file), 'list');
const apply = (file: string | Buffer, fields = {}) => post(file, fields, '?apply=true');
const preview = async (file: string | Buffer, fields = {}) => (await post(file, fields).expect(200)).body;
const exported = async (language = 'en'): Promise<Buffer> =>
  (await staff.call('get', `priceList?language=${language}`).responseType('blob').expect(200)).body;
const change = (list, id: string, fields: object) =>
  staff.catalog.put(list, { ...staff.catalog.get(list, id), ...fields });

test.each(['en', 'ru'])('the export in %s keeps text as text, and imports again with no change', async (language) => {
  change('models', 'neva', { name: '=1+1  <b>', standardSizes: [{ widthMm: 2100, heightMm: 850 }] });
  for (const id of ['line', 'verona'])
    change('models', id, { name: 'Twin', collection: 'Total', article: null, hidden: true });
  for (const id of ['white', 'flat']) change('options', id, { name: 'White', priceDelta: -id.length });
  const bytes = await exported(language);
  const sheets = await readXlsxFile(bytes);
  expect(sheets.map(({ data }) => data.length)).toEqual([4, 9, 7]);
  expect(sheets[0].data[1].slice(0, 2)).toEqual(['00101', '=1+1  <b>']);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  expect(await preview(bytes)).toMatchObject({ changes: [], faults: [], rows: { priced: 17 } });
});

test('in the export, staff can rename, reprice, and copy a row to add a record', async () => {
  const sheets: any[] = await readXlsxFile(await exported());
  const [models, options, products] = sheets.map(({ data }) => data);
  models[1][1] = 'Neva One';
  models.push(['00200', 'Line 6', ...models[2].slice(2)]);
  options[2].splice(1, 3, 'Light oak', 'Color', -500);
  products.push([null, 'Steel lever', ...products[1].slice(2)]);
  expect((await apply(await workbook({ models, options, products })).expect(200)).body.changes).toMatchObject([
    { id: 'neva', before: { name: 'Neva 1' }, after: { name: 'Neva One' } },
    { action: 'add', after: { name: 'Line 6', collection: 'Nord', basePrice: 14_300 } },
    { id: 'oak', after: { name: 'Light oak', priceDelta: -500 } },
    { action: 'add', list: 'products', after: { name: 'Steel lever', hidden: true } },
  ]);
});

test('rows match by article in any list, and by name only where one side has none', async () => {
  change('models', 'line', { article: null });
  const list =
    'Артикул;Название;Цена\n00101;Нева ПГ;1000\n77; LINE 5;2000\n;верона елка;3000\nh-1;;4000\n78;Neva 1;5000';
  expect(
    (await preview(list)).changes.map(({ action, id, after }) => (action === 'add' ? after.article : [id, after])),
  ).toEqual([
    ['neva', { basePrice: 1000 }],
    ['line', { basePrice: 2000, article: '77' }],
    ['verona', { basePrice: 3000 }],
    ['lever', { price: 4000 }],
    '78',
  ]);
  expect((await preview(list, { details: 'true' })).changes[0].after.name).toBe('Нева ПГ');
});

test('unknown rows become hidden models after the pattern, once, and can be taken back', async () => {
  const list =
    'Артикул;Модель;Размер;Цена\n001949;Ладога;600*2000;7420\n001949;Ладога;700*2000;7420\n;Онега;;9150\n;Neva 1;;12900';
  const before = staff.catalog.reply();
  await preview(list);
  expect(staff.catalog.reply()).toEqual(before);

  const { changeId } = (await apply(list, { patternId: 'verona' }).expect(200)).body;
  const { colorIds, glassIds, standardSizes } = before.models[2];
  const inherited = { hidden: true, isSample: false, colorIds, glassIds, images: [], reliefUrl: null, description: '' };
  expect(staff.catalog.list('models').slice(3)).toMatchObject([
    { ...inherited, article: '001949', basePrice: 7420, standardSizes: [{ widthMm: 600 }, { widthMm: 700 }] },
    { ...inherited, article: null, name: 'Онега', standardSizes },
  ]);
  expect(staff.catalog.reply(before.updatedAt).models).toMatchObject([{ id: 'neva', basePrice: 12_900 }]);
  expect((await apply(list).expect(200)).body.changes).toEqual([]);

  await staff.call('post', `changes/${changeId}/undo?apply=true`).expect(200);
  expect(staff.catalog.list('models')).toEqual(
    before.models.map((model) => ({ ...model, updatedAt: expect.any(String) })),
  );
});

test('each fault names its row, and nothing is written until they are skipped', async () => {
  change('products', 'knob', { name: 'Brass hinge' });
  const rows = [
    [';Neva 1;12 900', null],
    [';Line 5;14 000', 'price_conflict'],
    [';Line 5;14 500', 'price_conflict'],
    ['103;Верона Ёлка;50 000', 'article_mangled'],
    [';Brass hinge;800', 'several_matches'],
    [';Privacy lock;0', 'too_small'],
    [';Oak;-13 000', 'price_too_low'],
    ['A;Walnut;5', 'article_conflict'],
    ['B;Walnut;5', 'article_conflict'],
    ['C;;5', 'name_missing'],
    [';Ладога;по запросу', 'price_unreadable'],
  ];
  const list = ['Артикул;Модель;Цена', ...rows.map(([text]) => text)].join('\n');
  const { revision } = staff.catalog;
  const { faults } = (await apply(list).expect(422)).body;
  expect(faults).toMatchObject(rows.flatMap(([, cause], at) => (cause ? { sheet: 'CSV', row: at + 2, cause } : [])));
  expect(staff.catalog.revision).toBe(revision);
  expect((await apply(list, { skip: JSON.stringify(faults) }).expect(200)).body.changes).toMatchObject([
    { id: 'neva' },
  ]);
});

test('a shop with no model says that it needs one', async () => {
  staff.catalog.write({ remove: emptied() });
  expect((await preview('Модель;Цена\nЛадога;5')).faults).toMatchObject([{ row: 2, cause: 'pattern_needed' }]);
  expect(await preview(await exported())).toMatchObject({ changes: [], faults: [] });
});

test.each([{ patternId: 'gone' }, { skip: '3,4' }, { sheets: '{' }])(
  'the field %j is refused by name',
  async (fields) => {
    const { body } = await post('Модель;Цена\nЛадога;5', fields).expect(422);
    expect(Object.keys(body.fields)).toEqual(Object.keys(fields));
  },
);
