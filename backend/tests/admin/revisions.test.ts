import { orderTotal, trackedOrderSchema, wantedLineOf } from '@doors/domain';
import fc from 'fast-check';
import { priceDraft } from '../../../admin/src/revision/draft';
import { SEEDED } from '../../../domain/testing/arbitraries';
import { anOrder, doorLine, fittedCatalog, plainDoor } from '../../../domain/testing/shop';
import { staffForEachTest } from './staff';

const store = {
  id: 'nevsky',
  name: 'Nevsky',
  city: 'St. Petersburg',
  lat: 60,
  lon: 30,
  hours: '10–20',
  phone: '+78120000000',
};
const staff = staffForEachTest({ lists: { ...fittedCatalog(), stores: [store] } });

async function place(more = {}) {
  const sent = anOrder(more);
  await staff.shopper().post('/orders').send(sent).expect(201);
  const path = `orders/${sent.id}`;
  const current = async (body: object) => ({ updatedAt: (await staff.read(path)).updatedAt, ...body });
  return {
    sent,
    read: () => staff.read(path),
    revise: async (body: object) => staff.call('post', `${path}/revisions`).send(await current(body)),
    update: async (body: object) => staff.call('put', path).send(await current(body)),
    tracked: async () => (await staff.shopper().get('/orders').query({ deviceId: sent.deviceId })).body.orders[0],
  };
}

const change = (list, id: string, fields: object) =>
  staff.catalog.put(list, { ...staff.catalog.get(list, id), ...fields });

describe('a revision', () => {
  test('keeps what it leaves out, reaches the shopper, and leaves every version readable', async () => {
    const order = await place();
    expect(await order.tracked()).not.toHaveProperty('revision');
    const lines = [{ ...order.sent.lines[0], designSnapshot: plainDoor({ widthMm: 700 }), quantity: 2 }];
    const adjustments = [{ label: 'Delivery', amount: 1500 }];
    const first = await order.revise({ lines, adjustments, readyOn: '2027-02-04' });
    expect([first.status, first.body.total]).toEqual([201, 25_500]);
    const { body } = await order.revise({ message: ' As agreed ' });

    const { total, revision } = await order.tracked();
    expect(total).toBe(25_500);
    expect(revision).toEqual({
      at: body.updatedAt,
      lines: body.lines,
      adjustments,
      readyOn: '2027-02-04',
      message: 'As agreed',
    });
    expect(body.revisions).toMatchObject([{ message: '', total }, { message: 'As agreed' }]);
    expect(body.original).toMatchObject({
      total: 12_000,
      lines: [{ quantity: 1, door: { choice: { widthMm: 800 } } }],
    });
    await staff.shopper().post('/orders').send(order.sent).expect(200);

    const cleared = await order.revise({ readyOn: null, adjustments: [{ label: 'Gift', amount: -99_000 }] });
    expect(cleared.body).toMatchObject({ readyOn: null, total: 0 });
  });

  test.each([
    ['repriced', () => change('models', 'neva', { basePrice: 20_000 })],
    ['hidden', () => change('models', 'neva', { hidden: true })],
    ['removed', () => staff.catalog.remove('models', 'neva')],
  ])('keeps the agreed price of a model that has been %s', async (_, alter) => {
    const order = await place();
    alter();
    change('options', 'oak', { priceDelta: 2000 });
    const designSnapshot = plainDoor({ widthMm: 600, colorId: 'oak', fittingIds: ['hinge'] });
    const { body } = await order.revise({ lines: [{ ...order.sent.lines[0], designSnapshot }] });
    expect(body.total).toBe(12_000 + 2000 + 2 * 700);
  });

  test('from a stale view is refused, so only one of two managers gets through', async () => {
    const order = await place();
    const { updatedAt } = await order.read();
    const replies = await Promise.all(['One', 'Two'].map((message) => order.revise({ updatedAt, message })));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect((await order.revise({ updatedAt: undefined })).status).toBe(409);
    expect((await order.read()).revisions).toHaveLength(1);
  });

  test('with bad input names the field, and changes nothing', async () => {
    const order = await place();
    const before = await order.read();
    const second = (door) => ({ lines: [doorLine(), doorLine({ designSnapshot: plainDoor(door) })] });
    const badDoors = [
      [second({ modelId: 'line', leaves: 2 }), { 'lines.1': 'double_not_allowed' }],
      [second({ fittingIds: ['unknown'] }), { 'lines.1': 'fitting_unavailable' }],
      [second({ fittingIds: ['lever', 'knob'] }), { 'lines.1': 'fitting_twice' }],
    ];
    for (const [body, fields] of badDoors) {
      await staff
        .shopper()
        .post('/orders')
        .send(anOrder(body as object))
        .expect(422, { error: 'invalid', fields });
    }
    for (const [body, fields] of [
      ...badDoors,
      [{ lines: [] }, { lines: 'required' }],
      [{ lines: [doorLine({ id: 'a' }), doorLine({ id: 'a' })] }, { 'lines.1': 'line_twice' }],
      [
        { adjustments: [{ label: ' ', amount: 1.5 }] },
        { 'adjustments.0.label': 'required', 'adjustments.0.amount': 'whole_number' },
      ],
      [{ readyOn: '2027-02-30' }, { readyOn: 'date_invalid' }],
      [{ emailShopper: true }, { emailShopper: 'email_unknown' }],
    ]) {
      expect(await order.revise(body)).toMatchObject({ status: 422, body: { fields } });
    }
    expect(await order.read()).toEqual(before);
  });

  test('tells apart lines that were sent with one id', async () => {
    const order = await place({
      lines: [doorLine({ id: '' }), doorLine({ id: '', designSnapshot: plainDoor({ colorId: 'oak' }) })],
    });
    change('options', 'oak', { priceDelta: 9000 });
    expect((await order.revise({ lines: (await order.read()).lines.map(wantedLineOf) })).body.total).toBe(25_500);
  });

  test('has one total on the admin page, on the server and in the app', async () => {
    const anyDoor = fc.record({
      colorId: fc.constantFrom('white', 'oak'),
      leaves: fc.constantFrom(1, 2),
      fittingIds: fc.subarray(['lever', 'hinge', 'privacy']),
    });
    const anyLine = fc.record({ was: anyDoor, now: anyDoor, quantity: fc.integer({ min: 1, max: 50 }) });
    const anyAdjustment = fc.record({ label: fc.constant('Other'), amount: fc.integer({ min: -90_000, max: 9000 }) });
    const anyCase = [
      fc.array(anyLine, { minLength: 1, maxLength: 4 }),
      fc.array(anyAdjustment, { maxLength: 3 }),
      fc.nat(5000),
    ] as const;
    const agree = fc.asyncProperty(...anyCase, async (doors, adjustments, rise) => {
      const order = await place({ lines: doors.map(({ was }) => doorLine({ designSnapshot: plainDoor(was) })) });
      change('models', 'neva', { basePrice: 12_000 + rise });
      change('options', 'oak', { priceDelta: rise });
      change('products', 'hinge', { price: 1 + rise });
      const agreed = (await order.read()).lines;
      const lines = agreed.map((line, at) => ({
        ...line,
        quantity: doors[at].quantity,
        door: { ...line.door, choice: plainDoor(doors[at].now) },
      }));
      const preview = priceDraft({ lines, adjustments }, agreed, staff.catalog.index);
      const saved = (await order.revise({ lines: lines.map(wantedLineOf), adjustments })).body;
      const { total, revision } = trackedOrderSchema.parse(await order.tracked());
      expect([saved.total, total, orderTotal(revision!.lines, revision!.adjustments)]).toEqual(
        Array(3).fill(preview.total),
      );
    });
    await fc.assert(agree, { ...SEEDED, numRuns: 30 });
  });
});

