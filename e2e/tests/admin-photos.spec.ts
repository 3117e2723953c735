import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { doorJpeg } from '../../backend/tests/support/door-photos';
import { workbook } from '../../backend/tests/support/workbook';
import { PHONE } from '../support/browser';
import { checkOut } from '../support/checkout';
import { expect, test } from '../support/shop';
import { addToOrder, browseToConfigurator, button, chooseOption, livePrice, viewBasket } from '../support/shopper';
import {
  aPicture,
  DESKTOP,
  field,
  fillIn,
  follow,
  openSection,
  pick,
  press,
  saveTo,
  signIn,
  swatch,
} from '../support/staff';
import { addOption, chooseFiles, dragOver, fromStock, jpegFile } from '../support/stocking';

test.use(DESKTOP);

const near = (value: number) => expect.closeTo(value, 1);

async function addOptions(page: Page) {
  await addOption(page, 'Casing', {}, fromStock(page, 'Flat'));
  await addOption(page, 'Glass', {}, fromStock(page, 'Satin'));
  await addOption(page, 'Color', { 'Added to the price': '-500' }, fromStock(page, 'White'));
  await addOption(page, 'Color', { Name: 'Navy', Article: 'RAL-5003', 'Added to the price': '2 000,00' }, () =>
    field(page, 'Pick a color').fill('#1f3855'),
  );
  await addOption(page, 'Color', { Name: 'Oak' }, async () => {
    await chooseFiles(page, 'Finish from a photo', jpegFile('oak.jpg', await doorJpeg({ finish: 'oak' })));
    await press(page, 'Use this finish');
  });
}

/** The first model is made in its form, from a photo of a right-handed door, and the rest take their options from it. */
async function addFirstModel(page: Page) {
  await openSection(page, 'Door models');
  await follow(page, 'Add a model');
  await fillIn(page, { Name: 'Neva', Article: '000101', Collection: 'Rivers', 'Base price': '9000' });
  await field(page, 'Made as a double door').check();

  await chooseFiles(page, 'Upload a photo', await aPicture('#cccccc'));
  await expect(page.getByRole('dialog')).toContainText('No door was found');
  await expect(button(page, 'Use this door')).toBeDisabled();
  await page.getByRole('slider', { name: 'Left edge' }).press('Shift+ArrowRight');
  await expect(page.getByRole('slider', { name: 'Left edge' })).toHaveAttribute('aria-valuenow', '22');
  await expect(button(page, 'Use this door')).toBeEnabled();
  await press(page, 'Cancel');

  await chooseFiles(page, 'Upload a photo', jpegFile('neva.jpg', await doorJpeg({ handle: 'right', margin: 200 })));
  for (const name of ['White', 'Oak', 'Wenge']) await expect(page.getByRole('img', { name })).toBeVisible();
  await press(page.getByRole('group', { name: 'Color' }), 'All');
  await swatch(page, 'Casing', 'Flat').check();
  await saveTo(page, 'Door models');
}

async function importPriceList(page: Page) {
  const rows = [
    ['Артикул', 'Наименование', 'Коллекция', 'Цена'],
    ['001949', 'Верона ПО', 'Классика', '12 500,00'],
    ['001950', 'Норд ПГ', 'Эмаль', 8000],
    ['001951', 'Норд ПО', 'Эмаль', 9500],
  ];
  await openSection(page, 'Price list');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'прайс.xlsx', mimeType: 'application/zip', buffer: await workbook({ Двери: rows }) });
  await press(page, 'Apply');
  await follow(page, 'Add photos');
}

async function addPhotos(page: Page) {
  const card = (name: string) => page.getByRole('article', { name });
  await chooseFiles(page, 'Choose photos', [
    jpegFile('001949.jpg', await doorJpeg({ leaf: 'archLight', finish: 'oak', margin: 300, background: '#DDD' })),
    jpegFile('nord-pg_white (2).jpg', await doorJpeg({ leaf: 'threePanel' })),
    jpegFile('Норд.jpg', await doorJpeg({ leaf: 'flush', handle: 'right' })),
    jpegFile('Thumbs.jpg', Buffer.from('not a picture')),
  ]);
  await expect(page.getByRole('progressbar', { name: 'Progress' })).toBeVisible();
  await card('Thumbs.jpg').getByText('This kind of file cannot be used here').waitFor();
  await expect(button(page, 'Approve all ready (2)')).toBeEnabled();

  await page.reload();
  await expect(card('Норд.jpg')).toContainText('It may mean: Норд ПГ · Эмаль · 001950; Норд ПО');
  await pick(page, 'Model', 'Норд ПО · Эмаль · 001951', card('Норд.jpg'));
  await press(card('Норд.jpg'), 'Correct');
  await dragOver(page.getByTestId('marks-canvas'), [0.2, 0.1], [0.5, 0.4]);
  await press(page, 'Oval');
  await dragOver(page.getByTestId('marks-canvas'), [0.88, 0.6], [0.88, 0.6]);
  await press(page, 'Use this door');
  await press(page, 'Approve all ready (3)');
  await expect(page.getByRole('tab', { name: 'Approved (3)' })).toBeVisible();
}

test('from an empty shop, photos and a price list become doors that a shopper configures and orders', async ({
  page,
  context,
  ownShop,
}) => {
  test.slow();
  const shop = await ownShop({ SAMPLE_MODELS: '0' });
  await signIn(page, shop, 'options');
  await addOptions(page);
  await addFirstModel(page);
  await importPriceList(page);
  await addPhotos(page);

  const { models } = await shop.catalog();
  const [neva, verona, solid, glazed] = models.sort((a, b) => a.article.localeCompare(b.article));
  expect(new Set(models.map((model) => model.reliefUrl)).size).toBe(4);
  expect(neva).toMatchObject({ allowsDouble: true, handleAt: { x: near(0.08) }, images: [neva.reliefSource.imageUrl] });
  expect(verona).toMatchObject({ glazed: true, panes: [{ shape: 'arch' }] });
  expect(solid).toMatchObject({ glazed: false, panes: [], glassIds: [] });
  expect(glazed).toMatchObject({ handleAt: { x: near(0.12), y: near(0.6) }, panes: [{ x: near(0.5), shape: 'oval' }] });

  const app = await context.newPage();
  const loaded = new Set<string>();
  app.on('request', (request) => loaded.add(new URL(request.url()).pathname));
  await app.setViewportSize(PHONE.viewport);
  await app.goto(shop.url);
  await browseToConfigurator(app, 'Верона ПО');
  for (const [color, price] of [
    ['White', '12,000'],
    ['Oak', '12,500'],
    ['Navy', '14,500'],
  ]) {
    await chooseOption(app, 'Color', color);
    await expect(livePrice(app)).toContainText(price);
  }
  expect([...loaded]).toEqual(expect.arrayContaining([verona.reliefUrl, verona.handleUrl]));
  await addToOrder(app);
  await viewBasket(app);

  const mail = await shop.mailbox.waitFor(await checkOut(app));
  for (const text of ['Верона ПО', 'Классика', '001949', 'RAL-5003', '14,500']) expect(mail.text).toContain(text);
  const picture = await sharp(mail.attachments[0].content).resize(9, 9, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const [glass, panel] = [3, 6].map((row) => [...picture.subarray(3 * (9 * row + 4)).subarray(0, 3)]);
  expect([glass[0] > 150, panel[2] > panel[0] + 30]).toEqual([true, true]);
});
