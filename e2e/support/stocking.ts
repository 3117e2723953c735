import type { Locator, Page } from '@playwright/test';
import { expect } from './shop';
import { button } from './shopper';
import { fillIn, follow, heading, pick, press, saveTo } from './staff';

export const jpegFile = (name: string, buffer: Buffer) => ({ name, mimeType: 'image/jpeg', buffer });

export async function chooseFiles(page: Page, caption: string, files: Parameters<Locator['setInputFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, caption);
  await (await chooser).setFiles(files);
}

/** Drags between two points, given in fractions of an element. */
export async function dragOver(element: Locator, from: number[], to: number[]) {
  const { mouse } = element.page();
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.move(x + from[0] * width, y + from[1] * height);
  await mouse.down();
  await mouse.move(x + to[0] * width, y + to[1] * height, { steps: 4 });
  await mouse.up();
}

export const fromStock = (page: Page, name: string) => () =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) }).check();

/** From the list of options and back to it. `giveLayer` makes its picture. */
export async function addOption(
  page: Page,
  kind: string,
  fields: Record<string, string>,
  giveLayer: () => Promise<void>,
) {
  await follow(page, 'Add an option');
  await expect(heading(page)).toHaveText('New option');
  await pick(page, 'Kind', kind);
  await fillIn(page, fields);
  await giveLayer();
  await expect(button(page, 'Replace: Swatch')).toBeVisible();
  await saveTo(page, 'Options');
}
