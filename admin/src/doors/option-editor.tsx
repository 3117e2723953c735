import {
  DEFAULT_CASING_MM,
  OPTION_KINDS,
  type DoorModel,
  type DoorOption,
  type ListReply,
  type UploadReply,
} from '@doors/domain';
import { MenuItem, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useOptionIndex, useRead } from '../api/queries';
import { send, withQuery } from '../api/request';
import { FigureBox } from '../fields/figure-box';
import { FileBox } from '../fields/file-fields';
import { ChoiceBox, TextBox, Toggle } from '../fields/text-fields';
import { UPLOADING } from '../fields/upload-button';
import { useHasFault } from '../fields/use-field';
import { Failure } from '../parts/failure';
import { Columns, Hint, Panel } from '../parts/page';
import { DoorPicture } from '../parts/pictures';
import { RecordEditor } from '../records/record-editor';
import { useCommonWords } from '../words/common';
import { useTerms } from '../words/wording';
import { BARE_LOOK, defaultLook } from './looks';
import { useOptionWords } from './words';

const BLANK_OPTION = { kind: 'color', priceDelta: 0, isStainedGlass: false, widthMm: DEFAULT_CASING_MM };

const useModels = (query: Record<string, unknown>) =>
  useRead<ListReply<DoorModel>>(withQuery('models', { sort: 'name', order: 'asc', perPage: 30, ...query })).data;

function OptionPreview() {
  const words = useOptionWords();
  const { id, kind, layerUrl, widthMm } = useWatch() as Partial<DoorOption>;
  const index = useOptionIndex().data;
  const offering = useModels({ optionId: id ?? 'new' });
  const others = useModels({ glazed: kind === 'glass' || undefined });
  const models = (offering?.total ? offering : others)?.data ?? [];
  const [modelId, setModelId] = useState('');
  const model = models.find((candidate) => candidate.id === modelId) ?? models[0];

  const look = { ...(model ? defaultLook(model, index) : BARE_LOOK) };
  if (kind && layerUrl) look[`${kind}Url`] = layerUrl;
  if (kind === 'casing' && typeof widthMm === 'number') look.casingMm = widthMm;
  return (
    <Panel title={words.preview}>
      <DoorPicture look={look} height={380} label={words.preview} />
      {model && (
        <TextField
          select
          size="small"
          label={words.previewModel}
          value={model.id}
          onChange={(event) => setModelId(event.target.value)}
        >
          {models.map((candidate) => (
            <MenuItem key={candidate.id} value={candidate.id}>
              {candidate.name}
            </MenuItem>
          ))}
        </TextField>
      )}
      <Hint>{offering?.total ? words.offeredBy(offering.total) : words.offerHint}</Hint>
    </Panel>
  );
}

function OptionFields() {
  const words = useOptionWords();
  const common = useCommonWords();
  const kindNames = useTerms().optionKind;
  const { getValues, setValue } = useFormContext<DoorOption>();
  const kind = useWatch<DoorOption, 'kind'>({ name: 'kind' });
  const widthFaulty = useHasFault('widthMm');
  // Each kind shows another part of its layer, so a change of kind needs a new swatch too.
  const swatch = useMutation({
    ...UPLOADING,
    mutationFn: async () => {
      const { layerUrl, kind } = getValues();
      if (!layerUrl) return;
      const { url } = await send<UploadReply>('POST', 'swatches', { layerUrl, kind });
      setValue('swatchUrl', url, { shouldDirty: true, shouldValidate: true });
    },
  });
  const remake = () => swatch.mutate();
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
          <FigureBox name="priceDelta" label={words.priceDelta} kind="roubles" />
          {(kind === 'casing' || widthFaulty) && <FigureBox name="widthMm" label={words.casingWidth} kind="mm" />}
          {kind === 'glass' && <Toggle name="isStainedGlass" label={words.stained} />}
        </Columns>
      </Panel>
      <Panel title={common.pictures}>
        <FileBox name="layerUrl" label={words.layer} hint={words.layerHint[kind]} purpose="layer" onUploaded={remake} />
        <FileBox name="swatchUrl" label={words.swatch} hint={words.swatchHint} purpose="layer" />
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
