import { compareNames, storesInOrder, type ListedStore, type Store } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListPage } from '@/components/shell/list-page';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { usePlace } from '@/hooks/use-place';
import { LocationNote } from './location-note';
import { StoreMap } from './store-map';
import { StoreRow } from './store-row';
import { StoreSheet } from './store-sheet';

const styles = StyleSheet.create({ city: { marginVertical: SPACE.s } });

export function StoreFinder({ stores }: { stores: Store[] }) {
  const { t } = useTranslation();
  const location = usePlace();
  const [openId, setOpenId] = useState<string | null>(null);
  const listed = storesInOrder(stores, location.place);
  const open = stores.find(({ id }) => id === openId);

  const rowOf = ({ store, km }: ListedStore, at: number) => (
    <>
      {km === null && compareNames(store.city, listed[at - 1]?.store.city ?? '') !== 0 && (
        <Txt kind="title" role="heading" aria-level={2} style={styles.city}>
          {store.city}
        </Txt>
      )}
      <StoreRow store={store} km={km} onPress={() => setOpenId(store.id)} />
    </>
  );

  return (
    <ListPage
      title={t('stores.title')}
      items={listed}
      keyOf={({ store }) => store.id}
      rowOf={rowOf}
      lead={<LocationNote {...location} />}
      empty={{ icon: 'storefront-outline', title: t('stores.empty'), hint: t('stores.emptyHint') }}
    >
      <StoreMap stores={listed.map(({ store }) => store)} place={location.place} onOpen={setOpenId} />
      {open && <StoreSheet store={open} onClose={() => setOpenId(null)} />}
    </ListPage>
  );
}
