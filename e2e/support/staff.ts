import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { ADMIN_PASSWORD, expect, type Shop } from './shop';

export const DESKTOP = { viewport: { width: 1360, height: 900 }, isMobile: false, hasTouch: false };

type Scope = Page | Locator;

export const field = (scope: Scope, label: string) => scope.getByLabel(label, { exact: true });

export const press = (scope: Scope, name: string) => scope.getByRole('button', { name, exact: true }).click();

export const follow = (scope: Scope, name: string) => scope.getByRole('link', { name, exact: true }).click();

export const heading = (page: Page) => page.getByRole('heading', { level: 1 });

export const openSection = (page: Page, name: string) =>
  page.getByRole('navigation').getByText(name, { exact: true }).click();

export async function enterPassword(page: Page, password = ADMIN_PASSWORD) {
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
}

/** Opens a page of the admin by its hash route, and signs in there. */
export async function signIn(page: Page, shop: Shop, route = '') {
  await page.goto(`${shop.url}/admin#/${route}`);
  await enterPassword(page);
  await expect(page.locator('input[type=password]')).toBeHidden();
}

export async function fillIn(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

export async function pick(page: Page, label: string, choice: string, scope: Scope = page) {
  await scope.getByRole('combobox', { name: new RegExp(`^${label}`) }).click();
  await page.getByRole('option', { name: choice, exact: true }).click();
  await expect(page.getByRole('listbox')).toBeHidden();
}

export const swatch = (page: Page, kind: string, name: string) =>
  page
    .getByRole('group', { name: kind, exact: true })
    .getByRole('checkbox', { name: new RegExp(`^${name} (\\+|included)`) });

export async function aPicture(background: string, name = 'слой.png') {
  const buffer = await sharp({ create: { width: 80, height: 200, channels: 4, background } })
    .png()
    .toBuffer();
  return { name, mimeType: 'image/png', buffer };
}

export async function upload(page: Page, label: string, files: Parameters<Locator['setInputFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, `Upload: ${label}`);
  await (await chooser).setFiles(files);
}

/** Saves a record's form, and waits for the list that it returns to. */
export async function saveTo(page: Page, section: string) {
  await press(page, 'Save');
  await expect(heading(page)).toHaveText(section);
}
