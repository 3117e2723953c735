import {
  basketLines,
  expectEmptyBasket,
  field,
  fillBasket,
  fillOrderForm,
  orderCards,
  orderNumber,
  ordersOf,
  shown,
  submitOrder,
  toMyOrders,
} from '../support/checkout';
import { expect, test } from '../support/shop';
import { addToOrder, button, openConfigurator, openTab } from '../support/shopper';

const REFUSAL = { status: 422, json: { error: 'invalid', fields: { phone: 'phone_invalid' } } };

const openMyOrders = (page) => page.goto('/my-orders');

async function readyToSend(page, name) {
  await fillBasket(page, ['neva-1']);
  await fillOrderForm(page, name);
}

test('a lost reply gives one order', async ({ page, shop }) => {
  await readyToSend(page, 'Lev Lost');
  await page.route('**/orders', (route) => route.fetch().then(() => route.abort('connectionreset')), { times: 1 });
  await submitOrder(page);
  const number = await orderNumber(page);
  expect(await ordersOf(shop, 'Lev Lost')).toMatchObject([{ number }]);
});

test('reloads in the middle of sending give one order', async ({ page, shop }) => {
  await readyToSend(page, 'Rita Reload');
  const bodies = [];
  await page.route('**/orders', async (route) => {
    await route.fetch();
    bodies.push(route.request().postData());
  });
  await submitOrder(page);
  for (const attempts of [1, 2, 3]) {
    await expect.poll(() => bodies.length).toBe(attempts);
    if (attempts === 3) await page.unroute('**/orders');
    await page.reload();
  }
  await openMyOrders(page);
  await expect(orderCards(page)).toHaveText([/Submitted/]);
  await expectEmptyBasket(page);
  expect(new Set(bodies).size).toBe(1);
  expect(await ordersOf(shop, 'Rita Reload')).toHaveLength(1);
});

