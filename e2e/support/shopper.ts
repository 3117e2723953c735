import { expect, type Locator, type Page } from '@playwright/test';

export const livePrice = (page: Page) => page.getByTestId('live-price');

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

export const fadedIn = (page: Page) =>
  page.waitForFunction(() =>
    [...document.querySelectorAll<HTMLElement>('[data-testid=fade-in]')].every((node) => node.style.opacity === '1'),
  );

/** Loads the configurator afresh. `origin` is for a test with a shop of its own. */
export async function openConfigurator(page: Page, modelId: string, origin = '') {
  await page.goto(`${origin}/doors/${modelId}/configure`);
  await expect(livePrice(page)).toBeVisible();
}

/** Reaches the configurator from a tab by tapping, with no page load, so that it also works offline. */
export async function browseToConfigurator(page: Page, modelName: string) {
  await openTab(page, 'Doors');
  await page.getByRole('textbox', { name: 'Search by name' }).fill(modelName);
  await page.getByTestId('model-card').getByText(modelName, { exact: true }).click();
  await button(page, 'Configure').click();
  await expect(livePrice(page)).toBeVisible();
}

export const option = (page: Page, kind: string, name: string) =>
  page.getByRole('radiogroup', { name: kind }).getByRole('radio', { name: new RegExp(`^${name}(,|$)`) });

export const chooseOption = (page: Page, kind: string, name: string) => option(page, kind, name).click();

export async function enterCustomSize(page: Page, width: string, height: string) {
  await chooseOption(page, 'Size', 'Custom size');
  await page.getByRole('textbox', { name: 'Width', exact: true }).fill(width);
  await page.getByRole('textbox', { name: 'Height', exact: true }).fill(height);
}

export async function addToOrder(page: Page) {
  await button(page, 'Add to order').click();
  await expect(page.getByText('Added to your order')).toBeVisible();
}

/** Follows the toast that `addToOrder` raised. */
export const viewBasket = (page: Page) => button(page, 'View basket').click();

export async function saveDesign(page: Page, name?: string) {
  await button(page, 'Save design').click();
  if (name) await page.getByRole('textbox', { name: 'Design name' }).fill(name);
  await button(page, 'Save').click();
  await expect(page.getByText('Design saved')).toBeVisible();
}

/** Two raw touches, of which the second lands on whatever is there by then. */
export async function tapTwice(page: Page, control: Locator, apartMs = 150) {
  await control.tap({ trial: true });
  const box = await control.boundingBox();
  for (const pause of [apartMs, 600]) {
    await page.touchscreen.tap(box.x + box.width * 0.8, box.y + box.height / 2);
    await page.waitForTimeout(pause);
  }
}
