import { TextField } from '@mui/material';
import { useState } from 'react';

interface PercentBoxProps {
  label: string;
  /** A fraction. */
  value: number;
  onChange: (value: number) => void;
}

export function PercentBox({ label, value, onChange }: PercentBoxProps) {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <TextField
      type="number"
      size="small"
      label={`${label}, %`}
      value={typed ?? Math.round(value * 1000) / 10}
      slotProps={{ htmlInput: { min: 0, max: 100, step: 0.5 } }}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(Number(target.value) / 100);
      }}
      onBlur={() => setTyped(null)}
    />
  );
}
