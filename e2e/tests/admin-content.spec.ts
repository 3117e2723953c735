import { LIST_NAMES } from '@doors/domain';
import { orderMaker } from '../bench/support/stocked-shop';
import { violationsOn } from '../support/axe';
import { expect, test } from '../support/shop';
import {
  aPicture,
  DESKTOP,
  fillIn,
  follow,
  heading,
  openSection,
  pick,
  press,
  saveTo,
  signIn,
  upload,
} from '../support/staff';

test.use(DESKTOP);

test('each plain form makes its record, and removing the samples leaves just those', async ({ page, ownShop }) => {
  const shop = await ownShop();
  await signIn(page, shop);
  async function add(section: string, caption: string, values: Record<string, string>, more?: () => Promise<void>) {
    await openSection(page, section);
    await follow(page, caption);
    await fillIn(page, values);
    await more?.();
    await saveTo(page, section);
  }

  await add('Categories', 'Add a category', { Name: 'Stops' }, () => page.getByLabel('Offered with a door').check());
  await add('Products', 'Add a product', { Name: 'Floor stop', Article: '007', Price: '1 200,00 руб.' }, async () => {
    await pick(page, 'Category', 'Stops');
    await page.getByLabel('Suits only some walls').check();
    await fillIn(page, { 'Pieces for one door': '2', 'Wall thickness, from': '80', 'Wall thickness, to': '160' });
    await upload(page, 'Pictures', [await aPicture('red'), await aPicture('blue')]);
    await press(page, 'Move earlier: Picture 2');
  });
  await add('Stores', 'Add a store', {
    Name: 'Test store',
    City: 'Moscow',
    Latitude: '55,75',
    Longitude: '37.62',
    'Opening hours': '10–20',
    Phone: '8 (900) 000-00-01',
  });
  await add('News', 'Add news', { Title: 'Open', Text: 'We are open.' }, async () => {
    await upload(page, 'Cover picture', await aPicture('green'));
    await expect(page.getByRole('button', { name: 'Replace: Cover picture' })).toBeVisible();
  });
  await add('Social links', 'Add a link', { Network: 'VK', Link: ' https://example.com/doors' });

  await openSection(page, 'Overview');
  await press(page, 'Remove the samples');
  await press(page.getByRole('dialog'), 'Remove the samples');
  await expect(page.getByText('Samples removed')).toBeVisible();
  expect(await shop.catalog()).toMatchObject({
    models: [],
    options: [],
    doorSystems: [],
    categories: [{ name: 'Stops', offeredWithDoor: true }],
    products: [
      {
        article: '007',
        price: 1200,
        perDoor: 2,
        wallMm: { min: 80, max: 160 },
        images: [expect.any(String), expect.any(String)],
      },
    ],
    stores: [{ lat: 55.75, lon: 37.62, phone: '+79000000001' }],
    news: [{ title: 'Open' }],
    socialLinks: [{ url: 'https://example.com/doors' }],
  });
});

test('the mail view says when SMTP is not set up, and shows a failed e-mail until a retry sends it', async ({
  page,
  request,
  ownShop,
}) => {
  const shop = await ownShop({ SMTP_URL: '' });
  const { number } = await (
    await request.post(`${shop.url}/orders`, { data: orderMaker(await shop.catalog())(0) })
  ).json();
  await signIn(page, shop, 'mail');
  await expect(page.getByText('E-mail is not set up')).toBeVisible();
  await expect(page.getByRole('row', { name: number })).toContainText('Waiting');

  await shop.mailbox.stop();
  await shop.restart(shop.mailbox.env);
  await page.reload();
  await expect(page.getByRole('row', { name: number })).toContainText('Failed');
  await expect(page.getByText('E-mail is not set up')).toBeHidden();
  await press(page, 'Retry');
  await shop.mailbox.start();
  await expect(page.getByText('No e-mails are waiting')).toBeVisible({ timeout: 60_000 });
});

const LOOKS = [
  { name: 'light, English and wide', colorScheme: 'light', locale: 'en-US', ...DESKTOP },
  { name: 'dark, Russian and 320 px', colorScheme: 'dark', locale: 'ru-RU', viewport: { width: 320, height: 700 } },
] as const;

for (const { name, ...look } of LOOKS) {
  test.describe(name, () => {
    test.use(look);

    test('every admin page fits the window and has no serious accessibility fault', async ({ page, request, shop }) => {
      test.slow();
      const catalog = await shop.catalog();
      const order = orderMaker(catalog)(0);
      const feedback = {
        id: order.id,
        createdAt: order.createdAt,
        topic: 'question',
        name: 'Anna',
        contact: order.phone,
        message: 'A question about doors',
      };
      await request.post('/orders', { data: order });
      await request.post('/feedback', { data: feedback });
      const records = [
        ...LIST_NAMES.map((list) => `${list}/${catalog[list][0].id}`),
        `orders/${order.id}`,
        `feedback/${feedback.id}`,
      ];

      await signIn(page, shop);
      for (const route of [
        '',
        ...LIST_NAMES,
        'orders',
        'feedback',
        'mail',
        'settings',
        'priceList',
        'changes',
        ...records,
      ]) {
        await page.goto('about:blank');
        await page.goto(`/admin#/${route}`);
        await expect(heading(page)).toHaveText(/\p{L}/u);
        await expect(page.getByRole('progressbar')).toBeHidden();
        const violations = await violationsOn(page);
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            route,
          )
          .toEqual([]);
        expect.soft(await page.evaluate('document.documentElement.scrollWidth'), route).toBe(look.viewport.width);
      }
    });
  });
}
