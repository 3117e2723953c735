import type { Diagram, DiagramLabel } from '../../diagram';
import type { Spot } from '../geometry';

/** Part of a diagram. */
export type Marks = Required<Pick<Diagram, 'shapes' | 'labels'>>;

/** Where a view lies in its diagram. The front and the plan share one, so that they line up. */
export interface Sheet {
  width: number;
  /** Diagram units to a millimetre. */
  scale: number;
  /** The place that is this far right of the opening's left side. */
  x: (mm: number) => number;
}

/** The room that one dimension line takes, with its figure. */
export const DIMENSION_ROW = 22;

const TICK = 4;

export const joinMarks = (...parts: Partial<Marks>[]): Marks => ({
  shapes: parts.flatMap(({ shapes = [] }) => shapes),
  labels: parts.flatMap(({ labels = [] }) => labels),
});

export const boxPath = (left: number, top: number, right: number, bottom: number) =>
  `M${left} ${top}H${right}V${bottom}H${left}z`;

export const linePath = (spots: Spot[]) => `M${spots.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

type Ink = DiagramLabel['color'];

/** A level dimension line, with its figure above it. */
export const dimensionAcross = (text: string, left: number, right: number, y: number, color: Ink = 'ink'): Marks => ({
  shapes: [{ d: `M${left} ${y - TICK}v${2 * TICK}m0 ${-TICK}H${right}m0 ${-TICK}v${2 * TICK}`, stroke: color }],
  labels: [{ text, color, x: (left + right) / 2, y: y - TICK - 2, centred: true }],
});

/** An upright one, with its figure on the left. */
export const dimensionDown = (text: string, x: number, top: number, bottom: number, color: Ink = 'ink'): Marks => ({
  shapes: [{ d: `M${x - TICK} ${top}h${2 * TICK}m${-TICK} 0V${bottom}m${-TICK} 0h${2 * TICK}`, stroke: color }],
  labels: [{ text, color, x: x - TICK - 2, y: (top + bottom) / 2, centred: true, upright: true }],
});
