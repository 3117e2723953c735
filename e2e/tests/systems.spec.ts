import type { Page } from '@playwright/test';
import { violationsOn } from '../support/axe';
import { expect, test } from '../support/shop';
import { button, openConfigurator } from '../support/shopper';
import { signIn } from '../support/staff';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const openSystem = (page: Page, name: string) => card(page, name).getByRole('button').first().click();

/** The transforms of everything that moves in a view. */
const poseOf = (page: Page, view: string) =>
  page
    .getByTestId(view)
    .evaluate((root) => [...root.querySelectorAll<HTMLElement>('div')].map(({ style }) => style.transform).join());

test('a shopper goes from the list to the evidence, a sheet and a fit check', async ({ page, shop }) => {
  await openConfigurator(page, 'neva-1');
  await page.getByText('Short of space?').click();
  await expect(page.getByText('Compatible with all our models')).toHaveCount(1);
  await expect(button(page, 'Patented, Sample')).toHaveCount(6);
  await expect(button(page, 'Tested, Sample')).toHaveCount(6);
  await openSystem(page, 'Roto');
  await expect(button(page, 'Change the door, now Neva 1')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Installation sheet' })).toBeEnabled();

  await button(page, 'Patented, Sample').click();
  const evidence = page.getByRole('dialog');
  await expect(evidence).toContainText(/What it protects.*SAMPLE-0001/);
  await expect(evidence).toContainText('Patent application filed');
  const opening = page.context().waitForEvent('response', (response) => response.url().endsWith('.pdf'));
  await evidence.getByRole('link', { name: 'Open the document' }).first().click();
  const document = await opening;
  expect([document.status(), document.headers()['content-type']]).toEqual([200, 'application/pdf']);
  expect(document.url()).toContain(`${shop.url}/media/`);
  await page.bringToFront();
  await button(page, 'Close').click();

  await field(page, 'Opening width').fill('890');
  await field(page, 'Opening height').fill('2 070');
  await field(page, 'Wall thickness').fill('100');
  await expect(shown(page, 'Wall is 15 mm too thin')).toBeVisible();
  await expect(card(page, 'These fit your opening').getByRole('button')).toHaveText([/Bifold/, /Pivot/]);
});

for (const offline of [false, true]) {
  test(`one opening has the same figures from the configurator to staff (offline: ${offline})`, async ({
    page,
    context,
    ownShop,
  }) => {
    const shop = await ownShop();
    await openConfigurator(page, 'neva-1', shop.url);
    await field(page, 'Opening width').fill('780');
    await field(page, 'Opening height').fill('2070');
    await field(page, 'Wall thickness').fill('120');
    await page.getByRole('radio', { name: 'Kitchen' }).click();
    await page.getByText('Short of space?').click();

    const row = page.getByRole('button', { name: /^Wall Slide/ });
    await expect(page.getByRole('heading', { name: 'What fits your opening · Kitchen' })).toBeVisible();
    await expect(row).toContainText(/0\sm².*760\smm.*Needs 880\smm of free wall/);
    await expect(card(page, 'An ordinary hinged door')).toContainText('0.38 m²');
    await expect(page.getByRole('button', { name: /^Pivot/ })).toBeInViewport({ ratio: 1 });
    await row.click();

    await field(page, 'Free wall beside the opening').fill('1000');
    await expect(shown(page, /Frees 0.38\sm² in the room.*Needs 880\smm of free wall/)).toBeVisible();
    const drawn = /Opening 780Leaf 880Opening 2070Leaf 2100.*Hinged 0.38\sm²Passage 760Free wall 880/;
    await expect(page.getByRole('img', { name: /^Drawing to scale/ })).toContainText(drawn);

    await context.setOffline(offline);
    await button(page, 'Request a project').click();
    const figures = new RegExp(
      [
        'Wall Slide',
        'Kitchen',
        'width\\W*780 mm',
        'Fits',
        'Leaf\\W*880 × 2100 mm',
        'passage\\W*760 mm',
        'needed\\W*880 mm',
        'hinged door\\W*0.38 m²',
        'Neva 1',
        'Door size\\W*880 × 2100 mm',
      ]
        .join('[^]*')
        .replaceAll(' ', '\\s'),
    );
    await expect(card(page, 'Attached to your message')).toContainText(figures);
    await shop.admin('DELETE', 'doorSystems/wall-slide');
    await field(page, 'Name').fill('Anna Sample');
    await field(page, 'Phone or e-mail').fill('anna@example.com');
    await button(page, 'Send').click();
    await expect(page.getByText(offline ? 'Message queued' : 'Message sent')).toBeVisible();
    await context.setOffline(false);

    const { subject, text, attachments } = await shop.mailbox.waitFor('a project and a price for Wall Slide');
    expect(subject).toContain('Door system · Wall Slide');
    expect(text).toMatch(figures);
    expect(attachments.map(({ filename }) => filename)).toEqual(['drawing.png', 'item-1.jpg']);
    const { data } = await shop.admin('GET', 'feedback');
    await signIn(page, shop, `feedback/${data[0].id}`);
    await expect(page.getByRole('main')).toContainText(figures);
    await expect(page.getByRole('img', { name: 'Drawing to scale: Wall Slide' })).toContainText(drawn);
    await expect(page.getByRole('article')).toContainText(/Article: \S+.*880\s×\s2100.*Priced by a manager$/);
    await expect(page.getByRole('note')).toHaveText(/^This system is no longer on offer[^\n]*$/);
  });
}

test('the comparison judges the opening, and shares it with each system and with later visits', async ({ page }) => {
  await page.goto('/systems/roto');
  await field(page, 'Opening width').fill('890');
  await button(page, 'Compare all systems').click();
  await expect(page.getByRole('heading', { name: 'Your opening', exact: true })).toBeVisible();
  await field(page, 'Opening width').fill('790');
  await field(page, 'Opening height').fill('2070');
  await field(page, 'Wall thickness').fill('100');
  await field(page, 'Free wall beside the opening').fill('800');
  await expect(shown(page, /^Fits$/)).toHaveCount(2);
  await expect(shown(page, 'Free wall is 90 mm too short')).toBeVisible();
  await expect(shown(page, '790 × 2070 mm · wall 100')).toBeVisible();

  await button(page, 'Back').click();
  await expect(field(page, 'Opening width')).toHaveValue('790');
  await page.reload();
  await expect(field(page, 'Wall thickness')).toHaveValue('100');
});

test('both views move together by keyboard, by touch and by playing', async ({ page, context }) => {
  await page.goto('/systems/bifold');
  const slider = page.getByRole('slider', { name: 'How far the door is open' });
  const poses = async () => [await poseOf(page, 'top-view'), await poseOf(page, 'front-view')];
  const expectMoved = async (from: string[]) => {
    await expect.poll(() => poseOf(page, 'top-view')).not.toBe(from[0]);
    await expect.poll(() => poseOf(page, 'front-view')).not.toBe(from[1]);
  };

  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  let before = await poses();
  await slider.press('End');
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', '90% open');
  await expectMoved(before);

  await slider.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = (await slider.boundingBox())!;
  const cdp = await context.newCDPSession(page);
  const touch = (type, share?: number) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: share === undefined ? [] : [{ x: x + 12 + (width - 24) * share, y: y + height / 2 }],
    });
  await touch('touchStart', 0.9);
  for (const share of [0.8, 0.6, 0.4, 0.25]) await touch('touchMove', share);
  await touch('touchEnd');
  await expect(slider).toHaveAttribute('aria-valuenow', '25');
  await slider.tap();
  await expect(slider).toHaveAttribute('aria-valuenow', '50');

  before = await poses();
  await button(page, 'Play').click();
  await expectMoved(before);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(button(page, 'Next position')).toBeVisible();
});

