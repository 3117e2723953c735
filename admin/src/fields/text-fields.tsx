import {
  Autocomplete,
  FormControlLabel,
  FormHelperText,
  MenuItem,
  Switch,
  TextField,
  type TextFieldProps,
} from '@mui/material';
import type { SyntheticEvent } from 'react';
import { useCommonWords } from '../words/common';
import { useField, type FieldProps } from './use-field';

type TextBoxProps = FieldProps & Omit<TextFieldProps, 'name' | 'label'> & { onChanged?: () => void };

export function TextBox({ name, label, hint, onChanged, ...look }: TextBoxProps) {
  const { value, set, control, fault } = useField<string | null>(name);
  return (
    <TextField
      {...look}
      {...control}
      label={label}
      value={value ?? ''}
      onChange={(event) => {
        set(event.target.value || null);
        onChanged?.();
      }}
      error={Boolean(fault)}
      helperText={fault ?? hint}
    />
  );
}

export const LongTextBox = (props: FieldProps) => <TextBox {...props} multiline minRows={3} />;

/** A browser gives a half-typed date as an empty one. The form holds this instead, which no schema accepts. */
const HALF_TYPED = 'half-typed';

export function DateBox({ name, label, hint }: FieldProps) {
  const { value, set, control, fault } = useField<string | null>(name);
  function read({ target }: SyntheticEvent) {
    const input = target as HTMLInputElement;
    set(input.validity.badInput ? HALF_TYPED : input.value || null);
  }
  return (
    <TextField
      {...control}
      type="date"
      label={label}
      value={value === HALF_TYPED ? '' : (value ?? '')}
      onChange={read}
      onKeyUp={read}
      error={Boolean(fault)}
      helperText={fault ?? hint}
      slotProps={{ inputLabel: { shrink: true } }}
    />
  );
}

export const ChoiceBox = ({ choices, ...props }: TextBoxProps & { choices: [value: string, caption: string][] }) => (
  <TextBox {...props} select>
    {choices.map(([value, caption]) => (
      <MenuItem key={value} value={value}>
        {caption}
      </MenuItem>
    ))}
  </TextBox>
);

/** Free text that offers the values already in use, so that one collection is not spelled two ways. */
export function SuggestBox({ name, label, hint, suggestions }: FieldProps & { suggestions: string[] }) {
  const { value, set, control, fault } = useField<string | null>(name);
  return (
    <Autocomplete
      freeSolo
      disableClearable
      openOnFocus
      options={suggestions}
      inputValue={value ?? ''}
      onInputChange={(_, text, reason) => reason !== 'reset' && set(text || null)}
      renderInput={(input) => (
        <TextField {...input} {...control} label={label} error={Boolean(fault)} helperText={fault ?? hint} />
      )}
    />
  );
}

/** A list of short texts. Blank lines are dropped when the form is checked. */
export function LinesBox({ name, label }: FieldProps) {
  const words = useCommonWords();
  const { value, set, control, fault } = useField<string[]>(name);
  return (
    <TextField
      {...control}
      multiline
      minRows={3}
      label={label}
      value={value.join('\n')}
      onChange={(event) => set(event.target.value.split('\n'))}
      error={Boolean(fault)}
      helperText={fault ?? words.onePerLine}
    />
  );
}

export function Toggle({ name, label, hint, forced }: FieldProps & { forced?: boolean }) {
  const { value, set, fault } = useField<boolean>(name);
  return (
    <div>
      <FormControlLabel
        label={label}
        control={
          <Switch checked={Boolean(forced || value)} disabled={forced} onChange={(_, checked) => set(checked)} />
        }
      />
      {(fault ?? hint) && (
        <FormHelperText error={Boolean(fault)} sx={{ mt: 0 }}>
          {fault ?? hint}
        </FormHelperText>
      )}
    </div>
  );
}
