import { collectionsOf, DOOR_STYLES, type DoorFilter, type DoorModel } from '@doors/domain';
import { useState } from 'react';
import { Chip } from '@/components/ui/chip';
import { Rail } from '@/components/ui/rail';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/surfaces';
import { useWords } from '@/hooks/use-words';

interface FilterChipsProps {
  models: DoorModel[];
  filter: DoorFilter;
  offerPremium: boolean;
  onChange: (change: Partial<DoorFilter>) => void;
}

export function FilterChips({ models, filter, offerPremium, onChange }: FilterChipsProps) {
  const { t, terms } = useWords();
  const [picking, setPicking] = useState(false);

  const toggle = <Key extends keyof DoorFilter>(label: string, key: Key, value: DoorFilter[Key]) => (
    <Chip
      key={label}
      role="checkbox"
      label={label}
      chosen={filter[key] === value}
      onPress={() => onChange({ [key]: filter[key] === value ? null : value })}
    />
  );
  const pick = (collection: string | null) => {
    setPicking(false);
    onChange({ collection });
  };

  return (
    <>
      <Rail role="group" aria-label={t('doors.filters')}>
        <Chip
          role="button"
          icon="chevron-down"
          label={filter.collection ?? t('doors.collection')}
          chosen={filter.collection !== null}
          onPress={() => setPicking(true)}
        />
        {DOOR_STYLES.map((style) => toggle(terms.style[style], 'style', style))}
        {offerPremium && toggle(t('doors.premiumLine'), 'premium', true)}
        {toggle(t('doors.glazed'), 'glazed', true)}
        {toggle(t('doors.solid'), 'glazed', false)}
      </Rail>
      {picking && (
        <Sheet title={t('doors.collection')} onClose={() => setPicking(false)}>
          <Row role="radiogroup" aria-label={t('doors.collection')} style={{ flexWrap: 'wrap' }}>
            {[null, ...collectionsOf(models)].map((collection) => (
              <Chip
                key={collection ?? ''}
                label={collection ?? t('doors.allCollections')}
                chosen={filter.collection === collection}
                onPress={() => pick(collection)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
