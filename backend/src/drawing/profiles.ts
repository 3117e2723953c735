import { times } from './svg';

/**
 * A moulding's cross-section: [distance in from the outline, height] pairs in millimetres.
 * The last height holds across the rest of the shape.
 */
export type Profile = readonly (readonly [number, number])[];

const curve =
  (ease: (along: number) => number) =>
  (from: number, to: number, start: number, end: number): Profile =>
    times(9, (at) => [from + ((to - from) * at) / 8, start + (end - start) * ease(at / 8)]);

/** The three curves of a joiner's cutters: an S, one that starts level, and one that ends level. */
export const ogee = curve((along) => (1 - Math.cos(along * Math.PI)) / 2);
export const rollOff = curve((along) => 1 - Math.cos((along * Math.PI) / 2));
export const rollOn = curve((along) => Math.sin((along * Math.PI) / 2));

/** A half round that stands `height` above `base`, or a flute if that is negative. */
export const bead = (from: number, to: number, base: number, height: number): Profile =>
  times(9, (at) => [from + ((to - from) * at) / 8, base + height * Math.sin((at * Math.PI) / 8)]);

/** Straight facets, from alternating distances and heights. */
export const facets = (...values: number[]): Profile =>
  times(values.length / 2, (at) => [values[2 * at] ?? 0, values[2 * at + 1] ?? 0]);

export const PROFILES = {
  raised: [...facets(0, 0, 2, -2), ...ogee(5, 23, -2, -10), ...facets(25, -12, 34, -12, 68, -6, 70, -3.5)],
  smallRaised: [...facets(0, 0, 2, -2), ...ogee(3, 16, -2, -9), ...facets(22, -9, 44, -4.5, 46, -2.5)],
  /** A moulding laid over the joint, standing proud of the frame. */
  bolection: [
    ...rollOn(0, 9, 0, 8),
    ...ogee(11, 31, 8, -3),
    ...bead(33, 41, -5, 2.5),
    ...facets(43, -9, 58, -9),
    ...rollOn(59, 80, -9, -3),
    ...facets(82, -1),
  ],
  applied: [...rollOn(0, 7, 0, 6), ...ogee(8, 21, 6, 1.5), ...facets(23, 0)],
  coffer: [...ogee(0, 14, 0, -10), ...facets(20, -10, 62, 1, 64, 3)],
  shaker: facets(0, 0, 5, -9),
  stepped: facets(0, 0, 2, -4, 15, -4, 17, -8, 30, -8, 32, -12),
  routed: facets(0, 0, 4, -4, 7, -4, 11, 0),
  groove: facets(0, 0, 4, -4),
  reed: rollOn(0, 15, -6, 0),
  flute: rollOn(0, 12, 0, -5),
  board: facets(0, 0, 4, 8.5),
  stud: rollOn(0, 11, 0, 8),
  /** Glazing beads lie outside the pane, so they start at a negative distance. */
  glazingBead: [...rollOn(-36, -28, 0, 5), ...ogee(-26, -6, 5, -5), ...facets(-3, -5, 0, -10)],
  glazingBar: [...rollOff(-11, -2, 0, -5), ...facets(0, -9)],
  glazingEdge: facets(-3, 0, 0, -8),
} satisfies Record<string, Profile>;
