import {
  choicesMade,
  compareNames,
  fittingAmount,
  fittingRows,
  offeredKinds,
  offeredOptions,
  reconcileDoor,
  suitsWall,
  withFitting,
  wrongWallText,
  type CatalogIndex,
  type DoorChoice,
} from '@doors/domain';
import { Alert } from '@mui/material';
import { useMemo, useState } from 'react';
import { Columns } from '../parts/page';
import { useCommonWords } from '../words/common';
import { useLanguage, useTerms } from '../words/wording';
import { RecordPicker, type Choice } from './record-picker';
import { useRevisionWords } from './words';

export interface DoorFieldProps {
  choice: DoorChoice;
  /** The catalog as it applies to this line. */
  index: CatalogIndex;
  onChange: (change: Partial<DoorChoice>) => void;
}

/** A change of model keeps every choice that the new one offers. */
export function ModelField({ choice, index, onChange }: DoorFieldProps) {
  const words = useRevisionWords();
  const [lostChoices, setLostChoices] = useState(false);
  const choices = useMemo(
    () =>
      [...index.models.values()]
        .map((model): Choice => ({ ...model, imageUrl: model.images[0], price: model.basePrice }))
        .sort((a, b) => compareNames(a.name, b.name)),
    [index],
  );
  function choose(id: string | null) {
    const [model, next] = [index.models.get(choice.modelId), index.models.get(id ?? '')];
    const door = next && reconcileDoor(next, index, model ? choicesMade({ model, choice }, index) : choice);
    if (!door) return;
    setLostChoices(door.replaced.length > 0);
    onChange({ ...door.choice, opening: choice.opening });
  }
  return (
    <>
      <RecordPicker label={words.door.caption.name} choices={choices} chosenId={choice.modelId} onChoose={choose} />
      {lostChoices && <Alert severity="warning">{words.replaced}</Alert>}
    </>
  );
}

export function FinishFields({ choice, index, onChange }: DoorFieldProps) {
  const terms = useTerms();
  const none: Choice = { id: null, name: useCommonWords().none };
  const model = index.models.get(choice.modelId);
  if (!model) return null;
  return (
    <Columns min={240}>
      {offeredKinds(model, index).map((kind) => (
        <RecordPicker
          key={kind}
          label={terms.optionKind[kind]}
          choices={offeredOptions(model, kind, index).map((option) =>
            option ? { ...option, imageUrl: option.swatchUrl, price: option.priceDelta } : none,
          )}
          chosenId={choice[`${kind}Id`]}
          onChoose={(id) => onChange({ [`${kind}Id`]: id })}
        />
      ))}
    </Columns>
  );
}

export function FittingFields({ choice, index, onChange }: DoorFieldProps) {
  const words = useRevisionWords();
  const language = useLanguage();
  const none: Choice = { id: null, name: useCommonWords().none };
  const rows = useMemo(() => fittingRows(index), [index]);
  return (
    <Columns min={240}>
      {rows.map(({ category, products }) => {
        const chosen = products.find(({ id }) => choice.fittingIds.includes(id));
        const choices = products.map((product) => ({
          ...product,
          imageUrl: product.images[0],
          price: fittingAmount(product, choice.leaves),
          note: suitsWall(product, choice.opening) ? words.suitsWall : undefined,
        }));
        return (
          <RecordPicker
            key={category.id}
            label={category.name}
            choices={[none, ...choices]}
            chosenId={chosen?.id ?? null}
            warning={chosen && wrongWallText(chosen, choice, language)}
            onChoose={(id) => onChange({ fittingIds: withFitting(choice.fittingIds, category.id, id, index) })}
          />
        );
      })}
    </Columns>
  );
}
