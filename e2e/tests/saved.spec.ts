import { violationsOn } from '../support/axe';
import { checkOut, designCards, field, grandTotal, ordersOf, shown } from '../support/checkout';
import { expect, test } from '../support/shop';
import {
  addToOrder,
  button,
  chooseOption,
  enterCustomSize,
  livePrice,
  openConfigurator,
  openTab,
  saveDesign,
  viewBasket,
} from '../support/shopper';

async function saveAndView(page, name: string) {
  await saveDesign(page, name);
  await button(page, 'View saved').click();
  await expect(designCards(page).first()).toContainText(name);
}

/** Drags a finger across the first design. */
async function swipe(page, distance: number) {
  const box = await designCards(page).first().boundingBox();
  const touch = await page.context().newCDPSession(page);
  const at = (step: number) => [{ x: box.x + box.width - 50 + (distance * step) / 10, y: box.y + 50 }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 10; step++) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('Acceptance check 1: a fresh install has no saved designs', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Saved');
  await expect(shown(page, 'No saved designs yet')).toBeVisible();
  await button(page, 'Browse the catalog').click();
  await expect(page.getByTestId('model-card').first()).toBeVisible();
});

test('Acceptance check 5: a design is saved, renamed and deleted', async ({ page }) => {
  await openConfigurator(page, 'neva-1');
  await chooseOption(page, 'Color', 'Oak');
  await saveAndView(page, 'Hall');
  await expect(designCards(page)).toHaveText([/Neva 1 · Oak.*13,500/]);
  expect(await violationsOn(page, ['wcag2a', 'wcag2aa'])).toEqual([]);

  await button(page, 'Rename Hall').click();
  await field(page, 'Design name').fill('  Детская ');
  await button(page, 'Save').click();
  await expect(designCards(page)).toContainText('Детская');
  await page.reload();
  await expect(designCards(page)).toContainText('Детская');

  await swipe(page, -200);
  await button(page, 'Cancel').click();
  await expect(designCards(page)).toHaveCount(1);
  await expect.poll(async () => (await designCards(page).boundingBox()).x).toBeCloseTo(16, 0);
  await swipe(page, -200);
  await button(page, 'Delete').click();
  await expect(shown(page, 'No saved designs yet')).toBeVisible();
});

test('a drag with a mouse asks to delete, and does not open the design', async ({ page }) => {
  await openConfigurator(page, 'neva-1');
  await saveAndView(page, 'Hall');
  const box = await designCards(page).boundingBox();
  await page.mouse.move(box.x + 300, box.y + 50);
  await page.mouse.down();
  await page.mouse.move(box.x + 120, box.y + 50, { steps: 10 });
  await page.mouse.up();
  await button(page, 'Cancel').click();
  await expect(page).toHaveURL(/\/saved$/);
  await designCards(page).getByText('Hall').click();
  await expect(livePrice(page)).toBeVisible();
});

test('a design reopens, and is updated or saved as new', async ({ page }) => {
  await openConfigurator(page, 'neva-1');
  await saveAndView(page, 'Hall');
  for (const [color, action] of [
    ['Oak', 'Update design'],
    ['Walnut', 'Save as new'],
  ]) {
    await designCards(page).getByText('Hall').click();
    await chooseOption(page, 'Color', color);
    await button(page, 'Save design').click();
    await button(page, action).click();
    await button(page, 'View saved').click();
  }
  await expect(designCards(page)).toHaveText([/Walnut/, /Oak/]);

  await button(page, 'Delete Hall').first().click();
  await button(page, 'Delete').click();
  await expect(designCards(page)).toHaveText([/Oak/]);
});

test('the custom-size surcharge survives saving, reopening and checkout', async ({ page, shop }) => {
  const price = async () => Number((await livePrice(page).innerText()).replace(/\D/g, ''));
  await openConfigurator(page, 'verona-2');
  const expected = (await price()) + 9_780;
  await enterCustomSize(page, '900', '2100');
  await saveAndView(page, 'Tall');

  await page.reload();
  await designCards(page).getByText('Tall').click();
  await expect.poll(price).toBe(expected);
  await button(page, 'Back').click();
  await addToOrder(page);
  await viewBasket(page);
  await expect(grandTotal(page)).toContainText(expected.toLocaleString('en'));
  await checkOut(page, 'Kira Custom');
  expect(await ordersOf(shop, 'Kira Custom')).toMatchObject([
    { total: expected, lines: [{ door: { choice: { isCustomSize: true, widthMm: 900, heightMm: 2100 } } }] },
  ]);
});
