import { nearestCustomSize, sameSize, sizeOf, sizesInOrder, sizeText, takesCustomSize } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { ChipGroup, ChoiceGroup } from './choice-group';

const LEAVES = [
  { leaves: 1, label: 'configurator.single' },
  { leaves: 2, label: 'configurator.double' },
] as const;

export function SizePicker({ draft, onCustom }: { draft: DoorDraft; onCustom: () => void }) {
  const size = useDrafted(draft, ({ choice }) => sizeOf(choice));
  const { t } = useTranslation();
  const { language } = useLocale();
  const chooseCustom = () => {
    if (!size.isCustomSize) draft.chooseSize({ ...nearestCustomSize(size), isCustomSize: true });
    onCustom();
  };
  return (
    <ChoiceGroup title={t('configurator.size')} detail={sizeText(size, language)}>
      {draft.model.allowsDouble && (
        <ChipGroup label={t('configurator.leaves')}>
          {LEAVES.map(({ leaves, label }) => (
            <Chip
              key={leaves}
              label={t(label)}
              chosen={size.leaves === leaves}
              onPress={() => draft.chooseSize({ leaves })}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup label={t('configurator.size')}>
        {sizesInOrder(draft.model).map((standard, at) => (
          <Chip
            key={at}
            label={`${standard.widthMm} × ${standard.heightMm}`}
            chosen={!size.isCustomSize && sameSize(standard, size)}
            onPress={() => draft.chooseSize({ ...standard, isCustomSize: false })}
          />
        ))}
        {takesCustomSize(draft.model) && (
          <Chip label={t('configurator.customSize')} chosen={size.isCustomSize} onPress={chooseCustom} />
        )}
      </ChipGroup>
    </ChoiceGroup>
  );
}
