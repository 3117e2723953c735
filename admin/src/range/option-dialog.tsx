import { OPTION_KINDS, searchByName, type DoorOption } from '@doors/domain';
import { Autocomplete, TextField } from '@mui/material';
import { useState } from 'react';
import { useOptionIndex } from '../api/queries';
import { Thumb } from '../parts/pictures';
import { useCommonWords } from '../words/common';
import { useTerms } from '../words/wording';
import { BulkDialog, type BulkDialogProps } from './bulk-dialog';
import { useRangeWords } from './words';

export function OptionDialog(props: BulkDialogProps) {
  const words = useRangeWords();
  const common = useCommonWords();
  const kindNames = useTerms().optionKind;
  const all = [...(useOptionIndex().data?.options.values() ?? [])];
  const [option, setOption] = useState<DoorOption | null>(null);
  const byKind = (options: DoorOption[]) => OPTION_KINDS.flatMap((kind) => options.filter((one) => one.kind === kind));
  const hint = props.type === 'addOption' && option?.kind === 'glass' && words.glassHint;
  return (
    <BulkDialog {...props} settings={{ optionId: option?.id }}>
      <Autocomplete
        autoHighlight
        options={all}
        value={option}
        onChange={(_, chosen) => setOption(chosen)}
        filterOptions={(options, { inputValue }) => byKind(searchByName(options, inputValue))}
        groupBy={({ kind }) => kindNames[kind]}
        getOptionLabel={({ name }) => name}
        isOptionEqualToValue={(a, b) => a.id === b.id}
        noOptionsText={common.noMatches}
        renderOption={({ key: _, ...item }, { id, name, article, swatchUrl }) => (
          <li key={id} {...item} style={{ gap: 12 }}>
            <Thumb url={swatchUrl} size={32} />
            {article ? `${name} · ${article}` : name}
          </li>
        )}
        renderInput={(input) => <TextField {...input} autoFocus label={words.option} helperText={hint} />}
      />
    </BulkDialog>
  );
}
