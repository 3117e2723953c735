import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FORM, measured } from '@/testing/orders';
import { settle } from '@/testing/phone';
import { eventually, withShopAndPhone } from '@/testing/shop-and-phone';
import { doorItem } from '@/testing/state';

const scene = withShopAndPhone();
const ROW = 'doors.state.0';
const health = (app) => app.useShopperStore.getState().health;
const setAside = () => [...scene.phone.storage.rows].filter(([key]) => key.includes('damaged')).map(([, text]) => text);

async function reopened() {
  const app = scene.phone.launch();
  await app.loadShopper();
  return app;
}

/** What version 1.0.0 stored. It must never be edited: every later release has to open it whole. */
const RELEASE_1 = readFileSync(path.join(__dirname, '../testing/stored-by-1.0.0.json'), 'utf8');

test('what the first release stored opens whole, and its queue is sent', async () => {
  const { phone, server } = scene;
  phone.storage.rows.set(ROW, RELEASE_1);
  const bodies = new Set();
  const working = phone.network;
  phone.network = (route, init) => (route === '/orders' && bodies.add(init.body), working(route, init));
  server.setMode({ offline: true });
  const app = await reopened();
  const stored = JSON.parse(RELEASE_1.replace('"taken"', '"accepted"'));
  expect(health(app)).toBe('sound');
  expect(app.currentShopper()).toMatchObject({ ...stored, version: 2, correcting: stored.correcting[0] });

  server.setMode();
  await eventually(() => {
    app.reconnect();
    expect([server.orders().length, server.feedback().length]).toEqual([1, 1]);
  });
  const queued = stored.orders.find((order) => order.stage === 'sending');
  await eventually(() => expect(app.currentShopper().orders[1]).toMatchObject({ id: queued.id, stage: 'accepted' }));
  expect((await reopened()).currentShopper().orders).toEqual(app.currentShopper().orders);
  expect([server.orders().map(({ id }) => id), [...bodies]]).toEqual([[queued.id], [queued.body]]);
});

test('what release 1.1.0 stored opens whole, and its queue is sent', async () => {
  const text = readFileSync(path.join(__dirname, '../testing/stored-by-1.1.0.json'), 'utf8');
  const { phone, server } = scene;
  phone.storage.rows.set(ROW, text);
  server.setMode({ offline: true });
  const app = await reopened();
  expect(health(app)).toBe('sound');
  expect(app.currentShopper()).toMatchObject(JSON.parse(text));

  server.setMode();
  await eventually(() => {
    app.reconnect();
    expect(server.orders()).toMatchObject([{ cityName: 'Tver', total: 24_000 }]);
    expect(server.feedback()).toMatchObject([{ attachment: { room: 'Hall' } }]);
  });
});

test('two orders that the first release was correcting in one basket are parted, and its bad phone still shows', async () => {
  const stored = JSON.parse(RELEASE_1);
  const [last, earlier] = stored.orders;
  Object.assign(earlier, { stage: 'refused', form: { ...earlier.form, phone: '+78916123456' } });
  stored.basket.push(...earlier.lines);
  stored.correcting.unshift(earlier.id);
  scene.phone.storage.rows.set(ROW, JSON.stringify(stored));
  const shopper = (await reopened()).currentShopper();
  expect(shopper).toMatchObject({ correcting: last.id, basket: stored.basket.slice(0, 2), damaged: [] });
  expect(shopper.orders[1]).toMatchObject(earlier);
});

test('a damaged picture field costs only that layer, and its order is still sent', async () => {
  const stored = JSON.parse(RELEASE_1);
  const { look } = stored.orders[1].lines[0].item.door;
  look.panes = 'x';
  scene.phone.storage.rows.set(ROW, JSON.stringify(stored));
  const { orders, damaged } = (await reopened()).currentShopper();
  expect([orders.length, damaged]).toEqual([4, ['pictures']]);
  expect(orders[1].lines[0].item.door.look).toMatchObject({ ...look, panes: [] });
  await eventually(() => expect(scene.server.orders()).toMatchObject([{ id: orders[1].id }]));
});

test('a tap before the stored state has loaded wipes nothing', async () => {
  const first = await reopened();
  await first.saveDesign(doorItem(), 'Hall');
  await first.addToBasket(doorItem(), 1);

  const app = scene.phone.launch();
  expect(health(app)).toBe('loading');
  await Promise.all([app.addToBasket(doorItem({ colorId: 'oak' }), 1), app.setPreference('theme', 'dark')]);
  const { designs, basket, theme } = (await reopened()).currentShopper();
  expect([designs.length, basket.length, theme]).toEqual([1, 2, 'dark']);
});

