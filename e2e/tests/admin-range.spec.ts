import type { Page } from '@playwright/test';
import { workbook } from '../../backend/tests/support/workbook';
import { orderMaker } from '../bench/support/stocked-shop';
import { violationsOn } from '../support/axe';
import { expect, test } from '../support/shop';
import { DESKTOP, field, follow, heading, openSection, pick, press, saveTo, signIn } from '../support/staff';

test.use(DESKTOP);

const chooseList = (page: Page, file) => page.locator('input[type=file]').setInputFiles(file);
const rowOf = (page: Page, text: string) =>
  page.getByRole('row').filter({ has: page.getByText(text, { exact: true }) });

async function expectAccessible(page: Page) {
  const serious = async () =>
    (await violationsOn(page)).filter(({ impact }) => impact === 'serious' || impact === 'critical');
  await expect
    .poll(async () => (await serious()).map(({ id, nodes }) => `${id}: ${nodes[0].html}`), { timeout: 30_000 })
    .toEqual([]);
}

test('a maker’s list is corrected, imported and taken back; the export and pasted cells import too', async ({
  page,
  ownShop,
}) => {
  const shop = await ownShop();
  const hidden = async () => (await shop.admin('GET', 'models?hidden=true')).data;
  const pattern = (await shop.catalog()).models.find(({ name }) => name === 'Verona 2');
  const buffer = await workbook({
    Обложка: [['Фабрика дверей']],
    Двери: [
      ['Прайс-лист'],
      ['Артикул', 'Модель', 'Размеры', 'Цена ПГ', 'Цена ПО'],
      ['001949', 'Ладога', '600*2000\n700*2000', 7000, '7 420,00'],
      ['001950', 'Онега', null, 8000, 'по запросу'],
      [null, 'Neva 1', null, 12_000, 12_900],
    ],
  });
  await signIn(page, shop, 'priceList');
  await chooseList(page, { name: 'прайс.xlsx', mimeType: 'application/octet-stream', buffer });
  await expect(page.getByText('Which column is your price')).toBeVisible();
  await pick(page, 'Column E', 'Price');
  await expect(page.getByRole('listitem')).toContainText('Двери, row 4 · Онега“по запросу” is not clear as a price');
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
  await expectAccessible(page);
  await press(page, 'Skip: Двери, row 4');
  await page.getByRole('combobox', { name: 'New models take' }).fill('верона 2');
  await page.getByRole('option', { name: /^Verona 2 / }).click();
  await expect(rowOf(page, 'Neva 1').last()).toContainText(/12,000\s₽.*12,900\s₽/);
  await press(page, 'Apply');
  await expect(page.getByText('Changed: 1. Added: 1.')).toBeVisible();
  expect(await hidden()).toMatchObject([{ article: '001949', basePrice: 7420, colorIds: pattern.colorIds }]);

  const saving = page.waitForEvent('download');
  await press(page, 'Export to Excel');
  await chooseList(page, await (await saving).path());
  await expect(page.getByText('Nothing would change.')).toBeVisible();
  await expect(page.getByText('To change: 0. To add: 0.')).toBeVisible();
  await press(page, 'Choose another list');
  await field(page, 'Or paste cells').fill('001949\t8 000');
  await press(page, 'Read the cells');
  await expect(rowOf(page, 'Ладога')).toContainText(/7,420\s₽.*8,000\s₽/);

  await openSection(page, 'Bulk changes');
  await press(rowOf(page, 'прайс.xlsx'), 'Undo');
  await press(page.getByRole('dialog'), 'Undo');
  await expect(rowOf(page, 'прайс.xlsx')).toContainText('Taken back');
  expect(await hidden()).toEqual([]);
});

test('all filtered rows are repriced, and ticked ones given a color, hidden and brought back', async ({
  page,
  ownShop,
}) => {
  const shop = await ownShop();
  const { models: before, options } = await shop.catalog();
  const classic = before.filter(({ style }) => style === 'classic').length;
  const dialog = page.getByRole('dialog');
  await signIn(page, shop, 'models');
  await pick(page, 'Style', 'Classic');
  await rowOf(page, 'Neva 1').getByRole('checkbox').check();
  await press(page, `Select all ${classic}`);
  await expectAccessible(page);
  await press(page, 'Change prices');
  await dialog.getByRole('textbox', { name: 'Percentage' }).fill('7');
  await pick(page, 'Round to', '100 ₽');
  await expect(rowOf(page, 'Neva 1')).toContainText(/12,000\s₽.*12,800\s₽/);
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Apply' }).dblclick();
  await expect(page.getByText(`Records changed: ${classic}`)).toBeVisible();
  expect((await shop.catalog()).models.map(({ basePrice }) => basePrice)).toEqual(
    before.map(({ style, basePrice }) =>
      style === 'classic' ? Math.round((basePrice * 107) / 10_000) * 100 : basePrice,
    ),
  );

  const color = options.find(({ id, kind }) => kind === 'color' && !before[0].colorIds.includes(id));
  await rowOf(page, before[0].name).getByRole('checkbox').check();
  await press(page, 'Add an option');
  await dialog.getByRole('combobox').fill(color.name);
  await page.getByRole('option', { name: color.article }).click();
  await expect(rowOf(page, before[0].name)).toContainText(`${before[0].colorIds.length + 1} (${color.name})`);
  await press(dialog, 'Apply');
  await expect(page.getByText('Records changed: 1')).toBeVisible();
  expect((await shop.catalog()).models[0].colorIds).toEqual([...before[0].colorIds, color.id]);

  for (const name of ['Neva 1', 'Verona 2']) await rowOf(page, name).getByRole('checkbox').check();
  await press(page, 'Hide');
  await press(dialog, 'Apply');
  await expect(page.getByText('Records changed: 2')).toBeVisible();
  await expect(rowOf(page, 'Verona 2')).toContainText('Hidden');
  expect((await shop.catalog()).models).toHaveLength(before.length - 2);
  await press(page, 'Undo');
  await press(dialog, 'Undo');
  await expect(dialog).toBeHidden();
  expect((await shop.catalog()).models).toHaveLength(before.length);
});

test('a list keeps its order and place through an edit, and its search through Back', async ({
  page,
  request,
  ownShop,
}) => {
  const shop = await ownShop();
  const names = page.getByRole('table').getByRole('link');
  await signIn(page, shop, 'models');
  await press(page, 'Go to page 2');
  await expect(page.getByText('26-50 of')).toBeVisible();
  await expect(rowOf(page, 'Neva 1')).toBeHidden();
  const shown = await names.allTextContents();
  await names.nth(20).scrollIntoViewIfNeeded();
  await names.nth(20).click({ delay: 300 });
  await field(page, 'Base price').fill('33 000,00');
  await saveTo(page, 'Door models');
  await expect(rowOf(page, shown[20])).toContainText('33,000');
  await expect(names).toHaveText(shown);
  await expect(names.nth(20)).toBeInViewport();

  const nthOrder = orderMaker(await shop.catalog());
  for (const n of [0, 2]) await request.post(`${shop.url}/orders`, { data: nthOrder(n) });
  await openSection(page, 'Orders');
  await expect(names).toHaveCount(2);
  await page.getByRole('searchbox').fill('Maria');
  for (const back of [() => page.goBack(), () => follow(page.getByRole('main'), 'Orders')]) {
    await expect(names).toHaveCount(1);
    await names.click();
    await expect(heading(page)).toContainText(/\d/);
    await back();
    await expect(page.getByRole('searchbox')).toHaveValue('Maria');
  }
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain('Maria');
});
