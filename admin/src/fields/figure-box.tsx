import { InputAdornment, TextField } from '@mui/material';
import { useState } from 'react';
import { Columns } from '../parts/page';
import { useCommonWords } from '../words/common';
import { FIGURE_READERS, SIGNED_KINDS, useFigureWords, type FigureKind } from './figures';
import { useField, type FieldProps } from './use-field';

/** The form holds the number, or the typed text while it is not one, which no schema accepts. */
type Figure = number | string | null;

export function FigureBox({
  name,
  label,
  hint,
  kind,
  optional,
}: FieldProps & { kind: FigureKind; optional?: boolean }) {
  const { unit, unreadable } = useFigureWords()[kind];
  const { value, set, control, fault } = useField<Figure>(name);
  const [typed, setTyped] = useState<string | null>(null);
  const read = (text: string): Figure => FIGURE_READERS[kind](text) ?? (text.trim() || (optional ? null : ''));

  // While it is being typed, "13 5" is only on its way to "13 500".
  const misread = typeof value === 'string' && value !== '' && (typed === null || fault);
  const message = misread ? unreadable : fault;
  return (
    <TextField
      {...control}
      label={label}
      value={typed !== null && read(typed) === value ? typed : (value ?? '')}
      onChange={(event) => {
        setTyped(event.target.value);
        set(read(event.target.value));
      }}
      onBlur={() => {
        setTyped(null);
        control.onBlur();
      }}
      error={Boolean(message)}
      helperText={message ?? hint}
      slotProps={{
        htmlInput: { inputMode: SIGNED_KINDS.includes(kind) ? 'text' : 'numeric' },
        input: { endAdornment: unit && <InputAdornment position="end">{unit}</InputAdornment> },
      }}
    />
  );
}

export function SpanBoxes({ name, label }: FieldProps) {
  const words = useCommonWords();
  return (
    <Columns>
      <FigureBox name={`${name}.min`} label={`${label}, ${words.from}`} kind="mm" />
      <FigureBox name={`${name}.max`} label={`${label}, ${words.to}`} kind="mm" />
    </Columns>
  );
}
