import sharp from 'sharp';
import { CAMERA } from '../support/browser';
import { field, fillBasket } from '../support/checkout';
import { expect, test } from '../support/shop';
import { button, openConfigurator, openTab, option, saveDesign, tapTwice } from '../support/shopper';

test('a row of options is one stop for Tab, and arrows do not close a list of choices', async ({ page }) => {
  await page.goto('/doors/neva-1/configure?casing=casing-ogee');
  await expect(option(page, 'Casing', 'Ogee')).toBeChecked();
  await option(page, 'Color', 'White').press('ArrowRight');
  await expect(option(page, 'Color', 'Oak')).toBeChecked();
  await page.keyboard.press('Tab');
  await expect(option(page, 'Casing', 'Ogee')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(option(page, 'Color', 'Oak')).toBeFocused();

  await page.goto('/contact');
  await button(page, 'Topic: Question').press('Enter');
  await expect(page.getByRole('radio', { name: 'Question' })).toBeFocused();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(button(page, 'Topic: Complaint')).toBeFocused();
});

test('a second tap on a drop-down’s entry does not reach the form beneath', async ({ page }) => {
  await fillBasket(page, ['neva-1']);
  await button(page, 'Checkout').click();
  await field(page, 'Address').scrollIntoViewIfNeeded();
  await button(page, /^City/).tap();
  await tapTwice(page, page.getByRole('radio', { name: 'Other', exact: true }));
  await expect(button(page, 'City: Other')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('a toast gives way to typing, an error to its correction, and a sheet to the browser’s Back', async ({ page }) => {
  await openConfigurator(page, 'neva-1');
  await saveDesign(page, 'Kitchen');
  await field(page, 'Opening width').fill('8');
  expect(await page.getByText('Design saved').count()).toBe(0);

  await button(page, 'Back').click();
  await openTab(page, 'Saved');
  await button(page, 'Rename Kitchen').click();
  await field(page, 'Design name').fill('');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
  await field(page, 'Design name').fill('Hall');
  await expect(page.getByRole('alert')).toBeHidden();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test(
  'a try-on photo shows a double door with oval panes as the screen does',
  CAMERA,
  async ({ page, context, shop }) => {
    const catalog = await shop.catalog();
    catalog.models.find(({ id }) => id === 'verona-2').panes[0].shape = 'oval';
    await page.route('**/catalog*', (route) => route.fulfill({ json: catalog }));
    await context.grantPermissions(['camera']);
    await page.goto('/doors/verona-2/try-on?leaves=2');
    await page.getByTestId('doorway').tap({ position: { x: 40, y: 200 } });
    await expect(page.getByText('Now tap the opposite corner')).toBeVisible();
    await page.touchscreen.tap(350, 620);
    await expect(button(page, 'Take a photo')).toBeEnabled();
    const { x, y, width, height } = await page.getByRole('img', { name: /in your doorway$/ }).boundingBox();
    const onScreen = await page.screenshot();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Take a photo').click()]);

    // Coarse enough that resampling and JPEG do not matter, and without the edge, where the camera's picture moves.
    const [left, top, wide, high] = [x + 4, y + 4, width - 8, height - 8].map(Math.round);
    const doorIn = (picture: Buffer | string) =>
      sharp(picture).resize(390).extract({ left, top, width: wide, height: high }).blur(2).greyscale().raw().toBuffer();
    const [shown, saved] = await Promise.all([onScreen, await download.path()].map(doorIn));
    expect(shown.reduce((worst, grey, at) => Math.max(worst, Math.abs(grey - saved[at])), 0)).toBeLessThan(25);
  },
);
