import type { Page } from '@playwright/test';
import { expect, test } from '../support/shop';
import { button } from '../support/shopper';

const messageBox = (page: Page) => page.getByRole('textbox', { name: 'Message' });

async function write(page: Page, message: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Anna Sample');
  await page.getByRole('textbox', { name: 'Phone or e-mail' }).fill('8 (900) 000-00-01');
  await messageBox(page).fill(message);
}

function watchPosts(page: Page) {
  const posts: any[] = [];
  page.on('request', (request) => request.url().endsWith('/feedback') && posts.push(request.postDataJSON()));
  return posts;
}

test('Acceptance check 11: a message of 5 characters shows an error and nothing is sent', async ({ page }) => {
  const posts = watchPosts(page);
  await page.goto('/contact');
  await write(page, 'Hello');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText('Message must be 10–2000 characters');
  await expect(messageBox(page)).toBeFocused();

  // Had the short one been queued, it would go out before this one.
  await messageBox(page).fill('Hello, is the showroom open?');
  await button(page, 'Send').click();
  await expect(page.getByText('Message sent')).toBeVisible();
  expect(posts.map(({ message }) => message)).toEqual(['Hello, is the showroom open?']);
});

test('a double tap sends one message, on the chosen topic', async ({ page, shop }) => {
  const posts = watchPosts(page);
  await page.goto('/contact');
  await button(page, 'Topic: Question').click();
  await expect(page.getByRole('radio')).toHaveText([/^Question/, 'Custom project', 'Door system', 'Complaint']);
  await page.getByRole('radio', { name: 'Custom project' }).click();
  await write(page, 'An arched door for a cellar.');
  await button(page, 'Send').evaluate((send: HTMLElement) => [send.click(), send.click()]);
  await expect(page.getByText('Message sent')).toBeVisible();
  expect((await shop.mailbox.waitFor('An arched door for a cellar.')).subject).toContain('Custom project');
  expect(posts).toMatchObject([{ contact: '+79000000001', attachment: null }]);
});

test('a message written offline is queued, and goes on reconnecting', async ({ page, context, shop }) => {
  await page.goto('/contact');
  await write(page, 'Written in a basement showroom.');
  await context.setOffline(true);
  await button(page, 'Send').click();
  await expect(page.getByText('Message queued')).toBeVisible();
  await context.setOffline(false);
  expect((await shop.mailbox.waitFor('Written in a basement showroom.')).subject).toContain('Anna Sample');
});

test("typed text outlasts the browser's Back and a reload unless the shopper gives it up", async ({ page }) => {
  await page.goto('/systems/roto');
  await button(page, 'Request a project').click();
  await messageBox(page).click();
  await write(page, 'Half a thought');

  await page.evaluate(() => history.back());
  await button(page, 'Keep writing').click();
  await expect(messageBox(page)).toHaveValue('Half a thought');
  await expect(page).toHaveURL(/\/contact/);

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'How it moves' })).toBeVisible();
  await expect(page).toHaveURL(/\/systems\/roto/);
});
