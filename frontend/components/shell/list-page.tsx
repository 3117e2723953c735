import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import type { GlyphName } from '@/components/ui/glyph';
import { Page } from '@/components/ui/page';
import { GUTTER, SPACE, usePalette } from '@/components/ui/tokens';
import { Vacancy } from '@/components/ui/vacancy';
import { useBusy } from '@/hooks/use-busy';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { useWords } from '@/hooks/use-words';

const sheet = StyleSheet.create({
  rows: { gap: SPACE.m, paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
});

interface ListPageProps<Item> {
  title: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  rowOf: (item: Item, at: number) => ReactElement;
  empty: { icon: GlyphName; title: string; hint: string };
  /** Scrolls with the rows, above them. */
  lead?: ReactElement;
  /** Stays above the list. */
  children?: ReactNode;
}

/** A screen that lists catalog records, however many. Pulling it down refreshes the catalog. */
export function ListPage<Item>({ title, items, keyOf, rowOf, empty, lead, children }: ListPageProps<Item>) {
  const { t } = useWords();
  const colors = usePalette();
  const { refresh } = useCatalogStatus();
  const [busy, run] = useBusy();
  const reload = () => run(refresh);
  return (
    <Page title={title} scroll={false}>
      {children}
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => rowOf(item, index)}
        contentContainerStyle={sheet.rows}
        refreshControl={<RefreshControl refreshing={busy} tintColor={colors.inkFaint} onRefresh={reload} />}
        ListHeaderComponent={items.length > 0 ? lead : null}
        ListEmptyComponent={<Vacancy {...empty} action={{ label: t('common.checkAgain'), busy, onPress: reload }} />}
      />
    </Page>
  );
}