describe('an update', () => {
  test('keeps a note and corrected contacts from the shopper, and omitted fields as they are', async () => {
    const order = await place();
    await order.update({ note: 'Ring after six' });
    await order.update({ phone: '8 (921) 555-12-34', email: 'anna@example.test' });
    const { body } = await order.revise({});
    expect(body).toMatchObject({ note: 'Ring after six', phone: '+79215551234', address: '1 Sample Street' });
    expect(body.original).toMatchObject({ phone: '+79000000001', email: null });
    expect(JSON.stringify(await order.tracked())).not.toMatch(/six|\+79|anna|Sample/i);
    expect((await staff.read('orders?q=89215551234')).total).toBe(1);
    await staff.shopper().post('/orders').send(order.sent).expect(200);
  });

  test('checks corrections by the form’s rules, and never a phone that it leaves alone', async () => {
    const order = await place();
    staff.services.db.sqlite.exec("UPDATE orders SET form = json_set(form, '$.phone', '+70000000000')");
    expect((await order.update({ address: '2 Sample Street' })).body).toMatchObject({ address: '2 Sample Street' });
    expect((await order.update({ phone: '8 (916) 123-45-6', city: 'other' })).body.fields).toEqual({
      phone: 'phone_invalid',
      fulfilment: 'delivery_city',
    });
    expect((await order.update({ fulfilment: 'pickup', storeId: 'gone' })).body.fields).toEqual({
      storeId: 'store_unknown',
    });
  });

  test('takes back the last step, and no other', async () => {
    const order = await place();
    for (const status of ['confirmed', 'cancelled']) await order.update({ status });
    expect((await order.update({ status: 'submitted' })).body.error).toBe('status_step');
    await order.update({ status: 'confirmed' });
    expect(await order.tracked()).toMatchObject({
      status: 'confirmed',
      history: [{ status: 'submitted' }, { status: 'confirmed' }],
    });
  });

  test.each([{ note: 'Mine' }, { customerName: 'Other' }, { status: 'submitted' }])(
    'of %j needs a current updatedAt',
    async (body) => {
      const order = await place();
      const opened = await order.read();
      expect((await order.update({ status: 'confirmed', updatedAt: undefined })).status).toBe(200);
      for (const updatedAt of [undefined, opened.updatedAt]) {
        expect((await order.update({ ...body, updatedAt })).body.error).toBe('edit_conflict');
      }
    },
  );
});

test('an order keeps its pickup store’s name, and is taken even if the store has gone', async () => {
  const pickup = { city: 'other', cityName: 'Pskov', fulfilment: 'pickup', storeId: 'nevsky' };
  const before = await place(pickup);
  staff.catalog.remove('stores', 'nevsky');
  const after = await place(pickup);
  expect(await before.read()).toMatchObject({ ...pickup, address: null, storeName: 'Nevsky, St. Petersburg' });
  expect(await after.read()).toMatchObject({ ...pickup, storeName: null });
});
