import { expect, test } from '../support/shop';
import { button, livePrice, tapTwice } from '../support/shopper';

test('two quick taps on Configure, Save design, Save or Add to order are one action', async ({ page }) => {
  await page.goto('/doors/neva-1');
  await tapTwice(page, button(page, 'Configure'), 150);
  await expect(livePrice(page)).toBeVisible();
  await tapTwice(page, button(page, 'Save design'), 150);
  await tapTwice(page, button(page, 'Save'), 150);
  await expect(page.getByText('Design saved')).toBeVisible();
  await tapTwice(page, button(page, 'Add to order'), 150);

  await page.goto('/saved');
  await expect(page.getByRole('tab', { name: 'Basket, 1' })).toBeVisible();
  await expect(page.getByText(/^Neva 1/)).toHaveCount(1);
});
