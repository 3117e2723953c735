import { collectionsOf, DOOR_STYLES, type DoorFilter, type DoorModel } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { ScrollRow } from '@/components/ui/scroll-row';
import { Sheet } from '@/components/ui/sheet';
import { useLocale } from '@/hooks/use-locale';

/** Each control follows its own field, so that a tap renders one chip and the results. */
export type FilterStore = StoreApi<DoorFilter>;

interface ToggleProps<Field extends keyof DoorFilter> {
  filter: FilterStore;
  label: string;
  field: Field;
  value: DoorFilter[Field];
}

function Toggle<Field extends keyof DoorFilter>({ filter, label, field, value }: ToggleProps<Field>) {
  const chosen = useStore(filter, (now) => now[field] === value);
  const toggle = () => filter.setState({ [field]: chosen ? null : value });
  return <Chip role="checkbox" label={label} chosen={chosen} onPress={toggle} />;
}

interface FilterChipsProps {
  models: DoorModel[];
  filter: FilterStore;
  offerPremium: boolean;
}

export function FilterChips({ models, filter, offerPremium }: FilterChipsProps) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  const [picking, setPicking] = useState(false);
  const chosen = useStore(filter, (now) => now.collection);
  const pick = (collection: string | null) => {
    setPicking(false);
    filter.setState({ collection });
  };

  return (
    <>
      <ScrollRow role="group" aria-label={t('doors.filters')}>
        <Chip
          role="button"
          icon="chevron-down"
          label={chosen ?? t('doors.collection')}
          chosen={chosen !== null}
          onPress={() => setPicking(true)}
        />
        {DOOR_STYLES.map((style) => (
          <Toggle key={style} filter={filter} label={terms.style[style]} field="style" value={style} />
        ))}
        {offerPremium && <Toggle filter={filter} label={t('doors.premiumLine')} field="premium" value />}
        <Toggle filter={filter} label={t('doors.glazed')} field="glazed" value />
        <Toggle filter={filter} label={t('doors.solid')} field="glazed" value={false} />
      </ScrollRow>
      {picking && (
        <Sheet title={t('doors.collection')} onClose={() => setPicking(false)}>
          <Row role="radiogroup" aria-label={t('doors.collection')} style={{ flexWrap: 'wrap' }}>
            {[null, ...collectionsOf(models)].map((collection) => (
              <Chip
                key={collection ?? ''}
                label={collection ?? t('doors.allCollections')}
                chosen={chosen === collection}
                onPress={() => pick(collection)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
