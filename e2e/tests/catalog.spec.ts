import sharp from 'sharp';
import { expect, test } from '../support/shop';
import { button, livePrice, option } from '../support/shopper';

const count = (page) => page.getByTestId('model-count');
const chip = (page, name) => page.getByRole('checkbox', { name });
const expectCount = (page, models) => expect(count(page)).toHaveText(new RegExp(`^${models.length} models?$`));

test('the grid is virtualised, and each filter narrows it', async ({ page, shop }) => {
  const { models } = await shop.catalog();
  await page.goto('/doors');
  await expect(count(page)).toHaveText('120 models');
  expect(await page.getByTestId('model-card').count()).toBeLessThan(30);

  let left = models;
  for (const [name, keeps] of [
    ['Classic', (model) => model.style === 'classic'],
    ['Glazed', (model) => model.glazed],
    ['Premium line', (model) => model.isPremium],
  ]) {
    await chip(page, name).click();
    await expectCount(page, (left = left.filter(keeps)));
  }
  await chip(page, 'Solid').click();
  await button(page, 'Collection').click();
  const { collection } = left[0];
  await page.getByRole('radio', { name: collection }).click();
  await expectCount(
    page,
    models.filter((model) => model.collection === collection && model.style === 'classic' && !model.glazed),
  );
});

test('a tap turns a filter once, and scrolling then meets every match once, in order', async ({ page, shop }) => {
  const matches = (await shop.catalog()).models.filter((model) => model.isPremium);
  await page.goto('/doors');
  await chip(page, 'Premium line').tap();
  await expectCount(page, matches);

  const seen = new Set<string>();
  const names = () =>
    page.getByTestId('model-card').evaluateAll((cards) =>
      cards
        .map((card) => ({
          box: card.getBoundingClientRect(),
          name: card.querySelector('[data-testid=model-name]').textContent,
        }))
        .filter(({ box }) => box.bottom > 200 && box.top < innerHeight - 100)
        .sort((a, b) => Math.round(a.box.top - b.box.top) || a.box.left - b.box.left)
        .map(({ name }) => name),
    );
  await page.mouse.move(195, 500);
  await expect(async () => {
    const showing = await names();
    expect(new Set(showing).size).toBe(showing.length);
    for (const name of showing) seen.add(name);
    await page.mouse.wheel(0, 150);
    expect([...seen]).toEqual(matches.map((model) => model.name));
  }).toPass({ intervals: [300] });
});

test('search forgives the way it is typed, and a search with no match can be reset', async ({ page }) => {
  await page.goto('/doors');
  const search = page.getByRole('textbox', { name: 'Search by name' });
  await search.fill('nothing like it');
  await expect(page.getByText('No models match')).toBeVisible();
  await button(page, 'Reset filters').click();
  await expect(count(page)).toHaveText('120 models');
  await expect(search).toHaveValue('');

  await search.fill('nothing like it');
  await expect(page.getByText('No models match')).toBeVisible();
  await button(page, 'Clear the search').click();
  await expect(count(page)).toHaveText('120 models');
  await expect(search).toHaveValue('');
  await expect(button(page, 'Clear the search')).toBeHidden();

  await search.fill('  нЕВА-1');
  await button(page, /^Neva 1 .*from 12,000/).click();
  await expect(page.getByText('Available sizes')).toBeVisible();
  await page.getByRole('radio', { name: 'Picture 2 of 4' }).click();
  await expect(page.getByRole('radio', { name: 'Picture 2 of 4' })).toBeChecked();
  await button(page, 'Configure').click();
  await expect(livePrice(page)).toHaveText('12,000 ₽');
});

test('the premium line is the catalog, filtered, with its note', async ({ page, shop }) => {
  await page.goto('/premium');
  await expect(page.getByText(/Made in Spain.*custom size/)).toBeVisible();
  await expectCount(
    page,
    (await shop.catalog()).models.filter((model) => model.isPremium),
  );
});

test('a color goes from the filter to the configurator, and the detail page scrolls from its picture', async ({
  page,
  context,
}) => {
  await page.goto('/doors');
  await button(page, 'Color').click();
  await page.getByRole('radio', { name: 'Oak', exact: true }).click();
  await page.getByRole('textbox', { name: 'Search by name' }).fill('мукщтф2');
  await button(page, /^Verona 2 .*from 50,400/).click();
  await expect(page).toHaveURL(/color=/);
  await expect(page.getByTestId('model-prices')).toHaveText(/from 48,900.*As pictured: 64,700/);

  const gallery = page.getByRole('img', { name: 'Verona 2' });
  const cdp = await context.newCDPSession(page);
  async function drag(across: number, down: number) {
    await gallery.tap({ trial: true });
    for (let step = 0; step <= 10; step++) {
      const touchPoints = [{ x: 100 + (across * step) / 10, y: 300 + (down * step) / 10 }];
      await cdp.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    }
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await expect(page.getByTestId('tap-shield')).toBeHidden();
  // The picture is a still one until the carousel has started.
  await expect(async () => {
    await drag(250, 0);
    await expect(page.getByRole('radio', { name: 'Picture 3 of 4' })).toBeChecked({ timeout: 3000 });
  }).toPass();
  await drag(0, -200);
  await expect.poll(async () => (await gallery.boundingBox()).y).toBeLessThan(0);

  await button(page, 'Configure').click();
  await expect(livePrice(page)).toHaveText('64,700 ₽');
  await expect(option(page, 'Color', 'Oak')).toBeChecked();
});

test('on a wide screen the grid gains columns, and a tall photo shows whole beside the details', async ({
  page,
  shop,
}) => {
  const [model] = (await shop.catalog()).models;
  const body = await sharp({ create: { width: 400, height: 1000, channels: 3, background: 'tan' } })
    .webp()
    .toBuffer();
  await page.route(`**${model.images[0]}`, (route) => route.fulfill({ body, contentType: 'image/webp' }));
  await page.setViewportSize({ width: 1366, height: 768 });
  await page.goto('/doors');
  const tops = () =>
    page.getByTestId('model-card').evaluateAll((cards) => cards.map((card) => card.getBoundingClientRect().top));
  await expect.poll(async () => (await tops()).filter((top, _, [first]) => top === first)).toHaveLength(6);

  const card = page.getByTestId('model-card').first();
  for (const frame of [card, page.getByRole('img', { name: model.name })]) {
    const photo = frame.locator('img').first();
    await expect.poll(() => photo.boundingBox().then(({ width, height }) => width / height)).toBeCloseTo(0.4);
    await expect(photo).toBeInViewport({ ratio: 0.999 });
    if (frame === card) await card.click();
  }
  expect((await page.getByText('Base price').boundingBox()).x).toBeGreaterThan(683);
});
