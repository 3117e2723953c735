import { designCards, field, fillBasket, fillOrderForm, orderNumber, submitOrder } from '../support/checkout';
import { expect, test } from '../support/shop';
import { button, openConfigurator, saveDesign } from '../support/shopper';

test.use({ viewport: { width: 1366, height: 600 }, isMobile: false, hasTouch: false });

test('saved designs stand side by side', async ({ page }) => {
  for (const modelId of ['neva-1', 'verona-2']) {
    await openConfigurator(page, modelId);
    await saveDesign(page);
  }
  await button(page, 'View saved').click();
  await expect(designCards(page)).toHaveCount(2);
  const [left, right] = await Promise.all([0, 1].map((at) => designCards(page).nth(at).boundingBox()));
  expect(right.y).toBe(left.y);
  expect(right.x).toBeGreaterThan(left.x + left.width);
});

test('the order form keeps its button in sight beside the fields, under a long order', async ({ page }) => {
  await fillBasket(page, ['neva-1', 'neva-2', 'verona-2', 'line-5']);
  await fillOrderForm(page);
  await expect(button(page, 'Submit order')).toBeInViewport({ ratio: 1 });

  await field(page, 'Address').clear();
  await field(page, 'Name').click();
  await submitOrder(page);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await field(page, 'Address').fill('1 Sample Street');
  await submitOrder(page);
  await orderNumber(page);
});

test('the comparison answers beside the fields, which stay open', async ({ page }) => {
  await page.goto('/compare-systems');
  await field(page, 'Opening width').fill('790');
  await field(page, 'Opening height').fill('2070');
  await field(page, 'Wall thickness').fill('100');
  await field(page, 'Free wall beside the opening').fill('800');
  await expect(page.getByRole('button', { name: /^Bifold.*Fits/ })).toBeInViewport({ ratio: 1 });
  await page.reload();
  await expect(field(page, 'Opening width')).toHaveValue('790');
});
