import fc from 'fast-check';
import { Platform } from 'react-native';
import { smallCatalog } from '@doors/domain/testing/shop';
import { httpFetch, responseOf } from '@/testing/http-fetch';
import { FORM, measured } from '@/testing/orders';
import { createPhone, fakeAppTimers, settle } from '@/testing/phone';
import { doorItem } from '@/testing/state';
import { startStandIn } from '../../backend/tests/support/stand-in';

// The queue is the same on both phones, so each preset tries other sequences.
const SEED = Platform.OS === 'ios' ? 1 : 2;

const verona = smallCatalog().models.find((model) => model.id === 'verona');
const DOORS = Array.from({ length: 60 }, (_, n) => doorItem(measured(n)));
const widthOf = (line) => (line.item ?? line).door.choice.widthMm;
const sorted = (widths) => [...widths].sort();

const FATES = [
  'answered',
  'disconnected',
  'reply lost',
  'busy',
  'crashed after storing',
  'login page',
  'stored, no reply',
];

const anyStep = fc.oneof(
  { weight: 4, arbitrary: fc.constant(['order']) },
  { weight: 6, arbitrary: fc.tuple(fc.constant('deliver'), fc.nat(3), fc.constantFrom('answered', ...FATES)) },
  { weight: 2, arbitrary: fc.tuple(fc.constantFrom('retry', 'edit'), fc.nat(3)) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('killDuring'), fc.constantFrom('order', 'retry', 'edit'), fc.nat(25)) },
  {
    weight: 8,
    arbitrary: fc
      .constantFrom('add', 'submit', 'timeout', 'timeout', 'restart', 'reconnect', 'refresh', 'withdraw', 'fillDisk')
      .map((name) => [name]),
  },
);

let server;
beforeAll(async () => {
  // Thousands of failures are caused on purpose, and the app logs each.
  for (const level of ['warn', 'error'] as const) jest.spyOn(console, level).mockImplementation();
  server = await startStandIn();
  fakeAppTimers();
});
afterAll(async () => {
  jest.useRealTimers();
  await server.close();
});

/** A shopper, the real stores and the real server, with every request held until a step decides its fate. */
function world() {
  const phone = createPhone(server.url);
  let held = [];
  phone.network = (path, init) =>
    new Promise((resolve, reject) => {
      if (path.startsWith('/orders')) held.push({ path, init, resolve, reject });
      else reject(new TypeError('The catalog plays no part here'));
    });
  let app = phone.launch();
  let doorsTried = 0;
  const added = [];
  const orderAt = (at) => app.currentShopper().orders[at % app.currentShopper().orders.length]?.id;
  const idOf = (request) => request.init.body && JSON.parse(request.init.body).id;

  const steps = {
    async add() {
      const door = DOORS[doorsTried++];
      if ((await app.addToBasket(door, 1)) === 'added') added.push(widthOf(door));
    },
    submit() {
      // Twice, as an unsteady finger would.
      const { basket } = app.currentShopper();
      void app.placeOrder(FORM, basket);
      void app.placeOrder(FORM, basket);
    },
    order: () => steps.add().then(steps.submit),
    retry: (at) => void app.retryOrder(orderAt(at)),
    edit: (at) => void app.editOrder(orderAt(at)),
    refresh: () => void app.refreshOrders(),
    reconnect: () => app.reconnect(),
    timeout: () => jest.advanceTimersByTime(15_000),
    restart: () => void (app = phone.launch()),
    async killDuring(action, ticks) {
      await steps[action](0);
      for (let tick = 0; tick < ticks; tick++) await null;
      steps.restart();
    },
    withdraw: () =>
      server.catalog.get('models', 'verona')
        ? server.catalog.remove('models', 'verona')
        : server.catalog.put('models', verona),
    fillDisk: () => void (phone.storage.failWrites = !phone.storage.failWrites),

    // A request that timed out, or whose app was killed, can still arrive.
    async deliver(at, fate) {
      const [request] = held.splice(at % held.length, 1);
      if (!request) return;
      if (fate === 'disconnected') return request.reject(new TypeError('Network request failed'));
      if (fate === 'busy') return request.resolve(responseOf(503, ''));
      if (fate === 'login page') return request.resolve(responseOf(200, '<html>Sign in</html>'));
      const reply = await httpFetch(server.url + request.path, request.init);
      if (fate === 'reply lost') return request.reject(new TypeError('Network request failed'));
      if (fate === 'crashed after storing') return request.resolve(responseOf(500, '{"error":"internal"}'));
      if (fate !== 'answered') return;
      // No request lingers for as long as it takes a person to correct an order. The 409 has a test of its own.
      if (reply.status === 422) {
        for (const twin of held.filter((other) => idOf(other) === idOf(request))) twin.resolve(reply);
        held = held.filter((other) => idOf(other) !== idOf(request));
      }
      request.resolve(reply);
    },
  };

  async function run(name, ...args) {
    await steps[name](...args);
    await settle();
  }
  async function calmDown() {
    phone.storage.failWrites = false;
    await run('restart');
    while (held.length > 0) await run('deliver', 0, 'answered');
  }
  function onServer() {
    const { deviceId } = app.currentShopper();
    return deviceId ? server.services.orders.ofDevice(deviceId).map(({ id }) => server.services.orders.find(id)) : [];
  }
  return { run, calmDown, onServer, added, shopper: () => app.currentShopper(), end: phone.kill };
}

test('after any 500 runs of bad luck, each order is on the server once, or visibly failed with its lines', async () => {
  const seen = { accepted: 0, unanswered: 0, refused: 0 };
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 4, maxLength: 24, size: 'max' }), async (steps) => {
    server.catalog.put('models', verona);
    const { run, calmDown, onServer, added, shopper, end } = world();
    for (const step of steps) {
      await run(...step);
      const { basket, orders } = shopper();
      const onPhone = new Set([...basket, ...orders.flatMap((order) => order.lines)].map(widthOf));
      expect(sorted(onPhone)).toEqual(sorted(added));
    }

    await calmDown();
    for (const order of shopper().orders) {
      expect(Object.keys(seen)).toContain(order.stage);
      seen[order.stage] += 1;
      if (order.stage !== 'accepted') continue;
      const copies = onServer().filter(({ id }) => id === order.id);
      expect(copies.map((copy) => [copy.number, copy.lines.map(widthOf)])).toEqual([
        [order.tracked.number, order.lines.map(widthOf)],
      ]);
    }

    // A shopper who then follows every prompt gets each door exactly once.
    server.catalog.put('models', verona);
    for (const { id } of shopper().orders) {
      const at = shopper().orders.findIndex((order) => order.id === id);
      await run('retry', at);
      await run('edit', at);
      if (shopper().correcting === id) await run('submit').then(calmDown);
    }
    await run('submit');
    await calmDown();
    expect(sorted(onServer().flatMap((order) => order.lines.map(widthOf)))).toEqual(sorted(added));
    expect(shopper()).toMatchObject({ basket: [], lockedTo: null, correcting: null });
    expect(sorted(shopper().orders.map((order) => order.tracked?.number))).toEqual(
      sorted(onServer().map((order) => order.number)),
    );
    end();
    jest.clearAllTimers();
  });
  // Each preset takes runs of its own.
  await fc.assert(property, { seed: SEED + Platform.OS.length, numRuns: 500 });
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(15);
}, 600_000);
