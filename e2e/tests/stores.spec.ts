import type { Page } from '@playwright/test';
import { expect, test } from '../support/shop';
import { button } from '../support/shopper';

const rows = (page: Page) => page.getByRole('button').filter({ hasText: 'Sample' });
const named = (...names: string[]) => names.map((name) => new RegExp(name));

const BY_CITY = named('Flagship', 'North', 'Riverside', 'Central', 'Factory', 'Petrograd');
const NEAR_FACTORY = { latitude: 59.86, longitude: 30.32 };
const BY_DISTANCE = named('Factory.*0\\.9\\skm', 'Central', 'Petrograd', 'North', 'Flagship', 'Riverside');

test('Acceptance check 10: with location denied, stores are sorted by city and the enable banner is shown', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await button(page, 'Stores').click();
  await expect(page.getByText(/Location is off/)).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Moscow', 'St. Petersburg']);
  await expect(rows(page)).toHaveText(BY_CITY);

  await button(page, 'Enable location').click();
  await context.setGeolocation(NEAR_FACTORY);
  await context.grantPermissions(['geolocation']);
  await button(page, 'Check again').click();
  await expect(rows(page)).toHaveText(BY_DISTANCE);
  await expect(button(page, 'Enable location')).toHaveCount(0);
});

test('a store shows its hours and phone, and Route hands its position to the maps app', async ({ page }) => {
  await page.addInitScript(() => (window.open = (url) => void (window.opened = url)));
  await page.goto('/stores');
  await button(page, /Central showroom/).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Daily 10:00–21:00');
  await expect(sheet).toContainText('+7 000 000-00-01');
  await expect(button(page, 'Call')).toBeVisible();
  await button(page, 'Route').click();
  expect(await page.evaluate(() => window.opened)).toBe('https://maps.apple.com/?daddr=59.934300,30.335100');
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: NEAR_FACTORY });

  test('the nearest store leads, also offline', async ({ page, context }) => {
    await page.goto('/stores');
    await expect(rows(page)).toHaveText(BY_DISTANCE);
    await button(page, 'Back').click();
    await context.setOffline(true);
    await expect(page.getByText('Showing the saved catalog')).toBeVisible();
    await button(page, 'Stores').click();
    await expect(rows(page)).toHaveText(BY_DISTANCE);
  });

  test('a position that never arrives leaves a working list', async ({ page }) => {
    await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => void (window.asked = true)));
    await page.clock.install();
    await page.goto('/stores');
    await expect(rows(page)).toHaveText(BY_CITY);
    await page.waitForFunction('window.asked');
    await page.clock.fastForward(10_000);
    await expect(page.getByText(/could not find where you are/)).toBeVisible();
    await expect(button(page, 'Retry')).toBeVisible();
  });
});
