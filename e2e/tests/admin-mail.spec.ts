import { orderMaker } from '../bench/support/stocked-shop';
import { violationsOn } from '../support/axe';
import { expect, test } from '../support/shop';
import { DESKTOP, signIn } from '../support/staff';

test.use(DESKTOP);

test('refused e-mails show the answer; one is removed, and Retry all empties the list and the count', async ({
  page,
  request,
  ownShop,
}) => {
  const shop = await ownShop();
  shop.mailbox.refuses = () => true;
  const anOrder = orderMaker(await shop.catalog());
  const place = async (at) => (await (await request.post(`${shop.url}/orders`, { data: anOrder(at) })).json()).number;
  const [dropped, kept] = [await place(0), await place(1)];
  await signIn(page, shop, 'mail');
  const menuItem = page.locator('a[href$="/mail"]');
  await expect(menuItem).toContainText('2');
  await expect(page.getByRole('row', { name: kept })).toContainText('550 Refused by the mailbox');
  expect(await violationsOn(page)).toEqual([]);

  await page.getByRole('row', { name: dropped }).getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(menuItem).toContainText('1');

  const release = shop.mailbox.hold();
  shop.mailbox.refuses = () => false;
  await page.getByRole('button', { name: 'Retry all now' }).click();
  await expect(page.getByRole('row', { name: kept })).toContainText('Waiting');
  release();
  await expect(page.getByText('No e-mails are waiting')).toBeVisible();
  await expect(menuItem).not.toContainText('1');
  expect(shop.mailbox.messages.map(({ subject }) => subject)).toEqual([expect.stringContaining(kept)]);
});
