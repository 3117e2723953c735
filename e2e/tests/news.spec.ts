import { expect, test } from '../support/shop';
import { button } from '../support/shopper';

const STORY = { path: '/news/news-iris', title: 'New stained glass: Iris' };

test('news is listed newest first, and a story has its cover, date and text', async ({ page, shop }) => {
  const news = (await shop.catalog()).news.toSorted((a, b) => b.date.localeCompare(a.date));
  await page.goto('/news');
  await expect(page.getByRole('button').filter({ hasText: /20\d\d/ })).toContainText(news.map(({ title }) => title));

  const story = news.at(-1);
  await page.getByText(story.title).click();
  await expect(page.getByRole('heading', { name: story.title })).toBeVisible();
  await expect(page.getByText(story.body)).toBeVisible();
  await expect(page.locator('img:visible')).not.toHaveJSProperty('naturalWidth', 0);
});

for (const [locale, timezoneId, date] of [
  ['en-US', 'Pacific/Honolulu', '4 January 2027'],
  ['ru-RU', 'Pacific/Kiritimati', '4 января 2027 г.'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ locale, timezoneId });
    test(`a story keeps its date, as "${date}"`, async ({ page }) => {
      await page.goto(STORY.path);
      await expect(page.getByRole('heading', { name: STORY.title })).toBeVisible();
      await expect(page.getByText(date, { exact: true }).filter({ visible: true })).toHaveCount(1);
    });
  });
}

test('a link to a removed story leads on to the others', async ({ page }) => {
  await page.goto('/news/taken-down');
  await expect(page.getByText('This story has been taken down.')).toBeVisible();
  await button(page, 'All news').click();
  await expect(page).toHaveURL('/news');
  await expect(button(page, new RegExp(STORY.title))).toBeVisible();
});
