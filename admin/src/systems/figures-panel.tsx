import { figuresAfterChange, MECHANISMS, type DoorSystem } from '@doors/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { FigureBox, SpanBoxes } from '../fields/figure-box';
import { ChoiceBox } from '../fields/text-fields';
import { useHasFault } from '../fields/use-field';
import { Columns, Panel } from '../parts/page';
import { useTerms } from '../words/wording';
import { useSystemWords } from './words';

/** Choosing a mechanism fills in the figures that suit it. */
export function MechanismBox() {
  const words = useSystemWords();
  const terms = useTerms();
  const { getValues, setValue, clearErrors } = useFormContext<DoorSystem>();
  const before = useWatch<DoorSystem, 'mechanism'>({ name: 'mechanism' });
  const refill = () => {
    setValue('figures', figuresAfterChange(getValues('figures'), before, getValues('mechanism')));
    clearErrors('figures');
  };
  return (
    <ChoiceBox
      name="mechanism"
      label={words.mechanism}
      hint={words.mechanismHint}
      choices={MECHANISMS.map((mechanism) => [mechanism, terms.mechanism[mechanism]])}
      onChanged={refill}
    />
  );
}

export function FiguresPanel() {
  const words = useSystemWords();
  const mechanism = useWatch<DoorSystem, 'mechanism'>({ name: 'mechanism' });
  const faulty = useHasFault('figures');
  const offsetFaulty = useHasFault('figures.pivotOffsetMm');
  if (mechanism === 'other' && !faulty) return null;
  return (
    <Panel title={words.figures} hint={words.figuresHint}>
      <SpanBoxes name="figures.leafWidthMm" label={words.leafWidth} />
      <SpanBoxes name="figures.leafHeightMm" label={words.leafHeight} />
      <Columns min={240}>
        <FigureBox
          name="figures.widthAllowanceMm"
          label={words.widthAllowance}
          hint={words.allowanceHint}
          kind="signedMm"
        />
        <FigureBox name="figures.heightAllowanceMm" label={words.heightAllowance} kind="signedMm" />
        <FigureBox name="figures.passageLostMm" label={words.passageLost} hint={words.passageHint} kind="mm" />
        <FigureBox name="figures.minWallThicknessMm" label={words.wall} hint={words.wallHint} kind="mm" />
        <FigureBox name="figures.maxLeafWeightKg" label={words.weight} kind="count" optional />
        {(mechanism === 'pivot' || offsetFaulty) && (
          <FigureBox name="figures.pivotOffsetMm" label={words.pivotOffset} hint={words.pivotHint} kind="mm" />
        )}
      </Columns>
    </Panel>
  );
}
