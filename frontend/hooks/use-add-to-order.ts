import type { PricedItem } from '@doors/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { addToBasket } from '@/stores/basket';
import { toast } from '@/stores/toast';
import { useOpenTab } from './use-routing';

/** Taps this close together are one unsteady tap, not a wish for two doors. */
const DOUBLE_TAP_MS = 500;

/** Puts an item in the basket, or in place of one of its lines, and reports the outcome. True if it is there. */
export function useAddToOrder() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const last = useRef({ at: 0, what: '' });

  return async (item: PricedItem, quantity: number, replacesLineId?: string): Promise<boolean> => {
    const tap = { at: Date.now(), what: JSON.stringify([item, quantity]) };
    if (tap.what === last.current.what && tap.at - last.current.at < DOUBLE_TAP_MS) return false;
    last.current = tap;

    const outcome = await addToBasket(item, quantity, replacesLineId);
    const text = outcome === 'not_stored' ? t('common.notStored') : t(`common.basketOutcome.${outcome}`);
    const added = outcome === 'added' || outcome === 'capped';
    if (!added) toast({ text, tone: 'bad' });
    else if (replacesLineId) toast({ text: outcome === 'added' ? t('common.lineUpdated') : text, tone: 'good' });
    else toast({ text, tone: 'good', action: { label: t('common.viewBasket'), onPress: () => openTab('Basket') } });
    return added;
  };
}
