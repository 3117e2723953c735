import { anOrder } from '../../domain/testing/shop';
import { aMessage, get, post } from './support/requests';
import { standIn } from './support/teardown';

test('orders and messages share one limit, which says when to come back and holds up no read', async () => {
  const shop = await standIn({ env: { RATE_LIMIT_PER_MINUTE: '2' } });
  expect((await post(shop, '/orders', anOrder())).status).toBe(201);
  expect((await post(shop, '/feedback', aMessage())).status).toBe(201);

  const { status, body, headers } = await post(shop, '/orders', anOrder());
  expect([status, body]).toEqual([429, { error: 'too_many_requests', fields: {} }]);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect(headers.get('access-control-expose-headers')).toBe('Retry-After');
  expect(shop.orders()).toHaveLength(1);
  for (const route of ['/catalog', '/health', `/orders?deviceId=${crypto.randomUUID()}`]) {
    expect((await get(shop, route)).status).toBe(200);
  }
});

test.each([
  ['0', 429],
  ['', 201],
  ['1', 201],
])('with TRUST_PROXY=%s, a second forwarded address gets %d', async (TRUST_PROXY, expected) => {
  const shop = await standIn({ env: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY } });
  await post(shop, '/orders', anOrder(), { 'X-Forwarded-For': '192.0.2.1' });
  expect((await post(shop, '/orders', anOrder(), { 'X-Forwarded-For': '192.0.2.2' })).status).toBe(expected);
});
