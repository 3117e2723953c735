import { DEFAULT_CASING_MM, OPTION_KINDS, type DoorOption } from '@doors/domain';
import { Button } from '@mui/material';
import { useFormContext, useWatch } from 'react-hook-form';
import { FigureBox } from '../fields/figure-box';
import { FileBox } from '../fields/file-fields';
import { ChoiceBox, TextBox, Toggle } from '../fields/text-fields';
import { useHasFault } from '../fields/use-field';
import { Failure } from '../parts/failure';
import { Columns, Panel } from '../parts/page';
import { RecordEditor } from '../records/record-editor';
import { useCommonWords } from '../words/common';
import { useTerms } from '../words/wording';
import { FinishMaker } from './finish-maker';
import { OptionPreview } from './option-preview';
import { useOptionWords } from './option-words';
import { StockPicker } from './stock-picker';
import { useSwatch } from './use-swatch';

const BLANK_OPTION = { kind: 'color', priceDelta: 0, isStainedGlass: false, widthMm: DEFAULT_CASING_MM };

function OptionFields() {
  const words = useOptionWords();
  const common = useCommonWords();
  const kindNames = useTerms().optionKind;
  const { setValue } = useFormContext<DoorOption>();
  const [kind, layerUrl] = useWatch<DoorOption, ['kind', 'layerUrl']>({ name: ['kind', 'layerUrl'] });
  const widthFaulty = useHasFault('widthMm');
  const swatch = useSwatch();
  // Each kind shows another part of its layer, so a change of kind needs a new swatch too.
  const remake = () => swatch.mutate({ replaceOwn: false });

  function takeLayer(url: string) {
    setValue('layerUrl', url, { shouldDirty: true });
    remake();
  }

  return (
    <>
      <Panel title={words.about}>
        <Columns min={240}>
          <ChoiceBox
            name="kind"
            label={words.kind}
            choices={OPTION_KINDS.map((one) => [one, kindNames[one]])}
            onChanged={remake}
          />
          <TextBox name="name" label={common.name} />
          <TextBox name="article" label={words.article} />
          <FigureBox name="priceDelta" label={words.priceDelta} hint={words.priceDeltaHint} kind="signedRoubles" />
          {(kind === 'casing' || widthFaulty) && <FigureBox name="widthMm" label={words.casingWidth} kind="mm" />}
          {kind === 'glass' && <Toggle name="isStainedGlass" label={words.stained} />}
        </Columns>
      </Panel>
      <Panel title={common.pictures}>
        {kind === 'color' && <FinishMaker onLayer={takeLayer} />}
        {kind !== 'decor' && <StockPicker kind={kind} onLayer={takeLayer} />}
        <FileBox
          name="layerUrl"
          label={words.layer}
          hint={words.layerHint[kind]}
          purpose={kind === 'casing' || kind === 'decor' ? kind : 'layer'}
          onChanged={remake}
        />
        <FileBox name="swatchUrl" label={words.swatch} hint={words.swatchHint} purpose="layer">
          {layerUrl && <Button onClick={() => swatch.mutate({ replaceOwn: true })}>{words.remakeSwatch}</Button>}
        </FileBox>
        <Failure error={swatch.error} />
      </Panel>
    </>
  );
}

export function OptionEditor() {
  const words = useOptionWords();
  return (
    <RecordEditor list="options" canDuplicate newTitle={words.newTitle} blank={BLANK_OPTION} aside={<OptionPreview />}>
      <OptionFields />
    </RecordEditor>
  );
}
