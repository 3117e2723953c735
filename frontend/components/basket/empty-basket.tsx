import { ActionButton } from '@/components/ui/buttons';
import { Note } from '@/components/ui/surfaces';
import { Vacancy } from '@/components/ui/vacancy';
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
      <Vacancy
        icon="bag-outline"
        title={t('basket.empty')}
        hint={t('basket.emptyHint')}
        action={{ label: t('basket.browse'), onPress: () => openTab('Doors') }}
      />
    </>
  );
}
