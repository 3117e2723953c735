import {
  collectionsOf,
  colorsOf,
  DOOR_STYLES,
  PRICE_ORDERS,
  type CatalogIndex,
  type DoorFilter,
  type DoorModel,
} from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { ScrollRow } from '@/components/ui/scroll-row';
import { useLocale } from '@/hooks/use-locale';
import { FilterPicker } from './filter-picker';

interface FilterChipsProps {
  models: DoorModel[];
  index: CatalogIndex;
  filter: DoorFilter;
  onChange: (filter: DoorFilter) => void;
  offerPremium: boolean;
}

export function FilterChips({ models, index, filter, onChange, offerPremium }: FilterChipsProps) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  const toggles = [
    ...DOOR_STYLES.map((value) => ({ label: terms.style[value], field: 'style' as const, value })),
    ...(offerPremium ? [{ label: t('doors.premiumLine'), field: 'premium' as const, value: true }] : []),
    { label: t('doors.glazed'), field: 'glazed' as const, value: true },
    { label: t('doors.solid'), field: 'glazed' as const, value: false },
  ];

  return (
    <ScrollRow role="group" aria-label={t('doors.filters')}>
      <FilterPicker
        title={terms.optionKind.color}
        anyLabel={t('doors.anyColor')}
        value={filter.color}
        choices={() => colorsOf(models, index).map(({ name, swatchUrl }) => ({ value: name, swatchUrl }))}
        onPick={(color) => onChange({ ...filter, color })}
      />
      <FilterPicker
        title={t('doors.price')}
        anyLabel={t('doors.sort.none')}
        value={filter.sort}
        labelOf={(sort) => t(`doors.sort.${sort}`)}
        choices={() => PRICE_ORDERS.map((value) => ({ value }))}
        onPick={(sort) => onChange({ ...filter, sort })}
      />
      <FilterPicker
        title={t('doors.collection')}
        anyLabel={t('doors.allCollections')}
        value={filter.collection}
        choices={() => collectionsOf(models).map((value) => ({ value }))}
        onPick={(collection) => onChange({ ...filter, collection })}
      />
      {toggles.map(({ label, field, value }) => (
        <Chip
          key={label}
          role="checkbox"
          label={label}
          chosen={filter[field] === value}
          onPress={() => onChange({ ...filter, [field]: filter[field] === value ? null : value })}
        />
      ))}
    </ScrollRow>
  );
}
