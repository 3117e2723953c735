import { newestFirst } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { NewsRow, useNewsColumns } from '@/components/news/news-row';
import { WithCatalog } from '@/components/shell/catalog-page';
import { ListPage } from '@/components/shell/list-page';
import { inRowsOf } from '@/components/ui/grid-row';

export function NewsListRoute() {
  const { t } = useTranslation();
  const title = t('news.title');
  const columns = useNewsColumns();
  return (
    <WithCatalog title={title}>
      {({ catalog }) => (
        <ListPage
          title={title}
          wide={columns > 1}
          items={inRowsOf(columns, newestFirst(catalog.news))}
          keyOf={(items) => items.map(({ id }) => id).join()}
          rowOf={(items) => <NewsRow items={items} />}
          empty={{ icon: 'newspaper-outline', title: t('news.empty'), hint: t('news.emptyHint') }}
        />
      )}
    </WithCatalog>
  );
}
