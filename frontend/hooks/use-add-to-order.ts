import type { PricedItem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { addToBasket } from '@/stores/basket';
import { toast } from '@/stores/toast';
import { useRefusalToast } from './use-refusal-toast';
import { useOpenTab } from './use-routing';

/** Puts an item in the basket, or in place of one of its lines, and reports the outcome. True if it is there. */
export function useAddToOrder({ fromBasket = false } = {}) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const wentThrough = useRefusalToast();

  return async (item: PricedItem, quantity: number, replacesLineId?: string): Promise<boolean> => {
    const outcome = await addToBasket(item, quantity, replacesLineId);
    if (!wentThrough(outcome)) return false;
    let text: string = t(replacesLineId ? 'common.lineUpdated' : 'common.basketOutcome.added');
    if (outcome === 'capped') text = t('common.basketOutcome.capped');
    if (outcome === 'kept_apart') text = t('basket.keptApart');
    const viewBasket = { label: t('common.viewBasket'), onPress: () => openTab('Basket') };
    toast({ text, tone: 'good', action: fromBasket || replacesLineId ? undefined : viewBasket });
    return true;
  };
}
