import { offeredOptions, type DoorOption, type OptionKind } from '@doors/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { ScrollRow } from '@/components/ui/scroll-row';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { ChoiceTitle } from './choice-title';
import { Swatch, SWATCH_WIDTH } from './swatch';

interface KindProps {
  kind: OptionKind;
  draft: DoorDraft;
}

const useChosenId = ({ kind, draft }: KindProps) => useDrafted(draft, ({ item }) => item.door.choice[`${kind}Id`]);

function ChosenOption(props: KindProps) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  const chosen = props.draft.index.options.get(useChosenId(props) ?? '');
  const name = chosen?.name ?? t('configurator.none');
  return (
    <ChoiceTitle
      title={terms.optionKind[props.kind]}
      chosen={chosen?.isStainedGlass ? t('configurator.stained', { name }) : name}
    />
  );
}

function Swatches({ offered, kind, draft }: KindProps & { offered: (DoorOption | null)[] }) {
  const chosenId = useChosenId({ kind, draft });
  return offered.map((option) => (
    <Swatch
      key={option?.id ?? ''}
      kind={kind}
      option={option}
      chosen={(option?.id ?? null) === chosenId}
      onChoose={draft.chooseOption}
    />
  ));
}

/** One kind of option, showing only what this model allows. */
export function OptionRow({ kind, draft }: KindProps) {
  const { terms } = useLocale();
  const offered = offeredOptions(draft.model, kind, draft.index);

  // A reopened design may have its choice far along the row.
  const rail = useRef<ScrollView>(null);
  const [firstChosenAt] = useState(() =>
    offered.findIndex((option) => (option?.id ?? null) === draft.now().item.door.choice[`${kind}Id`]),
  );
  useEffect(() => {
    if (firstChosenAt > 2) rail.current?.scrollTo({ x: (firstChosenAt - 1.5) * SWATCH_WIDTH, animated: false });
  }, [firstChosenAt]);

  if (!offered.some(Boolean)) return null;
  return (
    <View>
      <ChosenOption kind={kind} draft={draft} />
      <ScrollRow
        ref={rail}
        role="radiogroup"
        aria-label={terms.optionKind[kind]}
        contentContainerStyle={{ gap: 0, paddingHorizontal: 10 }}
      >
        <Swatches offered={offered} kind={kind} draft={draft} />
      </ScrollRow>
    </View>
  );
}
