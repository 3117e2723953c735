import { expect, type Page } from '@playwright/test';
import type { Shop } from './shop';
import { addToOrder, button, openConfigurator, openTab, viewBasket } from './shopper';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Screens that are out of view stay in the page, so these look only at what shows. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const cards = (testId: string) => (page: Page) => page.getByTestId(testId).filter({ visible: true });
export const basketLines = cards('basket-line');
export const designCards = cards('design');
export const orderCards = cards('order');
export const grandTotal = cards('grand-total');

export const way = (page: Page, name: string) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

/** Adds each model with its defaults, and ends on the basket. */
export async function fillBasket(page: Page, modelIds: string[], origin = '') {
  for (const modelId of modelIds) {
    await openConfigurator(page, modelId, origin);
    await addToOrder(page);
  }
  await viewBasket(page);
  await expect(button(page, 'Checkout')).toBeVisible();
}

export async function chooseCity(page: Page, city: string) {
  // A list that has only just closed takes a tap on its button for the second of a double tap.
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await page.getByRole('button', { name: /^City/ }).click();
  await page.getByRole('radio', { name: city, exact: true }).click();
}

/** From the basket to a valid form for delivery in Moscow. */
export async function fillOrderForm(page: Page, name = 'Anna Sample') {
  await button(page, 'Checkout').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Phone').fill('8 (900) 000-00-01');
  await chooseCity(page, 'Moscow');
  await way(page, 'Delivery').click();
  await field(page, 'Address').fill('1 Sample Street');
}

export const submitOrder = (page: Page) => button(page, 'Submit order').click();

/** The number on the confirmation. */
export async function orderNumber(page: Page): Promise<string> {
  const number = page.getByTestId('order-number');
  await expect(number).toHaveText(/^\d{6}-\d{4,}$/);
  return number.innerText();
}

/** From the basket to the confirmation. */
export async function checkOut(page: Page, name?: string): Promise<string> {
  await fillOrderForm(page, name);
  await submitOrder(page);
  return orderNumber(page);
}

export const toMyOrders = (page: Page) => button(page, 'Go to My orders').click();

export async function expectEmptyBasket(page: Page) {
  await openTab(page, 'Basket');
  await expect(shown(page, 'Your order is empty')).toBeVisible();
}

/** The orders in the shop's database for one customer. */
export async function ordersOf(shop: Shop, customerName: string) {
  const { data } = await shop.admin('GET', 'orders');
  return data.filter((order) => order.customerName === customerName);
}

/** Changes a record as staff would. */
export async function editRecord(shop: Shop, route: string, change: object) {
  await shop.admin('PUT', route, { ...(await shop.admin('GET', route)), ...change });
}

/** The page itself still loads, but the API and the pictures do not. Routing also turns the HTTP cache off. */
export async function cutOffApi(page: Page) {
  const isApi = (url: URL) => /^\/(catalog$|orders$|feedback$|media\/)/.test(url.pathname);
  await page.route(isApi, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(isApi);
}

/** The keys in one of the app's IndexedDB databases, to wait for what it stores in the background. */
export const storedKeys = (page: Page, database: string): Promise<string[]> =>
  page.evaluate(async (name) => {
    const done = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some((one) => one.name === name)) return [];
    const db = await done(indexedDB.open(name));
    const [table] = db.objectStoreNames;
    return done(db.transaction(table).objectStore(table).getAllKeys()).finally(() => db.close());
  }, database);
