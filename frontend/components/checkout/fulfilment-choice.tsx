import { CITIES, deliversTo, FULFILMENTS, type City } from '@doors/domain';
import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Captioned } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Select } from '@/components/ui/select';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { haptics } from '@/services/device/haptics';
import type { OrderControl } from './use-order-form';

const useStyles = makeStyles((colors) => ({
  ways: { gap: SPACE.s },
  way: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.m,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  text: { flex: 1, gap: 2 },
}));

interface FulfilmentProps {
  control: OrderControl;
  scrollTo: (part: View) => void;
}

/** The city, the way to receive the order, and the address if that way is delivery. */
export function FulfilmentChoice({ control, scrollTo }: FulfilmentProps) {
  const styles = useStyles();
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
      <Captioned label={t('checkout.way')} error={wayError === 'required' ? t('checkout.wayNeeded') : fault(wayError)}>
        <View ref={ways} tabIndex={-1} role="radiogroup" aria-label={t('checkout.way')} style={styles.ways}>
          {FULFILMENTS.map((value) => {
            const chosen = value === way.field.value;
            const barred = value === 'delivery' && !deliversTo(city.field.value);
            const choose = () => {
              haptics.choice();
              way.field.onChange(value);
            };
            return (
              <Press
                key={value}
                role="radio"
                aria-checked={chosen}
                disabled={barred}
                style={[styles.way, chosen && styles.chosen]}
                onPress={choose}
              >
                <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} color={chosen ? 'link' : 'inkFaint'} />
                <View style={styles.text}>
                  <Txt kind="strong">{terms.fulfilment[value]}</Txt>
                  <Txt kind="caption" color="inkSecond">
                    {barred ? fault('delivery_city') : t(`checkout.ways.${value}`)}
                  </Txt>
                </View>
              </Press>
            );
          })}
        </View>
      </Captioned>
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
