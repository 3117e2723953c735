import { expect, test } from '../support/shop';
import { aPicture, DESKTOP, field, fillIn, pick, press, saveTo, signIn } from '../support/staff';

test.use(DESKTOP);

test('a new patent, test or sheet starts empty, and what is shown is saved', async ({ page, ownShop }) => {
  const shop = await ownShop();
  const group = (name: string) => page.getByRole('group', { name, exact: true });
  const typedIn = (name: string) =>
    group(name)
      .locator('input[type=text], input[type=date], textarea:not([aria-hidden])')
      .evaluateAll((all: HTMLInputElement[]) => all.map(({ value }) => value).join(''));
  await signIn(page, shop, 'doorSystems/roto');

  await press(page, 'Remove: Patent 2');
  await press(page, 'Remove: Patent 1');
  await press(page, 'Add a patent');
  await expect(field(group('Patent 1'), 'Title')).toHaveValue('');
  expect(await typedIn('Patent 1')).toBe('');
  await fillIn(group('Patent 1'), {
    Title: 'Our carriage',
    Number: 'TEST-1',
    'Patent office': 'Test office',
    Holder: 'Test holder',
    'Filed on': '2024-01-10',
    'What it protects': 'No track in the floor.',
    'Entry in the register': 'https://example.com/TEST-1',
  });

  await press(page, 'Add a test');
  await fillIn(group('Test 2'), {
    'What was tested': 'Opening',
    Standard: 'EN 1191',
    Specimen: 'One door',
    Laboratory: 'Test lab',
    'Report number': 'TEST-2',
    'Tested on': '2024-02-10',
    Result: 'No faults',
  });
  const typed = await typedIn('Test 2');
  await press(page, 'Remove: Test 1');
  await expect(group('Test 2')).toBeHidden();
  expect(await typedIn('Test 1')).toBe(typed);

  await press(page, 'Remove: Sheet 1');
  await press(page, 'Add a sheet');
  await expect(group('Sheet 1').getByRole('link')).toHaveCount(0);
  await field(page, 'Sheet title').fill('Our sheet');
  await group('Sheet 1')
    .locator('input[type=file]')
    .setInputFiles(await aPicture('white'));
  await expect(group('Sheet 1').getByRole('link')).toBeVisible();
  await fillIn(page, { 'Price from': '21 500', 'Warranty, months': '' });
  await saveTo(page, 'Door systems');

  expect(await shop.admin('GET', 'doorSystems/roto')).toMatchObject({
    priceFrom: 21_500,
    warrantyMonths: null,
    documents: [{ title: 'Our sheet', isSample: false }],
    patents: [
      {
        number: 'TEST-1',
        protects: 'No track in the floor.',
        registerUrl: 'https://example.com/TEST-1',
        expiresOn: null,
        documentUrl: null,
        isSample: false,
      },
    ],
    tests: [{ reportNumber: 'TEST-2', cycles: null, passed: false, documentUrl: null, isSample: false }],
  });
});

test('a new wall-sliding system starts from figures that suit it, and must cover its opening', async ({
  page,
  ownShop,
}) => {
  const shop = await ownShop();
  await signIn(page, shop, 'doorSystems/create');
  await field(page, 'Name').fill('Barn door');
  await pick(page, 'Mechanism', 'Roto');
  await field(page, 'Heaviest leaf, kg').fill('55');
  await pick(page, 'Mechanism', 'Wall sliding');
  const allowance = field(page, 'Opening minus leaf, in width');
  await expect(allowance).toHaveValue('-100');
  await allowance.fill('90');
  await press(page, 'Save');
  await expect(page.getByText('The leaf would not cover the opening')).toBeVisible();
  await allowance.fill('-80');
  await saveTo(page, 'Door systems');
  const { figures } = (await shop.catalog()).doorSystems.find(({ name }) => name === 'Barn door');
  expect(figures).toMatchObject({
    widthAllowanceMm: -80,
    heightAllowanceMm: -30,
    minWallThicknessMm: 0,
    maxLeafWeightKg: 55,
  });
});

test('Enter in a figure saves the record', async ({ page, ownShop }) => {
  const shop = await ownShop();
  await signIn(page, shop, 'doorSystems/roto');
  await field(page, 'Passage lost').fill('95');
  await page.keyboard.press('Enter');
  await expect.poll(async () => (await shop.admin('GET', 'doorSystems/roto')).figures.passageLostMm).toBe(95);
});
