import { anOrder } from '../../domain/testing/shop';
import { get, post } from './support/requests';
import { standIn } from './support/teardown';

test('offline and refusing, it stores nothing', async () => {
  const shop = await standIn();
  shop.setMode({ offline: true });
  await expect(post(shop, '/orders', anOrder())).rejects.toThrow();
  shop.setMode({ refuse: true });
  expect(await post(shop, '/orders', anOrder())).toMatchObject({
    status: 422,
    body: { fields: { phone: 'phone_invalid' } },
  });
  expect((await get(shop, '/catalog')).status).toBe(200);
  expect(shop.orders()).toEqual([]);
});

test('with a delay, the client gives up first', async () => {
  const shop = await standIn();
  shop.setMode({ delayMs: 600_000 });
  await expect(fetch(`${shop.url}/catalog`, { signal: AbortSignal.timeout(50) })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('dropping the reply, it keeps the order, and the repeat gets its number', async () => {
  const shop = await standIn();
  const order = anOrder();
  shop.setMode({ dropReply: true });
  await expect(post(shop, '/orders', order)).rejects.toThrow();
  const [{ number }] = shop.orders();
  shop.setMode();
  expect(await post(shop, '/orders', order)).toMatchObject({ status: 200, body: { number } });
});