test('after 15 s without an answer the order fails, and Retry sends it', async ({ page, shop }) => {
  await page.clock.install();
  await readyToSend(page, 'Sasha Slow');
  await page.route('**/orders', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/orders'), submitOrder(page)]);
  await expect(button(page, 'Sending…')).toBeDisabled();
  await page.clock.fastForward(15_000);
  await expect(shown(page, 'We could not confirm your order')).toBeVisible();

  await toMyOrders(page);
  await expect(orderCards(page)).toContainText('Failed');
  await button(page, 'Retry').click();
  await expect(orderCards(page)).toContainText('Submitted');
  expect(await ordersOf(shop, 'Sasha Slow')).toHaveLength(1);
});

test('a Wi-Fi login page only delays the order', async ({ page }) => {
  await readyToSend(page, 'Pavel Portal');
  await page.route('**/orders', (route) => route.fulfill({ contentType: 'text/html', body: 'Sign in' }));
  await submitOrder(page);
  await expect(shown(page, 'Your order is waiting to be sent')).toBeVisible();
  await page.unroute('**/orders');
  await orderNumber(page);
});

test('an order that times out after Back, or is refused from the queue, is announced and marks its tab', async ({
  page,
}) => {
  const markedTab = page.getByRole('tab', { name: 'My orders, 1 to check' });
  await page.clock.install();
  await readyToSend(page, 'Boris Back');
  await page.route('**/orders', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/orders'), submitOrder(page)]);
  await button(page, 'Back').click();
  await page.clock.fastForward(15_000);
  await expect(shown(page, /^Sending your order failed/)).toBeVisible();

  await markedTab.click();
  await page.route('**/orders', (route) => route.abort());
  await button(page, 'Retry').click();
  await expect(markedTab).toBeHidden();
  await openTab(page, 'Home');
  await page.route('**/orders', (route) => route.fulfill(REFUSAL));
  await expect(shown(page, /^Your order was not accepted/)).toBeVisible();
  await page.reload();
  await markedTab.click();
  await button(page, 'Delete').click();
  await button(page, 'Delete order').click();
  await expect(page.getByRole('tab', { name: 'My orders', exact: true })).toBeVisible();
});

test('a refusal keeps the form and the basket, and the correction keeps the id', async ({ page, shop }) => {
  await readyToSend(page, 'Roma Refused');
  await page.route('**/orders', (route) => route.fulfill(REFUSAL), { times: 1 });
  const [refused] = await Promise.all([page.waitForRequest('**/orders'), submitOrder(page)]);
  await expect(shown(page, /Enter a Russian phone number/)).toBeInViewport();
  await expect(field(page, 'Address')).toHaveValue('1 Sample Street');

  await openMyOrders(page);
  await expect(orderCards(page)).toContainText(/Failed.*Enter a Russian phone number/s);
  await button(page, 'Edit order').click();
  await expect(shown(page, /Enter a Russian phone number/).first()).toBeVisible();
  await field(page, 'Phone').fill('9000000002');
  await submitOrder(page);
  await orderNumber(page);
  await toMyOrders(page);
  await expect(orderCards(page)).toHaveText([/Submitted/]);
  expect(await ordersOf(shop, 'Roma Refused')).toMatchObject([
    { id: refused.postDataJSON().id, phone: '+79000000002', lines: [{ quantity: 1 }] },
  ]);
});

test('when the device cannot store, the shopper is told and nothing is sent', async ({ page, shop }) => {
  await readyToSend(page, 'Fedor Full');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await submitOrder(page);
  await expect(shown(page, /Could not save on this device/)).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Fedor Full');
  expect(await ordersOf(shop, 'Fedor Full')).toEqual([]);
});

test.describe('two tabs, without what plain HTTP lacks', () => {
  test.beforeEach(({ context }) =>
    context.addInitScript('delete Navigator.prototype.locks; delete Crypto.prototype.randomUUID'),
  );

  test('neither overwrites the other, even when neither hears of it', async ({ page, context }) => {
    await context.addInitScript('BroadcastChannel.prototype.postMessage = () => {}');
    const other = await context.newPage();
    await openConfigurator(page, 'neva-1');
    await openConfigurator(other, 'line-5');
    await Promise.all([addToOrder(page), addToOrder(other)]);

    const tapMore = async (tab) => {
      await tab.goto('/basket');
      await expect(basketLines(tab)).toHaveCount(2);
      const more = button(tab, 'Increase quantity').first();
      await more.evaluate((target) => Array.from({ length: 20 }, () => target.click()));
    };
    await Promise.all([tapMore(page), tapMore(other)]);
    const counts = () => Promise.all([page, other].map((tab) => tab.getByTestId('quantity').first().inputValue()));
    await expect.poll(counts).toContain('41');
  });

  test('both submit the same basket, and it is ordered once', async ({ page, context, shop }) => {
    await readyToSend(page, 'Timur Tabs');
    const other = await context.newPage();
    await other.goto('/basket');
    await fillOrderForm(other, 'Timur Tabs');
    const submits = await Promise.all([page, other].map((tab) => button(tab, 'Submit order').elementHandle()));
    await Promise.all(submits.map((submit) => submit.evaluate((target: HTMLElement) => target.click())));

    await expect.poll(() => ordersOf(shop, 'Timur Tabs')).toHaveLength(1);
    for (const tab of [page, other]) {
      await expect(shown(tab, /^(Thank you for your order|Your order is empty)$/)).toBeVisible();
      await openMyOrders(tab);
      await expect(orderCards(tab)).toHaveText([/Submitted/]);
      await expect(orderCards(tab)).toHaveCount(1);
    }
    expect(await ordersOf(shop, 'Timur Tabs')).toHaveLength(1);
  });

  test("one shows the other's change at once", async ({ page, context }) => {
    await page.goto('/');
    await openTab(page, 'Basket');
    await fillBasket(await context.newPage(), ['neva-1']);
    await expect(basketLines(page)).toContainText('Neva 1');
  });
});
