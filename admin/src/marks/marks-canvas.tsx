import { DEFAULT_ARCH_RISE, PALETTES, WHOLE_AREA, type Pane, type Point } from '@doors/domain';
import { alpha, Box, styled } from '@mui/material';
import { areaBetween, percent, placeOver } from './geometry';
import { useDrag } from './use-drag';
import type { MarksEditor } from './use-marks';

const { fill, onFill, bad } = PALETTES.light;

const Dot = styled('div')({
  position: 'absolute',
  width: 16,
  height: 16,
  margin: -8,
  borderRadius: '50%',
  border: `3px solid ${onFill}`,
  background: fill,
  boxShadow: '0 0 3px rgba(0, 0, 0, 0.7)',
});

const placeAt = ({ x, y }: Point) => ({ left: percent(x), top: percent(y) });

function cornersOf({ shape = 'rectangle', rise = DEFAULT_ARCH_RISE }: Pane): string {
  return { rectangle: '0', oval: '50%', arch: `50% 50% 0 0 / ${percent(rise)} ${percent(rise)} 0 0` }[shape];
}

/** Laid over a leaf: a click places the handle, and a drag draws a pane. `MarksFields` does the same from the keyboard. */
export function MarksCanvas({ editor }: { editor: MarksEditor }) {
  const { handleAt, panes, selected, select, putHandle, putPane } = editor;
  const { surface, grab } = useDrag({
    onMove: (from, to) => putPane(panes.length, areaBetween(from, to)),
    onClick: putHandle,
  });
  const current = panes[selected];
  const corners = current ? [current, { x: current.x + current.width, y: current.y + current.height }] : [];

  return (
    <Box
      {...surface}
      aria-hidden
      data-testid="marks-canvas"
      style={placeOver(WHOLE_AREA)}
      sx={{ touchAction: 'none', cursor: 'crosshair' }}
    >
      {panes.map((pane, at) => (
        <Box
          key={at}
          style={{ ...placeOver(pane), borderRadius: cornersOf(pane) }}
          sx={{ outline: `2px solid ${fill}`, bgcolor: alpha(fill, at === selected ? 0.25 : 0.08), cursor: 'move' }}
          onPointerDown={() => {
            select(at);
            grab((from, to) => putPane(at, { ...pane, x: pane.x + to.x - from.x, y: pane.y + to.y - from.y }));
          }}
        />
      ))}
      {corners.map((corner, at) => (
        <Dot
          key={at}
          style={{ ...placeAt(corner), cursor: 'nwse-resize' }}
          onPointerDown={() =>
            grab((_, to) => putPane(selected, { ...current, ...areaBetween(corners[1 - at] ?? to, to) }))
          }
        />
      ))}
      {handleAt && (
        <Dot
          style={{ ...placeAt(handleAt), background: bad, cursor: 'move' }}
          onPointerDown={() => grab((_, to) => putHandle(to))}
        />
      )}
    </Box>
  );
}
