import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { fadedIn } from './shopper';

/** What axe finds once pages have faded in, by the rules with these tags or else by all of them. */
export async function violationsOn(page: Page, tags?: string[]) {
  await fadedIn(page);
  // The pages have no frames from other origins, so axe need not open a second page to merge their results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  return (await (tags ? axe.withTags(tags) : axe).analyze()).violations;
}
