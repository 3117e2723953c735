import { currentLines, type PlacedOrder } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@/components/ui/action-list';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { useOpenTab, useStack } from '@/hooks/use-routing';
import { addAllToBasket } from '@/stores/basket';
import { toast } from '@/stores/toast';

/** Nothing for an order that has no number yet. */
export function OrderActions({ order }: { order: PlacedOrder }) {
  const { t } = useTranslation();
  const stack = useStack();
  const openTab = useOpenTab();
  const wentThrough = useRefusalToast();
  const orderNumber = order.tracked?.number;
  if (!orderNumber) return null;

  const ask = () => stack.navigate('Feedback', { topic: 'question', orderNumber });
  // The lines go in as they were ordered, so the basket shows which have changed in price or are gone.
  const orderAgain = async () => {
    if (!wentThrough(await addAllToBasket(currentLines(order)))) return;
    toast({ text: t('common.basketOutcome.added'), tone: 'good' });
    openTab('Basket');
  };
  return (
    <ActionList
      actions={[
        { icon: 'chatbubble-outline', label: t('orders.ask'), onPress: ask },
        { icon: 'repeat', label: t('orders.again'), onPress: () => void orderAgain() },
      ]}
    />
  );
}
