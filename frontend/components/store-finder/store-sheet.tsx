import { formatPhone, isSamplePhone, type Store } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Divider } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/components/ui/tokens';
import { useOpenLink } from '@/hooks/use-open-link';
import { routeUrl } from '@/services/device/map-link';
import { fullAddress } from './store-row';

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', marginTop: SPACE.xs },
  action: { flexGrow: 1 },
});

export function StoreSheet({ store, onClose }: { store: Store; onClose: () => void }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Sheet title={store.name} onClose={onClose}>
      <Fact label={t('stores.address')} value={fullAddress(store)} />
      <Divider />
      <Fact label={t('stores.hours')} value={store.hours} />
      <Divider />
      <Fact label={t('stores.phone')} value={formatPhone(store.phone)} />
      {(store.isSample || isSamplePhone(store.phone)) && (
        <Note text={t(store.isSample ? 'stores.sampleNote' : 'stores.samplePhone')} />
      )}
      <Row style={styles.actions}>
        <ActionButton
          icon="navigate"
          label={t('stores.route')}
          style={styles.action}
          onPress={() => openLink(routeUrl(store))}
        />
        <ActionButton
          look="soft"
          icon="call"
          label={t('stores.call')}
          style={styles.action}
          onPress={() => openLink(`tel:${store.phone}`)}
        />
      </Row>
    </Sheet>
  );
}
