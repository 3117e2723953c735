import { modelFaults, OPTION_KINDS } from '@doors/domain';
import fc from 'fast-check';
import { smallCatalog } from '../../../domain/testing/shop';
import { plainPicture, staffForEachTest } from './staff';

const staff = staffForEachTest();

const newModel = (more = {}) => ({
  name: 'Ladoga',
  collection: 'Nord',
  style: 'modern',
  basePrice: 13_500,
  standardSizes: [{ widthMm: 800, heightMm: 2000 }],
  colorIds: ['oak'],
  casingIds: ['flat'],
  ...more,
});

const idsAt = async (path: string) => (await staff.read(path)).data.map((record) => record.id);

describe('records', () => {
  test('a model is created with or without an id, edited and deleted, and each step reaches phones', async () => {
    const { updatedAt } = (await staff.shopper().get('/catalog')).body;
    const made = (await staff.call('post', 'models').send(newModel()).expect(201)).body;
    await staff
      .call('post', 'models')
      .send(newModel({ id: 'ladoga' }))
      .expect(201);
    expect((await staff.edit(`models/${made.id}`, { basePrice: 14_000 })).body.basePrice).toBe(14_000);
    expect((await staff.call('delete', 'models/ladoga').expect(200)).body.id).toBe('ladoga');
    await staff.call('get', 'models/ladoga').expect(404);

    const changes = (await staff.shopper().get('/catalog').query({ since: updatedAt })).body;
    expect(changes.models).toMatchObject([{ id: made.id, basePrice: 14_000 }]);
    expect(changes.deleted.models).toEqual(['ladoga']);
    expect(staff.logged).toContain('Staff deleted models/ladoga');
  });

  test('an article is text, and unique within its list', async () => {
    expect((await staff.edit('models/neva', { article: ' 001949-a ' })).body.article).toBe('001949-a');
    expect((await staff.edit('models/line', { article: '001949-A' })).body.fields).toEqual({
      article: 'article_taken',
    });
    expect((await staff.edit('options/oak', { article: '001949-a' })).status).toBe(200);
    expect(await idsAt('models?q=001949')).toEqual(['neva']);
  });

  test('a PUT as release 1.0.0 sends it leaves the newer fields alone, and null clears one', async () => {
    const pane = { x: 0.2, y: 0.1, width: 0.6, height: 0.5 };
    const patent = {
      title: 'T',
      number: '1',
      office: 'O',
      kind: 'design',
      holder: 'H',
      status: 'pending',
      filedOn: '2026-01-01',
    };
    const documents = [{ title: 'Sheet', url: await staff.services.media.saveMedia(Buffer.from('%PDF-'), 'pdf') }];
    const explained = { ...patent, protects: 'The hinge', registerUrl: 'https://example.com/1.pdf' };
    await staff.call('post', 'doorSystems').send({ id: 'roto', name: 'Roto' }).expect(201);
    for (const [path, old, newer] of [
      [
        'models/neva',
        newModel({ panes: [pane] }),
        { article: 'A', hidden: true, allowsDouble: true, panes: [{ ...pane, shape: 'oval' }] },
      ],
      [
        'products/lever',
        { name: 'Lever', categoryId: 'handles', price: 1 },
        { perDoor: 3, wallMm: { min: 1, max: 2 } },
      ],
      ['categories/handles', { name: 'Levers' }, { offeredWithDoor: true }],
      ['doorSystems/roto', { name: 'Roto', patents: [patent] }, { priceFrom: 9000, documents, patents: [explained] }],
      ['settings', { minAppVersion: '1.0.1' }, { priceCovers: 'Leaf only' }],
    ] as const) {
      const { updatedAt } = (await staff.edit(path, newer)).body;
      expect((await staff.call('put', path).send({ ...old, updatedAt })).body).toMatchObject({ ...old, ...newer });
    }
    expect((await staff.edit('models/neva', { article: null })).body.article).toBeNull();
  });

  test('a model with a place for its handle gets the stock one', async () => {
    const { handleUrl } = (await staff.edit('models/neva', { handleAt: { x: 0.1, y: 0.5 } })).body;
    await staff.shopper().get(handleUrl).expect(200);
  });

  test('a taken id is never overwritten by a POST, nor another record by a PUT', async () => {
    expect(
      (
        await staff
          .call('post', 'models')
          .send(newModel({ id: 'neva' }))
          .expect(409)
      ).body.error,
    ).toBe('conflict');
    expect((await staff.edit('models/line', { id: 'neva' })).body.fields).toEqual({ id: 'invalid' });
    expect((await staff.read('models/neva')).name).toBe('Neva 1');
  });

  test.each(['models/neva', 'settings'])('two people editing %s get a conflict', async (path) => {
    const opened = await staff.read(path);
    const first = await staff
      .call('put', path)
      .send({ ...opened, basePrice: 1, minAppVersion: '1.1.0' })
      .expect(200);
    const second = await staff
      .call('put', path)
      .send({ ...opened, basePrice: 2, minAppVersion: '1.2.0' })
      .expect(409);
    expect(second.body.error).toBe('edit_conflict');
    await staff
      .call('put', path)
      .send({ ...opened, updatedAt: undefined })
      .expect(409);
    expect(await staff.read(path)).toEqual(first.body);
  });

  test.each([
    [{ colorIds: [] }, { colorIds: 'required' }],
    [{ colorIds: ['flat'] }, { colorIds: 'option_unknown' }],
    [{ casingIds: ['none'] }, { casingIds: 'option_unknown' }],
    [{ glazed: true, decorIds: ['none'] }, { glassIds: 'required' }],
    [{ glazed: true, decorIds: ['none'], glassIds: ['none'] }, { glassIds: 'glass_needed' }],
    [{ standardSizes: [{ widthMm: 2100, heightMm: 850 }] }, { 'standardSizes.0.widthMm': 'wider_than_high' }],
    [{ standardSizes: [] }, { standardSizes: 'required' }],
    [{ standardSizes: [{ widthMm: 80, heightMm: 2000 }] }, { 'standardSizes.0.widthMm': 'centimetres' }],
    [{ basePrice: 13.5 }, { basePrice: 'whole_number' }],
    [{ images: ['/media/missing.webp'] }, { 'images.0': 'file_unknown' }],
    [{ reliefUrl: '/media/patent.pdf' }, { reliefUrl: 'picture_needed' }],
    [{ reliefUrl: 'https://example.com/a.webp' }, { reliefUrl: 'invalid' }],
  ])('a model with %j is refused', async (change, fields) => {
    const { body } = await staff.call('post', 'models').send(newModel(change)).expect(422);
    expect(body).toEqual({ error: 'invalid', fields });
  });

  test('repeats are dropped from a model, and a premium one takes custom sizes', async () => {
    const size = { widthMm: 800, heightMm: 2000 };
    const sent = newModel({ isPremium: true, colorIds: ['oak', 'white', 'oak'], standardSizes: [size, size] });
    const { body } = await staff.call('post', 'models').send(sent);
    expect(body).toMatchObject({ allowsCustomSize: true, colorIds: ['oak', 'white'], standardSizes: [size] });
  });

  test.each(['javascript:alert(1)', 'data:text/html,x', 'ftp://example.com', '//example.com'])(
    'the link %s is refused',
    async (url) => {
      const link = await staff.call('post', 'socialLinks').send({ network: 'VK', url });
      expect(link.body.fields).toEqual({ url: 'url_invalid' });
      expect((await staff.edit('settings', { privacyPolicyUrl: url })).body.fields).toEqual({
        privacyPolicyUrl: 'url_invalid',
      });
    },
  );
});

