import { chooseCity, field, fillBasket, fillOrderForm, submitOrder } from '../support/checkout';
import { expect, test } from '../support/shop';
import { button, chooseOption, enterCustomSize, openConfigurator } from '../support/shopper';

test.use({ viewport: { width: 320, height: 568 } });

test("a size's error shows whole, also in the room that a keyboard leaves", async ({ page }) => {
  const error = page.getByText('Width must be 500–1200 mm');
  await openConfigurator(page, 'verona-2');
  await enterCustomSize(page, '1300', '2100');
  await expect(error).toBeInViewport({ ratio: 1 });

  await chooseOption(page, 'Color', 'Oak');
  await expect(error).not.toBeInViewport();
  await button(page, 'Add to order').click();
  await expect(error).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 320, height: 340 });
  const width = page.getByRole('textbox', { name: 'Width', exact: true });
  await width.fill('1400');
  await expect(error).toBeInViewport({ ratio: 1 });
  await expect(width).toBeInViewport({ ratio: 1 });
});

test('under a keyboard, the field in use, the door and its actions all stay in reach', async ({ page }) => {
  await openConfigurator(page, 'neva-1');
  for (const name of ['Wall thickness', 'Quantity']) {
    await page.setViewportSize({ width: 320, height: 568 });
    await field(page, name).click();
    await page.setViewportSize({ width: 320, height: 340 });
    await expect.poll(async () => (await page.getByTestId('door-preview').boundingBox()).height).toBe(44);
    await expect(field(page, name)).toBeInViewport({ ratio: 1 });
    for (const action of ['Enlarge', 'Try in room', 'Save design', 'Add to order'])
      await button(page, action).click({ trial: true });
  }
});

test('the buttons of the enlarged door stand clear of it', async ({ page }) => {
  await openConfigurator(page, 'verona-2');
  await button(page, 'Enlarge').click();
  const zoomIn = await button(page, 'Zoom in').boundingBox();
  const casing = await page.getByTestId('zoomed-door').locator('img').first().boundingBox();
  expect(casing.y).toBeGreaterThan(zoomIn.y + zoomIn.height);
});

test('the order form brings into view the error that stops it', async ({ page }) => {
  await fillBasket(page, ['neva-1']);
  await fillOrderForm(page);
  for (const spoil of [() => field(page, 'Address').clear(), () => chooseCity(page, 'Other')]) {
    await spoil();
    await field(page, 'Name').click();
    await submitOrder(page);
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  }
});

test('the feedback form brings into view the error that stops it', async ({ page }) => {
  await page.goto('/contact');
  await field(page, 'Name').fill('Anna Sample');
  await field(page, 'Phone or e-mail').fill('anna@example.com');
  await field(page, 'Message').fill('Hello');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
