import type { ReactElement, ReactNode } from 'react';
import { useShopperStore } from '@/stores/shopper';
import { GridRow, inRowsOf } from './grid-row';
import type { PageProps } from './page';
import { RowList } from './row-list';
import { LoadingRows } from './skeleton';
import { StorageNotice } from './storage-notice';

interface CardListProps<Entry> extends Pick<PageProps, 'refresh'> {
  entries: Entry[];
  columns?: number;
  card: (entry: Entry, at: number) => ReactElement;
  empty: ReactElement;
  above?: ReactNode;
  below?: ReactElement | null;
}

/** The shopper's designs, basket lines or orders. It never calls the list empty before storage has been read. */
export function CardList<Entry extends { id: string }>(props: CardListProps<Entry>) {
  const { entries, columns = 1, card, empty, above, below, refresh } = props;
  const health = useShopperStore((store) => store.health);
  return (
    <RowList
      data={inRowsOf(columns, entries)}
      keyExtractor={(row) => row.map(({ id }) => id).join()}
      initialNumToRender={6}
      refresh={refresh}
      rowOf={(row, rowAt) => (
        <GridRow columns={columns}>{row.map((entry, at) => card(entry, rowAt * columns + at))}</GridRow>
      )}
      ListHeaderComponent={
        <>
          <StorageNotice />
          {above}
        </>
      }
      ListFooterComponent={below}
      ListEmptyComponent={health === 'loading' ? <LoadingRows rows={2} /> : health === 'unreadable' ? null : empty}
    />
  );
}
