import { useTranslation } from 'react-i18next';
import { useOpenTab } from '@/hooks/use-routing';
import { useShopper } from '@/stores/shopper';
import { ActionButton } from './buttons';
import { EmptyState } from './empty-state';
import { Note } from './note';

/** It also points to an order that is still unsent, so that nobody fills the basket again for it. */
export function EmptyBasket() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const unsent = useShopper((shopper) => shopper.orders.some((order) => order.stage !== 'accepted'));
  return (
    <>
      {unsent && (
        <Note icon="time" text={t('basket.unsent')}>
          <ActionButton look="plain" label={t('orders.open')} onPress={() => openTab('MyOrders')} />
        </Note>
      )}
      <EmptyState
        icon="bag-outline"
        title={t('basket.empty')}
        hint={t('basket.emptyHint')}
        action={{ label: t('basket.browse'), onPress: () => openTab('Doors') }}
      />
    </>
  );
}
