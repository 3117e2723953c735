import { httpFetch, responseOf } from '@/testing/http-fetch';
import { FORM, measured } from '@/testing/orders';
import { settle } from '@/testing/phone';
import { eventually, withShopAndPhone } from '@/testing/shop-and-phone';
import { doorItem } from '@/testing/state';

const scene = withShopAndPhone();
const MESSAGE = { topic: 'question', name: 'Anna', contact: '+79000000001', message: 'Do you fit doors too?' };

const stages = (app) => app.currentShopper().orders.map((order) => order.stage);
const posts = () => scene.phone.requests.filter((path) => path === '/orders').length;

async function order(app, door = {}) {
  await app.addToBasket(doorItem(door), 2);
  return app.placeOrder(FORM, app.currentShopper().basket);
}

/** The server gets each request, and the phone never hears back. */
function swallowReplies() {
  const { phone, server } = scene;
  const working = phone.network;
  phone.network = (path, init) => httpFetch(server.url + path, init).then(() => new Promise(() => undefined));
  return () => (phone.network = working);
}

test('an order is stored, with the basket locked, before anything is sent', async () => {
  const { phone } = scene;
  let storedAtSend;
  phone.network = (path) => {
    if (path === '/orders') storedAtSend = JSON.parse(phone.storage.rows.get('doors.state.0'));
    return new Promise(() => undefined);
  };
  const app = phone.launch();
  void order(app);
  await settle();
  expect(storedAtSend).toMatchObject({ orders: [{ stage: 'sending' }], basket: [{ quantity: 2 }] });
  expect(await app.addToBasket(doorItem({ colorId: 'oak' }), 1)).toBe('locked');
});

test('an order that cannot be stored is not sent', async () => {
  const app = scene.phone.launch();
  await app.addToBasket(doorItem(), 1);
  scene.phone.storage.failWrites = true;
  expect(await app.placeOrder(FORM, app.currentShopper().basket)).toEqual({ outcome: 'not_stored' });
  expect(app.currentShopper()).toMatchObject({ orders: [], basket: [{ quantity: 1 }], lockedTo: null });
  expect(posts()).toBe(0);
});

test('a basket that changed behind the form is not sent', async () => {
  const app = scene.phone.launch();
  await app.addToBasket(doorItem(), 1);
  const shown = app.currentShopper().basket;
  await app.stepQuantity(shown[0].id, 1);
  expect(await app.placeOrder(FORM, shown)).toEqual({ outcome: 'basket_changed' });
});

test('killed mid-send: one order after the relaunch, with the same id', async () => {
  const { phone, server } = scene;
  const mend = swallowReplies();
  void order(phone.launch());
  await eventually(() => expect(server.orders()).toHaveLength(1));
  mend();

  const app = phone.launch();
  await eventually(() => expect(stages(app)).toEqual(['accepted']));
  const [{ id, number }, ...others] = server.orders();
  expect(others).toEqual([]);
  expect(app.currentShopper()).toMatchObject({ basket: [], orders: [{ id, tracked: { number, total: 24_000 } }] });
});

test('the price check and the order together wait 15 s for a server that hangs', async () => {
  scene.phone.network = () => new Promise(() => {});
  const app = scene.phone.launch();
  await app.addToBasket(doorItem(), 1);
  const { basket } = app.currentShopper();
  const checked = jest.fn();
  void require('./prices').pricesStillHold(basket).then(checked);
  await jest.advanceTimersByTimeAsync(2499);
  expect(checked).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(checked).toHaveBeenCalledWith(true);

  void app.placeOrder(FORM, basket, { waitedMs: 2500 });
  await eventually(() => expect(posts()).toBe(1));
  await jest.advanceTimersByTimeAsync(12_500);
  await eventually(() => expect(stages(app)).toEqual(['unanswered']));
});

test('after 15 s an order fails, and a refresh finds that the server took it', async () => {
  const mend = swallowReplies();
  const app = scene.phone.launch();
  void order(app);
  await eventually(() => expect(scene.server.orders()).toHaveLength(1));
  await jest.advanceTimersByTimeAsync(14_999);
  expect(stages(app)).toEqual(['sending']);
  await jest.advanceTimersByTimeAsync(1);
  await eventually(() => expect(stages(app)).toEqual(['unanswered']));
  expect(await app.editOrder(app.currentShopper().orders[0].id)).toBe('not_refused');

  mend();
  await app.refreshOrders();
  expect(stages(app)).toEqual(['accepted']);
  expect(posts()).toBe(1);
});

test('reloads do not grow the queue, and each sends the same bytes', async () => {
  const { phone } = scene;
  const bodies = [];
  phone.network = async (path, init) => (path === '/orders' && bodies.push(init.body), responseOf(503, ''));
  let app = phone.launch();
  await order(app);
  for (let reloads = 0; reloads < 5; reloads++) {
    app = phone.launch();
    await settle();
  }
  expect(stages(app)).toEqual(['sending']);
  expect(bodies).toEqual(Array(6).fill(bodies[0]));
});

