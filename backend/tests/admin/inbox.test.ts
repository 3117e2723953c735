import { NEXT_STATUSES, SERVER_STATUSES } from '@doors/domain';
import { anOrder, STAMP } from '../../../domain/testing/shop';
import { staffForEachTest } from './staff';

const staff = staffForEachTest();

async function place(more = {}) {
  const order = anOrder(more);
  return { ...order, ...(await staff.shopper().post('/orders').send(order).expect(201)).body };
}

const namesFor = async (query: object) =>
  (await staff.call('get', 'orders').query(query).expect(200)).body.data.map((order) => order.customerName);

const moveTo = (id: string, status: string) => staff.call('put', `orders/${id}`).send({ status });

describe('orders', () => {
  test('are found by number, name, phone or e-mail, however it is typed', async () => {
    const { number } = await place({
      customerName: 'Пётр Образцов',
      phone: '+79215550134',
      email: 'Petr.1980@Example.test',
    });
    await place({ customerName: 'Anna Sample', phone: '+79000000001' });
    const typed = [
      number,
      ` ${number.replace('-', ' ')}`,
      'ОБРАЗЦОВ петр',
      '8 (921) 555-01-34',
      '+7 921 555',
      '8921555',
      '555-01-34',
      `Заказ ${number}`,
      `заказ №${number.replace('-', '')}`,
      `Re: Order ${number.replace('-', '–')} · 12,000 ₽`,
      'Образцов 89215550134',
      'Образцов, тел. +7 (921) 555-01-34',
      'petr.1980@example.test',
      'Пётр <PETR.1980@example.test>',
      'petr.1980',
    ];
    for (const q of typed) expect([q, await namesFor({ q })]).toEqual([q, ['Пётр Образцов']]);
    for (const q of ['Образцов 89000000001', '%', '_', "' OR 1=1 --"]) expect(await namesFor({ q })).toEqual([]);
  });

  test('come newest first, by page and by status, and never with the device id', async () => {
    const first = await place({ customerName: 'First' });
    staff.services.db.sqlite.prepare('UPDATE orders SET created_at = ?').run('2020-01-01T00:00:00.000Z');
    await place({ customerName: 'Second' });
    await moveTo(first.id, 'confirmed').expect(200);
    expect(await namesFor({})).toEqual(['Second', 'First']);
    expect(await namesFor({ perPage: 1, page: 2 })).toEqual(['First']);
    expect(await namesFor({ status: 'submitted' })).toEqual(['Second']);
    expect((await staff.read('overview')).newOrders).toBe(1);
    expect(JSON.stringify(await staff.read('orders'))).not.toContain(first.deviceId);
  });

  test('move only along the allowed steps', async () => {
    for (const from of SERVER_STATUSES) {
      for (const to of SERVER_STATUSES.filter((status) => status !== from)) {
        const { id } = await place();
        staff.services.db.sqlite.prepare('UPDATE orders SET status = ? WHERE id = ?').run(from, id);
        const { body } = await moveTo(id, to);
        expect([from, body.status ?? body.error]).toEqual([
          from,
          NEXT_STATUSES[from].includes(to) ? to : 'status_step',
        ]);
      }
    }
  });

  test('the total and the comment cannot be edited, and the shopper sees each step', async () => {
    const { id, deviceId } = await place();
    const { body } = await staff.edit(`orders/${id}`, { status: 'confirmed', total: 1, comment: 'Other' });
    expect(body).toMatchObject({ status: 'confirmed', total: 12_000, comment: '', original: null });
    const [tracked] = (await staff.shopper().get('/orders').query({ deviceId })).body.orders;
    expect(tracked.history.map((step) => step.status)).toEqual(['submitted', 'confirmed']);
  });

  test('a step taken from an older view of the order is a conflict', async () => {
    const { id } = await place();
    const opened = await staff.read(`orders/${id}`);
    await moveTo(id, 'confirmed');
    const { body } = await staff
      .call('put', `orders/${id}`)
      .send({ ...opened, status: 'cancelled' })
      .expect(409);
    expect(body.error).toBe('edit_conflict');
  });

  test('cannot be created, and are erased with their e-mail', async () => {
    await staff.call('post', 'orders').send(anOrder()).expect(405);
    const { id } = await place();
    await staff.call('delete', `orders/${id}`).expect(200);
    await staff.call('get', `orders/${id}`).expect(404);
    expect(await staff.read('mail')).toEqual({ data: [], total: 0 });
  });
});

test('feedback is searched, counts as new until handled, is erased, and is never rewritten', async () => {
  const id = crypto.randomUUID();
  const message = '<script>alert(1)</script>\nSecond line';
  await staff
    .shopper()
    .post('/feedback')
    .send({ id, createdAt: STAMP, topic: 'complaint', name: 'Алёна', contact: 'a@example.com', message });
  expect((await staff.read(`feedback?topic=complaint&q=${encodeURIComponent('алена')}`)).data).toMatchObject([
    { id, message },
  ]);
  expect((await staff.read('feedback?topic=question')).total).toBe(0);
  await staff.call('post', 'feedback').send({}).expect(405);
  for (const handled of [false, true, false]) {
    const { body } = await staff.call('put', `feedback/${id}`).send({ handled, message: 'Rewritten' }).expect(200);
    expect([body.message, body.handledAt !== null]).toEqual([message, handled]);
    for (const same of [body, {}]) await staff.call('put', `feedback/${id}`).send(same).expect(200, body);
    const unhandled = handled ? 0 : 1;
    expect((await staff.read('feedback?handled=false')).total).toBe(unhandled);
    expect(staff.services.feedback.countUnhandled()).toEqual({ total: unhandled, complaints: unhandled });
  }
  await staff.call('delete', `feedback/${id}`).expect(200);
  expect((await staff.read('feedback')).total).toBe(0);
});

test('mail that waits is listed, the overview says why, and a retry makes it due', async () => {
  const { number } = await place();
  const later = '9999-01-01T00:00:00.000Z';
  staff.services.db.sqlite.prepare("UPDATE mail SET state = 'failed', next_attempt_at = ?").run(later);
  const [mail] = (await staff.read('mail')).data;
  expect(mail).toMatchObject({ label: number, state: 'failed', nextAttemptAt: later });
  expect(await staff.read('overview')).toMatchObject({ smtpConfigured: false, unsentMail: 1 });
  expect((await staff.read('mail?state=sent')).total).toBe(0);

  await staff.call('post', `mail/${mail.id}/retry`).expect(200);
  expect(Date.parse((await staff.read('mail')).data[0].nextAttemptAt)).toBeLessThanOrEqual(Date.now());
  await staff.call('post', 'mail/999/retry').expect(404);
});
