import { LIST_NAMES, modelFaults } from '@doors/domain';
import fc from 'fast-check';
import { anOrder } from '../../../domain/testing/shop';
import { staffRoutes } from '../../src/routes/admin';
import { aMessage } from '../support/requests';
import { plainPicture, staffForEachTest, type Method } from './staff';

const staff = staffForEachTest();
const ids: Record<string, string> = {};

beforeEach(async () => {
  const { url } = (await staff.upload(await plainPicture().png().toBuffer())).body;
  const more = {
    doorSystems: { name: 'Roto', mechanism: 'roto' },
    stores: { name: 'Store', city: 'Moscow', lat: 55, lon: 37, hours: '10–20', phone: '+79000000001' },
    news: { title: 'News', date: '2026-01-01', coverUrl: url, body: 'Text' },
    socialLinks: { network: 'VK', url: 'https://example.com' },
  };
  for (const [list, record] of Object.entries(more)) await staff.call('post', list).send(record).expect(201);
  for (const list of LIST_NAMES) ids[list] = staff.catalog.list(list)[0].id;
  ids.orders = (await staff.shopper().post('/orders').send(anOrder())).body.id;
  ids.feedback = (await staff.shopper().post('/feedback').send(aMessage())).body.id;
});

const routesFor = (...methods: Method[]) =>
  Object.entries(staffRoutes(staff.services)).flatMap(([route, handlers]) =>
    methods
      .filter((method) => handlers[method])
      .map((method) => ({ method, path: route.slice(1).replace(':id', ids[route.split('/')[1]] ?? '1') })),
  );

/** The routes that read a JSON body. */
const bodyRoutes = () => [
  ...routesFor('post', 'put').filter(({ path }) => !/uploads|priceList|retry|undo/.test(path)),
  { method: 'post' as const, path: 'session' },
];

/** A refusal names its cause: a code of its own, or the fields at fault. */
function expectNoFault({ status, body }, sent: unknown) {
  const named = body.error !== 'invalid' || Object.keys(body.fields).length > 0;
  expect({ sent, sound: status < 300 || (status >= 400 && status < 500 && Boolean(body.error) && named) }).toEqual({
    sent,
    sound: true,
  });
}

const sendJson = (method: Method, path: string, text: string) => staff.call(method, path).type('json').send(text);
const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('__proto__', 'constructor', '\0', '\ud800', 1e308, -1, [null], [[]]),
);

test('random bodies are refused on every route', async () => {
  for (const { method, path } of bodyRoutes()) {
    for (const body of fc.sample(awkward, { seed: 1, numRuns: 12 })) {
      // The PUT of an order or a message takes any part of it, so an object with no known field leaves it as it was.
      const unchanged = method === 'put' && /^(orders|feedback)\//.test(path) && (await staff.read(path));
      const response = await sendJson(method, path, JSON.stringify(body));
      expectNoFault(response, [method, path, body]);
      if (response.status < 400) expect([path, response.body]).toEqual([path, unchanged]);
    }
  }
});

test('a sound record with one random field never breaks the server or the catalog', async () => {
  let seed = 0;
  for (const { path } of routesFor('put')) {
    for (const field of Object.keys(await staff.read(path))) {
      for (const value of fc.sample(awkward, { seed: seed++, numRuns: 3 })) {
        expectNoFault(await staff.edit(path, { [field]: value }), [path, field, value]);
      }
    }
  }
  for (const model of staff.catalog.list('models')) expect(modelFaults(model, staff.catalog.index)).toEqual({});
});

test('oversized, malformed and missing bodies are refused on every route', async () => {
  for (const { method, path } of bodyRoutes()) {
    const errorFor = async (text: string) => (await sendJson(method, path, text)).body.error;
    expect([path, await errorFor(JSON.stringify({ name: 'x'.repeat(300_000) }))]).toEqual([path, 'too_large']);
    expect([path, await errorFor('{"name":')]).toEqual([path, 'malformed_json']);
    expect([path, await errorFor('['.repeat(50_000) + ']'.repeat(50_000))]).toEqual([path, 'invalid']);
    await staff.call(method, path).type('form').send('name=x').expect(415);
    await staff.call(method, path).expect(422);
  }
});

test('random queries and ids never break the server', async () => {
  const names = fc.constantFrom(
    'q',
    'page',
    'perPage',
    'sort',
    'order',
    'status',
    'state',
    'kind',
    'glazed',
    'optionId',
    'detach',
  );
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('0', '-1', '1e99', '1000000', 'images', '__proto__', 'a b '.repeat(50), 'x'.repeat(5000)),
  );
  const queries = fc.array(fc.tuple(names, texts), { minLength: 1, maxLength: 2 });
  let seed = 0;
  for (const { method, path } of routesFor('get', 'delete')) {
    for (const pairs of fc.sample(queries, { seed: seed++, numRuns: 10 })) {
      expectNoFault(await staff.call(method, `${path}?${new URLSearchParams(pairs)}`), [method, path, pairs]);
    }
    for (const id of ['%', '%00', '__proto__', 'x'.repeat(5000)])
      expectNoFault(await staff.call(method, `${path.split('/')[0]}/${id}`), [path, id]);
  }
});

test.each(['page=0', 'perPage=1001', 'sort=password', 'order=up', 'q=a&q=b', `q=${'x'.repeat(201)}`])(
  'faulty query %# is named',
  async (query) => {
    for (const list of ['models', 'orders', 'feedback', 'mail']) {
      const { body } = await staff.call('get', `${list}?${query}`).expect(422);
      expect(Object.keys(body.fields)).toEqual([query.split('=')[0]]);
    }
  },
);

test('random and misshapen uploads are refused', async () => {
  const starts = ['', '%PDF-1.4\n', '\xff\xd8\xff', '\x89PNG\r\n\x1a\n', 'GIF89a', 'II*\0'];
  for (const [at, rest] of fc
    .sample(fc.uint8Array({ minLength: 40, maxLength: 400 }), { seed: 1, numRuns: 30 })
    .entries()) {
    const { status, body } = await staff.upload(
      Buffer.concat([Buffer.from(starts[at % starts.length], 'latin1'), rest]),
      'document',
    );
    expect([status, body.error]).toEqual([422, expect.stringMatching(/^upload_/)]);
  }
  const post = () => staff.call('post', 'uploads');
  await post().send({ file: 'x' }).expect(422);
  await post().attach('other', Buffer.from('x'), 'a.png').expect(400);
  await post().type('multipart/form-data').send('x').expect(400);
  await post().type('multipart/form-data; boundary=x').send('--x\r\nbroken').expect(400);
});
