import { compareNames, storesInOrder, type ListedStore, type Store } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListPage } from '@/components/shell/list-page';
import { GridRow, inRowsOf } from '@/components/ui/grid-row';
import { useCardColumns } from '@/components/ui/layout';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { usePlace } from '@/hooks/use-place';
import { LocationNote } from './location-note';
import { StoreMap } from './store-map';
import { StoreRow } from './store-row';
import { StoreSheet } from './store-sheet';

const styles = StyleSheet.create({ city: { marginVertical: SPACE.s } });

/** By city, or as one group without a city when they are sorted by distance. */
function groupsOf(listed: ListedStore[]) {
  const groups: { city: string | null; stores: ListedStore[] }[] = [];
  for (const entry of listed) {
    const city = entry.km === null ? entry.store.city : null;
    const last = groups.at(-1);
    if (last && compareNames(last.city ?? '', city ?? '') === 0) last.stores.push(entry);
    else groups.push({ city, stores: [entry] });
  }
  return groups;
}

export function StoreFinder({ stores }: { stores: Store[] }) {
  const { t } = useTranslation();
  const location = usePlace();
  const [openId, setOpenId] = useState<string | null>(null);
  const listed = storesInOrder(stores, location.place);
  const open = stores.find(({ id }) => id === openId);

  const columns = useCardColumns();
  const rows = groupsOf(listed).flatMap(({ city, stores }) =>
    inRowsOf(columns, stores).map((cells, at) => ({ heading: at === 0 ? city : null, cells })),
  );

  const rowOf = ({ heading, cells }: (typeof rows)[number]) => (
    <>
      {heading !== null && (
        <Txt kind="title" role="heading" aria-level={2} style={styles.city}>
          {heading}
        </Txt>
      )}
      <GridRow columns={columns}>
        {cells.map(({ store, km }) => (
          <StoreRow key={store.id} store={store} km={km} onPress={() => setOpenId(store.id)} />
        ))}
      </GridRow>
    </>
  );

  return (
    <ListPage
      title={t('stores.title')}
      wide={columns > 1}
      items={rows}
      keyOf={({ cells }) => cells.map(({ store }) => store.id).join()}
      rowOf={rowOf}
      lead={<LocationNote {...location} />}
      empty={{ icon: 'storefront-outline', title: t('stores.empty'), hint: t('stores.emptyHint') }}
    >
      <StoreMap stores={listed.map(({ store }) => store)} place={location.place} onOpen={setOpenId} />
      {open && <StoreSheet store={open} onClose={() => setOpenId(null)} />}
    </ListPage>
  );
}
