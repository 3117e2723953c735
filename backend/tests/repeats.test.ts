import { doorChoiceSchema } from '@doors/domain';
import { feedbackRequestSchema, orderRequestSchema } from '@doors/domain/src/forms';
import { anOrder, doorLine, plainDoor } from '../../domain/testing/shop';
import { feedbackFingerprint, orderFingerprint } from '../src/services/fingerprints';
import { aMessage, post } from './support/requests';
import { standIn } from './support/teardown';

const createdAt = '2027-01-06T09:00:00+03:00';
const oldDoor = { modelId: 'neva', colorId: 'white', casingId: 'flat', widthMm: 800, heightMm: 2000 };

const oldOrder = (door: object) => ({
  id: '5D1C7E0A-3B52-4F0E-9A77-2C6B8E41D903',
  deviceId: 'b7f3a9c4-61d8-4e25-8c10-94e7d2a5f6b1',
  status: 'sending',
  customerName: ' Алёна ',
  phone: '8 (916) 123-45-6',
  email: '',
  city: 'spb',
  fulfilment: 'pickup',
  address: '1 Sample Street',
  lines: [{ id: '1', type: 'door', quantity: 2, unitPrice: 12_000, designSnapshot: { name: 'Hall', ...door } }],
  total: 24_000,
  createdAt,
});

const oldFeedback = (choice: object) => ({
  id: '95ba6af6-8214-45b0-a900-000000000001',
  topic: 'door_system',
  name: 'Oleg',
  contact: '0000000000',
  message: 'Will it fit here? ',
  createdAt,
  attachment: { systemId: 'roto', systemName: 'Roto', measurements: { widthMm: 89 }, door: { name: 'Hall', choice } },
});

// Release 1.0.0 accepted these bodies and stored these fingerprints.
test.each([
  ['orders', oldOrder, anOrder, '6wpc6fv9RLBg4R6lnf7cEUcqv6z9xBeoXwPBXb3PtEk'],
  ['feedback', oldFeedback, aMessage, 'HFMgVqEDBY5RPMy7CBp6o5Kikxvwv9-5P6bFO7esHXU'],
])('a retry of %s from 1.0.0 is a repeat, although today’s rules refuse it', async (table, bodyOf, aValid, stored) => {
  const shop = await standIn();
  const statusOf = async (body: object) => (await post(shop, `/${table}`, body)).status;
  expect(await statusOf(bodyOf(oldDoor))).toBe(422);
  expect(await statusOf(aValid({ id: bodyOf(oldDoor).id }))).toBe(201);
  shop.services.db.sqlite.prepare(`UPDATE ${table} SET fingerprint = ?`).run(stored);

  expect(await statusOf(bodyOf(oldDoor))).toBe(200);
  const upgraded = { ...bodyOf(doorChoiceSchema.parse(oldDoor)), storeId: null, language: 'ru', notKnownYet: 1 };
  expect(await statusOf(upgraded)).toBe(200);
  expect(await statusOf(bodyOf({ ...oldDoor, hinges: 'left' }))).toBe(409);
});

test('every field of a request is part of its fingerprint', () => {
  const ignored = (schema, body: object, fingerprintOf: (body) => string) =>
    Object.keys(schema.shape).filter((field) =>
      ['other', ['other'], { widthMm: 1 }].every(
        (other) => fingerprintOf({ ...body, [field]: other }) === fingerprintOf(body),
      ),
    );
  const order = anOrder();
  const ofDoor = (designSnapshot) => orderFingerprint({ ...order, lines: [doorLine({ id: '1', designSnapshot })] });
  expect(ignored(orderRequestSchema, order, orderFingerprint)).toEqual(['language']);
  expect(ignored(doorChoiceSchema, plainDoor(), ofDoor)).toEqual([]);
  expect(ignored(feedbackRequestSchema, aMessage(), feedbackFingerprint)).toEqual([]);
});

test('a malformed body under a stored id is a conflict', async () => {
  const shop = await standIn();
  const { id } = (await post(shop, '/orders', anOrder())).body;
  for (const rest of [
    '"lines":[null,7,{"designSnapshot":"x"}]',
    `"comment":${'['.repeat(50_000)}${']'.repeat(50_000)}`,
  ]) {
    expect((await post(shop, '/orders', Buffer.from(`{"id":"${id}",${rest}}`))).status).toBe(409);
  }
});
