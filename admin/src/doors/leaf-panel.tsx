import type { Pane } from '@doors/domain';
import Add from '@mui/icons-material/Add';
import { Button, Chip, FormHelperText, Stack, TextField, Typography } from '@mui/material';
import { useState } from 'react';
import type { OptionIndex } from '../api/queries';
import { FileBox } from '../fields/file-fields';
import { useField } from '../fields/use-field';
import { Columns, Hint, Panel } from '../parts/page';
import { LeafChooser } from './leaf-chooser';
import { defaultLook, useDraftModel } from './looks';
import { PaneCanvas } from './pane-canvas';
import { onLeaf } from './pane-geometry';
import { useLeafWords } from './words';

const SIDES = ['x', 'y', 'width', 'height'] as const;
const NEW_PANE: Pane = { x: 0.25, y: 0.1, width: 0.5, height: 0.3 };

function PercentBox({ label, value, onChange }: { label: string; value: number; onChange: (value: number) => void }) {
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

export function LeafPanel({ index }: { index: OptionIndex }) {
  const words = useLeafWords();
  const look = defaultLook(useDraftModel(), index);
  const relief = useField<string | null>('reliefUrl');
  const { value: panes, set: setPanes, fault } = useField<Pane[]>('panes');
  const [wanted, select] = useState(0);
  const [choosing, setChoosing] = useState(false);
  const selected = Math.min(wanted, panes.length - 1);
  const pane = panes[selected];
  const anyGlass = [...index.options.values()].find((option) => option.kind === 'glass' && !option.isStainedGlass);

  function putPane(at: number, changed: Pane) {
    setPanes(panes.toSpliced(at, 1, changed));
    select(at);
  }

  return (
    <Panel title={words.title} hint={words.hint}>
      <Stack direction={{ sm: 'row' }} gap={3}>
        <PaneCanvas look={look} selected={selected} onSelect={select} onPane={putPane} />
        <Stack gap={2} flex={1} minWidth={0}>
          <Button variant="outlined" onClick={() => setChoosing(true)}>
            {words.choose}
          </Button>
          <FileBox name="reliefUrl" label={words.relief} hint={words.reliefHint} purpose="layer" optional />
          <div>
            <Typography variant="h3">{words.panes}</Typography>
            <Hint>{words.panesHint}</Hint>
          </div>
          <Stack direction="row" gap={1} flexWrap="wrap" alignItems="center">
            {panes.map((_, at) => (
              <Chip
                key={at}
                size="medium"
                label={words.pane(at + 1)}
                color={at === selected ? 'primary' : 'default'}
                aria-pressed={at === selected}
                onClick={() => select(at)}
              />
            ))}
            <Button startIcon={<Add />} onClick={() => putPane(panes.length, NEW_PANE)}>
              {words.addPane}
            </Button>
          </Stack>
          {pane && (
            <Columns min={150}>
              {SIDES.map((side) => (
                <PercentBox
                  key={side}
                  label={words.side[side]}
                  value={pane[side]}
                  onChange={(value) => putPane(selected, onLeaf({ ...pane, [side]: value }))}
                />
              ))}
              <Button color="error" onClick={() => setPanes(panes.toSpliced(selected, 1))}>
                {words.removePane}
              </Button>
            </Columns>
          )}
          {fault && <FormHelperText error>{fault}</FormHelperText>}
        </Stack>
      </Stack>
      {choosing && (
        <LeafChooser
          look={look}
          glassUrl={look.glassUrl ?? anyGlass?.layerUrl ?? null}
          onClose={() => setChoosing(false)}
          onChoose={(design) => {
            relief.set(design.reliefUrl);
            setPanes(design.panes);
            setChoosing(false);
          }}
        />
      )}
    </Panel>
  );
}
