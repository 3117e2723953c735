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

test('two quick taps on a drop-down open it, and two more close it', async ({ page }) => {
  await page.goto('/contact');
  const topic = button(page, 'Topic: Question');
  const { x, y, width, height } = await topic.boundingBox();
  await tapTwice(page, topic);
  await expect(page.getByRole('radio', { name: 'Complaint' })).toBeVisible();

  for (const pause of [150, 600]) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.waitForTimeout(pause);
  }
  await expect(page.getByRole('radio')).toHaveCount(0);
});
