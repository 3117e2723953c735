import { moscowDate } from '@doors/domain';
import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { PHONE } from '../support/browser';
import { basketLines, checkOut, orderCards, shown, toMyOrders } from '../support/checkout';
import { expect, test } from '../support/shop';
import {
  addToOrder,
  browseToConfigurator,
  button,
  chooseOption,
  livePrice,
  openTab,
  viewBasket,
} from '../support/shopper';
import {
  aPicture,
  DESKTOP,
  field,
  fillIn,
  follow,
  heading,
  openSection,
  pick,
  press,
  saveTo,
  signIn,
  swatch,
  upload,
} from '../support/staff';
import { addOption } from '../support/stocking';

test.use(DESKTOP);

const inDays = (days: number) => moscowDate(new Date(Date.now() + days * 86_400_000));

const addLayer = (page: Page, kind: string, name: string, price: string, color: string) =>
  addOption(page, kind, { Name: name, 'Added to the price': price }, async () =>
    upload(page, 'Layer', await aPicture(color)),
  );

async function addModel(page: Page) {
  await openSection(page, 'Door models');
  await follow(page, 'Add a model');
  await fillIn(page, { Name: 'Onega', Collection: 'Lakes', 'Base price': '12 000' });
  for (const color of ['White', 'Oak']) await swatch(page, 'Color', color).check();
  await swatch(page, 'Casing', 'Flat').check();
  await pick(page, 'Try: color', 'Oak');
  await expect(page.getByTestId('preview-price')).toHaveText('13,500 ₽');
  await saveTo(page, 'Door models');
}

async function addSystem(page: Page) {
  const badges = page.getByRole('region', { name: 'Badges that shoppers will see' });
  await openSection(page, 'Door systems');
  await follow(page, 'Add a system');
  await fillIn(page, { Name: 'Turning door', Benefits: 'Opens both ways\n\nQuiet\n' });
  await pick(page, 'Mechanism', 'Roto');
  await field(page, 'Opening minus leaf, in width').fill('−100 мм');
  await expect(badges).toContainText('No badges');

  await press(page, 'Add a patent');
  await fillIn(page, {
    Title: 'Carriage',
    Number: 'TEST-1',
    'Patent office': 'Test office',
    Holder: 'Test holder',
    'Filed on': inDays(-900),
    'In force until': inDays(30),
  });
  await expect(badges).toContainText('Patent application filed');
  await pick(page, 'Status', 'Granted');
  await expect(badges.getByRole('status')).toHaveText('Patented');
  await expect(badges).toContainText('Patent TEST-1 expires on');
  const pdf = await PDFDocument.create();
  pdf.addPage();
  await upload(page, 'Document', {
    name: 'патент.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await pdf.save()),
  });
  await expect(page.getByRole('link', { name: 'Open the document' })).toBeVisible();

  await press(page, 'Add a test');
  await fillIn(page, {
    'What was tested': 'Opening',
    Standard: 'EN 1191',
    Specimen: 'One door',
    Cycles: '200 000',
    Laboratory: 'Test lab',
    'Report number': 'TEST-2',
    'Tested on': inDays(-10),
    Result: 'No faults',
  });
  await expect(page.getByText('20 openings a day: 27')).toBeVisible();
  await expect(badges.getByRole('status')).toHaveText('Patented');
  await field(page, 'Passed').check();
  await expect(badges.getByRole('status')).toContainText('Tested');
  await saveTo(page, 'Door systems');
  await expect(page.getByText('Patent expires soon')).toBeVisible();
}

test('staff stock an empty shop, a shopper orders, and each later change reaches the app', async ({
  page,
  context,
  ownShop,
}) => {
  test.slow();
  const shop = await ownShop({ SAMPLE_MODELS: '0' });
  await signIn(page, shop, 'options');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await addLayer(page, 'Color', 'White', '0', '#f4f4f0');
  await addLayer(page, 'Color', 'Oak', '1 500 ₽', '#b98a4e');
  await addLayer(page, 'Casing', 'Flat', '0', '#00000020');
  await addModel(page);
  await addSystem(page);

  const app = await context.newPage();
  await app.setViewportSize(PHONE.viewport);
  const [system] = (await shop.catalog()).doorSystems;
  expect(system).toMatchObject({ patented: true, tested: true, benefits: ['Opens both ways', 'Quiet'] });
  expect(system.figures.widthAllowanceMm).toBe(-100);
  await app.goto(`${shop.url}/systems/${system.id}`);
  await expect(shown(app, 'Patented').first()).toBeVisible();
  await expect(app.getByText('TEST-1')).toBeVisible();

  async function addOakDoor(price: string) {
    await app.goto(shop.url);
    await browseToConfigurator(app, 'Onega');
    await chooseOption(app, 'Color', 'Oak');
    await expect(livePrice(app)).toContainText(price);
    await addToOrder(app);
    await viewBasket(app);
  }
  await addOakDoor('13,500');
  const number = await checkOut(app);
  await toMyOrders(app);
  await expect(orderCards(app)).toContainText('Submitted');

  await openSection(page, 'Orders');
  await field(page, 'Number, name, phone or e-mail').fill(number);
  await follow(page, number);
  await expect(page.getByRole('region', { name: 'What was ordered' })).toContainText('Color: Oak1,500 ₽');
  await press(page, 'Confirm the order');
  await press(page.getByRole('dialog'), 'Confirm the order');
  await expect(button(page, 'Start production')).toBeVisible();
  await button(app, 'Refresh statuses').click();
  await expect(orderCards(app)).toContainText('Confirmed');

  await openSection(page, 'Door models');
  await follow(page, 'Onega');
  await field(page, 'Base price').fill('14 000');
  await saveTo(page, 'Door models');
  await addOakDoor('15,500');

  await follow(page, 'Onega');
  await press(page, 'Delete');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(heading(page)).toHaveText('Door models');
  await app.reload();
  await expect(basketLines(app)).toContainText('No longer available');
  await openTab(app, 'My orders');
  await expect(orderCards(app)).toContainText('13,500');
});
