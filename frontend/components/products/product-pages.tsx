import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { GonePage } from '@/components/shell/gone-page';
import { ListPage } from '@/components/shell/list-page';
import { useStack } from '@/hooks/use-routing';

type ShelfProps<Item> = Pick<ComponentProps<typeof ListPage<Item>>, 'title' | 'items' | 'rowOf'>;

/** A list of categories or of products. */
export function ShelfPage<Item extends { id: string }>(list: ShelfProps<Item>) {
  const { t } = useTranslation();
  const empty = { icon: 'cube-outline', title: t('products.empty'), hint: t('products.emptyHint') } as const;
  return <ListPage {...list} keyOf={(item) => item.id} empty={empty} />;
}

/** Stands for a removed category or product. */
export function WithdrawnPage() {
  const { t } = useTranslation();
  const stack = useStack();
  const toAll = { label: t('products.all'), onPress: () => stack.popTo('Categories') };
  return <GonePage title={t('products.title')} hint={t('products.goneHint')} action={toAll} />;
}
