import type { Point } from '@doors/domain';
import { useRef, type PointerEvent } from 'react';
import { isDrag } from './geometry';

interface Gesture {
  onMove: (from: Point, to: Point) => void;
  /** With it, a press must travel a little before it counts as a drag. */
  onClick?: (at: Point) => void;
}

function pointOf({ currentTarget, clientX, clientY }: PointerEvent): Point {
  const box = currentTarget.getBoundingClientRect();
  return { x: (clientX - box.x) / box.width, y: (clientY - box.y) / box.height };
}

/** Follows the pointer in fractions of the element that takes `surface`. A child claims a press with `grab`. */
export function useDrag(onSurface?: Gesture) {
  const claimed = useRef<Gesture>(undefined);
  const drag = useRef<Gesture & { from: Point }>(undefined);

  const surface = {
    onPointerDown(event: PointerEvent) {
      const gesture = claimed.current ?? onSurface;
      claimed.current = undefined;
      if (!gesture || event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      drag.current = { ...gesture, from: pointOf(event) };
    },
    onPointerMove(event: PointerEvent) {
      if (!drag.current || (drag.current.onClick && !isDrag(drag.current.from, pointOf(event)))) return;
      drag.current.onClick = undefined;
      drag.current.onMove(drag.current.from, pointOf(event));
    },
    onPointerUp: () => drag.current?.onClick?.(drag.current.from),
    onLostPointerCapture: () => void (drag.current = undefined),
  };
  return { surface, grab: (onMove: Gesture['onMove']) => void (claimed.current = { onMove }) };
}
