import type { Page } from '@playwright/test';
import { violationsOn } from '../support/axe';
import { expect, test } from '../support/shop';
import { button, chooseOption, openConfigurator } from '../support/shopper';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const openSystem = (page: Page, name: string) => card(page, name).getByRole('button').first().click();

/** The transforms of everything that moves in a view. */
const poseOf = (page: Page, view: string) =>
  page
    .getByTestId(view)
    .evaluate((root) => [...root.querySelectorAll<HTMLElement>('div')].map(({ style }) => style.transform).join());

test('a shopper goes from the list through the evidence and a fit check to a request that staff receive', async ({
  page,
  shop,
}) => {
  await openConfigurator(page, 'neva-1');
  await chooseOption(page, 'Size', '700.*');
  await page.getByText('Short of space?').click();
  await expect(page.getByText('Compatible with all our models')).toHaveCount(6);
  await expect(button(page, 'Patented, Sample')).toHaveCount(6);
  await expect(button(page, 'Tested, Sample')).toHaveCount(6);
  await openSystem(page, 'Roto');
  await expect(button(page, 'Change the door, now Neva 1')).toBeVisible();
  await expect(page.getByTestId('leaf-width')).toHaveText('700 mm');

  await button(page, 'Patented, Sample').click();
  const evidence = page.getByRole('dialog');
  await expect(evidence).toContainText('SAMPLE-0001');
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
  await expect(shown(page, 'The wall is 15 mm too thin')).toBeVisible();
  await expect(card(page, 'These fit your opening').getByRole('button')).toHaveText([/Bifold/, /Pivot/]);
  await field(page, 'Wall thickness').fill('120');
  await expect(shown(page, 'a leaf of 800 × 2000 mm, with 720 mm of clear passage')).toBeVisible();

  await button(page, 'Request a project').click();
  await expect(button(page, 'Topic: Door system')).toBeVisible();
  await expect(card(page, 'Attached to your message')).toContainText(/Roto.*890.*2070.*120.*Neva 1/);
  await field(page, 'Name').fill('Anna Sample');
  await field(page, 'Phone or e-mail').fill('anna@example.com');
  await field(page, 'Message').fill('Two doors collide in our hallway.');
  await button(page, 'Send').click();
  await expect(page.getByText('Message sent')).toBeVisible();

  const { subject, text } = await shop.mailbox.waitFor('Two doors collide in our hallway.');
  expect(subject).toContain('Door system · Roto');
  expect(text).toMatch(/Opening width\W+890\smm[^]*Opening height\W+2070\smm[^]*Wall thickness\W+120\smm[^]*Neva 1/);
});

test('the comparison judges the opening, and shares it with each system and with later visits', async ({ page }) => {
  await page.goto('/systems/roto');
  await field(page, 'Opening width').fill('890');
  await button(page, 'Compare all systems').click();
  await expect(page.getByRole('heading', { name: 'Your opening' })).toBeVisible();
  await field(page, 'Opening width').fill('790');
  await field(page, 'Opening height').fill('2070');
  await field(page, 'Wall thickness').fill('100');
  await field(page, 'Free wall beside the opening').fill('800');
  await expect(page.getByText('Systems that fit: 2 of 6')).toBeVisible();
  await expect(card(page, 'Wall Slide')).toContainText('The free wall is 90 mm too short');
  await expect(card(page, 'Hinged door')).toContainText('Leaf 700 × 2000 mm');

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
    await page.emulateMedia({ colorScheme });
    const scan = async () => {
      const violations = await violationsOn(page, ['wcag2a', 'wcag2aa', 'wcag21aa']);
      expect(violations.map(({ id, nodes }) => [id, nodes[0].html, nodes[0].failureSummary])).toEqual([]);
    };
    await page.goto('/compare-systems');
    await field(page, 'Opening width').fill('790');
    await field(page, 'Opening height').fill('2070');
    await field(page, 'Wall thickness').fill('100');
    await expect(card(page, 'Bifold')).toContainText('Fits');
    await scan();
    for (const path of ['/systems', '/systems/roto', '/contact?topic=door_system&systemId=roto']) {
      await page.goto(path);
      await expect(page.getByText('Roto', { exact: true }).first()).toBeVisible();
      await scan();
    }
  });
}
