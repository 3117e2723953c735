import type { NewsItem } from './content-records';

/** By date; within one day, the item written last leads. */
export const newestFirst = (news: readonly NewsItem[]): NewsItem[] =>
  [...news].sort(
    (a, b) => Date.parse(b.date) - Date.parse(a.date) || Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );

/** News waits for its date. `today` is Moscow's (see `moscowDate`). */
export const isDue = (item: Pick<NewsItem, 'date'>, today: string) => item.date <= today;
