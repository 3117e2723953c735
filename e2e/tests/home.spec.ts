import { expect, test } from '../support/shop';
import { button } from '../support/shopper';

test('each tile opens its section, and Back returns', async ({ page }) => {
  await page.goto('/');
  const paths = {
    'Premium line': '/premium',
    'Interior products': '/products',
    'Door systems': '/systems',
    Stores: '/stores',
    Feedback: '/contact',
  };
  for (const [tile, path] of Object.entries(paths)) {
    await button(page, tile).click();
    await expect(page).toHaveURL(path);
    await expect(page.getByRole('heading', { name: tile, level: 1 })).toBeVisible();
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/');
  }
  await button(page, 'Doors').click();
  await expect(page).toHaveURL('/doors');
});

test('without waiting for the catalog, Home shows three news items and the social profiles', async ({ page, shop }) => {
  const { news, socialLinks } = await shop.catalog();
  await page.route('**/catalog', () => undefined);
  await page.addInitScript('window.open = (url) => void (window.opened = url)');
  await page.goto('/');
  for (const [at, item] of news.sort((a, b) => b.date.localeCompare(a.date)).entries())
    await expect(page.getByText(item.title)).toHaveCount(at < 3 ? 1 : 0);

  await page.getByRole('link', { name: socialLinks[0].network }).click();
  await expect.poll(() => page.evaluate('window.opened')).toBe(socialLinks[0].url);
});

test('the theme follows the system until it is switched, and the switch is kept', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(17, 17, 19)');
  await button(page, 'Switch to the light theme').click();
  await expect(button(page, 'Switch to the dark theme')).toBeVisible();
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(242, 242, 247)');
});

test('an unknown path says so', async ({ page }) => {
  await page.goto('/no/such/page');
  await button(page, 'Go to Home').click();
  await expect(button(page, /Design your door/)).toBeVisible();
});
