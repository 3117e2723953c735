import { aMessage } from '../../backend/tests/support/requests';
import { spawnCommand } from '../../backend/tests/support/server-process';
import { orderMaker } from '../bench/support/stocked-shop';
import { expect, test } from '../support/shop';
import { SERVER_COMMAND } from '../support/shop-process';
import { DESKTOP, enterPassword, field, fillIn, heading, openSection, press, saveTo, signIn } from '../support/staff';

test.use(DESKTOP);

test('an e-mail’s link opens its order after the password, and a shopper’s markup stays text', async ({
  page,
  request,
  shop,
}) => {
  const comment = '<script>document.title = "run"</script>\n<img src=x onerror="document.title = \'run\'">';
  const order = { ...orderMaker(await shop.catalog())(0), customerName: '<b>Anna</b>', comment };
  const { number } = await (await request.post('/orders', { data: order })).json();

  await page.goto(`/admin#/orders/${order.id}`);
  await enterPassword(page, 'not the password');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await enterPassword(page);
  await expect(page).toHaveTitle(`Order ${number} · Door Catalog`);
  await expect(page.getByText('<b>Anna</b>')).toBeVisible();
  expect(await page.getByRole('region', { name: 'Comment' }).locator('p').innerText()).toBe(comment);

  await press(page, 'Sign out');
  await expect(heading(page)).toHaveText('Sign in');
  await expect(page.getByText(number)).toBeHidden();
});

