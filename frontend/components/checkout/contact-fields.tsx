import { formatPhone, normalisePhone } from '@doors/domain';
import { isCallable } from '@doors/domain/src/forms';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/form-field';
import type { OrderControl } from './use-order-form';

/** The number as it was understood, if it was typed some other way. */
function understood(typed: string): string | null {
  const phone = formatPhone(normalisePhone(typed) ?? typed);
  return phone !== typed && isCallable(typed) ? phone : null;
}

export function ContactFields({ control, focus }: { control: OrderControl; focus: (name: 'phone' | 'email') => void }) {
  const { t } = useTranslation();
  const phone = useWatch({ control, name: 'phone', compute: understood });
  return (
    <>
      <FormField
        control={control}
        name="customerName"
        label={t('checkout.name')}
        autoComplete="name"
        textContentType="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('checkout.phone')}
        placeholder="+7"
        hint={phone ? t('checkout.willCall', { phone }) : undefined}
        inputMode="tel"
        autoComplete="tel"
        textContentType="telephoneNumber"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focus('email')}
      />
      <FormField
        control={control}
        name="email"
        label={t('checkout.emailOptional')}
        inputMode="email"
        autoComplete="email"
        textContentType="emailAddress"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
