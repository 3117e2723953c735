import { violationsOn } from '../support/axe';
import {
  basketLines,
  checkOut,
  chooseCity,
  editRecord,
  expectEmptyBasket,
  field,
  fillBasket,
  fillOrderForm,
  grandTotal,
  orderCards,
  orderNumber,
  ordersOf,
  shown,
  submitOrder,
  toMyOrders,
  way,
} from '../support/checkout';
import { expect, test } from '../support/shop';
import { button, chooseOption, livePrice, openTab, tapTwice } from '../support/shopper';

test('Acceptance check 6: a Moscow delivery of two lines is confirmed, stored and mailed', async ({ page, shop }) => {
  await fillBasket(page, ['neva-1', 'line-5']);
  await expect(basketLines(page)).toHaveCount(2);
  const total = await grandTotal(page).innerText();
  const number = await checkOut(page, 'Анна Шестая');
  await expect(shown(page, `Estimate before delivery${total}`)).toBeVisible();

  await toMyOrders(page);
  await expect(orderCards(page)).toHaveText([new RegExp(`Order ${number}.*Submitted`)]);
  await expectEmptyBasket(page);

  expect(await ordersOf(shop, 'Анна Шестая')).toMatchObject([
    {
      number,
      phone: '+79000000001',
      city: 'msk',
      fulfilment: 'delivery',
      address: '1 Sample Street',
      total: Number(total.replace(/\D/g, '')),
      lines: [{ name: 'Neva 1' }, { name: 'Line 5' }],
    },
  ]);
  const mail = await shop.mailbox.waitFor(number);
  for (const part of ['Анна Шестая', '1 Sample Street', 'Neva 1', 'Line 5']) expect(mail.text).toContain(part);
});

test('Acceptance check 7: in another city, delivery is disabled', async ({ page, shop }) => {
  await fillBasket(page, ['neva-1']);
  await fillOrderForm(page, 'Oleg Elsewhere');
  await chooseCity(page, 'Other');
  await expect(way(page, 'Delivery')).toBeDisabled();
  await expect(way(page, 'Delivery')).not.toBeChecked();

  await submitOrder(page);
  await expect(shown(page, 'Choose how to receive the order')).toBeInViewport();
  await way(page, 'Manager will contact').click();
  await submitOrder(page);
  await orderNumber(page);
  expect(await ordersOf(shop, 'Oleg Elsewhere')).toMatchObject([{ fulfilment: 'manager_contact', address: null }]);
});

test('a basket line is counted, edited, removed and brought back, and survives a reload', async ({ page }) => {
  await fillBasket(page, ['neva-1']);
  await button(page, 'Increase quantity').dblclick();
  await expect(grandTotal(page)).toHaveText('36,000 ₽');

  await basketLines(page).getByText('Neva 1').click();
  await chooseOption(page, 'Color', 'Oak');
  await expect(livePrice(page)).toContainText('13,500');
  await button(page, 'Update order').click();
  await expect(basketLines(page)).toHaveText([/Oak.*40,500/]);

  await button(page, 'Remove Neva 1').click();
  await expect(shown(page, 'Your order is empty')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(grandTotal(page)).toHaveText('40,500 ₽');
  await page.reload();
  await expect(basketLines(page)).toHaveText([/Oak.*40,500/]);
});

test('the form names its faults, keeps what was typed, and a double tap sends one order', async ({ page, shop }) => {
  await fillBasket(page, ['neva-1']);
  await fillOrderForm(page, 'Dora Twice');
  await field(page, 'Phone').fill('+1 202 555 0100');
  await field(page, 'Comment (optional)').fill('<b>Third floor</b>');
  await submitOrder(page);
  await expect(shown(page, /Enter a Russian phone number/)).toBeInViewport();
  await expect(field(page, 'Phone')).toBeFocused();

  await button(page, 'Back').click();
  await button(page, 'Checkout').click();
  await expect(field(page, 'Comment (optional)')).toHaveValue('<b>Third floor</b>');
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Dora Twice');

  await field(page, 'Phone').fill('812 123-45-67');
  await button(page, 'Submit order').evaluate((submit: HTMLElement) => [submit.click(), submit.click()]);
  await orderNumber(page);
  await expect(shown(page, '<b>Third floor</b>')).toBeVisible();
  expect(await ordersOf(shop, 'Dora Twice')).toMatchObject([{ phone: '+78121234567' }]);
});

test('two quick taps remove one line and leave the confirmation open, where a long e-mail fits', async ({
  page,
  shop,
}) => {
  await fillBasket(page, ['neva-1', 'line-5']);
  await tapTwice(page, button(page, 'Remove Neva 1'));
  await fillOrderForm(page, 'Two Taps');
  const email = `${'long'.repeat(15)}@${'address'.repeat(8)}.example`;
  await field(page, 'E-mail (optional)').fill(email);
  await tapTwice(page, button(page, 'Submit order'), 300);
  await orderNumber(page);
  await shown(page, email).evaluate((text) => text.scrollIntoView({ block: 'center' }));
  await expect(shown(page, email)).toBeInViewport({ ratio: 1 });
  expect(await shown(page, email).evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  expect(await ordersOf(shop, 'Two Taps')).toMatchObject([{ lines: [{ name: 'Line 5' }] }]);
});

test('an order follows its status, and can be ordered again', async ({ page, shop }) => {
  await fillBasket(page, ['neva-1']);
  await checkOut(page, 'Tanya Tracked');
  await toMyOrders(page);
  const [{ id }] = await ordersOf(shop, 'Tanya Tracked');

  await editRecord(shop, `orders/${id}`, { status: 'confirmed' });
  await openTab(page, 'Home');
  await openTab(page, 'My orders');
  await expect(orderCards(page)).toContainText('Confirmed');
  await editRecord(shop, `orders/${id}`, { status: 'in_production' });
  await button(page, 'Refresh statuses').click();
  await orderCards(page).getByText('In production').click();
  await expect(page.getByRole('progressbar', { name: 'Order status' })).toHaveAttribute('aria-valuenow', '3');
  await expect(shown(page, /^(Submitted|Confirmed|In production)\d+ \w+ \d{4}, \d\d:\d\d$/)).toHaveCount(3);

  await button(page, 'Order again').click();
  await expect(grandTotal(page)).toHaveText('12,000 ₽');
  await button(page, 'Checkout').click();
  await expect(field(page, 'Phone')).toHaveValue('+7 900 000-00-01');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ordering screens pass an accessibility scan in the ${colorScheme} theme`, async ({ page }) => {
    const scan = async () => {
      const violations = await violationsOn(page, ['wcag2a', 'wcag2aa', 'wcag21aa']);
      expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
    };
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await fillBasket(page, ['neva-1']);
    await scan();
    await fillOrderForm(page);
    await scan();
    await submitOrder(page);
    await orderNumber(page);
    await scan();
    await toMyOrders(page);
    await scan();
    await orderCards(page).click();
    await button(page, 'Price details').click();
    await scan();
  });
}
