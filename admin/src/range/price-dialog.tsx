import { bulkActionSchema, ROUNDINGS, type PriceAction } from '@doors/domain';
import { InputAdornment, TextField } from '@mui/material';
import { useState } from 'react';
import { useDebouncedEvent } from 'react-admin';
import { FIGURE_READERS, useFigureWords } from '../fields/figures';
import { Columns } from '../parts/page';
import { useFormats } from '../words/wording';
import { BulkDialog, type BulkDialogProps } from './bulk-dialog';
import { SelectBox } from './select-box';
import { useRangeWords } from './words';

const STEPS = [1, 10, 50, 100, 500, 1000];
const PAUSE_MS = 300;

export function PriceDialog(props: BulkDialogProps) {
  const words = useRangeWords();
  const { price } = useFormats();
  const [type, setType] = useState<PriceAction['type']>('percent');
  const [roundTo, setRoundTo] = useState(1);
  const [rounding, setRounding] = useState<PriceAction['rounding']>('nearest');
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');
  const settleAfterPause = useDebouncedEvent(setSettledText, PAUSE_MS);

  const kind = type === 'percent' ? 'percent' : 'signedRoubles';
  const { unit, unreadable } = useFigureWords()[kind];
  const settings = { [type]: text === settledText ? FIGURE_READERS[kind](text) : null, roundTo, rounding };
  const isMisread = text !== '' && text === settledText && !bulkActionSchema.safeParse({ type, ...settings }).success;
  return (
    <BulkDialog {...props} type={type} settings={settings}>
      <Columns min={130}>
        <SelectBox
          label={words.changeBy}
          value={type}
          onChange={setType}
          choices={(['percent', 'amount'] as const).map((by) => [by, words.by[by]])}
        />
        <TextField
          autoFocus
          label={words.by[type]}
          value={text}
          onChange={({ target }) => {
            setText(target.value);
            settleAfterPause(target.value);
          }}
          error={isMisread}
          helperText={isMisread ? unreadable : words.figureHint}
          slotProps={{ input: { endAdornment: <InputAdornment position="end">{unit}</InputAdornment> } }}
        />
        <SelectBox
          label={words.roundTo}
          value={roundTo}
          onChange={setRoundTo}
          choices={STEPS.map((step) => [step, price(step)])}
        />
        <SelectBox
          label={words.rounding}
          value={rounding}
          onChange={setRounding}
          choices={ROUNDINGS.map((way) => [way, words.roundings[way]])}
        />
      </Columns>
    </BulkDialog>
  );
}
