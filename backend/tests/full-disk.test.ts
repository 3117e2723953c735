import { anOrder } from '../../domain/testing/shop';
import { inFolder, serverProcess, smallShopFolder } from './support/bundled-server';
import { aMessage, get, post } from './support/requests';
import { standIn } from './support/teardown';

const deviceId = crypto.randomUUID();
const bigOrder = () => anOrder({ deviceId, comment: 'я'.repeat(2000) });
const storedIds = async (server) =>
  (await get(server, `/orders?deviceId=${deviceId}`)).body.orders.map(({ id }) => id).sort();

/** Sends orders, eight at a time, until all eight fail. */
async function fillUp(server) {
  const taken = [];
  for (let round = 0; round < 100; round++) {
    const orders = Array.from({ length: 8 }, bigOrder);
    const replies = await Promise.all(orders.map((order) => post(server, '/orders', order)));
    const failed = replies.filter((reply) => reply.status !== 201);
    for (const { status, body } of failed) expect([status, body]).toEqual([507, { error: 'storage_full', fields: {} }]);
    taken.push(...orders.filter((_, at) => replies[at].status === 201));
    if (failed.length === orders.length) return { taken, ids: taken.map(({ id }) => id).sort(), refused: orders[0] };
  }
  throw new Error('The disk never filled up.');
}

test('a full database acknowledges only what it holds, keeps serving, and recovers when there is room', async () => {
  const shop = await standIn();
  const { sqlite } = shop.services.db;
  sqlite.pragma(`max_page_count = ${Number(sqlite.pragma('page_count', { simple: true })) + 30}`);
  const { taken, ids, refused } = await fillUp(shop);

  expect(await storedIds(shop)).toEqual(ids);
  expect(shop.services.mail.unsent()).toBe(ids.length);
  expect((await post(shop, '/orders', taken[0])).status).toBe(200);
  sqlite.pragma('max_page_count = 1');
  expect((await post(shop, '/feedback', aMessage({ message: '🚪'.repeat(2000) }))).status).toBe(507);

  const before = (await get(shop, '/catalog')).body;
  expect(() => shop.catalog.put('models', { ...before.models[0], description: 'я'.repeat(5000) })).toThrow('full');
  expect(shop.catalog.reply()).toEqual(before);

  sqlite.pragma('max_page_count = 100000');
  expect((await post(shop, '/orders', refused)).status).toBe(201);
});

(process.platform === 'win32' ? test.skip : test)(
  'so does a server whose files the system will not let grow',
  async () => {
    const DATA_DIR = await smallShopFolder();
    const limited = await serverProcess({ DATA_DIR }, ['sh', '-c', 'ulimit -f 1024 && exec "$@"', 'sh']);
    const { ids, refused } = await fillUp(limited);
    expect(ids.length).toBeGreaterThan(0);
    expect((await get(limited, '/catalog')).status).toBe(200);
    await limited.stop('SIGKILL');

    const server = await serverProcess({ DATA_DIR });
    expect(await storedIds(server)).toEqual(ids);
    expect((await post(server, '/orders', refused)).status).toBe(201);
    await server.stop();
    expect(await inFolder(DATA_DIR, ({ mail }) => mail.unsent())).toBe(ids.length + 1);
  },
);
