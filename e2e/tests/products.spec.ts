import { basketLines, checkOut, grandTotal, shown } from '../support/checkout';
import { expect, test } from '../support/shop';
import { addToOrder, button, viewBasket } from '../support/shopper';

const LEVER = 'Volna lever, brass';

const leverIn = async (shop) => (await shop.catalog()).products.find(({ name }) => name === LEVER);

test('a product is found by its category and ordered in a quantity, and staff get it by e-mail', async ({
  page,
  shop,
}) => {
  await page.goto('/');
  await button(page, 'Interior products').click();
  await expect(button(page, /\d+ products/)).toContainText(['Handles', 'Hinges', 'Mouldings']);
  await button(page, /Handles/).click();
  await button(page, new RegExp(LEVER)).click();
  await expect(page.getByRole('img', { name: LEVER })).toBeVisible();
  await expect(shown(page, (await leverIn(shop)).description)).toBeVisible();

  await button(page, 'Increase quantity').click();
  await button(page, 'Increase quantity').click();
  await expect(page.getByTestId('product-total')).toHaveText('10,200 ₽');
  await addToOrder(page);
  await viewBasket(page);
  await expect(basketLines(page)).toContainText([LEVER]);
  await expect(grandTotal(page)).toContainText('10,200');

  await basketLines(page).getByText(LEVER).click();
  await button(page, 'Decrease quantity').click();
  await button(page, 'Update order').click();
  await expect(grandTotal(page)).toContainText('6,800');

  const { text } = await shop.mailbox.waitFor(await checkOut(page));
  expect(text).toContain(LEVER);
  expect(text).toContain('6,800');
});

test('a product in the basket follows its new price, and then its removal', async ({ page, ownShop }) => {
  const shop = await ownShop();
  const lever = await leverIn(shop);
  await page.goto(`${shop.url}/products/${lever.id}`);
  await addToOrder(page);

  await shop.admin('PUT', `products/${lever.id}`, { ...lever, price: 3900 });
  await page.goto(`${shop.url}/basket`);
  await expect(basketLines(page)).toContainText(/was 3,400/);
  await expect(grandTotal(page)).toContainText('3,900');

  await shop.admin('DELETE', `products/${lever.id}`);
  await page.reload();
  await expect(basketLines(page)).toContainText('No longer available');
  await page.goto(`${shop.url}/products/${lever.id}`);
  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await button(page, 'All products').click();
  const left = (await shop.catalog()).products.filter(({ categoryId }) => categoryId === lever.categoryId);
  await expect(button(page, /Handles/)).toContainText(`${left.length} products`);
});
