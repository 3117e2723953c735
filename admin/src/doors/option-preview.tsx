import type { DoorModel, DoorOption, ListReply } from '@doors/domain';
import { MenuItem, TextField } from '@mui/material';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStockArt } from '../api/art';
import { useOptionIndex, useRead } from '../api/queries';
import { withQuery } from '../api/request';
import { Hint, Panel } from '../parts/page';
import { DoorPicture } from '../parts/pictures';
import { defaultLook, stockLook } from './looks';
import { useOptionWords } from './option-words';

const useModels = (query: Record<string, unknown>) =>
  useRead<ListReply<DoorModel>>(withQuery('models', { sort: 'name', order: 'asc', perPage: 30, ...query })).data;

export function OptionPreview() {
  const words = useOptionWords();
  const { id, kind, layerUrl, widthMm } = useWatch() as Partial<DoorOption>;
  const index = useOptionIndex().data;
  const offering = useModels({ optionId: id ?? 'new' });
  const others = useModels({ glazed: kind === 'glass' || undefined });
  const models = (offering?.total ? offering : others)?.data ?? [];
  const [modelId, setModelId] = useState('');
  const model = models.find((candidate) => candidate.id === modelId) ?? models[0];

  const stock = useStockArt().data;
  const stockLeaf = stock?.leaves.find(({ panes }) => panes.length > 0 === (kind === 'glass'));
  const look = { ...(model ? defaultLook(model, index) : stockLook(stock, stockLeaf)) };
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
