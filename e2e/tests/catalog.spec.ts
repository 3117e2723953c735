import { expect, test } from '../support/shop';
import { button, livePrice } from '../support/shopper';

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
        .map((card) => ({ box: card.getBoundingClientRect(), name: card.querySelector('span').textContent }))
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

test('search ignores case, and a search with no match can be reset', async ({ page }) => {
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

  await search.fill('  nEVA 1');
  await button(page, /^Neva 1 .*from 12,000/).click();
  await expect(page.getByText('Available sizes')).toBeVisible();
  await page.getByRole('radio', { name: 'Picture 2 of 3' }).click();
  await expect(page.getByRole('radio', { name: 'Picture 2 of 3' })).toBeChecked();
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
