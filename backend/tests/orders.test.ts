import { orderReceiptSchema, trackingReplySchema } from '@doors/domain';
import { anOrder, doorLine, plainDoor } from '../../domain/testing/shop';
import { newOrderNumber } from '../src/services/order-number';
import { get, post } from './support/requests';
import { standIn } from './support/teardown';

test('prices every line from the catalog, and keeps the total that the shopper saw', async () => {
  const shop = await standIn();
  const custom = plainDoor({ modelId: 'verona', glassId: 'iris', widthMm: 900, heightMm: 2100, isCustomSize: true });
  const lines = [
    doorLine({ designSnapshot: plainDoor({ colorId: 'oak' }), quantity: 2, unitPrice: 1 }),
    doorLine({ designSnapshot: custom, unitPrice: 1 }),
    doorLine({ type: 'product', designSnapshot: null, productId: 'lever', quantity: 3, unitPrice: 1 }),
  ];
  const order = anOrder({ lines, total: 6, phone: '8 (900) 000-00-01', customerName: '  Анна  ' });
  const { status, body } = await post(shop, '/orders', order);

  const total = 2 * 13_500 + (48_903 + 9500 + 9781) + 3 * 2900;
  expect(status).toBe(201);
  expect(body).toEqual({ id: order.id, number: expect.stringMatching(/^\d{6}-\d{4}$/), status: 'submitted', total });
  expect(orderReceiptSchema.parse(body)).toEqual(body);
  expect(shop.orders()).toMatchObject([{ total, shownTotal: 6, phone: '+79000000001', customerName: 'Анна' }]);
});

test('simultaneous repeats make one order, one number and one e-mail', async () => {
  const shop = await standIn();
  const order = anOrder();
  const replies = await Promise.all(Array.from({ length: 20 }, () => post(shop, '/orders', order)));

  expect(replies.map((reply) => reply.status).sort()).toEqual([...Array(19).fill(200), 201]);
  expect(new Set(replies.map((reply) => reply.body.number)).size).toBe(1);
  expect(shop.orders()).toHaveLength(1);
  expect(shop.services.mail.unsent()).toBe(1);
});

test('a repeat gets the first answer after its model is gone, however its keys and id are written', async () => {
  const shop = await standIn();
  const order = anOrder();
  const first = await post(shop, '/orders', order);
  shop.catalog.remove('models', 'neva');
  const rewritten = { ...Object.fromEntries(Object.entries(order).reverse()), id: order.id.toUpperCase() };

  expect(await post(shop, '/orders', rewritten)).toMatchObject({ status: 200, body: first.body });
  expect(shop.orders()[0].lines[0]).toMatchObject({ name: 'Neva 1', unitPrice: 12_000 });
});

test.each([{ comment: 'Changed' }, { deviceId: crypto.randomUUID() }])(
  'a stored id with %o is a conflict that reveals nothing',
  async (change) => {
    const shop = await standIn();
    const order = anOrder();
    await post(shop, '/orders', order);
    const { status, body } = await post(shop, '/orders', { ...order, ...change });
    expect([status, body]).toEqual([409, { error: 'conflict', fields: {} }]);
    expect(shop.orders()).toMatchObject([{ comment: '' }]);
  },
);

test.each([
  [
    { phone: '123', customerName: 'A' },
    { phone: 'phone_invalid', customerName: 'name_length' },
  ],
  [{ city: 'other' }, { fulfilment: 'delivery_city' }],
  [{ address: ' ' }, { address: 'address_required' }],
  [{ lines: [] }, { lines: 'required' }],
  [{ lines: Array(101).fill(doorLine()) }, { lines: 'too_many_lines' }],
  [{ lines: [doorLine({ quantity: 51 })] }, { 'lines.0.quantity': 'quantity_range' }],
  [{ lines: [doorLine(), doorLine({ designSnapshot: plainDoor({ modelId: 'x' }) })] }, { 'lines.1': 'model_removed' }],
])('a faulty order (case %#) names its fields, and its id stays free for the corrected one', async (fault, fields) => {
  const shop = await standIn();
  const order = anOrder();
  const { status, body } = await post(shop, '/orders', { ...order, ...fault });
  expect([status, body]).toEqual([422, { error: 'invalid', fields }]);
  expect((await post(shop, '/orders', order)).status).toBe(201);
});

test('an order whose e-mail cannot be queued is not stored, and does not take those committed with it along', async () => {
  const { services, orders } = await standIn();
  const [before, doomed, after] = [anOrder(), anOrder(), anOrder()];
  services.db.sqlite.exec(
    `CREATE TRIGGER fail BEFORE INSERT ON mail WHEN NEW.record_id = '${doomed.id}' BEGIN SELECT RAISE(ABORT, 'no'); END`,
  );
  const outcomes = await Promise.allSettled([before, doomed, after].map(services.orders.place));

  expect(outcomes).toMatchObject([{ value: { isNew: true } }, { status: 'rejected' }, { value: { isNew: true } }]);
  expect(orders().map((order) => order.id)).toEqual([before.id, after.id]);
  expect(services.mail.unsent()).toBe(2);
});

test('a device lists its own orders, newest first, with no contact details', async () => {
  const shop = await standIn();
  const deviceId = crypto.randomUUID();
  const own = [anOrder({ deviceId }), anOrder({ deviceId })];
  for (const order of [...own, anOrder()]) await post(shop, '/orders', order);
  const { body, headers } = await get(shop, `/orders?deviceId=${deviceId.toUpperCase()}`);

  expect(trackingReplySchema.parse(body)).toEqual(body);
  expect(body.orders.map((order) => order.id)).toEqual([own[1].id, own[0].id]);
  expect(body.orders[0].history).toEqual([{ status: 'submitted', at: body.orders[0].createdAt }]);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(await get(shop, '/orders')).toMatchObject({ status: 422, body: { fields: { deviceId: 'required' } } });
});

test('a number has the Moscow date, and grows by a digit on each clash', () => {
  const lateEvening = new Date('2027-01-05T21:30:00Z');
  expect(newOrderNumber(lateEvening, () => false)).toMatch(/^270106-\d{4}$/);
  expect(newOrderNumber(lateEvening, (number) => number.length < 13)).toMatch(/^270106-\d{6}$/);
});

test('the log holds no device id and nothing that a shopper typed', async () => {
  const shop = await standIn();
  const order = anOrder({ comment: 'x'.repeat(2001) });
  await post(shop, '/orders', order);
  await post(shop, '/orders', Buffer.from(JSON.stringify(order).slice(0, -1)));
  await get(shop, `/orders?deviceId=${order.deviceId}x`);
  await get(shop, `/orders/${order.deviceId}`);

  expect(shop.logged.map((line) => line.replace(/^\S+ /, ''))).toEqual([
    'POST /orders 422',
    'POST /orders 400',
    'GET /orders 422',
    'GET /orders/:id 404',
  ]);
});
