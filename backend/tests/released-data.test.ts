// Each folder in fixtures/ is a backup that a release made, with what that release read from it. Never regenerate one.
import { pricedItemSchema, pricedLineSchema, projectAttachmentSchema } from '@doors/domain';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { staffInbox } from '../src/services/admin/inbox';
import { inFolder, serverProcess } from './support/bundled-server';
import { get, post } from './support/requests';
import { openMailbox, scratchFolder } from './support/teardown';

const FIXTURES = path.join(__dirname, 'fixtures');

test.each(readdirSync(FIXTURES))('the data of %s opens whole', async (release) => {
  const DATA_DIR = scratchFolder();
  cpSync(path.join(FIXTURES, release), DATA_DIR, { recursive: true });
  const held = JSON.parse(readFileSync(path.join(DATA_DIR, 'expected.json'), 'utf8'));

  await inFolder(DATA_DIR, async (services) => {
    const { orders, feedback, mail } = services;
    for (const order of held.orders) expect(orders.find(order.id)).toMatchObject(order);
    for (const message of held.feedback) expect(feedback.find(message.id)).toMatchObject(message);
    // Parsing adds nothing, so every newer field has its default.
    for (const line of held.orders.flatMap(({ id }) => orders.find(id)!.lines))
      expect(pricedLineSchema.parse(line)).toEqual(line);
    for (const { attachment, doorItem } of held.feedback.map(({ id }) => feedback.find(id))) {
      expect([projectAttachmentSchema.parse(attachment), pricedItemSchema.parse(doorItem)]).toEqual([
        attachment,
        doorItem,
      ]);
    }
    const { id, email, note = '' } = held.orders.find((order) => order.email);
    expect((await staffInbox(services).listOrders({ q: email })).data).toMatchObject([{ id, note, storeId: null }]);
    expect(mail.unsent()).toBe(held.unsentMail.length);
  });

  const mailbox = await openMailbox();
  const server = await serverProcess({ DATA_DIR, ADMIN_PASSWORD: '', ...mailbox.env });
  for (const [route, reply] of Object.entries<object>(held.replies))
    expect((await get(server, route)).body).toMatchObject(reply);
  for (const [route, body] of held.repeats) expect((await post(server, route, body)).status).toBe(200);
  expect((await post(server, '/admin/api/session', { password: held.password })).status).toBe(200);
  expect((await fetch(server.url + held.mediaUrl)).status).toBe(200);
  for (const label of held.unsentMail) await mailbox.waitFor(label);
});
