// Home shows these before any schema is built, so nothing here may use zod.
import type { CatalogLists } from './catalog';
import type { NewsItem, SocialLink } from './content-records';
import { newestFirst } from './news';

export type Headline = Pick<NewsItem, 'id' | 'title' | 'date' | 'coverUrl'>;

/** All that Home shows of the catalog. It is about a kilobyte, however large the range. */
export interface Highlights {
  door: { id: string; imageUrl?: string } | null;
  news: Headline[];
  socialLinks: Pick<SocialLink, 'id' | 'network' | 'url'>[];
}

export function highlightsOf({
  models,
  news,
  socialLinks,
}: Pick<CatalogLists, 'models' | 'news' | 'socialLinks'>): Highlights {
  const finest = models.find((model) => model.isPremium && model.glazed) ?? models[0];
  return {
    door: finest ? { id: finest.id, imageUrl: finest.images[0] } : null,
    news: newestFirst(news)
      .slice(0, 3)
      .map(({ id, title, date, coverUrl }) => ({ id, title, date, coverUrl })),
    socialLinks: socialLinks.map(({ id, network, url }) => ({ id, network, url })),
  };
}

const hasTexts = (record: unknown, ...fields: string[]) =>
  fields.every((field) => typeof Object(record)[field] === 'string');

export function isHighlights(value: unknown): value is Highlights {
  const { door, news, socialLinks } = Object(value);
  return (
    (door === null || hasTexts(door, 'id')) &&
    Array.isArray(news) &&
    news.every((item) => hasTexts(item, 'id', 'title', 'coverUrl') && Date.parse(`${item.date}T00:00Z`) >= 0) &&
    Array.isArray(socialLinks) &&
    socialLinks.every((link) => hasTexts(link, 'id', 'network') && /^https?:\/\//i.test(link.url))
  );
}
