import { correctedOrder, formatPhone, normalisePhone, type OrderForm, type OrderFormInput } from '@doors/domain';
import { orderFormSchema } from '@doors/domain/src/forms';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type Control, type Resolver } from 'react-hook-form';
import { setPreference } from '@/stores/preferences';
import { currentShopper } from '@/stores/shopper';

const DRAFT_PAUSE_MS = 300;

const BLANK = {
  customerName: '',
  phone: '',
  email: '',
  city: 'spb',
  cityName: '',
  fulfilment: 'delivery',
  storeId: null,
  address: '',
  comment: '',
} satisfies OrderFormInput;

export const FORM_FIELDS = Object.keys(BLANK) as (keyof OrderFormInput)[];
export type OrderControl = Control<OrderFormInput, unknown, OrderForm>;

/** A hidden field keeps its text in case the shopper goes back to it, but is checked and sent only while it shows. */
const resolver: Resolver<OrderFormInput, unknown, OrderForm> = (values, context, options) => {
  const address = values.fulfilment === 'delivery' ? values.address : null;
  const cityName = values.city === 'other' ? values.cityName : null;
  return zodResolver(orderFormSchema)({ ...values, address, cityName }, context, options);
};

/** The stored draft, with the server's errors for the fields that have not been changed since it refused them. */
function storedForm() {
  const values = { ...BLANK, ...currentShopper().draft };
  const refused = correctedOrder(currentShopper());
  const asSent = { ...values, phone: normalisePhone(values.phone) };
  const errors = FORM_FIELDS.flatMap((name) =>
    refused?.faults[name] && (refused.form[name] || '') === (asSent[name] || '')
      ? [[name, { type: 'server', message: refused.faults[name] }]]
      : [],
  );
  return {
    defaultValues: { ...values, phone: formatPhone(values.phone) } as OrderFormInput,
    errors: Object.fromEntries(errors),
  };
}

/** The order form. What is typed is stored as a draft, so that no failure, Back or restart loses it. */
export function useOrderForm(onEdit: () => void) {
  const [stored] = useState(storedForm);
  const form = useForm<OrderFormInput, unknown, OrderForm>({ ...stored, resolver, mode: 'onTouched' });
  const { subscribe, getValues, getFieldState, trigger } = form;
  const draftTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flushDraft = () => {
    if (draftTimer.current === undefined) return;
    clearTimeout(draftTimer.current);
    draftTimer.current = undefined;
    const values = getValues();
    void setPreference('draft', { ...values, comment: values.comment ?? '' });
  };
  const onChange = useEffectEvent((changed: string | undefined) => {
    const name = FORM_FIELDS.find((field) => field === changed);
    // Before its first submit, the form itself would check a field only once it is left.
    if (name && getFieldState(name).error) void trigger(name);
    onEdit();
    clearTimeout(draftTimer.current);
    draftTimer.current = setTimeout(flushDraft, DRAFT_PAUSE_MS);
  });
  const onLeave = useEffectEvent(flushDraft);
  useEffect(() => {
    const unsubscribe = subscribe({ formState: { values: true }, callback: ({ name }) => onChange(name) });
    return () => {
      unsubscribe();
      onLeave();
    };
  }, [subscribe]);

  return { form, flushDraft };
}
