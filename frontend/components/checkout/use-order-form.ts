import {
  formatPhone,
  orderFormSchema,
  type BasketLine,
  type FieldErrors,
  type OrderForm,
  type OrderFormInput,
} from '@doors/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useForm, type Control, type Resolver } from 'react-hook-form';
import { useBusy } from '@/hooks/use-busy';
import { useOpenTab, useStack } from '@/hooks/use-routing';
import { haptics } from '@/services/device/haptics';
import { refreshCatalog } from '@/stores/catalog';
import { correctedOrder } from '@/stores/order-book';
import { placeOrder } from '@/stores/outbox';
import { setPreference } from '@/stores/preferences';
import { currentShopper } from '@/stores/shopper';
import { toast } from '@/stores/toast';

const DRAFT_PAUSE_MS = 300;

const BLANK = {
  customerName: '',
  phone: '',
  email: '',
  city: 'spb',
  fulfilment: 'delivery',
  address: '',
  comment: '',
} satisfies OrderFormInput;

export const FORM_FIELDS = Object.keys(BLANK) as (keyof OrderFormInput)[];
export type OrderControl = Control<OrderFormInput, unknown, OrderForm>;

const bySchema = zodResolver(orderFormSchema);

/** The address stays typed in case the shopper goes back to delivery, but is checked and sent only with it. */
const resolver: Resolver<OrderFormInput, unknown, OrderForm> = (values, context, options) =>
  bySchema({ ...values, address: values.fulfilment === 'delivery' ? values.address : null }, context, options);

function storedValues(): OrderFormInput {
  const values = { ...BLANK, ...currentShopper().draft };
  return { ...values, phone: formatPhone(values.phone) } as OrderFormInput;
}

const asFormErrors = (faults: FieldErrors) =>
  Object.fromEntries(
    FORM_FIELDS.flatMap((name) => (faults[name] ? [[name, { type: 'server', message: faults[name] }]] : [])),
  );

type CheckoutTrouble = 'refused' | 'basket_changed' | 'not_stored';

/** The order form. What is typed is stored as a draft, so that no failure, Back or restart loses it. */
export function useOrderForm() {
  const { t } = useTranslation();
  const stack = useStack();
  const openTab = useOpenTab();
  const [defaultValues] = useState(storedValues);
  const [errors] = useState(() => asFormErrors(correctedOrder(currentShopper())?.faults ?? {}));
  const form = useForm({ defaultValues, errors, resolver, mode: 'onTouched' });
  const { subscribe, getValues, handleSubmit, setError, setFocus } = form;
  const [trouble, setTrouble] = useState<CheckoutTrouble | null>(null);
  const [sending, setSending] = useState(false);
  const [, run] = useBusy();
  const draftTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flushDraft = () => {
    if (draftTimer.current === undefined) return;
    clearTimeout(draftTimer.current);
    draftTimer.current = undefined;
    const { email, address, comment, ...rest } = getValues();
    void setPreference('draft', { ...rest, email: email ?? null, address: address ?? null, comment: comment ?? '' });
  };
  const onTyped = useEffectEvent(() => {
    clearTimeout(draftTimer.current);
    draftTimer.current = setTimeout(flushDraft, DRAFT_PAUSE_MS);
  });
  const onLeave = useEffectEvent(flushDraft);
  useEffect(() => {
    const unsubscribe = subscribe({ formState: { values: true }, callback: () => onTyped() });
    return () => {
      unsubscribe();
      onLeave();
    };
  }, [subscribe]);

  const send = async (values: OrderForm, lines: BasketLine[]) => {
    Keyboard.dismiss();
    flushDraft();
    setTrouble(null);
    setSending(true);
    const result = await placeOrder(
      values,
      lines.map(({ id, item, quantity }) => ({ id, item, quantity })),
    );

    if (!stack.isFocused()) {
      const action = { label: t('orders.open'), onPress: () => openTab('MyOrders') };
      toast({ text: t(result.outcome === 'placed' ? 'checkout.leftPlaced' : 'checkout.leftUnsent'), action });
    } else if (result.outcome === 'placed') return stack.replace('OrderPlaced', { orderId: result.id });
    setSending(false);
    if (result.outcome === 'placed') return;
    haptics.error();
    setTrouble(result.outcome);
    if (result.outcome !== 'refused') return;

    // A refused line means that this phone's catalog is behind.
    void refreshCatalog();
    const refused = FORM_FIELDS.filter((name) => result.fields[name]);
    for (const name of refused) setError(name, { type: 'server', message: result.fields[name] });
    if (refused[0]) setFocus(refused[0]);
  };

  const submit = (lines: BasketLine[]) => run(handleSubmit((values) => send(values, lines), haptics.error));
  return { form, submit, sending, trouble };
}
