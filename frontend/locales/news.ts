import { pair } from './pair';

export const news = pair(
  {
    title: 'News',
    all: 'All news',
    empty: 'No news yet',
    emptyHint: 'New models and offers will appear here.',
    goneHint: 'This story has been taken down.',
  },
  {
    title: 'Новости',
    all: 'Все новости',
    empty: 'Новостей пока нет',
    emptyHint: 'Здесь появятся новые модели и предложения.',
    goneHint: 'Эта новость снята с публикации.',
  },
);