describe('lists', () => {
  test('are searched, filtered, sorted and paged', async () => {
    expect(await idsAt('models')).toEqual(['neva', 'line', 'verona']);
    expect(await idsAt(`models?q=${encodeURIComponent(' ЕЛКА верона')}`)).toEqual(['verona']);
    for (const typed of ['verona', 'dthjyf']) expect(await idsAt(`models?q=${typed}`)).toEqual(['verona']);
    expect(await idsAt('models?q=nord')).toEqual(['line']);
    expect(await idsAt('models?style=classic&glazed=false')).toEqual(['neva']);
    expect(await idsAt('models?optionId=gold')).toEqual(['neva', 'verona']);
    expect(await idsAt('options?kind=glass&sort=name')).toEqual(['iris', 'satin']);
    const page = await staff.read('models?sort=basePrice&order=desc&perPage=2&page=2');
    expect(page).toMatchObject({ total: 3, data: [{ id: 'neva' }] });
  });

  test('put the newest first, and an edit moves no row', async () => {
    await staff.call('post', 'models').send(newModel({ id: 'ladoga' }));
    await staff.edit('models/line', { name: 'A' });
    expect(await idsAt('models?sort=createdAt&order=desc')).toEqual(['ladoga', 'neva', 'line', 'verona']);
  });

  test('a leaf design that several models share is offered once', async () => {
    const { url } = (await staff.upload(await plainPicture(40, 100, '#0002').png().toBuffer(), 'layer')).body;
    for (const name of ['One', 'Two']) await staff.call('post', 'models').send(newModel({ name, reliefUrl: url }));
    const designs = (await staff.read('leafDesigns')).data;
    expect(designs.filter((design) => design.reliefUrl === url)).toMatchObject([{ modelName: 'One' }]);
  });
});

