import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { RowList, Spaced } from '@/components/ui/row-list';
import { useBusy } from '@/hooks/use-busy';
import { useCatalogStatus } from '@/hooks/use-catalog';

interface ListPageProps<Item> {
  title: string;
  /** For rows that are a grid's. */
  wide?: boolean;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  rowOf: (item: Item, at: number) => ReactElement;
  empty: { icon: IconName; title: string; hint: string };
  /** Scrolls with the rows, above them. */
  lead?: ReactElement;
  /** Stays above the list. */
  children?: ReactNode;
}

/** A screen that lists catalog records, however many. Pulling it down refreshes the catalog. */
export function ListPage<Item>({ title, wide, items, keyOf, rowOf, empty, lead, children }: ListPageProps<Item>) {
  const { t } = useTranslation();
  const { refresh } = useCatalogStatus();
  const [busy, run] = useBusy();
  const reload = () => run(refresh);
  return (
    <Page title={title} wide={wide} scroll={false}>
      {children}
      <RowList
        data={items}
        keyExtractor={keyOf}
        rowOf={rowOf}
        refresh={{ refreshing: busy, onRefresh: reload }}
        ListHeaderComponent={lead && items.length > 0 ? <Spaced>{lead}</Spaced> : null}
        ListEmptyComponent={<EmptyState {...empty} action={{ label: t('common.checkAgain'), busy, onPress: reload }} />}
      />
    </Page>
  );
}
