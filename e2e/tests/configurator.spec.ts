import { violationsOn } from '../support/axe';
import { expect, test } from '../support/shop';
import {
  addToOrder,
  button,
  chooseOption,
  enterCustomSize,
  fadedIn,
  livePrice,
  openConfigurator,
  option,
} from '../support/shopper';

const priceOf = async (page) => Number((await livePrice(page).innerText()).replace(/\D/g, ''));
const preview = (page) => page.getByTestId('door-preview');
const picture = (page) => preview(page).screenshot({ animations: 'disabled' });

test('Acceptance check 2: a 1,500 color on a 12,000 model shows 13,500, with no request for it', async ({ page }) => {
  await openConfigurator(page, 'neva-1');
  await expect(livePrice(page)).toHaveText('12,000 ₽');
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await chooseOption(page, 'Color', 'Oak');
  await expect(livePrice(page)).toHaveText('13,500 ₽');
  expect(requests.filter((url) => !/\/media\/|\/assets\/|^blob:/.test(url))).toEqual([]);

  await button(page, /^Price details/).click();
  await expect(page.getByRole('dialog')).toContainText(/Base price12,000\s₽Color: Oak\+1,500\s₽.*One door13,500\s₽/);
});

test('Acceptance check 3: 900 × 2100 on a premium model adds 20%', async ({ page, shop }) => {
  const { basePrice } = (await shop.catalog()).models.find((model) => model.id === 'verona-2');
  await openConfigurator(page, 'verona-2');
  const standard = await priceOf(page);
  await enterCustomSize(page, '900', '2100');
  await expect.poll(() => priceOf(page)).toBe(standard + Math.round(basePrice * 0.2));
  await expect(preview(page).getByRole('img')).toHaveAccessibleName(/900\s×\s2100/);
});

test('Acceptance check 4: a custom width of 1300 shows an error and adds nothing', async ({ page }) => {
  await openConfigurator(page, 'verona-2');
  await enterCustomSize(page, '1300', '2100');
  await button(page, 'Add to order').click();
  await expect(page.getByText('Width must be 500–1200 mm')).toBeInViewport();
  await page.goto('/basket');
  await expect(page.getByText('Your order is empty')).toBeVisible();
});

test('every kind of option and the size change the picture, which stays in view with the price', async ({ page }) => {
  await openConfigurator(page, 'verona-2');
  for (const kind of ['Color', 'Casing', 'Decor', 'Glass', 'Size']) {
    const before = await picture(page);
    await page.getByRole('radiogroup', { name: kind }).getByRole('radio', { checked: false }).first().click();
    await expect.poll(async () => (await picture(page)).equals(before), kind).toBe(false);
    await expect(preview(page)).toBeInViewport({ ratio: 0.99 });
    await expect(livePrice(page)).toBeInViewport();
  }
});

test('while a new layer is on its way, the old door stays painted', async ({ page, shop }) => {
  const { layerUrl } = (await shop.catalog()).options.find((each) => each.id === 'color-oak');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(`**${layerUrl}`, (route) => held.then(() => route.continue()));
  await openConfigurator(page, 'neva-1');
  const style = '[data-testid=door-loading] { display: none !important }';
  const door = () => preview(page).locator('img').first().screenshot({ animations: 'disabled', style });
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=door-preview] img')].every((img: any) => img.complete),
  );
  await fadedIn(page);
  const white = await door();

  await chooseOption(page, 'Color', 'Oak');
  await expect(livePrice(page)).toHaveText('13,500 ₽');
  expect((await door()).equals(white)).toBe(true);
  release();
  await expect.poll(async () => (await door()).equals(white)).toBe(false);
});

test('a finger chooses by tapping a swatch, and not by scrolling its row', async ({ page }) => {
  await openConfigurator(page, 'verona-2');
  const row = page.getByRole('radiogroup', { name: 'Color' });
  const chosen = () => row.getByRole('radio', { checked: true }).getAttribute('aria-label');
  const before = await chosen();
  const third = row.getByRole('radio').nth(2);
  const { x, y } = await third.boundingBox();
  const cdp = await page.context().newCDPSession(page);
  for (const [type, left] of [
    ['touchStart', 0],
    ['touchMove', 30],
    ['touchMove', 80],
    ['touchMove', 81],
    ['touchEnd'],
  ] as const)
    await cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: left === undefined ? [] : [{ x: x + 40 - left, y: y + 40 }],
    });
  await expect.poll(() => row.evaluate((node) => node.scrollLeft)).toBeGreaterThan(0);
  expect(await chosen()).toBe(before);

  await third.tap();
  await expect(third).toBeChecked();
});

