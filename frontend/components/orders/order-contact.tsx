import { formatPhone, type PlacedOrder } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/ui/fact';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';

/** What the shopper filled in, leaving out the fields left blank. */
export function OrderContact({ order: { form, storeName } }: { order: PlacedOrder }) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  const facts = [
    ['name', form.customerName],
    ['phone', formatPhone(form.phone)],
    ['email', form.email],
    ['city', form.cityName || terms.city[form.city]],
    ['way', terms.fulfilment[form.fulfilment]],
    ['store', storeName],
    ['address', form.address],
  ] as const;
  return (
    <>
      {facts.map(([key, value]) => (value ? <Fact key={key} label={t(`checkout.${key}`)} value={value} /> : null))}
      {form.comment ? (
        <View accessible>
          <Txt kind="small" color="inkSecond">
            {t('checkout.comment')}
          </Txt>
          <Txt kind="small">{form.comment}</Txt>
        </View>
      ) : null}
    </>
  );
}