test('two people editing one record get a conflict, and neither loses an edit', async ({ page, ownShop }) => {
  const shop = await ownShop();
  const [model] = (await shop.catalog()).models;
  await signIn(page, shop, `models/${model.id}`);
  await field(page, 'Name').fill('My name');
  await shop.admin('PUT', `models/${model.id}`, { ...model, basePrice: 77_000 });

  await press(page, 'Save');
  await expect(page.getByText('someone else has changed this')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('My name');
  await press(page, 'Apply my changes to their version');
  await expect(field(page, 'Base price')).toHaveValue('77000');
  await saveTo(page, 'Door models');
  expect(await shop.admin('GET', `models/${model.id}`)).toMatchObject({ name: 'My name', basePrice: 77_000 });
});

test('a reset signs everyone out, and what was typed is saved after the new password', async ({ page, ownShop }) => {
  const shop = await ownShop();
  await signIn(page, shop, 'categories/create');
  await field(page, 'Name').fill('Door stops');
  const reset = spawnCommand([...SERVER_COMMAND, 'reset-password', 'another password'], { DATA_DIR: shop.dataFolder });
  expect(await reset.exited).toBe(0);

  await press(page, 'Save');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await enterPassword(page, 'another password');
  await expect(page.getByRole('link', { name: 'Door stops' })).toBeVisible();
});

test('a save that fails keeps the form, and leaving it asks first', async ({ page, ownShop }) => {
  const shop = await ownShop();
  await signIn(page, shop, 'settings');
  await fillIn(page, { 'Minimum app version': '1.2.0' });
  await shop.stop();
  await press(page, 'Save');
  await expect(page.getByText('The server did not answer')).toBeVisible();

  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await openSection(page, 'Orders');
  await asked;
  await shop.restart();
  for (const version of ['1.3.0', '1.4.0']) {
    await fillIn(page, { 'Minimum app version': version });
    // The form is built anew from what was saved.
    const form = await page.locator('form').elementHandle();
    await press(page, 'Save');
    await form!.waitForElementState('hidden');
    expect((await shop.catalog()).minAppVersion).toBe(version);
  }
});

test('a Save whose reply is lost says so, and pressing it again leaves one record', async ({ page, ownShop }) => {
  const shop = await ownShop();
  async function saveTwice(first: string, second: string) {
    await field(page, 'Name').fill(first);
    await page.route('**/admin/api/categories{,/*}', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await press(page, 'Save');
    await expect(page.getByText('The server did not answer')).toBeVisible();
    await field(page, 'Name').fill(second);
    await press(page, 'Save');
    await expect(page.getByRole('link', { name: second })).toBeVisible();
    expect((await shop.admin('GET', 'categories?q=stops')).data).toMatchObject([{ name: second }]);
  }
  await signIn(page, shop, 'categories/create');
  await field(page, 'Name').fill('stops '.repeat(40));
  await press(page, 'Save');
  await expect(page.getByText('at most 200 characters')).toBeVisible();
  await saveTwice('Stops', 'Door stops');
  await page.getByRole('link', { name: 'Door stops' }).click();
  await saveTwice('Floor stops', 'Wall stops');
});

test('signing out in one tab hides the order in another', async ({ page, context, request, shop }) => {
  const order = { ...orderMaker(await shop.catalog())(0), customerName: 'Irina Sample' };
  await request.post('/orders', { data: order });
  await signIn(page, shop, `orders/${order.id}`);
  const name = page.getByText('Irina Sample').first();
  await expect(name).toBeVisible();

  const other = await context.newPage();
  await other.goto('/admin');
  await press(other, 'Sign out');
  await expect(name).toBeHidden();
  await expect(page).toHaveTitle('Sign in · Door Catalog');
  await enterPassword(other);
  await expect(name).toBeVisible();
});

test('the overview lists what is still invented once the samples are removed', async ({ page, ownShop }) => {
  const shop = await ownShop();
  const { stores, doorSystems } = await shop.catalog();
  const system = doorSystems.find(({ patents, tests }) => patents.length > 0 && tests.length > 0);
  await shop.admin('PUT', `stores/${stores[0].id}`, { ...stores[0], name: 'Our showroom' });
  await shop.admin('PUT', `stores/${stores[1].id}`, { ...stores[1], phone: '812 123-45-67' });
  await shop.admin('PUT', `doorSystems/${system.id}`, { ...system, name: 'Our system' });
  await shop.admin('DELETE', 'samples');
  await signIn(page, shop);
  await expect(page.getByRole('region', { name: /^Invented content/ }).getByRole('listitem')).toHaveText([
    'Stores, Our showroom: an invented phone number',
    'Door systems, Our system: invented patents, invented test reports, invented documents',
  ]);
});

test('a double click is one action', async ({ page, shop }) => {
  const system = (await shop.catalog()).doorSystems.find(({ images }) => images.length > 2);
  await signIn(page, shop, `doorSystems/${system.id}`);
  const removers = page.getByRole('button', { name: /^Remove: Picture/ });
  await removers.first().dblclick();
  await expect(removers).toHaveCount(system.images.length - 1);
  await page.getByRole('button', { name: 'Delete' }).dblclick();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('many messages are marked as handled at once, on a phone too', async ({ page, request, shop }) => {
  for (const name of ['Backlog one', 'Backlog two']) await request.post('/feedback', { data: aMessage({ name }) });
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(page, shop, `feedback?filter=${JSON.stringify({ q: 'Backlog' })}`);
  await page.getByRole('checkbox').first().check();
  await press(page, 'Mark as handled');
  await expect(page.getByRole('cell', { name: 'Handled' })).toHaveCount(2);
  await expect(page.getByRole('cell').last()).toBeInViewport({ ratio: 1 });
  expect((await shop.admin('GET', 'feedback?q=Backlog&handled=false')).total).toBe(0);
});

test('a revision loses neither a line’s open edits to Back, nor a half-typed date to Save', async ({
  page,
  request,
  shop,
}) => {
  const order = orderMaker(await shop.catalog())(0);
  await request.post('/orders', { data: order });
  await signIn(page, shop, `orders/${order.id}`);
  await page.getByRole('link', { name: 'Revise' }).click();
  await press(page, 'Add a door');
  await field(page, 'Room').fill('Study');
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate('history.back()');
  await asked;
  await expect(field(page, 'Room')).toHaveValue('Study');

  await press(page, 'Done');
  await field(page, 'Ready by').pressSequentially('0204');
  await press(page, 'Save the revision');
  await expect(field(page, 'Ready by')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Ready by').fill('2030-02-04');
  await press(page, 'Save the revision');
  await expect(page.getByText('4 February 2030')).toBeVisible();
});
