import { searchByName, type DoorModel } from '@doors/domain';
import { Autocomplete, TextField } from '@mui/material';
import type { Placement } from './batch';
import { useBatchWords } from './batch-words';

const MOST_LISTED = 50;

const captionOf = ({ name, collection, article }: DoorModel) => [name, collection, article].filter(Boolean).join(' · ');

interface ModelSelectProps {
  placement: Placement;
  models: DoorModel[];
  onChange: (modelId: string | undefined) => void;
}

export function ModelSelect({ placement: { photo, model, candidates }, models, onChange }: ModelSelectProps) {
  const words = useBatchWords();
  const fault =
    candidates.length > 0 ? words.ambiguous(candidates.slice(0, 3).map(captionOf).join('; ')) : words.unmatched;
  return (
    <Autocomplete
      autoHighlight
      size="small"
      disabled={photo.approved}
      options={models}
      value={model ?? null}
      getOptionKey={(option) => option.id}
      getOptionLabel={captionOf}
      filterOptions={(_, { inputValue }) =>
        searchByName([...new Set([...candidates, ...models])], inputValue).slice(0, MOST_LISTED)
      }
      noOptionsText={words.noSuchModel}
      onChange={(_, chosen) => onChange(chosen?.id)}
      renderInput={(input) => <TextField {...input} label={words.model} error={!model} helperText={!model && fault} />}
    />
  );
}
