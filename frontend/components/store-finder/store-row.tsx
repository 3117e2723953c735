import { formatKilometres, type ListedStore } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { SPACE } from '@/components/ui/tokens';
import { useLocale } from '@/hooks/use-locale';

const styles = StyleSheet.create({ marks: { flexWrap: 'wrap', marginTop: SPACE.xs } });

export const fullAddress = ({ city, address }: ListedStore['store']) => (address ? `${city}, ${address}` : city);

export function StoreRow({ store, km, onPress }: ListedStore & { onPress: () => void }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  return (
    <ListRow
      lead={<IconTile name="storefront" tint="rose" />}
      title={store.name}
      detail={km === null ? store.address : fullAddress(store)}
      onPress={onPress}
    >
      {(km !== null || store.isSample) && (
        <Row style={styles.marks}>
          {km !== null && <Tag icon="navigate" label={t('stores.km', { distance: formatKilometres(km, language) })} />}
          {store.isSample && <Tag tone="notice" label={t('common.sample')} />}
        </Row>
      )}
    </ListRow>
  );
}
