import { expect, test, type Shop } from '../support/shop';
import {
  aPicture,
  DESKTOP,
  field,
  fillIn,
  follow,
  heading,
  pick,
  press,
  saveTo,
  signIn,
  swatch,
  upload,
} from '../support/staff';
import { chooseFiles, dragOver } from '../support/stocking';

test.use(DESKTOP);

const named = async (shop: Shop, list: string, name: string) =>
  (await shop.admin('GET', list)).data.find((record) => record.name === name);

test('a search starts from the first page, and clearing it brings every row back', async ({ page, shop }) => {
  await signIn(page, shop, 'models?page=2&perPage=50');
  await expect(page.getByText('51-100 of 120')).toBeVisible();
  await field(page, 'Search').pressSequentially('NEVA 1');
  await expect(page.locator('tbody').getByRole('link').filter({ hasNotText: 'Neva' })).toHaveCount(0);
  await expect(page.getByRole('link', { name: 'Neva 1', exact: true })).toBeVisible();
  await field(page, 'Search').clear();
  await expect(page.getByText('1-50 of 120')).toBeVisible();
});

test('a row opened just as the search takes effect stays open', async ({ page, shop }) => {
  await page.clock.install();
  await signIn(page, shop, 'models');
  for (const [text, pauseMs] of [
    ['Ne', 199],
    ['Nev', 200],
  ] as const) {
    const row = page.getByRole('link', { name: 'Neva 1', exact: true });
    await expect(row).toBeVisible();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await field(page, 'Search').fill(text);
    await page.clock.runFor(pauseMs);
    await row.click();
    await page.clock.runFor(1_000);
    await page.clock.resume();
    await expect(heading(page)).toHaveText('Neva 1');
    await page.goBack();
  }
  await expect(field(page, 'Search')).toHaveValue('Nev');
});

test('price fields read prices as people type them, and never guess', async ({ page, ownShop }) => {
  const shop = await ownShop();
  await signIn(page, shop, 'models');
  await field(page, 'Search').fill('NEVA 1');
  await follow(page, 'Neva 1');
  for (const typed of ['13 500', '13 500 ₽']) {
    await field(page, 'Base price').fill('1');
    await field(page, 'Base price').fill(typed);
    await expect(page.getByTestId('preview-price')).toHaveText('13,500 ₽');
  }

  await field(page, 'Base price').fill('13,5');
  await press(page, 'Save');
  await expect(page.getByText('Enter whole roubles')).toBeVisible();
  await expect(field(page, 'Base price')).toBeFocused();
  expect((await named(shop, 'models', 'Neva 1')).basePrice).toBe(12_000);

  await field(page, 'Base price').fill('13 500 ₽');
  await saveTo(page, 'Door models');
  expect(await named(shop, 'models', 'Neva 1')).toMatchObject({ basePrice: 13_500, isSample: false });
});

test('a model that no one could order is refused until it can be', async ({ page, ownShop }) => {
  const shop = await ownShop();
  await signIn(page, shop, 'models/create');
  await fillIn(page, { Name: 'Onega', Collection: 'Lakes', 'Base price': '20000', 'Width 2': '60' });
  await field(page, 'Glazed').check();
  await expect(page.getByText('It needs: color, casing, glass')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByText('Tick at least one')).toHaveCount(3);
  await expect(page.getByText('This looks like centimetres')).toBeVisible();

  await press(page, 'Remove size 2');
  await press(page, 'Make size 3 the default');
  for (const [kind, name] of [
    ['Color', 'Black'],
    ['Color', 'Oak'],
    ['Casing', 'Flat'],
    ['Glass', 'Satin'],
  ])
    await swatch(page, kind, name).check();
  await pick(page, 'Default color', 'Oak');
  await expect(page.getByTestId('preview-price')).toHaveText('21,500 ₽');
  await saveTo(page, 'Door models');

  const model = await named(shop, 'models', 'Onega');
  expect(model.colorIds).toEqual([
    (await named(shop, 'options', 'Oak')).id,
    (await named(shop, 'options', 'Black')).id,
  ]);
  expect(model.standardSizes.map((size) => size.widthMm)).toEqual([900, 800, 700]);
});

