import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/shop';
import { button, livePrice } from '../support/shopper';

/** Raw touches, which land on whatever is there by then. */
async function tapTwice(page: Page, control: Locator) {
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  for (const wait of [150, 600]) {
    await page.touchscreen.tap(x + width * 0.8, y + height / 2);
    await page.waitForTimeout(wait);
  }
}

test('two quick taps on Configure, Save design, Save or Add to order are one action', async ({ page }) => {
  await page.goto('/doors/neva-1');
  await tapTwice(page, button(page, 'Configure'));
  await expect(livePrice(page)).toBeVisible();
  await tapTwice(page, button(page, 'Save design'));
  await tapTwice(page, button(page, 'Save'));
  await expect(page.getByText('Design saved')).toBeVisible();
  await tapTwice(page, button(page, 'Add to order'));

  await page.goto('/saved');
  await expect(page.getByRole('tab', { name: 'Basket, 1' })).toBeVisible();
  await expect(page.getByText(/^Neva 1/)).toHaveCount(1);
});
