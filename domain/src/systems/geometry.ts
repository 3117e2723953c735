// Seen from above, in millimetres: the wall is the x axis, the jamb is the origin, the doorway runs from there to the
// leaf's width, and the room is y > 0. The 'worklet' marks let the phone run these functions on its UI thread.

/** The mechanisms that have a geometry, and the hinged door that they are measured against. */
export const MOVEMENTS = ['wall_sliding', 'pocket', 'roto', 'bifold', 'pivot', 'hinged'] as const;
export type Movement = (typeof MOVEMENTS)[number];

export interface Linkage {
  movement: Movement;
  widthMm: number;
  pivotOffsetMm: number;
}

export interface Spot {
  x: number;
  y: number;
}

/** A rigid piece of the leaf. `from` is the end that is nearer the jamb when the door is closed. */
export interface LeafSegment {
  from: Spot;
  to: Spot;
}

/** From the middle of the wall to the middle of a leaf that hangs in front of it. */
const STANDOFF_MM = 90;

const segment = (x1: number, y1: number, x2: number, y2: number): LeafSegment => {
  'worklet';
  return { from: { x: x1, y: y1 }, to: { x: x2, y: y2 } };
};

/** Where the leaf is when it is `open`, from 0 (closed) to 1. */
export function leafAt({ movement, widthMm: width, pivotOffsetMm: offset }: Linkage, open: number): LeafSegment[] {
  'worklet';
  const cos = Math.cos((open * Math.PI) / 2);
  const sin = Math.sin((open * Math.PI) / 2);
  const half = width / 2;
  switch (movement) {
    case 'hinged':
      return [segment(0, 0, width * cos, width * sin)];
    case 'roto':
      return [segment(0, -half * sin, width * cos, half * sin)];
    case 'bifold':
      return [segment(0, 0, half * cos, half * sin), segment(half * cos, half * sin, width * cos, 0)];
    case 'pivot':
      return [segment(offset - offset * cos, -offset * sin, offset + (width - offset) * cos, (width - offset) * sin)];
    case 'wall_sliding':
      return [segment(-width * open, STANDOFF_MM, width * (1 - open), STANDOFF_MM)];
    case 'pocket':
      return [segment(-width * open, 0, width * (1 - open), 0)];
  }
}

export const slides = (movement: Movement) => movement === 'wall_sliding' || movement === 'pocket';

/** How far the leaf laps over each side of the doorway in a drawing. */
export const drawnOverlapMm = (movement: Movement) => (movement === 'wall_sliding' ? 50 : 0);
