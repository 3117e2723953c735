import type { DoorModel, ListReply } from '@doors/domain';
import { Autocomplete, TextField } from '@mui/material';
import { useState } from 'react';
import { useRead } from '../api/queries';
import { recordPath, withQuery } from '../api/request';
import { useCommonWords } from '../words/common';
import { usePriceListWords } from './price-list-words';

export function PatternPicker({ id, onChange }: { id: string; onChange: (id: string) => void }) {
  const words = usePriceListWords();
  const common = useCommonWords();
  const [q, setQ] = useState('');
  const chosen = useRead<DoorModel>(recordPath('models', id)).data;
  const found = useRead<ListReply<DoorModel>>(withQuery('models', { q, perPage: 30 }));
  return (
    <Autocomplete
      autoHighlight
      clearIcon={null}
      options={found.data?.data ?? []}
      value={chosen ?? null}
      onChange={(_, model) => model && onChange(model.id)}
      onInputChange={(_, text, reason) => setQ(reason === 'input' ? text : '')}
      filterOptions={(models) => models}
      getOptionKey={(model) => model.id}
      getOptionLabel={({ name, collection }) => `${name} · ${collection}`}
      isOptionEqualToValue={(a, b) => a.id === b.id}
      loading={found.isPending}
      loadingText={common.loading}
      noOptionsText={common.noMatches}
      renderInput={(input) => <TextField {...input} label={words.pattern} helperText={words.patternHint} />}
      sx={{ maxWidth: 520 }}
    />
  );
}