test('the door opens full screen and zooms', async ({ page }) => {
  await openConfigurator(page, 'verona-2');
  await button(page, 'Enlarge').click();
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await page.getByTestId('zoomed-door').boundingBox()).width).toBe(780);
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('zoomed-door')).toBeHidden();
});

test('a shared link reopens the exact door', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openConfigurator(page, 'verona-2');
  await page.getByRole('radiogroup', { name: 'Glass' }).getByRole('radio').last().click();
  await enterCustomSize(page, '1 010', '2150');
  const door = await preview(page).getByRole('img').getAttribute('aria-label');
  const price = await livePrice(page).innerText();
  await button(page, 'Share this door').click();
  await expect(page.getByText('Link copied')).toBeVisible();

  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(preview(page).getByRole('img')).toHaveAccessibleName(door);
  await expect(livePrice(page)).toHaveText(price);
});

test('a shared link starts with PUBLIC_URL', async ({ page, context, ownShop }) => {
  const { url } = await ownShop({ PUBLIC_URL: 'http://doors.example.com' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openConfigurator(page, 'neva-1', url);
  await button(page, 'Share this door').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^http:\/\/doors\.example\.com\/doors\/neva-1\//,
  );
});

test('a link with an unknown model or option says so', async ({ page }) => {
  await page.goto('/doors/no-such-door/configure');
  await expect(page.getByText('No longer available')).toBeVisible();
  await page.goto('/doors/neva-1/configure?color=color-oak&casing=no-such-casing');
  await expect(page.getByText(/we chose another: casing/)).toBeVisible();
  await expect(option(page, 'Color', 'Oak')).toBeChecked();
});

test('the quantity shows its total beside the price of one door, and reaches the basket', async ({ page }) => {
  await openConfigurator(page, 'neva-1');
  await button(page, 'Increase quantity').click({ clickCount: 2 });
  await expect(button(page, /^Price details/)).toContainText('12,000 ₽× 3 = 36,000 ₽');
  await addToOrder(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Basket, 3' })).toBeVisible();
});

test('the strip leads to the opening, which is typed in one go and picks the size', async ({ page }) => {
  const pictureHeight = async () => (await preview(page).boundingBox()).height;
  const link = (name) => page.getByRole('tab', { name });
  await openConfigurator(page, 'neva-2');
  const large = await pictureHeight();
  await link('Glass').click();
  await expect(link('Glass')).toHaveAttribute('aria-selected', 'true');
  expect(await pictureHeight()).toBe(large);
  await link('Size').click();
  await expect.poll(pictureHeight).toBeLessThan(126);
  // A scroll that stops halfway is carried on.
  await page.getByTestId('choices').evaluate((list) => (list.scrollTop -= 40));
  await expect.poll(pictureHeight).toBeGreaterThan(large - 2);

  const fields = ['Opening width', 'Opening height', 'Wall thickness'].map((name) => page.getByLabel(name));
  for (const keys of ['13002070120', '1300\t2070\t120', '1300\n2070\n120', '1300 x 2070, 120']) {
    for (const field of fields) await field.clear();
    await fields[0].click();
    for (const key of keys) await page.keyboard.press({ '\t': 'Tab', '\n': 'Enter' }[key] ?? key);
    expect(await Promise.all(fields.map((field) => field.inputValue())), keys).toEqual(['1300', '2070', '120']);
  }
  await expect(page.getByText('A standard double door fits')).toBeInViewport({ ratio: 1 });
  await chooseOption(page, 'How it opens', 'Hinges left, in');
  await chooseOption(page, 'Room', 'Living room');
  await expect(page.getByTestId('door-summary')).toHaveText(/Living room.*Double, 2\s×\s600.*Left leaf first/s);
  expect(await violationsOn(page, ['wcag2a', 'wcag2aa'])).toEqual([]);

  await link('Fittings').click();
  await expect(option(page, 'Handles', 'None')).toBeInViewport({ ratio: 1 });
  await link('Color').click();
  await expect.poll(pictureHeight).toBe(large);
});

test('a wide screen gives the door a pane, and turning the screen keeps the choices', async ({ page }) => {
  await openConfigurator(page, 'neva-1');
  await chooseOption(page, 'Color', 'Oak');
  await page.getByLabel('Opening width').fill('68');
  await page.setViewportSize({ width: 1366, height: 768 });
  await expect.poll(async () => (await preview(page).boundingBox())?.height).toBeGreaterThan(700);
  const pane = await preview(page).boundingBox();
  expect((await option(page, 'Color', 'Oak').boundingBox()).x).toBeGreaterThan(pane.x + pane.width);
  await expect(livePrice(page)).toHaveText('13,500 ₽');
  await expect(page.getByLabel('Opening width')).toHaveValue('68');
});
