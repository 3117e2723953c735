import { expect, test } from '../support/shop';
import { button } from '../support/shopper';

for (const section of ['news', 'products', 'stores']) {
  test(`${section}: loading, failed and empty states`, async ({ page, ownShop }) => {
    const { url } = await ownShop({ SAMPLE_MODELS: '0' });
    let fail;
    const failure = new Promise((resolve) => (fail = resolve));
    let reachable = false;
    await page.route('**/catalog*', (route) => (reachable ? route.continue() : failure.then(() => route.abort())));
    await page.goto(`${url}/${section}`);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    fail();
    await expect(page.getByRole('heading', { name: 'Connect to load the catalog' })).toBeVisible();
    await expect(button(page, 'Retry')).toBeVisible();
    reachable = true;
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await expect(page.getByRole('heading', { name: `No ${section} yet` })).toBeVisible();
  });
}
