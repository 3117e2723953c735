import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GonePage } from '@/components/shell/gone-page';
import { ListPage } from '@/components/shell/list-page';
import { GridRow, inRowsOf } from '@/components/ui/grid-row';
import { useStack } from '@/hooks/use-routing';
import { useProductColumns } from './product-cards';

interface ProductsPageProps<Item> {
  title: string;
  items: Item[];
  cardOf: (item: Item) => ReactElement;
}

/** A list of categories or of products. */
export function ProductsPage<Item extends { id: string }>({ title, items, cardOf }: ProductsPageProps<Item>) {
  const columns = useProductColumns();
  const { t } = useTranslation();
  const empty = { icon: 'cube-outline', title: t('products.empty'), hint: t('products.emptyHint') } as const;
  return (
    <ListPage
      title={title}
      wide={columns > 1}
      items={inRowsOf(columns, items)}
      keyOf={(row) => row.map(({ id }) => id).join()}
      rowOf={(row) => <GridRow columns={columns}>{row.map(cardOf)}</GridRow>}
      empty={empty}
    />
  );
}

/** Stands for a removed category or product. */
export function WithdrawnPage() {
  const { t } = useTranslation();
  const stack = useStack();
  const toAll = { label: t('products.all'), onPress: () => stack.popTo('Categories') };
  return <GonePage title={t('products.title')} hint={t('products.goneHint')} action={toAll} />;
}