test('quick taps all count', async () => {
  const app = await reopened();
  await app.addToBasket(doorItem(), 1);
  const [{ id }] = app.currentShopper().basket;
  await Promise.all([1, 1, 1, -1].map((step) => app.stepQuantity(id, step)));
  expect((await reopened()).currentShopper().basket[0].quantity).toBe(3);
});

test('a change that cannot be stored is reported and not shown', async () => {
  const app = await reopened();
  const before = app.currentShopper();
  scene.phone.storage.failWrites = true;
  expect(await app.saveDesign(doorItem(), 'Hall')).toBeNull();
  expect(await app.addToBasket(doorItem(), 1)).toBe('not_stored');
  expect(await app.setPreference('theme', 'dark')).toBe(false);
  expect(app.currentShopper()).toBe(before);
});

test('a preference that could not be read back is refused', async () => {
  const app = await reopened();
  expect(await app.setPreference('opening', { widthMm: 88.5 })).toBe(false);
  expect(await app.setPreference('draft', { city: 'other', fulfilment: null })).toBe(true);
  expect(health(await reopened())).toBe('sound');
});

test('state that cannot be read is not taken for empty', async () => {
  await (await reopened()).saveDesign(doorItem(), 'Hall');
  scene.phone.storage.failReads = true;
  const app = await reopened();
  expect([health(app), await app.addToBasket(doorItem(), 1)]).toEqual(['unreadable', 'not_stored']);

  scene.phone.storage.failReads = false;
  expect(await app.addToBasket(doorItem(), 1)).toBe('added');
  expect(app.currentShopper().designs).toMatchObject([{ name: 'Hall' }]);
});

test('one damaged entry costs only itself, and the original is set aside once', async () => {
  const stored = JSON.parse(RELEASE_1);
  const damaged = JSON.stringify({ ...stored, designs: [{ id: 7 }, ...stored.designs], theme: 'sepia' });
  scene.phone.storage.rows.set(ROW, damaged);
  scene.server.setMode({ offline: true });
  const app = await reopened();
  expect(health(app)).toBe('damaged');
  expect(app.currentShopper()).toMatchObject({ designs: stored.designs, basket: stored.basket, theme: null });
  expect(health(await reopened())).toBe('sound');
  expect(setAside()).toEqual([damaged]);
});

test.each([RELEASE_1.slice(0, 900), 'null', '[]'])(
  'unreadable text %# is set aside before a fresh start',
  async (text) => {
    scene.phone.storage.rows.set(ROW, text);
    scene.phone.storage.failWrites = true;
    const app = await reopened();
    expect(scene.phone.storage.rows.get(ROW)).toBe(text);
    scene.phone.storage.failWrites = false;
    expect(await app.addToBasket(doorItem(), 1)).toBe('added');
    expect(setAside()).toEqual([text]);
    expect((await reopened()).currentShopper().damaged).toEqual(['everything']);
  },
);

test('what a newer app stored is left as it is', async () => {
  const newer = JSON.stringify({ version: 3, wishlist: ['neva'] });
  scene.phone.storage.rows.set(ROW, newer);
  const app = await reopened();
  expect([health(app), await app.addToBasket(doorItem(), 1)]).toEqual(['newer', 'not_stored']);
  expect([...scene.phone.storage.rows]).toEqual([[ROW, newer]]);
});

test('a history of over 2 MB, with emoji across the row ends, reopens, and so does a shorter one after it', async () => {
  const app = await reopened();
  await app.addToBasket(doorItem(measured(1)), 1);
  await app.placeOrder({ ...FORM, comment: '🚪'.repeat(2000) }, app.currentShopper().basket);
  const [order] = app.currentShopper().orders;
  const orders = Array.from({ length: 400 }, (_, n) => ({ ...order, id: `order-${n}` }));
  await app.updateShopper((shopper) => ({ ...shopper, orders }));
  expect(Buffer.byteLength([...scene.phone.storage.rows.values()].join(''))).toBeGreaterThan(3_000_000);

  const later = await reopened();
  expect(later.currentShopper().orders).toEqual(orders);
  await later.updateShopper((shopper) => ({ ...shopper, orders: [order] }));
  await settle();
  expect((await reopened()).currentShopper().orders).toEqual([order]);
});

test('the custom-size surcharge survives saving, a restart and checkout', async () => {
  await (await reopened()).saveDesign(doorItem(measured(400)), ' Wide   hall ');
  const app = await reopened();
  const [design] = app.currentShopper().designs;
  expect(design).toMatchObject({ name: 'Wide hall', isCustomSize: true, widthMm: 900, unitPrice: 59_184 });
  await app.addToBasket(design.item, 1);
  await app.placeOrder(FORM, app.currentShopper().basket);
  expect(scene.server.orders()).toMatchObject([{ total: 59_184, shownTotal: 59_184 }]);
});
