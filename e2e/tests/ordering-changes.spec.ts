import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import {
  basketLines,
  checkOut,
  designCards,
  editRecord,
  fillBasket,
  fillOrderForm,
  grandTotal,
  orderCards,
  orderNumber,
  ordersOf,
  shown,
  submitOrder,
  toMyOrders,
} from '../support/checkout';
import { expect, test } from '../support/shop';
import { SERVER_COMMAND } from '../support/shop-process';
import { button, openConfigurator, openTab, saveDesign } from '../support/shopper';

test('a changed price shows on the design and in the basket, before sending, and a late one on the confirmation', async ({
  page,
  ownShop,
}) => {
  const shop = await ownShop();
  await page.clock.install();
  await openConfigurator(page, 'neva-1', shop.url);
  await saveDesign(page, 'Hall');
  await fillBasket(page, ['neva-1'], shop.url);
  await openTab(page, 'Home');

  await editRecord(shop, 'models/neva-1', { basePrice: 13_000 });
  await page.reload();
  await openTab(page, 'Saved');
  await expect(designCards(page)).toContainText(/13,000\s₽was 12,000\s₽/);
  await openTab(page, 'Basket');
  await expect(basketLines(page)).toContainText(/was 12,000\s₽/);
  await expect(grandTotal(page)).toHaveText('13,000 ₽');

  await fillOrderForm(page);
  await editRecord(shop, 'models/neva-1', { basePrice: 13_500 });
  // With the clock held, the check waits for the prices however busy the machine is.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2_000));
  await submitOrder(page);
  await expect(async () => {
    await page.clock.runFor(20);
    await expect(shown(page, /^Prices have just changed/)).toBeVisible({ timeout: 300 });
  }).toPass();
  await page.clock.resume();
  await expect(grandTotal(page)).toHaveText('13,500 ₽');
  expect(await ordersOf(shop, 'Anna Sample')).toEqual([]);

  await page.route('**/orders', async (route) => {
    await editRecord(shop, 'models/neva-1', { basePrice: 14_000 });
    await route.continue();
  });
  await submitOrder(page);
  await orderNumber(page);
  await expect(shown(page, /^Total when you ordered13,500\s₽$/)).toBeVisible();
  await expect(shown(page, /^Estimate before delivery14,000\s₽$/)).toBeVisible();
  await expect(page.getByTestId('ordered-line')).toContainText('14,000');
  expect(await ordersOf(shop, 'Anna Sample')).toMatchObject([{ total: 14_000, shownTotal: 13_500 }]);
});

test('a deleted model breaks neither the basket, the designs nor the history', async ({ page, ownShop }) => {
  const shop = await ownShop();
  await fillBasket(page, ['line-5'], shop.url);
  const first = await checkOut(page);
  await openConfigurator(page, 'line-5', shop.url);
  await saveDesign(page, 'Study');
  await fillBasket(page, ['line-5', 'neva-1'], shop.url);
  await fillOrderForm(page);

  // The phone hears of it only from the refusal.
  await page.route('**/orders', (route) => shop.admin('DELETE', 'models/line-5').then(() => route.continue()), {
    times: 1,
  });
  await submitOrder(page);
  await button(page, 'Back to the basket').click();
  await expect(basketLines(page).first()).toContainText('No longer availableThis model has left the catalog');
  await expect(button(page, 'Checkout')).toBeDisabled();
  await button(page, 'Remove Line 5').click();
  await checkOut(page);
  await toMyOrders(page);
  await expect(orderCards(page)).toHaveText([/Neva 1.*Submitted/, /Line 5.*Submitted/]);

  await openTab(page, 'Saved');
  await expect(designCards(page)).toContainText('No longer available');
  await expect(button(page, 'Add to order')).toBeDisabled();
  await openTab(page, 'My orders');
  await shown(page, `Order ${first}`).click();
  await button(page, 'Price details').click();
  await expect(shown(page, /^Base price14,300\s₽$/)).toBeVisible();
});

test('a line whose color was withdrawn is mended in the configurator', async ({ page, ownShop }) => {
  const shop = await ownShop();
  await fillBasket(page, ['neva-1'], shop.url);
  await editRecord(shop, 'models/neva-1', { colorIds: ['color-oak'] });
  await page.reload();
  await expect(basketLines(page)).toContainText('This color is no longer offered');
  await button(page, 'Change options').click();
  await button(page, 'Update order').click();
  await expect(grandTotal(page)).toHaveText('13,500 ₽');
  await expect(button(page, 'Checkout')).toBeEnabled();
});

test('after a restore the catalog reloads, and an order that the server lost is marked', async ({ page, ownShop }) => {
  const shop = await ownShop();
  const backup = test.info().outputPath('backup');
  const command = (...words: string[]) =>
    execFileSync(SERVER_COMMAND[0], [SERVER_COMMAND[1], ...words], { env: { DATA_DIR: shop.dataFolder } });
  command('backup', backup);
  await editRecord(shop, 'models/neva-1', { basePrice: 20_000 });
  await fillBasket(page, ['neva-1'], shop.url);
  const number = await checkOut(page);
  await fillBasket(page, ['neva-1'], shop.url);

  await shop.stop();
  rmSync(shop.dataFolder, { recursive: true });
  command('restore', backup);
  await shop.restart();
  await page.reload();
  await expect(basketLines(page)).toContainText(/12,000\s₽ eachwas 20,000\s₽/);
  await openTab(page, 'My orders');
  await expect(orderCards(page)).toContainText(new RegExp(`${number}.*Please contact us about this order`));
  expect(await ordersOf(shop, 'Anna Sample')).toEqual([]);
});

test('a too-old app asks for an update and keeps its data', async ({ page }) => {
  await fillBasket(page, ['neva-1']);
  await page.route('**/catalog*', async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, minAppVersion: '99.0.0' } });
  });
  await page.reload();
  await expect(shown(page, 'Please update the app')).toBeVisible();
  await expect(basketLines(page)).toHaveCount(0);

  await page.unroute('**/catalog*');
  await button(page, 'Check again').click();
  await expect(basketLines(page)).toContainText('Neva 1');
});
