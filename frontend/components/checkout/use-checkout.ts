import { storeLabel, type OrderForm } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useBusy } from '@/hooks/use-busy';
import { useLocale } from '@/hooks/use-locale';
import { useReviewedBasket } from '@/hooks/use-reviewed';
import { useOpenTab, useStack } from '@/hooks/use-routing';
import { haptics } from '@/services/device/haptics';
import { refreshCatalog, useCatalogStore } from '@/stores/catalog';
import { placeOrder, type CheckoutResult } from '@/stores/outbox';
import { PRICE_CHECK_MS, pricesStillHold } from '@/stores/prices';
import { currentShopper } from '@/stores/shopper';
import { toast } from '@/stores/toast';
import { FORM_FIELDS, useOrderForm } from './use-order-form';

type Result = CheckoutResult | { outcome: 'repriced' };

/** Sends the basket with the order form, and says what stood in the way. */
export function useCheckout() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const stack = useStack();
  const openTab = useOpenTab();
  const [trouble, setTrouble] = useState<Exclude<Result['outcome'], 'placed'> | null>(null);
  const { form, flushDraft } = useOrderForm(() => setTrouble(null));
  const basket = useReviewedBasket();
  // The basket empties a moment before the confirmation opens; the form keeps showing what it is sending.
  const [sending, setSending] = useState<typeof basket | null>(null);
  const [, run] = useBusy();

  const place = async (values: OrderForm): Promise<Result> => {
    const lines = basket.lines.map(({ id, item, quantity }) => ({ id, item, quantity }));
    const started = Date.now();
    if (!(await pricesStillHold(lines))) return { outcome: 'repriced' };
    const waitedMs = Math.min(Date.now() - started, PRICE_CHECK_MS);
    const store = useCatalogStore.getState().loaded?.catalog.stores.find(({ id }) => id === values.storeId);
    const storeName = store && storeLabel(store);
    return placeOrder({ ...values, storeId: store?.id ?? null }, lines, { storeName, language, waitedMs });
  };

  /** An order that failed has been announced already, as any other is. */
  const reportAfterLeaving = (result: Result) => {
    if (result.outcome === 'refused') return;
    if (result.outcome !== 'placed') return toast({ text: t('checkout.leftUnsent'), tone: 'bad' });
    const stage = currentShopper().orders.find(({ id }) => id === result.id)?.stage;
    const action = { label: t('orders.view'), onPress: () => openTab('MyOrders') };
    if (stage === 'accepted' || stage === 'sending') toast({ text: t(`orders.outcome.${stage}`), action });
  };

  const send = async (values: OrderForm) => {
    Keyboard.dismiss();
    flushDraft();
    setTrouble(null);
    setSending(basket);
    const result = await place(values);
    // A refused line means that this phone's catalog is behind.
    if (result.outcome === 'refused') void refreshCatalog();
    if (!stack.isFocused()) reportAfterLeaving(result);
    else if (result.outcome === 'placed') return stack.replace('OrderPlaced', { orderId: result.id });
    setSending(null);
    if (result.outcome === 'placed') return;

    haptics.error();
    setTrouble(result.outcome);
    if (result.outcome !== 'refused') return;
    const refused = FORM_FIELDS.filter((name) => result.fields[name]);
    for (const name of refused) form.setError(name, { type: 'server', message: result.fields[name] });
    if (refused[0]) form.setFocus(refused[0]);
  };

  const submit = () => run(form.handleSubmit(send, haptics.error));
  return { form, basket: sending ?? basket, sending: sending !== null, trouble, submit };
}
