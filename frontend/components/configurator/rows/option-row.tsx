import { offeredOptions, type OptionKind } from '@doors/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { ChoiceGroup } from './choice-group';
import { SwatchRow } from './swatch-row';

/** One kind of option, showing only what this model allows. */
export function OptionRow({ kind, draft }: { kind: OptionKind; draft: DoorDraft }) {
  const { t } = useTranslation();
  const title = useLocale().terms.optionKind[kind];
  const field = `${kind}Id` as const;
  const chosenId = useDrafted(draft, ({ choice }) => choice[field]);
  const choose = useCallback((id: string | null) => draft.choose({ [field]: id }), [draft, field]);
  const offered = offeredOptions(draft.model, kind, draft.index);
  if (!offered.some(Boolean)) return null;

  const none = t('configurator.none');
  const chosen = offered.find((option) => option?.id === chosenId);
  const name = chosen?.name ?? none;
  const entries = offered.map((option) =>
    option
      ? { id: option.id, name: option.name, imageUrl: option.swatchUrl, adds: option.priceDelta }
      : { id: null, name: none, adds: 0 },
  );
  return (
    <ChoiceGroup title={title} detail={chosen?.isStainedGlass ? t('configurator.stained', { name }) : name}>
      <SwatchRow label={title} entries={entries} swatchWidth={74} chosenId={chosenId} onChoose={choose} />
    </ChoiceGroup>
  );
}
