import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/form-field';
import type { OrderControl } from './use-order-form';

export function ContactFields({ control, focus }: { control: OrderControl; focus: (name: 'phone' | 'email') => void }) {
  const { t } = useTranslation();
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
