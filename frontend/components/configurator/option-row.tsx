import { offeredOptions, type CatalogIndex, type DoorModel, type DoorOption, type OptionKind } from '@doors/domain';
import { memo, useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { Rail } from '@/components/ui/rail';
import { useWords } from '@/hooks/use-words';
import { ChoiceTitle } from './choice-title';
import { Swatch, SWATCH_WIDTH } from './swatch';

interface OptionRowProps {
  kind: OptionKind;
  model: DoorModel;
  index: CatalogIndex;
  chosenId: string | null;
  onChoose: (kind: OptionKind, id: string | null) => void;
}

/** One kind of option, showing only what this model allows. */
export const OptionRow = memo(function OptionRow({ kind, model, index, chosenId, onChoose }: OptionRowProps) {
  const { t, terms } = useWords();
  const offered = offeredOptions(model, kind, index);
  const isChosen = (option: DoorOption | null) => (option?.id ?? null) === chosenId;

  // A reopened design may have its choice far along the row.
  const rail = useRef<ScrollView>(null);
  const [firstChosenAt] = useState(() => offered.findIndex(isChosen));
  useEffect(() => {
    if (firstChosenAt > 2) rail.current?.scrollTo({ x: (firstChosenAt - 1.5) * SWATCH_WIDTH, animated: false });
  }, [firstChosenAt]);

  if (!offered.some(Boolean)) return null;
  const chosen = offered.find(isChosen);
  const name = chosen?.name ?? t('configurator.none');
  return (
    <View>
      <ChoiceTitle
        title={terms.optionKind[kind]}
        chosen={chosen?.isStainedGlass ? t('configurator.stained', { name }) : name}
      />
      <Rail
        ref={rail}
        role="radiogroup"
        aria-label={terms.optionKind[kind]}
        contentContainerStyle={{ gap: 0, paddingHorizontal: 10 }}
      >
        {offered.map((option) => (
          <Swatch key={option?.id ?? ''} kind={kind} option={option} chosen={isChosen(option)} onChoose={onChoose} />
        ))}
      </Rail>
    </View>
  );
});
