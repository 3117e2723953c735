import {
  cutOffApi,
  designCards,
  expectEmptyBasket,
  fillBasket,
  fillOrderForm,
  orderCards,
  orderNumber,
  ordersOf,
  shown,
  storedKeys,
  submitOrder,
  toMyOrders,
} from '../support/checkout';
import { expect, test } from '../support/shop';
import {
  browseToConfigurator,
  button,
  chooseOption,
  livePrice,
  openConfigurator,
  openTab,
  saveDesign,
} from '../support/shopper';

const catalogCached = (page) => expect.poll(() => storedKeys(page, 'doors-catalog')).toContain('catalog');

const doorLoading = (page) => page.getByTestId('door-loading').filter({ visible: true });

/** Every picture in view has been decoded from a kept file, and none has given way to the placeholder. */
async function expectKeptPictures(within, atLeast: number) {
  const read = (images) => images.map((image) => image.src.startsWith('blob:') && image.naturalWidth > 0);
  const drawn = () => within.locator('img').filter({ visible: true }).evaluateAll(read);
  await expect.poll(async () => (await drawn()).filter(Boolean).length).toBeGreaterThanOrEqual(atLeast);
  await expect.poll(drawn).not.toContain(false);
}

test('Acceptance check 8: an order made in airplane mode is sent on reconnecting', async ({ page, context, shop }) => {
  await fillBasket(page, ['neva-1']);
  await context.setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await fillOrderForm(page, 'Olga Offline');
  await submitOrder(page);
  await expect(shown(page, 'Your order is waiting to be sent')).toBeVisible();
  await toMyOrders(page);
  await expectEmptyBasket(page);
  await openTab(page, 'My orders');
  await expect(orderCards(page)).toContainText('Sending');
  expect(await ordersOf(shop, 'Olga Offline')).toEqual([]);

  await context.setOffline(false);
  await expect(orderCards(page)).toContainText('Submitted');
  await expect(shown(page, 'Offline')).toBeHidden();
  const [{ number }, ...others] = await ordersOf(shop, 'Olga Offline');
  expect(others).toEqual([]);

  await cutOffApi(page);
  await page.reload();
  await expect(orderCards(page)).toContainText(new RegExp(`${number}.*Submitted`));
});

test('the server is down on a working network, and returns with no connectivity event', async ({ page, ownShop }) => {
  const shop = await ownShop();
  await fillBasket(page, ['neva-1'], shop.url);
  await fillOrderForm(page);
  await shop.stop();
  await submitOrder(page);
  await expect(shown(page, 'Sending')).toBeVisible();
  await shop.restart();
  await expect(page.getByTestId('order-number')).toBeVisible({ timeout: 70_000 });
  expect(await ordersOf(shop, 'Anna Sample')).toMatchObject([{ number: await orderNumber(page) }]);
});

test('a first launch without a network asks to connect, and Retry loads the catalog', async ({ page }) => {
  // The app would also find the server by itself, before the tap.
  await page.addInitScript('setInterval = () => 0');
  const reconnect = await cutOffApi(page);
  await page.goto('/doors');
  await expect(shown(page, 'Connect to load the catalog')).toBeVisible();
  await reconnect();
  await button(page, 'Retry').click();
  await expect(page.getByTestId('model-card').first()).toBeVisible();
  await expect(shown(page, 'Offline')).toBeHidden();
});

test('after one visit, a saved door and one never opened are both drawn and configured offline', async ({
  page,
  shop,
}) => {
  const { models, options, products, categories } = await shop.catalog();
  const isFitting = ({ categoryId }) => categories.find(({ id }) => id === categoryId).offeredWithDoor;
  const art = [
    ...products.filter(isFitting).map((product) => product.images[0]),
    ...models.flatMap((model) => [model.reliefUrl, model.handleUrl]),
    ...options.flatMap((one) => [one.layerUrl, one.swatchUrl]),
  ];
  await openConfigurator(page, 'neva-1');
  await saveDesign(page, 'Hall');
  await expect
    .poll(() => storedKeys(page, 'doors-media'), { timeout: 60_000 })
    .toEqual(expect.arrayContaining(art.map((url) => url.replace('/media/', ''))));

  await cutOffApi(page);
  await page.goto('/saved');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expectKeptPictures(designCards(page), 8);
  await designCards(page).getByText('Hall').click();
  await chooseOption(page, 'Color', 'Oak');
  await expect(livePrice(page)).toContainText('13,500');
  await expectKeptPictures(page, 20);

  await button(page, 'Back').click();
  await button(page, /^Discard/).click();
  await openTab(page, 'Doors');
  await expectKeptPictures(page.getByTestId('model-card').nth(3), 8);
  await browseToConfigurator(page, 'Prima 1');
  await expectKeptPictures(page, 20);
  await expect(doorLoading(page)).toHaveCount(0);
  await expect(livePrice(page)).toHaveText(/\d,\d{3}\s₽/);
});

test('a door whose layers were lost on the way says so, and comes back by itself', async ({ page }) => {
  await page.route('**/media/*', (route) => route.abort());
  await openConfigurator(page, 'verona-2');
  await expect(doorLoading(page).first()).toBeVisible();
  await page.unroute('**/media/*');
  await expect(doorLoading(page)).toHaveCount(0);
});

test('a catalog of 5,000 models reopens offline', async ({ page, shop }) => {
  const catalog = await shop.catalog();
  catalog.models = Array.from({ length: 5000 }, (_, n) => ({
    ...catalog.models[n % 120],
    id: `m${n}`,
    name: `Door ${n}`,
  }));
  expect(JSON.stringify(catalog).length).toBeGreaterThan(3_000_000);
  await page.route('**/catalog', (route) => route.fulfill({ json: catalog }), { times: 1 });
  await page.goto('/');
  await catalogCached(page);

  await cutOffApi(page);
  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
  await browseToConfigurator(page, catalog.models.at(-1).name);
  await expect(livePrice(page)).toHaveText(/\d\s₽/);
});
