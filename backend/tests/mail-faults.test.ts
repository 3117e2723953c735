import { anOrder } from '../../domain/testing/shop';
import { delayAfter } from '../src/services/mail/worker';
import { post } from './support/requests';
import { openMailbox, standIn, startMail } from './support/teardown';
import { until } from './support/until';

async function shopWithMailbox() {
  const mailbox = await openMailbox();
  const shop = await standIn({ env: mailbox.env });
  const { db, mail } = shop.services;
  return {
    mailbox,
    services: shop.services,
    logged: shop.logged,
    queue: (): any[] => db.sqlite.prepare('SELECT * FROM mail ORDER BY id').all(),
    allSent: () => until(() => mail.unsent() === 0, 'an empty queue'),
    async order(customerName = 'Anna Sample') {
      const { status, body } = await post(shop, '/orders', anOrder({ customerName }));
      expect(status).toBe(201);
      return body;
    },
  };
}

test('orders are taken while the mail server is down, and their e-mails go when it is back', async () => {
  const { mailbox, services, order, queue, allSent } = await shopWithMailbox();
  await mailbox.stop();
  startMail(services);
  const placed = [await order(), await order(), await order()];
  await until(() => queue()[0].state === 'failed', 'a failed attempt');
  expect(queue()[0].last_error).toContain('ECONNREFUSED');

  await mailbox.start();
  await allSent();
  expect(mailbox.messages.map((mail) => mail.messageId).sort()).toEqual(
    placed.map(({ id }) => `<order.${id}@shop.test>`).sort(),
  );
});

test('a mail server that goes away in the middle of a message gets it again, under the same Message-ID', async () => {
  const { mailbox, services, order, queue, allSent } = await shopWithMailbox();
  const release = mailbox.hold();
  startMail(services);
  await order();
  await until(() => mailbox.arrived === 1, 'the message to arrive');
  await mailbox.stop();
  await until(() => queue()[0].state === 'failed', 'a failed attempt');
  release();

  await mailbox.start();
  await allSent();
  expect(mailbox.messages).toHaveLength(2);
  expect(mailbox.messages[1].messageId).toBe(mailbox.messages[0].messageId);
});

test('orders do not wait for a slow mail server', async () => {
  const { mailbox, services, order, allSent } = await shopWithMailbox();
  const release = mailbox.hold();
  startMail(services);
  await order();
  await until(() => mailbox.arrived === 1, 'the message to arrive');
  await Promise.all([order(), order(), order()]);
  expect(mailbox.messages).toEqual([]);

  release();
  await allSent();
  expect(mailbox.messages).toHaveLength(4);
});

test('a refused message holds up no other, and goes once it is let in', async () => {
  const { mailbox, services, order, queue, allSent, logged } = await shopWithMailbox();
  mailbox.refuses = (mail) => mail.subject.includes('Unwelcome');
  await order('Unwelcome');
  const { number } = await order();
  startMail(services);
  await mailbox.waitFor(number);
  expect(queue()[0]).toMatchObject({ state: 'failed', last_error: expect.stringContaining('550') });
  expect(logged.join()).not.toContain('Unwelcome');

  mailbox.refuses = () => false;
  await allSent();
  expect(mailbox.messages).toHaveLength(2);
});

test('a retry does not wait out a long delay, and never sends a sent e-mail again', async () => {
  const { mailbox, services, order, queue, allSent } = await shopWithMailbox();
  mailbox.refuses = () => true;
  await order();
  services.db.sqlite.exec('UPDATE mail SET attempts = 20');
  startMail(services);
  await until(() => queue()[0].state === 'failed', 'a failed attempt');

  mailbox.refuses = () => false;
  expect(services.mail.retry('1')).toBe(true);
  await allSent();
  expect(services.mail.retry('1')).toBe(false);
  expect(mailbox.messages).toHaveLength(1);
});

test('an e-mail that cannot be marked as sent is not sent over and over', async () => {
  const { mailbox, services, order, allSent, logged } = await shopWithMailbox();
  await order();
  services.db.sqlite.pragma('query_only = ON');
  startMail(services);
  await until(() => logged.filter((line) => line.includes('cannot be written')).length >= 2, 'two failed writes');
  services.db.sqlite.pragma('query_only = OFF');
  await allSent();
  expect(mailbox.messages).toHaveLength(1);
});

test('the e-mail of a deleted order is dropped', async () => {
  const { mailbox, services, order, allSent } = await shopWithMailbox();
  await order();
  services.db.sqlite.exec('DELETE FROM orders');
  startMail(services);
  await allSent();
  expect(mailbox.messages).toEqual([]);
});

test('delays double from a second up to their limit', () => {
  expect([1, 2, 3, 7, 5000].map((failures) => delayAfter(failures, 60_000))).toEqual([
    1000, 2000, 4000, 60_000, 60_000,
  ]);
});
