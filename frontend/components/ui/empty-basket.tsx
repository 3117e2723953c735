import { ActionButton } from './buttons';
import { Note } from './surfaces';
import { EmptyState } from './empty-state';
import { useOpenTab } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';
import { useShopper } from '@/stores/shopper';

/** It also points to an order that is still unsent, so that nobody fills the basket again for it. */
export function EmptyBasket() {
  const { t } = useWords();
  const openTab = useOpenTab();
  const unsent = useShopper((shopper) => shopper.orders.some((order) => order.stage !== 'taken'));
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
