import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopperStore } from '@/stores/shopper';
import { Note } from './note';
import type { PageProps } from './page';
import { RowList, Spaced } from './row-list';
import { LoadingRows } from './skeleton';

interface CardListProps<Entry> extends Pick<PageProps, 'refresh'> {
  entries: Entry[];
  card: (entry: Entry) => ReactElement;
  empty: ReactElement;
  above?: ReactNode;
}

/** The shopper's designs, basket lines or orders. It never calls the list empty before storage has been read. */
export function CardList<Entry extends { id: string }>({ entries, card, empty, above, refresh }: CardListProps<Entry>) {
  const { t } = useTranslation();
  const health = useShopperStore((store) => store.health);
  const trouble = health === 'damaged' || health === 'unreadable' ? t(`basket.storage.${health}`) : null;
  return (
    <RowList
      data={entries}
      initialNumToRender={6}
      refresh={refresh}
      rowOf={card}
      ListHeaderComponent={
        <>
          {trouble && (
            <Spaced>
              <Note tone="bad" icon="alert-circle" text={trouble} />
            </Spaced>
          )}
          {above}
        </>
      }
      ListEmptyComponent={health === 'loading' ? <LoadingRows rows={2} /> : health === 'unreadable' ? null : empty}
    />
  );
}
