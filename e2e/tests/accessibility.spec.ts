import { TERMS } from '@doors/domain';
import type { Locator, Page } from '@playwright/test';
import { checkout } from '../../frontend/locales/checkout';
import { common } from '../../frontend/locales/common';
import { configurator } from '../../frontend/locales/configurator';
import { violationsOn } from '../support/axe';
import { field, orderNumber, way } from '../support/checkout';
import { screenPaths } from '../support/screens';
import { expect, test } from '../support/shop';
import { button, livePrice, option } from '../support/shopper';

/** Text that runs off the screen outside a sideways scroller, and controls too small for a thumb. */
function layoutFaults(): string[] {
  const inSideScroller = (node: Element | null): boolean =>
    node !== null && (getComputedStyle(node).overflowX === 'auto' || inSideScroller(node.parentElement));
  const showing = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter((node) =>
      node.checkVisibility({ visibilityProperty: true }),
    );
  const clipped = showing('[dir=auto]').filter((node) => {
    const { left, right } = node.getBoundingClientRect();
    return (
      ((left < 0 || right > innerWidth) && !inSideScroller(node)) ||
      (getComputedStyle(node).overflowX === 'hidden' && node.scrollWidth > node.clientWidth)
    );
  });
  const small = showing('button, [role=radio], [role=checkbox], [role=link], [role=tab]').filter(
    (node) => Math.min(node.offsetWidth, node.offsetHeight) < 44,
  );
  return [
    ...clipped.map((node) => `clipped: ${node.textContent}`),
    ...small.map((node) => `small: ${node.ariaLabel ?? node.textContent}`),
  ];
}

async function inspect(page: Page, name: string) {
  await expect(page.locator('[role=progressbar]:not([aria-valuenow])')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  const violations = await violationsOn(page);
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
      ),
      name,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
}

for (const [width, colorScheme, language] of [
  [390, 'light', 'en'],
  [320, 'dark', 'ru'],
] as const) {
  test.describe(`${width} px, ${colorScheme}, ${language}`, () => {
    test.use({
      viewport: { width, height: 700 },
      colorScheme,
      locale: language,
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('no screen has a serious axe violation, clipped text or a small control', async ({ page, shop }) => {
      test.setTimeout(360_000);
      page.setDefaultTimeout(30_000);
      // So that Try-on shows its refusal, also in a browser that has no camera permission to refuse.
      await page.addInitScript(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Refused', 'NotAllowedError'));
      });
      const words = { ...common[language], ...configurator[language], form: checkout[language] };
      const paths = screenPaths(await shop.catalog());
      const addDoor = async () => {
        await page.goto(paths.Configurator);
        await button(page, words.addToOrder).click();
        await expect(page.getByText(words.basketOutcome.added)).toBeVisible();
      };

      await addDoor();
      await inspect(page, 'Toast');
      for (const sheet of [`Verona 2 ${words.model.change}`, words.priceDetails, words.enlarge, words.save.title]) {
        await page.keyboard.press('Escape');
        await button(page, new RegExp(`^${sheet}`)).click();
        await inspect(page, sheet);
      }
      await button(page, words.save.confirm).click();
      await expect(page.getByText(words.save.done)).toBeVisible();

      await page.goto('/checkout');
      await button(page, words.form.submit).click();
      await inspect(page, 'Order form with errors');
      await button(page, new RegExp(`^${words.form.city}`)).click();
      await inspect(page, 'City picker');
      await page.getByRole('radio', { name: TERMS[language].city.msk, exact: true }).click();
      await field(page, words.form.name).fill('Anna Sample');
      await field(page, words.form.phone).fill('9000000001');
      await way(page, TERMS[language].fulfilment.pickup).click();
      await button(page, words.form.submit).click();
      await orderNumber(page);
      await inspect(page, 'Confirmation');
      paths['Order detail'] = `/my-orders/${page.url().split('/').pop()}`;
      await addDoor();

      for (const [name, path] of Object.entries(paths)) {
        await page.goto(path, { waitUntil: 'networkidle' });
        if (name === 'Try-on') await expect(button(page, /settings|настройки/)).toBeVisible();
        await inspect(page, name);
      }
    });
  });
}

test('a door can be found, configured and ordered by keyboard alone', async ({ page }) => {
  const tabTo = async (control: Locator) => {
    await control.waitFor();
    const focused = () => control.evaluate((node) => node === document.activeElement);
    for (let presses = 0; presses < 120 && !(await focused()); presses++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
  };
  const activate = async (control: Locator, key = 'Enter') => {
    await tabTo(control);
    await page.keyboard.press(key);
  };
  const typeInto = async (name: string, text: string) => {
    await tabTo(field(page, name));
    await page.keyboard.type(text);
  };

  await page.goto('/');
  await activate(page.getByRole('tab', { name: 'Doors' }));
  await typeInto('Search by name', 'neva 1');
  await activate(button(page, /^Neva 1 /));
  await activate(button(page, 'Configure'));
  await activate(option(page, 'Color', 'White'), 'ArrowRight');
  await expect(livePrice(page)).toHaveText('13,500 ₽');
  await activate(button(page, 'Add to order'));
  await activate(button(page, 'View basket'));
  await activate(button(page, 'Checkout'));
  await typeInto('Name', 'Anna Sample');
  await typeInto('Phone', '9000000001');
  await activate(button(page, /^City/));
  await expect(page.getByRole('radio', { name: 'St. Petersburg', exact: true })).toBeFocused();
  for (const key of ['ArrowDown', 'Space']) await page.keyboard.press(key);
  await expect(button(page, 'City: Moscow')).toBeVisible();
  await activate(way(page, 'Delivery'), 'ArrowDown');
  await activate(button(page, 'Submit order'));
  await orderNumber(page);
});
