import { pickupStores, type City } from '@doors/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/ui/select';
import { useCatalog } from '@/hooks/use-catalog';
import { useLocale } from '@/hooks/use-locale';
import type { OrderControl } from './use-order-form';

export function PickupStore({ control, city }: { control: OrderControl; city: City }) {
  const { t } = useTranslation();
  const { fault } = useLocale();
  const { field, fieldState } = useController({ control, name: 'storeId' });
  const stores = pickupStores(useCatalog()?.catalog.stores ?? [], city);
  if (stores.length === 0) return null;

  const chosen = stores.find(({ id }) => id === field.value);
  return (
    <Select
      label={t('checkout.store')}
      value={chosen?.id ?? ''}
      hint={chosen && [chosen.address, chosen.hours].filter(Boolean).join(' · ')}
      error={fault(fieldState.error?.message)}
      choices={[
        { value: '', label: t('checkout.anyStore') },
        ...stores.map((store) => ({ value: store.id, label: `${store.name}, ${store.city}` })),
      ]}
      onChange={(id) => field.onChange(id || null)}
    />
  );
}
