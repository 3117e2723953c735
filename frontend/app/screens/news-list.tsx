import { newestFirst } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { NewsRow } from '@/components/news/news-row';
import { WithCatalog } from '@/components/shell/catalog-page';
import { ListPage } from '@/components/shell/list-page';

export function NewsListRoute() {
  const { t } = useTranslation();
  const title = t('news.title');
  return (
    <WithCatalog title={title}>
      {({ catalog }) => (
        <ListPage
          title={title}
          items={newestFirst(catalog.news)}
          keyOf={(item) => item.id}
          rowOf={(item) => <NewsRow item={item} />}
          empty={{ icon: 'newspaper-outline', title: t('news.empty'), hint: t('news.emptyHint') }}
        />
      )}
    </WithCatalog>
  );
}
