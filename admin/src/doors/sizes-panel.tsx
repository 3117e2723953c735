import { ART_LEAF, type DoorModel } from '@doors/domain';
import Add from '@mui/icons-material/Add';
import Close from '@mui/icons-material/Close';
import Star from '@mui/icons-material/Star';
import StarBorder from '@mui/icons-material/StarBorder';
import { Button, IconButton, Stack } from '@mui/material';
import { useFieldArray } from 'react-hook-form';
import { FigureBox } from '../fields/figure-box';
import { Panel } from '../parts/page';
import { useModelWords } from './words';

export function SizesPanel() {
  const words = useModelWords();
  const { fields, append, remove, move } = useFieldArray<DoorModel>({ name: 'standardSizes' });
  return (
    <Panel title={words.sizes} hint={words.sizesHint}>
      {fields.map(({ id }, at) => (
        <Stack key={id} direction="row" gap={1} alignItems="flex-start" flexWrap="wrap">
          <Stack direction="row" gap={1} flex="1 1 240px" maxWidth={420}>
            <FigureBox name={`standardSizes.${at}.widthMm`} label={words.width(at + 1)} kind="mm" />
            <FigureBox name={`standardSizes.${at}.heightMm`} label={words.height(at + 1)} kind="mm" />
          </Stack>
          <Stack direction="row" mt={0.75}>
            <IconButton title={words.makeDefault(at + 1)} disabled={at === 0} onClick={() => move(at, 0)}>
              {at === 0 ? <Star color="primary" /> : <StarBorder />}
            </IconButton>
            <IconButton title={words.removeSize(at + 1)} disabled={fields.length === 1} onClick={() => remove(at)}>
              <Close />
            </IconButton>
          </Stack>
        </Stack>
      ))}
      <div>
        <Button startIcon={<Add />} disabled={fields.length >= 40} onClick={() => append({ ...ART_LEAF })}>
          {words.addSize}
        </Button>
      </div>
    </Panel>
  );
}
