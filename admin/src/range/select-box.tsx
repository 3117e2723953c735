import { MenuItem, TextField, type TextFieldProps } from '@mui/material';

interface SelectBoxProps<Value> extends Pick<TextFieldProps, 'size' | 'helperText' | 'disabled'> {
  label: string;
  value: Value;
  choices: (readonly [value: Value, caption: string])[];
  onChange: (value: Value) => void;
}

/** A select outside a record's form. */
export function SelectBox<Value extends string | number>({ choices, onChange, ...look }: SelectBoxProps<Value>) {
  return (
    <TextField {...look} select onChange={({ target }) => onChange(target.value as Value)}>
      {choices.map(([value, caption]) => (
        <MenuItem key={value} value={value}>
          {caption}
        </MenuItem>
      ))}
    </TextField>
  );
}