describe('references', () => {
  test('an option in use is deleted only once that is confirmed, and leaves its models', async () => {
    const { body } = await staff.call('delete', 'options/gold').expect(409);
    expect(body).toMatchObject({
      error: 'in_use',
      usedBy: { total: 2, names: ['Neva 1', 'Верона Ёлка'] },
      neededBy: { total: 0 },
    });
    await staff.call('delete', 'options/gold?detach=true').expect(200);
    expect((await staff.read('models/verona')).decorIds).toEqual(['none']);
  });

  test('a model never loses its last glass', async () => {
    await staff.call('delete', 'options/iris?detach=true').expect(200);
    const { body } = await staff.call('delete', 'options/satin?detach=true').expect(409);
    expect(body.neededBy.names).toEqual(['Верона Ёлка']);
  });

  test('an option in use keeps its kind', async () => {
    expect((await staff.edit('options/gold', { kind: 'glass' })).body).toMatchObject({
      error: 'in_use',
      usedBy: { total: 2 },
    });
  });

  test('no run of deletions and changes of kind leaves a model that cannot be ordered', async () => {
    const { models, options } = smallCatalog();
    const step = fc.tuple(
      fc.constantFrom(...options.map(({ id }) => id)),
      fc.option(fc.constantFrom(...OPTION_KINDS), { freq: 2 }),
    );
    const holds = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
      staff.catalog.write({ put: { models, options } });
      for (const [id, kind] of steps) {
        if (kind === null) await staff.call('delete', `options/${id}?detach=true`);
        else await staff.call('put', `options/${id}`).send({ ...staff.catalog.get('options', id), kind });
      }
      for (const model of staff.catalog.list('models')) expect(modelFaults(model, staff.catalog.index)).toEqual({});
    });
    await fc.assert(holds, { seed: 5, numRuns: 20 });
  });

  test('a category stays while it has products, and a product needs one', async () => {
    expect((await staff.call('delete', 'categories/handles?detach=true').expect(409)).body.neededBy.names).toEqual([
      'Brass lever',
    ]);
    expect((await staff.edit('products/lever', { categoryId: 'gone' })).body.fields).toEqual({
      categoryId: 'category_unknown',
    });
    await staff.call('delete', 'products/lever').expect(200);
    await staff.call('delete', 'categories/handles').expect(200);
  });
});
