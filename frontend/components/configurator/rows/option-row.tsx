import { offeredOptions, type OptionKind } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import type { DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { ChoiceRow } from './choice-row';

/** One kind of option, showing only what this model allows. */
export function OptionRow({ kind, draft }: { kind: OptionKind; draft: DoorDraft }) {
  const { t } = useTranslation();
  const title = useLocale().terms.optionKind[kind];
  const field = `${kind}Id` as const;
  const entries = offeredOptions(draft.model, kind, draft.index).map((option) => ({
    id: option?.id ?? null,
    name: option?.name ?? t('configurator.none'),
    detail: option?.isStainedGlass ? t('configurator.stained', { name: option.name }) : undefined,
    imageUrl: option?.swatchUrl,
    adds: option?.priceDelta ?? 0,
  }));
  if (entries.every(({ id }) => id === null)) return null;
  return (
    <ChoiceRow
      draft={draft}
      title={title}
      entries={entries}
      swatchWidth={74}
      chosenIn={(choice) => choice[field]}
      onChoose={(id) => draft.choose({ [field]: id })}
    />
  );
}
