import { formatRoubles, moscowDate } from '@doors/domain';
import type { Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { aMessage, post } from '../../backend/tests/support/requests';
import { orderMaker } from '../bench/support/orders';
import { violationsOn } from '../support/axe';
import { expect, test, type Shop } from '../support/shop';
import { DESKTOP, field, fillIn, follow, heading, openSection, pick, press, signIn } from '../support/staff';

test.use(DESKTOP);

async function place(shop: Shop, more = {}) {
  const sent = { ...orderMaker(await shop.catalog())(0), ...more };
  await post(shop, '/orders', sent);
  const path = `orders/${sent.id}`;
  return { ...(await shop.admin('GET', path)), path, read: () => shop.admin('GET', path) };
}

const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
const expectAccessible = (page: Page) => expect.poll(() => violationsOn(page)).toEqual([]);

test('a manager revises an order, sees each difference first, and overwrites nobody', async ({ page, ownShop }) => {
  const shop = await ownShop();
  const order = await place(shop, { email: 'anna@example.test', language: 'ru' });
  const { models, options, products } = await shop.catalog();
  const color = options.find(({ id, priceDelta }) => models[0].colorIds.slice(1).includes(id) && priceDelta > 0);
  await shop.admin('DELETE', `models/${models[0].id}`);
  await signIn(page, shop, order.path);
  await follow(page, 'Revise');

  const dialog = page.getByRole('dialog');
  await press(page.getByRole('article').first(), 'Change');
  await fillIn(dialog, { 'Opening width': '79', Quantity: '51' });
  await press(dialog, 'Done');
  await expect(dialog).toContainText('This looks like centimetres');
  await expect(dialog).toContainText('Enter 1–50');
  await fillIn(dialog, { 'Opening width': '790', Quantity: '1' });
  await expect(dialog).toContainText('This door needs an opening 880–900 mm wide');
  await press(dialog, 'Use this size');
  await press(dialog, 'Hinges right, opens out of the room');
  await dialog.getByRole('combobox', { name: 'Color' }).fill(color.article);
  await page.keyboard.press('Enter');
  await expectAccessible(page);
  await press(dialog, 'Done');
  await expect(page.getByRole('article').first()).toContainText('Size: 800 × 2000 mm → 700 × 2000 mm');

  await press(page.getByRole('article').last(), 'Remove');
  await press(page, 'Add a door');
  await dialog.getByRole('combobox', { name: 'Model' }).fill(models.findLast((model) => model.isPremium).article);
  await page.keyboard.press('Enter');
  await pick(page, 'Size', 'Custom size', dialog);
  await fillIn(dialog, { Room: 'Study', 'Leaf width': '850' });
  await press(dialog, 'Done');
  await press(page, 'Add a product');
  await dialog.getByRole('combobox', { name: 'Product' }).fill(products[3].article);
  await page.keyboard.press('Enter');
  await press(dialog, 'Done');
  await press(page, 'Add an amount');
  await page.getByRole('option', { name: 'Discount' }).click();
  await fillIn(page, { Amount: '-3 500', 'Ready by': '2027-02-04', 'Message to the shopper': 'As agreed' });
  await field(page, 'E-mail this to the shopper').check();
  await expectAccessible(page);

  page.once('dialog', (question) => question.dismiss());
  await follow(page, 'Cancel');
  await shop.admin('PUT', `options/${color.id}`, { ...color, priceDelta: color.priceDelta + 100 });
  await press(page, 'Save the revision');
  await expect(page.getByText('the catalog has just changed')).toBeVisible();
  const adjustments = [{ label: 'Delivery', amount: 1500 }];
  await shop.admin('POST', `${order.path}/revisions`, { updatedAt: order.updatedAt, adjustments });
  await press(page, 'Save the revision');
  await expect(page.getByText('someone else has changed this order')).toBeVisible();
  const previewed = await region(page, 'The difference').getByRole('status').textContent();

  await page.route('**/revisions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Save the revision');
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await press(page, 'Save the revision');
  await expect(heading(page)).toHaveText(`Order ${order.number}`);

  const saved = await order.read();
  expect(previewed).toBe(`After${formatRoubles(saved.total, 'en')}`);
  expect(saved).toMatchObject({
    lines: [
      { door: { choice: { widthMm: 700, colorId: color.id, hinges: 'right', swing: 'out' } } },
      { door: { choice: { room: 'Study', widthMm: 850, isCustomSize: true } } },
      { name: products[3].name },
    ],
    adjustments: [...adjustments, { label: 'Discount', amount: -3500 }],
    revisions: [{}, { readyOn: '2027-02-04', message: 'As agreed' }],
  });
  await shop.mailbox.waitFor(`Ваш заказ ${order.number}`);
  await page.getByRole('button', { name: /^As the shopper sent it/ }).click();
  await expect(region(page, 'History')).toContainText(order.lines[1].name);
  await expectAccessible(page);
});

test('a manager at the keyboard hears of centimetres and of a past date at once, and Enter ends a line', async ({
  page,
  shop,
}) => {
  const order = await place(shop, {});
  await signIn(page, shop, `${order.path}/revise`);
  const dialog = page.getByRole('dialog');
  await press(page.getByRole('article').first(), 'Change');
  await field(dialog, 'Opening width').fill('88');
  await page.keyboard.press('Tab');
  await expect(dialog).toContainText('This looks like centimetres');
  await field(dialog, 'Opening width').fill('880');
  await page.keyboard.press('Enter');
  await expect(dialog).toBeHidden();
  await expect(page.getByRole('article').first()).toContainText('Opening: 880 × 2070 mm');

  await field(page, 'Ready by').fill('2020-02-04');
  await expect(field(page, 'Ready by')).toHaveAccessibleDescription('This date has passed.');
  await field(page, 'Ready by').fill('2099-02-04');
  await expect(field(page, 'Ready by')).toHaveAccessibleDescription('');
});

test('a note, corrected contacts and a step taken back, and a print without the note', async ({ page, shop }) => {
  const order = await place(shop);
  await signIn(page, shop, order.path);
  await follow(page, 'Add a note');
  await field(page, 'Note').fill('Ring after six');
  page.once('dialog', (question) => question.dismiss());
  await page.keyboard.press('Escape');
  await shop.admin('PUT', order.path, { updatedAt: order.updatedAt, note: 'No lift' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('No lift');
  await press(page, 'Apply my changes to their version');
  await expect(page.getByText('Their changes are loaded')).toBeVisible();
  await press(page, 'Save');

  await follow(page, 'Correct the contact details');
  await field(page, 'Phone').fill('8 (916) 123-45-6');
  await press(page, 'Save');
  await expect(page.getByText('Enter a Russian number').first()).toBeVisible();
  await field(page, 'Phone').fill('8 (916) 123-45-67');
  await press(page, 'Save');
  await expect(region(page, 'Customer')).toContainText('+7 916 123-45-67');

  for (const step of ['Cancel the order', 'Take back to “Submitted”']) {
    await press(page, step);
    await press(page.getByRole('dialog'), step);
  }
  await expect(page.getByRole('button', { name: 'Confirm the order' })).toBeVisible();
  expect(await order.read()).toMatchObject({ status: 'submitted', note: 'Ring after six' });

  await page.emulateMedia({ media: 'print' });
  const printed = await page.locator('body').innerText();
  for (const said of [order.number, 'Hand: Right', order.lines[0].article]) expect(printed).toContain(said);
  expect(printed).not.toMatch(/Ring after six|Sign out|Revise/);
});

test('orders are filtered by day and exported, and an erased one is gone from Back', async ({ page, shop }) => {
  await place(shop);
  const order = await place(shop, { customerName: 'Ирина Стёртая' });
  await signIn(page, shop, 'orders');
  await field(page, 'Number, name, phone or e-mail').fill(`Заказ ${order.number}`);
  await expect(page).toHaveURL(new RegExp(order.number));
  await field(page, 'To date').fill('2020-01-01');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await field(page, 'To date').fill(moscowDate());
  const download = page.waitForEvent('download');
  await press(page, 'Export to Excel');
  expect((await readSheet(await (await download).path())).map(([number]) => number)).toEqual(['Number', order.number]);

  await follow(page, order.number);
  await follow(page, 'Revise');
  await follow(page, 'Cancel');
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(heading(page)).toHaveText('Orders');
  // With no answer from the server, only what the page has kept could show.
  await page.route('**/admin/api/orders**', (route) => route.abort());
  await page.route('**/admin/api/orders/*', (route) => route.abort());
  for (let step = 0; step < 3; step++) {
    await page.goBack();
    await expect(page.getByText('The server did not answer')).toBeVisible();
    await expect(page.getByText('Стёртая')).toBeHidden();
  }
});

test('a complaint is new until someone handles it', async ({ page, shop }) => {
  await post(shop, '/feedback', aMessage({ topic: 'complaint', name: 'Unhappy Sample' }));
  await signIn(page, shop, 'feedback');
  const row = page.getByRole('row', { name: /Unhappy Sample/ });
  await expect(row).toContainText('New');
  await follow(page, 'Unhappy Sample');
  await press(page, 'Mark as handled');
  await expect(page.getByRole('button', { name: 'Mark as new' })).toBeVisible();
  await openSection(page, 'Feedback');
  await expect(row).toContainText('Handled');
});
