import { anOrder } from '../../domain/testing/shop';
import { inFolder, serverProcess, smallShopFolder } from './support/bundled-server';
import { get, post } from './support/requests';
import { openMailbox } from './support/teardown';
import { until } from './support/until';

const KILLS = 50;
const CLIENTS = 4;

test(`after ${KILLS} kills under load, every acknowledged order is there once and its e-mail is sent`, async () => {
  const mailbox = await openMailbox();
  // A password among the settings would be checked with bcrypt at every start.
  const env = { DATA_DIR: await smallShopFolder(), ADMIN_PASSWORD: '', ...mailbox.env };
  const deviceId = crypto.randomUUID();
  const numbers = new Map<string, string>();
  const unanswered = [];

  for (let kill = 0; kill < KILLS; kill++) {
    const server = await serverProcess(env);
    const killAt = numbers.size + 1 + ((kill * 7) % 20);
    // Like a phone, each client first sends again what got no answer.
    async function client() {
      for (;;) {
        const order = unanswered.pop() ?? anOrder({ deviceId });
        const reply = await post(server, '/orders', order).catch(() => null);
        if (!reply) return order;
        expect([200, 201]).toContain(reply.status);
        numbers.set(order.id, reply.body.number);
        if (numbers.size === killAt) setTimeout(server.stop, kill % 4, 'SIGKILL');
      }
    }
    unanswered.push(...(await Promise.all(Array.from({ length: CLIENTS }, client))));
    await server.stop('SIGKILL');
  }

  const server = await serverProcess(env);
  for (const order of unanswered) numbers.set(order.id, (await post(server, '/orders', order)).body.number);
  const { orders } = (await get(server, `/orders?deviceId=${deviceId}`)).body;
  expect(orders.map((order) => [order.id, order.number]).sort()).toEqual([...numbers].sort());
  expect(new Set(numbers.values()).size).toBe(numbers.size);

  const mailed = () => new Set(mailbox.messages.map((mail) => mail.messageId));
  await until(() => mailed().size >= numbers.size, 'every e-mail', 180_000);
  expect(mailed()).toEqual(new Set([...numbers.keys()].map((id) => `<order.${id}@shop.test>`)));
  // Only the e-mail in hand at a kill can go twice.
  expect(mailbox.messages.length).toBeLessThanOrEqual(numbers.size + KILLS);

  await server.stop();
  expect(await inFolder(env.DATA_DIR, ({ db }) => db.sqlite.pragma('integrity_check', { simple: true }))).toBe('ok');
}, 600_000);