test('a refused order does not block those behind it, and its correction keeps its id', async () => {
  const { phone, server } = scene;
  server.setMode({ offline: true });
  const app = phone.launch();
  const { id } = await order(app, { modelId: 'line' });
  await order(app);
  server.catalog.remove('models', 'line');
  server.setMode();
  app.reconnect();
  await eventually(() => expect(stages(app)).toEqual(['accepted', 'refused']));
  expect(app.currentShopper().orders[1].faults).toEqual({ 'lines.0': 'model_removed' });

  await app.editOrder(id);
  await app.editOrder(id);
  const { basket, draft } = app.currentShopper();
  expect([basket.length, draft]).toEqual([1, FORM]);
  await app.removeLine(basket[0].id);
  expect(await order(app, measured(1))).toEqual({ outcome: 'placed', id });
  expect(stages(app)).toEqual(['accepted', 'accepted']);
  expect(server.orders().map((one) => one.lines[0].name)).toEqual(['Neva 1', 'Верона Ёлка']);
});

/** Two orders for two addresses, both refused after their forms had closed. */
async function twoRefused() {
  const app = scene.phone.launch();
  scene.server.setMode({ offline: true });
  const home = await order(app);
  await app.addToBasket(doorItem({ modelId: 'line' }), 1);
  const office = await app.placeOrder({ ...FORM, address: '2 Office Row' }, app.currentShopper().basket);
  scene.server.setMode({ refuse: true });
  app.reconnect();
  await eventually(() => expect(stages(app)).toEqual(['refused', 'refused']));
  scene.server.setMode();
  return { app, home: home.id, office: office.id };
}

test('two refused orders that are both edited keep their own lines, changes and addresses', async () => {
  const { app, home, office } = await twoRefused();
  await app.editOrder(home);
  await app.setQuantity(app.currentShopper().basket[0].id, 5);
  for (const id of [office, home]) {
    await app.editOrder(id);
    await app.placeOrder(app.currentShopper().draft, app.currentShopper().basket);
  }
  expect(scene.server.orders()).toMatchObject([
    { id: office, address: '2 Office Row', lines: [{ name: 'Line 5', quantity: 1 }] },
    { id: home, address: '1 Sample Street', lines: [{ name: 'Neva 1', quantity: 5 }] },
  ]);
});

test('an edited order whose lines were all removed gets them back, and can be put aside for later', async () => {
  const { app, home } = await twoRefused();
  const names = () => app.currentShopper().basket.map((line) => line.item.name);
  await app.editOrder(home);
  await app.removeLine(app.currentShopper().basket[0].id);
  await app.addToBasket(doorItem(measured(1)), 1);
  await app.editOrder(home);
  expect(names()).toEqual(['Neva 1', 'Верона Ёлка']);

  await app.stopEditingOrder();
  expect(names()).toEqual(['Верона Ёлка']);
  await app.placeOrder(FORM, app.currentShopper().basket);
  expect(stages(app)).toEqual(['accepted', 'refused', 'refused']);
});

test('an order waits behind a Wi-Fi login page, and is sent once past it', async () => {
  const { phone, server } = scene;
  const working = phone.network;
  phone.network = async () => responseOf(200, '<html>Sign in</html>');
  const app = phone.launch();
  await order(app);
  expect(stages(app)).toEqual(['sending']);
  phone.network = working;
  jest.advanceTimersByTime(2_000);
  await eventually(() => expect(stages(app)).toEqual(['accepted']));
  expect(server.orders()).toHaveLength(1);
});

test('when a price rises on the way, the lines come to the new total and the old one is kept', async () => {
  const { catalog } = scene.server;
  catalog.put('models', { ...catalog.get('models', 'neva'), basePrice: 13_000 });
  const app = scene.phone.launch();
  await order(app);
  const repriced = { shownTotal: 24_000, tracked: { total: 26_000 }, lines: [{ item: { unitPrice: 13_000 } }] };
  await eventually(() => {
    jest.advanceTimersByTime(10);
    expect(app.currentShopper().orders).toMatchObject([repriced]);
  });
});

test('one status that cannot be read is logged, and the others are used', async () => {
  const app = scene.phone.launch();
  await order(app);
  await order(app);
  const [bad, good] = app.currentShopper().orders.map((one) => one.tracked);
  const orders = [
    { ...bad, status: 'on_hold' },
    { ...good, status: 'confirmed' },
  ];
  scene.phone.network = async () => responseOf(200, JSON.stringify({ orders }));
  const warn = jest.spyOn(app.logger, 'warn').mockImplementation();
  expect(await app.refreshOrders()).toBe(true);
  expect(app.currentShopper().orders).toMatchObject([
    { unlisted: false, tracked: { status: 'submitted' } },
    { tracked: { status: 'confirmed' } },
  ]);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('order status'), '{"status":"invalid"}');
});

