import { useTranslation } from 'react-i18next';
import { NewsStory } from '@/components/news/news-story';
import { WithCatalog } from '@/components/shell/catalog-page';
import { GonePage } from '@/components/shell/gone-page';
import { useParams, useStack } from '@/hooks/use-routing';

export function NewsDetailRoute() {
  const { t } = useTranslation();
  const stack = useStack();
  const { newsId } = useParams<'NewsDetail'>();
  const title = t('news.title');
  const toList = { label: t('news.all'), onPress: () => stack.popTo('NewsList') };
  return (
    <WithCatalog title={title}>
      {({ catalog }) => {
        const item = catalog.news.find(({ id }) => id === newsId);
        return item ? <NewsStory item={item} /> : <GonePage title={title} hint={t('news.goneHint')} action={toList} />;
      }}
    </WithCatalog>
  );
}
