import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe finds once pages have faded in, by the rules with these tags or else by all of them. */
export async function violationsOn(page: Page, tags?: string[]) {
  await page.evaluate(() => {
    const fading = [...document.querySelectorAll('.entrance')].flatMap((node) => node.getAnimations());
    for (const fade of fading) fade.finish();
  });
  const axe = new AxeBuilder({ page });
  return (await (tags ? axe.withTags(tags) : axe).analyze()).violations;
}
