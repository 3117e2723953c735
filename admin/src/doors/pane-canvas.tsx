import { ART_LEAF, PALETTES, ROOM_COLORS, type DoorLook, type Pane } from '@doors/domain';
import { useRef, type PointerEvent } from 'react';
import { DoorLayers } from '../parts/pictures';
import { isDrag, onLeaf, paneBetween, type Spot } from './pane-geometry';

const { widthMm: WIDTH, heightMm: HEIGHT } = ART_LEAF;
const { fill, onFill } = PALETTES.light;

interface PaneCanvasProps {
  look: DoorLook;
  selected: number;
  onSelect: (at: number) => void;
  /** Sets the pane at a place in the list; the place after the last adds one. */
  onPane: (at: number, pane: Pane) => void;
}

/** The pointer's way of editing panes. The fields beside it do the same from the keyboard. */
export function PaneCanvas({ look, selected, onSelect, onPane }: PaneCanvasProps) {
  const canvas = useRef<SVGSVGElement>(null);
  const follow = useRef<((spot: Spot) => void) | null>(null);

  function spotOf(event: PointerEvent): Spot {
    const box = canvas.current?.getBoundingClientRect() ?? new DOMRect(0, 0, 1, 1);
    return { x: (event.clientX - box.x) / box.width, y: (event.clientY - box.y) / box.height };
  }

  function grab(event: PointerEvent, at: number, paneFor: (from: Spot, to: Spot) => Pane | null) {
    event.stopPropagation();
    canvas.current?.setPointerCapture(event.pointerId);
    const from = spotOf(event);
    if (at < look.panes.length) onSelect(at);
    follow.current = (to) => {
      const pane = paneFor(from, to);
      if (pane) onPane(at, pane);
    };
  }

  return (
    <svg
      ref={canvas}
      aria-hidden
      data-testid="pane-canvas"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      width={192}
      height={480}
      style={{ flexShrink: 0, touchAction: 'none', cursor: 'crosshair', background: ROOM_COLORS.wallShade }}
      onPointerDown={(event) =>
        grab(event, look.panes.length, (from, to) => (isDrag(from, to) ? paneBetween(from, to) : null))
      }
      onPointerMove={(event) => follow.current?.(spotOf(event))}
      onLostPointerCapture={() => (follow.current = null)}
    >
      <DoorLayers look={{ ...look, ...ART_LEAF, casingMm: 0, casingUrl: null }} />
      {look.panes.map((pane, at) => (
        <g key={at} stroke={fill} strokeWidth={at === selected ? 10 : 5}>
          <rect
            x={pane.x * WIDTH}
            y={pane.y * HEIGHT}
            width={pane.width * WIDTH}
            height={pane.height * HEIGHT}
            fill={fill}
            fillOpacity={at === selected ? 0.25 : 0.08}
            cursor="move"
            onPointerDown={(event) =>
              grab(event, at, (from, to) => onLeaf({ ...pane, x: pane.x + to.x - from.x, y: pane.y + to.y - from.y }))
            }
          />
          {at === selected && (
            <circle
              cx={(pane.x + pane.width) * WIDTH}
              cy={(pane.y + pane.height) * HEIGHT}
              r={36}
              fill={onFill}
              cursor="nwse-resize"
              onPointerDown={(event) => grab(event, at, (_, to) => paneBetween(pane, to))}
            />
          )}
        </g>
      ))}
    </svg>
  );
}
