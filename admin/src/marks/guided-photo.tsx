import { clamp, PALETTES, WHOLE_AREA, type Area } from '@doors/domain';
import { Box, styled } from '@mui/material';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { areaBetween, percent, placeOver } from './geometry';
import { useDrag } from './use-drag';
import { useMarkWords } from './words';

const { fill, onFill } = PALETTES.light;

const EDGES = ['left', 'right', 'top', 'bottom'] as const;
type Edge = (typeof EDGES)[number];

const CLOSEST = 0.03;
const KEY_STEP = 0.002;
const KEY_DIRECTIONS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** A line over the photo, with a grip that lies clear of the handle. */
const Guide = styled('div')({
  position: 'absolute',
  touchAction: 'none',
  outline: 0,
  '&::before, &::after': { content: '""', position: 'absolute', background: fill, boxShadow: `0 0 0 1px ${onFill}` },
  '&::after': { borderRadius: 8 },
  '&:focus-visible::after': { outline: `3px solid ${fill}`, outlineOffset: 2 },
  '&[aria-orientation=horizontal]': {
    insetBlock: 0,
    width: 16,
    marginLeft: -8,
    cursor: 'ew-resize',
    '&::before': { inset: '0 7.5px' },
    '&::after': { top: '25%', width: 16, height: 44 },
  },
  '&[aria-orientation=vertical]': {
    insetInline: 0,
    height: 16,
    marginTop: -8,
    cursor: 'ns-resize',
    '&::before': { inset: '7.5px 0' },
    '&::after': { left: 'calc(50% - 22px)', width: 44, height: 16 },
  },
});

interface GuidedPhotoProps {
  url: string;
  area: Area;
  onChange: (area: Area) => void;
  /** Laid over the area. */
  children?: ReactNode;
}

/** A photo with four guides around a part of it, which move by dragging or by the arrow keys. */
export function GuidedPhoto({ url, area, onChange, children }: GuidedPhotoProps) {
  const words = useMarkWords();
  const [shape, setShape] = useState(0.45);
  const { surface, grab } = useDrag();
  const edges = { left: area.x, right: area.x + area.width, top: area.y, bottom: area.y + area.height };
  const limits: Record<Edge, [number, number]> = {
    left: [0, edges.right - CLOSEST],
    right: [edges.left + CLOSEST, 1],
    top: [0, edges.bottom - CLOSEST],
    bottom: [edges.top + CLOSEST, 1],
  };

  function move(edge: Edge, to: number) {
    const moved = { ...edges, [edge]: clamp(to, ...limits[edge]) };
    onChange(areaBetween({ x: moved.left, y: moved.top }, { x: moved.right, y: moved.bottom }));
  }

  function nudge(edge: Edge, event: KeyboardEvent) {
    const direction = KEY_DIRECTIONS[event.key];
    if (!direction) return;
    event.preventDefault();
    move(edge, edges[edge] + direction * KEY_STEP * (event.shiftKey ? 10 : 1));
  }

  return (
    <Box
      {...surface}
      position="relative"
      flexShrink={0}
      m={1}
      width={`min(${shape} * max(100vh - 250px, 360px), 100vw - 130px, 520px)`}
      sx={{ userSelect: 'none' }}
    >
      <img
        src={url}
        alt={words.photo}
        draggable={false}
        style={{ display: 'block', width: '100%', aspectRatio: shape }}
        onLoad={({ currentTarget: photo }) => setShape(photo.naturalWidth / photo.naturalHeight)}
      />
      <Box style={placeOver(WHOLE_AREA)} overflow="hidden">
        <Box style={placeOver(area)} boxShadow="0 0 0 100vmax rgba(15, 23, 42, 0.4)">
          {children}
        </Box>
      </Box>
      {EDGES.map((edge) => {
        const isSide = edge === 'left' || edge === 'right';
        return (
          <Guide
            key={edge}
            role="slider"
            tabIndex={0}
            aria-label={words.edge[edge]}
            aria-orientation={isSide ? 'horizontal' : 'vertical'}
            aria-valuenow={Math.round(edges[edge] * 1000) / 10}
            style={{ [isSide ? 'left' : 'top']: percent(edges[edge]) }}
            onKeyDown={(event) => nudge(edge, event)}
            onPointerDown={() => grab((from, to) => move(edge, edges[edge] + (isSide ? to.x - from.x : to.y - from.y)))}
          />
        );
      })}
    </Box>
  );
}
