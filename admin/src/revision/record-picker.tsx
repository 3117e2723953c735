import { searchByName } from '@doors/domain';
import { Autocomplete, Box, TextField } from '@mui/material';
import { Hint } from '../parts/page';
import { Thumb } from '../parts/pictures';
import { useCommonWords } from '../words/common';
import { useFormats } from '../words/wording';

export interface Choice {
  /** Null for "None". */
  id: string | null;
  name: string;
  article?: string | null;
  collection?: string;
  imageUrl?: string;
  price?: number;
  note?: string;
}

interface RecordPickerProps {
  label: string;
  choices: Choice[];
  chosenId: string | null;
  warning?: string;
  onChoose: (id: string | null) => void;
}

/** A range has thousands of models, and typing finds the rest. */
const MAX_SHOWN = 200;

export function RecordPicker({ label, choices, chosenId, warning, onChoose }: RecordPickerProps) {
  const common = useCommonWords();
  const { price } = useFormats();
  return (
    <Autocomplete
      disableClearable
      autoHighlight
      options={choices}
      value={choices.find(({ id }) => id === chosenId) ?? { id: chosenId, name: '' }}
      onChange={(_, choice) => onChoose(choice.id)}
      filterOptions={(all, { inputValue }) => searchByName(all, inputValue).slice(0, MAX_SHOWN)}
      getOptionLabel={(choice) => choice.name}
      isOptionEqualToValue={(a, b) => a.id === b.id}
      noOptionsText={common.noMatches}
      openText={label}
      closeText={common.close}
      renderOption={({ key: _, ...props }, choice) => (
        <li key={choice.id} {...props} style={{ gap: 12, minHeight: 44 }}>
          {choice.id !== null && <Thumb url={choice.imageUrl} size={44} />}
          <Box flex={1} minWidth={0}>
            {choice.name}
            <Hint>
              {[choice.price !== undefined && price(choice.price), choice.collection, choice.article, choice.note]
                .filter(Boolean)
                .join(' · ')}
            </Hint>
          </Box>
        </li>
      )}
      renderInput={(input) => (
        <TextField
          {...input}
          label={label}
          helperText={warning}
          slotProps={{ formHelperText: { sx: { color: 'warning.main' } } }}
        />
      )}
    />
  );
}
