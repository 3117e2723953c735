import { CITIES, deliversTo, FULFILMENTS, type City } from '@doors/domain';
import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Captioned } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { RadioRow } from '@/components/ui/radio-row';
import { Select } from '@/components/ui/select';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { PickupStore } from './pickup-store';
import type { OrderControl } from './use-order-form';

const styles = StyleSheet.create({ ways: { gap: SPACE.s }, text: { flex: 1, gap: 2 } });

interface FulfilmentProps {
  control: OrderControl;
  scrollTo: (part: View) => void;
}

/** The city, the way to receive the order, and the address or the store that this way needs. */
export function FulfilmentChoice({ control, scrollTo }: FulfilmentProps) {
  const { t } = useTranslation();
  const { terms, fault } = useLocale();
  const city = useController({ control, name: 'city' });
  const way = useController({ control, name: 'fulfilment' });

  // The form focuses its first wrong field, but a phone scrolls only to text fields.
  const ways = useRef<View>(null);
  useImperativeHandle(way.field.ref, () => ({
    focus() {
      if (!ways.current) return;
      ways.current.focus();
      scrollTo(ways.current);
    },
  }));

  const chooseCity = (next: City) => {
    city.field.onChange(next);
    if (!deliversTo(next) && way.field.value === 'delivery') way.field.onChange(null);
  };
  const wayError = way.fieldState.error?.message;

  return (
    <>
      <Select
        label={t('checkout.city')}
        value={city.field.value}
        error={fault(city.fieldState.error?.message)}
        choices={CITIES.map((value) => ({ value, label: terms.city[value] }))}
        onChange={chooseCity}
      />
      {city.field.value === 'other' && (
        <FormField
          control={control}
          name="cityName"
          label={t('checkout.townOptional')}
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <Captioned label={t('checkout.way')} error={wayError === 'required' ? t('checkout.wayNeeded') : fault(wayError)}>
        <View ref={ways} tabIndex={-1} role="radiogroup" aria-label={t('checkout.way')} style={styles.ways}>
          {FULFILMENTS.map((value) => {
            const barred = value === 'delivery' && !deliversTo(city.field.value);
            return (
              <RadioRow
                key={value}
                chosen={value === way.field.value}
                disabled={barred}
                onPress={() => way.field.onChange(value)}
              >
                <View style={styles.text}>
                  <Txt kind="strong">{terms.fulfilment[value]}</Txt>
                  <Txt kind="caption" color="inkSecond">
                    {barred ? fault('delivery_city') : t(`checkout.ways.${value}`)}
                  </Txt>
                </View>
              </RadioRow>
            );
          })}
        </View>
      </Captioned>
      {way.field.value === 'pickup' && <PickupStore control={control} city={city.field.value} />}
      {way.field.value === 'delivery' && (
        <FormField
          control={control}
          name="address"
          label={t('checkout.address')}
          placeholder={t('checkout.addressExample')}
          autoComplete="street-address"
          textContentType="fullStreetAddress"
          returnKeyType="done"
        />
      )}
    </>
  );
}
