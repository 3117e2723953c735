import { formatKilometres, type ListedStore } from '@doors/domain';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/icon';
import { ListRow, Row, Tag } from '@/components/ui/surfaces';
import { SPACE } from '@/components/ui/tokens';
import { useWords } from '@/hooks/use-words';

const styles = StyleSheet.create({ marks: { flexWrap: 'wrap', marginTop: SPACE.xs } });

export const fullAddress = ({ city, address }: ListedStore['store']) => (address ? `${city}, ${address}` : city);

export function StoreRow({ store, km, onPress }: ListedStore & { onPress: () => void }) {
  const { t, language } = useWords();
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