test('the section reads offline, and a cached patent still runs out', async ({ page, ownShop }) => {
  const shop = await ownShop();
  const { doorSystems } = await shop.catalog();
  const kept = new Set<string>();
  page.on(
    'requestfinished',
    (request) => request.resourceType() === 'fetch' && kept.add(new URL(request.url()).pathname),
  );
  await page.goto(`${shop.url}/systems`);
  await expect.poll(() => doorSystems.flatMap(({ images }) => images).filter((url) => !kept.has(url))).toEqual([]);
  await page.waitForLoadState('networkidle');

  // The page itself still loads, as an installed app does. Routing also turns the browser's own cache off.
  await page.route(/\/(catalog|media)\b/, (route) => route.abort());
  await page.clock.setFixedTime(new Date('2044-12-01T12:00:00Z'));
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(card(page, 'Bifold').getByRole('button', { name: /^Tested/ })).toBeVisible();
  await expect(card(page, 'Bifold').getByRole('button', { name: /^Patented/ })).toHaveCount(0);

  await openSystem(page, 'Roto');
  await expect(shown(page, 'In force until 12 March 2045')).toBeVisible();
  await expect(shown(page, /^A carriage hidden in the head of the frame/)).toBeVisible();
  for (const pictures of [page.getByRole('radiogroup', { name: 'Pictures of Roto' }), page.getByTestId('front-view')]) {
    const loaded = () => pictures.locator('img').evaluateAll((all) => all.map((img: any) => img.naturalWidth > 0));
    await expect.poll(async () => (await loaded()).filter(Boolean).length).toBeGreaterThanOrEqual(3);
    expect(await loaded()).not.toContain(false);
  }
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the section and the request pass an accessibility scan in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const scan = async () => {
      const violations = await violationsOn(page, ['wcag2a', 'wcag2aa', 'wcag21aa']);
      expect(violations.map(({ id, nodes }) => [id, nodes[0].html, nodes[0].failureSummary])).toEqual([]);
    };
    await page.goto('/compare-systems');
    await field(page, 'Opening width').fill('790');
    await field(page, 'Opening height').fill('2070');
    await field(page, 'Wall thickness').fill('100');
    await expect(page.getByRole('button', { name: /^Bifold/ })).toContainText('Fits');
    await scan();
    for (const path of ['/systems', '/systems/roto', '/contact?topic=door_system&systemId=roto']) {
      await page.goto(path);
      await expect(page.getByText('Roto', { exact: true }).first()).toBeVisible();
      await scan();
    }
  });
}
