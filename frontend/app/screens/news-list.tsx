import { newestFirst } from '@doors/domain';
import { NewsRow } from '@/components/news/news-row';
import { WithCatalog } from '@/components/shell/catalog-page';
import { ListPage } from '@/components/shell/list-page';
import { useWords } from '@/hooks/use-words';

export function NewsListRoute() {
  const { t } = useWords();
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
