import {
  adviseSize,
  formatSize,
  misfitText,
  nearestCustomSize,
  OPENING_SIDES,
  openingSize,
  sameDoorSize,
  SIZE_SIDES,
  sizesInOrder,
  sizeText,
  takesCustomSize,
  type Allowances,
} from '@doors/domain';
import { Alert, Box, Button, FormControlLabel, MenuItem, Switch, TextField } from '@mui/material';
import { FigureBox } from '../fields/figure-box';
import { Columns } from '../parts/page';
import { useLanguage } from '../words/wording';
import type { DoorFieldProps } from './door-fields';
import { useRevisionWords } from './words';

/** A misfit is pointed out at its field, and never blocks. */
export function OpeningFields({ choice, index, onChange, gaps }: DoorFieldProps & { gaps: Allowances }) {
  const words = useRevisionWords();
  const language = useLanguage();
  const [model, opening] = [index.models.get(choice.modelId), openingSize(choice.opening)];
  const advised = model && opening && adviseSize(model, opening, gaps).size;
  return (
    <>
      <Box sx={{ '& .MuiFormHelperText-root:not(.Mui-error)': { color: 'warning.main' } }}>
        <Columns min={150}>
          {OPENING_SIDES.map((side) => (
            <FigureBox
              key={side}
              name={`designSnapshot.opening.${side}`}
              label={words.openingSide[side]}
              kind="mm"
              optional
              hint={side === 'wallMm' ? undefined : misfitText(side, choice, gaps, language)}
            />
          ))}
        </Columns>
      </Box>
      {advised && !sameDoorSize(advised, choice) && (
        <Alert severity="info" icon={false} sx={{ py: 0 }}>
          {words.advice(sizeText(advised, language))}{' '}
          <Button color="inherit" variant="outlined" onClick={() => onChange(advised)} sx={{ ml: { sm: 1 } }}>
            {words.useSize}
          </Button>
        </Alert>
      )}
    </>
  );
}

export function SizeFields({ choice, index, onChange }: DoorFieldProps) {
  const words = useRevisionWords();
  const language = useLanguage();
  const model = index.models.get(choice.modelId);
  if (!model) return null;
  const sizes = new Map(sizesInOrder(model).map((size) => [formatSize(size, language), size]));
  const choose = (caption: string) =>
    onChange({ ...(sizes.get(caption) ?? nearestCustomSize(choice)), isCustomSize: !sizes.has(caption) });
  return (
    <Columns min={240}>
      <TextField
        select
        label={words.door.caption.size}
        value={choice.isCustomSize ? words.customSize : formatSize(choice, language)}
        onChange={({ target }) => choose(target.value)}
      >
        {[...sizes.keys(), ...(takesCustomSize(model) ? [words.customSize] : [])].map((caption) => (
          <MenuItem key={caption} value={caption}>
            {caption}
          </MenuItem>
        ))}
      </TextField>
      <FormControlLabel
        label={words.door.double}
        disabled={!model.allowsDouble}
        control={<Switch checked={choice.leaves === 2} onChange={(_, on) => onChange({ leaves: on ? 2 : 1 })} />}
        sx={{ height: 56 }}
      />
      {choice.isCustomSize &&
        SIZE_SIDES.map((side) => (
          <FigureBox key={side} name={`designSnapshot.${side}`} label={words.leafSide[side]} kind="mm" />
        ))}
    </Columns>
  );
}
