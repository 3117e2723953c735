import type { Pane } from '@doors/domain';

export interface Spot {
  x: number;
  y: number;
}

const SMALLEST_SIDE = 0.02;

const clamp = (value: number, min: number, max: number) =>
  Math.round(Math.min(Math.max(value, min), max) * 1000) / 1000;

/** The pane with its size kept, moved as far as it needs to lie on the leaf. */
export function onLeaf(pane: Pane): Pane {
  const width = clamp(pane.width, SMALLEST_SIDE, 1);
  const height = clamp(pane.height, SMALLEST_SIDE, 1);
  return { x: clamp(pane.x, 0, 1 - width), y: clamp(pane.y, 0, 1 - height), width, height };
}

/** The pane between two opposite corners, cut off at the leaf's edges. */
export function paneBetween(a: Spot, b: Spot): Pane {
  const x = clamp(Math.min(a.x, b.x), 0, 1);
  const y = clamp(Math.min(a.y, b.y), 0, 1);
  const right = clamp(Math.max(a.x, b.x), 0, 1);
  const bottom = clamp(Math.max(a.y, b.y), 0, 1);
  return onLeaf({ x, y, width: right - x, height: bottom - y });
}

/** A press that hardly moves is a click, and draws nothing. */
export const isDrag = (a: Spot, b: Spot) => Math.hypot(a.x - b.x, a.y - b.y) >= SMALLEST_SIDE;
