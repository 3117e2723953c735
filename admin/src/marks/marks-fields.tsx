import { clamp, DEFAULT_ARCH_RISE, MAX_PANES, PANE_SHAPES, USUAL_HANDLE_AT, type Pane } from '@doors/domain';
import Add from '@mui/icons-material/Add';
import {
  Button,
  Chip,
  FormControlLabel,
  Stack,
  Switch,
  ToggleButton,
  ToggleButtonGroup,
  Typography,
} from '@mui/material';
import { Columns, Hint } from '../parts/page';
import { PercentBox } from './percent-box';
import type { MarksEditor } from './use-marks';
import { useMarkWords } from './words';

const FIRST_PANE: Pane = { x: 0.25, y: 0.1, width: 0.5, height: 0.3 };
const BAR = 0.02;

function HandleFields({ editor: { handleAt, putHandle } }: { editor: MarksEditor }) {
  const words = useMarkWords();
  return (
    <>
      <div>
        <FormControlLabel
          label={
            <Typography variant="h3" component="span">
              {words.drawHandle}
            </Typography>
          }
          control={<Switch checked={handleAt !== null} onChange={(_, on) => putHandle(on ? USUAL_HANDLE_AT : null)} />}
        />
        <Hint>{words.handleHint}</Hint>
      </div>
      {handleAt && (
        <Columns min={140}>
          {(['x', 'y'] as const).map((side) => (
            <PercentBox
              key={side}
              label={words.handle[side]}
              value={handleAt[side]}
              onChange={(value) => putHandle({ ...handleAt, [side]: value })}
            />
          ))}
        </Columns>
      )}
    </>
  );
}

function PaneFields({ pane, editor }: { pane: Pane; editor: MarksEditor }) {
  const words = useMarkWords();
  const change = (fields: Partial<Pane>) => editor.putPane(editor.selected, { ...pane, ...fields });
  return (
    <>
      <ToggleButtonGroup
        exclusive
        fullWidth
        aria-label={words.paneShape}
        value={pane.shape ?? 'rectangle'}
        onChange={(_, shape) => shape && change({ shape })}
      >
        {PANE_SHAPES.map((shape) => (
          <ToggleButton key={shape} value={shape}>
            {words.shape[shape]}
          </ToggleButton>
        ))}
      </ToggleButtonGroup>
      <Columns min={140}>
        {(['x', 'y', 'width', 'height'] as const).map((side) => (
          <PercentBox
            key={side}
            label={words.side[side]}
            value={pane[side]}
            onChange={(value) => change({ [side]: value })}
          />
        ))}
        {pane.shape === 'arch' && (
          <PercentBox
            label={words.rise}
            value={pane.rise ?? DEFAULT_ARCH_RISE}
            onChange={(rise) => change({ rise: clamp(rise, 0.01, 0.5) })}
          />
        )}
        <Button color="error" onClick={editor.removePane}>
          {words.removePane}
        </Button>
      </Columns>
    </>
  );
}

export function MarksFields({ editor }: { editor: MarksEditor }) {
  const words = useMarkWords();
  const { panes, selected, select, putPane } = editor;
  const pane = panes[selected];
  // Panes mostly come in columns of one size, so the next one starts as a copy beneath this one.
  const next = pane ? { ...pane, y: pane.y + pane.height + BAR } : FIRST_PANE;
  return (
    <>
      <HandleFields editor={editor} />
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
        <Button startIcon={<Add />} disabled={panes.length >= MAX_PANES} onClick={() => putPane(panes.length, next)}>
          {words.addPane}
        </Button>
      </Stack>
      {pane && <PaneFields pane={pane} editor={editor} />}
    </>
  );
}
