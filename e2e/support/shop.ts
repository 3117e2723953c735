import { test as base, expect } from '@playwright/test';
import { startShop, type Shop } from './shop-process';

export { ADMIN_PASSWORD, startShop, type Shop } from './shop-process';
export { expect };

interface TestFixtures {
  /**
   * Starts a shop for this test alone, for one that changes the catalog or stops the server, and closes it afterwards.
   * `baseURL` stays the shared shop's, so open `own.url`.
   */
  ownShop: (env?: Record<string, string>) => Promise<Shop>;
  /** Uncaught errors and requests to other hosts so far. Any that are left when the test ends fail it. */
  pageFaults: string[];
}

const isForeign = (url: string) =>
  /^(http|ws)s?:/.test(url) && !['127.0.0.1', 'localhost'].includes(new URL(url).hostname);

export const test = base.extend<TestFixtures, { shop: Shop }>({
  /** Shared by the tests of one worker. */
  shop: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const shop = await startShop();
      await use(shop);
      await shop.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ shop }, use) => use(shop.url),

  // eslint-disable-next-line no-empty-pattern -- as above
  ownShop: async ({}, use) => {
    const shops: Shop[] = [];
    await use(async (env) => {
      const shop = await startShop(env);
      shops.push(shop);
      return shop;
    });
    await Promise.all(shops.map((shop) => shop.close()));
  },

  pageFaults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      const noteRequest = (url: string) => void (isForeign(url) && faults.push(`Request to another host: ${url}`));
      context.on('weberror', (thrown) => faults.push(`Uncaught error: ${thrown.error().stack ?? thrown.error()}`));
      context.on('request', (request) => noteRequest(request.url()));
      // What the content security policy stops never becomes a request, but on a phone it would.
      await context.exposeFunction('noteBlockedRequest', noteRequest);
      await context.addInitScript(
        "addEventListener('securitypolicyviolation', (event) => noteBlockedRequest(event.blockedURI))",
      );
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