test('a 409 takes the status from the server, and never offers an edit', async () => {
  const { phone, server } = scene;
  const app = phone.launch();
  server.setMode({ refuse: true });
  expect(await order(app)).toEqual({ outcome: 'refused', fields: { phone: 'phone_invalid' } });
  const [{ id, body }] = app.currentShopper().orders;
  server.setMode();
  await httpFetch(`${server.url}/orders`, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });

  await app.placeOrder({ ...FORM, phone: '+79000000002' }, app.currentShopper().basket);
  const tracked = { number: server.orders()[0].number };
  await eventually(() => expect(app.currentShopper().orders).toMatchObject([{ id, conflicted: true, tracked }]));
  expect(await app.editOrder(id)).toBe('not_refused');
});

test.each([
  ['the refused version', true],
  ['the correction', false],
])('with the reply to a correction lost, a refresh learns that the server holds %s', async (_, conflicted) => {
  const { phone, server } = scene;
  const app = phone.launch();
  server.setMode({ refuse: true });
  await order(app);
  const [{ body }] = app.currentShopper().orders;
  server.setMode();
  const headers = { 'Content-Type': 'application/json' };
  if (conflicted) await httpFetch(`${server.url}/orders`, { method: 'POST', headers, body });

  const working = phone.network;
  phone.network = (path, init) => working(path, init).then(() => responseOf(500, ''));
  await app.placeOrder({ ...FORM, phone: '+79000000002' }, app.currentShopper().basket);
  expect(stages(app)).toEqual(['unanswered']);

  phone.network = working;
  await app.refreshOrders();
  expect(server.orders()).toHaveLength(1);
  const tracked = { number: server.orders()[0].number };
  expect(app.currentShopper().orders).toMatchObject([{ stage: 'accepted', conflicted, tracked }]);
});

test('the server returns with no connectivity event, and the timer finds it', async () => {
  const app = scene.phone.launch();
  scene.server.setMode({ offline: true });
  await order(app);
  expect(app.currentShopper()).toMatchObject({ basket: [], orders: [{ stage: 'sending' }] });
  scene.server.setMode();
  jest.advanceTimersByTime(2_000);
  await eventually(() => expect(stages(app)).toEqual(['accepted']));
});

test('the timer honours Retry-After, and coming to the foreground tries at once', async () => {
  const app = scene.phone.launch();
  scene.phone.network = async (path) =>
    path === '/orders' ? responseOf(429, '', { 'retry-after': '120' }) : new Promise(() => undefined);
  await order(app);
  await jest.advanceTimersByTimeAsync(119_000);
  expect(posts()).toBe(1);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(posts()).toBe(2);
  app.toForeground();
  await eventually(() => expect(posts()).toBe(3));
});

test('an order that the server no longer lists stays, is marked, and is not sent again', async () => {
  const { phone, server } = scene;
  let app = phone.launch();
  await order(app);
  server.services.db.sqlite.exec('DELETE FROM orders');
  await app.refreshOrders();
  app = phone.launch();
  await settle();
  expect(app.currentShopper().orders).toMatchObject([{ stage: 'accepted', unlisted: true, lines: [{ quantity: 2 }] }]);
  expect(posts()).toBe(1);
});

test('an order accepted while a refresh is under way is not marked as missing', async () => {
  const { phone } = scene;
  const app = phone.launch();
  await order(app);
  const working = phone.network;
  phone.network = async (path, init) => {
    const reply = await working(path, init);
    if (path.startsWith('/orders?')) await order(app, { colorId: 'oak' });
    return reply;
  };
  await app.refreshOrders();
  expect(app.currentShopper().orders.map((one) => one.unlisted)).toEqual([false, false]);
});

test('feedback waits through a lost reply and a restart, and arrives once', async () => {
  const { phone, server } = scene;
  server.setMode({ dropReply: true });
  expect(await phone.launch().sendFeedback(MESSAGE, null)).toEqual({ outcome: 'queued' });
  server.setMode();
  const app = phone.launch();
  await app.loadShopper();
  await eventually(() => expect(app.currentShopper().messages).toEqual([]));
  expect(server.feedback()).toMatchObject([MESSAGE]);
  expect(await app.sendFeedback(MESSAGE, null)).toEqual({ outcome: 'sent' });
});

test('refused feedback goes back to its form, or keeps its text if the form has closed', async () => {
  const { phone, server } = scene;
  const app = phone.launch();
  const refuse = { fields: { contact: 'contact_invalid' } };
  server.setMode({ refuse });
  expect(await app.sendFeedback(MESSAGE, null)).toEqual({ outcome: 'refused', ...refuse });
  expect(app.currentShopper().messages).toEqual([]);

  server.setMode({ offline: true });
  await app.sendFeedback(MESSAGE, null);
  server.setMode({ refuse });
  app.reconnect();
  await eventually(() =>
    expect(app.currentShopper().messages).toMatchObject([{ refused: true, text: MESSAGE.message }]),
  );
});
