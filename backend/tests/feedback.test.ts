import { plainDoor } from '../../domain/testing/shop';
import { aMessage, post } from './support/requests';
import { standIn } from './support/teardown';

test('a message is stored and queued once, however often it comes', async () => {
  const shop = await standIn();
  const message = aMessage({ contact: '8 900 000-00-01' });
  const replies = await Promise.all([1, 2, 3].map(() => post(shop, '/feedback', message)));

  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 201]);
  for (const { body } of replies) expect(body).toEqual({ id: message.id, status: 'sent' });
  expect(shop.feedback()).toMatchObject([{ contact: '+79000000001', doorItem: null }]);
  expect(shop.services.mail.unsent()).toBe(1);
  expect((await post(shop, '/feedback', { ...message, name: 'Another' })).status).toBe(409);
});

test('a faulty message names its fields and stores nothing', async () => {
  const shop = await standIn();
  const { status, body } = await post(shop, '/feedback', aMessage({ message: 'Hello', contact: 'me' }));
  expect([status, body.fields]).toEqual([422, { message: 'message_length', contact: 'contact_invalid' }]);
  expect(shop.feedback()).toEqual([]);
});

test('an attached door is priced, and one that has left the catalog does not stop the message', async () => {
  const shop = await standIn();
  for (const modelId of ['neva', 'gone']) {
    const attachment = { systemId: 'roto', systemName: 'Roto', door: { name: 'Hall', choice: plainDoor({ modelId }) } };
    expect((await post(shop, '/feedback', { ...aMessage(), attachment })).status).toBe(201);
  }
  expect(shop.feedback()).toMatchObject([{ doorItem: { name: 'Neva 1', unitPrice: 12_000 } }, { doorItem: null }]);
});