test('a duplicate takes an existing leaf design, and panes are drawn, moved and typed', async ({ page, ownShop }) => {
  const shop = await ownShop();
  const [source, design] = [await named(shop, 'models', 'Neva 1'), await named(shop, 'models', 'Verona 2')];
  await signIn(page, shop, `models/${source.id}`);
  await follow(page, 'Duplicate');
  await expect(field(page, 'Name')).toHaveValue('Neva 1 (copy)');
  const colors = page.getByRole('group', { name: 'Color' });
  await field(colors, 'Search').fill('wenge');
  await page.keyboard.press('Enter');
  await expect(colors.getByRole('checkbox')).toHaveCount(1);
  await press(page, 'Choose an existing design');
  await press(page, 'Verona 2');

  await dragOver(page.getByTestId('marks-canvas'), [0.75, 0.9], [0.25, 0.8]);
  await dragOver(page.getByTestId('marks-canvas'), [0.5, 0.85], [1.5, 0.85]);
  await field(page, 'Pane height, %').fill('15');
  await saveTo(page, 'Door models');

  const copy = await named(shop, 'models', 'Neva 1 (copy)');
  const near = (value: number) => expect.closeTo(value, 2);
  expect(copy).toMatchObject({ reliefUrl: design.reliefUrl, colorIds: source.colorIds, images: [], hidden: true });
  expect(copy.panes).toEqual([...design.panes, { x: near(0.5), y: near(0.8), width: near(0.5), height: 0.15 }]);
  expect(await named(shop, 'models', 'Neva 1')).toEqual(source);
});

test('an option is shown on a door at once, keeps an uploaded swatch, and explains a bad file', async ({
  page,
  shop,
}) => {
  await signIn(page, shop, 'options/create');
  await upload(page, 'Layer', { name: 'прайс.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') });
  await expect(page.getByText('прайс.png: This kind of file cannot be used here')).toBeVisible();

  const uploaded = page.waitForResponse(/uploads/);
  await upload(page, 'Layer', await aPicture('#336699'));
  const { url } = await (await uploaded).json();
  await expect(page.getByRole('img', { name: 'On a door' }).locator(`image[href="${url}"]`)).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Replace: Swatch' })).toBeVisible();

  const shownSwatch = page.getByRole('region', { name: 'Pictures' }).locator('img').last();
  async function replace(label: string, color: string) {
    await Promise.all([page.waitForResponse(/uploads/), chooseFiles(page, `Replace: ${label}`, await aPicture(color))]);
    await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
    return shownSwatch.getAttribute('src');
  }
  const first = await shownSwatch.getAttribute('src');
  expect(await replace('Layer', '#993366')).not.toBe(first);
  const own = await replace('Swatch', '#00ff00');
  expect(await replace('Layer', '#336699')).toBe(own);
  await press(page, 'Make from the layer');
  await expect(shownSwatch).toHaveAttribute('src', first!);

  await pick(page, 'Kind', 'Casing');
  await replace('Layer', '#ffffff');
  await expect(page.getByText('Choose a stock profile')).toBeVisible();
});

test('deleting an option in use names its models, and never strands one', async ({ page, ownShop }) => {
  const shop = await ownShop();
  const [iris, oak, neva] = [
    await named(shop, 'options', 'Iris'),
    await named(shop, 'options', 'Oak'),
    await named(shop, 'models', 'Neva 1'),
  ];
  await shop.admin('PUT', `models/${neva.id}`, { ...neva, colorIds: [oak.id] });
  const dialog = page.getByRole('dialog');

  await signIn(page, shop, `options/${oak.id}`);
  await press(page, 'Delete');
  await press(dialog, 'Delete');
  await expect(dialog).toContainText('It cannot be deleted until these have another one (1): Neva 1');
  await expect(dialog.getByRole('button')).toHaveText(['Close']);
  await press(dialog, 'Close');

  await page.goto(`${shop.url}/admin#/options/${iris.id}`);
  await expect(heading(page)).toHaveText('Iris');
  await press(page, 'Delete');
  await press(dialog, 'Delete');
  await expect(dialog).toContainText('Verona 2');
  await press(dialog, 'Remove from these models and delete');
  await expect(heading(page)).toHaveText('Options');
  expect(JSON.stringify((await shop.catalog()).models)).not.toContain(`"${iris.id}"`);
});
