import { attachProject } from '@doors/domain';
import { plainDoor } from '../../domain/testing/shop';
import { anOpening, aSystem } from '../../domain/testing/systems';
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

test('a request that waited gets the figures of the day it arrives, and its repeats change nothing', async () => {
  const shop = await standIn();
  const { catalog } = shop;
  const offer = { doorSystems: [catalog.put('doorSystems', aSystem())], settings: catalog.settings };
  const attachment = attachProject(
    { systemId: 'roto', opening: anOpening(), room: '', door: null },
    offer,
    catalog.index,
  );
  const narrower = aSystem({ figures: { passageLostMm: 100 } });
  const messages = [];
  for (const edit of [
    () => undefined,
    () => catalog.put('doorSystems', narrower),
    () => catalog.put('doorSystems', { ...narrower, hidden: true }),
    () => catalog.remove('doorSystems', 'roto'),
  ]) {
    edit();
    messages.push(aMessage({ topic: 'door_system', attachment }));
    expect((await post(shop, '/feedback', messages.at(-1))).status).toBe(201);
  }
  for (const message of messages) expect((await post(shop, '/feedback', message)).status).toBe(200);
  expect(
    shop.feedback().map((one) => [one.attachment.systemName, one.attachment.appraisal.passageMm, one.caveats]),
  ).toEqual([
    ['Roto', 720, []],
    ['Roto', 700, ['differs']],
    ['Roto', 720, ['system_gone']],
    ['Roto', 720, ['system_gone']],
  ]);
});
